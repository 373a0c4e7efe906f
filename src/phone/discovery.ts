import { neighboursOf } from '../domain/connection/subnet'
import type { Discovery } from '../services/discovery'
import { currentLink } from './link'

export const discovery: Discovery = {
    candidates: async () => {
        const { address, mask } = await currentLink()
        return neighboursOf(address, mask).map((host) => ({ host, port: null }))
    },
}
