import fc from 'fast-check'
import { GAMUTS } from './gamut'
import type { Abilities, LightChange, Xy } from './light'
import { fitChange, mergeChanges, overrides } from './lightChange'
import { createFakeBridge } from '../../../dev/fake-bridge/fakeBridge'
import { aFakeLight, homeOf } from '../../../dev/fake-bridge/homes'

const PLUG: Abilities = { dims: false, ct: null, gamut: null }
const DIMMABLE = { ...PLUG, dims: true }
const WHITE = { ...DIMMABLE, ct: { min: 200, max: 400 } }
const COLOR = { ...WHITE, gamut: GAMUTS.B }
const ORANGE: LightChange = { on: true, bri: 90, xy: [0.56, 0.4] }

describe('a fitted change', () => {
    it('sends a plug only on or off', () => {
        expect(fitChange({ ...ORANGE, transitionMs: 900 }, PLUG)).toEqual({
            on: true,
        })
    })

    it('sends a dimmable light no colour', () => {
        expect(fitChange(ORANGE, DIMMABLE)).toEqual({ on: true, bri: 90 })
    })

    it('gives a white light its nearest white for a colour', () => {
        expect(fitChange(ORANGE, WHITE)).toEqual({ on: true, bri: 90, ct: 400 })
    })

    it('keeps a white within the limits of the light', () => {
        expect(fitChange({ ct: 153 }, COLOR)).toEqual({ ct: 200 })
    })

    it('sends hue and saturation as xy', () => {
        expect(fitChange({ hue: 0, sat: 254 }, COLOR)).toEqual({
            xy: [0.675, 0.322],
        })
    })

    it('moves a colour that the light lacks to the nearest it has', () => {
        expect(fitChange({ xy: [0.3, 0.7] }, COLOR)).toEqual({
            xy: [0.409, 0.518],
        })
    })

    it('carries no brightness or colour with off', () => {
        expect(fitChange({ ...ORANGE, on: false }, COLOR)).toEqual({
            on: false,
        })
    })
})

describe('two changes to a light that is on', () => {
    const LIT = { on: true, bri: 7, ct: 222 }
    const RUNS = { seed: 2027, numRuns: 300 }
    const anyChange = fc
        .tuple(
            fc.constantFrom({}, { on: true }),
            fc.constantFrom({}, { bri: 10 }, { bri: 20 }),
            fc.constantFrom({}, { ct: 300 }, { xy: [0.4, 0.3] as Xy }),
        )
        .map(([on, bri, color]): LightChange => ({ ...on, ...bri, ...color }))

    /** What a light of the fake bridge reports after these commands. */
    function reportedAfter(...changes: LightChange[]) {
        const bridge = createFakeBridge({
            home: homeOf({ lights: { 1: aFakeLight('color', 'Desk', LIT) } }),
        })
        for (const change of changes)
            bridge.call('PUT', '/lights/1/state', change)
        const { on, bri, colormode, ct, xy } = bridge.lights()[1]?.state ?? {}
        return { on, bri, color: colormode === 'ct' ? ct : xy }
    }

    it('merge into one that does the work of both', () => {
        fc.assert(
            fc.property(anyChange, anyChange, (older, newer) => {
                expect(reportedAfter(mergeChanges(older, newer))).toEqual(
                    reportedAfter(older, newer),
                )
            }),
            RUNS,
        )
    })

    it('leave no trace of the older where the newer overrides it', () => {
        fc.assert(
            fc.property(anyChange, anyChange, (older, newer) => {
                fc.pre(overrides(newer, older))

                expect(reportedAfter(newer)).toEqual(
                    reportedAfter(older, newer),
                )
            }),
            RUNS,
        )
    })
})

it('keeps "off" when a brightness change follows it', () => {
    expect(mergeChanges({ on: false }, { bri: 20 })).toEqual({ on: false })
})
