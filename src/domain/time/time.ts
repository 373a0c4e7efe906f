import { parseISO } from 'date-fns/parseISO'

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export const MINUTES_PER_DAY = 24 * 60
export const SECONDS_PER_DAY = DAY / SECOND

/** Matches "HH:MM". */
export const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const
export type Weekday = (typeof WEEKDAYS)[number]

export function shiftWeekday(weekday: Weekday, days: number): Weekday {
    return wrap(weekday + days, WEEKDAYS.length) as Weekday
}

/** The instant of an ISO date and time, or NaN if there is no such date. */
export function parseInstant(text: string): number {
    return parseISO(text).getTime()
}

/** Minutes since midnight of an "HH:MM" time. */
export function minutesOf(time: string): number {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5))
}

/** The "HH:MM" time so many minutes after, or before, a midnight. */
export function timeAt(minutes: number): string {
    const ofDay = wrap(minutes, MINUTES_PER_DAY)
    return [Math.floor(ofDay / 60), ofDay % 60]
        .map((part) => String(part).padStart(2, '0'))
        .join(':')
}

/** Seconds since midnight of an "HH:MM" or "HH:MM:SS" time. */
export function secondsOf(time: string): number {
    return minutesOf(time) * 60 + Number(time.slice(6, 8))
}

/** The second of its own day that lies so many seconds after, or before, a midnight. */
export function secondOfDay(seconds: number): number {
    return wrap(seconds, SECONDS_PER_DAY)
}

function wrap(value: number, size: number): number {
    return ((value % size) + size) % size
}
