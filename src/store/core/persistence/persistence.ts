import type { Store } from '@reduxjs/toolkit'
import { noop, once } from 'es-toolkit'
import { persistStore, type Persistor } from 'redux-persist'
import { AppError } from '../../../domain/common/appError'
import type { Documents } from './document'

export interface Persistence {
    /** Rejects if the saved data cannot be read. */
    load: () => Promise<void>
    dropCache: () => void
    /** Puts what was loaded into the store. Nothing is written before this. */
    start: () => Promise<void>
    /** Resolves once the saved data is stored, and rejects if it is not. */
    flush: () => Promise<void>
    /** The same, and stores the cache too. */
    flushAll: () => Promise<void>
}

export function createPersistence(
    documents: Documents,
    getStore: () => Store,
): Persistence {
    let persistor: Persistor | null = null

    async function flush(...others: Documents['cache'][]): Promise<void> {
        if (persistor === null) throw new AppError('storageFailed')
        await persistor.flush()
        const [errorCode] = await Promise.all(
            [documents.saved, ...others].map((each) => each.flush()),
        )
        if (errorCode) throw new AppError(errorCode)
    }

    return {
        async load() {
            await Promise.all([
                documents.saved.load(),
                documents.cache.load().catch(noop),
            ])
        },
        dropCache: documents.cache.unload,
        start: once(
            () =>
                new Promise<void>((resolve) => {
                    persistor = persistStore(getStore(), null, resolve)
                }),
        ),
        flush: () => flush(),
        flushAll: () => flush(documents.cache),
    }
}
