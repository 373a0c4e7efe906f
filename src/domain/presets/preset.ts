import { omit } from 'es-toolkit'
import { canLoop, loopEndings } from '../lights/colorLoop'
import { looksLike } from '../lights/compareStates'
import {
    isLit,
    pickLights,
    type Light,
    type LightChanges,
    type LightInfo,
    type LightStates,
} from '../lights/light'
import { fitChange, fitEach } from '../lights/lightChange'
import { findGroup, type Home, type Layout } from '../lights/target'
import { SECOND } from '../time/time'

export const MAX_TRANSITION_SEC = 60

/** Up to this many lights change sooner with single commands than with a group or scene command. */
export const FEW_LIGHTS = 3

export interface Preset {
    id: string
    name: string
    /** If set, the preset changes only those lights of `states` that are still in this group. */
    groupId: string | null
    states: LightStates
    transitionSec: number
    /** ISO instant. */
    createdAt: string
}

export function presetLights<L extends LightInfo>(
    preset: Preset,
    home: Home<L>,
): L[] {
    const group = findGroup(home, preset.groupId)
    const ids = Object.keys(preset.states).filter(
        (id) => group?.lightIds.includes(id) ?? true,
    )
    return pickLights(home.lights, ids)
}

/** What each light must be sent to show the preset. */
export function presetChanges(preset: Preset, layout: Layout): LightChanges {
    // At 0, no transition is sent, so the bridge uses its default of 400 ms.
    const transition =
        preset.transitionSec > 0
            ? { transitionMs: preset.transitionSec * SECOND }
            : {}
    return fitEach(presetLights(preset, layout), (light) => ({
        ...preset.states[light.id],
        ...transition,
    }))
}

/** What must go before the preset where it is not known which lights are looping. */
export function presetLoopEndings(
    preset: Preset,
    layout: Layout,
): LightChanges {
    return loopEndings(presetChanges(preset, layout), (id) =>
        canLoop(layout, id),
    )
}

/** The current states of these lights, for a preset. An unreachable light counts as off. */
export function captureStates(lights: Light[]): LightStates {
    return Object.fromEntries(
        lights.map((light) => [
            light.id,
            { ...omit(light.state, ['isLooping']), on: isLit(light) },
        ]),
    )
}

export function isApplied(preset: Preset, home: Home): boolean {
    const lights = presetLights(preset, home).filter((light) => light.reachable)
    const matchesPreset = ({ id, state, abilities }: Light): boolean =>
        looksLike(
            state,
            fitChange(preset.states[id] ?? {}, abilities),
            abilities.gamut,
        )
    return lights.length > 0 && lights.every(matchesPreset)
}
