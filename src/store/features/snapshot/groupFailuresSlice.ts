import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { ErrorCode } from '../../../domain/common/appError'
import { userDataReplaced } from '../../core/userData/actions'

const initialState: Record<string, ErrorCode> = {}

/** Why a pending group could not be created, by its id. It is not stored, so each start tries again. */
export const groupFailuresSlice = createSlice({
    name: 'groupFailures',
    initialState,
    reducers: {
        groupsFailed(
            state,
            { payload }: PayloadAction<{ ids: string[]; errorCode: ErrorCode }>,
        ) {
            for (const id of payload.ids) state[id] = payload.errorCode
        },
    },
    extraReducers: (builder) =>
        builder.addCase(userDataReplaced, () => initialState),
})

export const { groupsFailed } = groupFailuresSlice.actions
