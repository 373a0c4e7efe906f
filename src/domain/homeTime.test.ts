import fc from 'fast-check'
import {
    instantAt,
    shiftDate,
    wallTextAt,
    wallTimeAt,
    weekdayOf,
} from './homeTime'
import { MINUTE, MINUTES_PER_DAY } from './time'

const BERLIN = { name: 'Europe/Berlin', offsetMin: 60 }
const ZONE_NAMES = [
    'Europe/Berlin',
    'America/St_Johns',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
]

it('reads the wall clock as the system does, and finds the way back', () => {
    fc.assert(
        fc.property(
            fc.constantFrom(...ZONE_NAMES),
            fc.noBias(fc.nat(365 * MINUTES_PER_DAY)),
            (name, minutes) => {
                const zone = { name, offsetMin: 0 }
                const instant = Date.parse('2027-01-01') + minutes * MINUTE
                const wallTime = wallTimeAt(instant, zone)

                expect(`${wallTime.date} ${wallTime.time}:00`).toBe(
                    new Date(instant).toLocaleString('sv', { timeZone: name }),
                )
                expect(
                    wallTimeAt(instantAt(wallTime, zone) ?? NaN, zone),
                ).toEqual(wallTime)
            },
        ),
        { seed: 1, numRuns: 200 },
    )
})

it('has no instant for a time that the clocks skip', () => {
    expect(instantAt({ date: '2027-03-28', time: '02:30' }, BERLIN)).toBeNull()
})

it('takes the first of two instants for a time that the clocks repeat', () => {
    expect(instantAt({ date: '2027-10-31', time: '02:30' }, BERLIN)).toBe(
        Date.parse('2027-10-31T02:30+02:00'),
    )
})

it('goes by the bridge’s offset in a zone that the phone does not know', () => {
    const zone = { name: 'Europe/Atlantis', offsetMin: -90 }

    expect(wallTextAt(Date.parse('2027-01-12T20:00Z'), zone)).toBe(
        '2027-01-12T18:30:00',
    )
})

it('shifts a date over the end of a year', () => {
    expect(shiftDate('2027-01-01', -1)).toBe('2026-12-31')
})

it('calls Sunday weekday 0', () => {
    expect(weekdayOf('2027-01-17')).toBe(0)
})
