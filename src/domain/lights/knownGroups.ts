import { difference, differenceBy, isEqual, union } from 'es-toolkit'
import { stillAbsent, type Absence } from './absence'
import { hasSameLights, type Group } from './group'

/** A group that the bridge lists, or once listed. */
export interface KnownGroup {
    /** As it was last listed. */
    group: Group
    absence: Absence | null
    /** The lights that have left it less than ten minutes ago, by id. */
    absentMembers: Record<string, Absence>
}

export function presentGroup(group: Group): KnownGroup {
    return { group, absence: null, absentMembers: {} }
}

/** The known groups after a reading. Those that it lacks are kept, as absent. */
export function recogniseGroups(
    known: KnownGroup[],
    readings: Omit<Group, 'id'>[],
    now: number,
    newId: () => string,
): KnownGroup[] {
    const listed = readings.map((reading): KnownGroup => {
        const before = known.find(({ group }) => isSameGroup(group, reading))
        if (!before) return presentGroup({ ...reading, id: newId() })
        return {
            ...presentGroup({ ...reading, id: before.group.id }),
            absentMembers: absentMembers(before, reading.lightIds, now),
        }
    })
    const absent = differenceBy(known, listed, ({ group }) => group.id).map(
        (before) => ({ ...before, absence: stillAbsent(before.absence, now) }),
    )
    const next = [...listed, ...absent]
    return isEqual(next, known) ? known : next
}

/** The group with the members whose absence is not yet confirmed. */
export function withAbsentMembers({ group, absentMembers }: KnownGroup): Group {
    return {
        ...group,
        lightIds: union(group.lightIds, Object.keys(absentMembers)),
    }
}

// The bridge reuses ids. A group that has both another name and other lights
// is taken for a new one, so that nothing aimed at the old one hits it.
function isSameGroup(group: Group, reading: Omit<Group, 'id'>): boolean {
    return (
        group.bridgeGroupId === reading.bridgeGroupId &&
        group.kind === reading.kind &&
        (group.name === reading.name ||
            hasSameLights(group.lightIds, reading.lightIds))
    )
}

function absentMembers(
    before: KnownGroup,
    listedIds: string[],
    now: number,
): KnownGroup['absentMembers'] {
    const absences = difference(withAbsentMembers(before).lightIds, listedIds)
        .map(
            (id) =>
                [
                    id,
                    stillAbsent(before.absentMembers[id] ?? null, now),
                ] as const,
        )
        .filter(([, absence]) => !absence.isConfirmed)
    return Object.fromEntries(absences)
}
