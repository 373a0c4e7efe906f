import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { union } from 'es-toolkit'

/** The number of scenes that a bridge can hold. */
const MAX_RECENT = 200

const initialState: string[] = []

/**
 * The presets that were applied without a scene, the latest first. They get scenes first
 * when space is short.
 */
export const recentPresetsSlice = createSlice({
    name: 'recentPresetIds',
    initialState,
    reducers: {
        presetAppliedWithoutScene: (
            state,
            { payload: id }: PayloadAction<string>,
        ) => union([id], state).slice(0, MAX_RECENT),
    },
})

export const { presetAppliedWithoutScene } = recentPresetsSlice.actions
