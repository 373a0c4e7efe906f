import { createSlice } from '@reduxjs/toolkit'
import { omit } from 'es-toolkit'
import type { LightIdentity } from '../../domain/light'
import { bridgeLeft } from '../backup/actions'
import { homeRead, lightRemoved } from '../home/actions'

const initialState: Record<string, LightIdentity> = {}

/** Which lamp each id in the library means, also once the bridge no longer lists it. */
export const knownLightsSlice = createSlice({
    name: 'knownLights',
    initialState,
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, () => initialState)
            .addCase(lightRemoved, (state, { payload: id }) =>
                omit(state, [id]),
            )
            .addCase(homeRead, (state, { payload }) => {
                for (const { id, name, uniqueId } of Object.values(
                    payload.lights,
                )) {
                    if (
                        state[id]?.name !== name ||
                        state[id].uniqueId !== uniqueId
                    )
                        state[id] = { id, name, uniqueId }
                }
            }),
})
