import {
    pauseActions,
    resumeAction,
    type PauseLength,
} from '../../../domain/accessories/motionPause'
import type { BridgeAction } from '../../../domain/sync/resource'
import { MINUTE } from '../../../domain/time/time'
import type { Clock } from '../../../services/clock'
import { bridgeNow, selectZone } from '../../core/bridgeResources/calendar'
import { readBridgeResources } from '../../core/bridgeResources/refresh'
import { selectHeld } from '../../core/bridgeResources/selectors'
import type { AppThunk, RootState } from '../../types'
import { readAccessories } from './manage'
import { selectAccessoryStates } from './selectors'

/** The bridge itself ends the pause. */
export function pauseMotion(id: string, length: PauseLength): AppThunk {
    return changePause((state, clock) =>
        pauseActions(id, selectHeld(state, id), length, {
            now: bridgeNow(state, clock),
            zone: selectZone(state),
        }),
    )
}

export function resumeMotion(id: string): AppThunk {
    return changePause((state) => [resumeAction(id, selectHeld(state, id))])
}

/** A bridge that was without power may have missed the end. The caller must hold the `sync` mutex. */
export function endOverduePause(id: string): AppThunk {
    return async (dispatch, getState, { bridge, services }) => {
        const state = getState()
        const pausedUntil =
            selectAccessoryStates(state)[id]?.pausedUntil ?? Infinity
        if (bridgeNow(state, services.clock) < pausedUntil + MINUTE) return
        await bridge.perform(resumeAction(id, selectHeld(state, id)))
        await dispatch(readAccessories())
    }
}

function changePause(
    actionsFor: (state: RootState, clock: Clock) => BridgeAction[],
): AppThunk {
    return (dispatch, getState, { bridge, mutexes, services }) =>
        mutexes.sync.run(async () => {
            // The bridge reuses ids, so those in the cache may be another app's by now.
            await dispatch(readBridgeResources())
            for (const action of actionsFor(getState(), services.clock))
                await bridge.perform(action)
            await dispatch(readAccessories())
        })
}
