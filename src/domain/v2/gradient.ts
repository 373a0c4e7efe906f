import { ctToXy, xyOf } from '../lights/color'
import { USUAL_CT_RANGE, type Light, type Xy } from '../lights/light'
import type { V2Light } from './resource'

export const MIN_GRADIENT_COLORS = 2
const FIRST_COLOR_COUNT = 3

export function hasGradient({ maxGradientColors }: V2Light): boolean {
    return maxGradientColors >= MIN_GRADIENT_COLORS
}

/** The colours along a gradient light. One that shows a single colour has it throughout. */
export function gradientColors(
    { state, abilities }: Light,
    { gradient, maxGradientColors }: V2Light,
): Xy[] {
    if (gradient.length >= MIN_GRADIENT_COLORS)
        return gradient.slice(0, maxGradientColors)

    const color = xyOf(state, abilities.gamut) ?? ctToXy(USUAL_CT_RANGE.max)
    return Array.from(
        { length: Math.min(FIRST_COLOR_COUNT, maxGradientColors) },
        () => color,
    )
}
