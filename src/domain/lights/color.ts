import { colord } from 'colord'
import { clamp } from 'es-toolkit'
import { between, GAMUTS } from './gamut'
import { USUAL_CT_RANGE, type Gamut, type LightChange, type Xy } from './light'

export const MAX_HUE = 65535
export const MAX_SAT = 254

const GREEN_HUE = 25500
const BLUE_HUE = 46920
/** What a Hue light shows at saturation 0. */
const LIGHT_WHITE: Xy = [0.3804, 0.3768]
const SCREEN_WHITE: Xy = [0.3127, 0.329]

/** The colour of a state or change as xy, whatever its colour mode. Null if it has no colour. */
export function xyOf(
    { xy, ct, hue, sat }: LightChange,
    gamut: Gamut | null,
): Xy | null {
    if (xy !== undefined) return xy
    if (ct !== undefined) return ctToXy(ct)
    if (hue === undefined) return null
    return hueSatToXy(hue, sat ?? MAX_SAT, gamut ?? GAMUTS.C)
}

// The bridge's hue runs along the edges of the light's own gamut.
function hueSatToXy(hue: number, sat: number, [red, green, blue]: Gamut): Xy {
    const saturated = (): Xy => {
        if (hue <= GREEN_HUE) return between(red, green, hue / GREEN_HUE)
        if (hue <= BLUE_HUE)
            return between(
                green,
                blue,
                (hue - GREEN_HUE) / (BLUE_HUE - GREEN_HUE),
            )
        return between(blue, red, (hue - BLUE_HUE) / (MAX_HUE - BLUE_HUE))
    }
    return between(LIGHT_WHITE, saturated(), sat / MAX_SAT)
}

// Krystek's approximation of the black-body curve, by way of CIE 1960.
export function ctToXy(ct: number): Xy {
    const k = 1e6 / ct
    const u =
        (0.860117757 + 1.54118254e-4 * k + 1.28641212e-7 * k * k) /
        (1 + 8.42420235e-4 * k + 7.08145163e-7 * k * k)
    const v =
        (0.317398726 + 4.22806245e-5 * k + 4.20481691e-8 * k * k) /
        (1 - 2.89741816e-5 * k + 1.61456053e-7 * k * k)
    const scale = 2 * u - 8 * v + 4
    return [(3 * u) / scale, (2 * v) / scale]
}

/** The white that comes closest to a colour, by McCamy's approximation. */
export function xyToCt([x, y]: Xy): number {
    // The formula holds near white only, so saturated colours are clamped first.
    const n = clamp((x - 0.332) / (0.1858 - Math.max(y, 0.3)), -1, 0.2)
    const kelvin = 449 * n ** 3 + 3525 * n ** 2 + 6823.3 * n + 5520.33
    return clamp(
        Math.round(1e6 / kelvin),
        USUAL_CT_RANGE.min,
        USUAL_CT_RANGE.max,
    )
}

export function hexToXy(hex: string): Xy {
    const rgb = colord(hex).toRgb()
    const [r, g, b] = [toLinear(rgb.r), toLinear(rgb.g), toLinear(rgb.b)]
    const x = 0.4124 * r + 0.3576 * g + 0.1805 * b
    const y = 0.2126 * r + 0.7152 * g + 0.0722 * b
    const z = 0.0193 * r + 0.1192 * g + 0.9505 * b
    const sum = x + y + z
    return sum > 0 ? [x / sum, y / sum] : SCREEN_WHITE
}

function toLinear(channel: number): number {
    const share = channel / 255
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4
}
