import type { Subscribe } from './subscription'

/** Ethernet counts as Wi-Fi; mobile data and VPNs are "other". */
export type NetworkKind = 'wifi' | 'other' | 'none'

export interface Network {
    current: () => Promise<NetworkKind>
    /** Reports a move to another network, also from one Wi-Fi to the next. */
    onChange: Subscribe<NetworkKind>
}
