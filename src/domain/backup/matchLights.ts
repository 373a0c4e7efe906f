import type { LightIdentity } from '../light'

type Likeness = (a: LightIdentity, b: LightIdentity) => boolean

const isSameRadio: Likeness = (a, b) =>
    a.uniqueId !== null && a.uniqueId === b.uniqueId
const isSameName: Likeness = (a, b) =>
    a.name.trim().toLowerCase() === b.name.trim().toLowerCase()
const isSameNumber: Likeness = (a, b) =>
    a.id === b.id &&
    (a.uniqueId === null || b.uniqueId === null || isSameRadio(a, b))

/**
 * Gives for the id that a lamp had the id that it has now, or null if it is
 * gone. A lamp that `before` does not describe is matched by its number.
 */
export function matchLights(
    before: LightIdentity[],
    now: LightIdentity[],
    isSameBridge: boolean,
): (id: string) => string | null {
    const matches = new Map<string, string | null>(
        before.map(({ id }) => [id, null]),
    )
    const unmatched = new Set(before)
    const free = new Set(now)

    const likenesses = isSameBridge
        ? [isSameRadio, isSameNumber, isSameName]
        : [isSameRadio, isSameName]
    for (const isAlike of likenesses) {
        for (const lamp of unmatched) {
            const [match, ...others] = [...free].filter((candidate) =>
                isAlike(lamp, candidate),
            )
            const hasRival = [...unmatched].some(
                (rival) => rival !== lamp && isAlike(lamp, rival),
            )
            // A guess between two alike lamps could light the wrong room.
            if (!match || others.length > 0 || hasRival) continue

            matches.set(lamp.id, match.id)
            unmatched.delete(lamp)
            free.delete(match)
        }
    }
    for (const { id } of free) if (!matches.has(id)) matches.set(id, id)

    return (id) => matches.get(id) ?? null
}
