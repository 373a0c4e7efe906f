import { format } from 'date-fns/format'
import { de } from 'date-fns/locale/de'
import { enUS } from 'date-fns/locale/en-US'
import { parseISO } from 'date-fns/parseISO'
import type { TFunction } from 'i18next'
import type { AlarmEnd, AlarmTrigger } from '../domain/schedules/schedule'
import {
    MINUTE,
    MINUTES_PER_DAY,
    minutesOf,
    shiftWeekday,
    WEEKDAYS,
    type Weekday,
} from '../domain/time/time'
import { shiftDate, type WallTime } from '../domain/time/wallTime'
import type { Language } from '../i18n/languages'

// A no-break space keeps the day on one line with its month.
const DATE_STYLES = {
    en: {
        locale: enUS,
        thisYear: 'EEE, MMM\u00a0d',
        otherYear: 'MMM\u00a0d, yyyy',
    },
    de: {
        locale: de,
        thisYear: 'EEE, d.\u00a0MMM',
        otherYear: 'd.\u00a0MMM yyyy',
    },
}

/** So many weekdays in a row are written as a range. */
const MIN_RANGE_DAYS = 3

export interface ClockStyle {
    uses24HourClock: boolean
    firstWeekday: Weekday
}

/** Writes times and dates as the owner's language and phone do. */
export interface Formats {
    time: (time: string) => string
    date: (date: string) => string
    /** "Mon, Jan 18", also for today and tomorrow. */
    calendarDate: (date: string) => string
    /** A date inside a sentence: "tomorrow", "on Mon, Jan 18". */
    day: (date: string) => string
    moment: (moment: WallTime) => string
    /** "07:00", or with an end "Dusk to 23:00". */
    trigger: (trigger: AlarmTrigger, end?: AlarmEnd) => string
    /** "7 h 20 min", rounded up to a minute. From a day on it has whole hours, and from two whole days. */
    span: (ms: number) => string
    /** The weekdays in the order of the owner's calendar. */
    week: Weekday[]
    weekday: (
        weekday: Weekday,
        width: 'narrow' | 'abbreviated' | 'wide',
    ) => string
    weekdays: (weekdays: Weekday[]) => string
}

export function createFormats(
    t: TFunction,
    language: Language,
    style: ClockStyle,
    today: string,
): Formats {
    const { locale, thisYear, otherYear } = DATE_STYLES[language]
    const week = WEEKDAYS.map((offset) =>
        shiftWeekday(style.firstWeekday, offset),
    )
    const weekday: Formats['weekday'] = (day, width) =>
        locale.localize.day(day, { width })

    // The date is arbitrary, but must have no daylight-saving change.
    const time: Formats['time'] = (text) =>
        format(
            new Date(2001, 0, 15, 0, minutesOf(text)),
            style.uses24HourClock ? 'HH:mm' : 'h:mm a',
        )

    function date(text: string): string {
        if (text === today) return t('time.today')
        if (text === shiftDate(today, 1)) return t('time.tomorrow')
        if (text === shiftDate(today, -1)) return t('time.yesterday')
        return calendarDate(text)
    }

    function calendarDate(text: string): string {
        return format(
            parseISO(text),
            text.startsWith(today.slice(0, 4)) ? thisYear : otherYear,
            { locale },
        )
    }

    function day(text: string): string {
        if (text === today) return t('schedules.day.today')
        if (text === shiftDate(today, 1)) return t('schedules.day.tomorrow')
        if (text === shiftDate(today, -1)) return t('schedules.day.yesterday')
        return t('schedules.day.other', { date: calendarDate(text) })
    }

    function span(ms: number): string {
        const total = Math.ceil(ms / MINUTE)
        if (total >= 2 * MINUTES_PER_DAY)
            return t('time.days', { days: Math.floor(total / MINUTES_PER_DAY) })
        if (total >= MINUTES_PER_DAY)
            return t('time.hours', { hours: Math.round(total / 60) })

        const [hours, minutes] = [Math.floor(total / 60), total % 60]
        if (hours === 0) return t('time.minutes', { minutes })
        return minutes === 0
            ? t('time.hours', { hours })
            : t('time.hoursMinutes', { hours, minutes })
    }

    function trigger(when: AlarmTrigger, end?: AlarmEnd): string {
        const start = startOf(when)
        if (!end) return start
        if (end.kind === 'time')
            return t('schedules.range.time', { start, time: time(end.time) })
        if (end.kind !== 'after')
            return t(`schedules.range.${end.kind}`, { start })
        return t('schedules.range.after', {
            start,
            span: span(end.minutes * MINUTE),
        })
    }

    function startOf(when: AlarmTrigger): string {
        if (when.kind === 'time') return time(when.time)
        const event = t(`time.${when.kind}`)
        return when.delayMin > 0
            ? `${event} + ${span(when.delayMin * MINUTE)}`
            : event
    }

    function weekdays(days: Weekday[]): string {
        if (days.length === WEEKDAYS.length) return t('time.everyDay')

        const chosen = week.filter((day) => days.includes(day))
        const names = chosen.map((day) => weekday(day, 'abbreviated'))
        const first = week.findIndex((day) => days.includes(day))
        const isRange =
            chosen.length >= MIN_RANGE_DAYS &&
            chosen.every((day, index) => day === week[first + index])
        return isRange ? [names[0], names.at(-1)].join(' – ') : names.join(', ')
    }

    return {
        time,
        date,
        calendarDate,
        day,
        trigger,
        span,
        week,
        weekday,
        weekdays,
        moment: (moment) => `${date(moment.date)}, ${time(moment.time)}`,
    }
}

/** "6:00" for six minutes, "1:06:00" for an hour more. */
export function formatCountdown(seconds: number): string {
    const pad = (part: number): string => String(part).padStart(2, '0')
    const [hours, minutes] = [
        Math.floor(seconds / 3600),
        Math.floor(seconds / 60) % 60,
    ]
    const lead =
        hours > 0 ? `${String(hours)}:${pad(minutes)}` : String(minutes)
    return `${lead}:${pad(seconds % 60)}`
}
