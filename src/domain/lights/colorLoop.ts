import { mapValues } from 'es-toolkit'
import type { Layout } from './home'
import type { LightChange, LightChanges } from './light'
import { changesWhere, hasColor, withoutColor } from './lightChange'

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
    return mapValues(
        changesWhere(changes, (change, id) => hasColor(change) && mayLoop(id)),
        loopEnding,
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
