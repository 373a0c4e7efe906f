import {
    compact,
    intersection,
    mapValues,
    partition,
    sortBy,
    uniq,
    uniqBy,
} from 'es-toolkit'
import { lightsWithoutRoom, type Layout } from '../lights/home'
import type { LightState } from '../lights/light'
import type { Calendar } from '../schedules/firing'
import { isDaylightAt, sunEventAt, type SunEvent } from '../time/sun'
import { DAY } from '../time/time'
import { shiftDate } from '../time/wallTime'
import {
    lightTimelines,
    plannedStateAt,
    turningPoints,
    type LightTimeline,
} from './lightTimeline'
import type { PlanDay } from './plan'
import { liesBetween, type PlanEntry } from './planEntry'

export interface TimeSpan {
    from: number
    until: number
}

/** A time in which the same lights are lit, each with its state at the start and at the end. */
export interface LitSpan extends TimeSpan {
    states: [LightState, LightState][]
}

/** A room's day. A light that is in no room has a lane of its own. */
export interface Lane {
    id: string
    /** Null for the lane of all the lights that only "All off" reaches. */
    name: string | null
    timelines: LightTimeline[]
    /** Each is a time in which something is lit without a break. */
    bars: (TimeSpan & { parts: LitSpan[] })[]
    /** When lights go off that the plan has not lit. Someone else may have. */
    offs: TimeSpan[]
}

/** A lane for each room in which the plan does something on this day. */
export function lanesOf(
    plan: PlanEntry[],
    layout: Layout,
    day: TimeSpan,
): Lane[] {
    const entries = plan.filter((entry) =>
        liesBetween(entry, day.from - DAY, day.until),
    )
    const timelines = timelinesOfDay(entries, day)
    const laneOf = (
        id: string,
        name: string | null,
        lightIds: string[],
    ): Lane => {
        const own = compact(lightIds.map((lightId) => timelines[lightId]))
        return {
            id,
            name,
            timelines: own,
            bars: barsOf(own, day),
            offs: offsOf(own, day),
        }
    }

    const namedIds = entries
        .filter(
            (entry) =>
                entry.target !== 'all' &&
                liesBetween(entry, day.from, day.until),
        )
        .flatMap(({ look }) => Object.keys(look))
    const places = [
        ...layout.groups.filter(({ kind }) => kind === 'room'),
        ...lightsWithoutRoom(layout).map(({ id, name }) => ({
            id,
            name,
            lightIds: [id],
        })),
    ].map(({ id, name, lightIds }) => ({
        lightIds,
        lane: laneOf(id, name, lightIds),
    }))
    const [planned, others] = partition(
        places,
        ({ lane, lightIds }) =>
            lane.bars.length > 0 || intersection(lightIds, namedIds).length > 0,
    )

    return [
        ...planned.map(({ lane }) => lane),
        laneOf(
            'others',
            null,
            others.flatMap(({ lightIds }) => lightIds),
        ),
    ].filter(({ bars, offs }) => bars.length + offs.length > 0)
}

/** The states of those of a lane's lights about which the plan says anything by then. */
export function laneStatesAt(
    { timelines }: Lane,
    instant: number,
): LightState[] {
    return timelines.flatMap(
        (timeline) => plannedStateAt(timeline, instant) ?? [],
    )
}

export interface DaySky {
    events: { event: SunEvent; at: number }[]
    nights: TimeSpan[]
}

/** Dawn, dusk and the dark hours of a day. Empty until the phone knows where the home is. */
export function daySky(
    { date, from, until }: PlanDay,
    { sky, zone }: Calendar,
): DaySky {
    if (sky === null) return { events: [], nights: [] }

    const events = [shiftDate(date, -1), date]
        .flatMap((day) =>
            (['dawn', 'dusk'] as const).map((event) => ({
                event,
                at: sunEventAt(event, day, sky, zone) ?? from,
            })),
        )
        .filter(({ at }) => at > from && at < until)
    const nights = spansBetween(
        events.map(({ at }) => at),
        { from, until },
    ).filter((span) => !isDaylightAt((span.from + span.until) / 2, sky, zone))
    return { events, nights }
}

// What was lit yesterday with no end has probably been switched off by hand. It counts as
// still lit only if the day's first command is what switches it off.
function timelinesOfDay(
    sinceYesterday: PlanEntry[],
    { from, until }: TimeSpan,
): Record<string, LightTimeline> {
    const ofDayAlone = lightTimelines(
        sinceYesterday.filter((entry) => liesBetween(entry, from, until)),
    )
    return mapValues(lightTimelines(sinceYesterday), (timeline, id) => {
        const [earlier, later] = partition(timeline, ({ at }) => at < from)
        const isKnown = earlier.at(-1)?.bri.to === 0 || later[0]?.bri.to === 0
        return isKnown ? timeline : (ofDayAlone[id] ?? [])
    })
}

function barsOf(timelines: LightTimeline[], day: TimeSpan): Lane['bars'] {
    const bars: Lane['bars'] = []
    for (const span of spansBetween(timelines.flatMap(turningPoints), day)) {
        const states = timelines.flatMap((timeline): LitSpan['states'] => {
            const [first, last] = [
                plannedStateAt(timeline, span.from + 1),
                plannedStateAt(timeline, span.until - 1),
            ]
            return first?.on && last?.on ? [[first, last]] : []
        })
        if (states.length === 0) continue

        const bar = bars.at(-1)
        if (bar?.until === span.from) {
            bar.until = span.until
            bar.parts.push({ ...span, states })
        } else {
            bars.push({ ...span, parts: [{ ...span, states }] })
        }
    }
    return bars
}

function offsOf(timelines: LightTimeline[], day: TimeSpan): TimeSpan[] {
    const offs = timelines
        .flat()
        .map(({ bri }) => bri)
        .filter(
            ({ from, to, endsAt }) =>
                from === 0 &&
                to === 0 &&
                endsAt >= day.from &&
                endsAt < day.until,
        )
        .map(({ startsAt, endsAt }) => ({
            from: Math.max(startsAt, day.from),
            until: endsAt,
        }))
    return uniqBy(sortBy(offs, ['from']), ({ until }) => until)
}

/** The day, cut at each of these instants. */
function spansBetween(instants: number[], day: TimeSpan): TimeSpan[] {
    const cuts = uniq(instants)
        .filter((at) => at > day.from && at < day.until)
        .sort((a, b) => a - b)
    return [day.from, ...cuts].map((from, index) => ({
        from,
        until: cuts[index] ?? day.until,
    }))
}

export function isInSpan(instant: number, { from, until }: TimeSpan): boolean {
    return instant >= from && instant < until
}
