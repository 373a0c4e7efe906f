import { createAction } from '@reduxjs/toolkit'
import type { Unsubscribe } from '../../../services/subscription'
import type { AppThunk } from '../../types'

/** The store is ready, but its saved data is not loaded yet. There may never be a screen. */
export const appStarted = createAction('phone/appStarted')
export const foregroundChanged = createAction<boolean>(
    'phone/foregroundChanged',
)
/** The app is in front again, from the background or from a system prompt. */
export const appActivated = createAction('phone/appActivated')
export const networkChanged = createAction('phone/networkChanged')

/** Turns the phone's events into actions, for listeners to follow. */
export function forwardPhoneEvents(): AppThunk<Unsubscribe> {
    return (dispatch, _getState, { services: { lifecycle, network } }) => {
        const unsubscribes = [
            lifecycle.onForegroundChange((isInForeground) =>
                dispatch(foregroundChanged(isInForeground)),
            ),
            lifecycle.onActive(() => dispatch(appActivated())),
            network.onChange(() => dispatch(networkChanged())),
        ]
        return () => {
            for (const unsubscribe of unsubscribes) unsubscribe()
        }
    }
}
