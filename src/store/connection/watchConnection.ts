import { createSelector } from '@reduxjs/toolkit'
import { isOnline } from '../../domain/bridge'
import { unpackLuggage } from '../backup/changeBridge'
import { returnStrandedLights } from '../groups/moves'
import { refreshHome } from '../home/refresh'
import { createRepeater } from '../repeater'
import type { RootState } from '../types'
import type { Watcher } from '../watcher'
import { bridgeUpdated } from './bridgeSlice'
import { selectIsPaired, selectStatus } from './selectors'

export const POLL_MS = 2000

// Pairing always brings a new address object, also for the same bridge.
const selectWayToBridge = createSelector(
    [
        selectIsPaired,
        (state: RootState) => state.saved.bridge?.address,
        (state: RootState) => state.saved.bridge?.remote,
    ],
    (isPaired, address, remote) => ({ isPaired, address, remote }),
)

/** Polls while the app is in front, so that wall switches show and Offline ends by itself. */
export const watchConnection: Watcher = ({
    dispatch,
    getState,
    onChange,
    services,
    bridge,
}) => {
    const { lifecycle, network, clock } = services
    const polling = createRepeater(services, POLL_MS, poll)
    let lastSeen: string | null = null

    async function poll(): Promise<void> {
        await dispatch(refreshHome())
        lastSeen = new Date(clock.now()).toISOString()
        await dispatch(returnStrandedLights())
        await dispatch(unpackLuggage())
    }

    function reconnect(): void {
        bridge.forgetRoute()
        if (lifecycle.isInForeground() && selectIsPaired(getState()))
            polling.restart()
    }

    // Not at each poll, which would write to storage every two seconds.
    function noteLastSeen(): void {
        if (lastSeen !== null) dispatch(bridgeUpdated({ lastSeen }))
    }

    function leave(): void {
        polling.stop()
        noteLastSeen()
    }

    return [
        polling.stop,
        network.onChange(reconnect),
        onChange(selectWayToBridge, reconnect),
        lifecycle.onForegroundChange((isInForeground) => {
            if (isInForeground) reconnect()
            else leave()
        }),
        onChange(selectStatus, (status, before) => {
            if (isOnline(before) && !isOnline(status)) noteLastSeen()
        }),
    ]
}
