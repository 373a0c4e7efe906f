import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import type { OfficialAutomation } from '../../../domain/v2/officialAutomation'
import { bridgePaired } from '../../core/connection/bridgeSlice'
import { bridgeLeft } from '../../core/userData/actions'

const initialState: OfficialAutomation[] = []

/** The official app's automations, as API v2 last told them. */
export const officialAutomationsSlice = createSlice({
    name: 'officialAutomations',
    initialState,
    reducers: {
        officialAutomationsRead: (
            _state,
            { payload }: PayloadAction<OfficialAutomation[]>,
        ) => payload,
    },
    extraReducers: (builder) =>
        builder.addMatcher(
            isAnyOf(bridgeLeft, bridgePaired),
            () => initialState,
        ),
})

export const { officialAutomationsRead } = officialAutomationsSlice.actions
