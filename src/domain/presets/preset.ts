import { looksLike } from '../lights/compareStates'
import {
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

/** Up to this many lights answer sooner one by one than as a group or a scene. */
export const FEW_LIGHTS = 3

export interface Preset {
    id: string
    name: string
    /** With a group, only those of `states` that are still in it are touched. */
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
    // With no transition of its own, a preset keeps the bridge's short, soft one.
    const transition =
        preset.transitionSec > 0
            ? { transitionMs: preset.transitionSec * SECOND }
            : {}
    return fitEach(presetLights(preset, layout), (light) => ({
        ...preset.states[light.id],
        ...transition,
    }))
}

/** What a preset keeps of these lights as they are now. */
export function captureStates(lights: Light[]): LightStates {
    return Object.fromEntries(lights.map(({ id, state }) => [id, state]))
}

export function isApplied(preset: Preset, home: Home): boolean {
    const lights = presetLights(preset, home).filter((light) => light.reachable)
    const shows = ({ id, state, abilities }: Light): boolean =>
        looksLike(
            state,
            fitChange(preset.states[id] ?? {}, abilities),
            abilities.gamut,
        )
    return lights.length > 0 && lights.every(shows)
}
