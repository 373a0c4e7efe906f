import type { Group } from '../lights/group'
import { replaceReferences } from './references'
import type { UserData } from './userData'
import { referencesIn } from './uses'

// What happens to the user data when the owner deletes something that it refers to.

export function withoutPresets(data: UserData, ids: string[]): UserData {
    const gone = new Set(ids)
    const rest = replaceReferences(data, {
        preset: (id) => (gone.has(id) ? null : id),
    })
    return { ...rest, presets: data.presets.filter(({ id }) => !gone.has(id)) }
}

/** Whatever aimed at the group keeps its lights instead. */
export function withoutGroup(data: UserData, group: Group): UserData {
    return replaceReferences(data, {
        group: (id) => (id === group.id ? group : id),
    })
}

export function withoutLights(data: UserData, ids: string[]): UserData {
    return replaceReferences(data, {
        light: (id) => (ids.includes(id) ? null : id),
    })
}

/** Drops the implicit presets that nothing refers to, such as one from a cancelled editor. */
export function withoutUnusedPresets(data: UserData): UserData {
    // Presets are nearly all of the data, and refer to no preset.
    const usedIds = referencesIn({ ...data, presets: [] }).preset
    const presets = data.presets.filter(
        ({ id, isImplicit }) => !isImplicit || usedIds.has(id),
    )
    return presets.length < data.presets.length ? { ...data, presets } : data
}
