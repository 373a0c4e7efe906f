import { isEmptyObject } from 'es-toolkit'
import { AppError } from '../../domain/common/appError'
import { canStoreScenes, hasApi } from '../../domain/connection/bridge'
import type { LightIdMap } from '../../domain/lights/knownLights'
import {
    DEFAULT_TRANSITION_MS,
    type LightChanges,
} from '../../domain/lights/light'
import type { DesiredScene, Scene } from '../../domain/sync/resource'
import { findTag } from '../../domain/sync/tag'
import type { BridgeRequest } from '../http/exchange'
import type { V1Client } from './client'
import { readSceneChange, writeChange } from './lightState'
import { isOwnedBy, nameFor } from './owner'
import { fieldsOf, mapResources, textOf, textsOf, type Fields } from './wire'

const INLINE_STATES_SINCE = 29
/** In the appdata of the app's own scenes. */
const SCENE_VERSION = 2

export function readScene(
    id: string,
    scene: Fields,
    credential: string,
    lightIds: LightIdMap,
): Scene {
    return {
        type: 'scene',
        id,
        name: textOf(scene.name) ?? id,
        tag: findTag(textOf(fieldsOf(scene.appdata).data)),
        hasOurCredential: isOwnedBy(scene, credential),
        bridgeGroupId: textOf(scene.group),
        lightIds: textsOf(scene.lights).map(lightIds.toApp),
        revision: textOf(scene.lastupdated),
        isLocked: scene.locked === true,
        isRecyclable: scene.recycle === true,
    }
}

export async function readScenes(client: V1Client): Promise<Scene[]> {
    const scenes = await client.get('/scenes')
    const credential = await client.credential()
    return mapResources(scenes, (id, scene) =>
        readScene(id, scene, credential, client.lightIds()),
    )
}

export async function readSceneChanges(
    client: V1Client,
    id: string,
): Promise<LightChanges> {
    const scene = await client.get(`/scenes/${id}`)
    const { toApp } = client.lightIds()
    // A missing transition can be a 0 that the bridge left out. But version 1 gave
    // IKEA's lights no 0, so such a scene must not pass for one that has it.
    const { version, data } = fieldsOf(scene.appdata)
    const isVersion1 = version === 1 && findTag(textOf(data)) !== null
    const defaults = isVersion1 ? { transitionMs: DEFAULT_TRANSITION_MS } : {}
    return Object.fromEntries(
        mapResources(
            fieldsOf(scene.lightstates),
            (bridgeLightId, state) =>
                [
                    toApp(bridgeLightId),
                    { ...defaults, ...readSceneChange(state) },
                ] as const,
        ),
    )
}

export async function createScene(
    client: V1Client,
    { tag, changes }: DesiredScene,
): Promise<string> {
    if (!canStoreScenes(client.identity())) throw new AppError('bridgeTooOld')

    const lightstates = lightstatesOf(changes, client.lightIds())
    if (isEmptyObject(lightstates)) throw new AppError('noLights')
    const scene = {
        name: nameFor(tag, await client.credential()),
        lights: Object.keys(lightstates),
        recycle: false,
        appdata: { version: SCENE_VERSION, data: tag },
    }
    if (hasApi(client.identity(), INLINE_STATES_SINCE))
        return client.create('/scenes', { ...scene, lightstates })

    const id = await client.create('/scenes', scene)
    await writeSceneChanges(client, id, changes)
    return id
}

/** How many lights a request lists for a new scene. Undefined if it creates no scene. */
export function sceneSizeOf({
    method,
    path,
    body,
}: BridgeRequest): number | undefined {
    return method === 'POST' && path === '/scenes'
        ? textsOf(fieldsOf(body).lights).length
        : undefined
}

export function writeSceneName(
    client: V1Client,
    id: string,
    name: string,
): Promise<void> {
    return client.put(`/scenes/${id}`, { name })
}

/** Light by light, which every bridge with scenes accepts. */
export async function writeSceneChanges(
    client: V1Client,
    id: string,
    changes: LightChanges,
): Promise<void> {
    const lightstates = lightstatesOf(changes, client.lightIds())
    for (const [bridgeLightId, state] of Object.entries(lightstates))
        await client.put(`/scenes/${id}/lightstates/${bridgeLightId}`, state)
}

function lightstatesOf(
    changes: LightChanges,
    { toBridge }: LightIdMap,
): Record<string, object> {
    const lightstates: Record<string, object> = {}
    for (const [id, change] of Object.entries(changes)) {
        const bridgeLightId = toBridge(id)
        if (bridgeLightId !== null)
            lightstates[bridgeLightId] = writeChange(change)
    }
    return lightstates
}
