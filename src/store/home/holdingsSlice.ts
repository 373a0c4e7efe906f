import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { isEqual } from 'es-toolkit'
import type { Trigger } from '../../domain/cue'
import type { HomeClock } from '../../domain/homeTime'
import { ownerMark, ownerOf } from '../../domain/mark'
import type { Scene } from '../../domain/scene'
import type { Daylight } from '../../domain/sun'
import { bridgeLeft } from '../backup/actions'
import { scheduleErased } from '../placements/placementsSlice'

/** The bridge tells its time in whole seconds, so two readings of the skew never quite agree. */
const SKEW_NOISE_MS = 2000

/** What the bridge holds besides lights and groups. It changes rarely. */
export interface Holdings {
    clock: HomeClock
    scenes: Scene[]
    triggers: Trigger[]
    daylight: Daylight | null
}

export const holdingsSlice = createSlice({
    name: 'holdings',
    initialState: null as Holdings | null,
    reducers: {
        // What has not changed keeps its identity, so that nothing is drawn or stored again.
        holdingsRead(state, { payload }: PayloadAction<Holdings>) {
            const { clock, scenes, triggers, daylight } = payload
            const held = state ?? { ...payload, clock: { ...clock, skewMs: 0 } }
            if (Math.abs(held.clock.skewMs - clock.skewMs) > SKEW_NOISE_MS)
                held.clock.skewMs = clock.skewMs
            if (!isEqual(held.clock.zone, clock.zone))
                held.clock.zone = clock.zone
            if (!isEqual(held.scenes, scenes)) held.scenes = scenes
            if (!isEqual(held.triggers, triggers)) held.triggers = triggers
            if (!isEqual(held.daylight, daylight)) held.daylight = daylight
            return held
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(bridgeLeft, () => null)
            // Until the next reading, its triggers would be listed as someone else's.
            .addCase(scheduleErased, (state, { payload }) => {
                if (state === null) return
                state.triggers = state.triggers.filter(
                    (trigger) => ownerOf(trigger) !== ownerMark(payload),
                )
            }),
})

export const { holdingsRead } = holdingsSlice.actions
