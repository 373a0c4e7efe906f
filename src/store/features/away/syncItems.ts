import { createSelector } from '@reduxjs/toolkit'
import { compact } from 'es-toolkit'
import { heartbeatActions } from '../../../domain/away/awayGate'
import { AWAY_LOOK } from '../../../domain/away/awayRooms'
import { awaySyncItem } from '../../../domain/away/awaySyncItem'
import { ignoring } from '../../../domain/common/appError'
import { looksLike } from '../../../domain/lights/compareStates'
import { pickLights } from '../../../domain/lights/light'
import { fitChange } from '../../../domain/lights/lightChange'
import { mainActionsOf } from '../../../domain/schedules/midFiring'
import type { SyncItem } from '../../../domain/sync/syncItem'
import { isStillInSync } from '../../../domain/sync/syncRecord'
import { bridgeNow } from '../../core/bridgeResources/calendar'
import { selectHeld } from '../../core/bridgeResources/selectors'
import { selectLights } from '../../core/home/selectors'
import { selectAway } from '../../core/userData/selectors'
import type { ItemKind } from '../../sync/itemKind'
import { selectSyncRecord } from '../../sync/selectors'
import type { AppThunk } from '../../types'
import { awayRunUpdated } from './awayRunSlice'
import { selectAwayContext, selectAwayItem } from './selectors'

export const awayKind: ItemKind = {
    selectItems: createSelector([selectAwayItem], (item) => compact([item])),
    beforeSync: () => async (dispatch) => {
        await dispatch(switchOffLightsLeftOn())
        dispatch(dropWhatIsOver())
    },
    afterWrite: startTimers,
}

/** The bridge refuses a time that has passed. While Away runs as it was written, it is left alone. */
function dropWhatIsOver(): AppThunk<void> {
    return (dispatch, getState, { services: { clock } }) => {
        const state = getState()
        const [away, item] = [selectAway(state), selectAwayItem(state)]
        if (!away || !item) return

        const now = bridgeNow(state, clock)
        const latest = awaySyncItem(away, selectAwayContext(state), now)
        const held = selectHeld(state, item.id)
        const isRunning =
            latest.resources.length > 0 &&
            held.length > 0 &&
            isStillInSync(item, selectSyncRecord(state, item.id), held)
        // A clock that was ahead may have made Away start too soon.
        const wasClockAhead = now < state.saved.awayRun.plannedAt
        if (latest.hash !== item.hash && (!isRunning || wasClockAhead))
            dispatch(awayRunUpdated({ plannedAt: now }))
    }
}

/** Away may reach the bridge after dusk. At any other time, its rules ignore the rooms' timers. */
function startTimers({ id, resources }: SyncItem): AppThunk {
    return async (_dispatch, getState, { bridge }) => {
        const held = selectHeld(getState(), id)
        const actions = [
            ...heartbeatActions(resources, held),
            ...mainActionsOf(held),
        ]
        for (const action of actions) await bridge.perform(action)
    }
}

/** A light that shows anything but Away's look was switched on by someone, and stays on. */
function switchOffLightsLeftOn(): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        const { lightIdsToSwitchOff } = getState().saved.awayRun
        if (lightIdsToSwitchOff.length === 0) return

        const lit = pickLights(
            selectLights(getState()),
            lightIdsToSwitchOff,
        ).filter(({ state, abilities }) =>
            looksLike(state, fitChange(AWAY_LOOK, abilities), abilities.gamut),
        )
        for (const { id } of lit)
            await bridge
                .perform({
                    kind: 'setLight',
                    lightId: id,
                    change: { on: false },
                })
                .catch(ignoring('missing', 'refused'))
        dispatch(awayRunUpdated({ lightIdsToSwitchOff: [] }))
    }
}
