import { difference } from 'es-toolkit'
import { errorCodeOf } from '../../domain/common/appError'
import { canStoreScenes } from '../../domain/connection/bridge'
import { hasSpaceFor } from '../../domain/sync/capacity'
import type {
    BridgeResource,
    DesiredResource,
} from '../../domain/sync/resource'
import { itemsThatFit } from '../../domain/sync/sceneBudget'
import { withoutResources, type SyncItem } from '../../domain/sync/syncItem'
import type { Conflict } from '../../domain/sync/syncRecord'
import { selectCapacity, selectHeld } from '../core/bridgeResources/selectors'
import { requireBridge } from '../core/connection/selectors'
import { selectLayout } from '../core/home/selectors'
import type { AppThunk, RootState } from '../types'
import type { ItemKind } from './itemKind'
import { reconcile } from './reconcile'
import { selectSyncRecord, selectSyncRecords } from './selectors'

function selectOptionalItems(state: RootState, kinds: ItemKind[]): SyncItem[] {
    return kinds
        .flatMap((kind) => kind.selectItems(state))
        .filter(({ isOptional }) => isOptional)
}

/** The optional items to sync: first those that must give their scenes back, then those that fit. */
export function selectOptionalWork(
    state: RootState,
    kinds: ItemKind[],
): SyncItem[] {
    const capacity = selectCapacity(state)
    if (capacity === null || !canStoreScenes(requireBridge(state))) return []

    const items = selectOptionalItems(state, kinds)
    const fitting = itemsThatFit(
        items.filter(({ resources }) => resources.length > 0),
        items.flatMap(({ id }) => selectOwnScenes(state, id)),
        capacity,
        Object.keys(selectLayout(state).lights).length,
    )
    const toRelease = difference(items, fitting).filter(
        ({ id }) =>
            id in selectSyncRecords(state) || selectHeld(state, id).length > 0,
    )
    return [...toRelease.map(withoutResources), ...fitting]
}

/** Like `reconcile`, but where the bridge is out of scenes, optional items give theirs up. */
export function reconcileMakingSpace(
    item: SyncItem,
): AppThunk<Promise<Conflict | null>> {
    return async (dispatch, getState, { itemKinds }) => {
        try {
            return await dispatch(reconcile(item))
        } catch (error) {
            if (item.isOptional || errorCodeOf(error) !== 'scenesFull')
                throw error
        }

        const scenes = item.resources.filter(({ type }) => type === 'scene')
        const leastDeservingFirst = selectOptionalItems(
            getState(),
            itemKinds,
        ).reverse()
        for (const optional of leastDeservingFirst) {
            if (selectHasSpaceFor(getState(), scenes)) break
            if (selectOwnScenes(getState(), optional.id).length > 0)
                await dispatch(reconcile(withoutResources(optional)))
        }
        return dispatch(
            reconcile(item, {
                isOutOfScenes: !selectHasSpaceFor(getState(), scenes),
            }),
        )
    }
}

export function selectHasSpaceFor(
    state: RootState,
    resources: DesiredResource[],
): boolean {
    const capacity = selectCapacity(state)
    return capacity !== null && hasSpaceFor(resources, capacity)
}

function selectOwnScenes(state: RootState, itemId: string): BridgeResource[] {
    const { status } = selectSyncRecord(state, itemId)
    return status.kind === 'otherPhone' ? [] : selectHeld(state, itemId)
}
