import { difference, differenceBy, isEqual, sortBy, union } from 'es-toolkit'
import { stillAbsent, type Absence } from './absence'
import { hasSameLights, hasSameNameAndKind, type Group } from './group'
import { matchReadings, type MatchRule } from './matchReadings'
import { isCreatedFrom, isNumberedCopy, isPendingGroup } from './pending'

/** A group that the bridge lists, or once listed. */
export interface KnownGroup {
    /** As it was last listed. */
    group: Group
    absence: Absence | null
    /** The lights that it no longer lists, by id, until their absence is confirmed. */
    absentMembers: Record<string, Absence>
}

export function presentGroup(group: Group): KnownGroup {
    return { group, absence: null, absentMembers: {} }
}

type ListedGroup = Omit<Group, 'id'>

// The bridge reuses its ids, so the id alone is never enough: whatever aims at a
// deleted group must not reach the group that got its id.
const MATCH_RULES: MatchRule<KnownGroup, ListedGroup>[] = [
    ({ group }, reading) =>
        group.bridgeGroupId === reading.bridgeGroupId &&
        hasSameNameAndKind(group, reading),
    // It was renamed.
    ({ group }, reading) =>
        group.bridgeGroupId === reading.bridgeGroupId &&
        group.kind === reading.kind &&
        (group.lightIds.length > 0 || isNumberedCopy(group, reading)) &&
        hasSameLights(group.lightIds, reading.lightIds),
    ({ group }, reading) =>
        isPendingGroup(group) && isCreatedFrom(group, reading),
    // It was deleted and made again.
    ({ group }, reading) =>
        !isPendingGroup(group) && hasSameNameAndKind(group, reading),
]

/** The known groups after a reading. Those that it lacks are kept, as absent. */
export function recogniseGroups(
    known: KnownGroup[],
    readings: ListedGroup[],
    now: number,
    newId: () => string,
): KnownGroup[] {
    const presentFirst = sortBy(known, [({ absence }) => absence !== null])
    const matches = matchReadings(presentFirst, readings, MATCH_RULES)
    const listed = readings.map((reading): KnownGroup => {
        const before = matches.get(reading)
        if (!before) return presentGroup({ ...reading, id: newId() })
        return {
            ...presentGroup({ ...reading, id: before.group.id }),
            absentMembers: absentMembers(before, reading.lightIds, now),
        }
    })
    const absent = differenceBy(known, listed, ({ group }) => group.id).map(
        (before) => ({
            ...before,
            // A room is often emptied just before it is deleted.
            group: withAbsentMembers(before),
            absence: stillAbsent(before.absence, now),
        }),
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

function absentMembers(
    before: KnownGroup,
    listedIds: string[],
    now: number,
): KnownGroup['absentMembers'] {
    const absences: KnownGroup['absentMembers'] = {}
    for (const id of difference(
        withAbsentMembers(before).lightIds,
        listedIds,
    )) {
        const absence = stillAbsent(before.absentMembers[id] ?? null, now)
        if (!absence.isConfirmed) absences[id] = absence
    }
    return absences
}
