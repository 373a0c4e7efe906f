import { isSubset } from 'es-toolkit'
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
    /** The app that made it lets the bridge delete it when space runs out. */
    isRecyclable?: boolean
}

/** What the bridge still has room for. */
export interface SceneSpace {
    scenes: number
    lightStates: number
}

/**
 * Older scenes name no group. They belong to the room that holds all their
 * lamps, or else to a group of just these.
 */
export function groupOfScene(
    { bridgeGroupId, lightIds }: Scene,
    groups: Group[],
): Group | undefined {
    if (bridgeGroupId !== null)
        return groups.find((group) => group.bridgeGroupId === bridgeGroupId)
    if (lightIds.length === 0) return undefined

    const room = groups.find(
        (group) => group.kind === 'room' && isSubset(group.lightIds, lightIds),
    )
    return (
        room ?? groups.find((group) => hasSameLights(group.lightIds, lightIds))
    )
}

/** Apps leave such scenes behind their switches and routines, under names that nobody chose. */
export function isLeftover(scene: Scene): boolean {
    return (
        scene.lightIds.length === 0 ||
        (scene.isRecyclable === true && scene.bridgeGroupId === null)
    )
}
