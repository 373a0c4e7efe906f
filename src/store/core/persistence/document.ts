import { omit } from 'es-toolkit'
import type { PersistConfig, PersistedState } from 'redux-persist'
import type { ErrorCode } from '../../../domain/common/appError'
import type { Storage } from '../../../services/storage'
import type { RootState } from '../../types'
import {
    CACHE_VERSION,
    LoadError,
    parseCache,
    parseSaved,
    SAVED_VERSION,
} from './savedFormat'

export const SAVED_KEY = 'evenglow.saved'
export const CACHE_KEY = 'evenglow.cache'

/** Android writes a value of over 2 MB, but then cannot read it. Nearly all of ours is ASCII. */
export const MAX_DOCUMENT_LENGTH = 1_800_000

/** redux-persist waits this long for each key that has changed. */
const WRITE_THROTTLE_MS = 250

/** One JSON value in the phone's storage. */
export interface Document<State> {
    /** Reads and checks the value, and keeps it for redux-persist to start from. */
    load: () => Promise<void>
    /** Discards what was loaded, so that redux-persist starts from the initial state. */
    unload: () => void
    config: PersistConfig<State>
    /** Writes whatever is not stored yet, and gives what went wrong. */
    flush: () => Promise<ErrorCode | null>
}

export interface Documents {
    saved: Document<RootState['saved']>
    cache: Document<RootState['cache']>
}

interface Format {
    key: string
    version: number
    parse: (text: string) => Promise<object>
    /** A change is not written until the next `flush`. */
    isDeferred?: boolean
    onWritten?: (errorCode: ErrorCode | null) => void
}

export function createDocuments(
    storage: Storage,
    onSaved: (errorCode: ErrorCode | null) => void,
): Documents {
    return {
        saved: createDocument(storage, {
            key: SAVED_KEY,
            version: SAVED_VERSION,
            parse: parseSaved,
            onWritten: onSaved,
        }),
        cache: createDocument(storage, {
            key: CACHE_KEY,
            version: CACHE_VERSION,
            parse: parseCache,
            // A light or a sensor can change every second for hours.
            isDeferred: true,
        }),
    }
}

function createDocument<State>(
    storage: Storage,
    { key, version, parse, isDeferred = false, onWritten }: Format,
): Document<State> {
    let loaded: object | undefined
    let storedText: string | null = null
    let latest: Record<string, unknown> | null = null
    let latestText: string | null = null
    let lastWrite = Promise.resolve<ErrorCode | null>(null)

    async function load(): Promise<void> {
        const text = await storage.getItem(key).catch(() => {
            throw new LoadError('unreadable')
        })
        loaded =
            text === null
                ? undefined
                : omit({ version, ...(await parse(text)) }, ['version'])
        storedText ??= text
    }

    async function writeLatest(): Promise<ErrorCode | null> {
        if (latest === null) return null
        latestText ??= JSON.stringify({ version, ...latest })
        const text = latestText
        if (text === storedText) return null
        if (text.length > MAX_DOCUMENT_LENGTH) return 'storageFull'

        try {
            await storage.setItem(key, text)
        } catch {
            return 'storageFailed'
        }
        storedText = text
        return null
    }

    async function flush(): Promise<ErrorCode | null> {
        lastWrite = lastWrite.then(writeLatest)
        const errorCode = await lastWrite
        onWritten?.(errorCode)
        return errorCode
    }

    function setItem(
        _key: string,
        state: Record<string, unknown>,
    ): Promise<unknown> {
        latest = omit(state, ['_persist'])
        latestText = null
        return isDeferred ? Promise.resolve() : flush()
    }

    const getLoaded = (): Promise<PersistedState> =>
        Promise.resolve(loaded as PersistedState)

    return {
        load,
        unload() {
            loaded = undefined
        },
        flush,
        config: {
            key,
            version,
            storage: {
                setItem,
                getItem: getLoaded,
                removeItem: () => Promise.reject(new Error('Never purged')),
            },
            getStoredState: getLoaded,
            serialize: false,
            throttle: WRITE_THROTTLE_MS,
            // After its timeout, redux-persist would write defaults over the data.
            timeout: 0,
        },
    }
}
