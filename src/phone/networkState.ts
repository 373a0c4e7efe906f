import NetInfo, {
    type NetInfoState,
    NetInfoStateType,
} from '@react-native-community/netinfo'
import { Platform } from 'react-native'
import { BridgeTransport } from '../../modules/bridge-transport'
import { maskOf } from '../domain/connection/subnet'
import type { NetworkKind } from '../services/network'
import type { Unsubscribe } from '../services/subscription'

/** How the phone is connected. */
export interface NetworkState {
    kind: NetworkKind
    type: NetInfoStateType
    address: string | null
    mask: string | null
}

// Otherwise netinfo keeps calling Google on iOS to see if the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false })

// Not `fetch`, which answers from a cache that is stale in an app just woken.
export async function readNetworkState(): Promise<NetworkState> {
    const state = fromNetInfo(await NetInfo.refresh())
    return (await readBypassedWifi()) ?? state
}

// NetInfo knows only Android's default network, which is mobile data while the Wi-Fi has no internet.
async function readBypassedWifi(): Promise<NetworkState | null> {
    if (Platform.OS !== 'android') return null
    const wifi = await BridgeTransport.bypassedWifi()
    return (
        wifi && {
            kind: 'wifi',
            type: NetInfoStateType.wifi,
            address: wifi.address,
            mask: maskOf(wifi.prefixLength),
        }
    )
}

/** Calls the listener with the current state first. It may report the same state twice. */
export function onNetworkState(
    listener: (state: NetworkState) => void,
): Unsubscribe {
    return NetInfo.addEventListener((state) => {
        listener(fromNetInfo(state))
    })
}

function fromNetInfo({ type, details }: NetInfoState): NetworkState {
    if (type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet) {
        // Android leaves out what it does not know.
        return {
            kind: 'wifi',
            type,
            address: details.ipAddress ?? null,
            mask: details.subnet ?? null,
        }
    }
    const kind = type === NetInfoStateType.none ? 'none' : 'other'
    return { kind, type, address: null, mask: null }
}
