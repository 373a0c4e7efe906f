import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Bridge } from '../../domain/bridge'
import { libraryReplaced, replacementUndone } from '../backup/actions'

export const bridgeSlice = createSlice({
    name: 'bridge',
    initialState: null as Bridge | null,
    reducers: {
        bridgePaired: (_state, { payload }: PayloadAction<Bridge>) => payload,
        bridgeUpdated(
            state,
            { payload }: PayloadAction<Partial<Omit<Bridge, 'id' | 'pin'>>>,
        ) {
            if (state) Object.assign(state, payload)
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(libraryReplaced, (state, { payload }) => {
                if (state) state.remote = payload.remote
            })
            .addCase(
                replacementUndone,
                (_state, { payload }) => payload.bridge,
            ),
})

export const { bridgePaired, bridgeUpdated } = bridgeSlice.actions
