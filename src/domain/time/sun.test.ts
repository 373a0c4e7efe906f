import { BERLIN } from '../../test/builders'
import { wallTimeAt } from './wallTime'
import { isDark, sunEventAt } from './sun'
import { MINUTE } from './time'

const SVALBARD = { lat: 78.22, lng: 15.63 }
const ZONE = { name: 'Europe/Berlin', offsetMin: 60, isFixed: false }
const daylight = {
    sensorId: '1',
    hasLocation: true,
    isSwitchedOff: false,
    dawnOffsetMin: 0,
    duskOffsetMin: 0,
}

it('moves dusk by the bridge’s own offset', () => {
    const duskWith = (duskOffsetMin: number) =>
        sunEventAt(
            'dusk',
            '2027-01-12',
            { position: BERLIN, daylight: { ...daylight, duskOffsetMin } },
            ZONE,
        ) ?? NaN

    expect(duskWith(0) - duskWith(-30)).toBe(30 * MINUTE)
})

it.each([
    ['Pacific/Auckland', -36.85, 174.76],
    ['Pacific/Honolulu', 21.31, -157.86],
    ['Pacific/Kiritimati', 1.87, -157.43],
])(
    'finds dawn and dusk on the date that was asked for in %s',
    (name, lat, lng) => {
        const zone = { name, offsetMin: 0, isFixed: false }
        const dates = (['dawn', 'dusk'] as const).map((event) => {
            const at = sunEventAt(
                event,
                '2027-01-12',
                { position: { lat, lng }, daylight },
                zone,
            )
            return wallTimeAt(at ?? NaN, zone).date
        })

        expect(dates).toEqual(['2027-01-12', '2027-01-12'])
    },
)

it('has no dusk in the polar day', () => {
    expect(
        sunEventAt(
            'dusk',
            '2027-06-21',
            { position: SVALBARD, daylight },
            ZONE,
        ),
    ).toBeNull()
})

it.each([
    ['08:00', true],
    ['08:30', false],
    ['16:00', false],
    ['16:30', true],
])('at %s in Berlin in January, darkness is %s', (time, expected) => {
    expect(isDark(Date.parse(`2027-01-12T${time}+01:00`), BERLIN)).toBe(
        expected,
    )
})

it('is dark at noon in the polar night', () => {
    expect(isDark(Date.parse('2027-01-12T12:00Z'), SVALBARD)).toBe(true)
})

it('is light at midnight in the polar day', () => {
    expect(isDark(Date.parse('2027-06-21T00:00Z'), SVALBARD)).toBe(false)
})
