import { isEqual, union, unionWith, windowed } from 'es-toolkit'
import { xyOf } from '../lights/color'
import { isNearestPossible, looksLike } from '../lights/compareStates'
import { distance } from '../lights/gamut'
import type { Light, LightChange, Xy } from '../lights/light'

/** A colour lies on a fade if the path through it is at most this much longer than the direct path. */
const MAX_DETOUR = 0.001

/**
 * All that an effect can make one light show. The bridge does not say who changed a light,
 * so a state outside this is how someone else's change is recognised.
 */
export interface EffectOutput {
    /** Brightness values. */
    levels: number[]
    colors: Xy[]
    /** Whether the light can be caught between two consecutive colours or levels. */
    fades: boolean
}

export function outputOf(light: Light, frames: LightChange[]): EffectOutput {
    const { gamut } = light.abilities
    const levels = frames.flatMap(({ bri }) => bri ?? [])
    // A frame without a colour leaves the light its own.
    const colors = frames
        .map((frame) => xyOf(frame, gamut) ?? xyOf(light.state, gamut))
        .filter((xy) => xy !== null)
    const fades = frames.some(({ transitionMs = 0 }) => transitionMs > 0)
    return extend({ levels: [], colors: [], fades }, levels, colors)
}

export function extend(
    output: EffectOutput,
    levels: number[],
    colors: Xy[],
): EffectOutput {
    return {
        ...output,
        levels: union(output.levels, levels),
        colors: unionWith(output.colors, colors, isEqual),
    }
}

/** Those of the effect's levels that the light has now. */
export function matchingLevels(
    { levels }: EffectOutput,
    { state }: Light,
): number[] {
    return levels.filter((bri) => looksLike({ bri: state.bri }, { bri }))
}

export function hasEffectLevel(output: EffectOutput, light: Light): boolean {
    return matchingLevels(output, light).length > 0
}

/** Always true for a light that can only dim. */
export function hasEffectColor(output: EffectOutput, light: Light): boolean {
    const { gamut } = light.abilities
    const shown = xyOf(light.state, gamut)
    if (shown === null) return true

    const isShown = (xy: Xy): boolean =>
        looksLike({ xy: shown }, { xy }) ||
        (gamut !== null && isNearestPossible(shown, xy, gamut))
    if (output.colors.some(isShown)) return true

    // A fade passes many colours that a person might choose, so the level must match too.
    return (
        output.fades &&
        light.state.xy !== undefined &&
        hasEffectLevel(output, light) &&
        windowed(output.colors, 2).some(
            ([from, to]) => from && to && isBetween(shown, from, to),
        )
    )
}

function isBetween(xy: Xy, from: Xy, to: Xy): boolean {
    return (
        distance(from, xy) + distance(xy, to) - distance(from, to) <= MAX_DETOUR
    )
}
