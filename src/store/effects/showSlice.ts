import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Light } from '../../domain/light'
import { isPassing, type Problem } from '../../domain/problem'
import type { Product } from '../../domain/product'
import { bridgeLeft } from '../backup/actions'

/** One run of an effect. */
export interface Show {
    /** Marks its scene, which stays on the bridge for as long as the store holds the show. */
    id: string
    effect: Product
    /** It is "stopped" until the lamps are restored, then "over" until its scene may go. */
    phase: 'starting' | 'running' | 'stopped' | 'over'
    /** As they were before it began. */
    lamps: Light[]
    /** The scene that restores them in one request, if the bridge had space for it. */
    sceneId: string | null
    /** The last command for each lamp that the show knows of. Any other is a person's. */
    lastIssued: Record<string, string>
    stoppedAt: number | null
}

/** What ended a show against the owner's will, or kept its lamps from being restored. */
export interface Interruption {
    effect: Product
    problem: Problem
}

interface ShowState {
    current: Show | null
    interruption: Interruption | null
}

type Preparation = Pick<Show, 'id' | 'effect' | 'lamps' | 'lastIssued'>

interface Stop {
    at: number
    problem: Problem | null
}

const initialState: ShowState = { current: null, interruption: null }

export function isLive(show: Show | null): boolean {
    return show?.phase === 'starting' || show?.phase === 'running'
}

export const showSlice = createSlice({
    name: 'show',
    initialState,
    reducers: {
        showPrepared: (
            _state,
            { payload }: PayloadAction<Preparation>,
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
        showStopped(state, { payload: { at, problem } }: PayloadAction<Stop>) {
            const { current } = state
            if (!current || !isLive(current)) return
            // One that never ran has changed no lamp.
            current.phase = current.phase === 'running' ? 'stopped' : 'over'
            current.stoppedAt = at
            state.interruption = problem && { effect: current.effect, problem }
        },
        restoreSent(
            { current },
            { payload: tickets }: PayloadAction<Show['lastIssued']>,
        ) {
            if (current) Object.assign(current.lastIssued, tickets)
        },
        restoreFailed(state, { payload: problem }: PayloadAction<Problem>) {
            const { current } = state
            if (!current) return
            state.interruption ??= { effect: current.effect, problem }
            if (!isPassing(problem)) current.phase = 'over'
        },
        showEnded({ current }) {
            if (current) current.phase = 'over'
        },
        showForgotten(state) {
            state.current = null
        },
        interruptionSeen(state) {
            state.interruption = null
        },
    },
    // On another bridge, the same ids are other lamps.
    extraReducers: (builder) => builder.addCase(bridgeLeft, () => initialState),
})

export const {
    showPrepared,
    showStarted,
    showStopped,
    restoreSent,
    restoreFailed,
    showEnded,
    showForgotten,
    interruptionSeen,
} = showSlice.actions
