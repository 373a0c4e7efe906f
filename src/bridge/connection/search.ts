import { limitAsync } from 'es-toolkit'
import type { Address } from '../../domain/connection/address'
import type { FoundBridge } from '../../domain/connection/bridge'
import type { ProbeServices } from '../v1/probe'
import { identify } from './identify'

// Android's transport uses one thread for each request in flight.
export const MAX_CONCURRENT_PROBES = 48
const PROBE_TIMEOUT_MS = 1000

export interface SearchOptions {
    signal: AbortSignal
    onFound: (bridge: FoundBridge) => void
    /** From 0 to 1. */
    onProgress?: (share: number) => void
}

export async function searchAddresses(
    services: ProbeServices,
    addresses: Address[],
    options: SearchOptions,
): Promise<void> {
    const { signal, onFound, onProgress } = options
    let finished = 0

    const probeAddress = limitAsync(
        async (address: Address) =>
            signal.aborted
                ? null
                : identify(services, address, PROBE_TIMEOUT_MS),
        MAX_CONCURRENT_PROBES,
    )
    await Promise.all(
        addresses.map(async (address) => {
            const result = await probeAddress(address)
            if (signal.aborted) return
            finished += 1
            if (result?.outcome === 'bridge') onFound(result.bridge)
            onProgress?.(finished / addresses.length)
        }),
    )
}
