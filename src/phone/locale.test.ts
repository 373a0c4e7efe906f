import { locale } from './locale'

const mockPhone = { languages: ['en'] as (string | null)[], calendar: {} }

jest.mock('expo-localization', () => ({
    ...jest.requireActual<object>('expo-localization'),
    getLocales: () =>
        mockPhone.languages.map((languageCode) => ({ languageCode })),
    getCalendars: () => [mockPhone.calendar],
}))

it('each language is listed once, the most preferred first', () => {
    mockPhone.languages = ['de', 'en', null, 'de']

    expect(locale.current().languages).toEqual(['de', 'en'])
})

it.each([
    ['Sunday', 1, 0],
    ['Monday', 2, 1],
    ['Saturday', 7, 6],
])('a week can start on %s', (_name, firstWeekday, expected) => {
    mockPhone.calendar = { firstWeekday }

    expect(locale.current().firstWeekday).toBe(expected)
})

it('a 12-hour clock is reported', () => {
    mockPhone.calendar = { uses24hourClock: false }

    expect(locale.current().uses24HourClock).toBe(false)
})

it('a new time zone shows without a restart', () => {
    mockPhone.calendar = { timeZone: 'Europe/Berlin' }
    locale.current()
    mockPhone.calendar = { timeZone: 'Asia/Tokyo' }

    expect(locale.current().timeZone).toBe('Asia/Tokyo')
})
