import { colord } from 'colord'
import { uniq } from 'es-toolkit'
import { ctToXy, xyOf } from '../../domain/lights/color'
import type { Gamut, LightChange, Xy } from '../../domain/lights/light'

/** The 2700 K of a light whose white cannot be changed. */
const FIXED_WHITE_CT = 370
/** Eyes adapt to a room's white. Drawn as measured, a warm white would look orange. */
const PERCEIVED_WARMTH = 0.76
const MAX_SWATCH_COLORS = 5

/** How the colour of a light in this state looks on screen, at full brightness. */
export function screenColor(
    state: LightChange,
    gamut: Gamut | null = null,
): string {
    const color = xyOf({ ...state, ct: undefined }, gamut)
    return xyToHex(
        color ?? ctToXy((state.ct ?? FIXED_WHITE_CT) * PERCEIVED_WARMTH),
    )
}

/** A few screen colours that stand for the lights that are on. */
export function swatchColors(states: LightChange[]): string[] {
    const colors = states
        .filter((state) => state.on)
        .map((state) => screenColor(state))
    return uniq(colors).slice(0, MAX_SWATCH_COLORS)
}

export function xyToHex([x, y]: Xy): string {
    const z = 1 - x - y
    const r = 3.2406 * x - 1.5372 * y - 0.4986 * z
    const g = -0.9689 * x + 1.8758 * y + 0.0415 * z
    const b = 0.0557 * x - 0.204 * y + 1.057 * z
    const peak = Math.max(r, g, b)
    return colord({
        r: fromLinear(r / peak),
        g: fromLinear(g / peak),
        b: fromLinear(b / peak),
    }).toHex()
}

function fromLinear(share: number): number {
    return (
        255 *
        (share <= 0.0031308
            ? 12.92 * Math.max(0, share)
            : 1.055 * share ** (1 / 2.4) - 0.055)
    )
}
