import { clamp, sumBy } from 'es-toolkit'
import type { Timing } from '../../domain/sync/timing'
import {
    DAY,
    parseInstant,
    SECOND,
    WEEKDAYS,
    type Weekday,
} from '../../domain/time/time'

/** Bridges are not known to accept PT24:00:00. */
const LONGEST_TIMER_SEC = DAY / SECOND - 1

export function writePattern(timing: Timing, now: number): string {
    switch (timing.kind) {
        case 'once':
            return timing.wallTime
        case 'weekly':
            return `${writeWeekdays(timing.weekdays)}/T${writeSeconds(timing.secondOfDay)}`
        case 'byRule':
            // The rule that starts it gives it its real length.
            return 'PT00:01:00'
        case 'countdown':
            return `PT${writeSeconds(clamp(Math.round((timing.endsAt - now) / SECOND), 1, LONGEST_TIMER_SEC))}`
    }
}

/** Null for the patterns that this app never writes: repeating timers and random offsets. */
export function readPattern(
    pattern: string,
    startedAt: number | null,
): Timing | null {
    if (/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/.test(pattern))
        return { kind: 'once', wallTime: pattern }
    if (/^W\d{1,3}\/T\d\d:\d\d:\d\d$/.test(pattern)) {
        return {
            kind: 'weekly',
            weekdays: readWeekdays(pattern),
            secondOfDay: readSeconds(pattern),
        }
    }
    if (/^PT\d\d:\d\d:\d\d$/.test(pattern) && startedAt !== null) {
        return {
            kind: 'countdown',
            endsAt: startedAt + readSeconds(pattern) * SECOND,
        }
    }
    return null
}

export function writeWeekdays(weekdays: Weekday[]): string {
    return `W${String(sumBy(weekdays, bitOf)).padStart(3, '0')}`
}

/** The weekdays of a pattern that starts like "W124". */
export function readWeekdays(pattern: string): Weekday[] {
    const mask = Number.parseInt(pattern.slice(1), 10)
    return WEEKDAYS.filter((weekday) => (mask & bitOf(weekday)) !== 0)
}

export function writeSeconds(seconds: number): string {
    return new Date(seconds * SECOND).toISOString().slice(11, 19)
}

/** The seconds of a pattern that ends like "07:30:00". */
export function readSeconds(pattern: string): number {
    return parseInstant(`1970-01-01T${pattern.slice(-8)}Z`) / SECOND
}

// Monday is 64, and so on down to Sunday, 1.
function bitOf(weekday: Weekday): number {
    return 2 ** ((7 - weekday) % 7)
}
