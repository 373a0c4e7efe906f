import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { ErrorCode } from '../../../domain/common/appError'
import { restoreChanges } from '../../../domain/effects/lights'
import type { Product } from '../../../domain/effects/product'
import type { Light, LightChanges } from '../../../domain/lights/light'
import { bridgeLeft } from '../../core/userData/actions'

/** One run of an effect. */
export interface EffectSession {
    id: string
    effect: Product
    /** It is "stopped" until the first attempt to restore the lights has ended, and then "over". */
    phase: 'starting' | 'running' | 'stopped' | 'over'
    /** The lights, with their states from before the session. */
    lights: Light[]
    /** The scene that restores them in one request, if the bridge had space for it. */
    sceneId: string | null
}

export interface EffectError {
    effect: Product
    errorCode: ErrorCode
}

export interface RestoreScene {
    /** The id of its session. */
    id: string
    changes: LightChanges
}

interface SessionState {
    /** These stay on the bridge for a while after their session. */
    restoreScenes: RestoreScene[]
    current: EffectSession | null
    /** The brightness that the owner has given lights of the current session, by light id. */
    dimmedTo: Record<string, number>
    /** What ended a session, or kept its lights from being restored. */
    interruption: EffectError | null
    startError: EffectError | null
}

type Preparation = Pick<EffectSession, 'id' | 'effect' | 'lights'>

const initialState: SessionState = {
    restoreScenes: [],
    current: null,
    dimmedTo: {},
    interruption: null,
    startError: null,
}

export function isLive(session: EffectSession | null): boolean {
    return session?.phase === 'starting' || session?.phase === 'running'
}

export const sessionSlice = createSlice({
    name: 'effectSession',
    initialState,
    reducers: {
        sessionPrepared: (
            { restoreScenes },
            { payload }: PayloadAction<Preparation>,
        ): SessionState => ({
            ...initialState,
            restoreScenes: [
                ...restoreScenes,
                { id: payload.id, changes: restoreChanges(payload.lights) },
            ],
            current: { ...payload, phase: 'starting', sceneId: null },
        }),
        sessionStarted(
            { current },
            { payload: sceneId }: PayloadAction<string | null>,
        ) {
            if (current?.phase !== 'starting') return
            current.phase = 'running'
            current.sceneId = sceneId
        },
        sessionStopped(
            state,
            { payload: errorCode }: PayloadAction<ErrorCode | null>,
        ) {
            const { current } = state
            if (!current || !isLive(current)) return
            // A session that never ran has no lights to restore.
            current.phase = current.phase === 'running' ? 'stopped' : 'over'
            state.interruption = errorCode && {
                effect: current.effect,
                errorCode,
            }
        },
        sessionDimmed(
            { dimmedTo },
            { payload }: PayloadAction<{ lightIds: string[]; bri: number }>,
        ) {
            for (const id of payload.lightIds) dimmedTo[id] = payload.bri
        },
        restoreFailed(state, { payload: errorCode }: PayloadAction<ErrorCode>) {
            const { current } = state
            if (current?.phase !== 'stopped') return
            state.interruption ??= { effect: current.effect, errorCode }
        },
        sessionEnded({ current }) {
            if (current) current.phase = 'over'
        },
        restoreSceneReleased(state, { payload: id }: PayloadAction<string>) {
            state.restoreScenes = state.restoreScenes.filter(
                (scene) => scene.id !== id,
            )
            if (state.current?.id === id) state.current = null
        },
        interruptionSeen(state) {
            state.interruption = null
        },
        startFailed(state, { payload }: PayloadAction<EffectError>) {
            state.startError = payload
        },
        startErrorCleared(state) {
            state.startError = null
        },
    },
    // On another bridge, the same ids are other lights.
    extraReducers: (builder) => builder.addCase(bridgeLeft, () => initialState),
})

export const {
    sessionPrepared,
    sessionStarted,
    sessionStopped,
    sessionDimmed,
    restoreFailed,
    sessionEnded,
    restoreSceneReleased,
    interruptionSeen,
    startFailed,
    startErrorCleared,
} = sessionSlice.actions
