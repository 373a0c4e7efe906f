import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Problem } from '../../domain/problem'
import type { LoadFault } from './savedFormat'

export type LoadState = 'loading' | 'slow' | LoadFault | 'loaded'

interface StorageState {
    load: LoadState
    /** Why the last write failed. */
    saveProblem: Problem | null
}

const initialState: StorageState = { load: 'loading', saveProblem: null }

export const storageSlice = createSlice({
    name: 'storage',
    initialState,
    reducers: {
        loadProgressed(state, { payload }: PayloadAction<LoadState>) {
            // A slow first attempt can end after a second one has succeeded.
            if (state.load !== 'loaded') state.load = payload
        },
        saveEnded(state, { payload }: PayloadAction<Problem | null>) {
            state.saveProblem = payload
        },
    },
})

export const { loadProgressed, saveEnded } = storageSlice.actions
