import type { FoundBridge } from '../domain/bridge'
import { problemOf, ProblemError } from '../domain/problem'
import type { Services } from '../services/services'
import type { Transport } from '../services/transport'
import { exchange, readReply, readSuccess } from './exchange'
import { localRoute } from './routes'

export const PAIRING_WINDOW_MS = 30_000
const PAIRING_POLL_MS = 2000

/** Asks for a credential until the link button is pressed. Null means cancelled. */
export async function awaitLinkButton(
    { transport, clock }: Pick<Services, 'transport' | 'clock'>,
    bridge: FoundBridge,
    signal: AbortSignal,
): Promise<string | null> {
    const deadline = clock.now() + PAIRING_WINDOW_MS
    while (!signal.aborted) {
        const nextPoll = transport.delay(PAIRING_POLL_MS)
        try {
            return await requestCredential(transport, bridge)
        } catch (error) {
            if (clock.now() >= deadline || problemOf(error) === 'refused')
                throw error
        }
        await nextPoll
    }
    return null
}

async function requestCredential(
    transport: Transport,
    bridge: FoundBridge,
): Promise<string> {
    const result = await exchange(transport, localRoute(bridge), {
        method: 'POST',
        path: '/api',
        body: { devicetype: 'evenglow#phone' },
    })
    if (result.outcome !== 'answered') throw new ProblemError('noAnswer')
    return readSuccess(readReply(result), 'username')
}
