import { sortBy } from 'es-toolkit'
import { hasSameLights, type Group } from '../lights/group'
import { replaceReferences } from '../userData/references'
import type { UserData } from '../userData/userData'
import { comparableName } from './matchLights'

type Matcher = (wanted: Group, existing: Group) => boolean

const hasSameMembers: Matcher = (wanted, existing) =>
    hasSameLights(wanted.lightIds, existing.lightIds)
const hasSameName: Matcher = (wanted, existing) =>
    comparableName(wanted) === comparableName(existing)
const sharesLight: Matcher = (wanted, existing) =>
    existing.lightIds.some((id) => wanted.lightIds.includes(id))
// Given a name that is taken, the bridge adds a number, and cuts the name to fit.
const isNumberedCopy: Matcher = (wanted, existing) => {
    const stem = comparableName(existing).replace(/ \d{1,2}$/, '')
    return (
        stem !== comparableName(existing) &&
        comparableName(wanted).startsWith(stem)
    )
}
const isRenamed: Matcher = (wanted, existing) =>
    wanted.bridgeGroupId === existing.bridgeGroupId ||
    isNumberedCopy(wanted, existing)

/** The most certain rule first. A rule applies if all its matchers do. */
const MATCH_RULES: Matcher[][] = [
    [(wanted, existing) => wanted.id === existing.id],
    [hasSameMembers, hasSameName],
    [hasSameMembers, sharesLight, isRenamed],
    [sharesLight, hasSameName],
]

/** Finds the bridge's group that corresponds to a group of the snapshot. */
export function matchGroup(group: Group, groups: Group[]): Group | undefined {
    const ownKindFirst = sortBy(groups, [({ kind }) => kind !== group.kind])
    return MATCH_RULES.flatMap((rule) =>
        ownKindFirst.filter((existing) =>
            rule.every((matches) => matches(group, existing)),
        ),
    )[0]
}

export function canBeCreated({ kind, lightIds }: Group): boolean {
    return kind !== 'fixed' && lightIds.length > 0
}

/**
 * Redirects references from a snapshot's group to the bridge's group, or to its lights
 * if there is none.
 */
export function repointGroup(
    userData: UserData,
    from: Group,
    to: Group | undefined,
): UserData {
    return replaceReferences(userData, {
        group: (id) => (id === from.id ? (to?.id ?? from) : id),
    })
}
