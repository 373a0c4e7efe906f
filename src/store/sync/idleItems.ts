import { oneOffProgress, type Progress } from '../../domain/sync/oneOffProgress'
import type { SyncItem } from '../../domain/sync/syncItem'
import { hasEnded, type SyncStatus } from '../../domain/sync/syncRecord'
import type { Clock } from '../../services/clock'
import { selectSkewMs, selectZone } from '../core/bridgeResources/calendar'
import { selectHeld } from '../core/bridgeResources/selectors'
import type { AppThunk, RootState } from '../types'
import { inSyncRecord, selectActualResources } from './reconcile'
import { selectRequiredItems, selectSyncRecord } from './selectors'
import { recordsUpdated, type RecordChange } from './syncRecordsSlice'

/**
 * Settles the items that have nothing on the bridge and need nothing there, since they
 * are off or over. It takes one action for all: each action copies the whole table of
 * records, and an import can bring thousands of such items.
 */
export function recordIdleItems(readAt: number): AppThunk<void> {
    return (dispatch, getState, { itemKinds, services: { clock } }) => {
        const state = getState()
        const outcomes = selectRequiredItems(state, itemKinds)
            .filter(({ id }) => selectHeld(state, id).length === 0)
            .flatMap((item) => {
                const record = selectSyncRecord(state, item.id)
                if (record.isDeleting || hasEnded(item, record)) return []

                const progress = selectProgress(state, item, readAt, clock)
                if (progress === 'firing') return []
                if (progress !== 'ahead')
                    return [endedRecord(item, { kind: progress })]
                return item.resources.length === 0 ? [idleRecord(item)] : []
            })
        if (outcomes.length === 0) return

        dispatch(
            recordsUpdated(
                outcomes.map((outcome) => ({
                    ...inSyncRecord({}, []),
                    ...outcome,
                })),
            ),
        )
    }
}

/** `readAt` is when the bridge was read. */
export function selectProgress(
    state: RootState,
    item: SyncItem,
    readAt: number,
    clock: Clock,
): Progress {
    return oneOffProgress(
        item,
        selectSyncRecord(state, item.id),
        selectActualResources(state, item.id),
        {
            phoneNow: clock.now(),
            skewMs: selectSkewMs(state),
            readingAgeMs: clock.now() - readAt,
            zone: selectZone(state),
        },
    )
}

/** The record of a timer or an event that is over. */
export function endedRecord(
    { id, hash, oneOff }: SyncItem,
    status: SyncStatus,
): RecordChange {
    return {
        id,
        hash,
        status,
        oneOff: oneOff && { dueAt: oneOff.dueAt, timing: null },
    }
}

/** The record of an item that changes no light: it is off, or has none. */
export function idleRecord({ id, hash, errorCode }: SyncItem): RecordChange {
    const status: SyncStatus = errorCode
        ? { kind: 'failed', errorCode }
        : { kind: 'off' }
    return { id, hash, status, oneOff: null }
}
