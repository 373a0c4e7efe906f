import { mapValues, union } from 'es-toolkit'
import type { GeoProfile } from '../geofence/geofence'
import type { Preset } from '../presets/preset'
import { filterItems } from './items'
import { replaceReferences } from './references'
import { EMPTY_USER_DATA, type ItemLists, type UserData } from './userData'

export type References = Record<'light' | 'group' | 'preset', Set<string>>

/** The ids of the lights, groups and presets that this part of the user data refers to. */
export function referencesIn(data: Partial<UserData>): References {
    const found: References = {
        light: new Set(),
        group: new Set(),
        preset: new Set(),
    }
    replaceReferences(
        // The room order and the pinned or hidden tiles do not count as a use.
        {
            ...EMPTY_USER_DATA,
            ...data,
            roomOrder: [],
            pinnedTiles: [],
            hiddenTiles: [],
        },
        mapValues(found, (ids) => (id: string) => {
            ids.add(id)
            return id
        }),
    )
    return found
}

/** Like `referencesIn`, but it follows each preset to that preset's lights and group. */
export function referencesThroughPresets(
    data: Partial<UserData>,
    allPresets: Preset[],
): References {
    const usedIds = referencesIn(data).preset
    const presets = allPresets.filter(({ id }) => usedIds.has(id))
    return referencesIn({
        ...data,
        presets: union(data.presets ?? [], presets),
    })
}

export interface PresetUses extends ItemLists {
    profiles: GeoProfile[]
    isOnWidget: boolean
}

export function usesOfPreset(data: UserData, presetId: string): PresetUses {
    const { geoProfiles, widgetSlots } = data
    const isUsedIn = (part: Partial<UserData>): boolean =>
        referencesIn(part).preset.has(presetId)
    return {
        ...filterItems(data, (item, listName) =>
            isUsedIn({ [listName]: [item] }),
        ),
        profiles: geoProfiles.filter((each) =>
            isUsedIn({ geoProfiles: [each] }),
        ),
        isOnWidget: isUsedIn({ widgetSlots }),
    }
}
