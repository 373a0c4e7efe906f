import type { Battery } from '../../src/services/battery'

export interface FakeBattery extends Battery {
    setOptimized: (isOptimized: boolean) => void
}

export function createFakeBattery(): FakeBattery {
    let isOptimized = false
    return {
        isOptimized: () => Promise.resolve(isOptimized),
        setOptimized(next) {
            isOptimized = next
        },
    }
}
