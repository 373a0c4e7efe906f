import { differenceBy, isSubset, omit } from 'es-toolkit'
import { tagKeyOf } from './resolveTags'
import {
    lightIdsOf,
    recalledSceneIds,
    type BridgeResource,
    type DesiredResource,
} from './resource'

// A light that has left the bridge stays desired until its absence is confirmed.
// Meanwhile the bridge refuses it in a new scene, and has deleted each scene that
// had no other light.

/** Also leaves out the scenes that are then empty, and the schedules and rules that recall them. */
export function withoutGoneLights(
    desired: DesiredResource[],
    goneIds: string[],
): DesiredResource[] {
    const emptiedTags = desired
        .filter(
            (each) => each.type === 'scene' && !hasLightsLeft(each, goneIds),
        )
        .map(({ tag }) => tag)

    return desired.flatMap((resource): DesiredResource[] => {
        if (recalledSceneIds(resource).some((tag) => emptiedTags.includes(tag)))
            return []
        if (resource.type !== 'scene') return [resource]
        return hasLightsLeft(resource, goneIds)
            ? [{ ...resource, changes: omit(resource.changes, goneIds) }]
            : []
    })
}

/** What the bridge still holds of those left-out resources. It changes no light, so it can stay. */
export function waitingForLights(
    desired: DesiredResource[],
    held: BridgeResource[],
    goneIds: string[],
): BridgeResource[] {
    const leftOutKeys = differenceBy(
        desired,
        withoutGoneLights(desired, goneIds),
        tagKeyOf,
    ).map(tagKeyOf)
    const workingSceneIds = held
        .filter((resource) => hasLightsLeft(resource, goneIds))
        .map(({ id }) => id)

    return held.filter(
        (resource) =>
            leftOutKeys.includes(tagKeyOf(resource)) &&
            !hasLightsLeft(resource, goneIds) &&
            !recalledSceneIds(resource).some((id) =>
                workingSceneIds.includes(id),
            ),
    )
}

function hasLightsLeft(
    resource: DesiredResource | BridgeResource,
    goneIds: string[],
): boolean {
    return !isSubset(goneIds, lightIdsOf([resource]))
}
