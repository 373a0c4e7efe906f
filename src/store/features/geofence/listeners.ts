import { ignoreAppErrors } from '../../../domain/common/appError'
import { MINUTE } from '../../../domain/time/time'
import type { RegionSide } from '../../../services/location'
import { byDeadline } from '../../core/async/deadline'
import {
    appActivated,
    appStarted,
    foregroundChanged,
} from '../../core/async/phoneEvents'
import { whenAny, whenChanged } from '../../core/async/predicates'
import { repeat, sleep } from '../../core/async/repeat'
import { selectIsReadOnly } from '../../core/connection/selectors'
import { selectIsLoaded, whenLoaded } from '../../core/persistence/savedData'
import { selectGeoHome } from '../../core/userData/selectors'
import type { AppThunk, StartListening } from '../../types'
import { CROSSING_BUDGET_MS } from './crossing'
import { registerGeofence } from './setup'
import { appOpened } from './registrationSlice'
import { handleReport } from './report'
import { selectPendingSunLocation, sendPendingSunLocation } from './sunLocation'

const LAST_SAVE_MS = 1000
/** A drag of the radius changes the geofence many times, and is registered once. */
const DEBOUNCE_MS = 500

/** Keeps the phone watching the geofence, handles its reports, and tells the bridge of a move. */
export function addGeofenceListeners(startListening: StartListening): void {
    startListening({
        actionCreator: appStarted,
        effect: (_action, { dispatch, extra }) => {
            extra.services.location.onReport((side, regionId) =>
                dispatch(handleReportInTime(side, regionId)).catch(
                    ignoreAppErrors,
                ),
            )
        },
    })
    startListening({
        predicate: whenAny(appActivated.match, whenChanged(selectIsLoaded)),
        effect: async (_action, api) => {
            const { lifecycle, clock } = api.extra.services
            if (!lifecycle.isInForeground() || !selectIsLoaded(api.getState()))
                return
            if (selectGeoHome(api.getState())?.enabled)
                api.dispatch(appOpened(clock.now()))
            await api.dispatch(registerGeofence())
        },
    })
    // This one runs in the background too, where Android puts the app during a permission prompt.
    startListening({
        predicate: whenChanged(selectGeoHome),
        effect: async (_action, api) => {
            if (!selectIsLoaded(api.getState())) return
            api.cancelActiveListeners()
            await sleep(api, DEBOUNCE_MS)
            await api.dispatch(registerGeofence())
        },
    })
    startListening({
        predicate: whenAny(
            foregroundChanged.match,
            whenChanged(selectPendingSunLocation, selectIsReadOnly),
        ),
        effect: async (_action, api) => {
            api.cancelActiveListeners()
            if (
                api.extra.services.lifecycle.isInForeground() &&
                selectPendingSunLocation(api.getState()) &&
                !selectIsReadOnly(api.getState())
            )
                await repeat(api, sendPendingSunLocation(), () => MINUTE)
        },
    })
}

function handleReportInTime(side: RegionSide, regionId: string): AppThunk {
    return (
        dispatch,
        _getState,
        { services: { clock, lifecycle }, mutexes },
    ) => {
        const deadline = clock.now() + CROSSING_BUDGET_MS
        // This goes on past the deadline, so that the side is stored. Otherwise the next
        // start would see a crossing.
        const handling = mutexes.geofenceReports.run(async () => {
            await dispatch(whenLoaded())
            await dispatch(handleReport(side, regionId, deadline))
        })
        return lifecycle.finishInBackground(() =>
            byDeadline(clock, deadline + LAST_SAVE_MS, handling),
        )
    }
}
