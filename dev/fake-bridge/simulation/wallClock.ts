import { tzOffset } from '@date-fns/tz'
import { attempt, memoize } from 'es-toolkit'

// A wall time is a local date and time, stored as a timestamp as if it were UTC:
// 07:00 in Berlin is stored as 07:00Z.

export const MINUTE_MS = 60_000
export const DAY_MS = 24 * 60 * MINUTE_MS

/** The bridge's form of a time: to the second, with no zone. */
export function stamp(time: number): string {
    return new Date(time).toISOString().slice(0, 19)
}

export function parseStamp(text: string): number | null {
    const time = Date.parse(`${text}Z`)
    return Number.isNaN(time) || stamp(time) !== text ? null : time
}

/** `hh:mm:ss` in milliseconds. The hours stop at 23. */
export function parseTimeOfDay(text: string): number | null {
    return parseStamp(`1970-01-01T${text}`)
}

export const isTimeZone = memoize((name: unknown): boolean => {
    if (typeof name !== 'string' || !/^[A-Z]/.test(name)) return false
    const [error] = attempt(() => Intl.DateTimeFormat('en', { timeZone: name }))
    return error === null
})

function offsetAt(instant: number, zone: string): number {
    return zone === 'none' ? 0 : tzOffset(zone, new Date(instant)) * MINUTE_MS
}

export function wallTimeAt(instant: number, zone: string): number {
    return instant + offsetAt(instant, zone)
}

/** Null in the skipped hour; the first occurrence in the repeated hour. */
export function instantOf(wallTime: number, zone: string): number | null {
    const instant = [wallTime - DAY_MS, wallTime + DAY_MS]
        .map((nearby) => wallTime - offsetAt(nearby, zone))
        .find((candidate) => wallTimeAt(candidate, zone) === wallTime)
    return instant ?? null
}

export function midnightOf(wallTime: number): number {
    return Math.floor(wallTime / DAY_MS) * DAY_MS
}

/** The mask of `W124`. */
export function parseWeekdays(text: string): number | null {
    const mask = Number(/^W(\d{3})$/.exec(text)?.[1])
    return mask >= 1 && mask <= 127 ? mask : null
}

/** Monday is 64 in the mask, and Sunday is 1. */
export function isOnWeekday(wallTime: number, mask: number): boolean {
    const daysToSunday = (7 - new Date(wallTime).getUTCDay()) % 7
    return (mask & (1 << daysToSunday)) !== 0
}
