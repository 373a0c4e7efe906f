import { errorCodeOf } from '../../domain/common/appError'
import type { FoundBridge } from '../../domain/connection/bridge'
import type { Services } from '../../services/services'
import { requestCredential } from '../v1/pairing'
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
        const nextPoll = clock.delay(PAIRING_POLL_MS)
        try {
            return await requestCredential(transport, localRoute(bridge))
        } catch (error) {
            if (clock.now() >= deadline || errorCodeOf(error) === 'refused')
                throw error
        }
        await nextPoll
    }
    return null
}
