import type { Unsubscribe } from '../services/subscription'
import type { AppDispatch, RootState, Tools } from './types'

export interface WatchContext extends Tools {
    dispatch: AppDispatch
    getState: () => RootState
    /** Resolves once the saved data is in the store, and rejects if it cannot be read. */
    whenLoaded: () => Promise<void>
    /** Calls back after each action that changes what `select` gives. */
    onChange: <T>(
        select: (state: RootState) => T,
        listener: (value: T, before: T) => void,
    ) => Unsubscribe
}

/**
 * Work that goes on with or without a screen. A watcher starts before the saved
 * data is loaded, and gives back what ends its work.
 */
export type Watcher = (context: WatchContext) => Unsubscribe[]
