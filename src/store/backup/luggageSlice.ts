import { createSlice } from '@reduxjs/toolkit'
import type { Belongings } from '../../domain/backup/belongings'
import { bridgeLeft, libraryReplaced, replacementUndone } from './actions'

/** What was on the previous bridge, kept until it has been set up on the new one. */
export const luggageSlice = createSlice({
    name: 'luggage',
    initialState: null as Belongings | null,
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, (_state, { payload }) => payload)
            .addCase(libraryReplaced, () => null)
            .addCase(
                replacementUndone,
                (_state, { payload }) => payload.luggage,
            ),
})
