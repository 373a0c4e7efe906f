import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import type { V2Events } from '../../../domain/v2/resource'
import { foregroundChanged, networkChanged } from '../async/phoneEvents'

export const streamSlice = createSlice({
    name: 'stream',
    initialState: {
        /** The event stream is open, and all was read after it opened. */
        isLive: false,
        lastEventAt: null as number | null,
    },
    reducers: {
        streamOpened(state) {
            state.isLive = true
        },
        streamLost(state) {
            state.isLive = false
        },
        eventsReceived(
            state,
            { payload }: PayloadAction<V2Events & { at: number }>,
        ) {
            state.lastEventAt = payload.at
        },
    },
    extraReducers: (builder) =>
        builder.addMatcher(
            isAnyOf(foregroundChanged, networkChanged),
            (state) => {
                state.isLive = false
            },
        ),
})

export const { streamOpened, streamLost, eventsReceived } = streamSlice.actions
