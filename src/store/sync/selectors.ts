import { weakMapMemoize } from '@reduxjs/toolkit'
import { tagKeyOf } from '../../domain/sync/resolveTags'
import type { SyncItem } from '../../domain/sync/syncItem'
import {
    NEW_RECORD,
    statusOf,
    type SyncRecord,
    type SyncRecords,
    type SyncStatus,
} from '../../domain/sync/syncRecord'
import { tagFor } from '../../domain/sync/tag'
import type { RootState } from '../types'
import type { ItemKind } from './itemKind'

export const selectSyncRecords = (state: RootState): SyncRecords =>
    state.saved.syncRecords

export const selectSyncRecord = (
    state: RootState,
    itemId: string,
): SyncRecord => selectSyncRecords(state)[itemId] ?? NEW_RECORD

export const selectSyncStatus = (
    state: RootState,
    item: SyncItem,
): SyncStatus => statusOf(item, selectSyncRecord(state, item.id))

/** The id of the item's main scene, if the bridge is known to hold this very version. */
export function selectSceneId(state: RootState, item: SyncItem): string | null {
    const { hash, ids } = selectSyncRecord(state, item.id)
    if (hash !== item.hash || selectSyncStatus(state, item).kind !== 'active')
        return null
    return ids[tagKeyOf({ type: 'scene', tag: tagFor(item.id) })] ?? null
}

const byId = weakMapMemoize(
    (items: SyncItem[]) => new Map(items.map((item) => [item.id, item])),
)

export function selectItem(
    state: RootState,
    kind: ItemKind,
    id: string,
): SyncItem | undefined {
    return byId(kind.selectItems(state)).get(id)
}

export function selectRequiredItems(
    state: RootState,
    kinds: ItemKind[],
): SyncItem[] {
    return kinds
        .flatMap((kind) => kind.selectItems(state))
        .filter(({ isOptional }) => !isOptional)
}

/** Whether the app no longer has this item. */
export function selectIsOrphan(
    state: RootState,
    kinds: ItemKind[],
    id: string,
): boolean {
    return kinds.every((kind) => !selectItem(state, kind, id))
}
