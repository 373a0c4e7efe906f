import { isTransient, type ErrorCode } from '../../domain/common/appError'
import { FULL_ERROR_CODES, isFull } from '../../domain/sync/capacity'
import type { DesiredResource } from '../../domain/sync/resource'
import {
    alternativesOf,
    withoutResources,
    type SyncItem,
} from '../../domain/sync/syncItem'
import type { SyncStatus } from '../../domain/sync/syncRecord'
import { selectHeld } from '../core/bridgeResources/selectors'
import { selectStatus } from '../core/connection/selectors'
import type { AppThunk, RootState } from '../types'
import { selectHasSpaceFor } from './sceneSpace'
import {
    selectRequiredItems,
    selectSyncRecord,
    selectSyncStatus,
} from './selectors'
import { recordsUpdated } from './syncRecordsSlice'

/** These end by themselves or with a step that the owner takes elsewhere, so each round tries again. */
const RETRIED_UNASKED: ErrorCode[] = [
    'notPaired',
    'missing',
    'noTimeZone',
    'noSunLocation',
    'noLights',
    'noRoom',
    'noAccessory',
    'accessoryInUse',
]

/** Whether this version of the item has failed in a way that would only repeat. */
export function selectIsWaitingForRetry(
    state: RootState,
    item: SyncItem,
): boolean {
    const { status, hash } = selectSyncRecord(state, item.id)
    if (status.kind !== 'failed' || hash !== item.hash || item.isOptional)
        return false
    const { errorCode } = status
    if (isFull(errorCode))
        return !alternativesOf(item).some((resources) =>
            selectHasSpaceFor(state, resources),
        )
    return !isTransient(errorCode) && !RETRIED_UNASKED.includes(errorCode)
}

/** Whether the item lacks its lights, room or device, and its status says so already. */
function selectHasNothingToWrite(state: RootState, item: SyncItem): boolean {
    const status = selectSyncStatus(state, item)
    return (
        item.resources.length === 0 &&
        status.kind === 'failed' &&
        status.errorCode === item.errorCode
    )
}

/**
 * An error fails an item that is still to be written. One that is on the bridge
 * fires all the same, unless the credential that it acts under is revoked.
 */
export function recordFailure(
    items: SyncItem[],
    errorCode: ErrorCode,
): AppThunk<void> {
    return (dispatch, getState, { services: { clock } }) => {
        const state = getState()
        function isFailed(item: SyncItem): boolean {
            if (selectHasNothingToWrite(state, item)) return false
            const { kind } = selectSyncStatus(state, item)
            const isToBeWritten =
                ['saving', 'deleting', 'failed'].includes(kind) &&
                !selectIsWaitingForRetry(state, item)
            const isRevoked =
                errorCode === 'notPaired' &&
                selectStatus(state) === 'revoked' &&
                kind === 'active' &&
                (item.oneOff?.dueAt ?? Infinity) > clock.now()
            return isToBeWritten || isRevoked
        }

        const status: SyncStatus = { kind: 'failed', errorCode }
        const changes = items
            .map((item) =>
                selectSyncRecord(state, item.id).isDeleting
                    ? withoutResources(item)
                    : item,
            )
            .filter(isFailed)
            .map(({ id, hash }) => ({ id, hash, status }))
        dispatch(recordsUpdated(changes))
    }
}

export function recordFailureOfAll(errorCode: ErrorCode): AppThunk<void> {
    return (dispatch, getState, { itemKinds }) => {
        dispatch(
            recordFailure(
                selectRequiredItems(getState(), itemKinds),
                errorCode,
            ),
        )
    }
}

/** Once the bridge says that a table is full, the new items that need it are not tried one by one. */
export function failItemsWithoutSpace(errorCode: ErrorCode): AppThunk<void> {
    return (dispatch, getState, { itemKinds }) => {
        if (!isFull(errorCode)) return

        const state = getState()
        const cannotFit = (resources: DesiredResource[]): boolean =>
            !selectHasSpaceFor(
                state,
                resources.filter(
                    ({ type }) => FULL_ERROR_CODES[`${type}s`] === errorCode,
                ),
            )
        const items = selectRequiredItems(state, itemKinds).filter(
            (item) =>
                alternativesOf(item).every(cannotFit) &&
                selectHeld(state, item.id).length === 0 &&
                !selectSyncRecord(state, item.id).isDeleting,
        )
        dispatch(recordFailure(items, errorCode))
    }
}
