import { createScene } from '../../bridge/scenes'
import { pickLights, type Light, type LightChanges } from '../../domain/light'
import { fitEach } from '../../domain/lightChange'
import { markOf } from '../../domain/mark'
import {
    ignoring,
    isPassing,
    problemOf,
    ProblemError,
    type Problem,
} from '../../domain/problem'
import type { Product } from '../../domain/product'
import { MINUTE } from '../../domain/time'
import { requireBridge } from '../connection/selectors'
import { refreshHome } from '../home/refresh'
import { selectLights } from '../home/selectors'
import { showChanges } from '../lights/showChanges'
import { saveEdit } from '../persistence/savedData'
import { itemsClaimed } from '../placements/placementsSlice'
import type { AppThunk } from '../types'
import {
    selectEffectGroup,
    selectIsOwned,
    selectShow,
    selectUntouchedLamps,
} from './selectors'
import { showEnded, showPrepared, showStarted, showStopped } from './showSlice'

/** After this, the room has moved on, and restoring it would be a surprise. */
const RESTORE_WINDOW_MS = 10 * MINUTE

export function startEffect(effect: Product): AppThunk {
    return async (dispatch, getState, { services, turns }) => {
        if (!selectIsOwned(getState(), effect))
            throw new ProblemError('notOwned')
        // Asked first: on Android the prompt counts as leaving the app, which stops an effect.
        if (effect === 'music' && !(await services.microphone.requestAccess()))
            throw new ProblemError('noMicrophone')

        await turns.take('effects', async () => {
            dispatch(
                showStopped({ at: services.clock.now(), interruption: null }),
            )
            await dispatch(restoreRoom())
            await dispatch(beginShow(effect))
        })
    }
}

/** Stops the frames at once, then gives the room back as it was. */
export function stopEffect(interruption: Problem | null = null): AppThunk {
    return (dispatch, _getState, { services, turns }) => {
        dispatch(showStopped({ at: services.clock.now(), interruption }))
        return services.transport.finishInBackground(() =>
            turns.take('effects', () => dispatch(restoreRoom())),
        )
    }
}

function beginShow(effect: Product): AppThunk {
    return async (dispatch, getState, { services, bridge }) => {
        await dispatch(refreshHome())
        const state = getState()
        const members = pickLights(
            selectLights(state),
            selectEffectGroup(state, effect)?.lightIds ?? [],
        )
        const lamps = members.filter(
            ({ reachable, abilities }) => reachable && abilities.dims,
        )
        if (lamps.length === 0) throw new ProblemError('noLights')

        const id = services.newUuid()
        dispatch(
            showPrepared({
                id,
                effect,
                lamps,
                lastIssued: state.pending.lastIssued,
            }),
        )
        try {
            // Once the show is over, or the app was killed, the next sync removes what is claimed.
            await dispatch(saveEdit(itemsClaimed([id])))
            const scene = {
                mark: markOf(id, 'main'),
                changes: asTheyWere(lamps),
            }
            const sceneId = await createScene(
                bridge,
                requireBridge(state),
                scene,
            ).catch(ignoring('scenesFull', 'bridgeTooOld'))
            dispatch(showStarted(sceneId ?? null))
        } catch (error) {
            dispatch(showEnded())
            throw error
        }
    }
}

function restoreRoom(): AppThunk {
    return async (dispatch, getState) => {
        const show = selectShow(getState())
        if (!show?.stoppedAt) return

        const lamps = selectUntouchedLamps(getState(), show)
        const sceneId = lamps.length === show.lamps.length ? show.sceneId : null
        try {
            await dispatch(
                showChanges(
                    asTheyWere(lamps),
                    sceneId,
                    show.stoppedAt + RESTORE_WINDOW_MS,
                ),
            ).catch(ignoring('tooLate'))
        } catch (error) {
            // After a passing problem the show is kept, to be restored when the bridge is back.
            if (!isPassing(problemOf(error))) dispatch(showEnded())
            throw error
        }
        dispatch(showEnded())
    }
}

function asTheyWere(lamps: Light[]): LightChanges {
    return fitEach(lamps, ({ state }) => state)
}
