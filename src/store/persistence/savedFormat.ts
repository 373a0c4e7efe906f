import { isPlainObject } from 'es-toolkit'
import { array, mixed, number, object, string } from 'yup'

/**
 * Raise this with any change that data of the version before would not fit, and
 * convert that data in `parseSaved`. A new top-level key needs neither: it
 * starts from its initial state.
 */
export const SAVED_VERSION = 1

/** A cache of another version is dropped, since the bridge can fill it again. */
export const CACHE_VERSION = 1

export type LoadFault = 'unreadable' | 'damaged' | 'newer'

export class LoadError extends Error {
    readonly fault: LoadFault

    constructor(fault: LoadFault) {
        super(fault)
        this.name = 'LoadError'
        this.fault = fault
    }
}

const versioned = object({ version: number().integer().positive().required() })
const records = array(mixed(isPlainObject).required()).required()

// These fields decide where the credential may go.
const address = object({
    host: string().required(),
    port: number().nullable().defined(),
}).required()
const bridge = object({
    id: string().required(),
    address,
    pin: string().nullable().defined(),
    remote: object({ address }).nullable().defined(),
})

// Only the outline: checking every lamp of every preset would slow each start.
const savedOutline = object({
    bridge: bridge.nullable().defined(),
    knownLights: object().required(),
    groups: records,
    library: object({
        presets: records,
        schedules: records,
        geoProfiles: records,
        widgetSlots: records,
    }).required(),
    placements: object({
        byItem: object().required(),
        deleting: array().required(),
    }).required(),
})

const cacheOutline = object({
    version: number().oneOf([CACHE_VERSION]).required(),
    lights: object().nullable().defined(),
    holdings: object().nullable().defined(),
})

export function parseSaved(text: string): object {
    const data: unknown = JSON.parse(text)
    if (versioned.validateSync(data, { strict: true }).version > SAVED_VERSION)
        throw new LoadError('newer')
    return savedOutline.validateSync(data, { strict: true })
}

export function parseCache(text: string): object {
    return cacheOutline.validateSync(JSON.parse(text), { strict: true })
}
