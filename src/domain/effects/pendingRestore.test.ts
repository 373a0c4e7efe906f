import fc from 'fast-check'
import { aLight } from '../../test/builders'
import type { LightState } from '../lights/light'
import { stateAfter } from '../lights/lightChange'
import { musicFrame, musicOutput } from './music'
import type { EffectOutput } from './output'
import { remainingRestore, withFinalReading } from './pendingRestore'
import { PALETTES } from './settings'

const change = { on: false, bri: 76, ct: 447 }
const FADE: EffectOutput = {
    levels: [200],
    colors: [
        [0.6, 0.3],
        [0.4, 0.5],
    ],
    fades: true,
}

const remaining = (state: LightState, output = FADE) =>
    remainingRestore({ change, output }, aLight({ state }))?.change

it('restores a light that was caught halfway through a fade', () => {
    expect(remaining({ on: true, bri: 200, xy: [0.5, 0.4] })).toEqual(change)
})

it('takes a colour of the fade at another brightness as someone’s choice', () => {
    expect(remaining({ on: true, bri: 90, xy: [0.5, 0.4] })).toBeUndefined()
})

it('takes a colour beside the fade as someone’s choice', () => {
    expect(remaining({ on: true, bri: 200, xy: [0.45, 0.4] })).toBeUndefined()
})

it('counts a white light’s level in mid-fade as the effect’s when it ends', () => {
    const light = aLight({
        abilities: { dims: true, ct: null, gamut: null },
        state: { on: true, bri: 130 },
    })
    const output = withFinalReading(
        { levels: [200, 60], colors: [], fades: true },
        light,
    )

    expect(remainingRestore({ change, output }, light)?.change).toEqual(change)
})

it('restores a light after any frame of Music', () => {
    const light = aLight()
    const trial = fc.record({
        palette: fc.constantFrom(...Object.values(PALETTES)),
        strength: fc.double({ min: 0.001, max: 1, noNaN: true }),
        round: fc.nat(100),
        bri: fc.integer({ min: 1, max: 254 }),
    })

    fc.assert(
        fc.property(trial, ({ palette, strength, round, bri }) => {
            const frame = musicFrame(light, palette, { strength }, round, bri)

            expect(
                remaining(
                    stateAfter(light.state, frame),
                    musicOutput(light, palette, bri),
                ),
            ).toEqual(change)
        }),
        { seed: 1 },
    )
})
