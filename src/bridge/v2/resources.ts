import type { V2Group, V2Resource } from '../../domain/v2/resource'
import { textOf, type Fields } from '../v1/wire'
import { readBehavior, readBehaviorScript } from './behaviors'
import type { V2Client } from './client'
import {
    readConnectivity,
    readContact,
    readDevice,
    readDevicePower,
} from './devices'
import { readLight } from './lights'
import { readScene, readSmartScene } from './scenes'
import { v1IdOf } from './wire'

/** By the bridge's name for the type. A reader always gets the whole resource, also after an event. */
const READERS = new Map<unknown, (id: string, fields: Fields) => V2Resource>([
    ['light', readLight],
    ['room', readGroup],
    ['zone', readGroup],
    ['bridge_home', readGroup],
    ['scene', readScene],
    ['smart_scene', readSmartScene],
    ['behavior_instance', readBehavior],
    ['behavior_script', readBehaviorScript],
    ['device', readDevice],
    ['zigbee_connectivity', readConnectivity],
    ['device_power', readDevicePower],
    ['contact', readContact],
])

function readGroup(id: string, group: Fields): V2Group {
    return {
        type: 'group',
        id,
        bridgeGroupId: v1IdOf(group, 'groups'),
        hasAllLights: group.type === 'bridge_home',
    }
}

/** Reads a whole resource and remembers it. Null for a type that the app does not use. */
export function learnResource(
    known: V2Client['known'],
    fields: Fields,
): V2Resource | null {
    const id = textOf(fields.id)
    const read = READERS.get(fields.type)
    if (id === null || !read) return null

    known.set(id, fields)
    return read(id, fields)
}

export function learnResources(
    known: V2Client['known'],
    list: Fields[],
): V2Resource[] {
    return list.flatMap((fields) => learnResource(known, fields) ?? [])
}

export async function readV2Lights(client: V2Client): Promise<V2Resource[]> {
    return learnResources(client.known, await client.get('/light'))
}

/** Reads the smallest resource that every bridge has. */
export async function ping(client: V2Client): Promise<void> {
    await client.get('/bridge')
}
