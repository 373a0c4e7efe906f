import { createMigrate, type MigrationManifest } from 'redux-persist'
import { number, object } from 'yup'
import { cacheSchema } from './cacheSchema'
import { CACHE_MIGRATIONS, SAVED_MIGRATIONS } from './migrations'
import {
    finishPendingBridgeChange,
    type StoredState,
} from './pendingBridgeChange'
import { savedSchema } from './savedSchema'

/**
 * Raise this with any change that data of the version before would not fit, and
 * add a migration. A new top-level key needs neither: make it optional in the
 * schema, and it starts from its initial state.
 */
export const SAVED_VERSION = 2

/** A cache that does not fit the schema is dropped, since the bridge can fill it again. */
export const CACHE_VERSION = 2

export type LoadErrorCode = 'unreadable' | 'damaged' | 'newer'

export class LoadError extends Error {
    readonly errorCode: LoadErrorCode

    constructor(errorCode: LoadErrorCode) {
        super(errorCode)
        this.name = 'LoadError'
        this.errorCode = errorCode
    }
}

const STRICT = { strict: true }

const versioned = object({ version: number().integer().positive().required() })

export async function parseSaved(text: string): Promise<object> {
    const data = await migrate(text, SAVED_MIGRATIONS, SAVED_VERSION)
    savedSchema.validateSync(data, STRICT)
    return finishPendingBridgeChange(data as StoredState)
}

export async function parseCache(text: string): Promise<object> {
    const data = await migrate(text, CACHE_MIGRATIONS, CACHE_VERSION)
    return cacheSchema.validateSync(data, STRICT)
}

// Not in redux-persist's config, where a failure would overwrite the data with defaults.
function migrate(
    text: string,
    migrations: MigrationManifest,
    toVersion: number,
): Promise<unknown> {
    const data = versioned.validateSync(JSON.parse(text), STRICT)
    if (data.version > toVersion) throw new LoadError('newer')

    const _persist = { version: data.version, rehydrated: false }
    return createMigrate(migrations)({ ...data, _persist }, toVersion)
}
