import { createSelector } from '@reduxjs/toolkit'
import { selectPresets } from '../../store/core/userData/selectors'
import { selectOtherAppsScenes } from '../../store/features/presets/scenes'

const collator = new Intl.Collator(undefined, { numeric: true })

/** Sorts alphabetically, with "Light 2" before "Light 10". */
export function sortByName<Item extends { name: string }>(
    items: Item[],
): Item[] {
    return [...items].sort((a, b) => collator.compare(a.name, b.name))
}

export const selectPresetsByName = createSelector([selectPresets], (presets) =>
    sortByName(presets),
)

export const selectOtherAppsScenesByName = createSelector(
    [selectOtherAppsScenes],
    (scenes) => sortByName(scenes),
)
