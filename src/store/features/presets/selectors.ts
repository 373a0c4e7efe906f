import { weakMapMemoize } from '@reduxjs/toolkit'
import type { ErrorCode } from '../../../domain/common/appError'
import { isApplied, type Preset } from '../../../domain/presets/preset'
import { selectHome } from '../../core/home/selectors'
import { selectItem, selectSyncStatus } from '../../sync/selectors'
import type { RootState } from '../../types'
import { presetKind } from './syncItems'

// Every preset row runs this selector after every action, and a sync dispatches one
// action for each preset.
const memoisedIsApplied = weakMapMemoize(isApplied)

export const selectIsApplied = (state: RootState, preset: Preset): boolean =>
    memoisedIsApplied(preset, selectHome(state))

/** Why the preset's scene could not be written to the bridge. */
export function selectPresetErrorCode(
    state: RootState,
    presetId: string,
): ErrorCode | null {
    const item = selectItem(state, presetKind, presetId)
    const status = item && selectSyncStatus(state, item)
    return status?.kind === 'failed' ? status.errorCode : null
}
