import {
    AppError,
    errorCodeOf,
    ignoreAppErrors,
    type ErrorCode,
} from '../../../domain/common/appError'
import { asRestored } from '../../../domain/effects/pendingRestore'
import type { Product } from '../../../domain/effects/product'
import { waitForState } from '../../core/async/predicates'
import { refreshHome } from '../../core/home/refresh'
import { selectAreCommandsSettled } from '../../core/home/selectors'
import { setLightEffect } from '../../core/lights/lightEffects'
import type { AppThunk } from '../../types'
import { effectTuned } from './effectsSlice'
import { recordRestores } from './pendingRestores'
import { restoreLights } from './restore'
import { waitForRestoreScene } from './restoreScenes'
import {
    selectEffectGroup,
    selectEffectLights,
    selectIsOwned,
    selectLiveSession,
    selectPendingRestores,
    selectSession,
} from './selectors'
import {
    sessionEnded,
    sessionPrepared,
    sessionStarted,
    sessionStopped,
    startFailed,
} from './sessionSlice'

export function startEffect(effect: Product): AppThunk {
    return async (dispatch, getState, { services, mutexes }) => {
        try {
            if (services.billing === null || !selectIsOwned(getState(), effect))
                throw new AppError('notOwned')
            // Asked first: on Android the prompt counts as leaving the app, which stops an effect.
            if (
                effect === 'music' &&
                !(await services.microphone.requestAccess())
            )
                throw new AppError('noMicrophone')

            await mutexes.effects.run(async () => {
                await dispatch(endSession(null))
                await dispatch(beginSession(effect))
            })
        } catch (error) {
            dispatch(startFailed({ effect, errorCode: errorCodeOf(error) }))
            throw error
        }
    }
}

/** Stops the frames at once, then restores the lights. */
export function stopEffect(interruption: ErrorCode | null = null): AppThunk {
    return (dispatch, _getState, { mutexes }) => {
        dispatch(sessionStopped(interruption))
        return mutexes.effects.run(() => dispatch(endSession(interruption)))
    }
}

/** Stops the effect, if one is live. A restore that fails shows in the state. */
export function interruptEffect(errorCode: ErrorCode | null): AppThunk<void> {
    return (dispatch, getState) => {
        if (selectLiveSession(getState()))
            void dispatch(stopEffect(errorCode)).catch(ignoreAppErrors)
    }
}

export function retryRestore(): AppThunk {
    return (dispatch, _getState, { mutexes }) =>
        mutexes.effects.coalesce(() => dispatch(restoreLights()))
}

function endSession(errorCode: ErrorCode | null): AppThunk {
    return async (dispatch, getState) => {
        dispatch(sessionStopped(errorCode))
        if (selectSession(getState())?.phase === 'stopped')
            await dispatch(restoreLights())
    }
}

function beginSession(effect: Product): AppThunk {
    return async (dispatch, getState, { services, persistence }) => {
        await dispatch(refreshHome())
        // A light's own effect would hide the frames.
        const lightIds = selectEffectLights(getState(), effect).map(
            ({ id }) => id,
        )
        await dispatch(setLightEffect({ lightIds, groupIds: [] }, null)).catch(
            ignoreAppErrors,
        )
        // A command that ended later would count as the owner's change to the effect's lights.
        await dispatch(waitForState(selectAreCommandsSettled))
        const state = getState()
        const lights = selectEffectLights(state, effect).map((light) =>
            asRestored(light, selectPendingRestores(state)[light.id]),
        )
        if (lights.length === 0) throw new AppError('noLights')

        // The default group can change while the effect plays, so it is saved as the chosen one.
        const group = selectEffectGroup(state, effect)
        if (group)
            dispatch(effectTuned({ effect, change: { groupId: group.id } }))
        const id = services.newUuid()
        dispatch(sessionPrepared({ id, effect, lights }))
        try {
            const sceneId = await dispatch(waitForRestoreScene(id))
            if (!services.lifecycle.isInForeground()) {
                dispatch(sessionEnded())
                return
            }
            dispatch(recordRestores())
            await persistence.flush()
            dispatch(sessionStarted(sceneId))
        } catch (error) {
            dispatch(sessionEnded())
            throw error
        }
    }
}
