import { createEmitter } from '../../src/services/emitter'
import type { Network, NetworkKind } from '../../src/services/network'

export interface FakeNetwork extends Network {
    join: (kind: NetworkKind) => void
}

export function createFakeNetwork(): FakeNetwork {
    const changes = createEmitter<NetworkKind>()
    let current: NetworkKind = 'wifi'
    return {
        current: () => Promise.resolve(current),
        onChange: changes.subscribe,
        join(kind) {
            current = kind
            changes.emit(kind)
        },
    }
}
