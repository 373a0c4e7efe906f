import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { LocationAccess } from '../../services/location'

/** Null until the phone has been asked. */
export const accessSlice = createSlice({
    name: 'locationAccess',
    initialState: null as LocationAccess | null,
    reducers: {
        accessRead: (_state, { payload }: PayloadAction<LocationAccess>) =>
            payload,
    },
})

export const { accessRead } = accessSlice.actions
