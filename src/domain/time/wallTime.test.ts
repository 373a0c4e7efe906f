import fc from 'fast-check'
import { MINUTE, MINUTES_PER_DAY } from './time'
import {
    bridgeZone,
    instantAt,
    shiftDate,
    wallTextAt,
    wallTimeAt,
    weekdayOf,
} from './wallTime'

const BERLIN = { name: 'Europe/Berlin', offsetMin: 60, isFixed: false }
const ZONE_NAMES = [
    'Europe/Berlin',
    'America/St_Johns',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
]

const RUNS = { seed: 1, numRuns: 200 }
const anyZone = fc
    .constantFrom(...ZONE_NAMES)
    .map((name) => ({ name, offsetMin: 0, isFixed: false }))
const anyInstant = fc
    .noBias(fc.nat(365 * MINUTES_PER_DAY))
    .map((minutes) => Date.parse('2027-01-01') + minutes * MINUTE)

/** "2027-01-12 19:00:00" */
const systemTextAt = (instant: number, timeZone: string) =>
    new Date(instant).toLocaleString('sv', { timeZone })

it('reads the wall clock as the system does', () => {
    fc.assert(
        fc.property(anyZone, anyInstant, (zone, instant) => {
            const { date, time } = wallTimeAt(instant, zone)

            expect(`${date} ${time}:00`).toBe(systemTextAt(instant, zone.name))
        }),
        RUNS,
    )
})

it('converts a wall time back to its instant', () => {
    fc.assert(
        fc.property(anyZone, anyInstant, (zone, instant) => {
            const text = systemTextAt(instant, zone.name)
            const [date = '', time = ''] = text.replace(/:00$/, '').split(' ')

            const found = instantAt({ date, time }, zone)

            expect(systemTextAt(found ?? NaN, zone.name)).toBe(text)
        }),
        RUNS,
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
    const zone = bridgeZone('Europe/Atlantis', -90, 0)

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
