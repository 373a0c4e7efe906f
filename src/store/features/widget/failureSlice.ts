import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { ErrorCode } from '../../../domain/common/appError'

/** Why the last tap on the widget or on a quick action failed. */
export const widgetFailureSlice = createSlice({
    name: 'widgetFailure',
    initialState: null as ErrorCode | null,
    reducers: {
        widgetTapEnded: (
            _state,
            { payload }: PayloadAction<ErrorCode | null>,
        ) => payload,
    },
})

export const { widgetTapEnded } = widgetFailureSlice.actions
