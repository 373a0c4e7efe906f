import { colord } from 'colord'
import fc from 'fast-check'
import { hexToXy } from '../../domain/lights/color'
import { screenColor, swatchColors, xyToHex } from './screenColor'

const RUNS = { seed: 2027, numRuns: 200 }

it('takes black for white, since a light cannot shine black', () => {
    expect(xyToHex(hexToXy('#000000'))).toBe('#ffffff')
})

it('draws a warm white with less blue than a cool one', () => {
    const blueAt = (ct: number) => colord(screenColor({ ct })).toRgb().b

    expect(blueAt(450)).toBeLessThan(blueAt(200))
})

it('brings any colour of the wheel back from xy unchanged', () => {
    fc.assert(
        fc.property(fc.nat(359), fc.nat(100), (h, s) => {
            const color = colord({ h, s, v: 100 }).toHex()

            expect(xyToHex(hexToXy(color))).toBe(color)
        }),
        RUNS,
    )
})

it('puts each lit colour in a swatch once', () => {
    const warm = { on: true, ct: 400 }

    expect(swatchColors([warm, warm, { on: false, ct: 200 }])).toHaveLength(1)
})
