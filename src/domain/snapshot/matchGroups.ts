import { comparableName } from '../common/name'
import type { BridgeIdentity } from '../connection/bridge'
import {
    canHaveGroup,
    hasRoomClass,
    hasSameLights,
    roomsLosingLights,
    type Group,
} from '../lights/group'
import { matchReadings } from '../lights/matchReadings'
import { isNumberedCopy } from '../lights/pending'

type Matcher = (wanted: Group, existing: Group) => boolean

const hasSameId: Matcher = (wanted, existing) => wanted.id === existing.id
const hasSameNumber: Matcher = (wanted, existing) =>
    wanted.bridgeGroupId === existing.bridgeGroupId
const hasSameName: Matcher = (wanted, existing) =>
    comparableName(wanted) === comparableName(existing)
const hasSameKind: Matcher = (wanted, existing) => wanted.kind === existing.kind
const hasSameMembers: Matcher = (wanted, existing) =>
    hasSameLights(wanted.lightIds, existing.lightIds)
const sharesLight: Matcher = (wanted, existing) =>
    existing.lightIds.some((id) => wanted.lightIds.includes(id))
const isEitherEmpty: Matcher = (...groups) =>
    groups.some(({ lightIds }) => lightIds.length === 0)
// A file need not name kinds, and a room can come back as a plain group.
const isEitherPlain: Matcher = (...groups) =>
    groups.some(({ kind }) => kind === 'group')

/** The most certain rule first. A rule applies if all its matchers do. */
const MATCH_RULES: Matcher[][] = [
    [hasSameId],
    [hasSameKind, hasSameName, hasSameMembers],
    [hasSameKind, hasSameName, sharesLight],
    [isEitherPlain, hasSameName, hasSameMembers],
    [hasSameKind, hasSameNumber, hasSameMembers, sharesLight],
    [isNumberedCopy, hasSameMembers, sharesLight],
    [hasSameKind, hasSameName, isEitherEmpty],
]

/** Finds the bridge's group for each group of a snapshot. No two get the same one. */
export function matchGroups(
    wanted: Group[],
    existing: Group[],
): Map<Group, Group> {
    return matchReadings(
        existing,
        wanted,
        MATCH_RULES.map(
            (rule) => (onBridge: Group, group: Group) =>
                rule.every((matches) => matches(group, onBridge)),
        ),
    )
}

/** The group as this bridge can create it without taking a light out of a room. Null if it cannot. */
export function asCreatable(
    group: Group,
    bridge: BridgeIdentity,
    existing: Group[],
): Group | null {
    if (group.kind === 'fixed') return null

    const keepsKind =
        canHaveGroup(bridge, group.kind) &&
        roomsLosingLights(group, null, existing).length === 0
    const draft: Group = keepsKind
        ? group
        : { ...group, kind: 'group', roomClass: null }
    // Only a room or a zone may be empty.
    return draft.lightIds.length > 0 || hasRoomClass(draft.kind) ? draft : null
}
