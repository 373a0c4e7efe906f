import { noop } from 'es-toolkit'
import type { Belongings } from '../../domain/backup/belongings'
import { joinLibraries } from '../../domain/backup/merge'
import type { Bridge } from '../../domain/bridge'
import { ignoreProblems, ignoring } from '../../domain/problem'
import { bridgePaired } from '../connection/bridgeSlice'
import { requireBridge, selectIsReadOnly } from '../connection/selectors'
import { stopEffect } from '../effects/show'
import { homeNow } from '../home/calendar'
import { refreshHome } from '../home/refresh'
import { saveEdit } from '../persistence/savedData'
import { openWriter } from '../placements/openWriter'
import { rewriteRequested } from '../placements/placementsSlice'
import { selectPlacements } from '../placements/selectors'
import type { AppThunk } from '../types'
import { bridgeLeft } from './actions'
import { placeBelongings } from './install'
import { selectBelongings, selectFittedLuggage } from './selectors'

/** Packs the library and moves to another bridge. `unpackLuggage` sets it up there. */
export function changeBridge(next: Bridge): AppThunk {
    return async (dispatch, getState, { services, turns }) => {
        const previous = requireBridge(getState())
        await dispatch(stopEffect()).catch(ignoreProblems)
        const move = (): Promise<void> => dispatch(moveTo(next))
        await turns.take('luggage', () => turns.take('placements', move))
        await services.secrets.remove(previous.id).catch(noop)
    }
}

/**
 * Finishes a change of bridge once nothing would be lost. Lamps join a new
 * bridge one by one, so a missing one may well be on its way.
 */
export function unpackLuggage(): AppThunk {
    return (dispatch, getState, { turns }) =>
        turns.share('luggage', async () => {
            const fitted = selectFittedLuggage(getState())
            if (
                fitted?.droppedCount === 0 &&
                fitted.belongings.lights.length > 0
            )
                await dispatch(unpack())
        })
}

/** Finishes a change of bridge without the lamps that are still missing. */
export function unpackLuggageNow(): AppThunk {
    return (dispatch, _getState, { turns }) =>
        turns.take('luggage', async () => {
            await dispatch(refreshHome())
            await dispatch(unpack())
        })
}

function unpack(): AppThunk {
    return async (dispatch, getState) => {
        const fitted = selectFittedLuggage(getState())
        if (fitted === null) return

        await dispatch(
            placeBelongings(fitted.belongings, (luggage, made) => ({
                library: joinLibraries(luggage.library, made.library),
                remoteAddress: made.remoteAddress ?? luggage.remoteAddress,
            })),
        )
    }
}

function moveTo(next: Bridge): AppThunk {
    return async (dispatch, getState, { services }) => {
        const belongingsNow = (): Belongings =>
            selectBelongings(getState(), homeNow(getState(), services.clock))
        // Clearing the bridge forgets what has only just fired.
        const { doneIds } = belongingsNow()
        if (!selectIsReadOnly(getState())) await dispatch(clearOldBridge())

        dispatch(bridgeLeft({ ...belongingsNow(), doneIds }))
        await dispatch(saveEdit(bridgePaired(next)))
    }
}

// Its alarms would otherwise keep firing where this app no longer shows them.
function clearOldBridge(): AppThunk {
    return async (dispatch, getState) => {
        const itemIds = Object.keys(selectPlacements(getState()))
        // If the app ends halfway, it starts on the old bridge and writes them again.
        await dispatch(saveEdit(rewriteRequested(itemIds)))
        try {
            const writer = await dispatch(openWriter())
            for (const itemId of itemIds)
                await writer
                    .clear(itemId)
                    .catch(ignoring('refused', 'sceneLocked'))
        } catch (error) {
            ignoreProblems(error)
        }
    }
}
