import type { Address } from '../../domain/connection/address'
import type { Bridge, RemoteVerdict } from '../../domain/connection/bridge'
import type { Transport } from '../../services/transport'
import { isBridge, probe } from '../v1/probe'
import { remoteRoute } from './routes'

/** Finds out what answers at a public address. No credential is sent. */
export async function testRemoteAddress(
    transport: Transport,
    bridge: Bridge,
    address: Address,
): Promise<RemoteVerdict> {
    const secure = await probe(transport, {
        ...remoteRoute(bridge, { address, plain: false }),
        pin: null,
    })
    if (secure.outcome === 'bridge' && bridge.pin !== null) {
        return isBridge(secure, bridge.id) && secure.bridge.pin === bridge.pin
            ? 'working'
            : 'otherBridge'
    }

    const plain = await probe(
        transport,
        remoteRoute(bridge, { address, plain: true }),
    )
    if (plain.outcome === 'bridge')
        return isBridge(plain, bridge.id) ? 'plainOnly' : 'otherBridge'
    if (secure.outcome === 'bridge')
        return isBridge(secure, bridge.id) ? 'needsPin' : 'otherBridge'
    return secure.outcome === 'notABridge' || plain.outcome === 'notABridge'
        ? 'notABridge'
        : 'noAnswer'
}
