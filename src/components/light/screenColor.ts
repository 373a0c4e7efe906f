import { uniq } from 'es-toolkit'
import { ctToXy, xyOf, xyToHex } from '../../domain/lights/color'
import type { Gamut, LightChange } from '../../domain/lights/light'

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
