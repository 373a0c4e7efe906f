import { isEqual, mapValues } from 'es-toolkit'
import { stillAbsent, type Absence } from './absence'
import type { Abilities, LightIdentity, LightReading } from './light'
import { matchReadings, type MatchRule } from './matchReadings'

/** A light that the bridge lists, or once listed. */
export interface KnownLight extends LightIdentity {
    /** Its number on the bridge. Null while it is pending, or once another light has that number. */
    bridgeLightId: string | null
    /** Null until the light has been read, if it is pending or was stored by version 1. */
    abilities: Abilities | null
    absence: Absence | null
    /** It came from another bridge, and this one has yet to list it. */
    isPending?: boolean
}

/** By the app's id. */
export type KnownLights = Record<string, KnownLight>

/** Translates between the app's light ids and the bridge's numbers. */
export interface LightIdMap {
    /** Null for a light whose number now belongs to another. */
    toBridge: (id: string) => string | null
    toApp: (bridgeLightId: string) => string
}

export function createLightIdMap(known: KnownLights): LightIdMap {
    const idByNumber = new Map(
        Object.values(known).map(({ id, bridgeLightId }) => [
            bridgeLightId,
            id,
        ]),
    )
    return {
        toBridge: (id) => known[id]?.bridgeLightId ?? null,
        toApp: (bridgeLightId) =>
            idByNumber.get(bridgeLightId) ?? unusedId(bridgeLightId, known),
    }
}

type LightRule = MatchRule<KnownLight, LightReading>

const hasSameNumber: LightRule = (light, reading) =>
    light.bridgeLightId === reading.bridgeLightId

const hasSameUniqueId: LightRule = (light, reading) =>
    light.uniqueId !== null && light.uniqueId === reading.uniqueId

const MATCH_RULES: LightRule[] = [
    (light, reading) =>
        hasSameUniqueId(light, reading) && hasSameNumber(light, reading),
    // A light that was removed and added again has a new number.
    hasSameUniqueId,
    // With no unique id to compare, a number that was free in between needs the old name too.
    (light, reading) =>
        (light.uniqueId === null || reading.uniqueId === null) &&
        hasSameNumber(light, reading) &&
        (light.absence === null || light.name === reading.name),
]

/** The known lights after a reading. Those that it lacks are kept, as absent. */
export function recogniseLights(
    known: KnownLights,
    readings: LightReading[],
    now: number,
): KnownLights {
    const matches = matchReadings(Object.values(known), readings, MATCH_RULES)
    const numbersInUse = new Set<string | null>(
        readings.map(({ bridgeLightId }) => bridgeLightId),
    )
    const next = mapValues(known, (light): KnownLight => ({
        ...light,
        bridgeLightId: numbersInUse.has(light.bridgeLightId)
            ? null
            : light.bridgeLightId,
        absence: stillAbsent(light.absence, now),
    }))
    for (const reading of readings) {
        const { bridgeLightId, name, abilities } = reading
        const before = matches.get(reading)
        const id = before?.id ?? unusedId(bridgeLightId, next)
        const uniqueId = reading.uniqueId ?? before?.uniqueId ?? null
        next[id] = {
            id,
            name,
            uniqueId,
            bridgeLightId,
            abilities,
            absence: null,
        }
    }
    return isEqual(next, known) ? known : next
}

/** The light's number, or "5-2" for the second light to have had number 5. */
export function unusedId(bridgeLightId: string, known: KnownLights): string {
    if (!(bridgeLightId in known)) return bridgeLightId
    let count = 2
    while (`${bridgeLightId}-${String(count)}` in known) count += 1
    return `${bridgeLightId}-${String(count)}`
}
