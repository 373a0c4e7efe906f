import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit'
import { differenceBy, isEqual, unionBy } from 'es-toolkit'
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

export const bridgeResourcesSlice = createSlice({
    name: 'bridgeResources',
    initialState: null as BridgeResources | null,
    reducers: {
        // What has not changed keeps its identity, so that nothing is drawn or stored again.
        bridgeResourcesRead(
            state,
            { payload }: PayloadAction<BridgeResources>,
        ) {
            const { clock, resources, daylight, capacity } = payload
            const next = state ?? { ...payload, clock: { ...clock, skewMs: 0 } }
            if (Math.abs(next.clock.skewMs - clock.skewMs) > SKEW_NOISE_MS)
                next.clock.skewMs = clock.skewMs
            if (!isEqual(next.clock.zone, clock.zone))
                next.clock.zone = clock.zone
            // Comparing the draft would make a proxy of each part of each resource.
            if (state && !isEqual(current(state.resources), resources))
                next.resources = resources
            if (!isEqual(next.capacity, capacity)) next.capacity = capacity
            // The sensor is built in, so a reply that lacks it is incomplete.
            if (daylight && !isEqual(next.daylight, daylight))
                next.daylight = daylight
            // The bridge tells only each rule's last run, so the earlier ones are kept.
            const newRuns = differenceBy(
                payload.ruleRuns,
                next.ruleRuns,
                runKeyOf,
            )
            if (newRuns.length > 0)
                next.ruleRuns = unionBy(
                    payload.ruleRuns,
                    next.ruleRuns,
                    runKeyOf,
                ).slice(0, MAX_RULE_RUNS)
            return next
        },
        resourceCreated(state, { payload }: PayloadAction<BridgeResource>) {
            if (state === null) return
            state.resources = [...allBut(payload, state), payload]
            state.capacity = capacityAfter(state.capacity, [payload], 1)
        },
        resourceUpdated(state, { payload }: PayloadAction<BridgeResource>) {
            if (state) state.resources = [...allBut(payload, state), payload]
        },
        resourceDeleted(state, { payload }: PayloadAction<BridgeResource>) {
            if (state === null) return
            state.resources = allBut(payload, state)
            state.capacity = capacityAfter(state.capacity, [payload], -1)
        },
    },
    extraReducers: (builder) => builder.addCase(bridgeLeft, () => null),
})

function runKeyOf({ ruleId, at }: RuleRun): string {
    return `${ruleId}@${String(at)}`
}

function allBut(
    resource: BridgeResource,
    state: BridgeResources,
): BridgeResource[] {
    return current(state.resources).filter(
        (other) =>
            other.id !== resource.id ||
            identityOf(other) !== identityOf(resource),
    )
}

export const {
    bridgeResourcesRead,
    resourceCreated,
    resourceUpdated,
    resourceDeleted,
} = bridgeResourcesSlice.actions
