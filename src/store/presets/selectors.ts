import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { sortByName } from '../../domain/name'
import { isShowing, type Preset } from '../../domain/preset'
import { selectHome } from '../home/selectors'
import { selectPresets } from '../library/selectors'
import type { RootState } from '../types'

export const selectPresetsByName = createSelector([selectPresets], (presets) =>
    sortByName(presets),
)

// Each row asks after every action, and a sync makes one for each preset.
const rememberedIsShowing = weakMapMemoize(isShowing)

export const selectIsShowing = (state: RootState, preset: Preset): boolean =>
    rememberedIsShowing(preset, selectHome(state))
