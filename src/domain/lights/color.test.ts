import fc from 'fast-check'
import { ctToXy, hexToXy, xyToCt } from './color'
import { GAMUTS, nearestInGamut } from './gamut'
import { type Xy } from './light'

const RUNS = { seed: 2027, numRuns: 200 }

const distance = ([ax, ay]: Xy, [bx, by]: Xy) => Math.hypot(ax - bx, ay - by)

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

describe('the nearest colour in a gamut', () => {
    const ROUNDING = 1e-9
    const share = fc.nat(1000).map((n) => n / 1000)
    const anyXy = fc.tuple(share, share)
    const anyGamut = fc.constantFrom(...Object.values(GAMUTS))

    const area = ([ax, ay]: Xy, [bx, by]: Xy, [cx, cy]: Xy) =>
        Math.abs((bx - ax) * (cy - ay) - (cx - ax) * (by - ay)) / 2

    // Only a point inside a triangle divides it into three that add up to its area.
    it('lies inside its triangle', () => {
        fc.assert(
            fc.property(anyXy, anyGamut, (xy, gamut) => {
                const [red, green, blue] = gamut
                const near = nearestInGamut(xy, gamut)

                expect(
                    area(near, red, green) +
                        area(near, green, blue) +
                        area(near, blue, red),
                ).toBeLessThan(area(red, green, blue) + ROUNDING)
            }),
            RUNS,
        )
    })

    it('is no further away than any corner', () => {
        fc.assert(
            fc.property(anyXy, anyGamut, (xy, gamut) => {
                const toCorners = gamut.map((corner) => distance(xy, corner))

                expect(distance(xy, nearestInGamut(xy, gamut))).toBeLessThan(
                    Math.min(...toCorners) + ROUNDING,
                )
            }),
            RUNS,
        )
    })
})
