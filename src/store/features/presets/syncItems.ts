import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { union } from 'es-toolkit'
import { explicitPresets, type Preset } from '../../../domain/presets/preset'
import { presetSyncItem } from '../../../domain/presets/presetSyncItem'
import { referencesIn } from '../../../domain/userData/uses'
import {
    selectHasUnconfirmedAbsence,
    selectLayout,
    selectSyncLayout,
} from '../../core/home/selectors'
import {
    selectPresetsById,
    selectProfiles,
    selectWidgetSlots,
} from '../../core/userData/selectors'
import type { ItemKind } from '../../sync/itemKind'
import { selectSceneId, selectSyncStatus } from '../../sync/selectors'
import type { RootState } from '../../types'

const memoisedSyncItem = weakMapMemoize(presetSyncItem)

// The presets of the geofence and the widget come first. They run in the background, with too
// little time to go light by light.
const selectPresetsByPriority = createSelector(
    [
        selectPresetsById,
        selectProfiles,
        selectWidgetSlots,
        (state: RootState) => state.saved.recentPresetIds,
    ],
    (byId, geoProfiles, widgetSlots, recentIds): Preset[] => {
        const firstIds = [
            ...referencesIn({ geoProfiles, widgetSlots }).preset,
            ...recentIds,
        ]
        return union(
            firstIds.flatMap((id) => byId.get(id) ?? []),
            // No tile applies an implicit preset, and a schedule has scenes of its own.
            explicitPresets([...byId.values()]),
        )
    },
)

export const presetKind: ItemKind = {
    selectItems: createSelector(
        [selectPresetsByPriority, selectSyncLayout],
        (presets, layout) =>
            presets.map((preset) => memoisedSyncItem(preset, layout)),
    ),
}

/** The scene that shows the preset on the lights that it reaches now, if the bridge holds one. */
export function selectPresetSceneId(
    state: RootState,
    preset: Preset,
): string | null {
    // Usually the two layouts give the same item, and the reconciler has worked its own out already.
    const layout = selectHasUnconfirmedAbsence(state)
        ? selectLayout(state)
        : selectSyncLayout(state)
    return selectSceneId(state, memoisedSyncItem(preset, layout))
}

/** Another phone has put its own version on the bridge, so this one goes light by light. */
export function selectIsOwnedByOtherPhone(
    state: RootState,
    preset: Preset,
): boolean {
    const item = memoisedSyncItem(preset, selectSyncLayout(state))
    return selectSyncStatus(state, item).kind === 'otherPhone'
}
