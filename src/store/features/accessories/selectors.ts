import { createSelector } from '@reduxjs/toolkit'
import { unionBy } from 'es-toolkit'
import {
    hasLowBattery,
    UNKNOWN_ACCESSORY_STATE,
    unlistedAccessory,
    type Accessory,
    type AccessoryReading,
    type AccessoryState,
} from '../../../domain/accessories/accessory'
import {
    accessorySyncItem,
    type AccessoryContext,
} from '../../../domain/accessories/accessorySyncItem'
import {
    accessoryView,
    type AccessoryView,
} from '../../../domain/accessories/accessoryView'
import { contactSensorsIn } from '../../../domain/accessories/contactSensors'
import {
    hasStoredSetup,
    otherSetupsOf,
    type OtherRule,
    type Takeover,
} from '../../../domain/accessories/otherSetups'
import type { AccessorySetup } from '../../../domain/accessories/setup'
import {
    spaceForEdit,
    type SetupSpace,
} from '../../../domain/accessories/setupSpace'
import { canFollowSun } from '../../../domain/connection/bridge'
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
import { selectKnownGroups, selectSyncLayout } from '../../core/home/selectors'
import {
    selectAccessorySetups,
    selectPresets,
} from '../../core/userData/selectors'
import { selectV2Resources } from '../../core/v2/selectors'
import { selectSyncRecords } from '../../sync/selectors'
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
        ({ saved }: RootState) =>
            saved.bridge !== null && canFollowSun(saved.bridge),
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

const selectContactSensors = createSelector(
    [selectV2Resources],
    contactSensorsIn,
)

/** The accessories that the bridge lists. */
export const selectListedAccessories = createSelector(
    [selectKnownAccessories, selectAccessoryStates, selectContactSensors],
    (known, states, contactSensors): AccessoryReading[] => [
        ...known
            .filter(({ absentSince }) => absentSince === null)
            .map((accessory) => ({
                accessory,
                state: states[accessory.id] ?? UNKNOWN_ACCESSORY_STATE,
            })),
        ...contactSensors,
    ],
)

/** Each accessory that the bridge lists, and each that it lacks but that has a set-up. */
export const selectAccessoryViews = createSelector(
    [
        selectListedAccessories,
        selectAccessorySetups,
        selectAccessoryItems,
        selectSyncRecords,
        selectResourcesByTagPrefix,
        selectTakeovers,
        selectOtherRules,
        selectV2Resources,
    ],
    (
        listed,
        setups,
        items,
        records,
        byTagPrefix,
        takeovers,
        otherRules,
        v2,
    ): AccessoryView[] => {
        const ofSetups = setups.map(({ id, name, kind }) => ({
            accessory: unlistedAccessory({
                id,
                name,
                model: kind === 'motion' ? 'motion' : 'other',
            }),
            state: UNKNOWN_ACCESSORY_STATE,
        }))
        return unionBy(listed, ofSetups, ({ accessory }) => accessory.id).map(
            (reading) => {
                const { id } = reading.accessory
                return accessoryView(reading, {
                    isMissing: !listed.includes(reading),
                    setup: setups.find((each) => each.id === id),
                    item: items.find((each) => each.id === id),
                    record: records[id],
                    held: byTagPrefix[tagPrefixFor(id)] ?? [],
                    others: otherSetupsOf(reading.accessory, otherRules, v2),
                    takeover: takeovers[id],
                })
            },
        )
    },
)

export const selectAccessoryView = (
    state: RootState,
    id: string,
): AccessoryView | undefined =>
    selectAccessoryViews(state).find(({ accessory }) => accessory.id === id)

/** The accessories for which the phone holds another app's set-up. */
export const selectTakenOverAccessories = createSelector(
    [selectAccessoryViews, selectTakeovers],
    (views, takeovers): Accessory[] =>
        views
            .map(({ accessory }) => accessory)
            .filter(({ id }) => takeovers[id] && hasStoredSetup(takeovers[id])),
)

export const selectLowBatteryAccessories = createSelector(
    [selectListedAccessories],
    (listed): Accessory[] =>
        listed
            .filter(({ state }) => hasLowBattery(state))
            .map(({ accessory }) => accessory),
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
