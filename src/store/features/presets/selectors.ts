import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { sortByName } from '../../../components/light/sortedByName'
import { isApplied, type Preset } from '../../../domain/presets/preset'
import { selectHome } from '../../core/home/selectors'
import { selectPresets } from '../../core/userData/selectors'
import type { RootState } from '../../types'

export const selectPresetsByName = createSelector([selectPresets], (presets) =>
    sortByName(presets),
)

// Every preset row runs this selector after every action, and a sync dispatches one
// action for each preset.
const memoisedIsApplied = weakMapMemoize(isApplied)

export const selectIsApplied = (state: RootState, preset: Preset): boolean =>
    memoisedIsApplied(preset, selectHome(state))
