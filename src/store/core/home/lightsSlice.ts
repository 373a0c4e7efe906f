import { createSlice } from '@reduxjs/toolkit'
import { omit } from 'es-toolkit'
import type { Lights } from '../../../domain/lights/light'
import { stateAfter } from '../../../domain/lights/lightChange'
import { bridgeLeft, lightRemoved } from '../userData/actions'
import { homeRead } from './actions'
import { commandSettled } from './pendingSlice'

/** What the bridge has confirmed. Null until it has been read once. */
export const lightsSlice = createSlice({
    name: 'lights',
    initialState: null as Lights | null,
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, () => null)
            .addCase(homeRead, (_state, { payload }) => payload.lights)
            .addCase(
                lightRemoved,
                (state, { payload: id }) => state && omit(state, [id]),
            )
            .addCase(commandSettled, (state, { payload }) => {
                if (!payload.succeeded) return
                for (const [id, change] of Object.entries(payload.expected)) {
                    const light = state?.[id]
                    if (light) light.state = stateAfter(light.state, change)
                }
            }),
})
