import { compact, uniq } from 'es-toolkit'
import { getCalendars, getLocales, Weekday } from 'expo-localization'

import { shiftWeekday } from '../domain/time/time'
import type { Locale } from '../services/locale'

export const locale: Locale = {
    current: () => {
        const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars()
        const languages = getLocales().map(({ languageCode }) => languageCode)
        const daysAfterSunday =
            (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY
        return {
            languages: uniq(compact(languages)),
            timeZone: timeZone ?? 'UTC',
            uses24HourClock: uses24hourClock ?? true,
            firstWeekday: shiftWeekday(0, daysAfterSunday),
        }
    },
}
