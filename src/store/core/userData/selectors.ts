import { createSelector } from '@reduxjs/toolkit'
import type { AccessorySetup } from '../../../domain/accessories/setup'
import type { Away } from '../../../domain/away/away'
import type { GeoHome, GeoProfile } from '../../../domain/geofence/geofence'
import type { Preset } from '../../../domain/presets/preset'
import type { TileRef } from '../../../domain/presets/tileRef'
import type { Schedule } from '../../../domain/schedules/schedule'
import type { UserData } from '../../../domain/userData/userData'
import { referencesIn } from '../../../domain/userData/uses'
import type { WidgetSlot } from '../../../domain/widget/widgetSlot'
import type { RootState } from '../../types'

export const selectUserData = (state: RootState): UserData =>
    state.saved.userData

export const selectRoomOrder = (state: RootState): string[] =>
    selectUserData(state).roomOrder

export const selectExemptLightIds = (state: RootState): string[] =>
    selectUserData(state).exemptLightIds

export const selectPresets = (state: RootState): Preset[] =>
    selectUserData(state).presets

export const selectPresetsById = createSelector(
    [selectPresets],
    (presets) =>
        new Map<string | undefined, Preset>(
            presets.map((preset) => [preset.id, preset]),
        ),
)

export const selectPreset = (
    state: RootState,
    id: string | undefined,
): Preset | undefined => selectPresetsById(state).get(id)

export const selectPinnedTiles = (state: RootState): TileRef[] =>
    selectUserData(state).pinnedTiles

export const selectHiddenTiles = (state: RootState): TileRef[] =>
    selectUserData(state).hiddenTiles

export const selectSchedules = (state: RootState): Schedule[] =>
    selectUserData(state).schedules

export const selectSchedule = (
    state: RootState,
    id: string | undefined,
): Schedule | undefined =>
    selectSchedules(state).find((schedule) => schedule.id === id)

export const selectAccessorySetups = (state: RootState): AccessorySetup[] =>
    selectUserData(state).accessorySetups

export const selectAway = (state: RootState): Away | null =>
    selectUserData(state).away

export const selectGeoHome = (state: RootState): GeoHome | null =>
    selectUserData(state).geoHome

export const selectProfiles = (state: RootState): GeoProfile[] =>
    selectUserData(state).geoProfiles

export const selectWidgetSlots = (state: RootState): WidgetSlot[] =>
    selectUserData(state).widgetSlots

export const selectReferences = createSelector([selectUserData], referencesIn)
