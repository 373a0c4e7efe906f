import type { SyncItem } from '../../domain/sync/syncItem'
import type { AppThunk, RootState } from '../types'

/** How a feature tells the reconciler about its items. Kinds are listed in store/itemKinds.ts. */
export interface ItemKind {
    /** A memoised selector that reads no light's state. Optional items come in the order in which they deserve space. */
    selectItems: (state: RootState) => SyncItem[]
    /** Runs in each round before a required item is looked at, and may change or remove it. */
    beforeSync?: (id: string) => AppThunk
    /** Runs once the bridge holds a new version. The item is active only when this has succeeded. */
    afterWrite?: (item: SyncItem) => AppThunk
}
