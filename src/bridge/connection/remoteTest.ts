import type { Address } from '../../domain/connection/address'
import type { Bridge, RemoteVerdict } from '../../domain/connection/bridge'
import { isPrivateAddress } from '../../domain/connection/remoteAccess'
import { isBridge, probe, type Probe, type ProbeServices } from '../v1/probe'
import { remoteRoute } from './routes'

/** Finds out what answers at a public address. No credential is sent. */
export async function testRemoteAddress(
    services: ProbeServices,
    bridge: Bridge,
    address: Address,
): Promise<RemoteVerdict> {
    if (isPrivateAddress(bridge, address)) return 'privateAddress'

    const secure = await probe(services, {
        ...remoteRoute(bridge, { address, plain: false }),
        pin: null,
    })
    // Port 443 is forwarded, so the owner must not be led to port 80.
    if (secure.outcome === 'busy' && bridge.pin !== null) return 'busy'
    if (secure.outcome === 'bridge' && bridge.pin !== null) {
        if (!isBridge(secure, bridge.id)) return 'otherBridge'
        return secure.bridge.pin === bridge.pin ? 'working' : 'newCertificate'
    }

    const plain = await probe(
        services,
        remoteRoute(bridge, { address, plain: true }),
    )
    return unpinnedVerdict(secure, plain, bridge.id)
}

function unpinnedVerdict(
    secure: Probe,
    plain: Probe,
    bridgeId: string,
): RemoteVerdict {
    if (plain.outcome === 'bridge')
        return isBridge(plain, bridgeId) ? 'plainOnly' : 'otherBridge'
    if (plain.outcome === 'busy') return 'busy'
    if (secure.outcome === 'bridge')
        return isBridge(secure, bridgeId) ? 'needsPin' : 'otherBridge'
    if (secure.outcome === 'busy') return 'busy'
    return secure.outcome === 'notABridge' || plain.outcome === 'notABridge'
        ? 'notABridge'
        : 'noAnswer'
}
