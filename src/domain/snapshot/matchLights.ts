import { comparableName } from '../common/name'
import type { KnownLight } from '../lights/knownLights'
import type { LightIdentity } from '../lights/light'

type ListedLight = LightIdentity & Pick<KnownLight, 'bridgeLightId'>

/**
 * Maps old ids to current ones, for the lights that are certainly the same. An id that
 * `before` does not describe is a number on the bridge.
 */
export function matchLights(
    before: LightIdentity[],
    now: ListedLight[],
    isSameBridge: boolean,
): Map<string, string> {
    const matches = new Map<string, string>()
    // Two old ids can map to one light, if it was deleted and added again.
    for (const { id, uniqueId } of before) {
        const match = onlyOne(
            now.filter(
                (light) => uniqueId !== null && light.uniqueId === uniqueId,
            ),
        )
        if (match) matches.set(id, match.id)
    }

    const taken = new Set(matches.values())
    const described = new Map(before.map((light) => [light.id, light]))
    for (const { id, uniqueId, bridgeLightId } of now.filter(
        (light) => !taken.has(light.id),
    )) {
        const old = described.get(id)
        const lacksUniqueId =
            old !== undefined && (old.uniqueId === null || uniqueId === null)
        if (isSameBridge && lacksUniqueId && !matches.has(id))
            matches.set(id, id)
        else if (bridgeLightId !== null && !described.has(bridgeLightId))
            matches.set(bridgeLightId, id)
    }
    return matches
}

/** Pairs the lights whose name occurs once on each side. Only the owner can say if they are the same. */
export function suggestByName(
    unmatched: LightIdentity[],
    free: LightIdentity[],
): Map<string, LightIdentity> {
    const candidates = byUniqueName(free)
    const suggestions = new Map<string, LightIdentity>()
    for (const [name, light] of byUniqueName(unmatched)) {
        const candidate = candidates.get(name)
        if (light && candidate) suggestions.set(light.id, candidate)
    }
    return suggestions
}

/** Null for a name that several lights have. */
function byUniqueName(
    lights: LightIdentity[],
): Map<string, LightIdentity | null> {
    const byName = new Map<string, LightIdentity | null>()
    for (const light of lights) {
        const name = comparableName(light)
        byName.set(name, byName.has(name) ? null : light)
    }
    return byName
}

// Guessing between two candidates could switch the wrong light.
function onlyOne<Item>(candidates: Item[]): Item | undefined {
    return candidates.length === 1 ? candidates[0] : undefined
}
