import { noop } from 'es-toolkit'
import type { AppThunk, ListenerApi } from '../../types'

/**
 * Dispatches a thunk now and after each pause, until the listener is cancelled.
 * No failure ends that: an expected one shows in the state, and a bug is reported.
 */
export async function repeat(
    api: ListenerApi,
    work: AppThunk,
    pauseMs: () => number,
): Promise<void> {
    while (!api.signal.aborted) {
        await api.pause(api.dispatch(work).catch(noop))
        await sleep(api, pauseMs())
    }
}

/** The listener's own `delay` uses a JavaScript timer, which Android freezes in the background. */
export function sleep(api: ListenerApi, ms: number): Promise<void> {
    return api.pause(api.extra.services.clock.delay(ms))
}
