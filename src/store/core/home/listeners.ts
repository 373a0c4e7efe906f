import type { UnknownAction } from '@reduxjs/toolkit'
import { isOnline } from '../../../domain/connection/bridge'
import type { AppThunk, ListenerApi, StartListening } from '../../types'
import { foregroundChanged, networkChanged } from '../async/phoneEvents'
import { whenAny, whenChanged } from '../async/predicates'
import { repeat, sleep } from '../async/repeat'
import { bridgeUpdated } from '../connection/bridgeSlice'
import { selectIsPaired, selectStatus } from '../connection/selectors'
import { pollSucceeded } from './actions'
import { readingExpired } from './isOutdatedSlice'
import { refreshHome } from './refresh'

export const POLL_MS = 2000
/** Longer than one lost reply and its retry take, also on the remote route. */
const OUTDATED_AFTER_MS = 15_000

// Pairing always brings a new address object, also for the same bridge.
const whenRoutesChanged = whenAny(
    networkChanged.match,
    whenChanged(
        selectIsPaired,
        (state) => state.saved.bridge?.address,
        (state) => state.saved.bridge?.remote,
    ),
)

const isMoveToBackground = (action: UnknownAction): boolean =>
    foregroundChanged.match(action) && !action.payload

const isPolling = (api: ListenerApi): boolean =>
    api.extra.services.lifecycle.isInForeground() &&
    selectIsPaired(api.getState())

export function addHomeListeners(startListening: StartListening): void {
    let lastSeen: string | null = null

    const poll: AppThunk = async (dispatch, _getState, { services }) => {
        await dispatch(refreshHome())
        lastSeen = new Date(services.clock.now()).toISOString()
        dispatch(pollSucceeded())
    }

    // Polls while the app is in front, so that wall switches show and Offline ends by itself.
    startListening({
        predicate: whenAny(foregroundChanged.match, whenRoutesChanged),
        effect: async (action, api) => {
            api.cancelActiveListeners()
            if (!isMoveToBackground(action)) api.extra.bridge.forgetRoute()
            if (isPolling(api)) await repeat(api, poll, () => POLL_MS)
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
