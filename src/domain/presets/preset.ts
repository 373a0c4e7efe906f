import { omit } from 'es-toolkit'
import { canLoop, loopEndings } from '../lights/colorLoop'
import { looksLike } from '../lights/compareStates'
import { findGroup, type Home, type Layout } from '../lights/home'
import {
    isLit,
    pickLights,
    type Light,
    type LightChanges,
    type LightInfo,
    type LightStates,
} from '../lights/light'
import { fitChange, fitEach } from '../lights/lightChange'
import { groupTarget, type Selection } from '../lights/target'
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
    /**
     * A copy of a scene or look that was chosen for a schedule, a profile or the widget.
     * It has no tile of its own, and is dropped once nothing uses it.
     */
    isImplicit?: boolean
}

/** The presets that the owner saved as such. */
export function explicitPresets(presets: Preset[]): Preset[] {
    return presets.filter(({ isImplicit }) => !isImplicit)
}

export function presetTarget({ groupId, states }: Preset): Selection {
    return groupId === null
        ? { lightIds: Object.keys(states), groupIds: [] }
        : groupTarget(groupId)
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

/** Whether each reachable light among these is in its state now. */
export function showsStates(states: LightStates, home: Home): boolean {
    const lights = pickLights(home.lights, Object.keys(states)).filter(
        (light) => light.reachable,
    )
    const isInState = ({ id, state, abilities }: Light): boolean =>
        looksLike(
            state,
            fitChange(states[id] ?? {}, abilities),
            abilities.gamut,
        )
    return lights.length > 0 && lights.every(isInState)
}
