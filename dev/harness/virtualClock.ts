import { setImmediate } from 'node:timers'
import type { Clock } from '../../src/services/clock'

/** Stands still while anything can run, then jumps to the end of the next delay. Hours take no time. */
export function createVirtualClock(start: number): Clock {
    const sleepers: { at: number; wake: () => void }[] = []
    let now = start

    function wakeNext(): void {
        const next = sleepers.shift()
        if (!next) return

        now = next.at
        next.wake()
        if (sleepers.length > 0) setImmediate(wakeNext)
    }

    return {
        now: () => now,
        delay: (ms) =>
            new Promise((wake) => {
                if (sleepers.length === 0) setImmediate(wakeNext)
                const at = now + Math.round(ms)
                sleepers.splice(
                    sleepers.findLastIndex((sleeper) => sleeper.at <= at) + 1,
                    0,
                    { at, wake },
                )
            }),
    }
}
