import fc from 'fast-check'
import { DAY, MINUTE, WEEKDAYS } from '../../domain/time/time'
import { readPattern, writePattern, writeWeekdays } from './timePattern'

const NOW = Date.parse('2027-01-12T20:00Z')

it('gives Sunday the lowest bit and Monday the highest, in three digits', () => {
    expect(WEEKDAYS.map((day) => writeWeekdays([day]))).toEqual([
        'W001',
        'W064',
        'W032',
        'W016',
        'W008',
        'W004',
        'W002',
    ])
})

it('reads back every weekly time that it writes', () => {
    fc.assert(
        fc.property(
            fc.subarray([...WEEKDAYS], { minLength: 1 }),
            fc.nat(86_399),
            (weekdays, secondOfDay) => {
                const timing = {
                    kind: 'weekly' as const,
                    weekdays,
                    secondOfDay,
                }

                expect(readPattern(writePattern(timing, NOW), null)).toEqual(
                    timing,
                )
            },
        ),
        { seed: 1, numRuns: 200 },
    )
})

it.each([
    [6 * MINUTE, 'PT00:06:00'],
    [DAY, 'PT23:59:59'],
    [100, 'PT00:00:01'],
])('writes a countdown with %i ms left as %s', (leftMs, pattern) => {
    expect(writePattern({ kind: 'countdown', endsAt: NOW + leftMs }, NOW)).toBe(
        pattern,
    )
})

it('reads the end of a timer from its start', () => {
    expect(readPattern('PT00:10:00', NOW)).toEqual({
        kind: 'countdown',
        endsAt: NOW + 10 * MINUTE,
    })
})

it('reads a mask that another app did not pad', () => {
    expect(readPattern('W3/T09:00:00', null)).toMatchObject({
        weekdays: [0, 6],
    })
})

it.each(['', 'R05/PT00:10:00', '2027-03-01T07:30:00A00:30:00'])(
    'gives no time for %j',
    (pattern) => {
        expect(readPattern(pattern, NOW)).toBeNull()
    },
)

it('reads the random offset of a weekly pattern', () => {
    expect(readPattern('W003/T07:00:00A00:30:00', null)).toEqual({
        kind: 'weekly',
        weekdays: [0, 6],
        secondOfDay: 25_200,
        randomSec: 1800,
    })
})
