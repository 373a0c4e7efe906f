import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit'
import { isEqual, pick } from 'es-toolkit'
import type {
    AccessoryReading,
    AccessoryState,
} from '../../../domain/accessories/accessory'
import {
    recogniseAccessories,
    type KnownAccessory,
} from '../../../domain/accessories/knownAccessories'
import type { OtherRule } from '../../../domain/accessories/otherSetups'
import { bridgeLeft } from '../userData/actions'

/** The bridge's switches and sensors, as last read. */
interface Accessories {
    known: KnownAccessory[]
    /** By accessory id. They are kept apart, so that a press does not set off a sync. */
    states: Record<string, AccessoryState>
    otherRules: OtherRule[]
}

interface Reading {
    accessories: AccessoryReading[]
    /** Left out where only the sensors were read. */
    otherRules?: OtherRule[]
    at: number
}

const initialState: Accessories = { known: [], states: {}, otherRules: [] }

export const accessoriesSlice = createSlice({
    name: 'accessories',
    initialState,
    reducers: {
        // What has not changed keeps its identity, so that nothing is drawn or stored again.
        accessoriesRead(state, { payload }: PayloadAction<Reading>) {
            const before = original(state)
            const { accessories, otherRules = before.otherRules, at } = payload
            const known = recogniseAccessories(
                before.known,
                accessories.map(({ accessory }) => accessory),
                at,
            )
            const reported = Object.fromEntries(
                accessories.map((each) => [each.accessory.id, each.state]),
            )
            const states = pick(
                { ...before.states, ...reported },
                known.map(({ id }) => id),
            )

            if (!isEqual(known, before.known)) state.known = known
            if (!isEqual(states, before.states)) state.states = states
            if (!isEqual(otherRules, before.otherRules))
                state.otherRules = otherRules
        },
        /** The owner removed it from the bridge. */
        accessoryRemoved(state, { payload }: PayloadAction<string>) {
            state.known = state.known.filter(({ id }) => id !== payload)
        },
    },
    extraReducers: (builder) => builder.addCase(bridgeLeft, () => initialState),
})

export const { accessoriesRead, accessoryRemoved } = accessoriesSlice.actions
