import { errorCodeOf, isTransient } from '../../../domain/common/appError'
import type { CrossingOutcome } from '../../../domain/geofence/activity'
import {
    actionOf,
    pickProfile,
    type Crossing,
    type Moment,
} from '../../../domain/geofence/profileChoice'
import {
    presetOfAction,
    type LightAction,
} from '../../../domain/presets/action'
import { isDark } from '../../../domain/time/sun'
import { wallTimeAt, weekdayOf } from '../../../domain/time/wallTime'
import { bridgeNow, selectZone } from '../../core/bridgeResources/calendar'
import { sendByDeadline } from '../../core/lights/sendByDeadline'
import {
    selectGeoHome,
    selectPresets,
    selectProfiles,
} from '../../core/userData/selectors'
import type { AppThunk, RootState } from '../../types'
import { runAction } from '../presets/apply'

/**
 * iOS allows a background event about ten seconds, which must also cover start-up and
 * the final save.
 */
export const CROSSING_BUDGET_MS = 8000
const RETRY_MS = 500

/** Runs the matching profile's action, for both the background task and the test buttons. */
export function actOnCrossing(
    crossing: Crossing,
    deadline?: number,
): AppThunk<Promise<CrossingOutcome>> {
    return async (dispatch, getState, { services }) => {
        const state = getState()
        const profile = pickProfile(
            selectProfiles(state),
            momentAt(state, bridgeNow(state, services.clock)),
        )
        if (!profile) return { kind: 'noProfile' }

        const action = actionOf(profile, crossing)
        if (!action) return { kind: 'nothingToDo', profile: profile.name }

        const until = deadline ?? services.clock.now() + CROSSING_BUDGET_MS
        try {
            await dispatch(
                sendByDeadline(retryUntilDeadline(action, until), until),
            )
        } catch (error) {
            const errorCode = errorCodeOf(error)
            return errorCode === 'unconfirmed'
                ? { kind: 'unconfirmed', profile: profile.name }
                : { kind: 'failed', errorCode }
        }
        const preset = presetOfAction(action, selectPresets(state))
        return preset
            ? { kind: 'applied', profile: profile.name, preset: preset.name }
            : { kind: 'switchedOff', profile: profile.name }
    }
}

// At the geofence's edge, the phone is often switching between Wi-Fi and mobile data.
function retryUntilDeadline(action: LightAction, deadline: number): AppThunk {
    return async (dispatch, _getState, { services: { clock } }) => {
        try {
            await dispatch(runAction(action, deadline))
        } catch (error) {
            if (
                !isTransient(errorCodeOf(error)) ||
                clock.now() + RETRY_MS >= deadline
            )
                throw error
            await clock.delay(RETRY_MS)
            await dispatch(retryUntilDeadline(action, deadline))
        }
    }
}

function momentAt(state: RootState, now: number): Moment {
    const { date, time } = wallTimeAt(now, selectZone(state))
    const geoHome = selectGeoHome(state)
    return {
        weekday: weekdayOf(date),
        time,
        isDark: geoHome !== null && isDark(now, geoHome),
    }
}
