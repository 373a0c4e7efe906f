import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { ConnectionStatus } from '../../../domain/connection/bridge'
import { bridgePaired } from './bridgeSlice'

export const statusSlice = createSlice({
    name: 'status',
    initialState: (): ConnectionStatus => 'connecting',
    reducers: {
        statusChanged: (_state, { payload }: PayloadAction<ConnectionStatus>) =>
            payload,
    },
    extraReducers: (builder) =>
        builder.addCase(bridgePaired, () => 'connecting'),
})

export const { statusChanged } = statusSlice.actions
