import { isEqual, omit, pick } from 'es-toolkit'
import type { Bridge } from '../connection/bridge'
import type { Group } from '../lights/group'
import type { KnownGroup } from '../lights/knownGroups'
import type { KnownLight, KnownLights } from '../lights/knownLights'
import type { Daylight } from '../time/sun'
import type { UserData } from '../userData/userData'
import type { Snapshot } from './snapshot'

/** The bridge on which a snapshot is to be set up, as it was just read. */
export interface Destination {
    bridge: Bridge
    knownLights: KnownLights
    knownGroups: KnownGroup[]
    /** How many more groups it can hold. */
    freeGroupSlots: number
    /** Null where it cannot follow the sun. */
    daylight: Daylight | null
}

/** An import or a change of bridge that the owner has yet to confirm. `planInstall` gives its result. */
export interface Preview {
    /** Setting up again, as after a reset, is a change to the same bridge. */
    kind: 'import' | 'bridgeChange'
    snapshot: Snapshot
    destination: Destination
    /** What the phone has now. */
    current: UserData
    now: number
}

/** The owner's answers in a preview. The records are keyed by the snapshot's ids. */
export interface Choices {
    /** The light that takes the place of one that the bridge lacks, or null for none. */
    replacements: Record<string, string | null>
    /** Whether items aim at a group on the bridge, rather than at the group's lights. */
    usesGroup: Record<string, boolean>
    /**
     * In a change of bridge, missing lights become pending unless this is set. An import always
     * drops them.
     */
    dropsMissingLights: boolean
    givesLocation: boolean
}

/** With no answer, each item keeps exactly its lights. */
export const NO_CHOICES: Choices = {
    replacements: {},
    usesGroup: {},
    dropsMissingLights: false,
    givesLocation: false,
}

export function listedLights({ knownLights }: Destination): KnownLight[] {
    return Object.values(knownLights).filter(({ absence }) => absence === null)
}

export function listedGroups({
    knownGroups,
}: Pick<Destination, 'knownGroups'>): Group[] {
    return knownGroups
        .filter(({ absence }) => absence === null)
        .map(({ group }) => group)
}

export function hasSameLightsAndGroups(
    a: Destination,
    b: Destination,
): boolean {
    // The groups of a bridge that is not paired yet get new ids at each reading.
    const listOf = (destination: Destination): object[] => [
        ...listedLights(destination).map((light) =>
            pick(light, ['id', 'name', 'uniqueId']),
        ),
        ...listedGroups(destination).map((group) => omit(group, ['id'])),
    ]
    return isEqual(new Set(listOf(a)), new Set(listOf(b)))
}
