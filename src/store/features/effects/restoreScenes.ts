import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { AppError } from '../../../domain/common/appError'
import { createSyncItem, type SyncItem } from '../../../domain/sync/syncItem'
import { tagFor } from '../../../domain/sync/tag'
import { waitForState } from '../../core/async/predicates'
import type { ItemKind } from '../../sync/itemKind'
import {
    selectItem,
    selectSceneId,
    selectSyncStatus,
} from '../../sync/selectors'
import { syncBridge } from '../../sync/syncBridge'
import type { AppThunk, RootState } from '../../types'
import type { RestoreScene } from './sessionSlice'

const memoisedSyncItem = weakMapMemoize(
    ({ id, changes }: RestoreScene): SyncItem =>
        createSyncItem({
            id,
            resources: [{ type: 'scene', tag: tagFor(id), changes }],
        }),
)

/** Each session keeps a scene of its room as it was, so that one request restores it. */
export const restoreSceneKind: ItemKind = {
    selectItems: createSelector(
        [(state: RootState) => state.effectSession.restoreScenes],
        (scenes) => scenes.map((scene) => memoisedSyncItem(scene)),
    ),
}

/** Waits until the bridge holds a session's scene, and gives its id. Null where it cannot be stored. */
export function waitForRestoreScene(
    sessionId: string,
): AppThunk<Promise<string | null>> {
    return async (dispatch, getState) => {
        const item = selectItem(getState(), restoreSceneKind, sessionId)
        if (!item) return null

        // The round goes on with other items, for which the effect need not wait.
        await Promise.race([
            dispatch(
                waitForState(
                    (state) => selectSyncStatus(state, item).kind !== 'saving',
                ),
            ),
            dispatch(syncBridge()),
        ])
        const status = selectSyncStatus(getState(), item)
        if (
            status.kind === 'failed' &&
            !['scenesFull', 'bridgeTooOld'].includes(status.errorCode)
        )
            throw new AppError(status.errorCode)
        return selectSceneId(getState(), item)
    }
}
