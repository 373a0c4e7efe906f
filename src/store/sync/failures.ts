import { isTransient, type ErrorCode } from '../../domain/common/appError'
import { withoutResources, type SyncItem } from '../../domain/sync/syncItem'
import { selectStatus } from '../core/connection/selectors'
import type { AppThunk, RootState } from '../types'
import { selectHasSpaceFor } from './sceneSpace'
import { selectSyncRecord, selectSyncStatus } from './selectors'
import { recordUpdated } from './syncRecordsSlice'

/** These end by themselves or with a step that the owner takes elsewhere, so each round tries again. */
const RETRIED_UNASKED: ErrorCode[] = [
    'notPaired',
    'missing',
    'noTimeZone',
    'noSunLocation',
    'noLights',
]
const FULL: ErrorCode[] = [
    'scenesFull',
    'schedulesFull',
    'rulesFull',
    'sensorsFull',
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
    if (FULL.includes(errorCode))
        return !selectHasSpaceFor(state, item.resources)
    return !isTransient(errorCode) && !RETRIED_UNASKED.includes(errorCode)
}

/**
 * An error fails an item that is still to be written. One that is on the bridge
 * fires all the same, unless the credential that it acts under is revoked.
 */
export function recordFailure(
    listed: SyncItem,
    errorCode: ErrorCode,
): AppThunk<void> {
    return (dispatch, getState, { services: { clock } }) => {
        const state = getState()
        const item = selectSyncRecord(state, listed.id).isDeleting
            ? withoutResources(listed)
            : listed
        const { kind } = selectSyncStatus(state, item)
        const isToBeWritten =
            ['saving', 'deleting', 'failed'].includes(kind) &&
            !selectIsWaitingForRetry(state, item)
        const isRevoked =
            errorCode === 'notPaired' &&
            selectStatus(state) === 'revoked' &&
            kind === 'active' &&
            (item.oneOff?.dueAt ?? Infinity) > clock.now()

        if (isToBeWritten || isRevoked)
            dispatch(
                recordUpdated({
                    id: item.id,
                    hash: item.hash,
                    status: { kind: 'failed', errorCode },
                }),
            )
    }
}

export function recordFailureOfAll(errorCode: ErrorCode): AppThunk<void> {
    return (dispatch, getState, { itemKinds }) => {
        for (const item of itemKinds.flatMap((kind) =>
            kind.selectItems(getState()),
        )) {
            if (!item.isOptional) dispatch(recordFailure(item, errorCode))
        }
    }
}
