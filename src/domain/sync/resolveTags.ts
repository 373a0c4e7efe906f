import type {
    BridgeAction,
    BridgeResource,
    Condition,
    DesiredResource,
    ResourceType,
} from './resource'

/** The ids that an item's resources have on the bridge, by `tagKeyOf`. */
export type IdsByTag = Record<string, string>

/** A part's scene and its schedule share a tag, so the type is needed too. */
export function tagKeyOf({
    type,
    tag,
}: Pick<BridgeResource, 'type' | 'tag'>): string {
    return `${type}/${tag ?? ''}`
}

/** The resource with the tags that it refers to replaced by ids, as far as these are known. */
export function resolveTags(
    resource: DesiredResource,
    ids: IdsByTag,
): DesiredResource {
    const idOf = (type: ResourceType, tag: string): string =>
        ids[tagKeyOf({ type, tag })] ?? tag

    function resolve<Part extends BridgeAction | Condition>(part: Part): Part {
        if ('sceneId' in part)
            return { ...part, sceneId: idOf('scene', part.sceneId) }
        if ('sensorId' in part)
            return { ...part, sensorId: idOf('sensor', part.sensorId) }
        if ('scheduleId' in part)
            return { ...part, scheduleId: idOf('schedule', part.scheduleId) }
        return part
    }

    switch (resource.type) {
        case 'schedule':
            return { ...resource, actions: [resolve(resource.actions[0])] }
        case 'rule':
            return {
                ...resource,
                conditions: resource.conditions.map(resolve),
                actions: resource.actions.map(resolve),
            }
        default:
            return resource
    }
}
