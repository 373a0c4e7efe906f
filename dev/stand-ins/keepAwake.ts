import type { KeepAwake } from '../../src/services/keepAwake'

export interface FakeKeepAwake extends KeepAwake {
    isHeld: () => boolean
}

export function createFakeKeepAwake(): FakeKeepAwake {
    let isHeld = false
    return {
        hold: () => {
            isHeld = true
            return Promise.resolve()
        },
        release: () => {
            isHeld = false
            return Promise.resolve()
        },
        isHeld: () => isHeld,
    }
}
