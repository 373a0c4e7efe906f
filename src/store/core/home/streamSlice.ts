import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import type { V2Events } from '../../../domain/v2/resource'
import { foregroundChanged, networkChanged } from '../async/phoneEvents'

export const streamSlice = createSlice({
    name: 'stream',
    initialState: {
        /** The event stream is open, and all was read after it opened. */
        isOpen: false,
        lastEventAt: null as number | null,
    },
    reducers: {
        streamOpened(state) {
            state.isOpen = true
        },
        streamLost(state) {
            state.isOpen = false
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
                state.isOpen = false
            },
        ),
})

export const { streamOpened, streamLost, eventsReceived } = streamSlice.actions
