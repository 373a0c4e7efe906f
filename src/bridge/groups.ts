import type { GroupDraft, GroupKind, GroupReading } from '../domain/group'
import type { BridgeClient } from './client'
import { mapResources, textOf, textsOf } from './wire'

const TYPE_BY_KIND: Record<GroupKind, string> = {
    room: 'Room',
    zone: 'Zone',
    group: 'LightGroup',
    fixed: 'Luminaire',
}

const KIND_BY_TYPE = new Map<unknown, GroupKind>([
    ['Room', 'room'],
    ['Zone', 'zone'],
    ['LightGroup', 'group'],
    // The earliest firmware names no type.
    [undefined, 'group'],
])

export async function readGroups(
    client: BridgeClient,
): Promise<GroupReading[]> {
    return mapResources(
        await client.get('/groups'),
        (id, group): GroupReading[] => {
            // Other apps make recyclable groups for their own rules, and show them to nobody.
            if (group.recycle === true) return []
            return [
                {
                    bridgeGroupId: id,
                    name: textOf(group.name) ?? `#${id}`,
                    kind: KIND_BY_TYPE.get(group.type) ?? 'fixed',
                    roomClass: textOf(group.class),
                    lightIds: textsOf(group.lights),
                },
            ]
        },
    ).flat()
}

export function createGroup(
    client: BridgeClient,
    draft: GroupDraft,
): Promise<string> {
    return client.create('/groups', {
        ...writeGroup(draft),
        type: TYPE_BY_KIND[draft.kind],
    })
}

export function updateGroup(
    client: BridgeClient,
    bridgeGroupId: string,
    change: Partial<GroupDraft>,
): Promise<void> {
    return client.put(`/groups/${bridgeGroupId}`, writeGroup(change))
}

export function deleteGroup(
    client: BridgeClient,
    bridgeGroupId: string,
): Promise<void> {
    return client.remove(`/groups/${bridgeGroupId}`)
}

function writeGroup({
    name,
    lightIds,
    roomClass,
}: Partial<GroupDraft>): object {
    return { name, lights: lightIds, class: roomClass ?? undefined }
}
