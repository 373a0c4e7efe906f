import { createAction, type UnknownAction } from '@reduxjs/toolkit'
import { isEqual, unionBy } from 'es-toolkit'
import type { ResourceLists } from '../../../bridge/api'
import { capacityAfter } from '../../../domain/sync/capacity'
import type { RuleRun } from '../../../domain/sync/lightRequest'
import { identityOf, type BridgeResource } from '../../../domain/sync/resource'
import type { BridgeClock } from '../../../domain/time/wallTime'
import { bridgeLeft } from '../userData/actions'

/** The bridge tells its time in whole seconds, so two readings of the skew never quite agree. */
const SKEW_NOISE_MS = 2000

/** More than a bridge has rules, so that the last run of each fits. */
const MAX_RULE_RUNS = 300

/** What the bridge holds besides lights and groups, as last read or written. */
export interface BridgeResources extends ResourceLists {
    clock: BridgeClock
}

export const bridgeResourcesRead = createAction<BridgeResources>(
    'bridgeResources/read',
)
export const resourceCreated = createAction<BridgeResource>(
    'bridgeResources/resourceCreated',
)
export const resourceUpdated = createAction<BridgeResource>(
    'bridgeResources/resourceUpdated',
)
export const resourceDeleted = createAction<BridgeResource>(
    'bridgeResources/resourceDeleted',
)

/** A plain reducer, since Immer would walk every resource after each write. */
export function bridgeResourcesReducer(
    state: BridgeResources | null = null,
    action: UnknownAction,
): BridgeResources | null {
    if (bridgeResourcesRead.match(action))
        return afterReading(state, action.payload)
    if (state === null || bridgeLeft.match(action)) return null
    if (resourceCreated.match(action))
        return {
            ...state,
            resources: [...allBut(action.payload, state), action.payload],
            capacity: capacityAfter(state.capacity, [action.payload], 1),
        }
    if (resourceUpdated.match(action))
        return {
            ...state,
            resources: [...allBut(action.payload, state), action.payload],
        }
    if (resourceDeleted.match(action))
        return {
            ...state,
            resources: allBut(action.payload, state),
            capacity: capacityAfter(state.capacity, [action.payload], -1),
        }
    return state
}

function afterReading(
    state: BridgeResources | null,
    reading: BridgeResources,
): BridgeResources {
    const { clock, resources, daylight, capacity, ruleRuns } = reading
    const old = state ?? { ...reading, clock: { ...clock, skewMs: 0 } }
    const isNoise = Math.abs(old.clock.skewMs - clock.skewMs) <= SKEW_NOISE_MS
    // The bridge tells only each rule's last run, so the earlier ones are kept.
    const allRuns = unionBy(ruleRuns, old.ruleRuns, runKeyOf)

    return keepIfEqual(old, {
        clock: {
            zone: keepIfEqual(old.clock.zone, clock.zone),
            skewMs: isNoise ? old.clock.skewMs : clock.skewMs,
        },
        resources: keepIfEqual(old.resources, resources),
        capacity: keepIfEqual(old.capacity, capacity),
        // The sensor is built in, so a reply that lacks it is incomplete.
        daylight: keepIfEqual(old.daylight, daylight ?? old.daylight),
        ruleRuns: keepIfEqual(old.ruleRuns, allRuns.slice(0, MAX_RULE_RUNS)),
    })
}

/** What has not changed keeps its identity, so that nothing is drawn or stored again. */
function keepIfEqual<T>(old: T, next: T): T {
    return isEqual(old, next) ? old : next
}

function runKeyOf({ ruleId, at }: RuleRun): string {
    return `${ruleId}@${String(at)}`
}

function allBut(
    resource: BridgeResource,
    { resources }: BridgeResources,
): BridgeResource[] {
    return resources.filter(
        (other) =>
            other.id !== resource.id ||
            identityOf(other) !== identityOf(resource),
    )
}
