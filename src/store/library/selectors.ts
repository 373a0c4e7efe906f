import type { GeoHome, GeoProfile } from '../../domain/geofence'
import type { Library } from '../../domain/library'
import type { Preset } from '../../domain/preset'
import type { Schedule } from '../../domain/schedule'
import type { WidgetSlot } from '../../domain/widgetSlot'
import type { RootState } from '../types'

export const selectLibrary = (state: RootState): Library => state.saved.library

export const selectPresets = (state: RootState): Preset[] =>
    selectLibrary(state).presets

export const selectPreset = (
    state: RootState,
    id: string | undefined,
): Preset | undefined => selectPresets(state).find((preset) => preset.id === id)

export const selectSchedules = (state: RootState): Schedule[] =>
    selectLibrary(state).schedules

export const selectSchedule = (
    state: RootState,
    id: string | undefined,
): Schedule | undefined =>
    selectSchedules(state).find((schedule) => schedule.id === id)

export const selectGeoHome = (state: RootState): GeoHome | null =>
    selectLibrary(state).geoHome

export const selectProfiles = (state: RootState): GeoProfile[] =>
    selectLibrary(state).geoProfiles

export const selectWidgetSlots = (state: RootState): WidgetSlot[] =>
    selectLibrary(state).widgetSlots
