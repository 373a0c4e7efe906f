import { setTimeout } from 'node:timers'
import type { Clock } from '../../src/services/clock'

export interface RunningClock extends Clock {
    /** Jumps ahead, and ends every delay that is then over. */
    skip: (ms: number) => void
    /** No delay ends from now on, so nothing that waits outlives its test. */
    stop: () => void
}

/** Runs at the real pace from a chosen instant, as screens and real sockets need. */
export function createRunningClock(start: number): RunningClock {
    const sleepers = new Map<() => void, number>()
    let offset = start - Date.now()
    let isStopped = false
    const now = (): number => Date.now() + offset

    return {
        now,
        delay: (ms) =>
            new Promise((resolve) => {
                const wake = (): void => {
                    sleepers.delete(wake)
                    if (!isStopped) resolve()
                }
                sleepers.set(wake, now() + ms)
                setTimeout(wake, ms).unref()
            }),
        skip(ms) {
            offset += ms
            for (const [wake, at] of sleepers) if (at <= now()) wake()
        },
        stop() {
            isStopped = true
        },
    }
}
