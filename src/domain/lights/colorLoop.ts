import { mapValues } from 'es-toolkit'
import type { LightChange, LightChanges } from './light'
import { hasColor, withoutColor } from './lightChange'
import type { Layout } from './target'

// A light in the colour loop shows no colour that it is sent, not even one that comes
// with the end of the loop. So the end must arrive first.

/** The change that must go before this one. */
export function loopEnding(change: LightChange): LightChange {
    return { ...withoutColor(change), endsLoop: true }
}

/** One for each light that is to get a colour and may be looping. */
export function loopEndings(
    changes: LightChanges,
    mayLoop: (id: string) => boolean,
): LightChanges {
    return Object.fromEntries(
        Object.entries(changes)
            .filter(([id, change]) => hasColor(change) && mayLoop(id))
            .map(([id, change]) => [id, loopEnding(change)]),
    )
}

/** The changes as a scene stores them. Its first recall ends any loop, and a second shows the colours. */
export function withLoopsEnded(
    changes: LightChanges,
    layout: Layout,
): LightChanges {
    return mapValues(changes, (change, id): LightChange =>
        hasColor(change) && canLoop(layout, id)
            ? { ...change, endsLoop: true }
            : change,
    )
}

export function canLoop({ lights }: Layout, id: string): boolean {
    return Boolean(lights[id]?.abilities.gamut)
}
