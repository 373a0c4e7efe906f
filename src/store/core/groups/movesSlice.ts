import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { bridgeLeft } from '../userData/actions'
import type { SceneCopy } from './sceneCopies'

/** Lights that are being taken out of a room in order to join another. */
export interface Move {
    id: string
    fromGroupId: string
    lightIds: string[]
    scenes: SceneCopy[]
    /** Set if a room is made for these lights. Not its id, since the reply with that may be lost. */
    newRoomName: string | null
    /** How often the app has begun to put the lights back. */
    undoAttempts: number
}

const initialState: Move[] = []

export const movesSlice = createSlice({
    name: 'moves',
    initialState,
    reducers: {
        movesBegun: (state, { payload }: PayloadAction<Move[]>) => [
            ...state,
            ...payload,
        ],
        undoBegun(state, { payload }: PayloadAction<string>) {
            const move = state.find(({ id }) => id === payload)
            if (move) move.undoAttempts += 1
        },
        moveEnded: (state, { payload }: PayloadAction<string>) =>
            state.filter(({ id }) => id !== payload),
    },
    extraReducers: (builder) => builder.addCase(bridgeLeft, () => initialState),
})

export const { movesBegun, undoBegun, moveEnded } = movesSlice.actions
