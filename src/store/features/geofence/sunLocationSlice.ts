import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import type { Position } from '../../../domain/time/sun'
import { bridgeLeft, userDataReplaced } from '../../core/userData/actions'

/** The position of a moved home, until the bridge has it too for dusk and dawn. */
export const sunLocationSlice = createSlice({
    name: 'pendingSunLocation',
    initialState: null as Position | null,
    reducers: {
        geoHomeMoved: (_state, { payload }: PayloadAction<Position>) => payload,
        sunLocationSent: () => null,
    },
    extraReducers: (builder) =>
        builder.addMatcher(isAnyOf(bridgeLeft, userDataReplaced), () => null),
})

export const { geoHomeMoved, sunLocationSent } = sunLocationSlice.actions
