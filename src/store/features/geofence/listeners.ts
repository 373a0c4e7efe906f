import { ignoreAppErrors } from '../../../domain/common/appError'
import type { RegionSide } from '../../../services/location'
import { byDeadline } from '../../core/async/deadline'
import { appActivated, appStarted } from '../../core/async/phoneEvents'
import { whenAny, whenChanged } from '../../core/async/predicates'
import { sleep } from '../../core/async/repeat'
import { selectIsLoaded, whenLoaded } from '../../core/persistence/savedData'
import { selectGeoHome } from '../../core/userData/selectors'
import type { AppThunk, StartListening } from '../../types'
import { CROSSING_BUDGET_MS } from './crossing'
import { registerGeofence } from './setup'
import { handleReport } from './report'

const LAST_SAVE_MS = 1000
/** A drag of the radius changes the geofence many times, and is registered once. */
const DEBOUNCE_MS = 500

/** Keeps the phone watching the geofence, and handles its reports. */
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
            if (
                api.extra.services.lifecycle.isInForeground() &&
                selectIsLoaded(api.getState())
            )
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
