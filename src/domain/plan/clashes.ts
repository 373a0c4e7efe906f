import { range, sortBy, takeWhile, uniqBy } from 'es-toolkit'
import { looksLike } from '../lights/compareStates'
import { moveError } from '../schedules/exceptions'
import { exceptionOn, pauseOn, startBefore } from '../schedules/firing'
import { isAlarmDay, type AlarmTrigger } from '../schedules/schedule'
import { isSleepTimer } from '../schedules/sleepTimer'
import { HOUR, MINUTE } from '../time/time'
import {
    instantAtOrAfter,
    shiftDate,
    shiftWallTime,
    wallTimeAt,
} from '../time/wallTime'
import { alarmOf, fixFight, fixOnAfterOff, type ClashFix } from './clashFixes'
import { PLAN_DAYS_AHEAD } from './plan'
import {
    powerOf,
    liesBetween,
    litIdsOf,
    type PlanEntry,
    type PlanSource,
} from './planEntry'
import type { HeldSchedule, PlanInput } from './planInput'

/** An "off" this long before an "on" was probably meant to end it. */
const LATE_ON_MS = HOUR
/** Dusk and dawn move by hours in the course of a year. */
const LATE_ON_BY_SUN_MS = 6 * HOUR
/** A light that no "off" follows within this long is left on. */
const LEFT_ON_MS = 12 * HOUR

export type Clash = {
    at: number
    /** Null where only an editor, or another app, can mend it. */
    fix: ClashFix | null
} &
    /** `source` changes lights with which `other` is not done. */
    (
        | {
              kind: 'fight'
              source: PlanSource
              other: PlanSource
              lightIds: string[]
          }
        /** `source` switches lights on after `other` has switched them off. */
        | {
              kind: 'onAfterOff'
              source: PlanSource
              other: PlanSource
              lightIds: string[]
          }
        | { kind: 'skippedHour'; source: PlanSource }
    )

/** What will not go as the owner probably meant it, from now on, in order of time. */
export function clashesIn(plan: PlanEntry[], input: PlanInput): Clash[] {
    // A sleep timer is meant to cut in, and random times cannot be compared.
    const entries = plan.filter(
        ({ source, randomMs, isEndOnly }) =>
            randomMs === 0 &&
            !isEndOnly &&
            !(source.kind === 'schedule' && isSleepTimer(source.schedule)),
    )
    const coming = entries.filter((entry) =>
        liesBetween(entry, input.now, Infinity),
    )
    const clashes = [
        ...coming.flatMap((entry, index) =>
            takeWhile(
                coming.slice(index + 1),
                ({ startsAt }) =>
                    startsAt < (entry.endsAt ?? entry.fadeEndsAt) + MINUTE,
            ).flatMap((later) => fightOf(entry, later, input) ?? []),
        ),
        ...coming.flatMap((entry) => onAfterOff(entry, entries, input) ?? []),
        ...input.schedules.flatMap((held) => skippedHours(held, input)),
    ]
    return sortBy(
        clashes.filter(({ at }) => at > input.now),
        ['at'],
    )
}

/** One that comes back day after day counts once. */
export function countClashes(clashes: Clash[]): number {
    return uniqBy(clashes, ({ kind, source }) => kind + source.id).length
}

function fightOf(
    earlier: PlanEntry,
    later: PlanEntry,
    input: PlanInput,
): Clash | null {
    if (earlier.source.id === later.source.id) return null

    const isSameMinute = (instant: number | null): boolean =>
        instant !== null && Math.abs(later.startsAt - instant) < MINUTE
    const cutsIn =
        isSameMinute(earlier.startsAt) || later.startsAt < earlier.fadeEndsAt
    const lightIds = Object.keys(later.look).filter((id) => {
        const [first, second] = [earlier.look[id], later.look[id]]
        if (!first || !second) return false
        if (cutsIn) return !looksLike(first, second)
        // An "on" races with the earlier one's end, and an "off" comes before that end.
        return (
            first.on &&
            (isSameMinute(earlier.endsAt)
                ? second.on
                : earlier.endsAt !== null && !second.on)
        )
    })
    if (lightIds.length === 0) return null

    return {
        kind: 'fight',
        at: later.startsAt,
        source: later.source,
        other: earlier.source,
        lightIds,
        fix: fixFight([later, earlier], lightIds, input),
    }
}

function onAfterOff(
    on: PlanEntry,
    entries: PlanEntry[],
    { now }: PlanInput,
): Clash | null {
    if (on.endsAt !== null) return null

    const following = entries.filter((each) =>
        liesBetween(each, on.startsAt, on.startsAt + LEFT_ON_MS),
    )
    const leftOnIds = litIdsOf(on).filter(
        (id) =>
            !following.some(({ steps }) =>
                steps.some(({ changes }) => changes[id]?.on === false),
            ),
    )
    const idsOf = ({ look }: PlanEntry): string[] =>
        leftOnIds.filter((id) => id in look)
    const off = entries.findLast((each) => {
        const gapMs = on.startsAt - each.fadeEndsAt
        const followsSun =
            triggerKindOf(on) === 'dusk' || triggerKindOf(each) === 'dawn'
        return (
            gapMs >= MINUTE &&
            gapMs <= (followsSun ? LATE_ON_BY_SUN_MS : LATE_ON_MS) &&
            powerOf(each) === 'off' &&
            idsOf(each).length > 0
        )
    })
    if (!off) return null

    return {
        kind: 'onAfterOff',
        at: on.startsAt,
        source: on.source,
        other: off.source,
        lightIds: idsOf(off),
        fix: fixOnAfterOff(on, off, now),
    }
}

function triggerKindOf(entry: PlanEntry): AlarmTrigger['kind'] | undefined {
    return alarmOf(entry)?.trigger.kind
}

function skippedHours(
    { schedule, variant }: HeldSchedule,
    { calendar, now }: PlanInput,
): Clash[] {
    const alarm = variant.schedule
    if (alarm.kind !== 'alarm' || alarm.trigger.kind !== 'time') return []

    const { zone } = calendar
    const { time } = alarm.trigger
    const today = wallTimeAt(now, zone).date
    return range(PLAN_DAYS_AHEAD + 1)
        .map((days) => shiftDate(today, days))
        .filter(
            (date) =>
                isAlarmDay(date, alarm) &&
                !pauseOn(date, alarm) &&
                !exceptionOn(date, alarm),
        )
        .filter(
            (date) => startBefore({ date, time }, alarm.fadeMin, zone) === null,
        )
        .map((date) => {
            const at = instantAtOrAfter(
                shiftWallTime({ date, time }, -alarm.fadeMin),
                zone,
            )
            const movedTo = wallTimeAt(at + alarm.fadeMin * MINUTE, zone)
            const canMove =
                moveError(alarm, { date, movedTo }, calendar, now) === null
            return {
                kind: 'skippedHour',
                at,
                source: { kind: 'schedule', id: schedule.id, schedule },
                fix: canMove
                    ? { kind: 'move', id: schedule.id, date, movedTo }
                    : null,
            }
        })
}
