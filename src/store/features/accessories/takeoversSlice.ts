import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit'
import { isEqual, omit } from 'es-toolkit'
import type { Takeover } from '../../../domain/accessories/otherSetups'

const initialState: Record<string, Takeover> = {}

/** By accessory id. */
export const takeoversSlice = createSlice({
    name: 'takeovers',
    initialState,
    reducers: {
        /** The owner has agreed. The next sync does the work. */
        takeoverRequested(
            state,
            {
                payload: { id, bridgeId },
            }: PayloadAction<{ id: string; bridgeId: string }>,
        ) {
            state[id] = {
                rules: [],
                behaviors: [],
                ...state[id],
                bridgeId,
                isSilenced: false,
            }
        },
        takeoverUpdated(
            state,
            {
                payload: { id, ...takeover },
            }: PayloadAction<Takeover & { id: string }>,
        ) {
            // Any change sets off a sync, so an attempt that fails must not look like one.
            if (!isEqual(original(state)[id], takeover)) state[id] = takeover
        },
        takeoverEnded: (state, { payload: id }: PayloadAction<string>) =>
            omit(state, [id]),
    },
})

export const { takeoverRequested, takeoverUpdated, takeoverEnded } =
    takeoversSlice.actions
