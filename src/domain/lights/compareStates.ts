import { xyOf } from './color'
import { distance, GAMUTS, nearestInGamut } from './gamut'
import type { Gamut, LightChange, Xy } from './light'

// Lights round what they are sent.
const BRI_TOLERANCE = 3
const XY_TOLERANCE = 0.006

/** Whether a light in the `actual` state shows all that `wanted` asks for. */
export function looksLike(
    actual: LightChange,
    wanted: LightChange,
    gamut: Gamut | null = null,
): boolean {
    if (actual.on !== wanted.on) return false
    if (wanted.on === false) return true

    const [actualXy, wantedXy] = [xyOf(actual, gamut), xyOf(wanted, gamut)]
    const hasBri =
        wanted.bri === undefined ||
        Math.abs((actual.bri ?? 0) - wanted.bri) <= BRI_TOLERANCE
    const hasColor =
        wantedXy === null ||
        (!actual.isLooping &&
            actualXy !== null &&
            distance(actualXy, wantedXy) <= XY_TOLERANCE)
    return hasBri && hasColor
}

/**
 * Whether `shown` is as near to `wanted` as the light can get. Hue's standard gamuts are
 * tried too, in case the light's real gamut is not the one that it reports.
 */
export function isNearestPossible(
    shown: Xy,
    wanted: Xy,
    gamut: Gamut,
): boolean {
    const sent = nearestInGamut(wanted, gamut)
    return [gamut, ...Object.values(GAMUTS)].some(
        (own) => distance(shown, nearestInGamut(sent, own)) <= XY_TOLERANCE,
    )
}
