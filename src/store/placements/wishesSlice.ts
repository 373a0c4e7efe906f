import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { union } from 'es-toolkit'

/** No bridge holds more scenes. */
const MAX_WISHES = 200

const initialState: string[] = []

/** The presets that had to go light by light, the latest first. Where space is short, they get scenes first. */
export const wishesSlice = createSlice({
    name: 'sceneWishes',
    initialState,
    reducers: {
        sceneWished: (state, { payload: presetId }: PayloadAction<string>) =>
            union([presetId], state).slice(0, MAX_WISHES),
    },
})

export const { sceneWished } = wishesSlice.actions
