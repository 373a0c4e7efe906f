import type { Store } from '@reduxjs/toolkit'
import { ProblemError } from '../domain/problem'
import type { Unsubscribe } from '../services/subscription'
import { loadSavedData, selectIsLoaded } from './persistence/savedData'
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

export function createWatchContext(
    store: Store<RootState> & { dispatch: AppDispatch },
    tools: Tools,
    firstLoad: Promise<void>,
): WatchContext {
    const onChange: WatchContext['onChange'] = (select, listener) => {
        let current = select(store.getState())
        return store.subscribe(() => {
            const before = current
            current = select(store.getState())
            if (current !== before) listener(current, before)
        })
    }
    const loaded = new Promise((resolve) => onChange(selectIsLoaded, resolve))

    async function whenLoaded(): Promise<void> {
        const secondTry = firstLoad.then(() => store.dispatch(loadSavedData()))
        // The owner's retry can succeed while one of these reads still hangs.
        await Promise.race([secondTry, loaded])
        if (!selectIsLoaded(store.getState()))
            throw new ProblemError('storageFailed')
    }

    return {
        ...tools,
        dispatch: store.dispatch,
        getState: () => store.getState(),
        whenLoaded,
        onChange,
    }
}
