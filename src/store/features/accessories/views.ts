import { createSelector } from '@reduxjs/toolkit'
import { unionBy } from 'es-toolkit'
import {
    hasLowBattery,
    UNKNOWN_ACCESSORY_STATE,
    unlistedAccessory,
    type Accessory,
    type AccessoryReading,
} from '../../../domain/accessories/accessory'
import {
    accessoryView,
    type AccessoryView,
} from '../../../domain/accessories/accessoryView'
import { contactSensorsIn } from '../../../domain/accessories/contactSensors'
import {
    hasStoredSetup,
    otherSetupsOf,
} from '../../../domain/accessories/otherSetups'
import { tagPrefixFor } from '../../../domain/sync/tag'
import {
    selectKnownAccessories,
    selectResourcesByTagPrefix,
} from '../../core/bridgeResources/selectors'
import { selectAccessorySetups } from '../../core/userData/selectors'
import { selectV2Resources } from '../../core/v2/selectors'
import { selectSyncRecords } from '../../sync/selectors'
import type { RootState } from '../../types'
import {
    selectAccessoryItems,
    selectAccessoryStates,
    selectOtherRules,
    selectTakeovers,
} from './selectors'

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

export const selectLowBatteryAccessories = createSelector(
    [selectListedAccessories],
    (listed): Accessory[] =>
        listed
            .filter(({ state }) => hasLowBattery(state))
            .map(({ accessory }) => accessory),
)

/** The accessories for which the phone holds another app's set-up. */
export const selectTakenOverAccessories = createSelector(
    [selectAccessoryViews, selectTakeovers],
    (views, takeovers): Accessory[] =>
        views
            .map(({ accessory }) => accessory)
            .filter(({ id }) => takeovers[id] && hasStoredSetup(takeovers[id])),
)
