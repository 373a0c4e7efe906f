import fc from 'fast-check'
import { ctToXy, hexToXy, xyToCt } from './color'
import { distance, GAMUTS, nearestInGamut } from './gamut'

const RUNS = { seed: 2027, numRuns: 200 }

it('places the red of a screen where sRGB defines it', () => {
    expect(distance(hexToXy('#ff0000'), [0.64, 0.33])).toBeLessThan(0.001)
})

it('places 2856 K on standard illuminant A', () => {
    expect(distance(ctToXy(1e6 / 2856), [0.4476, 0.4074])).toBeLessThan(0.001)
})

it('brings any white back from xy within 2%', () => {
    fc.assert(
        fc.property(fc.integer({ min: 153, max: 500 }), (ct) => {
            expect(Math.abs(xyToCt(ctToXy(ct)) / ct - 1)).toBeLessThan(0.02)
        }),
        RUNS,
    )
})

it('moves any colour into a gamut, and no further than to a corner', () => {
    const share = fc.nat(1000).map((n) => n / 1000)

    fc.assert(
        fc.property(
            fc.tuple(share, share),
            fc.constantFrom(...Object.values(GAMUTS)),
            (xy, gamut) => {
                const near = nearestInGamut(xy, gamut)
                const toCorner = Math.min(
                    ...gamut.map((corner) => distance(xy, corner)),
                )

                expect(distance(near, nearestInGamut(near, gamut))).toBeCloseTo(
                    0,
                    9,
                )
                expect(distance(near, xy)).toBeLessThan(toCorner + 1e-9)
            },
        ),
        RUNS,
    )
})
