import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { bridgeLeft } from '../../core/userData/actions'

/** What the reconciler must remember of Away besides its sync record. */
interface AwayRun {
    /** The instant from which its resources were last worked out. */
    plannedAt: number
    /** Lights that it may have lit, and that it no longer switches off after an edit. */
    lightIdsToSwitchOff: string[]
}

const initialState: AwayRun = { plannedAt: 0, lightIdsToSwitchOff: [] }

export const awayRunSlice = createSlice({
    name: 'awayRun',
    initialState,
    reducers: {
        awayRunUpdated: (
            state,
            { payload }: PayloadAction<Partial<AwayRun>>,
        ) => ({ ...state, ...payload }),
    },
    extraReducers: (builder) => builder.addCase(bridgeLeft, () => initialState),
})

export const { awayRunUpdated } = awayRunSlice.actions
