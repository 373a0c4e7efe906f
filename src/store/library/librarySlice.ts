import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit'
import type { GeoHome, GeoProfile } from '../../domain/geofence'
import { EMPTY_LIBRARY } from '../../domain/library'
import type { Preset } from '../../domain/preset'
import {
    withoutGroup,
    withoutLights,
    withoutPreset,
} from '../../domain/references'
import type { Schedule } from '../../domain/schedule'
import type { WidgetSlot } from '../../domain/widgetSlot'
import {
    bridgeLeft,
    libraryReplaced,
    replacementUndone,
} from '../backup/actions'
import { groupRemoved, homeRead, lightRemoved } from '../home/actions'
import { scheduleErased } from '../placements/placementsSlice'
import { upsert } from '../upsert'

export const librarySlice = createSlice({
    name: 'library',
    initialState: EMPTY_LIBRARY,
    reducers: {
        presetSaved(state, { payload }: PayloadAction<Preset>) {
            upsert(state.presets, payload)
        },
        presetDeleted: (state, { payload }: PayloadAction<Preset>) =>
            withoutPreset(current(state), payload),
        scheduleSaved(state, { payload }: PayloadAction<Schedule>) {
            upsert(state.schedules, payload)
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
            .addCase(bridgeLeft, () => EMPTY_LIBRARY)
            .addCase(libraryReplaced, (_state, { payload }) => payload.library)
            .addCase(
                replacementUndone,
                (_state, { payload }) => payload.library,
            )
            .addCase(groupRemoved, (state, { payload }) =>
                withoutGroup(current(state), payload),
            )
            .addCase(lightRemoved, (state, { payload }) =>
                withoutLights(current(state), [payload]),
            )
            .addCase(
                homeRead,
                (state, { payload: { goneGroups, reusedLightIds } }) => {
                    const library = goneGroups.reduce(
                        (rest, group) => withoutGroup(rest, group),
                        current(state),
                    )
                    return reusedLightIds.length > 0
                        ? withoutLights(library, reusedLightIds)
                        : library
                },
            )
            // A deleted schedule stays in the list until the bridge is rid of it.
            .addCase(scheduleErased, (state, { payload }) => {
                state.schedules = state.schedules.filter(
                    ({ id }) => id !== payload,
                )
            }),
})

export const {
    presetSaved,
    presetDeleted,
    scheduleSaved,
    geoHomeSaved,
    profileSaved,
    profileMoved,
    profileDeleted,
    widgetSlotsSaved,
} = librarySlice.actions
