import type { Secrets } from '../../src/services/secrets'

export interface FakeSecrets extends Secrets {
    items: Map<string, string>
    setLocked: (isLocked: boolean) => void
}

export function createFakeSecrets(): FakeSecrets {
    const items = new Map<string, string>()
    let isLocked = false
    const unlocked = (): Promise<void> =>
        isLocked
            ? Promise.reject(new Error('The keychain is locked.'))
            : Promise.resolve()

    return {
        items,
        setLocked(next) {
            isLocked = next
        },
        async read(bridgeId) {
            await unlocked()
            return items.get(bridgeId) ?? null
        },
        async write(bridgeId, credential) {
            await unlocked()
            items.set(bridgeId, credential)
        },
        async remove(bridgeId) {
            await unlocked()
            items.delete(bridgeId)
        },
    }
}
