import type { Address } from './address'

/** What a bridge reports without a credential. */
export interface BridgeIdentity {
    /** 16 upper-case hex digits. */
    id: string
    name: string
    modelId: string
    apiVersion: string
}

/** A bridge that answered at an address. */
export interface FoundBridge extends BridgeIdentity {
    address: Address
    /** The SHA-256 of its certificate; null where it speaks only plain HTTP. */
    pin: string | null
}

export interface RemoteAccess {
    address: Address
    /** True only after the owner agreed, on this phone, to use plain HTTP. */
    plain: boolean
}

/** The paired bridge. Its credential is in secure storage, never here. */
export interface Bridge extends FoundBridge {
    remote: RemoteAccess | null
    /** ISO instant. */
    lastSeen: string
}

export type RemoteVerdict =
    | 'working'
    /** Our bridge answers, but only over plain HTTP. */
    | 'plainOnly'
    /** Our bridge answers only over HTTPS, but was paired before it had a certificate. */
    | 'needsPin'
    /** The address leads to the bridge only from inside the home. */
    | 'privateAddress'
    | 'newCertificate'
    | 'otherBridge'
    | 'notABridge'
    | 'busy'
    | 'noAnswer'

export type RouteKind = 'local' | 'remote'

export type ConnectionStatus =
    | 'connecting'
    | RouteKind
    | 'offline'
    /** The bridge no longer knows the credential, or the phone has lost it. */
    | 'revoked'
    /** Something with our bridge's id shows another certificate. */
    | 'newCertificate'

export type BridgeMatch =
    'same' | 'newCertificate' | 'notEncrypted' | 'otherBridge'

/** Anyone can claim an id, so a bridge is the paired one only if its certificate matches too. */
export function matchBridge(
    paired: FoundBridge,
    found: FoundBridge,
): BridgeMatch {
    if (found.id !== paired.id) return 'otherBridge'
    if (found.pin === paired.pin) return 'same'
    return found.pin === null ? 'notEncrypted' : 'newCertificate'
}

export function isOnline(status: ConnectionStatus): boolean {
    return status === 'local' || status === 'remote'
}

export function needsPairing(status: ConnectionStatus): boolean {
    return status === 'revoked' || status === 'newCertificate'
}

export function canStoreScenes(bridge: BridgeIdentity): boolean {
    return hasApi(bridge, 11)
}

/** A dusk or dawn alarm needs a rule with both a delay and a time window. */
export function canUseRules(bridge: BridgeIdentity): boolean {
    return hasApi(bridge, 14)
}

/** Whether the bridge's API is version 1.`minor` or later. */
export function hasApi(bridge: BridgeIdentity, minor: number): boolean {
    const [ownMajor = 0, ownMinor = 0] = bridge.apiVersion
        .split('.')
        .map(Number)
    return ownMajor > 1 || ownMinor >= minor
}
