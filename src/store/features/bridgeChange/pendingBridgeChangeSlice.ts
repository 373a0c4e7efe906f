import { createSlice } from '@reduxjs/toolkit'
import type { Snapshot } from '../../../domain/snapshot/snapshot'
import {
    bridgeLeft,
    userDataReplaced,
    replacementUndone,
} from '../../core/userData/actions'

/** What was on the previous bridge, kept until it has been set up on the new one. */
export const pendingBridgeChangeSlice = createSlice({
    name: 'pendingBridgeChange',
    initialState: null as Snapshot | null,
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, (_state, { payload }) => payload)
            .addCase(userDataReplaced, () => null)
            .addCase(
                replacementUndone,
                (_state, { payload }) => payload.pendingBridgeChange,
            ),
})
