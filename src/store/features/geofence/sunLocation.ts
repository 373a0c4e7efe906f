import type { Position } from '../../../domain/time/sun'
import { selectDaylight } from '../../core/bridgeResources/calendar'
import type { AppThunk, RootState } from '../../types'
import { sunLocationSent } from './sunLocationSlice'

/** Null also where the bridge has no location: it gets its first one only when the owner says so. */
export const selectPendingSunLocation = (state: RootState): Position | null =>
    selectDaylight(state)?.hasLocation ? state.saved.pendingSunLocation : null

export function sendPendingSunLocation(): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        const position = selectPendingSunLocation(getState())
        const daylight = selectDaylight(getState())
        if (position === null || daylight === null) return

        await bridge.setSunLocation(daylight, position)
        if (selectPendingSunLocation(getState()) === position)
            dispatch(sunLocationSent())
    }
}
