import { mapValues, sumBy } from 'es-toolkit'
import type { ErrorCode } from '../common/appError'
import { lightIdsOf } from './contents'
import type { BridgeResource, DesiredResource, ResourceType } from './resource'

export const CAPACITY_KEYS = [
    'scenes',
    'lightStates',
    'schedules',
    'rules',
    'conditions',
    'actions',
    'sensors',
] as const

export type CapacityKey = (typeof CAPACITY_KEYS)[number]

/**
 * How many of each thing the bridge can hold. A light state is one light in one scene.
 * Conditions and actions are those of all rules together.
 */
export type Capacity = Record<CapacityKey, { used: number; total: number }>

/** What the bridge answers when it has run out of each. */
export const FULL_ERROR_CODES: Record<CapacityKey, ErrorCode> = {
    scenes: 'scenesFull',
    lightStates: 'scenesFull',
    schedules: 'schedulesFull',
    rules: 'rulesFull',
    conditions: 'rulesFull',
    actions: 'rulesFull',
    sensors: 'sensorsFull',
}

export function isFull(errorCode: ErrorCode): boolean {
    return Object.values(FULL_ERROR_CODES).includes(errorCode)
}

export function freeSpace(capacity: Capacity, key: CapacityKey): number {
    return capacity[key].total - capacity[key].used
}

export function spaceTakenBy(
    resources: (DesiredResource | BridgeResource)[],
): Record<CapacityKey, number> {
    const count = (type: ResourceType): number =>
        resources.filter((resource) => resource.type === type).length
    const rules = resources.filter((resource) => resource.type === 'rule')
    return {
        scenes: count('scene'),
        lightStates: lightIdsOf(resources).length,
        schedules: count('schedule'),
        rules: rules.length,
        conditions: sumBy(rules, ({ conditions }) => conditions?.length ?? 0),
        actions: sumBy(rules, ({ actions }) => actions?.length ?? 0),
        sensors: count('sensor'),
    }
}

/** The first of the bridge's tables that these resources would overfill. */
export function shortageFor(
    resources: DesiredResource[],
    capacity: Capacity,
): CapacityKey | undefined {
    const needed = spaceTakenBy(resources)
    return CAPACITY_KEYS.find(
        (key) => needed[key] > Math.max(0, freeSpace(capacity, key)),
    )
}

export function hasSpaceFor(
    resources: DesiredResource[],
    capacity: Capacity,
): boolean {
    return shortageFor(resources, capacity) === undefined
}

/** The capacity after these resources were created (1) or deleted (-1). */
export function capacityAfter(
    capacity: Capacity,
    resources: BridgeResource[],
    sign: 1 | -1,
): Capacity {
    const sizes = spaceTakenBy(resources)
    return mapValues(capacity, ({ used, total }, key) => ({
        used: used + sign * sizes[key],
        total,
    }))
}

/** How full the fullest of the bridge's tables is. */
export function percentFull(capacity: Capacity): number {
    const shares = Object.values(capacity).map(
        ({ used, total }) => used / Math.max(1, total),
    )
    return Math.min(100, Math.round(100 * Math.max(...shares)))
}
