import { noop } from 'es-toolkit'
import { fitToLights } from '../../domain/backup/fitToBridge'
import { isOnline, type Bridge } from '../../domain/bridge'
import { ignoreProblems } from '../../domain/problem'
import { bridgePaired } from '../connection/bridgeSlice'
import { requireBridge, selectStatus } from '../connection/selectors'
import { stopEffect } from '../effects/show'
import { homeNow } from '../home/calendar'
import { refreshHome } from '../home/refresh'
import { selectLights } from '../home/selectors'
import { saveEdit } from '../persistence/savedData'
import { openWriter } from '../placements/openWriter'
import { selectPlacements } from '../placements/selectors'
import type { AppThunk } from '../types'
import { bridgeLeft } from './actions'
import { selectBelongings } from './export'
import { installBelongings } from './install'

/** Packs the library and moves to another bridge. `unpackLuggage` sets it up there. */
export function changeBridge(next: Bridge): AppThunk {
    return async (dispatch, getState, { services, turns }) => {
        const previous = requireBridge(getState())
        await dispatch(stopEffect()).catch(ignoreProblems)
        await turns.take('placements', async () => {
            if (isOnline(selectStatus(getState())))
                await dispatch(clearOldBridge()).catch(ignoreProblems)
            dispatch(
                bridgeLeft(
                    selectBelongings(
                        getState(),
                        homeNow(getState(), services.clock),
                    ),
                ),
            )
            await dispatch(saveEdit(bridgePaired(next)))
        })
        await services.secrets.remove(previous.id).catch(noop)
    }
}

/** Does nothing unless a change of bridge is unfinished. */
export function unpackLuggage(): AppThunk {
    return (dispatch, getState, { turns }) =>
        turns.share('luggage', async () => {
            const { luggage } = getState().saved
            if (luggage === null) return

            await dispatch(refreshHome())
            const lights = selectLights(getState())
            // A new bridge has no lamps at first, and every preset would come out empty.
            if (Object.keys(lights).length === 0) return
            await dispatch(
                installBelongings(
                    fitToLights(luggage, requireBridge(getState()).id, lights)
                        .belongings,
                ),
            )
        })
}

// Its alarms would otherwise keep firing where this app no longer shows them.
function clearOldBridge(): AppThunk {
    return async (dispatch, getState) => {
        const writer = await dispatch(openWriter())
        for (const itemId of Object.keys(selectPlacements(getState())))
            await writer.clear(itemId)
    }
}
