import { looksReset } from '../../domain/backup/matchLights'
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
        if (!looksReset(Object.values(state.saved.knownLights), readings))
            return

        const now = homeNow(state, services.clock)
        dispatch(bridgeLeft(selectBelongings(state, now)))
    }
}
