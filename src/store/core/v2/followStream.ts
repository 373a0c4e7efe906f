import { ignoreAppErrors } from '../../../domain/common/appError'
import { MINUTE, SECOND } from '../../../domain/time/time'
import type { ListenerApi } from '../../types'
import { sleep } from '../async/repeat'
import { pollSucceeded } from '../home/actions'
import { refreshHome } from '../home/refresh'
import { selectIsStreamOpen } from '../home/selectors'
import { streamLost, streamOpened } from '../home/streamSlice'
import { applyEvents } from './applyEvents'
import { v2Lost, v2Read } from './v2Slice'

const FIRST_PAUSE_MS = 2 * SECOND
const LONGEST_PAUSE_MS = 5 * MINUTE
/** Each opening reads the whole bridge, so the pauses grow quickly. */
const PAUSE_FACTOR = 5
/** Without events, what API v2 told is shown for no longer than this. */
const MAX_STALE_MS = 10 * SECOND

/** "stable" is a stream that stayed open for a minute and brought events. */
type Outcome = 'failed' | 'opened' | 'stable'

/** Keeps the event stream open until the listener is cancelled. Polling fills the gaps. */
export async function keepStreamOpen(api: ListenerApi): Promise<void> {
    let pauseMs = FIRST_PAUSE_MS
    while (!api.signal.aborted) {
        // The stream takes the route that the poll has found.
        await api.take(pollSucceeded.match)
        const outcome = await followStream(api)
        if (outcome === 'stable') pauseMs = FIRST_PAUSE_MS
        if (outcome === 'failed' || pauseMs > MAX_STALE_MS)
            api.dispatch(v2Lost())

        await sleep(api, pauseMs)
        pauseMs = Math.min(pauseMs * PAUSE_FACTOR, LONGEST_PAUSE_MS)
    }
}

async function followStream(api: ListenerApi): Promise<Outcome> {
    const {
        dispatch,
        extra: { bridge, services },
    } = api
    const closing = new AbortController()
    const openedAt = services.clock.now()
    const { lastEventAt } = api.getState().stream
    const close = (): void => {
        closing.abort()
    }

    try {
        const stream = await api.pause(bridge.openEventStream(closing.signal))
        dispatch(v2Read(stream.resources))
        const ended = stream.follow((events) => {
            // If the reading that an event asks for fails, polling must make up for it.
            dispatch(applyEvents(events)).catch(close)
        })
        await api.pause(dispatch(refreshHome()))
        dispatch(streamOpened())
        await Promise.race([
            ended,
            api.condition((_action, state) => !selectIsStreamOpen(state)),
        ])
    } catch (error) {
        ignoreAppErrors(error)
        return 'failed'
    } finally {
        close()
        dispatch(streamLost())
    }

    const hadEvents = api.getState().stream.lastEventAt !== lastEventAt
    return hadEvents && services.clock.now() - openedAt >= MINUTE
        ? 'stable'
        : 'opened'
}
