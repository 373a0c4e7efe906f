import type { Files, PickedFile } from '../../src/services/files'

export interface FakeFiles extends Files {
    shared: { name: string; text: string }[]
    /** The file that the next pick chooses. Without one, the pick is cancelled. */
    offer: (name: string, text: string) => void
}

export function createFakeFiles(): FakeFiles {
    const shared: FakeFiles['shared'] = []
    let offered: PickedFile | null = null

    return {
        share: (name, text) => {
            shared.push({ name, text })
            return Promise.resolve()
        },
        pick: () => {
            const picked = offered
            offered = null
            return Promise.resolve(picked)
        },
        shared,
        offer: (name, text) => {
            offered = {
                name,
                size: new TextEncoder().encode(text).length,
                text: () => Promise.resolve(text),
            }
        },
    }
}
