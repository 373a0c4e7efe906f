import { ignoreProblems } from '../../domain/problem'
import { byDeadline } from '../deadline'
import { selectGeoHome } from '../library/selectors'
import { selectIsLoaded } from '../persistence/savedData'
import type { Watcher } from '../watcher'
import { CROSSING_BUDGET_MS } from './crossing'
import { registerFence, selectIsFenceActive } from './fence'
import { handleReport } from './report'

export const watchGeofence: Watcher = ({
    dispatch,
    getState,
    onChange,
    whenLoaded,
    services,
    turns,
}) => {
    const { location, lifecycle, transport, clock } = services

    location.onReport((side) => {
        const deadline = clock.now() + CROSSING_BUDGET_MS
        const handle = async (): Promise<void> => {
            await byDeadline(services, deadline, whenLoaded())
            await dispatch(handleReport(side, deadline))
        }
        return transport
            .finishInBackground(() => turns.take('geofence', handle))
            .catch(ignoreProblems)
    })

    function register(): void {
        if (lifecycle.isInForeground() && selectIsLoaded(getState()))
            void dispatch(registerFence())
    }

    return [
        onChange(selectIsLoaded, register),
        onChange(selectGeoHome, register),
        onChange(selectIsFenceActive, register),
        lifecycle.onActive(register),
    ]
}
