import type { Weekday } from '../domain/time/time'

export interface PhoneLocale {
    /** Two-letter language codes, the most preferred first. */
    languages: string[]
    /** An IANA name, such as Europe/Berlin. */
    timeZone: string
    uses24HourClock: boolean
    firstWeekday: Weekday
}

export interface Locale {
    current: () => PhoneLocale
}
