import { createMigrate } from 'redux-persist'
import { number, object } from 'yup'
import { MIGRATIONS } from './migrations'
import { cacheSchema, savedSchema } from './savedSchema'

/**
 * Raise this with any change that data of the version before would not fit, and
 * add a migration. A new top-level key needs neither: it starts from its initial state.
 */
export const SAVED_VERSION = 2

/** A cache of another version is dropped, since the bridge can fill it again. */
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

// It runs here, not in redux-persist's config, where a failure would overwrite the data with defaults.
const migrate = createMigrate(MIGRATIONS)

export async function parseSaved(text: string): Promise<object> {
    const data = versioned.validateSync(JSON.parse(text), STRICT)
    if (data.version > SAVED_VERSION) throw new LoadError('newer')

    const _persist = { version: data.version, rehydrated: false }
    const migrated = await migrate({ ...data, _persist }, SAVED_VERSION)
    return savedSchema.validateSync(migrated, STRICT)
}

export function parseCache(text: string): object {
    const data = versioned.validateSync(JSON.parse(text), STRICT)
    return data.version === CACHE_VERSION
        ? cacheSchema.validateSync(data, STRICT)
        : {}
}
