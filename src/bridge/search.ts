import type { Address } from '../domain/address'
import type { FoundBridge } from '../domain/bridge'
import type { Transport } from '../services/transport'
import { identify } from './identify'

// Android's transport has 64 threads, and some stay free for commands.
export const PROBES_AT_ONCE = 48
const PROBE_TIMEOUT_MS = 1000

export interface SearchWatcher {
    signal: AbortSignal
    onFound: (bridge: FoundBridge) => void
    /** From 0 to 1. */
    onProgress?: (share: number) => void
}

export async function searchAddresses(
    transport: Transport,
    addresses: Address[],
    watcher: SearchWatcher,
): Promise<void> {
    const untried = [...addresses]
    let finished = 0

    async function probeUntilDone(): Promise<void> {
        const address = untried.shift()
        if (!address) return

        const result = await identify(transport, address, PROBE_TIMEOUT_MS)
        if (watcher.signal.aborted) return

        finished += 1
        if (result.outcome === 'bridge') watcher.onFound(result.bridge)
        watcher.onProgress?.(finished / addresses.length)
        await probeUntilDone()
    }

    if (watcher.signal.aborted) return
    await Promise.all(Array.from({ length: PROBES_AT_ONCE }, probeUntilDone))
}
