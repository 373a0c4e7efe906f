import { differenceBy, isSubset, omit } from 'es-toolkit'
import { lightIdsInRule, lightIdsOf, recalledSceneIds } from './contents'
import { tagKeyOf } from './resolveTags'
import type {
    BridgeAction,
    BridgeResource,
    Condition,
    DesiredResource,
} from './resource'

// A light that has left the bridge stays desired until its absence is confirmed.
// Meanwhile the bridge refuses it in a new scene or rule, and has deleted each scene
// that had no other light.

/** Also leaves out the scenes that are then empty, and whatever is left with nothing to do. */
export function withoutGoneLights(
    desired: DesiredResource[],
    goneIds: string[],
): DesiredResource[] {
    if (goneIds.length === 0) return desired
    if (isSubset(goneIds, lightIdsOf(desired))) return []

    const emptiedTags = desired
        .filter(
            (each) => each.type === 'scene' && !hasLightsLeft(each, goneIds),
        )
        .map(({ tag }) => tag)
    const idleTags = desired
        .filter((each) =>
            recalledSceneIds(each).some((tag) => emptiedTags.includes(tag)),
        )
        .map(({ tag }) => tag)

    function isUsable(part: BridgeAction | Condition): boolean {
        if ('lightId' in part) return !goneIds.includes(part.lightId)
        if ('sceneId' in part) return !emptiedTags.includes(part.sceneId)
        return !('scheduleId' in part && idleTags.includes(part.scheduleId))
    }

    return desired.flatMap((resource): DesiredResource[] => {
        switch (resource.type) {
            case 'sensor':
                return [resource]
            case 'scene':
                return hasLightsLeft(resource, goneIds)
                    ? [
                          {
                              ...resource,
                              changes: omit(resource.changes, goneIds),
                          },
                      ]
                    : []
            case 'schedule':
                return resource.actions.every(isUsable) ? [resource] : []
            case 'rule': {
                const actions = resource.actions.filter(isUsable)
                return actions.length > 0 && resource.conditions.every(isUsable)
                    ? [{ ...resource, actions }]
                    : []
            }
        }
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
        .filter((each) => each.type === 'scene' && hasLightsLeft(each, goneIds))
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
    return !isSubset(goneIds, [
        ...lightIdsOf([resource]),
        ...lightIdsInRule(resource),
    ])
}
