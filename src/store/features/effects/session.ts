import { AppError, type ErrorCode } from '../../../domain/common/appError'
import { effectLights } from '../../../domain/effects/lights'
import type { Product } from '../../../domain/effects/product'
import { refreshHome } from '../../core/home/refresh'
import { selectLights } from '../../core/home/selectors'
import type { AppThunk } from '../../types'
import { effectTuned } from './effectsSlice'
import { restoreLights } from './restore'
import { waitForRestoreScene } from './restoreScenes'
import { selectEffectGroup, selectIsOwned } from './selectors'
import {
    sessionEnded,
    sessionPrepared,
    sessionStarted,
    sessionStopped,
} from './sessionSlice'

export function startEffect(effect: Product): AppThunk {
    return async (dispatch, getState, { services, mutexes }) => {
        if (services.billing === null || !selectIsOwned(getState(), effect))
            throw new AppError('notOwned')
        // Asked first: on Android the prompt counts as leaving the app, which stops an effect.
        if (effect === 'music' && !(await services.microphone.requestAccess()))
            throw new AppError('noMicrophone')

        await mutexes.effects.run(async () => {
            await dispatch(endSession(null))
            await dispatch(beginSession(effect))
        })
    }
}

/** Stops the frames at once, then restores the lights. */
export function stopEffect(interruption: ErrorCode | null = null): AppThunk {
    return (dispatch, _getState, { mutexes }) => {
        dispatch(stopFrames(interruption))
        return mutexes.effects.run(() => dispatch(endSession(interruption)))
    }
}

export function retryRestore(): AppThunk {
    return (dispatch, _getState, { mutexes }) =>
        mutexes.effects.run(() => dispatch(restoreLights()))
}

function stopFrames(errorCode: ErrorCode | null): AppThunk<void> {
    return (dispatch, _getState, { services }) => {
        dispatch(sessionStopped({ at: services.clock.now(), errorCode }))
    }
}

function endSession(errorCode: ErrorCode | null): AppThunk {
    return (dispatch, _getState, { services }) => {
        dispatch(stopFrames(errorCode))
        return services.lifecycle.finishInBackground(() =>
            dispatch(restoreLights()),
        )
    }
}

function beginSession(effect: Product): AppThunk {
    return async (dispatch, getState, { services }) => {
        await dispatch(refreshHome())
        const state = getState()
        const group = selectEffectGroup(state, effect)
        const lights = effectLights(selectLights(state), group)
        if (lights.length === 0) throw new AppError('noLights')

        // The default group can change while the effect plays, so it is saved as the chosen one.
        if (group)
            dispatch(effectTuned({ effect, change: { groupId: group.id } }))
        const id = services.newUuid()
        const { lastIssued } = state.pending
        dispatch(sessionPrepared({ id, effect, lights, lastIssued }))
        try {
            const sceneId = await dispatch(waitForRestoreScene(id))
            dispatch(
                services.lifecycle.isInForeground()
                    ? sessionStarted(sceneId)
                    : sessionEnded(),
            )
        } catch (error) {
            dispatch(sessionEnded())
            throw error
        }
    }
}
