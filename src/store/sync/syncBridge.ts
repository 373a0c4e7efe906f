import {
    errorCodeOf,
    ignoreAppErrors,
    isTransient,
} from '../../domain/common/appError'
import type { SyncItem } from '../../domain/sync/syncItem'
import { readBridgeResources } from '../core/bridgeResources/refresh'
import { refreshHome } from '../core/home/refresh'
import { saveEdit } from '../core/userData/saveEdit'
import type { AppThunk } from '../types'
import { clearOrphan, deleteItem, forgetClearedOrphans } from './deletions'
import {
    failItemsWithoutSpace,
    recordFailure,
    recordFailureOfAll,
} from './failures'
import { recordIdleItems } from './idleItems'
import type { ItemKind } from './itemKind'
import { selectOptionalWork } from './sceneSpace'
import {
    selectIsOrphan,
    selectItem,
    selectSyncRecord,
    selectSyncRecords,
} from './selectors'
import { syncItem } from './syncItem'
import { recordsAdded, recordUpdated, writeRequested } from './syncRecordsSlice'

/** The scenes of many presets take a minute. Other work, such as an import, waits only this long for them. */
const OPTIONAL_WORK_MS = 2000

/** One round of making the bridge hold what the features want. It is safe at any time. */
export function syncBridge(): AppThunk {
    return (dispatch, _getState, { mutexes, persistence, services }) =>
        services.lifecycle.finishInBackground(() =>
            mutexes.sync.coalesce(async () => {
                try {
                    // One lost reply must not cost a wake-up, and the owner may leave before the next round.
                    const hasFailures = await dispatch(syncRequiredItems())
                    if (hasFailures) await dispatch(syncRequiredItems())
                    await dispatch(syncOptionalItems())
                } finally {
                    await persistence.flushAll().catch(ignoreAppErrors)
                }
            }),
        )
}

/** Writes these items again: after a failure, or to undo what someone did on the bridge. */
export function rewriteItems(ids: string[]): AppThunk {
    return async (dispatch) => {
        await dispatch(saveEdit(writeRequested(ids)))
        await dispatch(syncBridge())
    }
}

/** Reads the bridge first. Tells whether any item failed. */
function syncRequiredItems(): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { itemKinds, services }) => {
        try {
            const readAt = services.clock.now()
            await dispatch(readEverything())

            dispatch(forgetClearedOrphans())
            dispatch(recordIdleItems(readAt))
            const results = await dispatch(clearOrphans())
            for (const kind of itemKinds) {
                for (const { id, isOptional } of kind.selectItems(getState())) {
                    if (!isOptional)
                        results.push(
                            await dispatch(syncLatest(id, kind, readAt)),
                        )
                }
            }
            return results.includes(false)
        } catch (error) {
            dispatch(recordFailureOfAll(errorCodeOf(error)))
            throw error
        }
    }
}

// Both readings must end before the mutex is released, or a late one could overwrite newer knowledge.
function readEverything(): AppThunk {
    return async (dispatch) => {
        const readings = [
            dispatch(refreshHome()),
            dispatch(readBridgeResources()),
        ]
        await Promise.allSettled(readings)
        await Promise.all(readings)
    }
}

/** Tells for each item that the app no longer has whether it was cleared. */
function clearOrphans(): AppThunk<Promise<boolean[]>> {
    return async (dispatch, getState, { itemKinds }) => {
        const results: boolean[] = []
        for (const id of Object.keys(selectSyncRecords(getState()))) {
            if (selectIsOrphan(getState(), itemKinds, id))
                results.push(await dispatch(succeeds(clearOrphan(id))))
        }
        return results
    }
}

// The item is looked up only now, since the owner goes on editing during a round.
function syncLatest(
    id: string,
    kind: ItemKind,
    readAt: number,
): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const listed = selectItem(getState(), kind, id)
        if (listed && kind.beforeSync) {
            const isReady = await dispatch(tryItem(listed, kind.beforeSync(id)))
            if (!isReady) return false
        }
        const item = selectItem(getState(), kind, id)
        if (!item) return true
        const { isDeleting } = selectSyncRecord(getState(), id)
        return dispatch(
            tryItem(
                item,
                isDeleting
                    ? deleteItem(item)
                    : syncItem(item, readAt, kind.afterWrite),
            ),
        )
    }
}

function syncOptionalItems(): AppThunk {
    return async (dispatch, getState, { itemKinds, mutexes, services }) => {
        const items = selectOptionalWork(getState(), itemKinds)
        // Stored first: the bridge must never hold a scene that the phone could forget.
        await dispatch(saveEdit(recordsAdded(items.map(({ id }) => id))))

        const yieldAt = services.clock.now() + OPTIONAL_WORK_MS
        for (const item of items) {
            if (mutexes.sync.isContended() && services.clock.now() >= yieldAt) {
                void dispatch(syncBridge()).catch(ignoreAppErrors)
                return
            }
            // A new alarm does not wait for hundreds of presets. The next round goes on from here.
            if (mutexes.sync.hasWaitingRun()) return
            await dispatch(tryItem(item, syncItem(item, services.clock.now())))
        }
    }
}

/** Tells whether the work succeeded. If not, the item's status says why. */
function tryItem(item: SyncItem, work: AppThunk): AppThunk<Promise<boolean>> {
    return succeeds(async (dispatch) => {
        try {
            await dispatch(work)
        } catch (error) {
            const errorCode = errorCodeOf(error)
            dispatch(recordFailure([item], errorCode))
            if (!item.isOptional) dispatch(failItemsWithoutSpace(errorCode))
            // After a refusal, unlike after a lost reply, the cache shows all that the bridge holds.
            if (!isTransient(errorCode))
                dispatch(
                    recordUpdated({ id: item.id, isWriteUnconfirmed: false }),
                )
            throw error
        }
    })
}

/** Tells whether the work succeeded, so that the round can go on with the next item. */
function succeeds(work: AppThunk): AppThunk<Promise<boolean>> {
    return async (dispatch) => {
        try {
            await dispatch(work)
            return true
        } catch (error) {
            // With no route, each of the other items would wait for the same timeouts.
            if (errorCodeOf(error) === 'offline') throw error
            return false
        }
    }
}
