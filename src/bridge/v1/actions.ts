import { isString } from 'es-toolkit'
import type { BridgeAction } from '../../domain/sync/resource'
import { ALL_LIGHTS } from '../commands/command'
import { recallRequest } from './commands'
import { fieldsOf, textOf, type Fields } from './wire'

/** A schedule's command, or one of a rule's actions. The address follows `/api/<credential>`. */
export interface WireAction {
    address: string
    method: string
    body: object
}

export function writeAction(action: BridgeAction): WireAction {
    switch (action.kind) {
        case 'recallScene': {
            const { path, body } = recallRequest(action.sceneId)
            return put(path, body)
        }
        case 'setStatus':
            return put(`/sensors/${action.sensorId}/state`, {
                status: action.status,
            })
    }
}

function put(address: string, body: object): WireAction {
    return { address, method: 'PUT', body }
}

/** Null for an action that this app never writes. */
export function readAction(action: Fields): BridgeAction | null {
    const address = (textOf(action.address) ?? '').replace(/^\/api\/[^/]+/, '')
    const [, collection, id = ''] = address.split('/')
    const { scene, status } = fieldsOf(action.body)

    if (collection === 'groups' && id === ALL_LIGHTS && isString(scene))
        return { kind: 'recallScene', sceneId: scene }
    if (collection === 'sensors' && typeof status === 'number')
        return { kind: 'setStatus', sensorId: id, status }
    return null
}
