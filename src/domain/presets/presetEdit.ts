import { pick } from 'es-toolkit'
import { findGroup, type Home } from '../lights/home'
import { pickLights, type LightState, type LightStates } from '../lights/light'
import { captureStates, type Preset } from './preset'

/** A preset's group and lights while it is edited. Each choice can be taken back without loss. */
export interface PresetEdit {
    groupId: string | null
    /** The ticked lights. */
    lightIds: string[]
    /** Includes the lights that have been unticked. */
    states: LightStates
    /** The lights that were ticked when the owner switched away from a group. */
    lightIdsByGroup: Map<string | null, string[]>
}

export function startPresetEdit({ groupId, states }: Preset): PresetEdit {
    return {
        groupId,
        states,
        lightIds: Object.keys(states),
        lightIdsByGroup: new Map(),
    }
}

export function chosenStates({ states, lightIds }: PresetEdit): LightStates {
    return pick(states, lightIds)
}

/** A light that is new to the preset starts as it shines now. */
export function chooseLights(
    edit: PresetEdit,
    lightIds: string[],
    home: Home,
): PresetEdit {
    const current = captureStates(pickLights(home.lights, lightIds))
    return { ...edit, lightIds, states: { ...current, ...edit.states } }
}

export function chooseGroup(
    edit: PresetEdit,
    groupId: string | null,
    home: Home,
): PresetEdit {
    if (groupId === edit.groupId) return edit

    const earlierIds = edit.lightIdsByGroup.get(groupId) ?? []
    const lightIdsByGroup = new Map(edit.lightIdsByGroup).set(
        edit.groupId,
        edit.lightIds,
    )
    return chooseLights(
        { ...edit, groupId, lightIdsByGroup },
        earlierIds.length > 0
            ? earlierIds
            : defaultLightIds(edit, groupId, home),
        home,
    )
}

export function changeState(
    edit: PresetEdit,
    lightId: string,
    state: LightState,
): PresetEdit {
    return { ...edit, states: { ...edit.states, [lightId]: state } }
}

/** Reads the ticked lights again. One that is unreachable or missing keeps its state. */
export function captureLook(edit: PresetEdit, home: Home): PresetEdit {
    const lights = pickLights(home.lights, edit.lightIds).filter(
        ({ reachable }) => reachable,
    )
    return { ...edit, states: { ...edit.states, ...captureStates(lights) } }
}

// A plug may power anything, so only the owner ticks one.
function defaultLightIds(
    { lightIds }: PresetEdit,
    groupId: string | null,
    home: Home,
): string[] {
    const group = findGroup(home, groupId)
    if (!group) return lightIds
    return pickLights(home.lights, group.lightIds)
        .filter(({ id, abilities }) => abilities.dims || lightIds.includes(id))
        .map(({ id }) => id)
}
