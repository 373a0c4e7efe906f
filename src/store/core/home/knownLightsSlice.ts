import { createSlice } from '@reduxjs/toolkit'
import { omit } from 'es-toolkit'
import type { KnownLights } from '../../../domain/lights/knownLights'
import { cachedLightsLoaded } from '../persistence/actions'
import { bridgeLeft, lightRemoved, userDataReplaced } from '../userData/actions'
import { homeRead } from './actions'

const initialState: KnownLights = {}

/** Which light each id in the user data means, also once the bridge no longer lists it. */
export const knownLightsSlice = createSlice({
    name: 'knownLights',
    initialState,
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, () => initialState)
            .addCase(
                userDataReplaced,
                (_state, { payload }) => payload.knownLights,
            )
            .addCase(lightRemoved, (state, { payload: id }) =>
                omit(state, [id]),
            )
            .addCase(homeRead, (_state, { payload }) => payload.knownLights)
            // Version 1 kept the abilities only in the cache.
            .addCase(cachedLightsLoaded, (state, { payload: cached }) => {
                for (const light of Object.values(state))
                    light.abilities ??= cached[light.id]?.abilities ?? null
            }),
})
