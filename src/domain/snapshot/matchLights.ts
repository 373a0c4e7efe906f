import type { LightIdentity } from '../lights/light'

type Likeness = (a: LightIdentity, b: LightIdentity) => boolean

/** Gives for the id that a light had the id that it has now, or null if it is gone. */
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

/** A light that `before` does not describe is matched by its number. */
export function matchLights(
    before: LightIdentity[],
    now: LightIdentity[],
    isSameBridge: boolean,
): LightMatch {
    // A light that was deleted and added again is described under both its numbers.
    const matches = new Map(
        before.map((light) => [
            light.id,
            onlyAlike(light, now, isSameRadio)?.id ?? null,
        ]),
    )
    const freeLights = (): LightIdentity[] => {
        const taken = new Set(matches.values())
        return now.filter(({ id }) => !taken.has(id))
    }

    const hints = isSameBridge ? [isSameNumber, isSameName] : [isSameName]
    for (const isAlike of hints) {
        const free = freeLights().map(withPlainName)
        const unmatched = before
            .filter(({ id }) => matches.get(id) === null)
            .map(withPlainName)
        for (const light of unmatched) {
            const match = onlyAlike(light, free, isAlike)
            if (match && onlyAlike(match, unmatched, isAlike))
                matches.set(light.id, match.id)
        }
    }
    for (const { id } of freeLights()) if (!matches.has(id)) matches.set(id, id)

    return (id) => matches.get(id) ?? null
}

// A guess between two alike lights could light the wrong room.
function onlyAlike(
    light: LightIdentity,
    others: LightIdentity[],
    isAlike: Likeness,
): LightIdentity | undefined {
    const alike = others.filter((other) => isAlike(light, other))
    return alike.length === 1 ? alike[0] : undefined
}

function withPlainName(light: LightIdentity): LightIdentity {
    return { ...light, name: plainName(light) }
}
