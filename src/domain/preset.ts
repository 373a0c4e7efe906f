import {
    pickLights,
    type Light,
    type LightChanges,
    type LightStates,
} from './light'
import { fitEach } from './lightChange'
import type { Home } from './target'
import { SECOND } from './time'

export const MAX_TRANSITION_SEC = 60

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

export function presetLights(preset: Preset, home: Home): Light[] {
    const group = home.groups.find(({ id }) => id === preset.groupId)
    const ids = Object.keys(preset.states).filter(
        (id) => group?.lightIds.includes(id) ?? true,
    )
    return pickLights(home.lights, ids)
}

/** What each lamp must be sent to show the preset. */
export function presetChanges(preset: Preset, home: Home): LightChanges {
    // With no transition of its own, a preset keeps the bridge's short, soft one.
    const transition =
        preset.transitionSec > 0
            ? { transitionMs: preset.transitionSec * SECOND }
            : {}
    return fitEach(presetLights(preset, home), (light) => ({
        ...preset.states[light.id],
        ...transition,
    }))
}
