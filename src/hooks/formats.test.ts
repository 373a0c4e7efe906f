import type { Language } from '../i18n/languages'
import { createTranslator } from '../i18n/translator'
import { createFormats, formatCountdown, type ClockStyle } from './formats'
import { DAY, HOUR, MINUTE, SECOND, WEEKDAYS } from '../domain/time/time'

function formatsIn(language: Language, style: Partial<ClockStyle> = {}) {
    return createFormats(
        createTranslator().getFixedT(language),
        language,
        { uses24HourClock: true, firstWeekday: 1, ...style },
        '2027-01-12',
    )
}

it.each([
    [SECOND, '1\u00a0min'],
    [HOUR - SECOND, '1\u00a0h'],
    [7 * HOUR + 20 * MINUTE, '7\u00a0h 20\u00a0min'],
    [DAY, '24\u00a0h'],
    [44 * HOUR + 4 * MINUTE, '44\u00a0h'],
    [2 * DAY + 15 * HOUR, '2\u00a0days'],
    [3 * DAY + HOUR, '3\u00a0days'],
])('writes a span of %i ms as %s', (ms, text) => {
    expect(formatsIn('en').span(ms)).toBe(text)
})

it.each([
    ['2027-01-12', 'Today', 'Heute'],
    ['2027-01-13', 'Tomorrow', 'Morgen'],
    ['2027-05-14', 'Fri, May\u00a014', 'Fr., 14.\u00a0Mai'],
    ['2028-05-14', 'May\u00a014, 2028', '14.\u00a0Mai 2028'],
])('writes %s as “%s” and “%s”', (date, ...texts) => {
    expect([formatsIn('en').date(date), formatsIn('de').date(date)]).toEqual(
        texts,
    )
})

it('follows a phone with a 12-hour clock', () => {
    expect(formatsIn('en', { uses24HourClock: false }).time('00:05')).toBe(
        '12:05 AM',
    )
})

it.each([
    [0, 'Sun, Sat'],
    [1, 'Sat, Sun'],
] as const)('lists weekdays from weekday %i as “%s”', (firstWeekday, text) => {
    expect(formatsIn('en', { firstWeekday }).weekdays([0, 6])).toBe(text)
})

it('writes weekdays in a row as a range', () => {
    expect(formatsIn('en').weekdays([1, 2, 3, 4, 5])).toBe('Mon – Fri')
})

it('lists weekdays with a gap one by one', () => {
    expect(formatsIn('en').weekdays([1, 2, 4])).toBe('Mon, Tue, Thu')
})

it('says “yesterday” inside a sentence', () => {
    expect(formatsIn('en').day('2027-01-11')).toBe('yesterday')
})

it('calls all seven weekdays every day', () => {
    expect(formatsIn('en').weekdays([...WEEKDAYS])).toBe('Every day')
})

it.each([
    [5, '0:05'],
    [360, '6:00'],
    [3960, '1:06:00'],
    [86_400, '24:00:00'],
])('counts %i seconds down as %s', (seconds, text) => {
    expect(formatCountdown(seconds)).toBe(text)
})
