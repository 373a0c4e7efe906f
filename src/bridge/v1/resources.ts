import { isEmptyObject, isEqual, mapValues, sum } from 'es-toolkit'
import type { AccessoryReading } from '../../domain/accessories/accessory'
import type { OtherRule } from '../../domain/accessories/otherSetups'
import { AppError, ignoring } from '../../domain/common/appError'
import type { Capacity } from '../../domain/sync/capacity'
import { lightIdsOf } from '../../domain/sync/contents'
import type { RuleRun } from '../../domain/sync/lightRequest'
import {
    identityOf,
    isAutomation,
    type BridgeResource,
    type DesiredResource,
    type ResourceRef,
    type ResourceType,
} from '../../domain/sync/resource'
import { hasTag } from '../../domain/sync/tag'
import type { Daylight } from '../../domain/time/sun'
import { accessoriesIn } from './accessories'
import { readCapacity } from './capabilities'
import type { V1Client } from './client'
import { findDaylight } from './daylight'
import { readRuleRuns } from './lightRequests'
import { otherRulesIn } from './otherRules'
import { createRule, readRule, updateRule } from './rules'
import { createScene, readScene, writeSceneChanges } from './scenes'
import { createSchedule, readSchedule, updateSchedule } from './schedules'
import { createSensor, readSensor } from './sensors'
import { listOf, mapResources, type Fields } from './wire'

const READERS = {
    scene: readScene,
    schedule: readSchedule,
    rule: readRule,
    sensor: readSensor,
}

export interface ResourceLists {
    /** All scenes and schedules, and the rules and sensors that have a tag. */
    resources: BridgeResource[]
    daylight: Daylight | null
    capacity: Capacity
    ruleRuns: RuleRun[]
}

/** What the same lists tell about switches and sensors. */
export interface AccessoryLists {
    accessories: AccessoryReading[]
    otherRules: OtherRule[]
}

export async function readResourceLists(
    client: V1Client,
): Promise<ResourceLists & AccessoryLists> {
    const [scenes, schedules, rules, sensors] = await Promise.all([
        client.get('/scenes'),
        client.get('/schedules'),
        client.get('/rules'),
        client.get('/sensors'),
    ])
    const credential = await client.credential()
    const read = (type: ResourceType, reply: Fields): BridgeResource[] =>
        mapResources(reply, (id, fields) =>
            READERS[type](id, fields, credential, client.lightIds()),
        )
    const tagged = [...read('rule', rules), ...read('sensor', sensors)].filter(
        hasTag,
    )
    const resources = [
        ...read('scene', scenes),
        ...read('schedule', schedules),
        ...tagged,
    ]
    const countInRules = (list: string): number =>
        sum(mapResources(rules, (_id, rule) => listOf(rule[list]).length))
    const capacity = await readCapacity(client, {
        ...mapValues(
            { scenes, schedules, rules, sensors },
            (list) => Object.keys(list).length,
        ),
        lightStates: lightIdsOf(resources).length,
        conditions: countInRules('conditions'),
        actions: countInRules('actions'),
    })
    const accessories = accessoriesIn(sensors)
    return {
        resources,
        capacity,
        daylight: findDaylight(sensors),
        accessories,
        otherRules: otherRulesIn(rules, accessories),
        ruleRuns: readRuleRuns(rules, sensors, client.lightIds()),
    }
}

export async function readResource(
    client: V1Client,
    ref: ResourceRef,
): Promise<BridgeResource | null> {
    const fields = await client.get(pathOf(ref)).catch(ignoring('missing'))
    if (!fields) return null
    // Only the bridge's own "no such resource" proves that it is gone.
    if (isEmptyObject(fields)) throw new AppError('badReply')
    return READERS[ref.type](
        ref.id,
        fields,
        await client.credential(),
        client.lightIds(),
    )
}

export async function createResource(
    client: V1Client,
    desired: DesiredResource,
): Promise<BridgeResource> {
    return readBack(client, {
        type: desired.type,
        id: await post(client, desired),
    })
}

export async function updateResource(
    client: V1Client,
    held: BridgeResource,
    desired: DesiredResource,
): Promise<BridgeResource> {
    // Since it was listed, a one-off may have fired, or its id gone to something else.
    if (isAutomation(held) && !isEqual(await readResource(client, held), held))
        throw new AppError('missing')

    if (desired.type === 'scene')
        await writeSceneChanges(client, held.id, desired.changes)
    if (desired.type === 'schedule') await updateSchedule(client, held, desired)
    if (desired.type === 'rule') await updateRule(client, held, desired)
    return readBack(client, held)
}

export async function deleteResource(
    client: V1Client,
    held: BridgeResource,
): Promise<void> {
    // Only scenes have ids that are never reused. Any other may name something else by now.
    const current =
        held.type === 'scene' ? held : await readResource(client, held)
    const isSame =
        current?.tag === held.tag &&
        current.name === held.name &&
        identityOf(current) === identityOf(held)
    if (isSame) await client.remove(pathOf(held))
}

function post(client: V1Client, desired: DesiredResource): Promise<string> {
    switch (desired.type) {
        case 'scene':
            return createScene(client, desired)
        case 'sensor':
            return createSensor(client, desired)
        case 'schedule':
            return createSchedule(client, desired)
        case 'rule':
            return createRule(client, desired)
    }
}

// The write has succeeded, so a failed read must not look like a refused write.
async function readBack(
    client: V1Client,
    ref: ResourceRef,
): Promise<BridgeResource> {
    const resource = await readResource(client, ref).catch(ignoring('refused'))
    if (!resource) throw new AppError('badReply')
    return resource
}

function pathOf({ type, id }: ResourceRef): string {
    return `/${type}s/${id}`
}
