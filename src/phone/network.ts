import type { Network } from '../services/network'
import {
    readNetworkState,
    type NetworkState,
    onNetworkState,
} from './networkState'

export const network: Network = {
    current: async () => (await readNetworkState()).kind,
    onChange: (listener) => {
        let last: NetworkState | null = null
        return onNetworkState((state) => {
            const hasMoved =
                last !== null &&
                (state.type !== last.type || state.address !== last.address)
            last = state
            if (hasMoved) listener(state.kind)
        })
    },
}
