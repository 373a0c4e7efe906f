import type { Accessory } from '../../../domain/accessories/accessory'
import { ignoreAppErrors, ignoring } from '../../../domain/common/appError'
import { dueAt, type Schedule } from '../../../domain/schedules/schedule'
import { canFire } from '../../../domain/sync/resource'
import { isEnding } from '../../../domain/sync/syncRecord'
import { readBridgeResources } from '../../core/bridgeResources/refresh'
import { selectHeld } from '../../core/bridgeResources/selectors'
import { selectIsReadOnly } from '../../core/connection/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import { selectSchedules } from '../../core/userData/selectors'
import { deleteResources } from '../../sync/execute'
import { selectSyncRecord, selectSyncRecords } from '../../sync/selectors'
import { writeRequested } from '../../sync/syncRecordsSlice'
import type { AppThunk, RootState } from '../../types'
import { selectTakeovers } from '../accessories/selectors'
import { giveBack } from '../accessories/takeover'
import { selectTakenOverAccessories } from '../accessories/views'

/** What the app could not take off the old bridge. */
export interface LeftBehind {
    /** These can still switch its lights. */
    schedules: Schedule[]
    /** These were taken over, and could not be given back. */
    accessories: Accessory[]
    /** False if any scene, schedule or rule may be left, whether or not it can fire. */
    isCleared: boolean
}

/**
 * Takes the app's items off the old bridge, where its alarms would keep firing unseen. Resolves to
 * false if that bridge could not be read.
 */
export function clearOldBridge(
    signal?: AbortSignal,
): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        if (selectIsReadOnly(getState())) return false
        const wasRead = await dispatch(readBridgeResources()).then(
            () => true,
            ignoreAppErrors,
        )
        if (wasRead !== true) return false

        for (const id of selectOwnItemIds(getState())) {
            if (signal?.aborted) break
            // If the move is cancelled, or the app ends halfway, the item is written again.
            await dispatch(saveEdit(writeRequested([id])))
            try {
                await dispatch(clearItem(id)).catch(ignoring('refused'))
            } catch (error) {
                ignoreAppErrors(error)
                break
            }
        }
        return true
    }
}

function clearItem(id: string): AppThunk {
    return async (dispatch, getState) => {
        await dispatch(giveBack(id))
        await dispatch(deleteResources(selectHeld(getState(), id)))
    }
}

/** The items that this phone has put on the bridge, and that are not over. */
function selectOwnItemIds(state: RootState): string[] {
    return Object.entries(selectSyncRecords(state))
        .filter(
            ([, { status }]) =>
                status.kind !== 'otherPhone' && !isEnding(status),
        )
        .map(([id]) => id)
        .filter(
            (id) =>
                selectHeld(state, id).length > 0 ||
                id in selectTakeovers(state),
        )
}

export function selectLeftBehind(
    state: RootState,
    wasRead: boolean,
    now: number,
): LeftBehind {
    // With no reading, the records tell what the bridge may hold.
    function mayBeThere(id: string): boolean {
        const { status, isWriteUnconfirmed } = selectSyncRecord(state, id)
        return !wasRead && (status.kind === 'active' || isWriteUnconfirmed)
    }
    return {
        schedules: selectSchedules(state)
            .filter((schedule) => dueAt(schedule) > now)
            .filter(
                ({ id }) =>
                    mayBeThere(id) || selectHeld(state, id).some(canFire),
            ),
        accessories: selectTakenOverAccessories(state),
        isCleared: Object.keys(selectSyncRecords(state)).every(
            (id) => !mayBeThere(id) && selectHeld(state, id).length === 0,
        ),
    }
}
