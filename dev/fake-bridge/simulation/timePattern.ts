import {
    DAY_MS,
    instantOf,
    isOnWeekday,
    midnightOf,
    parseStamp,
    parseTimeOfDay,
    parseWeekdays,
    wallTimeAt,
} from './wallClock'

export type TimePattern =
    | { kind: 'once'; wallTime: number }
    | { kind: 'weekly'; mask: number; timeOfDay: number }
    | { kind: 'timer'; ms: number; runs: number }

/** `PT00:10:00` in milliseconds. */
export function parseDuration(text: string): number | null {
    const ms = text.startsWith('PT') ? parseTimeOfDay(text.slice(2)) : null
    return ms === 0 ? null : ms
}

function parseWeekly(text: string): TimePattern | null {
    const [, days = '', time = ''] = /^(W\d+)\/T(.*)$/.exec(text) ?? []
    const mask = parseWeekdays(days)
    const timeOfDay = parseTimeOfDay(time)
    if (mask === null || timeOfDay === null) return null
    return { kind: 'weekly', mask, timeOfDay }
}

function parseTimer(text: string): TimePattern | null {
    const [, repeat, count, duration = ''] =
        /^(R(\d\d)?\/)?(PT.*)$/.exec(text) ?? []
    const ms = parseDuration(duration)
    const runs = repeat ? Number(count ?? Infinity) : 1
    return ms === null || runs === 0 ? null : { kind: 'timer', ms, runs }
}

const RANDOM_SUFFIX = /A((?:0\d|1[01]):[0-5]\d:[0-5]\d)$/

/** The largest random offset (`A00:30:00`) in milliseconds. */
export function parseRandomOffset(localtime: string): number {
    return parseTimeOfDay(RANDOM_SUFFIX.exec(localtime)?.[1] ?? '') ?? 0
}

/** Without its random offset. */
export function parseTimePattern(localtime: string): TimePattern | null {
    const text = localtime.replace(RANDOM_SUFFIX, '')
    const wallTime = parseStamp(text)
    if (wallTime !== null) return { kind: 'once', wallTime }
    return parseWeekly(text) ?? parseTimer(text)
}

export function isRecurring(localtime: string): boolean {
    return /^(W|R\/)/.test(localtime)
}

export function hasPassed(
    localtime: string,
    now: number,
    zone: string,
): boolean {
    const pattern = parseTimePattern(localtime)
    if (pattern?.kind !== 'once') return false
    const instant = instantOf(pattern.wallTime, zone)
    if (instant === null) return pattern.wallTime <= wallTimeAt(now, zone)
    return instant <= now
}

/** The first firing after `now`. A timer counts from `now`. */
export function nextFiring(
    pattern: TimePattern,
    now: number,
    zone: string,
): number | null {
    const ifAhead = (wallTime: number): number | null => {
        const instant = instantOf(wallTime, zone)
        return instant !== null && instant > now ? instant : null
    }
    if (pattern.kind === 'timer') return now + pattern.ms
    if (pattern.kind === 'once') return ifAhead(pattern.wallTime)

    const today = midnightOf(wallTimeAt(now, zone)) + pattern.timeOfDay
    // Two weeks, since the only weekday may fall in the skipped hour.
    for (let day = 0; day <= 14; day += 1) {
        const wallTime = today + day * DAY_MS
        const instant = isOnWeekday(wallTime, pattern.mask)
            ? ifAhead(wallTime)
            : null
        if (instant !== null) return instant
    }
    return null
}
