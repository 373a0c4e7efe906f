import { identity, isString, pick, uniq, uniqBy } from 'es-toolkit'
import { replaceInSetup } from '../accessories/setupReferences'
import type { GeoProfile } from '../geofence/geofence'
import type { Group } from '../lights/group'
import type { LightStates } from '../lights/light'
import type { Selection } from '../lights/target'
import { presetOfAction, type LightAction } from '../presets/action'
import type { Preset } from '../presets/preset'
import { tileKey, type TileRef } from '../presets/tileRef'
import type { Schedule } from '../schedules/schedule'
import type { WidgetSlot } from '../widget/widgetSlot'
import type { UserData } from './userData'

/** What each reference becomes. One that is left out stays as it is. */
export interface Replacements {
    /** Null drops the light. */
    light?: (id: string) => string | null
    /** An id replaces the id. A `Group` replaces the reference with that group's lights. */
    group?: (id: string) => string | Group
    /**
     * For a reference that needs a group on the bridge, so that lights cannot stand in for
     * it. Null drops the group. If this is left out, it follows `group`.
     */
    requiredGroup?: (id: string) => string | null
    /** Null drops the preset. */
    preset?: (id: string) => string | null
}

type Replace = Required<Replacements>

/**
 * The one walk over every reference to a light, a group or a preset in the user
 * data. A new kind of reference is added here, and nowhere else.
 */
export function replaceReferences(
    data: UserData,
    replacements: Replacements,
): UserData {
    const replace: Replace = {
        light: identity,
        group: identity,
        requiredGroup(id) {
            const group = replace.group(id)
            return isString(group) ? group : null
        },
        preset: identity,
        ...replacements,
    }
    return {
        roomOrder: data.roomOrder
            .map((id) => replace.group(id))
            .filter(isString),
        exemptLightIds: replaceLightIds(data.exemptLightIds, replace.light),
        presets: data.presets.map((preset) => inPreset(preset, replace)),
        pinnedTiles: inTiles(data.pinnedTiles, replace),
        hiddenTiles: inTiles(data.hiddenTiles, replace),
        schedules: data.schedules.map((schedule) =>
            inSchedule(schedule, data.presets, replace),
        ),
        accessorySetups: data.accessorySetups.map((setup) =>
            replaceInSetup(setup, replace),
        ),
        away: data.away && {
            ...data.away,
            target: inSelection(data.away.target, replace),
        },
        geoHome: data.geoHome,
        geoProfiles: data.geoProfiles.map((profile) =>
            inProfile(profile, replace),
        ),
        widgetSlots: data.widgetSlots.flatMap(
            (slot) => inSlot(slot, replace) ?? [],
        ),
    }
}

export function replaceLightIds(
    ids: string[],
    replaceLight: Replace['light'],
): string[] {
    return uniq(ids.flatMap((id) => replaceLight(id) ?? []))
}

function inPreset(preset: Preset, replace: Replace): Preset {
    const group = preset.groupId === null ? null : replace.group(preset.groupId)
    const members = group === null || isString(group) ? [] : group.lightIds
    // A room is often emptied before it is deleted. Its presets then keep all that they had.
    const kept = members.some((id) => id in preset.states)
        ? pick(preset.states, members)
        : preset.states

    const states: LightStates = {}
    for (const [id, state] of Object.entries(kept)) {
        const newId = replace.light(id)
        if (newId !== null) states[newId] = state
    }
    return { ...preset, groupId: isString(group) ? group : null, states }
}

// A schedule that loses its preset is switched off, so that a wake-up never turns into lights-off.
function inSchedule(
    schedule: Schedule,
    presets: Preset[],
    replace: Replace,
): Schedule {
    const action = inAction(schedule.action, replace)
    if (action) return { ...schedule, action }
    const states = presetOfAction(schedule.action, presets)?.states ?? {}
    const target = { lightIds: Object.keys(states), groupIds: [] }
    return {
        ...schedule,
        action: { kind: 'off', target: inSelection(target, replace) },
        enabled: false,
    }
}

function inTiles(refs: TileRef[], replace: Replace): TileRef[] {
    return uniqBy(
        refs.flatMap((ref) => inTile(ref, replace) ?? []),
        tileKey,
    )
}

function inTile(ref: TileRef, replace: Replace): TileRef | null {
    if (ref.kind === 'preset') {
        const presetId = replace.preset(ref.presetId)
        return presetId === null ? null : { ...ref, presetId }
    }
    if (ref.kind === 'scene' || ref.groupId === null) return ref
    const group = replace.group(ref.groupId)
    return isString(group) ? { ...ref, groupId: group } : null
}

function inProfile(profile: GeoProfile, replace: Replace): GeoProfile {
    const { arrivePresetId, leave } = profile
    return {
        ...profile,
        arrivePresetId: arrivePresetId && replace.preset(arrivePresetId),
        leave: leave && inAction(leave, replace),
    }
}

function inSlot(slot: WidgetSlot, replace: Replace): WidgetSlot | null {
    switch (slot.kind) {
        case 'allOff':
            return slot
        case 'sleepTimer':
            return slot.target === 'all'
                ? slot
                : { ...slot, target: inSelection(slot.target, replace) }
        case 'preset': {
            const presetId = replace.preset(slot.presetId)
            return presetId === null ? null : { ...slot, presetId }
        }
        case 'group': {
            const group = replace.group(slot.groupId)
            if (isString(group)) return { ...slot, groupId: group }
            const { name, lightIds } = group
            return inSlot({ kind: 'lights', name, lightIds }, replace)
        }
        case 'lights':
            return {
                ...slot,
                lightIds: replaceLightIds(slot.lightIds, replace.light),
            }
    }
}

function inAction(action: LightAction, replace: Replace): LightAction | null {
    if (action.kind === 'off') {
        if (action.target === 'all') return action
        return { ...action, target: inSelection(action.target, replace) }
    }
    const presetId = replace.preset(action.presetId)
    return presetId === null ? null : { ...action, presetId }
}

function inSelection(target: Selection, replace: Replace): Selection {
    const groups = target.groupIds.map((id) => replace.group(id))
    const members = groups.flatMap((group) =>
        isString(group) ? [] : group.lightIds,
    )
    return {
        lightIds: replaceLightIds(
            [...target.lightIds, ...members],
            replace.light,
        ),
        groupIds: groups.filter(isString),
    }
}
