import { awayEvening } from '../away/awayEvening'
import {
    awayOffChanges,
    awayOnChanges,
    OFF_RANDOM_SEC,
    ON_RANDOM_SEC,
} from '../away/awayRooms'
import type { LightStates } from '../lights/light'
import { offChanges } from '../schedules/endResources'
import { oneOffFiring, type Firing } from '../schedules/firing'
import { firingsBetween, missesItsTrigger } from '../schedules/nextFirings'
import type { Variant } from '../schedules/variants'
import { tagPrefixFor, tagPrefixOf } from '../sync/tag'
import { MINUTE, SECOND } from '../time/time'
import {
    liesBetween,
    statesAfter,
    type PlanEntry,
    type PlanStep,
} from './planEntry'
import type { HeldSchedule, PlanInput } from './planInput'
import { selectionOfLights } from './selections'

export function scheduleEntries(
    held: HeldSchedule,
    input: PlanInput,
    from: number,
    until: number,
): PlanEntry[] {
    const { schedule, variant } = held
    const { calendar, layout, now, ruleRuns } = input
    const { main, colors, plugs } = variant.fade
    const look = statesAfter(main, colors, plugs)
    const target =
        schedule.action.kind === 'off'
            ? schedule.action.target
            : selectionOfLights(Object.keys(look), layout)
    // The bridge's clock may have been set back since.
    const since = Math.min(held.since, now)
    const prefix = tagPrefixFor(schedule.id)
    const runs = ruleRuns.filter((run) => tagPrefixOf(run) === prefix)
    const hasRun = ({ startsAt }: Firing): boolean =>
        runs.some(({ at }) => Math.abs(at - startsAt) < MINUTE)

    const firings =
        schedule.kind === 'alarm'
            ? firingsBetween(variant.schedule, calendar, from, until)
            : [oneOffFiring(variant.schedule, calendar.zone, held.dueAt)]

    return firings
        .filter(
            (firing) =>
                hasRun(firing) ||
                (liesBetween(firing, since, Infinity) &&
                    !missesItsTrigger(firing, since)),
        )
        .map((firing) => {
            const isEndOnly = firing.fadeEndsAt < since && !hasRun(firing)
            return {
                ...firing,
                source: { kind: 'schedule', id: schedule.id, schedule },
                target,
                look,
                steps: [
                    ...(isEndOnly ? [] : fadeSteps(firing, variant, look)),
                    ...endSteps(firing, variant),
                ],
                randomMs: 0,
                isEndOnly,
            }
        })
}

function fadeSteps(
    { startsAt, fadeEndsAt, endsAt }: Firing,
    { schedule, fade, limitations }: Variant,
    look: LightStates,
): PlanStep[] {
    const mainAt = fadeEndsAt - fade.lengthSec * SECOND
    return [
        {
            at: startsAt,
            changes: fade.start,
            onlyIfOff: !limitations.includes('litLights'),
        },
        { at: mainAt, changes: fade.main },
        { at: mainAt + fade.colorsAfterSec * SECOND, changes: fade.colors },
        // A timer or an event sends its whole look at its time, also after a fade.
        {
            at: fadeEndsAt,
            changes: schedule.kind === 'alarm' ? fade.plugs : look,
        },
    ].filter(({ at }) => at < (endsAt ?? Infinity))
}

function endSteps({ endsAt }: Firing, { fade }: Variant): PlanStep[] {
    return endsAt === null ? [] : [{ at: endsAt, changes: offChanges(fade) }]
}

/** One evening of Away, from the first room that comes on to the last that goes off. */
export function awayEntry(
    date: string,
    { away: held, layout, calendar, now }: PlanInput,
): PlanEntry | null {
    const rooms =
        held &&
        awayEvening(
            date,
            held.away,
            layout,
            calendar,
            Math.min(held.since, now),
        )
    if (!held || !rooms?.length) return null

    const lights = rooms.flatMap((room) => room.lights)
    const at = Math.min(...rooms.map(({ onAt }) => onAt))
    return {
        date,
        triggeredAt: at,
        startsAt: at,
        at,
        fadeEndsAt: at,
        endsAt: Math.max(...rooms.map(({ offAt }) => offAt)),
        source: { kind: 'away', id: held.away.id },
        target: selectionOfLights(
            lights.map(({ id }) => id),
            layout,
        ),
        look: statesAfter(awayOnChanges(lights)),
        steps: rooms.flatMap((room) => [
            { at: room.onAt, changes: awayOnChanges(room.lights) },
            { at: room.offAt, changes: awayOffChanges(room.lights) },
        ]),
        randomMs: Math.max(ON_RANDOM_SEC, OFF_RANDOM_SEC) * SECOND,
        isEndOnly: false,
    }
}
