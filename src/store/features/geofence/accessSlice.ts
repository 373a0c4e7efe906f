import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { LocationAccess } from '../../../services/location'

/** "unavailable" means that reading the permission or registering the geofence failed. */
export type GeofenceAccess = LocationAccess | 'unavailable'

/** Null until the phone has been asked. */
export const accessSlice = createSlice({
    name: 'locationAccess',
    initialState: null as GeofenceAccess | null,
    reducers: {
        accessRead: (_state, { payload }: PayloadAction<GeofenceAccess>) =>
            payload,
    },
})

export const { accessRead } = accessSlice.actions
