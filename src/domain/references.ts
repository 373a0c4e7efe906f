import { omit, pick, union, without } from 'es-toolkit'
import type { GeoProfile } from './geofence'
import type { Group } from './group'
import type { Library } from './library'
import type { Preset } from './preset'
import type { Schedule } from './schedule'
import type { LightAction, Selection } from './target'

// What happens to the library when something that it refers to goes.

export interface PresetUses {
    schedules: Schedule[]
    profiles: GeoProfile[]
    isOnWidget: boolean
}

export function usesOfPreset(library: Library, presetId: string): PresetUses {
    return {
        schedules: library.schedules.filter(({ action }) =>
            applies(action, presetId),
        ),
        profiles: library.geoProfiles.filter(
            ({ arrivePresetId, leave }) =>
                arrivePresetId === presetId || applies(leave, presetId),
        ),
        isOnWidget: library.widgetSlots.some(
            (slot) => slot.kind === 'preset' && slot.presetId === presetId,
        ),
    }
}

/** Its schedules are also switched off, so that a wake-up never turns into lights-off. */
export function withoutPreset(library: Library, preset: Preset): Library {
    const off: LightAction = {
        kind: 'off',
        target: { lightIds: Object.keys(preset.states), groupIds: [] },
    }
    return {
        ...library,
        presets: library.presets.filter(({ id }) => id !== preset.id),
        schedules: library.schedules.map((schedule) =>
            applies(schedule.action, preset.id)
                ? { ...schedule, action: off, enabled: false }
                : schedule,
        ),
        geoProfiles: library.geoProfiles.map((profile) => ({
            ...profile,
            arrivePresetId:
                profile.arrivePresetId === preset.id
                    ? null
                    : profile.arrivePresetId,
            leave: applies(profile.leave, preset.id) ? null : profile.leave,
        })),
        widgetSlots: library.widgetSlots.filter(
            (slot) => slot.kind !== 'preset' || slot.presetId !== preset.id,
        ),
    }
}

/** Whatever aimed at the group keeps its lights instead. */
export function withoutGroup(
    library: Library,
    { id, name, lightIds }: Group,
): Library {
    return {
        ...mapSelections(library, (selection) =>
            selection.groupIds.includes(id)
                ? {
                      lightIds: union(selection.lightIds, lightIds),
                      groupIds: without(selection.groupIds, id),
                  }
                : selection,
        ),
        presets: library.presets.map((preset) =>
            preset.groupId === id
                ? {
                      ...preset,
                      groupId: null,
                      states: keptStates(preset, lightIds),
                  }
                : preset,
        ),
        widgetSlots: library.widgetSlots.map((slot) =>
            slot.kind === 'group' && slot.groupId === id
                ? { kind: 'lights', name, lightIds }
                : slot,
        ),
    }
}

export function withoutLights(library: Library, ids: string[]): Library {
    return {
        ...mapSelections(library, (selection) => ({
            ...selection,
            lightIds: without(selection.lightIds, ...ids),
        })),
        presets: library.presets.map((preset) => ({
            ...preset,
            states: omit(preset.states, ids),
        })),
        widgetSlots: library.widgetSlots.map((slot) =>
            slot.kind === 'lights'
                ? { ...slot, lightIds: without(slot.lightIds, ...ids) }
                : slot,
        ),
    }
}

export function mapSelections(
    library: Library,
    change: (selection: Selection) => Selection,
): Library {
    const changeAction = (action: LightAction): LightAction =>
        action.kind === 'off' && action.target !== 'all'
            ? { ...action, target: change(action.target) }
            : action
    return {
        ...library,
        schedules: library.schedules.map((schedule) => ({
            ...schedule,
            action: changeAction(schedule.action),
        })),
        geoProfiles: library.geoProfiles.map((profile) => ({
            ...profile,
            leave: profile.leave && changeAction(profile.leave),
        })),
    }
}

// A room is often emptied before it is deleted. Its presets then keep all that they had.
function keptStates({ states }: Preset, lightIds: string[]): Preset['states'] {
    return lightIds.some((id) => id in states) ? pick(states, lightIds) : states
}

function applies(action: LightAction | null, presetId: string): boolean {
    return action?.kind === 'preset' && action.presetId === presetId
}
