import { weakMapMemoize } from '@reduxjs/toolkit'
import { isApplied, type Preset } from '../../../domain/presets/preset'
import { selectHome } from '../../core/home/selectors'
import type { RootState } from '../../types'

// Every preset row runs this selector after every action, and a sync dispatches one
// action for each preset.
const memoisedIsApplied = weakMapMemoize(isApplied)

export const selectIsApplied = (state: RootState, preset: Preset): boolean =>
    memoisedIsApplied(preset, selectHome(state))
