import { differenceBy, pick } from 'es-toolkit'
import { withoutPresets } from '../userData/removals'
import type { UserData } from '../userData/userData'
import { referencesIn } from '../userData/uses'
import type { OptionalPart } from './snapshot'

/** What a backup says nothing about stays as it is on the phone. */
export function keepOmittedParts(
    incoming: UserData,
    current: UserData,
    parts: OptionalPart[] = [],
): UserData {
    const gonePresets = differenceBy(
        current.presets,
        incoming.presets,
        ({ id }) => id,
    )
    const { pinnedTiles, hiddenTiles } = withoutPresets(
        current,
        gonePresets.map(({ id }) => id),
    )
    const kept = pick({ ...current, pinnedTiles, hiddenTiles }, parts)

    // A switch that stays must go on doing the same, so it keeps its presets, without their tiles.
    const usedIds = referencesIn(kept).preset
    const keptPresets = gonePresets
        .filter(({ id }) => usedIds.has(id))
        .map((preset) => ({ ...preset, isImplicit: true }))
    return {
        ...incoming,
        ...kept,
        presets: [...incoming.presets, ...keptPresets],
    }
}
