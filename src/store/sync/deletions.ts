import { CONFIRM_ABSENCE_MS } from '../../domain/lights/absence'
import { isWrittenByOtherPhone } from '../../domain/sync/conflict'
import { revisionsOf } from '../../domain/sync/revision'
import { withoutResources, type SyncItem } from '../../domain/sync/syncItem'
import { NEW_RECORD } from '../../domain/sync/syncRecord'
import { selectHeld } from '../core/bridgeResources/selectors'
import { itemErased } from '../core/userData/userDataSlice'
import type { AppThunk } from '../types'
import { deleteResources } from './execute'
import { selectIsWaitingForRetry } from './failures'
import { reconcile } from './reconcile'
import {
    selectIsOrphan,
    selectSyncRecord,
    selectSyncRecords,
} from './selectors'
import {
    recordsRemoved,
    recordsUpdated,
    recordUpdated,
} from './syncRecordsSlice'

/** Takes an item that the owner deleted off the bridge, and then out of its list. */
export function deleteItem(item: SyncItem): AppThunk {
    return async (dispatch, getState) => {
        const empty = withoutResources(item)
        if (selectIsWaitingForRetry(getState(), empty)) return
        dispatch(recordUpdated({ id: item.id, isWriteRequested: true }))
        await dispatch(reconcile(empty))
        dispatch(itemErased(item.id))
        const revisions = revisionsOf(selectHeld(getState(), item.id))
        dispatch(recordUpdated({ id: item.id, ...NEW_RECORD, revisions }))
    }
}

/** Removes what the bridge holds of an item that the app no longer has. */
export function clearOrphan(id: string): AppThunk {
    return async (dispatch, getState) => {
        const held = selectHeld(getState(), id)

        if (isWrittenByOtherPhone(selectSyncRecord(getState(), id), held)) {
            dispatch(recordsRemoved([id]))
        } else if (held.length > 0) {
            // Should the item come back, as through an import, it is written afresh.
            dispatch(
                recordUpdated({
                    id,
                    ...NEW_RECORD,
                    revisions: revisionsOf(held),
                    isWriteRequested: true,
                }),
            )
            await dispatch(deleteResources(held))
        }
    }
}

/**
 * Drops the records of such items once the bridge holds nothing of them. One reading
 * can be incomplete, so a record is kept until a later one finds nothing either.
 */
export function forgetClearedOrphans(): AppThunk<void> {
    return (dispatch, getState, { itemKinds, services: { clock } }) => {
        const state = getState()
        const now = clock.now()
        const cleared = Object.entries(selectSyncRecords(state)).filter(
            ([id]) =>
                selectIsOrphan(state, itemKinds, id) &&
                selectHeld(state, id).length === 0,
        )
        if (cleared.length === 0) return

        const newlyCleared = cleared
            .filter(([, { emptySince }]) => emptySince === null)
            .map(([id]) => ({ id, ...NEW_RECORD, emptySince: now }))
        const confirmedIds = cleared
            .filter(
                ([, { emptySince }]) =>
                    now - (emptySince ?? now) >= CONFIRM_ABSENCE_MS,
            )
            .map(([id]) => id)
        dispatch(recordsUpdated(newlyCleared))
        dispatch(recordsRemoved(confirmedIds))
    }
}
