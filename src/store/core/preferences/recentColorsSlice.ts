import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit'
import {
    withRecentColor,
    type RecentColor,
} from '../../../domain/lights/recentColors'

const initialState: RecentColor[] = []

export const recentColorsSlice = createSlice({
    name: 'recentColors',
    initialState,
    reducers: {
        colorUsed: (state, { payload }: PayloadAction<RecentColor>) =>
            withRecentColor(current(state), payload),
    },
})

export const { colorUsed } = recentColorsSlice.actions
