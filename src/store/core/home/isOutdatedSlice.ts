import { createSlice, isAnyOf } from '@reduxjs/toolkit'
import { statusChanged } from '../connection/statusSlice'
import { pollSucceeded } from './actions'

/** Whether the lights have gone unread for too long, although the app is polling. */
export const isOutdatedSlice = createSlice({
    name: 'isOutdated',
    initialState: false,
    reducers: { readingExpired: () => true },
    extraReducers: (builder) =>
        builder.addMatcher(isAnyOf(pollSucceeded, statusChanged), () => false),
})

export const { readingExpired } = isOutdatedSlice.actions
