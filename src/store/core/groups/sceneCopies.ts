import { pick } from 'es-toolkit'
import type { BridgeApi } from '../../../bridge/api'
import type { Group } from '../../../domain/lights/group'
import type { LightChanges } from '../../../domain/lights/light'
import {
    matchReadings,
    type MatchRule,
} from '../../../domain/lights/matchReadings'
import type { Scene } from '../../../domain/sync/resource'

/** What one of a room's scenes stores for the lights that are about to leave the room. */
export interface SceneCopy {
    id: string
    name: string
    changes: LightChanges
}

const MATCH_RULES: MatchRule<Scene, SceneCopy>[] = [
    (scene, copy) => scene.id === copy.id,
    // An earlier attempt has already made it again, under a new id.
    (scene, copy) => scene.name === copy.name,
]

/** The bridge drops a light from the scenes of a room that it leaves, and deletes them with the last. */
export async function copyScenes(
    bridge: BridgeApi,
    room: Group,
    lightIds: string[],
): Promise<SceneCopy[]> {
    const scenes = await readScenesOf(bridge, room)
    return Promise.all(
        scenes.map(async ({ id, name }) => ({
            id,
            name,
            changes: pick(await bridge.readSceneChanges(id), lightIds),
        })),
    )
}

/** Safe to repeat after any failure. */
export async function restoreScenes(
    bridge: BridgeApi,
    room: Group,
    copies: SceneCopy[],
): Promise<void> {
    const matches = matchReadings(
        await readScenesOf(bridge, room),
        copies,
        MATCH_RULES,
    )
    for (const copy of copies) {
        const id =
            matches.get(copy)?.id ??
            (await bridge.createGroupScene(room.bridgeGroupId, copy.name))
        await bridge.writeSceneChanges(id, pick(copy.changes, room.lightIds))
    }
}

async function readScenesOf(bridge: BridgeApi, room: Group): Promise<Scene[]> {
    const scenes = await bridge.readScenes()
    return scenes.filter(
        ({ bridgeGroupId }) => bridgeGroupId === room.bridgeGroupId,
    )
}
