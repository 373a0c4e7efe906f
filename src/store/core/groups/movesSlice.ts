import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { bridgeLeft } from '../userData/actions'

/** Lights that are being taken out of a room in order to join another. */
export interface Move {
    fromGroupId: string
    lightIds: string[]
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
        movesEnded: () => [],
    },
    extraReducers: (builder) => builder.addCase(bridgeLeft, () => initialState),
})

export const { movesBegun, movesEnded } = movesSlice.actions
