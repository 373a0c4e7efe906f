import type { ErrorCode } from '../../../domain/common/appError'
import { selectItem, selectSyncStatus } from '../../sync/selectors'
import type { RootState } from '../../types'
import { presetKind } from './syncItems'

/** Why the preset's scene could not be written to the bridge. */
export function selectPresetErrorCode(
    state: RootState,
    presetId: string,
): ErrorCode | null {
    const item = selectItem(state, presetKind, presetId)
    const status = item && selectSyncStatus(state, item)
    return status?.kind === 'failed' ? status.errorCode : null
}
