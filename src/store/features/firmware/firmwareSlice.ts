import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Firmware } from '../../../domain/firmware/firmware'
import { bridgeLeft } from '../../core/userData/actions'

interface FirmwareState {
    /** Null until it has been read. */
    current: Firmware | null
    /** The bridge installs its own update, and so will restart. */
    isBridgeUpdating: boolean
}

const initialState: FirmwareState = { current: null, isBridgeUpdating: false }

export const firmwareSlice = createSlice({
    name: 'firmware',
    initialState,
    reducers: {
        firmwareRead(state, { payload }: PayloadAction<Firmware>) {
            state.current = payload
            if (payload.bridge.state === 'upToDate')
                state.isBridgeUpdating = false
        },
        bridgeUpdateStarted(state) {
            state.isBridgeUpdating = true
        },
        bridgeUpdateEnded(state) {
            state.isBridgeUpdating = false
        },
    },
    extraReducers: (builder) => builder.addCase(bridgeLeft, () => initialState),
})

export const { firmwareRead, bridgeUpdateStarted, bridgeUpdateEnded } =
    firmwareSlice.actions
