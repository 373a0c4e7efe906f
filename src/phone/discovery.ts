import { neighboursOf } from '../domain/connection/subnet'
import type { Discovery } from '../services/discovery'
import { readNetworkState } from './networkState'

export const discovery: Discovery = {
    candidates: async () => {
        const { address, mask } = await readNetworkState()
        return neighboursOf(address, mask).map((host) => ({ host, port: null }))
    },
}
