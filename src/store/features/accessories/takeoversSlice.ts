import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit'
import { isEqual, mapValues, omit } from 'es-toolkit'
import {
    hasStoredSetup,
    NEW_TAKEOVER,
    type Takeover,
} from '../../../domain/accessories/otherSetups'
import { bridgeLeft, replacementUndone } from '../../core/userData/actions'

const initialState: Record<string, Takeover> = {}

/** By accessory id. */
export const takeoversSlice = createSlice({
    name: 'takeovers',
    initialState,
    reducers: {
        /** The owner has agreed. The next sync does the work. */
        takeoverRequested(state, { payload: id }: PayloadAction<string>) {
            state[id] = { ...NEW_TAKEOVER, ...state[id], isSilenced: false }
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
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, notGivenBack)
            .addCase(
                replacementUndone,
                (_state, { payload }) => payload.takeovers,
            ),
})

// The phone has the only copy of these set-ups, so they are kept for a return to their
// bridge. They count as silenced: the owner has not agreed to a takeover on the new one.
function notGivenBack(
    takeovers: Record<string, Takeover>,
): Record<string, Takeover> {
    const stored = Object.entries(takeovers).filter(([, takeover]) =>
        hasStoredSetup(takeover),
    )
    return mapValues(Object.fromEntries(stored), (takeover) => ({
        ...takeover,
        isSilenced: true,
    }))
}

export const { takeoverRequested, takeoverUpdated, takeoverEnded } =
    takeoversSlice.actions
