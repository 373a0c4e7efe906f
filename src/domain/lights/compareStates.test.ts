import { ctToXy } from './color'
import { looksLike } from './compareStates'

it('tolerates a light’s rounding', () => {
    expect(
        looksLike(
            { on: true, bri: 199, ct: 365 },
            { on: true, bri: 200, ct: 366 },
        ),
    ).toBe(true)
})

it('recognises a white that is reported as xy', () => {
    expect(
        looksLike({ on: true, xy: ctToXy(300) }, { on: true, ct: 300 }),
    ).toBe(true)
})

it.each([{ bri: 150 }, { ct: 250 }, { on: false }])(
    'sees a difference in %j',
    (other) => {
        const wanted = { on: true, bri: 200, ct: 366 }

        expect(looksLike({ ...wanted, ...other }, wanted)).toBe(false)
    },
)
