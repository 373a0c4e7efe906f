import { createSelector } from '@reduxjs/toolkit'
import { fitToBridge, type Fitted } from '../../../domain/snapshot/fitToBridge'
import { selectHasReadHome, selectSyncLayout } from '../../core/home/selectors'
import type { RootState } from '../../types'

/** What would come over from the previous bridge now. Null until this one has been read. */
export const selectFittedBridgeChange = createSelector(
    [
        (state: RootState) => state.saved.pendingBridgeChange,
        (state: RootState) => state.saved.bridge?.id,
        selectHasReadHome,
        selectSyncLayout,
    ],
    (snapshot, bridgeId, hasReadHome, { lights }): Fitted | null =>
        snapshot && hasReadHome && bridgeId !== undefined
            ? fitToBridge(snapshot, bridgeId, lights)
            : null,
)
