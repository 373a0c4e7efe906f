import { isEqual } from 'es-toolkit'
import { looksReset } from '../../domain/backup/matchLights'
import { EMPTY_LIBRARY } from '../../domain/library'
import type { LightIdentity } from '../../domain/light'
import { homeNow } from '../home/calendar'
import type { AppThunk } from '../types'
import { bridgeLeft } from './actions'
import { selectBelongings } from './selectors'

/**
 * After a factory reset a bridge keeps its id, but numbers its lamps afresh. So
 * the library moves in again, as it would with another bridge.
 */
export function packIfReset(readings: LightIdentity[]): AppThunk<void> {
    return (dispatch, getState, { services }) => {
        const state = getState()
        const { library, knownLights } = state.saved
        if (isEqual(library, EMPTY_LIBRARY)) return
        if (!looksReset(Object.values(knownLights), readings)) return

        const now = homeNow(state, services.clock)
        dispatch(bridgeLeft(selectBelongings(state, now)))
    }
}
