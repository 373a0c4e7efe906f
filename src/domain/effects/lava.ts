import { hexToXy } from '../lights/color'
import type { Light, LightChange } from '../lights/light'
import { fitChange } from '../lights/lightChange'
import { SECOND } from '../time/time'
import { outputOf, type EffectOutput } from './output'
import { FRAME_MS } from './settings'

/** For a light that was off. One that was on keeps its level. */
const START_BRI = 200
/** A light without colour dims to this fraction of its brightness instead. */
const LOWEST_FRACTION = 0.3

/**
 * The time between two colours of one light. It grows with the number of lights, to stay
 * within the bridge's rate limit.
 */
export function lavaStepMs(speed: number, lightCount: number): number {
    return Math.max((6 - speed) * SECOND, lightCount * FRAME_MS)
}

/** Walks up the palette and down again, so that each step is to a neighbouring colour. */
export function paletteIndexAt(step: number, size: number): number {
    const roundTrip = 2 * (size - 1)
    const position = step % roundTrip
    return Math.min(position, roundTrip - position)
}

export function lavaFrame(
    { state, abilities }: Light,
    palette: string[],
    step: number,
    stepMs: number,
    dimmedTo?: number,
): LightChange {
    const index = paletteIndexAt(step, palette.length)
    const ownBri = state.on ? state.bri : undefined
    const bri = dimmedTo ?? ownBri ?? START_BRI
    const look =
        abilities.gamut === null
            ? {
                  bri:
                      bri *
                      (1 -
                          ((1 - LOWEST_FRACTION) * index) /
                              (palette.length - 1)),
              }
            : { bri, xy: hexToXy(palette[index] ?? '') }
    // The brightness rarely changes, so the colours flow also on a light that fades one thing at a time.
    return {
        ...fitChange({ on: true, ...look }, abilities),
        transitionMs: stepMs,
    }
}

export function lavaOutput(
    light: Light,
    palette: string[],
    dimmedTo?: number,
): EffectOutput {
    return outputOf(
        light,
        palette.map((_, step) =>
            lavaFrame(light, palette, step, SECOND, dimmedTo),
        ),
    )
}
