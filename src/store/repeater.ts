import type { Transport } from '../services/transport'

export interface Repeater {
    /** Does the work now, and again after each pause. */
    restart: () => void
    stop: () => void
}

export function createRepeater(
    transport: Pick<Transport, 'delay'>,
    pauseMs: number,
    work: () => Promise<void>,
): Repeater {
    let running = new AbortController()

    async function repeat(signal: AbortSignal): Promise<void> {
        while (!signal.aborted) {
            await work()
            await transport.delay(pauseMs)
        }
    }

    return {
        restart() {
            running.abort()
            running = new AbortController()
            void repeat(running.signal)
        },
        stop() {
            running.abort()
        },
    }
}
