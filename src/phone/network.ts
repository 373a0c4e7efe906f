import type { Network } from '../services/network'
import { currentLink, type Link, watchLink } from './link'

export const network: Network = {
    current: async () => (await currentLink()).kind,
    onChange: (listener) => {
        let last: Link | null = null
        return watchLink((link) => {
            const hasMoved =
                last !== null &&
                (link.type !== last.type || link.address !== last.address)
            last = link
            if (hasMoved) listener(link.kind)
        })
    },
}
