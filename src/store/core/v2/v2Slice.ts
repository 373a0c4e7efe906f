import {
    createSlice,
    isAnyOf,
    original,
    type PayloadAction,
} from '@reduxjs/toolkit'
import { isEqual, keyBy, omit, remove } from 'es-toolkit'
import type {
    V2Patch,
    V2Resource,
    V2Resources,
} from '../../../domain/v2/resource'
import { bridgePaired } from '../connection/bridgeSlice'
import { commandsIssued, commandsSettled } from '../home/pendingCommandsSlice'
import { eventsReceived } from '../home/streamSlice'
import { bridgeLeft } from '../userData/actions'

interface V2State {
    /** What the bridge has told. Empty where API v2 is absent or fails. */
    resources: V2Resources
    /** The owner's latest changes, oldest first. They are shown until the bridge has had time to tell of them. */
    patches: { commandId: string; patch: V2Patch }[]
}

const initialState: V2State = { resources: {}, patches: [] }

const byId = (resources: V2Resource[]): V2Resources =>
    keyBy(resources, ({ id }) => id)

function dropPatch({ patches }: V2State, id: string): void {
    remove(patches, ({ commandId }) => commandId === id)
}

export const v2Slice = createSlice({
    name: 'v2',
    initialState,
    reducers: {
        v2Read(state, { payload }: PayloadAction<V2Resource[]>) {
            state.resources = byId(payload)
        },
        v2LightsRead(state, { payload }: PayloadAction<V2Resource[]>) {
            Object.assign(state.resources, byId(payload))
        },
        v2Lost: () => initialState,
        patchExpired(state, { payload: commandId }: PayloadAction<string>) {
            dropPatch(state, commandId)
        },
    },
    extraReducers: (builder) =>
        builder
            // Most events change only a light's state, which is not kept here.
            .addCase(eventsReceived, (state, { payload }) => {
                const { resources } = original(state)
                const changed = payload.changed.filter(
                    (resource) => !isEqual(resource, resources[resource.id]),
                )
                if (changed.length > 0 || payload.deletedIds.length > 0)
                    state.resources = omit(
                        { ...resources, ...byId(changed) },
                        payload.deletedIds,
                    )
            })
            .addCase(commandsIssued, ({ patches }, { payload }) => {
                for (const { commandId, patch } of payload) {
                    if (patch) patches.push({ commandId, patch })
                }
            })
            .addCase(commandsSettled, (state, { payload }) => {
                for (const { commandId, patch, succeeded } of payload) {
                    if (patch && !succeeded) dropPatch(state, commandId)
                }
            })
            .addMatcher(isAnyOf(bridgeLeft, bridgePaired), () => initialState),
})

export const { v2Read, v2LightsRead, v2Lost, patchExpired } = v2Slice.actions
