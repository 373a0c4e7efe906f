import { mapValues } from 'es-toolkit'
import { hasApi, type BridgeIdentity } from '../domain/bridge'
import type { LightChanges } from '../domain/light'
import { findMark } from '../domain/mark'
import { ProblemError } from '../domain/problem'
import type { Scene } from '../domain/scene'
import type { BridgeClient } from './client'
import { readSceneChange, writeChange } from './lightState'
import { fieldsOf, mapResources, textOf, textsOf } from './wire'

const SCENES_SINCE = 11
const INLINE_STATES_SINCE = 29

export function canStoreScenes(bridge: BridgeIdentity): boolean {
    return hasApi(bridge, SCENES_SINCE)
}

export async function readScenes(client: BridgeClient): Promise<Scene[]> {
    return mapResources(await client.get('/scenes'), (id, scene) => ({
        id,
        name: textOf(scene.name) ?? id,
        bridgeGroupId: textOf(scene.group),
        lightIds: textsOf(scene.lights),
        mark: findMark(textOf(fieldsOf(scene.appdata).data)),
        revision: textOf(scene.lastupdated),
        isRecyclable: scene.recycle === true,
    }))
}

export async function readSceneChanges(
    client: BridgeClient,
    id: string,
): Promise<LightChanges> {
    const scene = await client.get(`/scenes/${id}`)
    return mapValues(fieldsOf(scene.lightstates), (state) =>
        readSceneChange(fieldsOf(state)),
    )
}

export interface NewScene {
    mark: string
    changes: LightChanges
}

export async function createScene(
    client: BridgeClient,
    bridge: BridgeIdentity,
    { mark, changes }: NewScene,
): Promise<string> {
    if (!canStoreScenes(bridge)) throw new ProblemError('bridgeTooOld')

    const lightstates = mapValues(changes, writeChange)
    const scene = {
        name: `Evenglow ${mark}`,
        lights: Object.keys(changes),
        recycle: false,
        appdata: { version: 1, data: mark },
    }
    if (hasApi(bridge, INLINE_STATES_SINCE))
        return client.create('/scenes', { ...scene, lightstates })

    const id = await client.create('/scenes', scene)
    for (const [lightId, state] of Object.entries(lightstates)) {
        await client.put(`/scenes/${id}/lightstates/${lightId}`, state)
    }
    return id
}

export function deleteScene(client: BridgeClient, id: string): Promise<void> {
    return client.remove(`/scenes/${id}`)
}
