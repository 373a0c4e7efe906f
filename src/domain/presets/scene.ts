import { isSubset } from 'es-toolkit'
import { hasSameLights, type Group } from '../lights/group'
import type { Scene } from '../sync/resource'

/** Older scenes name no group, and go by their lights. */
export function groupOfScene(
    { bridgeGroupId, lightIds }: Scene,
    groups: Group[],
): Group | undefined {
    return bridgeGroupId === null
        ? groupOfLights(lightIds, groups)
        : groups.find((group) => group.bridgeGroupId === bridgeGroupId)
}

/** The room that holds all these lights, or else a group of just these. */
export function groupOfLights(
    lightIds: string[],
    groups: Group[],
): Group | undefined {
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
