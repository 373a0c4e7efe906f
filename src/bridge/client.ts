import { isPlainObject } from 'es-toolkit'
import { ignoring, ProblemError } from '../domain/problem'
import type { Services } from '../services/services'
import type { Command } from './command'
import { createConnection, type ConnectionOwner } from './connection'
import { readSuccess, type BridgeRequest } from './exchange'
import { createQueue } from './queue'
import type { Fields } from './wire'

/** The one way to the paired bridge. Paths follow `/api/<credential>`. */
export interface BridgeClient {
    command: (command: Command) => Promise<void>
    get: (path: string) => Promise<Fields>
    put: (path: string, body: object) => Promise<void>
    post: (path: string, body: object) => Promise<void>
    /** Posts a new resource, and gives its id. */
    create: (path: string, body: object) => Promise<string>
    /** Succeeds also where the resource is already gone. */
    remove: (path: string) => Promise<void>
    forgetRoute: () => void
    credential: () => Promise<string>
}

export function createBridgeClient(
    services: Services,
    owner: ConnectionOwner,
): BridgeClient {
    const connection = createConnection(services, owner)
    const enqueue = createQueue(services, connection)
    const call = (request: BridgeRequest): Promise<unknown> =>
        enqueue({ kind: 'call', request })

    return {
        async command(command) {
            await enqueue(command)
        },
        async get(path) {
            const reply = await call({ method: 'GET', path })
            if (!isPlainObject(reply)) throw new ProblemError('badReply')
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
        forgetRoute: connection.forget,
        credential: connection.credential,
    }
}
