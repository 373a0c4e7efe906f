import { USUAL_CT_RANGE } from './light'
import {
    recentColorsFor,
    withRecentColor,
    type RecentColor,
} from './recentColors'

const whites = (...cts: number[]): RecentColor[] => cts.map((ct) => ({ ct }))
const colors = (...xs: number[]): RecentColor[] =>
    xs.map((x) => ({ xy: [x, 0.3] }))

const afterUsing = (used: RecentColor[]) =>
    used.reduce<RecentColor[]>(
        (recent, color) => withRecentColor(recent, color),
        [],
    )

it('keeps the last five, the newest first', () => {
    expect(afterUsing(whites(160, 200, 250, 300, 350, 400))).toEqual(
        whites(400, 350, 300, 250, 200),
    )
})

it('replaces a colour in its place with one that is nearly the same', () => {
    expect(afterUsing(colors(0.2, 0.5, 0.205))).toEqual(colors(0.5, 0.205))
})

it('still offers a white light its white after many colours', () => {
    const recent = afterUsing([
        { ct: 300 },
        ...colors(0.1, 0.2, 0.3, 0.4, 0.5, 0.6),
    ])

    expect(
        recentColorsFor(recent, {
            dims: true,
            ct: USUAL_CT_RANGE,
            gamut: null,
        }),
    ).toEqual(whites(300))
})
