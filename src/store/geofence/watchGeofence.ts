import { ignoreProblems } from '../../domain/problem'
import { byDeadline } from '../deadline'
import { selectGeoHome } from '../library/selectors'
import { selectIsLoaded } from '../persistence/savedData'
import type { Watcher } from '../watcher'
import { CROSSING_BUDGET_MS } from './crossing'
import { registerFence } from './fence'
import { handleReport } from './report'

const LAST_SAVE_MS = 1000
/** A drag of the radius changes the home many times, and is registered once. */
const REST_MS = 500

/** Keeps the phone watching the fence, and handles its reports. */
export const watchGeofence: Watcher = ({
    dispatch,
    getState,
    onChange,
    whenLoaded,
    services,
    turns,
}) => {
    const { location, lifecycle, transport, clock } = services

    location.onReport((side, regionId) => {
        const deadline = clock.now() + CROSSING_BUDGET_MS
        // Even past the deadline the side is noted, or the next start would act on it.
        const handling = turns.take('reports', async () => {
            await whenLoaded()
            await dispatch(handleReport(side, regionId, deadline))
        })
        return transport
            .finishInBackground(() =>
                byDeadline(services, deadline + LAST_SAVE_MS, handling),
            )
            .catch(ignoreProblems)
    })

    function registerIfOpen(): void {
        if (lifecycle.isInForeground() && selectIsLoaded(getState()))
            void dispatch(registerFence())
    }

    async function registerAtRest(): Promise<void> {
        const home = selectGeoHome(getState())
        await transport.delay(REST_MS)
        if (selectGeoHome(getState()) === home) await dispatch(registerFence())
    }

    return [
        onChange(selectIsLoaded, registerIfOpen),
        lifecycle.onActive(registerIfOpen),
        // Also in the background, which is where a permission prompt puts the app on Android.
        onChange(selectGeoHome, () => {
            if (selectIsLoaded(getState())) void registerAtRest()
        }),
    ]
}
