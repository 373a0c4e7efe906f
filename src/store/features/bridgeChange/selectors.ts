import { createSelector } from '@reduxjs/toolkit'
import { fitToBridge, type Fitted } from '../../../domain/snapshot/fitToBridge'
import type { RootState } from '../../types'

/** What would come over from the previous bridge now. Null until this one has been read. */
export const selectFittedBridgeChange = createSelector(
    [
        (state: RootState) => state.saved.pendingBridgeChange,
        (state: RootState) => state.saved.bridge?.id,
        (state: RootState) => state.cache.lights,
    ],
    (snapshot, bridgeId, lights): Fitted | null =>
        snapshot && lights && bridgeId !== undefined
            ? fitToBridge(snapshot, bridgeId, lights)
            : null,
)
