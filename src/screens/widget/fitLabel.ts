import { clamp, deburr, sumBy } from 'es-toolkit'

export interface LabelStyle {
    fontSize: number
    maxLines: number
}

const MIN_FONT_SIZE = 9

/** In ems. Android's widget cannot measure text, so these are slightly above Roboto Medium's. */
const LETTER_WIDTHS: [letters: RegExp, width: number][] = [
    [/[ijlI.,']/, 0.3],
    [/[frt]/, 0.38],
    [/[mwMW]/, 0.92],
    [/[a-z\d]/, 0.58],
    [/[A-Z]/, 0.72],
]
const OTHER_WIDTH = 1

/**
 * Shrinks a label until its longest word fits the width, so that lines break only between
 * words. If that would make it too small, it gets one line, which ends in an ellipsis.
 */
export function fitLabel(
    label: string,
    width: number,
    { fontSize, maxLines }: LabelStyle,
): LabelStyle {
    const longest = Math.max(...label.split(/\s+/).map(widthOf))
    const fittingSize = Math.floor(width / longest)
    return {
        fontSize: clamp(fittingSize, MIN_FONT_SIZE, fontSize),
        maxLines: fittingSize < MIN_FONT_SIZE ? 1 : maxLines,
    }
}

function widthOf(word: string): number {
    return sumBy(
        Array.from(deburr(word)),
        (letter) =>
            LETTER_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ??
            OTHER_WIDTH,
    )
}
