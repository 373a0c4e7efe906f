import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { ErrorCode } from '../../../domain/common/appError'
import type { LoadErrorCode } from './savedFormat'

export type LoadState = 'loading' | 'slow' | LoadErrorCode | 'loaded'

interface StorageState {
    load: LoadState
    /** Why the last write failed. */
    saveErrorCode: ErrorCode | null
}

const initialState: StorageState = { load: 'loading', saveErrorCode: null }

export const storageSlice = createSlice({
    name: 'storage',
    initialState,
    reducers: {
        loadProgressed(state, { payload }: PayloadAction<LoadState>) {
            // A slow first attempt can end after a second one has succeeded.
            if (state.load !== 'loaded') state.load = payload
        },
        saveEnded(state, { payload }: PayloadAction<ErrorCode | null>) {
            state.saveErrorCode = payload
        },
    },
})

export const { loadProgressed, saveEnded } = storageSlice.actions
