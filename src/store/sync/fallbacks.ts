import { differenceBy } from 'es-toolkit'
import { errorCodeOf } from '../../domain/common/appError'
import { isFull } from '../../domain/sync/capacity'
import { tagKeyOf } from '../../domain/sync/resolveTags'
import {
    alternativesOf,
    atLevel,
    type SyncItem,
} from '../../domain/sync/syncItem'
import type { Conflict, Fallback } from '../../domain/sync/syncRecord'
import { selectHeld } from '../core/bridgeResources/selectors'
import type { AppThunk, RootState } from '../types'
import { reconcileMakingSpace, selectHasSpaceFor } from './sceneSpace'
import { selectSyncRecord, selectSyncStatus } from './selectors'
import { recordUpdated } from './syncRecordsSlice'

/** Like `reconcile`, but where the bridge is full or refuses a rule, the item's fallbacks are tried in turn. */
export function reconcileOrFallBack(
    item: SyncItem,
    fallback: Fallback | null = null,
): AppThunk<Promise<Conflict | null>> {
    return async (dispatch) => {
        const level = fallback?.level ?? 0
        try {
            const conflict = await dispatch(
                reconcileMakingSpace(atLevel(item, level)),
            )
            if (!conflict) dispatch(recordUpdated({ id: item.id, fallback }))
            return conflict
        } catch (error) {
            const errorCode = errorCodeOf(error)
            const asksTooMuch = isFull(errorCode) || errorCode === 'ruleRefused'
            if (!asksTooMuch || level === item.fallbacks.length) throw error
            return dispatch(
                reconcileOrFallBack(item, { level: level + 1, errorCode }),
            )
        }
    }
}

/** Whether an item fell back for lack of space, and a better version would fit by now. */
export function selectCanUpgrade(state: RootState, item: SyncItem): boolean {
    const { fallback } = selectSyncRecord(state, item.id)
    if (!fallback || !isFull(fallback.errorCode)) return false

    const held = selectHeld(state, item.id)
    return (
        selectSyncStatus(state, item).kind === 'active' &&
        alternativesOf(item)
            .slice(0, fallback.level)
            .some((better) =>
                selectHasSpaceFor(state, differenceBy(better, held, tagKeyOf)),
            )
    )
}
