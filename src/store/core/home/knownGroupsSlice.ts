import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { omit, without } from 'es-toolkit'
import type { Group } from '../../../domain/lights/group'
import {
    presentGroup,
    type KnownGroup,
} from '../../../domain/lights/knownGroups'
import {
    bridgeLeft,
    groupRemoved,
    lightRemoved,
    userDataReplaced,
} from '../userData/actions'
import { homeRead } from './actions'

const initialState: KnownGroup[] = []

/** Which group each id in the user data means, also once the bridge no longer lists it. */
export const knownGroupsSlice = createSlice({
    name: 'knownGroups',
    initialState,
    reducers: {
        groupWritten(state, { payload }: PayloadAction<Group>) {
            const known = state.find(({ group }) => group.id === payload.id)
            if (known) Object.assign(known, { group: payload, absence: null })
            else state.push(presentGroup(payload))
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, () => initialState)
            .addCase(
                userDataReplaced,
                (_state, { payload }) => payload.knownGroups,
            )
            .addCase(homeRead, (_state, { payload }) => payload.knownGroups)
            .addCase(groupRemoved, (state, { payload }) =>
                state.filter(({ group }) => group.id !== payload.id),
            )
            .addCase(lightRemoved, (state, { payload: id }) => {
                for (const known of state) {
                    known.group.lightIds = without(known.group.lightIds, id)
                    known.absentMembers = omit(known.absentMembers, [id])
                }
            }),
})

export const { groupWritten } = knownGroupsSlice.actions
