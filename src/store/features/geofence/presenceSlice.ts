import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import type { Activity } from '../../../domain/geofence/activity'
import type { RegionSide } from '../../../services/location'
import { userDataReplaced } from '../../core/userData/actions'
import { geoHomeSaved } from '../../core/userData/userDataSlice'

export const MAX_ACTIVITY = 50

/** "drift" is outside the geofence by the phone's position, but still on the home Wi-Fi. */
export type Side = RegionSide | 'drift'

interface Presence {
    /**
     * Which side of the geofence the phone is on. While it is null, a report sets it and
     * triggers nothing.
     */
    side: Side | null
    /** The time of the last crossing that was not ignored. */
    lastCrossedAt: number | null
    /** The newest first. */
    activity: Activity[]
}

const initialState: Presence = { side: null, lastCrossedAt: null, activity: [] }

function forgetSide(state: Presence): void {
    state.side = null
    state.lastCrossedAt = null
}

export const presenceSlice = createSlice({
    name: 'presence',
    initialState,
    reducers: {
        sideSet(state, { payload }: PayloadAction<Side>) {
            state.side = payload
        },
        geofenceCrossed(state, { payload: at }: PayloadAction<number>) {
            state.lastCrossedAt = at
        },
        sideForgotten: forgetSide,
        activityLogged(state, { payload }: PayloadAction<Activity>) {
            state.activity = [payload, ...state.activity].slice(0, MAX_ACTIVITY)
        },
    },
    extraReducers: (builder) =>
        builder.addMatcher(isAnyOf(geoHomeSaved, userDataReplaced), forgetSide),
})

export const { sideSet, geofenceCrossed, sideForgotten, activityLogged } =
    presenceSlice.actions
