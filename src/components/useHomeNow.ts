import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'
import { useAppSelector, useServices } from '../context/RuntimeProvider'
import { SECOND } from '../domain/time'
import { selectSkewMs } from '../store/home/calendar'

/** The present instant on the home's clock, in whole steps. It ticks while the screen is in front. */
export function useHomeNow(stepMs: number = SECOND): number {
    const { clock } = useServices()
    const skewMs = useAppSelector(selectSkewMs)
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
