import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Light } from '../../domain/light'
import type { Problem } from '../../domain/problem'
import type { Product } from '../../domain/product'

/** One run of an effect. */
export interface Show {
    /** Marks its scene on the bridge. */
    id: string
    effect: Product
    /** "stopped" lasts until the lamps are restored. */
    phase: 'starting' | 'running' | 'stopped'
    /** As they were before it began. */
    lamps: Light[]
    /** The scene that restores them in one request, if the bridge had space for it. */
    sceneId: string | null
    /** The last command that each lamp had been given before it began. */
    lastIssued: Record<string, string>
    stoppedAt: number | null
}

interface ShowState {
    current: Show | null
    /** What ended the last one against the owner's will. */
    interruption: Problem | null
}

const initialState: ShowState = { current: null, interruption: null }

export const showSlice = createSlice({
    name: 'show',
    initialState,
    reducers: {
        showPrepared: (
            _state,
            {
                payload,
            }: PayloadAction<
                Pick<Show, 'id' | 'effect' | 'lamps' | 'lastIssued'>
            >,
        ): ShowState => ({
            current: {
                ...payload,
                phase: 'starting',
                sceneId: null,
                stoppedAt: null,
            },
            interruption: null,
        }),
        showStarted(
            { current },
            { payload: sceneId }: PayloadAction<string | null>,
        ) {
            if (current?.phase !== 'starting') return
            current.phase = 'running'
            current.sceneId = sceneId
        },
        showStopped(
            state,
            {
                payload,
            }: PayloadAction<{ at: number; interruption: Problem | null }>,
        ) {
            if (!state.current || state.current.phase === 'stopped') return
            state.current.phase = 'stopped'
            state.current.stoppedAt = payload.at
            state.interruption = payload.interruption
        },
        showEnded(state) {
            state.current = null
        },
    },
})

export const { showPrepared, showStarted, showStopped, showEnded } =
    showSlice.actions
