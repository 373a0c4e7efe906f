import { distance } from './gamut'
import type { Abilities, LightChange } from './light'

/** Either a colour or a white. */
export type RecentColor = Pick<LightChange, 'xy' | 'ct'>

/** This many colours are kept, and as many whites for the lights that have no colour. */
export const MAX_RECENT_COLORS = 5

const SIMILAR_XY = 0.015
const SIMILAR_CT = 10

/** The newest comes first. One that is already there keeps its place, so that it stays under the finger. */
export function withRecentColor(
    colors: RecentColor[],
    color: RecentColor,
): RecentColor[] {
    const similar = colors.find((each) => isSimilar(each, color))
    if (similar) return colors.map((each) => (each === similar ? color : each))

    const ofItsKind = colors.filter((each) => isWhite(each) === isWhite(color))
    const oldest = ofItsKind[MAX_RECENT_COLORS - 1]
    return [color, ...colors.filter((each) => each !== oldest)]
}

export function recentColorsFor(
    colors: RecentColor[],
    { ct, gamut }: Abilities,
): RecentColor[] {
    return colors
        .filter((color) => (isWhite(color) ? ct : gamut) !== null)
        .slice(0, MAX_RECENT_COLORS)
}

function isWhite({ ct }: RecentColor): boolean {
    return ct !== undefined
}

function isSimilar(a: RecentColor, b: RecentColor): boolean {
    if (a.xy && b.xy) return distance(a.xy, b.xy) < SIMILAR_XY
    return (
        a.ct !== undefined &&
        b.ct !== undefined &&
        Math.abs(a.ct - b.ct) < SIMILAR_CT
    )
}
