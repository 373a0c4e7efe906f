import { compact, omit } from 'es-toolkit'
import { isLit, type Light, type LightChange } from '../lights/light'
import { fitChange, stateAfter } from '../lights/lightChange'
import {
    extend,
    hasEffectColor,
    hasEffectLevel,
    matchingLevels,
    type EffectOutput,
} from './output'

/** What an effect still has to put back on one light. */
export interface PendingRestore {
    /**
     * The light's own brightness and colour, with `on: false` if it was off. It never has
     * `on: true`, so it cannot light a dark room.
     */
    change: LightChange
    output: EffectOutput
}

/** By light id. */
export type PendingRestores = Record<string, PendingRestore>

/** The change that returns a light to its `state` after an effect. */
export function fullRestore({ state, abilities }: Light): LightChange {
    const change = fitChange(omit(state, ['on']), abilities)
    return state.on ? change : { ...change, on: false }
}

/** The part of a restore that would undo nobody's later change. Null if there is none. */
export function remainingRestore(
    { change, output }: PendingRestore,
    light: Light,
): PendingRestore | null {
    if (!isLit(light)) {
        // A light keeps its level while it is off. If it later has another, someone has set that.
        const levels = light.state.on
            ? output.levels
            : matchingLevels(output, light)
        // Whoever next switches it on wants it on.
        return { change: omit(change, ['on']), output: { ...output, levels } }
    }
    if (!hasEffectColor(output, light)) return null
    if (hasEffectLevel(output, light)) return { change, output }

    // Someone has dimmed it, so only its colour is still the effect's.
    return light.abilities.gamut === null
        ? null
        : { change: omit(change, ['on', 'bri']), output }
}

/** The light as it would be if an earlier effect had put everything back. */
export function asRestored(light: Light, restore?: PendingRestore): Light {
    const change = restore && remainingRestore(restore, light)?.change
    return change && hasEffectColor(restore.output, light)
        ? { ...light, state: stateAfter(light.state, change) }
        : light
}

/** A light goes on showing an earlier output until its next frame. */
export function withEarlierOutput(
    output: EffectOutput,
    earlier: EffectOutput,
    light: Light,
): EffectOutput {
    return hasEffectColor(earlier, light)
        ? extend(
              output,
              matchingLevels(earlier, light),
              compact([light.state.xy]),
          )
        : output
}

/**
 * Adds what a light reports as the effect ends. A white light can be halfway through a
 * fade, and a colour light can report another colour than it was sent.
 */
export function withFinalReading(
    output: EffectOutput,
    light: Light,
): EffectOutput {
    const { bri = 0, xy } = light.state
    if (light.abilities.gamut !== null)
        return hasEffectLevel(output, light)
            ? extend(output, [], compact([xy]))
            : output

    const isFading =
        output.fades &&
        bri > Math.min(...output.levels) &&
        bri < Math.max(...output.levels)
    return isFading ? extend(output, [bri], []) : output
}
