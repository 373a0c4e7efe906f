import { isEqual, xor } from 'es-toolkit'
import { hasApi, type BridgeIdentity } from './bridge'

/**
 * A "fixed" group cannot be edited here: a fitting of several lamps, which the
 * bridge makes, or an entertainment area.
 */
export type GroupKind = 'room' | 'zone' | 'group' | 'fixed'

export interface GroupDraft {
    name: string
    kind: GroupKind
    /** The bridge's word for the type of room or zone, such as "Living room". */
    roomClass: string | null
    lightIds: string[]
}

/** A group as the bridge lists it. */
export interface GroupReading extends GroupDraft {
    bridgeGroupId: string
}

export interface Group extends GroupReading {
    /** The app's own id. Unlike the bridge's, it is never given to another group. */
    id: string
}

/** Gives each reading the id under which the app knows that group, or a new one. */
export function recogniseGroups(
    known: Group[],
    readings: GroupReading[],
    newId: () => string,
): Group[] {
    return readings.map((reading) => {
        const before = known.find((group) => isSameGroup(group, reading))
        const group = { ...reading, id: before?.id ?? newId() }
        return before && isEqual(before, group) ? before : group
    })
}

export function hasSameLights(a: string[], b: string[]): boolean {
    return a.length === b.length && xor(a, b).length === 0
}

// The bridge reuses ids. A group that has both another name and other lights
// is taken for a new one, so that nothing aimed at the old one hits it.
function isSameGroup(group: Group, reading: GroupReading): boolean {
    return (
        group.bridgeGroupId === reading.bridgeGroupId &&
        group.kind === reading.kind &&
        (group.name === reading.name ||
            hasSameLights(group.lightIds, reading.lightIds))
    )
}

const API_SINCE: Record<GroupKind, number> = {
    group: 0,
    fixed: 0,
    room: 11,
    zone: 30,
}

export function canHaveGroup(bridge: BridgeIdentity, kind: GroupKind): boolean {
    return hasApi(bridge, API_SINCE[kind])
}

/** The rooms that must give up lamps if the group with this id becomes the draft. */
export function roomsLosingLights(
    draft: GroupDraft,
    id: string | null,
    groups: Group[],
): Group[] {
    if (draft.kind !== 'room') return []
    return groups.filter(
        (other) =>
            other.kind === 'room' &&
            other.id !== id &&
            other.lightIds.some((lightId) => draft.lightIds.includes(lightId)),
    )
}
