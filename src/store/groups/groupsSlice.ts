import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Group } from '../../domain/group'
import { bridgeLeft } from '../backup/actions'
import { groupRemoved, homeRead } from '../home/actions'
import { upsert } from '../upsert'

const initialState: Group[] = []

/** The bridge's groups. They are saved, not cached, because the library refers to their ids. */
export const groupsSlice = createSlice({
    name: 'groups',
    initialState,
    reducers: {
        groupWritten(state, { payload }: PayloadAction<Group>) {
            upsert(state, payload)
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, () => initialState)
            .addCase(homeRead, (_state, { payload }) => payload.groups)
            .addCase(groupRemoved, (state, { payload }) =>
                state.filter(({ id }) => id !== payload.id),
            ),
})

export const { groupWritten } = groupsSlice.actions
