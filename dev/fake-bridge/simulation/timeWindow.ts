import { nextFiring } from './timePattern'
import {
    DAY_MS,
    isOnWeekday,
    midnightOf,
    parseTimeOfDay,
    parseWeekdays,
} from './wallClock'

const MONDAY = 64
const SUNDAY = 1

/** The value of an `in` or `not in` condition. */
export interface TimeWindow {
    /** The weekdays on which it starts. It may end on the day after. */
    mask: number
    /** Milliseconds since midnight. */
    from: number
    to: number
}

/** Parses `T20:00:00/T08:00:00` or `W124/T20:00:00/T08:00:00`. */
export function parseWindow(text: string): TimeWindow | null {
    const [, days = 'W127', start = '', end = ''] =
        /^(?:(W\d+)\/)?T([\d:]+)\/T([\d:]+)$/.exec(text) ?? []
    const mask = parseWeekdays(days)
    const from = parseTimeOfDay(start)
    const to = parseTimeOfDay(end)
    if (mask === null || from === null || to === null) return null
    return from === to ? null : { mask, from, to }
}

export function windowLength({ from, to }: TimeWindow): number {
    return from < to ? to - from : to + DAY_MS - from
}

export function isWithin(
    { mask, from, to }: TimeWindow,
    wallTime: number,
): boolean {
    const time = wallTime - midnightOf(wallTime)
    const startedToday = time >= from && isOnWeekday(wallTime, mask)
    if (from < to) return startedToday && time < to
    return startedToday || (time < to && isOnWeekday(wallTime - DAY_MS, mask))
}

export function nextStart(
    { mask, from }: TimeWindow,
    now: number,
    zone: string,
): number | null {
    return nextFiring({ kind: 'weekly', mask, timeOfDay: from }, now, zone)
}

function oneDayLater(mask: number): number {
    return (mask >> 1) | (mask & SUNDAY ? MONDAY : 0)
}

export function nextEnd(
    { mask, from, to }: TimeWindow,
    now: number,
    zone: string,
): number | null {
    const endDays = from < to ? mask : oneDayLater(mask)
    return nextFiring(
        { kind: 'weekly', mask: endDays, timeOfDay: to },
        now,
        zone,
    )
}
