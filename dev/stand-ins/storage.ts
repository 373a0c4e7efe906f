import type { Clock } from '../../src/services/clock'
import type { Storage } from '../../src/services/storage'

export interface FakeStorage extends Storage {
    items: Map<string, string>
    faults: { failsReads: boolean; failsWrites: boolean; readMs: number }
    writeCount: () => number
    /** Of all the values that were ever written. */
    writtenLength: () => number
}

export function createFakeStorage(clock: Clock): FakeStorage {
    const items = new Map<string, string>()
    const faults = { failsReads: false, failsWrites: false, readMs: 0 }
    let writeCount = 0
    let writtenLength = 0

    return {
        items,
        faults,
        writeCount: () => writeCount,
        writtenLength: () => writtenLength,
        async getItem(key) {
            if (faults.failsReads)
                throw new Error('The storage cannot be read.')
            const value = items.get(key) ?? null
            if (faults.readMs > 0) await clock.delay(faults.readMs)
            return value
        },
        setItem(key, value) {
            if (faults.failsWrites)
                return Promise.reject(new Error('The storage is full.'))
            writeCount += 1
            writtenLength += value.length
            items.set(key, value)
            return Promise.resolve()
        },
    }
}
