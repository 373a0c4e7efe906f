import { tzOffset } from '@date-fns/tz/tzOffset'
import { memoize, range, uniq } from 'es-toolkit'
import {
    DAY,
    MINUTE,
    MINUTES_PER_DAY,
    minutesOf,
    parseInstant,
    SECOND,
    secondsOf,
    timeAt,
    type Weekday,
} from './time'

const WEEK = 7 * DAY
const CLOCKS_CHANGE_BEFORE = '04:00'
/** Clocks change only on a quarter of an hour. */
const OFFSET_STEP_MS = 15 * MINUTE

export interface Zone {
    /** An IANA name. */
    name: string
    /** Its current UTC offset. */
    offsetMin: number
    /** The phone has no rules for this zone, or wrong ones, so `offsetMin` holds at all times. */
    isFixed: boolean
}

export const UTC: Zone = { name: 'UTC', offsetMin: 0, isFixed: true }

/** The bridge's clock, which all schedules follow. */
export interface BridgeClock {
    zone: Zone | null
    /** How far it is ahead of the phone's. */
    skewMs: number
}

/** A local date and time, without a zone. */
export interface WallTime {
    /** "2027-03-01" */
    date: string
    /** "07:30" */
    time: string
}

// A week's plan asks for the same few dates and offsets thousands of times. Parsing a date is
// slow, and so is Intl.
const utcMidnightOf = memoize((date: string) => parseInstant(`${date}T00:00Z`))
const offsetsOf = memoize((zoneName: string) =>
    memoize((instant: number) => tzOffset(zoneName, new Date(instant))),
)

export function offsetMinAt(instant: number, zone: Zone): number {
    return zone.isFixed
        ? zone.offsetMin
        : offsetsOf(zone.name)(instant - (instant % OFFSET_STEP_MS))
}

/** The bridge fires by its own offset, so that wins where the phone's zone table has another. */
export function bridgeZone(name: string, offsetMin: number, now: number): Zone {
    const isFixed = tzOffset(name, new Date(now)) !== offsetMin
    return { name, offsetMin, isFixed }
}

export function phoneZone(name: string, now: number): Zone {
    return {
        name,
        offsetMin: -new Date(now).getTimezoneOffset(),
        isFixed: Number.isNaN(tzOffset(name, new Date(now))),
    }
}

/** "2027-03-01T07:30:00" */
export function wallTextAt(instant: number, zone: Zone): string {
    return new Date(instant + offsetMinAt(instant, zone) * MINUTE)
        .toISOString()
        .slice(0, 19)
}

export function splitWallText(text: string): WallTime {
    return { date: text.slice(0, 10), time: text.slice(11, 16) }
}

export function wallTimeAt(instant: number, zone: Zone): WallTime {
    return splitWallText(wallTextAt(instant, zone))
}

/** Null in the hour that daylight saving skips; the earlier instant in the hour that it repeats. */
export function instantAt({ date, time }: WallTime, zone: Zone): number | null {
    const asUtc = utcMidnightOf(date) + secondsOf(time) * SECOND
    const offsets = [
        offsetMinAt(asUtc - DAY, zone),
        offsetMinAt(asUtc + DAY, zone),
    ]
    const offset = offsets.find(
        (guess) => offsetMinAt(asUtc - guess * MINUTE, zone) === guess,
    )
    return offset === undefined ? null : asUtc - offset * MINUTE
}

export function shiftDate(date: string, days: number): string {
    return new Date(utcMidnightOf(date) + days * DAY).toISOString().slice(0, 10)
}

/** In order, and each only once. */
export function sortedDates(dates: string[]): string[] {
    return uniq(dates).sort((a, b) => (a < b ? -1 : 1))
}

export function weekdayOf(date: string): Weekday {
    return new Date(utcMidnightOf(date)).getUTCDay() as Weekday
}

export function shiftWallTime(
    { date, time }: WallTime,
    minutes: number,
): WallTime {
    const total = minutesOf(time) + minutes
    return {
        date: shiftDate(date, Math.floor(total / MINUTES_PER_DAY)),
        time: timeAt(total),
    }
}

/** For a time that daylight saving skips, the instant at which the clocks pass over it. */
export function instantAtOrAfter(wallTime: WallTime, zone: Zone): number {
    const toNextHour = 60 - (minutesOf(wallTime.time) % 60)
    return (
        instantAt(wallTime, zone) ??
        instantAtOrAfter(shiftWallTime(wallTime, toNextHour), zone)
    )
}

/** When the clocks next pass over this time of day. Null if not within a year. */
export function nextSkipOf(
    time: string,
    zone: Zone,
    now: number,
): number | null {
    if (time >= CLOCKS_CHANGE_BEFORE) return null

    const springWeeks = range(now, now + 54 * WEEK, WEEK).filter(
        (start) => offsetMinAt(start + WEEK, zone) > offsetMinAt(start, zone),
    )
    const skips = springWeeks
        .flatMap((start) =>
            range(8).map((days) =>
                shiftDate(wallTimeAt(start, zone).date, days),
            ),
        )
        .filter((date) => instantAt({ date, time }, zone) === null)
        .map((date) => instantAtOrAfter({ date, time }, zone))
    return skips.find((instant) => instant > now) ?? null
}
