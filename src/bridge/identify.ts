import { attempt } from 'es-toolkit'
import type { Address } from '../domain/address'
import type { BridgeIdentity, FoundBridge } from '../domain/bridge'
import type { Transport, TransportFailure } from '../services/transport'
import { exchange, readReply, type Endpoint } from './exchange'
import { fieldsOf, textOf, type Fields } from './wire'

const HTTP_PORT = 80

export type Probe =
    | { outcome: 'bridge'; bridge: FoundBridge }
    | { outcome: 'notABridge' | TransportFailure }

/** Asks what is at an endpoint. No credential is sent. */
export async function probe(
    transport: Transport,
    endpoint: Endpoint,
): Promise<Probe> {
    const result = await exchange(transport, endpoint, {
        method: 'GET',
        path: '/api/config',
    })
    if (result.outcome !== 'answered') return result

    const [, config] = attempt(() => readReply(result))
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

/**
 * Probes over HTTPS, and over HTTP only where the port plainly has no TLS. A
 * timeout does not count: anyone on the path could cause one.
 */
export async function identify(
    transport: Transport,
    { host, port }: Address,
    timeoutMs: number,
): Promise<Probe> {
    // Port 80 never has TLS, so naming it would give up the bridge's port 443.
    const address = { host, port: port === HTTP_PORT ? null : port }
    const endpoint = { address, pin: null, timeoutMs }
    const secure = await probe(transport, { ...endpoint, secure: true })
    const hasNoTls = secure.outcome === 'refused' || secure.outcome === 'notTls'
    return hasNoTls ? probe(transport, { ...endpoint, secure: false }) : secure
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
