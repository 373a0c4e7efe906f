import { firesOnTime } from '../../domain/sync/compare'
import { lightIdsOf } from '../../domain/sync/contents'
import { oneOffTimingOf } from '../../domain/sync/oneOffProgress'
import { resolveTags } from '../../domain/sync/resolveTags'
import {
    canFire,
    isAutomation,
    type BridgeResource,
} from '../../domain/sync/resource'
import {
    atLevel,
    withoutResources,
    type SyncItem,
} from '../../domain/sync/syncItem'
import {
    hasEnded,
    isStillInSync,
    needsAttention,
    type SyncStatus,
} from '../../domain/sync/syncRecord'
import {
    isMainPart,
    isSupportingPart,
    withoutRepeat,
} from '../../domain/sync/tag'
import { bridgeNow } from '../core/bridgeResources/calendar'
import { selectHeld } from '../core/bridgeResources/selectors'
import type { AppThunk, RootState } from '../types'
import { selectIsWaitingForRetry } from './failures'
import { reconcileOrFallBack, selectCanUpgrade } from './fallbacks'
import { endedRecord, idleRecord, selectProgress } from './idleItems'
import type { ItemKind } from './itemKind'
import { reconcile, selectActualResources } from './reconcile'
import { selectSyncRecord } from './selectors'
import { recordUpdated } from './syncRecordsSlice'

/**
 * Brings one item's status up to date, and the bridge too where that is called for.
 * `readAt` is when the bridge was read. The caller must hold the `sync` mutex.
 */
export function syncItem(
    item: SyncItem,
    readAt: number,
    afterWrite?: ItemKind['afterWrite'],
): AppThunk {
    return async (dispatch, getState, { services: { clock } }) => {
        const state = getState()
        const record = selectSyncRecord(state, item.id)
        const held = selectActualResources(state, item.id)
        if (hasEnded(item, record)) return dispatch(finish(item, record.status))

        const progress = selectProgress(state, item, readAt, clock)
        if (progress === 'firing') {
            // It fires as the bridge has it, so it is active whatever has changed since.
            if (!needsAttention(record.status))
                dispatch(
                    recordUpdated({
                        id: item.id,
                        hash: null,
                        status: { kind: 'active', since: 0 },
                    }),
                )
        } else if (progress !== 'ahead') {
            await dispatch(finish(item, { kind: progress }))
        } else {
            if (
                !isStillInSync(
                    atLevel(item, record.fallback?.level),
                    record,
                    held,
                ) &&
                !selectIsWaitingForRetry(state, item)
            )
                await dispatch(write(item, afterWrite))
            // An edit that fell back may just have freed the space of its old version.
            if (selectCanUpgrade(getState(), item))
                await dispatch(write(item, afterWrite))
        }
    }
}

function write(item: SyncItem, afterWrite: ItemKind['afterWrite']): AppThunk {
    return async (dispatch, getState, { services: { clock } }) => {
        const { id, hash, oneOff } = item
        const before = getState()
        const conflict = await dispatch(reconcileOrFallBack(item))
        const held = selectHeld(getState(), id)
        const hasLostItsLights =
            lightIdsOf(item.resources).length > 0 &&
            lightIdsOf(held).length === 0

        if (conflict) {
            dispatch(recordUpdated({ id, hash, status: { kind: conflict } }))
            if (!held.some(canFire))
                dispatch(recordUpdated({ id, oneOff: null }))
        } else if (item.resources.length === 0 || hasLostItsLights) {
            const errorCode = hasLostItsLights ? 'noLights' : item.errorCode
            dispatch(recordUpdated(idleRecord({ ...item, errorCode })))
        } else {
            const since =
                selectActiveSince(before, item, held) ??
                bridgeNow(getState(), clock)
            if (afterWrite && isNewVersion(item, before, getState()))
                await dispatch(afterWrite(item))
            const timing = oneOffTimingOf(
                held.filter(isAutomation).find(isMainPart),
            )
            dispatch(
                recordUpdated({
                    id,
                    hash,
                    status: { kind: 'active', since },
                    oneOff: oneOff && { dueAt: oneOff.dueAt, timing },
                }),
            )
        }
    }
}

/** False where a write only checked or tidied what was active already. */
function isNewVersion(
    item: SyncItem,
    before: RootState,
    after: RootState,
): boolean {
    const { status, hash, fallback } = selectSyncRecord(before, item.id)
    return (
        status.kind !== 'active' ||
        hash !== item.hash ||
        fallback?.level !== selectSyncRecord(after, item.id).fallback?.level ||
        selectHeld(before, item.id).some(
            (each) => isAutomation(each) && !each.hasOurCredential,
        )
    )
}

/** Since when the bridge has held the item's times, if it already did before this write. */
function selectActiveSince(
    before: RootState,
    item: SyncItem,
    held: BridgeResource[],
): number | null {
    const { status, ids } = selectSyncRecord(before, item.id)
    const hadTimes = withoutRepeat(item.resources)
        .filter((each) => isAutomation(each) && !isSupportingPart(each))
        .every((desired) =>
            selectHeld(before, item.id).some((old) =>
                firesOnTime(old, resolveTags(desired, ids)),
            ),
        )
    if (!hadTimes) return null
    const creations = held
        .filter(isAutomation)
        .filter(canFire)
        .map(({ createdAt }) => createdAt ?? 0)
    return Math.max(status.kind === 'active' ? status.since : 0, ...creations)
}

/** Records how a timer or an event ended, and gives its space back. */
function finish(item: SyncItem, status: SyncStatus): AppThunk {
    return async (dispatch, getState) => {
        const { id, hash } = item
        const result = recordUpdated(endedRecord(item, status))
        // Deleting a fired schedule removes the proof, so the result is stored first.
        // But the item is not over while the bridge could still fire it.
        if (!selectHeld(getState(), id).some(canFire)) dispatch(result)
        const conflict = await dispatch(reconcile(withoutResources(item)))
        dispatch(
            conflict
                ? recordUpdated({ id, hash, status: { kind: conflict } })
                : result,
        )
    }
}
