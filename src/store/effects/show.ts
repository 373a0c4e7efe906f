import { createScene } from '../../bridge/scenes'
import { effectLamps } from '../../domain/effects/lamps'
import type { Light } from '../../domain/light'
import { markOf } from '../../domain/mark'
import { ignoring, ProblemError, type Problem } from '../../domain/problem'
import type { Product } from '../../domain/product'
import { requireBridge } from '../connection/selectors'
import { refreshHome } from '../home/refresh'
import { selectLights } from '../home/selectors'
import { saveEdit } from '../persistence/savedData'
import { itemsClaimed } from '../placements/placementsSlice'
import type { AppThunk } from '../types'
import { effectTuned } from './effectsSlice'
import { asTheyWere, restoreRoom } from './restore'
import { selectEffectGroup, selectIsOwned, selectShow } from './selectors'
import { showEnded, showPrepared, showStarted, showStopped } from './showSlice'

export function startEffect(effect: Product): AppThunk {
    return async (dispatch, getState, { services, turns }) => {
        if (services.billing === null || !selectIsOwned(getState(), effect))
            throw new ProblemError('notOwned')
        // Asked first: on Android the prompt counts as leaving the app, which stops an effect.
        if (effect === 'music' && !(await services.microphone.requestAccess()))
            throw new ProblemError('noMicrophone')

        await turns.take('effects', async () => {
            await dispatch(endShow(null))
            await dispatch(beginShow(effect))
        })
    }
}

/** Stops the frames at once, then gives the room back as it was. */
export function stopEffect(interruption: Problem | null = null): AppThunk {
    return (dispatch, _getState, { turns }) => {
        dispatch(stopFrames(interruption))
        return turns.take('effects', () => dispatch(endShow(interruption)))
    }
}

export function retryRestore(): AppThunk {
    return (dispatch, _getState, { turns }) =>
        turns.take('effects', () => dispatch(restoreRoom()))
}

function stopFrames(problem: Problem | null): AppThunk<void> {
    return (dispatch, _getState, { services }) => {
        dispatch(showStopped({ at: services.clock.now(), problem }))
    }
}

function endShow(problem: Problem | null): AppThunk {
    return (dispatch, _getState, { services }) => {
        dispatch(stopFrames(problem))
        return services.transport.finishInBackground(() =>
            dispatch(restoreRoom()),
        )
    }
}

function beginShow(effect: Product): AppThunk {
    return async (dispatch, getState, { services }) => {
        await dispatch(refreshHome())
        const state = getState()
        const group = selectEffectGroup(state, effect)
        const lamps = effectLamps(selectLights(state), group)
        if (lamps.length === 0) throw new ProblemError('noLights')

        // A suggestion can change while the effect plays, so it now becomes the choice.
        if (group)
            dispatch(effectTuned({ effect, change: { groupId: group.id } }))
        // The bridge may still need the last show's scene. Under one id, it goes with this one's.
        const id = selectShow(state)?.id ?? services.newUuid()
        const { lastIssued } = state.pending
        dispatch(showPrepared({ id, effect, lamps, lastIssued }))
        try {
            const sceneId = await dispatch(storeScene(id, lamps))
            dispatch(
                services.lifecycle.isInForeground()
                    ? showStarted(sceneId)
                    : showEnded(),
            )
        } catch (error) {
            dispatch(showEnded())
            throw error
        }
    }
}

/** Gives null where the bridge cannot store it. */
function storeScene(
    showId: string,
    lamps: Light[],
): AppThunk<Promise<string | null>> {
    return async (dispatch, getState, { bridge }) => {
        // Once the show is forgotten, or the app was killed, the next sync removes what is claimed.
        await dispatch(saveEdit(itemsClaimed([showId])))
        const sceneId = await createScene(bridge, requireBridge(getState()), {
            mark: markOf(showId, 'main'),
            changes: asTheyWere(lamps),
        }).catch(ignoring('scenesFull', 'bridgeTooOld'))
        return sceneId ?? null
    }
}
