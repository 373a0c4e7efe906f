import {
    isAutomation,
    type BridgeResource,
    type DesiredResource,
} from './resource'

export function readsSensor(
    resource: DesiredResource | BridgeResource,
    sensorId: string,
): boolean {
    const conditions = resource.type === 'rule' ? resource.conditions : null
    return (conditions ?? []).some(
        (condition) =>
            'sensorId' in condition && condition.sensorId === sensorId,
    )
}

/** The lights that a rule names itself, and not through a scene. */
export function lightIdsInRule(
    resource: DesiredResource | BridgeResource,
): string[] {
    if (resource.type !== 'rule') return []
    return [
        ...(resource.conditions ?? []),
        ...(resource.actions ?? []),
    ].flatMap((part) => ('lightId' in part ? part.lightId : []))
}

/** The lights of the scenes among these resources, once for each scene that has them. */
export function lightIdsOf(
    resources: (DesiredResource | BridgeResource)[],
): string[] {
    return resources.flatMap((resource) => {
        if (resource.type !== 'scene') return []
        return 'changes' in resource
            ? Object.keys(resource.changes)
            : resource.lightIds
    })
}

export function recalledSceneIds(
    resource: DesiredResource | BridgeResource,
): string[] {
    const actions = isAutomation(resource) ? resource.actions : null
    return (actions ?? []).flatMap((action) =>
        action.kind === 'recallScene' ? action.sceneId : [],
    )
}
