import type { Clock } from '../../../services/clock'

const THROTTLE_MS = 100

export interface Throttle {
    /**
     * Runs the work now, or at the end of the current 100 ms. Newer work for the same
     * key replaces it, and the skipped work's promise resolves.
     */
    run: (key: string, work: () => Promise<void>) => Promise<void>
    /** Runs all waiting work now, so that it cannot land after what comes next. */
    flush: () => void
}

interface WaitingWork {
    start: () => void
    skip: () => void
}

export function createThrottle(clock: Clock): Throttle {
    const waiting = new Map<string, WaitingWork>()
    let isPausing = false

    function startWaiting(): void {
        const due = [...waiting.values()]
        waiting.clear()
        for (const { start } of due) start()
    }

    // Work may add more work.
    function flush(): void {
        while (waiting.size > 0) startWaiting()
    }

    async function drain(): Promise<void> {
        isPausing = true
        while (waiting.size > 0) {
            // Started first, so that it ends just before the queue's own pause, and not just after.
            const pause = clock.delay(THROTTLE_MS)
            startWaiting()
            await pause
        }
        isPausing = false
    }

    function run(key: string, work: () => Promise<void>): Promise<void> {
        return new Promise((resolve) => {
            const start = (): void => {
                resolve(work())
            }
            waiting.get(key)?.skip()
            // Deleting first moves the key to the end, which keeps the order of arrival.
            waiting.delete(key)
            waiting.set(key, { start, skip: resolve })
            if (!isPausing) void drain()
        })
    }

    return { run, flush }
}
