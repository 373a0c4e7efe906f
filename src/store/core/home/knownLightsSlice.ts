import { createSlice } from '@reduxjs/toolkit'
import { omit } from 'es-toolkit'
import type { KnownLights } from '../../../domain/lights/knownLights'
import { bridgeLeft, lightRemoved } from '../userData/actions'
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
            .addCase(lightRemoved, (state, { payload: id }) =>
                omit(state, [id]),
            )
            .addCase(homeRead, (_state, { payload }) => payload.knownLights),
})
