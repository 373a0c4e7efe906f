import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Problem } from '../../domain/problem'

/** Why the last tap on the widget or on a quick action failed. */
export const widgetFailureSlice = createSlice({
    name: 'widgetFailure',
    initialState: null as Problem | null,
    reducers: {
        widgetTapEnded: (_state, { payload }: PayloadAction<Problem | null>) =>
            payload,
    },
})

export const { widgetTapEnded } = widgetFailureSlice.actions
