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
    activityNoted,
    geofenceCrossed,
    sideForgotten,
    sideLearnt,
} from './presenceSlice'

const MIN_CROSSING_GAP_MS = 2 * MINUTE

const CROSSING_TO: Record<RegionSide, Crossing> = {
    inside: 'arrive',
    outside: 'leave',
}

/** Handles what the phone reports. It does so at each start too, so only a change of side is an event. */
export function handleReport(
    side: RegionSide,
    regionId: string,
    deadline: number,
): AppThunk {
    return async (dispatch, getState, { services, persistence }) => {
        const home = selectGeoHome(getState())
        // The phone is, or just was, watching a fence that the app no longer has.
        if (!home?.enabled || regionId !== regionIdOf(home))
            return dispatch(registerGeofence())

        const before = getState().saved.presence.side
        if (before === null) {
            dispatch(sideLearnt(side))
        } else if (before !== side) {
            const at = new Date(services.clock.now()).toISOString()
            const outcome = await dispatch(handleCrossing(side, deadline))
            dispatch(
                activityNoted({ at, crossing: CROSSING_TO[side], outcome }),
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
            // The next report ends the drift, or repeats it at some later start. Neither is an event.
            dispatch(sideForgotten())
            return { kind: 'drift' }
        }

        const { lastCrossedAt } = getState().saved.presence
        dispatch(geofenceCrossed({ side, at }))
        // Stored before acting: if the app is ended now, its next start must not act late.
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
