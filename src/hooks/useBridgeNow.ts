import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'
import { useAppSelector, useServices } from '../context/RuntimeProvider'
import { SECOND } from '../domain/time/time'
import { selectPlausibleSkewMs } from '../store/core/bridgeResources/calendar'

/**
 * The time on the bridge's clock, rounded down to `stepMs`. It updates while the screen
 * is focused.
 */
export function useBridgeNow(stepMs: number = SECOND): number {
    const { clock } = useServices()
    const skewMs = useAppSelector(selectPlausibleSkewMs)
    const isFocused = useIsFocused()

    function subscribe(onTick: () => void): () => void {
        const ticker = isFocused ? setInterval(onTick, stepMs / 4) : undefined
        return () => {
            clearInterval(ticker)
        }
    }

    return useSyncExternalStore(
        subscribe,
        () => Math.floor((clock.now() + skewMs) / stepMs) * stepMs,
    )
}
