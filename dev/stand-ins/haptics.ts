import type { Haptics } from '../../src/services/haptics'

export interface FakeHaptics extends Haptics {
    tapCount: () => number
}

export function createFakeHaptics(): FakeHaptics {
    let tapCount = 0
    return {
        tap() {
            tapCount += 1
        },
        tapCount: () => tapCount,
    }
}
