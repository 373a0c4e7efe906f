import { clamp, sumBy } from 'es-toolkit'
import type { Timing } from '../../domain/sync/timing'
import {
    parseInstant,
    SECOND,
    SECONDS_PER_DAY,
    WEEKDAYS,
    type Weekday,
} from '../../domain/time/time'

/** Bridges are not known to accept PT24:00:00. */
const LONGEST_TIMER_SEC = SECONDS_PER_DAY - 1

export function writePattern(timing: Timing, now: number): string {
    switch (timing.kind) {
        case 'once':
            return timing.wallTime
        case 'weekly':
            return `${writeWeekdays(timing.weekdays)}/T${writeSeconds(timing.secondOfDay)}${writeRandom(timing)}`
        case 'byRule':
            // The rule that starts it gives it its real length.
            return 'PT00:01:00'
        case 'countdown':
            return `PT${writeSeconds(clamp(Math.round((timing.endsAt - now) / SECOND), 1, LONGEST_TIMER_SEC))}`
    }
}

/** Null for the patterns that this app never writes: repeating timers, and random one-offs. */
export function readPattern(
    pattern: string,
    startedAt: number | null,
): Timing | null {
    if (/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/.test(pattern))
        return { kind: 'once', wallTime: pattern }
    const [fixed, random] = splitRandom(pattern)
    if (/^W\d{1,3}\/T\d\d:\d\d:\d\d$/.test(fixed)) {
        return {
            kind: 'weekly',
            weekdays: readWeekdays(fixed),
            secondOfDay: readSeconds(fixed),
            ...random,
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

interface RandomOffset {
    randomSec?: number
}

export function writeRandom({ randomSec }: RandomOffset): string {
    return randomSec ? `A${writeSeconds(randomSec)}` : ''
}

/** A pattern without its random offset, such as "A00:30:00", and that offset. */
export function splitRandom(pattern: string): [string, RandomOffset] {
    const [fixed = '', offset = ''] = pattern.split('A')
    const randomSec = readSeconds(offset)
    return [fixed, randomSec > 0 ? { randomSec } : {}]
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
