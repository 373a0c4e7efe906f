import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit'
import { differenceBy, without } from 'es-toolkit'
import type { AccessorySetup } from '../../../domain/accessories/setup'
import type { Away } from '../../../domain/away/away'
import { upsert } from '../../../domain/common/upsert'
import type { GeoHome, GeoProfile } from '../../../domain/geofence/geofence'
import type { Preset } from '../../../domain/presets/preset'
import { tileKey, type TileRef } from '../../../domain/presets/tileRef'
import type { Schedule } from '../../../domain/schedules/schedule'
import { withoutItems } from '../../../domain/userData/items'
import {
    withoutGroup,
    withoutLights,
    withoutPresets,
    withoutUnusedPresets,
} from '../../../domain/userData/removals'
import {
    EMPTY_USER_DATA,
    type UserData,
} from '../../../domain/userData/userData'
import type { WidgetSlot } from '../../../domain/widget/widgetSlot'
import { groupRemoved, lightRemoved, userDataReplaced } from './actions'

/** Only the owner changes this. No reading of the bridge does. */
export const userDataSlice = createSlice({
    name: 'userData',
    initialState: EMPTY_USER_DATA,
    reducers: {
        roomsOrdered(state, { payload }: PayloadAction<string[]>) {
            state.roomOrder = payload
        },
        exemptionChanged(
            state,
            { payload }: PayloadAction<{ lightId: string; isExempt: boolean }>,
        ) {
            const others = without(state.exemptLightIds, payload.lightId)
            state.exemptLightIds = payload.isExempt
                ? [...others, payload.lightId]
                : others
        },
        presetSaved(state, { payload }: PayloadAction<Preset>) {
            upsert(state.presets, payload)
        },
        presetDeleted: (state, { payload }: PayloadAction<Preset>) =>
            withoutPresets(current(state), [payload.id]),
        unusedPresetsDropped: (state) => withoutUnusedPresets(current(state)),
        tilePinned(state, { payload }: PayloadAction<TileRef>) {
            resetTile(state, payload)
            state.pinnedTiles.push(payload)
        },
        tileHidden(state, { payload }: PayloadAction<TileRef>) {
            resetTile(state, payload)
            state.hiddenTiles.push(payload)
        },
        /** The tile is neither pinned nor hidden any more. */
        tileReset(state, { payload }: PayloadAction<TileRef>) {
            resetTile(state, payload)
        },
        scheduleSaved(state, { payload }: PayloadAction<Schedule>) {
            upsert(state.schedules, payload)
        },
        accessorySetupSaved(state, { payload }: PayloadAction<AccessorySetup>) {
            upsert(state.accessorySetups, payload)
        },
        /** The last step of a deletion, once the item is gone from the bridge. */
        itemErased: (state, { payload: id }: PayloadAction<string>) =>
            withoutItems(current(state), [id]),
        awaySaved(state, { payload }: PayloadAction<Away>) {
            state.away = payload
        },
        geoHomeSaved(state, { payload }: PayloadAction<GeoHome>) {
            state.geoHome = payload
        },
        profileSaved(state, { payload }: PayloadAction<GeoProfile>) {
            upsert(state.geoProfiles, payload)
        },
        profileMoved(
            { geoProfiles },
            { payload }: PayloadAction<{ from: number; to: number }>,
        ) {
            geoProfiles.splice(
                payload.to,
                0,
                ...geoProfiles.splice(payload.from, 1),
            )
        },
        profileDeleted(state, { payload }: PayloadAction<string>) {
            state.geoProfiles = state.geoProfiles.filter(
                ({ id }) => id !== payload,
            )
        },
        widgetSlotsSaved(state, { payload }: PayloadAction<WidgetSlot[]>) {
            state.widgetSlots = payload
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(
                userDataReplaced,
                (_state, { payload }) => payload.userData,
            )
            .addCase(groupRemoved, (state, { payload }) =>
                withoutGroup(current(state), payload),
            )
            .addCase(lightRemoved, (state, { payload }) =>
                withoutLights(current(state), [payload]),
            ),
})

function resetTile(state: UserData, ref: TileRef): void {
    state.pinnedTiles = differenceBy(state.pinnedTiles, [ref], tileKey)
    state.hiddenTiles = differenceBy(state.hiddenTiles, [ref], tileKey)
}

export const {
    roomsOrdered,
    exemptionChanged,
    presetSaved,
    presetDeleted,
    unusedPresetsDropped,
    tilePinned,
    tileHidden,
    tileReset,
    scheduleSaved,
    accessorySetupSaved,
    itemErased,
    awaySaved,
    geoHomeSaved,
    profileSaved,
    profileMoved,
    profileDeleted,
    widgetSlotsSaved,
} = userDataSlice.actions
