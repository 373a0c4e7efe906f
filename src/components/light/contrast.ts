import { colord, extend, type RgbColor } from 'colord'
import a11yPlugin from 'colord/plugins/a11y'
import { range, sum } from 'es-toolkit'

extend([a11yPlugin])

/** WCAG's 4.5:1, with a margin for the colours between two samples of a gradient. */
const MIN_CONTRAST = 4.6
const SAMPLES_BETWEEN_STOPS = 12
/** A colour reaches pure white or black in this many steps. */
const STEPS = 50

const DARK_TEXT = '#1A1006'
const LIGHT_TEXT = '#FFFFFF'
const WHITE = { r: 255, g: 255, b: 255 }
const BLACK = { r: 0, g: 0, b: 0 }

export interface Readable {
    background: string[]
    text: string
}

/**
 * A gradient's colours, lightened or darkened as little as needed, and a text colour that
 * keeps a contrast of 4.5:1 everywhere on it.
 */
export function readableOn(colors: string[]): Readable {
    const lightened = adjust(colors, DARK_TEXT, WHITE)
    if (lightened.stepCount === 0) return lightened.readable
    const darkened = adjust(colors, LIGHT_TEXT, BLACK)
    return darkened.stepCount < lightened.stepCount
        ? darkened.readable
        : lightened.readable
}

function adjust(
    colors: string[],
    text: string,
    towards: RgbColor,
): { readable: Readable; stepCount: number } {
    const originals = colors.map((color) => colord(color).toRgb())
    let steps = colors.map(() => 0)
    for (;;) {
        const stops = originals.map((color, index) =>
            mix(color, towards, Math.min(1, (steps[index] ?? 0) / STEPS)),
        )
        const failing = unreadableStops(stops, text)
        if (failing.length === 0) {
            const background = stops.map((stop) => colord(stop).toHex())
            return { readable: { background, text }, stepCount: sum(steps) }
        }
        steps = steps.map((step, index) =>
            failing.includes(index) ? step + 1 : step,
        )
    }
}

/** The indices of the stops that must change. */
function unreadableStops(stops: RgbColor[], text: string): number[] {
    const textColor = colord(text)
    const isUnreadable = (color: RgbColor): boolean =>
        colord(color).contrast(textColor) < MIN_CONTRAST
    const failing = stops.flatMap((stop, index) =>
        isUnreadable(stop) ? [index] : [],
    )
    if (failing.length > 0) return failing

    // Between two stops, as from red to green, a gradient can be darker than either.
    return stops.flatMap((stop, index) => {
        const next = stops[index + 1]
        const hasDip =
            next !== undefined &&
            range(1, SAMPLES_BETWEEN_STOPS).some((sample) =>
                isUnreadable(mix(stop, next, sample / SAMPLES_BETWEEN_STOPS)),
            )
        return hasDip ? [index, index + 1] : []
    })
}

/** In sRGB, as a gradient is drawn. colord's own `mix` works in LAB. */
function mix(from: RgbColor, to: RgbColor, share: number): RgbColor {
    const channel = (name: keyof RgbColor): number =>
        Math.round(from[name] + (to[name] - from[name]) * share)
    return { r: channel('r'), g: channel('g'), b: channel('b') }
}
