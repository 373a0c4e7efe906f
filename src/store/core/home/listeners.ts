import type { UnknownAction } from '@reduxjs/toolkit'
import { isOnline } from '../../../domain/connection/bridge'
import type { AppThunk, StartListening } from '../../types'
import { foregroundChanged, networkChanged } from '../async/phoneEvents'
import { whenAny, whenChanged } from '../async/predicates'
import { repeat } from '../async/repeat'
import { bridgeUpdated } from '../connection/bridgeSlice'
import { selectIsPaired } from '../connection/selectors'
import { pollSucceeded } from './actions'
import { refreshHome } from './refresh'

export const POLL_MS = 2000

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
            const { bridge, services } = api.extra
            api.cancelActiveListeners()
            if (!isMoveToBackground(action)) bridge.forgetRoute()
            if (
                services.lifecycle.isInForeground() &&
                selectIsPaired(api.getState())
            )
                await repeat(api, poll, () => POLL_MS)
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
