import type { Locale, PhoneLocale } from '../../src/services/locale'

export interface FakeLocale extends Locale {
    /** The app notices at its start, and when it comes to the front. */
    set: (change: Partial<PhoneLocale>) => void
}

export function createFakeLocale(): FakeLocale {
    let current: PhoneLocale = {
        languages: ['en'],
        timeZone: 'Europe/Berlin',
        uses24HourClock: true,
        firstWeekday: 1,
    }
    return {
        current: () => current,
        set(change) {
            current = { ...current, ...change }
        },
    }
}
