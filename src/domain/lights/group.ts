import { difference, sortBy, union, xor } from 'es-toolkit'
import { hasApi, type BridgeIdentity } from '../connection/bridge'

/**
 * A "fixed" group cannot be edited here: a fitting of several lights, which the
 * bridge makes, or an entertainment area.
 */
export const GROUP_KINDS = ['room', 'zone', 'group', 'fixed'] as const

export type GroupKind = (typeof GROUP_KINDS)[number]

/** The id of the bridge's own group of every light. */
export const ALL_LIGHTS = '0'

export interface GroupDraft {
    name: string
    kind: GroupKind
    /** The bridge's word for the type of room or zone, such as "Living room". */
    roomClass: string | null
    lightIds: string[]
}

/** A group as the bridge lists it. */
export interface GroupReading extends Omit<GroupDraft, 'lightIds'> {
    bridgeGroupId: string
    bridgeLightIds: string[]
}

export interface Group extends GroupDraft {
    /** The app's own id. Unlike the bridge's, it is never given to another group. */
    id: string
    bridgeGroupId: string
}

export function hasSameLights(a: string[], b: string[]): boolean {
    if (a.length !== b.length) return false
    return a.every((id, index) => id === b[index]) || xor(a, b).length === 0
}

export function hasSameNameAndKind(a: GroupDraft, b: GroupDraft): boolean {
    return a.name === b.name && a.kind === b.kind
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

/** The rooms that must give up lights if the group with this id becomes the draft. */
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

/**
 * Applies to `current` only what the owner changed between `shown` and `edited`, so that
 * what another app changed meanwhile stays.
 */
export function mergeDrafts(
    shown: GroupDraft,
    edited: GroupDraft,
    current: GroupDraft,
): GroupDraft {
    const added = difference(edited.lightIds, shown.lightIds)
    const removed = difference(shown.lightIds, edited.lightIds)
    return {
        kind: current.kind,
        name: edited.name === shown.name ? current.name : edited.name,
        roomClass:
            edited.roomClass === shown.roomClass
                ? current.roomClass
                : edited.roomClass,
        lightIds: union(difference(current.lightIds, removed), added),
    }
}

/** The official app shows zones, but no plain groups. */
export function defaultGroupKind(bridge: BridgeIdentity): GroupKind {
    return canHaveGroup(bridge, 'zone') ? 'zone' : 'group'
}

export function hasRoomClass(kind: GroupKind): boolean {
    return kind === 'room' || kind === 'zone'
}

/** The groups that the order does not name come last, as they were. */
export function inRoomOrder(groups: Group[], roomOrder: string[]): Group[] {
    return sortBy(groups, [
        ({ id }) =>
            roomOrder.includes(id) ? roomOrder.indexOf(id) : roomOrder.length,
    ])
}
