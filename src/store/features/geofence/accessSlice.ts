import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { LocationAccess } from '../../../services/location'

/** "unavailable": the phone failed to tell its access, or to watch the fence. */
export type FenceAccess = LocationAccess | 'unavailable'

/** Null until the phone has been asked. */
export const accessSlice = createSlice({
    name: 'locationAccess',
    initialState: null as FenceAccess | null,
    reducers: {
        accessRead: (_state, { payload }: PayloadAction<FenceAccess>) =>
            payload,
    },
})

export const { accessRead } = accessSlice.actions
