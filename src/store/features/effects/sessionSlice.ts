import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { isTransient, type ErrorCode } from '../../../domain/common/appError'
import { restoreChanges } from '../../../domain/effects/lights'
import type { Product } from '../../../domain/effects/product'
import type { Light, LightChanges } from '../../../domain/lights/light'
import { bridgeLeft } from '../../core/userData/actions'

/** One run of an effect. */
export interface EffectSession {
    id: string
    effect: Product
    /** It is "stopped" until the lights are restored, and then "over". */
    phase: 'starting' | 'running' | 'stopped' | 'over'
    /** The lights, with their states from before the session. */
    lights: Light[]
    /** The scene that restores them in one request, if the bridge had space for it. */
    sceneId: string | null
    /**
     * The id of each light's last command that the session knows of. Any other id is the
     * owner's command.
     */
    lastIssued: Record<string, string>
    stoppedAt: number | null
}

/** The error that ended a session, or kept its lights from being restored. */
export interface Interruption {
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
    interruption: Interruption | null
}

type Preparation = Pick<
    EffectSession,
    'id' | 'effect' | 'lights' | 'lastIssued'
>

interface Stop {
    at: number
    errorCode: ErrorCode | null
}

const initialState: SessionState = {
    restoreScenes: [],
    current: null,
    interruption: null,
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
            restoreScenes: [
                ...restoreScenes,
                { id: payload.id, changes: restoreChanges(payload.lights) },
            ],
            current: {
                ...payload,
                phase: 'starting',
                sceneId: null,
                stoppedAt: null,
            },
            interruption: null,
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
            { payload: { at, errorCode } }: PayloadAction<Stop>,
        ) {
            const { current } = state
            if (!current || !isLive(current)) return
            // A session that never ran has no lights to restore.
            current.phase = current.phase === 'running' ? 'stopped' : 'over'
            current.stoppedAt = at
            state.interruption = errorCode && {
                effect: current.effect,
                errorCode,
            }
        },
        restoreSent(
            { current },
            { payload: commandIds }: PayloadAction<EffectSession['lastIssued']>,
        ) {
            if (current) Object.assign(current.lastIssued, commandIds)
        },
        restoreFailed(state, { payload: errorCode }: PayloadAction<ErrorCode>) {
            const { current } = state
            if (!current) return
            state.interruption ??= { effect: current.effect, errorCode }
            if (!isTransient(errorCode)) current.phase = 'over'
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
    },
    // On another bridge, the same ids are other lights.
    extraReducers: (builder) => builder.addCase(bridgeLeft, () => initialState),
})

export const {
    sessionPrepared,
    sessionStarted,
    sessionStopped,
    restoreSent,
    restoreFailed,
    sessionEnded,
    restoreSceneReleased,
    interruptionSeen,
} = sessionSlice.actions
