import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { omit, pick } from 'es-toolkit'
import type { RunningFade } from '../../../domain/schedules/midFiring'
import { bridgeLeft, userDataReplaced } from '../../core/userData/actions'
import { itemErased } from '../../core/userData/userDataSlice'

/** What the reconciler must remember of a schedule besides its sync record. */
export interface ScheduleRun {
    /** The instant from which its resources were last worked out. */
    plannedAt?: number
    /** How many of its dates the bridge had space for then. */
    maxDates?: number
    /** The fade that was running when the owner edited it. */
    fadeToStop?: RunningFade | null
}

const initialState: Record<string, ScheduleRun> = {}

/** By schedule id. */
export const scheduleRunsSlice = createSlice({
    name: 'scheduleRuns',
    initialState,
    reducers: {
        runUpdated(
            state,
            {
                payload: { id, ...change },
            }: PayloadAction<{ id: string } & ScheduleRun>,
        ) {
            state[id] = { ...state[id], ...change }
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, () => initialState)
            .addCase(itemErased, (state, { payload: id }) => omit(state, [id]))
            .addCase(userDataReplaced, (state, { payload }) =>
                pick(
                    state,
                    payload.userData.schedules.map(({ id }) => id),
                ),
            ),
})

export const { runUpdated } = scheduleRunsSlice.actions
