import fc from 'fast-check'
import { aProfile, FRIDAY, SATURDAY, SUNDAY } from '../../test/builders'
import { MINUTES_PER_DAY, WEEKDAYS, type Weekday } from '../time/time'
import { pickProfile } from './profileChoice'

const at = (weekday: Weekday, time: string, isDark = false) => ({
    weekday,
    time,
    isDark,
})

describe('a window over midnight', () => {
    const fridays = aProfile({
        weekdays: [FRIDAY],
        startTime: '09:00',
        endTime: '00:30',
    })

    it('matches in the small hours of the next day', () => {
        expect(pickProfile([fridays], at(SATURDAY, '00:15'))).toBe(fridays)
    })

    it('does not match in the small hours of its own day', () => {
        expect(pickProfile([fridays], at(FRIDAY, '00:15'))).toBeUndefined()
    })

    it('does not match at its end', () => {
        expect(pickProfile([fridays], at(SATURDAY, '00:30'))).toBeUndefined()
    })
})

it.each([
    ['16:59', false],
    ['17:00', true],
    ['22:59', true],
    ['23:00', false],
])('includes the start of a window but not its end: %s', (time, matches) => {
    const evening = aProfile({ startTime: '17:00', endTime: '23:00' })

    expect(pickProfile([evening], at(FRIDAY, time)) === evening).toBe(matches)
})

it.each([
    [SATURDAY, '00:00', true],
    [SATURDAY, '23:59', true],
    [SUNDAY, '07:59', false],
])(
    'takes equal times as the whole of the chosen day: day %i, %s',
    (weekday, time, matches) => {
        const allDay = aProfile({
            weekdays: [SATURDAY],
            startTime: '08:00',
            endTime: '08:00',
        })

        expect(pickProfile([allDay], at(weekday, time)) === allDay).toBe(
            matches,
        )
    },
)

it('prefers the higher of two that match', () => {
    const profiles = [aProfile({ id: 'high' }), aProfile({ id: 'low' })]

    expect(pickProfile(profiles, at(FRIDAY, '12:00'))?.id).toBe('high')
})

it('skips a disabled profile', () => {
    const profiles = [aProfile({ enabled: false }), aProfile({ id: 'low' })]

    expect(pickProfile(profiles, at(FRIDAY, '12:00'))?.id).toBe('low')
})

it('skips an after-dark profile in daylight', () => {
    const profiles = [
        aProfile({ onlyAfterDark: true }),
        aProfile({ id: 'day' }),
    ]

    expect(pickProfile(profiles, at(FRIDAY, '12:00'))?.id).toBe('day')
})

it('does not match an after-dark profile outside its window', () => {
    const late = aProfile({
        onlyAfterDark: true,
        startTime: '22:00',
        endTime: '23:00',
    })

    expect(pickProfile([late], at(FRIDAY, '21:00', true))).toBeUndefined()
})

/** By the system's calendar, in which 10 January 2027 is a Sunday. */
function minutesInto(weekday: Weekday, minutes: number) {
    const date = new Date(Date.UTC(2027, 0, 10 + weekday, 0, minutes))
    return at(date.getUTCDay() as Weekday, date.toISOString().slice(11, 16))
}

it('matches any window for exactly its length from its start', () => {
    const minute = (min: number) =>
        fc.integer({ min, max: MINUTES_PER_DAY - 1 })
    const sinceStart = fc.integer({
        min: -MINUTES_PER_DAY,
        max: 2 * MINUTES_PER_DAY,
    })

    fc.assert(
        fc.property(
            fc.constantFrom(...WEEKDAYS),
            minute(0),
            minute(1),
            sinceStart,
            (day, start, length, since) => {
                const profile = aProfile({
                    weekdays: [day],
                    startTime: minutesInto(day, start).time,
                    endTime: minutesInto(day, start + length).time,
                })
                const moment = minutesInto(day, start + since)

                expect(pickProfile([profile], moment) === profile).toBe(
                    since >= 0 && since < length,
                )
            },
        ),
        { seed: 1, numRuns: 1000 },
    )
})
