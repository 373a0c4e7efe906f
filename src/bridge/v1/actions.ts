import { isEmptyObject, isString } from 'es-toolkit'
import { ALL_LIGHTS } from '../../domain/lights/group'
import type { LightIdMap } from '../../domain/lights/knownLights'
import { DEFAULT_TRANSITION_MS } from '../../domain/lights/light'
import type { BridgeAction } from '../../domain/sync/resource'
import type { V1Client } from './client'
import { recallRequest } from './commands'
import { lightPath } from './lights'
import { readSceneChange, writeChange } from './lightState'
import {
    readSeconds,
    splitRandom,
    writeRandom,
    writeSeconds,
} from './timePattern'
import { fieldsOf, textOf, type Fields } from './wire'

/** A schedule's command, or one of a rule's actions. The address follows `/api/<credential>`. */
export interface WireAction {
    address: string
    method: string
    body: object
}

export async function performAction(
    client: V1Client,
    action: BridgeAction,
): Promise<void> {
    const { address, body } = writeAction(action, client.lightIds())
    await client.put(address, body)
}

export function writeAction(
    action: BridgeAction,
    lightIds: LightIdMap,
): WireAction {
    switch (action.kind) {
        case 'recallScene': {
            const { path, body } = recallRequest(action.sceneId)
            return put(path, body)
        }
        case 'storeScene':
            return put(`/scenes/${action.sceneId}`, { storelightstate: true })
        case 'setStatus':
            return put(`/sensors/${action.sensorId}/state`, {
                status: action.status,
            })
        case 'setLight':
            return put(
                `${lightPath(action.lightId, lightIds)}/state`,
                writeChange(action.change),
            )
        case 'stopFade':
            return put(`${lightPath(action.lightId, lightIds)}/state`, {
                bri_inc: 0,
            })
        case 'startTimer':
            return put(`/schedules/${action.scheduleId}`, {
                localtime: `PT${writeSeconds(action.delaySec)}${writeRandom(action)}`,
                status: 'enabled',
            })
        case 'repeatTimer':
            return put(`/schedules/${action.scheduleId}`, {
                localtime: `R/PT${writeSeconds(action.intervalSec)}`,
                status: 'enabled',
            })
        case 'switchGroup':
            return put(`/groups/${action.bridgeGroupId}/action`, {
                on: action.on,
            })
        case 'dimGroup':
            return put(`/groups/${action.bridgeGroupId}/action`, {
                bri_inc: action.step,
                ...writeChange({ transitionMs: action.transitionMs }),
            })
        case 'stopTimer':
            return put(`/schedules/${action.scheduleId}`, {
                status: 'disabled',
            })
    }
}

function put(address: string, body: object): WireAction {
    return { address, method: 'PUT', body }
}

/** Null for an action that this app never writes. */
export function readAction(
    action: Fields,
    lightIds: LightIdMap,
): BridgeAction | null {
    const address = (textOf(action.address) ?? '').replace(/^\/api\/[^/]+/, '')
    const [, collection, id = ''] = address.split('/')
    const body = fieldsOf(action.body)
    const { status } = body

    if (collection === 'groups') return readGroupAction(id, body)
    if (collection === 'scenes' && body.storelightstate === true)
        return { kind: 'storeScene', sceneId: id }
    if (collection === 'sensors' && typeof status === 'number')
        return { kind: 'setStatus', sensorId: id, status }
    if (collection === 'lights')
        return readLightAction(lightIds.toApp(id), body)
    return collection === 'schedules' ? readTimerAction(id, body) : null
}

function readGroupAction(
    bridgeGroupId: string,
    body: Fields,
): BridgeAction | null {
    const { scene, bri_inc: step } = body
    const {
        on,
        transitionMs = DEFAULT_TRANSITION_MS,
        ...look
    } = readSceneChange(body)
    if (isString(scene))
        return bridgeGroupId === ALL_LIGHTS
            ? { kind: 'recallScene', sceneId: scene }
            : null
    if (!isEmptyObject(look)) return null
    if (on !== undefined) return { kind: 'switchGroup', bridgeGroupId, on }
    return typeof step === 'number'
        ? { kind: 'dimGroup', bridgeGroupId, step, transitionMs }
        : null
}

function readLightAction(lightId: string, body: Fields): BridgeAction {
    return body.bri_inc === 0
        ? { kind: 'stopFade', lightId }
        : { kind: 'setLight', lightId, change: readSceneChange(body) }
}

function readTimerAction(
    scheduleId: string,
    body: Fields,
): BridgeAction | null {
    if (body.status === 'disabled') return { kind: 'stopTimer', scheduleId }
    const [pattern, random] = splitRandom(textOf(body.localtime) ?? '')
    const delaySec = readSeconds(pattern)
    if (body.status === 'enabled' && pattern.startsWith('R/PT') && delaySec > 0)
        return { kind: 'repeatTimer', scheduleId, intervalSec: delaySec }
    return body.status === 'enabled' && pattern.startsWith('PT') && delaySec > 0
        ? { kind: 'startTimer', scheduleId, delaySec, ...random }
        : null
}
