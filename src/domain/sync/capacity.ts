import { countBy, mapValues } from 'es-toolkit'
import {
    lightIdsOf,
    type BridgeResource,
    type DesiredResource,
} from './resource'

export const CAPACITY_KEYS = [
    'scenes',
    'lightStates',
    'schedules',
    'rules',
    'sensors',
] as const

export type CapacityKey = (typeof CAPACITY_KEYS)[number]

/** How many of each thing the bridge can hold. A light state is one light in one scene. */
export type Capacity = Record<CapacityKey, { used: number; total: number }>

export function freeSpace(capacity: Capacity, key: CapacityKey): number {
    return capacity[key].total - capacity[key].used
}

export function hasSpaceFor(
    resources: DesiredResource[],
    capacity: Capacity,
): boolean {
    const counts = countBy(resources, ({ type }) => type)
    return (
        lightIdsOf(resources).length <= freeSpace(capacity, 'lightStates') &&
        resources.every(
            ({ type }) => counts[type] <= freeSpace(capacity, `${type}s`),
        )
    )
}

/** The capacity after a resource was created (1) or deleted (-1). */
export function capacityAfter(
    capacity: Capacity,
    resource: BridgeResource,
    sign: 1 | -1,
): Capacity {
    const sizes: Partial<Record<CapacityKey, number>> = {
        [`${resource.type}s`]: 1,
        lightStates: lightIdsOf([resource]).length,
    }
    return mapValues(capacity, ({ used, total }, key) => ({
        used: used + sign * (sizes[key] ?? 0),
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
