import { isSubset } from 'es-toolkit'
import { hasSameLights, type Group } from '../lights/group'
import type { Scene } from '../sync/resource'

/**
 * Older scenes name no group. They belong to the room that holds all their
 * lights, or else to a group of just these.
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

/** Whether another app generated the scene for a switch or a routine, or it has no lights. */
export function isLeftover(scene: Scene): boolean {
    return (
        scene.lightIds.length === 0 ||
        (scene.isRecyclable && scene.bridgeGroupId === null)
    )
}
