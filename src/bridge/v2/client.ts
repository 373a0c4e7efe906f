import type { Clock } from '../../services/clock'
import type { StreamRequest } from '../../services/transport'
import type { BridgeRequest } from '../http/exchange'
import { fieldsOf, listOf, type Fields } from '../v1/wire'

interface V2Context {
    call: (request: BridgeRequest) => Promise<unknown>
    stream: (reader: Pick<StreamRequest, 'onText' | 'signal'>) => Promise<void>
    clock: Clock
}

/** What the v2 operations work with. Paths follow `/clip/v2/resource`. */
export interface V2Client extends V2Context {
    get: (path: string) => Promise<Fields[]>
    /** The resources as the bridge last told them, by id. An event tells only what changed. */
    known: Map<string, Fields>
}

export function createV2Client(context: V2Context): V2Client {
    return {
        ...context,
        get: async (path) =>
            listOf(await context.call({ method: 'GET', path, isV2: true })).map(
                fieldsOf,
            ),
        known: new Map(),
    }
}
