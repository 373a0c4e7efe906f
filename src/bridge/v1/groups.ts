import type {
    GroupDraft,
    GroupKind,
    GroupReading,
} from '../../domain/lights/group'
import type { LightIdMap } from '../../domain/lights/knownLights'
import type { V1Client } from './client'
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

export async function readGroups(client: V1Client): Promise<GroupReading[]> {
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
                    bridgeLightIds: textsOf(group.lights),
                },
            ]
        },
    ).flat()
}

export async function readGroupMembers(
    client: V1Client,
    bridgeGroupId: string,
): Promise<string[]> {
    const { lights } = await client.get(`/groups/${bridgeGroupId}`)
    return textsOf(lights).map(client.lightIds().toApp)
}

export function createGroup(
    client: V1Client,
    draft: GroupDraft,
): Promise<string> {
    return client.create('/groups', {
        ...groupFields(draft, client.lightIds()),
        type: TYPE_BY_KIND[draft.kind],
    })
}

export function updateGroup(
    client: V1Client,
    bridgeGroupId: string,
    change: Partial<GroupDraft>,
): Promise<void> {
    return client.put(
        `/groups/${bridgeGroupId}`,
        groupFields(change, client.lightIds()),
    )
}

export function deleteGroup(
    client: V1Client,
    bridgeGroupId: string,
): Promise<void> {
    return client.remove(`/groups/${bridgeGroupId}`)
}

export function createGroupScene(
    client: V1Client,
    bridgeGroupId: string,
    name: string,
): Promise<string> {
    return client.create('/scenes', {
        name,
        type: 'GroupScene',
        group: bridgeGroupId,
        recycle: false,
    })
}

function groupFields(
    { name, lightIds, roomClass }: Partial<GroupDraft>,
    { toBridge }: LightIdMap,
): object {
    return {
        name,
        lights: lightIds?.flatMap((id) => toBridge(id) ?? []),
        class: roomClass ?? undefined,
    }
}
