import type { LightIdentity } from '../lights/light'

type Matcher = (a: LightIdentity, b: LightIdentity) => boolean

/** Maps a light's old id to its current one, or to null if the light is gone. */
export type LightMatch = (id: string) => string | null

/** Ignores letter case, outer spaces, and how an accent is encoded. */
export function comparableName({ name }: { name: string }): string {
    return name.normalize().trim().toLowerCase()
}

const isSameUniqueId: Matcher = (a, b) =>
    a.uniqueId !== null && a.uniqueId === b.uniqueId
const isSameName: Matcher = (a, b) => a.name === b.name
const isSameId: Matcher = (a, b) =>
    a.id === b.id &&
    (a.uniqueId === null || b.uniqueId === null || isSameUniqueId(a, b))

/**
 * Matches by unique id, then by id on the same bridge, then by name. An id that `before`
 * does not list maps to itself.
 */
export function matchLights(
    before: LightIdentity[],
    now: LightIdentity[],
    isSameBridge: boolean,
): LightMatch {
    // Two old ids can map to one light, if it was deleted and added again.
    const matches = new Map(
        before.map((light) => [
            light.id,
            uniqueMatch(light, now, isSameUniqueId)?.id ?? null,
        ]),
    )
    const freeLights = (): LightIdentity[] => {
        const taken = new Set(matches.values())
        return now.filter(({ id }) => !taken.has(id))
    }

    const fallbacks = isSameBridge ? [isSameId, isSameName] : [isSameName]
    for (const isMatch of fallbacks) {
        const free = freeLights().map(withComparableName)
        const unmatched = before
            .filter(({ id }) => matches.get(id) === null)
            .map(withComparableName)
        for (const light of unmatched) {
            const match = uniqueMatch(light, free, isMatch)
            if (match && uniqueMatch(match, unmatched, isMatch))
                matches.set(light.id, match.id)
        }
    }
    for (const { id } of freeLights()) if (!matches.has(id)) matches.set(id, id)

    return (id) => matches.get(id) ?? null
}

// Guessing between two candidates could switch the wrong light.
function uniqueMatch(
    light: LightIdentity,
    others: LightIdentity[],
    isMatch: Matcher,
): LightIdentity | undefined {
    const found = others.filter((other) => isMatch(light, other))
    return found.length === 1 ? found[0] : undefined
}

function withComparableName(light: LightIdentity): LightIdentity {
    return { ...light, name: comparableName(light) }
}
