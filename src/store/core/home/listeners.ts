import type { UnknownAction } from '@reduxjs/toolkit'
import { isOnline } from '../../../domain/connection/bridge'
import type {
    AppThunk,
    ListenerApi,
    RootState,
    StartListening,
} from '../../types'
import { foregroundChanged, networkChanged } from '../async/phoneEvents'
import { whenAny, whenChanged } from '../async/predicates'
import { repeat, sleep } from '../async/repeat'
import { bridgeUpdated } from '../connection/bridgeSlice'
import { selectIsPaired, selectStatus } from '../connection/selectors'
import { pollSucceeded, readingEnded } from './actions'
import { readingExpired } from './isOutdatedSlice'
import { refreshHome } from './refresh'
import { selectHasUnconfirmedAbsence, selectIsStreamOpen } from './selectors'
import { streamLost } from './streamSlice'

export const POLL_MS = 2000
/** The event stream has no heartbeat, so only a request shows that the bridge is gone. */
export const PING_MS = 5000
/** Just over a minute, so that the reading which each sync makes can serve as this one. */
export const SAFETY_READ_MS = 65_000
/** Longer than one lost reply and its retry take, also on the remote route. */
const OUTDATED_AFTER_MS = 15_000

// Pairing always brings a new address object, also for the same bridge.
export const whenRoutesChanged = whenAny(
    networkChanged.match,
    whenChanged(
        selectIsPaired,
        (state) => state.saved.bridge?.address,
        (state) => state.saved.bridge?.remote,
    ),
)

const isMoveToBackground = (action: UnknownAction): boolean =>
    foregroundChanged.match(action) && !action.payload

const whenRouteIsInDoubt = whenAny(
    (action) => foregroundChanged.match(action) && action.payload,
    whenRoutesChanged,
)

// No event tells that a reply was incomplete, so polling finds out whether an absence lasts.
const selectNeedsReadings = (state: RootState): boolean =>
    !selectIsStreamOpen(state) || selectHasUnconfirmedAbsence(state)

export const isPolling = (api: ListenerApi): boolean =>
    api.extra.services.lifecycle.isInForeground() &&
    selectIsPaired(api.getState())

export function addHomeListeners(startListening: StartListening): void {
    let lastSeen: string | null = null
    let lastReadAt = 0

    const poll: AppThunk = async (dispatch, getState, { services, bridge }) => {
        const isReadingDue =
            selectNeedsReadings(getState()) ||
            Math.abs(services.clock.now() - lastReadAt) >= SAFETY_READ_MS
        try {
            await (isReadingDue ? dispatch(refreshHome()) : bridge.ping())
        } catch (error) {
            dispatch(streamLost())
            throw error
        }
        lastSeen = new Date(services.clock.now()).toISOString()
        dispatch(pollSucceeded())
    }

    // Polls while the app is in front, so that wall switches show and Offline ends by itself.
    // While the event stream tells the changes, most polls are only a ping.
    startListening({
        predicate: whenAny(
            foregroundChanged.match,
            whenRoutesChanged,
            (_action, state, before) =>
                selectNeedsReadings(state) && !selectNeedsReadings(before),
        ),
        effect: async (action, api) => {
            api.cancelActiveListeners()
            if (
                whenRouteIsInDoubt(
                    action,
                    api.getState(),
                    api.getOriginalState(),
                )
            )
                api.extra.bridge.forgetRoute()
            if (isPolling(api))
                await repeat(api, poll, () =>
                    selectNeedsReadings(api.getState()) ? POLL_MS : PING_MS,
                )
        },
    })

    startListening({
        actionCreator: readingEnded,
        effect: (_action, { extra }) => {
            lastReadAt = extra.services.clock.now()
        },
    })

    // A bridge can answer some requests and fail others, so the status alone does not
    // tell whether the lights on screen are current.
    startListening({
        predicate: whenAny(
            pollSucceeded.match,
            foregroundChanged.match,
            whenChanged(selectIsPaired, selectStatus),
        ),
        effect: async (_action, api) => {
            api.cancelActiveListeners()
            if (!isPolling(api)) return
            await sleep(api, OUTDATED_AFTER_MS)
            api.dispatch(readingExpired())
        },
    })

    // Stores when the bridge was last seen. Doing so at each poll would write every two seconds.
    startListening({
        predicate: (action, state, before) =>
            isMoveToBackground(action) ||
            (isOnline(before.status) && !isOnline(state.status)),
        effect: (_action, { dispatch }) => {
            if (lastSeen !== null) dispatch(bridgeUpdated({ lastSeen }))
        },
    })
}
