import { keyBy } from 'es-toolkit'
import type { Group } from '../lights/group'
import {
    unusedId,
    type KnownLight,
    type KnownLights,
} from '../lights/knownLights'
import type { LightIdentity } from '../lights/light'
import { replaceLightIds, replaceReferences } from '../userData/references'
import type { UserData } from '../userData/userData'
import { referencesIn } from '../userData/uses'
import { matchLights, suggestByName } from './matchLights'
import { listedLights, type Choices, type Preview } from './preview'
import type { Snapshot } from './snapshot'

/** A light that the snapshot uses, and that the bridge does not have. */
export interface UnmatchedLight {
    light: LightIdentity
    /** A light on the bridge that has the same name. Null once the owner has answered. */
    suggestion: LightIdentity | null
    replacement: LightIdentity | null
}

export interface LightsPlan {
    /** The snapshot's user data, with the light ids of the destination. */
    userData: UserData
    groups: Group[]
    knownLights: KnownLights
    unmatchedLights: UnmatchedLight[]
    /** The unmatched lights that have no replacement. */
    missingLights: LightIdentity[]
    /** The bridge's lights that can still replace one. */
    freeLights: LightIdentity[]
    /** How many references to missing lights are dropped. */
    droppedCount: number
}

export function planLights(preview: Preview, choices: Choices): LightsPlan {
    const { kind, snapshot, destination, now } = preview
    const { newIds, unmatchedLights, freeLights } = matchAndReplace(
        preview,
        choices,
    )
    const missingLights = unmatchedLights
        .filter(({ replacement }) => replacement === null)
        .map(({ light }) => light)

    // The timers that outlive an import may refer to absent lights.
    const knownLights =
        kind === 'import'
            ? { ...destination.knownLights }
            : keyBy(listedLights(destination), ({ id }) => id)
    if (kind === 'bridgeChange' && !choices.dropsMissingLights) {
        for (const light of missingLights) {
            const id = unusedId(light.id, knownLights)
            knownLights[id] = pendingLight({ ...light, id }, now)
            newIds.set(light.id, id)
        }
    }
    return {
        ...withLightIds(snapshot, newIds),
        knownLights,
        unmatchedLights,
        missingLights,
        freeLights,
    }
}

function matchAndReplace(
    { snapshot, destination }: Preview,
    { replacements }: Choices,
): Pick<LightsPlan, 'unmatchedLights' | 'freeLights'> & {
    newIds: Map<string, string>
} {
    const listed = listedLights(destination)
    const newIds = matchLights(
        snapshot.lights,
        listed,
        snapshot.bridgeId === destination.bridge.id,
    )
    const usedIds = new Set([
        ...referencesIn(snapshot.userData).light,
        ...snapshot.groups.flatMap(({ lightIds }) => lightIds),
    ])
    const unmatched = snapshot.lights.filter(
        ({ id }) => usedIds.has(id) && !newIds.has(id),
    )

    // A light that the snapshot already uses cannot replace another, or a preset could hold two
    // states for it.
    const free = new Map<string | null | undefined, LightIdentity>(
        listed.map((light) => [light.id, light]),
    )
    for (const id of usedIds) free.delete(newIds.get(id))
    const chosen = new Map<string, LightIdentity>()
    for (const { id } of unmatched) {
        const replacement = free.get(replacements[id])
        if (!replacement) continue
        free.delete(replacement.id)
        chosen.set(id, replacement)
        newIds.set(id, replacement.id)
    }

    const freeLights = [...free.values()]
    const suggestions = suggestByName(
        unmatched.filter(({ id }) => !(id in replacements)),
        freeLights,
    )
    const unmatchedLights = unmatched.map((light) => ({
        light,
        suggestion: suggestions.get(light.id) ?? null,
        replacement: chosen.get(light.id) ?? null,
    }))
    return { newIds, unmatchedLights, freeLights }
}

function withLightIds(
    snapshot: Snapshot,
    newIds: Map<string, string>,
): Pick<LightsPlan, 'userData' | 'groups' | 'droppedCount'> {
    let droppedCount = 0
    function light(id: string): string | null {
        if (!newIds.has(id)) droppedCount += 1
        return newIds.get(id) ?? null
    }
    const userData = replaceReferences(snapshot.userData, { light })
    const groups = snapshot.groups.map((group) => ({
        ...group,
        lightIds: replaceLightIds(group.lightIds, light),
    }))
    return { userData, groups, droppedCount }
}

function pendingLight(light: LightIdentity, now: number): KnownLight {
    return {
        ...light,
        bridgeLightId: null,
        abilities: null,
        absence: { since: now, isConfirmed: true },
        isPending: true,
    }
}
