import { colord } from 'colord'
import { clamp } from 'es-toolkit'
import type { Look, Xy } from '../wire'

const WARM_WHITE_MIREDS = 366

function ofXy([x, y]: Xy): string {
    const z = 1 - x - y
    const red = 3.2406 * x - 1.5372 * y - 0.4986 * z
    const green = -0.9689 * x + 1.8758 * y + 0.0415 * z
    const blue = 0.0557 * x - 0.204 * y + 1.057 * z
    const peak = Math.max(red, green, blue)
    const channel = (linear: number): number =>
        255 * Math.max(0, linear / peak) ** (1 / 2.2)
    return colord({
        r: channel(red),
        g: channel(green),
        b: channel(blue),
    }).toHex()
}

function ofMireds(mireds: number): string {
    const warmth = clamp((mireds - 153) / (500 - 153), 0, 1)
    return colord({
        r: 255,
        g: 250 - 90 * warmth,
        b: 250 - 190 * warmth,
    }).toHex()
}

/** Roughly the light's colour at full brightness, for CSS. */
export function glowOf({ xy, ct, hue, sat = 0 }: Look): string {
    if (xy) return ofXy(xy)
    if (hue === undefined) return ofMireds(ct ?? WARM_WHITE_MIREDS)
    return colord({
        h: (hue / 65535) * 360,
        s: (sat / 254) * 100,
        v: 100,
    }).toHex()
}
