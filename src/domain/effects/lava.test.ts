import { range } from 'es-toolkit'
import fc from 'fast-check'
import { aLight } from '../../test/builders'
import { lavaFrame, paletteIndexAt } from './lava'
import { PALETTES } from './settings'

const { nebula } = PALETTES

it('each step is to a neighbouring colour', () => {
    fc.assert(
        fc.property(fc.nat(), fc.integer({ min: 2, max: 5 }), (step, size) => {
            const move =
                paletteIndexAt(step + 1, size) - paletteIndexAt(step, size)

            expect(Math.abs(move)).toBe(1)
        }),
        { seed: 1, numRuns: 100 },
    )
})

it('the walk goes up the whole palette and down again', () => {
    expect(range(7).map((step) => paletteIndexAt(step, 4))).toEqual([
        0, 1, 2, 3, 2, 1, 0,
    ])
})

it('a fade is as long as its step', () => {
    expect(lavaFrame(aLight(), nebula, 0, 3000).transitionMs).toBe(3000)
})

it('a colour light that is on keeps its brightness', () => {
    const light = aLight({ state: { on: true, bri: 40 } })

    expect(lavaFrame(light, nebula, 1, 3000).bri).toBe(40)
})

it('a light that went off at its dimmest is lit well enough to be seen', () => {
    const light = aLight({ state: { on: false, bri: 1 } })

    expect(lavaFrame(light, nebula, 0, 3000)).toMatchObject({
        on: true,
        bri: 200,
    })
})

it('a light without colour rises and falls in brightness', () => {
    const light = aLight({
        state: { on: true, bri: 100 },
        abilities: { dims: true, ct: null, gamut: null },
    })

    const levels = range(5).map(
        (step) => lavaFrame(light, nebula, step, 3000).bri,
    )

    expect(levels).toEqual([100, 65, 30, 65, 100])
})
