import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Bridge } from '../../../domain/connection/bridge'
import { userDataReplaced } from '../userData/actions'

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
        builder.addCase(userDataReplaced, (state, { payload }) => {
            if (state) state.remote = payload.remote
        }),
})

export const { bridgePaired, bridgeUpdated } = bridgeSlice.actions
