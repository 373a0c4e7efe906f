import { once } from 'es-toolkit'
import { ignoreProblems } from '../domain/problem'
import type { CrashReports } from '../services/crashReports'
import type { Transport } from '../services/transport'

export interface Repeater {
    /** Does the work now, and again after each pause. */
    restart: () => void
    stop: () => void
}

interface RepeaterServices {
    transport: Pick<Transport, 'delay'>
    crashReports: Pick<CrashReports, 'report'>
}

/** No failure ends the repeating. A problem shows in the state, and a bug is reported. */
export function createRepeater(
    { transport, crashReports }: RepeaterServices,
    pauseMs: number,
    work: () => Promise<void>,
): Repeater {
    let running = new AbortController()

    async function repeat(signal: AbortSignal): Promise<void> {
        // The same bug may come back in every round.
        const reportFirst = once(crashReports.report)
        while (!signal.aborted) {
            await work().catch(ignoreProblems).catch(reportFirst)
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
