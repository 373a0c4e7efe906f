import { hasSameLights, type Group } from './group'

/** A scene as the bridge lists it, without the states of its lamps. */
export interface Scene {
    id: string
    name: string
    bridgeGroupId: string | null
    lightIds: string[]
    /** Set on the scenes that Evenglow stores for its own use. */
    mark: string | null
    /** Changes with each edit. */
    revision: string | null
}

/** What the bridge still has room for. */
export interface SceneSpace {
    scenes: number
    lightStates: number
}

/** Older scenes name no group, and belong to the room that has just their lamps. */
export function groupOfScene(scene: Scene, groups: Group[]): Group | undefined {
    if (scene.bridgeGroupId !== null)
        return groups.find(
            (group) => group.bridgeGroupId === scene.bridgeGroupId,
        )
    return groups.find(
        (group) =>
            group.kind === 'room' &&
            hasSameLights(group.lightIds, scene.lightIds),
    )
}
