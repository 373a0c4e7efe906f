import { createSelector } from '@reduxjs/toolkit'
import { unionBy } from 'es-toolkit'
import type { AccessoryState } from '../../../domain/accessories/accessory'
import {
    accessorySyncItem,
    type AccessoryContext,
} from '../../../domain/accessories/accessorySyncItem'
import type {
    OtherRule,
    Takeover,
} from '../../../domain/accessories/otherSetups'
import type { AccessorySetup } from '../../../domain/accessories/setup'
import {
    spaceForEdit,
    type SetupSpace,
} from '../../../domain/accessories/setupSpace'
import { capacityAfter } from '../../../domain/sync/capacity'
import type { BridgeResource } from '../../../domain/sync/resource'
import { createSyncItem, type SyncItem } from '../../../domain/sync/syncItem'
import { tagPrefixFor } from '../../../domain/sync/tag'
import { selectLacksZone } from '../../core/bridgeResources/calendar'
import {
    selectCapacity,
    selectKnownAccessories,
    selectResourcesByTagPrefix,
} from '../../core/bridgeResources/selectors'
import { selectCanUseRules } from '../../core/connection/selectors'
import { selectKnownGroups, selectSyncLayout } from '../../core/home/selectors'
import {
    selectAccessorySetups,
    selectPresets,
} from '../../core/userData/selectors'
import type { RootState } from '../../types'

const NO_ITEMS: SyncItem[] = []

/** Those on the paired bridge. */
export const selectTakeovers = createSelector(
    [
        (state: RootState) => state.saved.takeovers,
        (state: RootState) => state.saved.bridge?.id,
    ],
    (takeovers, pairedId): Record<string, Takeover> =>
        Object.fromEntries(
            Object.entries(takeovers).filter(
                ([, { bridgeId }]) => bridgeId === pairedId,
            ),
        ),
)

export const selectAccessoryStates = (
    state: RootState,
): Record<string, AccessoryState> => state.cache.accessories.states

export const selectOtherRules = (state: RootState): OtherRule[] =>
    state.cache.accessories.otherRules

const selectAccessoryContext = createSelector(
    [
        selectKnownAccessories,
        selectKnownGroups,
        selectPresets,
        selectSyncLayout,
        selectLacksZone,
        selectCanUseRules,
    ],
    (
        accessories,
        knownGroups,
        presets,
        layout,
        lacksZone,
        canUseRules,
    ): AccessoryContext => ({
        accessories,
        knownGroups,
        presets,
        layout,
        lacksZone,
        canUseRules,
    }),
)

/** An import can drop the set-up of an accessory that was taken over. Its empty item gives it back. */
export const selectAccessoryItems = createSelector(
    [selectAccessorySetups, selectTakeovers, selectAccessoryContext],
    (setups, takeovers, context): SyncItem[] => {
        const items = unionBy(
            setups.map((setup) => accessorySyncItem(setup, context)),
            Object.keys(takeovers).map((id) =>
                createSyncItem({ id, resources: [] }),
            ),
            ({ id }) => id,
        )
        // Each new list sets off a sync.
        return items.length > 0 ? items : NO_ITEMS
    },
)

/** Null until the bridge has been read. Presets give their scenes up, so those count as free. */
export const selectSetupSpace = createSelector(
    [
        selectAccessoryContext,
        selectAccessoryItems,
        selectCapacity,
        selectResourcesByTagPrefix,
        (_: RootState, setup: AccessorySetup) => setup,
    ],
    (context, items, capacity, byTagPrefix, setup): SetupSpace | null => {
        const heldOf = ({ id }: { id: string }): BridgeResource[] =>
            byTagPrefix[tagPrefixFor(id)] ?? []
        return (
            capacity &&
            spaceForEdit(
                accessorySyncItem(setup, context),
                items.find(({ id }) => id === setup.id),
                heldOf(setup),
                capacityAfter(capacity, context.presets.flatMap(heldOf), -1),
            )
        )
    },
)
