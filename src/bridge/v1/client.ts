import { isPlainObject } from 'es-toolkit'
import { AppError, ignoring } from '../../domain/common/appError'
import type { BridgeIdentity } from '../../domain/connection/bridge'
import type { LightIdMap } from '../../domain/lights/knownLights'
import type { Clock } from '../../services/clock'
import type { BridgeRequest } from '../http/exchange'
import { readSuccess } from './replies'
import type { Fields } from './wire'

export interface V1Context {
    /** Sends a request whose path follows `/api/<credential>`. */
    call: (request: BridgeRequest) => Promise<unknown>
    credential: () => Promise<string>
    identity: () => BridgeIdentity
    lightIds: () => LightIdMap
    clock: Clock
}

/** What the v1 operations work with. Paths follow `/api/<credential>`. */
export interface V1Client extends Omit<V1Context, 'call'> {
    get: (path: string) => Promise<Fields>
    put: (path: string, body: object) => Promise<void>
    post: (path: string, body: object) => Promise<void>
    /** Posts a new resource, and gives its id. */
    create: (path: string, body: object) => Promise<string>
    /** Succeeds also where the resource is already gone. */
    remove: (path: string) => Promise<void>
}

export function createV1Client({ call, ...context }: V1Context): V1Client {
    return {
        ...context,
        async get(path) {
            const reply = await call({ method: 'GET', path })
            if (!isPlainObject(reply)) throw new AppError('badReply')
            return reply
        },
        async put(path, body) {
            await call({ method: 'PUT', path, body })
        },
        async post(path, body) {
            await call({ method: 'POST', path, body })
        },
        async create(path, body) {
            const id = readSuccess(
                await call({ method: 'POST', path, body }),
                'id',
            )
            // Early firmware answers with the whole path.
            return id.replace(`${path}/`, '')
        },
        async remove(path) {
            await call({ method: 'DELETE', path }).catch(ignoring('missing'))
        },
    }
}
