import { isEqual } from 'es-toolkit'
import type { Address } from './address'
import type { Bridge, RemoteAccess, RemoteVerdict } from './bridge'
import { isPrivateIpv4 } from './subnet'

/** Whether the owner has agreed, on this phone, to use plain HTTP for this address. */
export function hasPlainConsent(
    remote: RemoteAccess | null,
    address: Address | null,
): boolean {
    return remote !== null && remote.plain && isEqual(remote.address, address)
}

/**
 * How the bridge will be reached at an address, given the result of testing it, if
 * any. Without a pinned certificate, HTTPS would be no safer than plain HTTP.
 */
export function planRemoteAccess(
    { remote, pin }: Bridge,
    address: Address,
    verdict: RemoteVerdict | null,
): { access: RemoteAccess; needsConsent: boolean } {
    const hasConsent = hasPlainConsent(remote, address)
    const plain =
        verdict !== 'working' &&
        (verdict === 'plainOnly' || pin === null || hasConsent)
    return { access: { address, plain }, needsConsent: plain && !hasConsent }
}

/**
 * Whether the stored remote address needs plain HTTP but lacks the owner's consent, as
 * after an import.
 */
export function lacksPlainConsent({ remote, pin }: Bridge): boolean {
    return pin === null && remote?.plain === false
}

const LOCAL_DOMAIN =
    /\.(local|localdomain|lan|home|internal|home\.arpa|fritz\.box)$/

/** Whether an address can lead to the bridge only from inside the home network. */
export function isPrivateAddress(bridge: Bridge, { host }: Address): boolean {
    const name = host.replace(/\.$/, '')
    return (
        host === bridge.address.host ||
        isPrivateIpv4(host) ||
        !name.includes('.') ||
        LOCAL_DOMAIN.test(name)
    )
}

export function reachesBridge(verdict: RemoteVerdict): boolean {
    return verdict === 'working' || verdict === 'plainOnly'
}

/** Why an address is known not to work, given the result of testing it, if any. */
export function knownFailure(
    bridge: Bridge,
    address: Address,
    verdict: RemoteVerdict | null,
): RemoteVerdict | null {
    if (isPrivateAddress(bridge, address)) return 'privateAddress'
    return verdict === null || reachesBridge(verdict) ? null : verdict
}
