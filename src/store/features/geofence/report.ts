import {
    confirmRoute,
    isRoute,
    localRoute,
} from '../../../bridge/connection/routes'
import type { CrossingOutcome } from '../../../domain/geofence/activity'
import { regionIdOf } from '../../../domain/geofence/geofence'
import { ignoreAppErrors } from '../../../domain/common/appError'
import type { Crossing } from '../../../domain/geofence/profileChoice'
import { MINUTE } from '../../../domain/time/time'
import type { RegionSide } from '../../../services/location'
import { selectBridge } from '../../core/connection/selectors'
import { selectGeoHome } from '../../core/userData/selectors'
import type { AppThunk } from '../../types'
import { actOnCrossing } from './crossing'
import { registerGeofence } from './setup'
import {
    activityLogged,
    geofenceCrossed,
    sideForgotten,
    sideSet,
} from './presenceSlice'

const MIN_CROSSING_GAP_MS = 2 * MINUTE

const CROSSING_TO: Record<RegionSide, Crossing> = {
    inside: 'arrive',
    outside: 'leave',
}

/**
 * Handles a geofence report. The OS also sends one at each app start, so only a change
 * of side counts as a crossing.
 */
export function handleReport(
    side: RegionSide,
    regionId: string,
    deadline: number,
): AppThunk {
    return async (dispatch, getState, { services, persistence }) => {
        const geoHome = selectGeoHome(getState())
        // The report is about an outdated geofence, so the registration is brought up to date.
        if (!geoHome?.enabled || regionId !== regionIdOf(geoHome))
            return dispatch(registerGeofence())

        const before = getState().saved.presence.side
        if (before === null) {
            dispatch(sideSet(side))
        } else if (before !== side) {
            const at = new Date(services.clock.now()).toISOString()
            const outcome = await dispatch(handleCrossing(side, deadline))
            dispatch(
                activityLogged({ at, crossing: CROSSING_TO[side], outcome }),
            )
        }
        await persistence.flush()
    }
}

function handleCrossing(
    side: RegionSide,
    deadline: number,
): AppThunk<Promise<CrossingOutcome>> {
    return async (dispatch, getState, { services, persistence, bridge }) => {
        const at = services.clock.now()
        if (side === 'outside' && (await dispatch(isOnHomeWifi()))) {
            // The position has drifted. Whichever side is reported next must not count
            // as a crossing.
            dispatch(sideForgotten())
            return { kind: 'drift' }
        }

        const { lastCrossedAt } = getState().saved.presence
        dispatch(geofenceCrossed({ side, at }))
        // Store the side first. If the app is killed now, its next start must not run
        // the action late.
        await persistence.flush().catch(ignoreAppErrors)
        if (
            lastCrossedAt !== null &&
            Math.abs(at - lastCrossedAt) < MIN_CROSSING_GAP_MS
        )
            return { kind: 'tooSoon' }

        bridge.forgetRoute()
        return dispatch(actOnCrossing(CROSSING_TO[side], deadline))
    }
}

function isOnHomeWifi(): AppThunk<Promise<boolean>> {
    return async (_dispatch, getState, { services }) => {
        const bridge = selectBridge(getState())
        if (bridge === null || (await services.network.current()) !== 'wifi')
            return false
        return isRoute(
            await confirmRoute(
                services.transport,
                localRoute(bridge),
                bridge.id,
            ),
        )
    }
}
