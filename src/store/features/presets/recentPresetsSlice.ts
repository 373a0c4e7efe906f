import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { union } from 'es-toolkit'

/** No bridge holds more scenes. */
const MAX_RECENT = 200

const initialState: string[] = []

/** The presets that had to go light by light, the latest first. Where space is short, they get scenes first. */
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
