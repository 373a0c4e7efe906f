import fc from 'fast-check'
import { screenColor } from '../../components/light/screenColor'
import { GAMUTS } from '../../domain/lights/gamut'
import { readLight } from './lights'
import type { Fields } from './wire'

const COLORS = { hue: 1000, sat: 100, xy: [0.5, 0.4], ct: 300 }

function colorLight(state: Fields, control?: Fields) {
    return readLight('1', {
        state: { on: true, bri: 90, ...COLORS, ...state },
        capabilities: { control },
    })
}

describe('a reading', () => {
    it.each([
        ['xy', { xy: [0.5, 0.4] }],
        ['ct', { ct: 300 }],
        ['hs', { hue: 1000, sat: 100 }],
    ])('keeps only the colour that the mode %s names', (colormode, color) => {
        expect(colorLight({ colormode }).state).toEqual({
            on: true,
            bri: 90,
            ...color,
        })
    })

    it.each([
        [0, 1],
        [255, 254],
        [null, 254],
    ])('takes a brightness of %s for %i', (bri, expected) => {
        expect(colorLight({ bri }).state.bri).toBe(expected)
    })

    it.each(['xy', 'ct'])(
        'has no colour where %s is all zeros',
        (colormode) => {
            expect(colorLight({ colormode, xy: [0, 0], ct: 0 }).state).toEqual({
                on: true,
                bri: 90,
            })
        },
    )

    it('draws a white into the range of the light', () => {
        const light = colorLight(
            { colormode: 'ct', ct: 480 },
            { ct: { min: 200, max: 400 } },
        )

        expect(light.state.ct).toBe(400)
    })
})

describe('abilities', () => {
    it('gives a plug no brightness, even if it reports one', () => {
        const plug = readLight('1', {
            type: 'On/Off plug-in unit',
            state: { on: true, bri: 77 },
        })

        expect(plug.abilities.dims).toBe(false)
        expect(plug.state).toEqual({ on: true })
    })

    it('gives a colour light without a temperature no whites', () => {
        const light = readLight('1', { state: { bri: 9, xy: [0.3, 0.3] } })

        expect(light.abilities).toEqual({
            dims: true,
            ct: null,
            gamut: GAMUTS.C,
        })
    })

    it.each([
        [
            { min: 220, max: 410 },
            { min: 220, max: 410 },
        ],
        [
            { min: 0, max: 65535 },
            { min: 153, max: 500 },
        ],
        [
            { min: 160, max: 600 },
            { min: 160, max: 600 },
        ],
        [
            { min: 0, max: 0 },
            { min: 153, max: 500 },
        ],
        [undefined, { min: 153, max: 500 }],
    ])('reads the range of whites %j as %j', (ct, expected) => {
        expect(colorLight({}, { ct }).abilities.ct).toEqual(expected)
    })

    it('believes the corners of a gamut that has no letter', () => {
        const colorgamut = [
            [0.66, 0.31],
            [0.2, 0.68],
            [0.14, 0.06],
        ]

        expect(
            colorLight({}, { colorgamuttype: 'other', colorgamut }).abilities
                .gamut,
        ).toEqual(colorgamut)
    })

    it('goes by the letter where the corners enclose nothing', () => {
        const colorgamut = Array.from({ length: 3 }, () => [0.3, 0.3])

        expect(
            colorLight({}, { colorgamuttype: 'B', colorgamut }).abilities.gamut,
        ).toEqual(GAMUTS.B)
    })

    it('assumes a current gamut where the light tells none', () => {
        expect(
            colorLight({}, { colorgamuttype: 'other' }).abilities.gamut,
        ).toEqual(GAMUTS.C)
    })
})

it.each([undefined, 'FF:FF:FF:FF:FF:FF:FF:FF-0b'])(
    'takes the unique id %s for none',
    (uniqueid) => {
        expect(readLight('1', { uniqueid }).uniqueId).toBeNull()
    },
)

it('names a nameless light by its number', () => {
    expect(readLight('17', { name: ' ' }).name).toBe('#17')
})

it('takes an unknown power-on mode for one set in another app', () => {
    expect(
        readLight('1', { config: { startup: { mode: 'dawn' } } }).powerOn,
    ).toBe('custom')
})

it('makes a light that can be drawn of any reading', () => {
    const number = fc.oneof(
        fc.integer({ min: -9, max: 70_000 }),
        fc.nat(100).map((n) => n / 100),
    )
    const value = fc.oneof(
        number,
        fc.tuple(number, number),
        fc.jsonValue({ maxDepth: 1 }),
    )
    const colormode = fc.constantFrom('xy', 'ct', 'hs', null)
    const anyState = fc.record(
        {
            on: value,
            bri: value,
            hue: value,
            sat: value,
            xy: value,
            ct: value,
            colormode,
        },
        { requiredKeys: [] },
    )

    fc.assert(
        fc.property(anyState, (reading) => {
            const { state } = readLight('1', { state: reading })

            expect(state.bri ?? 1).toBeGreaterThanOrEqual(1)
            expect(state.bri ?? 1).toBeLessThanOrEqual(254)
            expect(screenColor(state)).toMatch(/^#(..)*ff/)
        }),
        { seed: 2027, numRuns: 500 },
    )
})
