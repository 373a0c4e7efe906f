import { clamp, range } from 'es-toolkit'
import { hexToXy } from '../lights/color'
import { MAX_BRI, type Light, type LightChange } from '../lights/light'
import { fitChange } from '../lights/lightChange'
import type { Beat } from './beats'
import { outputOf, type EffectOutput } from './output'
import { FRAME_MS } from './settings'

/** A light that changes later than this no longer seems to belong to the beat. */
const LONGEST_BEAT_MS = 500
/** On every other frame, a light without colour gets this fraction of the beat's brightness. */
const OFF_BEAT = 0.3
/** Beats use only a few levels, so that a brightness that someone else set can be told from them. */
const STRENGTH_STEPS = 6

/** How long the frames of a beat stay worth sending. */
export function beatLengthMs(beat: Beat): number {
    return Math.min(beat.sinceLastMs, LONGEST_BEAT_MS)
}

/** How many lights the bridge can serve before the next beat. */
export function lightsPerBeat(beat: Beat, lightCount: number): number {
    return clamp(Math.floor(beatLengthMs(beat) / FRAME_MS), 1, lightCount)
}

/**
 * `round` counts this light's own frames. Beats are not counted, because a light that
 * changes only on every nth beat could then get the same colour each time.
 */
export function musicFrame(
    { abilities }: Light,
    palette: string[],
    { strength }: Pick<Beat, 'strength'>,
    round: number,
    dimmedTo = MAX_BRI,
): LightChange {
    const color = palette[round % palette.length] ?? ''
    const bri =
        (dimmedTo * Math.ceil(strength * STRENGTH_STEPS)) / STRENGTH_STEPS
    // If all beats were equally loud, a light without colour would otherwise never change.
    const pulse = round % 2 === 0 ? bri : bri * OFF_BEAT
    const look =
        abilities.gamut === null ? { bri: pulse } : { bri, xy: hexToXy(color) }
    return fitChange({ on: true, ...look, transitionMs: 0 }, abilities)
}

export function musicOutput(
    light: Light,
    palette: string[],
    dimmedTo?: number,
): EffectOutput {
    const beats = range(1, STRENGTH_STEPS + 1).map((step) => ({
        strength: step / STRENGTH_STEPS,
    }))
    return outputOf(
        light,
        palette.flatMap((_, round) =>
            beats.map((beat) =>
                musicFrame(light, palette, beat, round, dimmedTo),
            ),
        ),
    )
}
