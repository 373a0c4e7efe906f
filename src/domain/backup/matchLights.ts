import type { LightIdentity } from '../light'

type Likeness = (a: LightIdentity, b: LightIdentity) => boolean

/** Gives for the id that a lamp had the id that it has now, or null if it is gone. */
export type LightMatch = (id: string) => string | null

/** Ignores letter case, outer spaces, and how an accent is encoded. */
export function plainName({ name }: { name: string }): string {
    return name.normalize().trim().toLowerCase()
}

const isSameRadio: Likeness = (a, b) =>
    a.uniqueId !== null && a.uniqueId === b.uniqueId
const isSameName: Likeness = (a, b) => a.name === b.name
const isSameNumber: Likeness = (a, b) =>
    a.id === b.id &&
    (a.uniqueId === null || b.uniqueId === null || isSameRadio(a, b))

/** A lamp that `before` does not describe is matched by its number. */
export function matchLights(
    before: LightIdentity[],
    now: LightIdentity[],
    isSameBridge: boolean,
): LightMatch {
    // A lamp that was deleted and added again is described under both its numbers.
    const matches = new Map(
        before.map((lamp) => [
            lamp.id,
            onlyAlike(lamp, now, isSameRadio)?.id ?? null,
        ]),
    )
    const freeLamps = (): LightIdentity[] => {
        const taken = new Set(matches.values())
        return now.filter(({ id }) => !taken.has(id))
    }

    const hints = isSameBridge ? [isSameNumber, isSameName] : [isSameName]
    for (const isAlike of hints) {
        const free = freeLamps().map(withPlainName)
        const unmatched = before
            .filter(({ id }) => matches.get(id) === null)
            .map(withPlainName)
        for (const lamp of unmatched) {
            const match = onlyAlike(lamp, free, isAlike)
            if (match && onlyAlike(match, unmatched, isAlike))
                matches.set(lamp.id, match.id)
        }
    }
    for (const { id } of freeLamps()) if (!matches.has(id)) matches.set(id, id)

    return (id) => matches.get(id) ?? null
}

// A guess between two alike lamps could light the wrong room.
function onlyAlike(
    lamp: LightIdentity,
    others: LightIdentity[],
    isAlike: Likeness,
): LightIdentity | undefined {
    const alike = others.filter((other) => isAlike(lamp, other))
    return alike.length === 1 ? alike[0] : undefined
}

function withPlainName(lamp: LightIdentity): LightIdentity {
    return { ...lamp, name: plainName(lamp) }
}

/** Whether a bridge has forgotten all its lamps, or given one the number of another. */
export function looksReset(
    before: LightIdentity[],
    now: LightIdentity[],
): boolean {
    if (now.length === 0) return before.length > 0

    const radioById = new Map(before.map(({ id, uniqueId }) => [id, uniqueId]))
    return now.some((lamp) => {
        const radio = radioById.get(lamp.id) ?? lamp.uniqueId
        return (
            radio !== lamp.uniqueId &&
            before.some((known) => isSameRadio(known, lamp))
        )
    })
}
