import { attempt } from 'es-toolkit'
import { errorCodeOf } from '../../domain/common/appError'
import type {
    BridgeIdentity,
    FoundBridge,
} from '../../domain/connection/bridge'
import type { Services } from '../../services/services'
import type { Transport, TransportFailure } from '../../services/transport'
import { backOffMs, MAX_ATTEMPTS } from '../http/backOff'
import { exchange, type Endpoint } from '../http/exchange'
import { readReply } from './replies'
import { fieldsOf, textOf, type Fields } from './wire'

export type Probe =
    | { outcome: 'bridge'; bridge: FoundBridge }
    | { outcome: 'notABridge' | 'busy' | TransportFailure }

export type ProbeServices = Pick<Services, 'transport' | 'clock'>

/** Asks what is at an endpoint, and again while it is busy. No credential is sent. */
export async function probe(
    { transport, clock }: ProbeServices,
    endpoint: Endpoint,
): Promise<Probe> {
    for (let attempts = 1; ; attempts += 1) {
        const result = await probeOnce(transport, endpoint)
        if (result.outcome !== 'busy' || attempts === MAX_ATTEMPTS)
            return result
        await clock.delay(backOffMs(attempts))
    }
}

async function probeOnce(
    transport: Transport,
    endpoint: Endpoint,
): Promise<Probe> {
    const result = await exchange(transport, endpoint, {
        method: 'GET',
        path: '/api/config',
    })
    if (result.outcome !== 'answered') return result

    const [error, config] = attempt(() => readReply(result))
    if (errorCodeOf(error) === 'busy') return { outcome: 'busy' }
    const identity = readIdentity(fieldsOf(config))
    if (identity === null) return { outcome: 'notABridge' }
    return {
        outcome: 'bridge',
        bridge: {
            ...identity,
            address: endpoint.address,
            pin: result.fingerprint,
        },
    }
}

export function isBridge(result: Probe, bridgeId: string): boolean {
    return result.outcome === 'bridge' && result.bridge.id === bridgeId
}

export function readIdentity(config: Fields): BridgeIdentity | null {
    const id = (
        textOf(config.bridgeid) ?? idFromMac(textOf(config.mac) ?? '')
    ).toUpperCase()
    const apiVersion = textOf(config.apiversion)
    if (!/^[\dA-F]{16}$/.test(id) || apiVersion === null) return null

    return {
        id,
        apiVersion,
        name: textOf(config.name) ?? id,
        modelId: textOf(config.modelid) ?? 'BSB001',
    }
}

// Early firmware gives only the MAC address, from which the id is made.
function idFromMac(mac: string): string {
    const digits = mac.replaceAll(':', '')
    return `${digits.slice(0, 6)}FFFE${digits.slice(6)}`
}
