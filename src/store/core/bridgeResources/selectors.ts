import { createSelector } from '@reduxjs/toolkit'
import { groupBy } from 'es-toolkit'
import type { KnownAccessory } from '../../../domain/accessories/knownAccessories'
import type { Capacity } from '../../../domain/sync/capacity'
import type { RuleRun } from '../../../domain/sync/lightRequest'
import type { BridgeResource } from '../../../domain/sync/resource'
import { hasTag, tagPrefixFor, tagPrefixOf } from '../../../domain/sync/tag'
import type { RootState } from '../../types'

const NONE: BridgeResource[] = []
const NO_RUNS: RuleRun[] = []

export const selectResources = (state: RootState): BridgeResource[] =>
    state.cache.bridgeResources?.resources ?? NONE

export const selectRuleRuns = (state: RootState): RuleRun[] =>
    state.cache.bridgeResources?.ruleRuns ?? NO_RUNS

/** Null until the bridge has been read. */
export const selectCapacity = (state: RootState): Capacity | null =>
    state.cache.bridgeResources?.capacity ?? null

export const selectResourcesByTagPrefix = createSelector(
    [selectResources],
    (resources) => groupBy(resources.filter(hasTag), tagPrefixOf),
)

/** What the bridge holds of an item. It is found by tag, never by id, since the bridge reuses ids. */
export const selectHeld = (
    state: RootState,
    itemId: string,
): BridgeResource[] =>
    selectResourcesByTagPrefix(state)[tagPrefixFor(itemId)] ?? NONE

export const selectKnownAccessories = (state: RootState): KnownAccessory[] =>
    state.cache.accessories.known
