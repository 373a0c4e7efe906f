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
import { activityLogged, geofenceCrossed, sideSet } from './presenceSlice'
import {
    isFirstReportSinceOpening,
    isFirstReportSinceRestart,
    LONGEST_REPORT_DELAY_MS,
    reportReceived,
} from './registrationSlice'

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

        const now = services.clock.now()
        const isLate = await dispatch(isLateReport(side, now))
        dispatch(reportReceived(now))

        const { presence } = getState().saved
        if (presence.side === null) {
            dispatch(sideSet(side))
        } else if (presence.side !== side) {
            const at = new Date(now).toISOString()
            const outcome = await dispatch(changeSide(side, isLate, deadline))
            if (outcome)
                dispatch(
                    activityLogged({
                        at,
                        crossing: CROSSING_TO[side],
                        outcome,
                    }),
                )
        }
        await persistence.flushAll()
    }
}

/** Whether a change of side in this report would tell of a crossing that the phone missed. */
function isLateReport(
    side: RegionSide,
    now: number,
): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, { services: { location } }) => {
        const uptimeMs = await location.uptimeMs()
        const registration = getState().saved.geofenceRegistration
        if (isFirstReportSinceOpening(registration, now)) return true
        if (!isFirstReportSinceRestart(registration, now - uptimeMs))
            return false
        if (location.reportsAfterEveryRestart) return true

        // The first report can then also be a real crossing, days after the restart.
        return (
            uptimeMs < LONGEST_REPORT_DELAY_MS ||
            (side === 'inside' && (await dispatch(isOnHomeWifi())))
        )
    }
}

/** Null if the phone is still drifting, so that nothing has changed. */
function changeSide(
    side: RegionSide,
    isLate: boolean,
    deadline: number,
): AppThunk<Promise<CrossingOutcome | null>> {
    return async (dispatch, getState) => {
        const wasDrifting = getState().saved.presence.side === 'drift'
        const isLeaving = side === 'outside'
        const hasStayedOnWifi =
            (isLeaving || wasDrifting) && (await dispatch(isOnHomeWifi()))
        if (hasStayedOnWifi) {
            dispatch(sideSet(isLeaving ? 'drift' : 'inside'))
            return isLeaving && wasDrifting ? null : { kind: 'drift' }
        }

        dispatch(sideSet(side))
        // A phone that was already outside left the Wi-Fi at some unknown time.
        if (isLate || (isLeaving && wasDrifting)) return { kind: 'missed' }
        return dispatch(handleCrossing(CROSSING_TO[side], deadline))
    }
}

function handleCrossing(
    crossing: Crossing,
    deadline: number,
): AppThunk<Promise<CrossingOutcome>> {
    return async (dispatch, getState, { services, persistence, bridge }) => {
        const at = services.clock.now()
        const { lastCrossedAt } = getState().saved.presence
        if (
            lastCrossedAt !== null &&
            Math.abs(at - lastCrossedAt) < MIN_CROSSING_GAP_MS
        )
            return { kind: 'tooSoon' }

        dispatch(geofenceCrossed(at))
        // Store the side first. If the app is killed now, its next start must not run
        // the action late.
        await persistence.flush().catch(ignoreAppErrors)
        bridge.forgetRoute()
        return dispatch(actOnCrossing(crossing, deadline))
    }
}

function isOnHomeWifi(): AppThunk<Promise<boolean>> {
    return async (_dispatch, getState, { services }) => {
        const bridge = selectBridge(getState())
        if (bridge === null || (await services.network.current()) !== 'wifi')
            return false
        return isRoute(
            await confirmRoute(services, localRoute(bridge), bridge.id),
        )
    }
}
