import { attempt, noop } from 'es-toolkit'
import { createParser } from 'eventsource-parser'
import { AppError, failWith } from '../../domain/common/appError'
import type { V2Events, V2Resource } from '../../domain/v2/resource'
import type { V2Client } from './client'
import { readEvents } from './events'
import { learnResources } from './resources'

/** In characters. A change to each of 150 lights takes about a tenth of it. */
const MAX_MESSAGE_LENGTH = 1_000_000
const GREETING_TIMEOUT_MS = 8000

export interface EventStream {
    /** All that the bridge held once the stream was open. */
    resources: V2Resource[]
    /** Passes on the events since the stream opened. Resolves when it ends. */
    follow: (listener: (events: V2Events) => void) => Promise<void>
}

/** Opens the stream before it reads the resources, so that no change falls between the two. */
export async function openEventStream(
    client: V2Client,
    signal: AbortSignal,
): Promise<EventStream> {
    const early: unknown[][] = []
    let onMessage = (message: unknown[]): void => {
        early.push(message)
    }
    const { greeted, ended } = receiveMessages(client, signal, (message) => {
        onMessage(message)
    })
    const givenUp = Promise.race([
        ended,
        client.clock.delay(GREETING_TIMEOUT_MS),
    ])
    await Promise.race([greeted, givenUp.then(failWith('noAnswer'))])

    const all = await client.get('')
    // A newer stream may be open by now, and its resources must not be overwritten.
    if (signal.aborted) throw new AppError('tooLate')
    client.known.clear()
    return {
        resources: learnResources(client.known, all),
        follow(listener) {
            onMessage = (message) => {
                listener(readEvents(client.known, message))
            }
            for (const message of early.splice(0)) onMessage(message)
            return ended
        },
    }
}

/** A message that is too long or unreadable ends the stream, since its changes are lost. */
function receiveMessages(
    client: V2Client,
    signal: AbortSignal,
    onMessage: (message: unknown[]) => void,
): { greeted: Promise<void>; ended: Promise<void> } {
    const closing = new AbortController()
    const close = (): void => {
        closing.abort()
    }
    signal.addEventListener('abort', close)

    const parser = createParser({
        maxBufferSize: MAX_MESSAGE_LENGTH,
        onError({ type }) {
            if (type === 'max-buffer-size-exceeded') close()
        },
        onEvent({ data }) {
            const [, message] = attempt((): unknown => JSON.parse(data))
            if (Array.isArray(message)) onMessage(message)
            else close()
        },
    })
    let onGreeting = noop
    const greeted = new Promise<void>((resolve) => {
        onGreeting = resolve
    })
    const ended = client.stream({
        signal: closing.signal,
        onText(text) {
            onGreeting()
            parser.feed(text)
        },
    })
    return { greeted, ended }
}
