import { colord } from 'colord'
import { range } from 'es-toolkit'
import fc from 'fast-check'
import { readableOn } from './contrast'

const channelsOf = (hex: string) =>
    [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16))

// As WCAG 2.2 defines it.
function luminance(channels: number[]) {
    const [r = 0, g = 0, b = 0] = channels
        .map((value) => value / 255)
        .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4))
    return 0.2126 * r + 0.7152 * g + 0.0722 * b
}

function contrast(a: number[], b: number[]) {
    const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05)
    return Math.max(ratio, 1 / ratio)
}

function pixelsOf(gradient: string[]) {
    return gradient.map(channelsOf).flatMap((from, index, stops) => {
        const to = stops[index + 1] ?? from
        return range(100).map((percent) =>
            from.map((value, at) =>
                Math.round(value + (((to[at] ?? 0) - value) * percent) / 100),
            ),
        )
    })
}

it('keeps 4.5:1 everywhere on any gradient', () => {
    const channel = fc.oneof(fc.constantFrom(0, 255), fc.noBias(fc.nat(255)))
    const color = fc
        .record({ r: channel, g: channel, b: channel })
        .map((rgb) => colord(rgb).toHex())

    fc.assert(
        fc.property(
            fc.array(color, { minLength: 1, maxLength: 5 }),
            (colors) => {
                const { background, text } = readableOn(colors)
                const ratios = pixelsOf(background).map((pixel) =>
                    contrast(pixel, channelsOf(text)),
                )

                expect(background).toHaveLength(colors.length)
                expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5)
            },
        ),
        { seed: 1, numRuns: 500 },
    )
})

it.each([[['#ffd9a0', '#a0e0ff']], [['#201060', '#601010']]])(
    'leaves %j as it is, since text is readable on it',
    (colors) => {
        expect(readableOn(colors).background).toEqual(colors)
    },
)

it('changes only the colour on which text would be lost', () => {
    const { background } = readableOn(['#ffffff', '#ffeecc', '#4040ff'])

    expect(background.slice(0, 2)).toEqual(['#ffffff', '#ffeecc'])
})
