import { sortBy } from 'es-toolkit'
import { hasSameLights, type Group } from '../lights/group'
import { replaceReferences } from '../userData/references'
import type { UserData } from '../userData/userData'
import { plainName } from './matchLights'

type Likeness = (wanted: Group, held: Group) => boolean

const isTwin: Likeness = (wanted, held) =>
    hasSameLights(wanted.lightIds, held.lightIds)
const isNamesake: Likeness = (wanted, held) =>
    plainName(wanted) === plainName(held)
const sharesLight: Likeness = (wanted, held) =>
    held.lightIds.some((id) => wanted.lightIds.includes(id))
// Given a name that is taken, the bridge adds a number, and cuts the name to fit.
const isNumberedCopy: Likeness = (wanted, held) => {
    const stem = plainName(held).replace(/ \d{1,2}$/, '')
    return stem !== plainName(held) && plainName(wanted).startsWith(stem)
}
const isRenamed: Likeness = (wanted, held) =>
    wanted.bridgeGroupId === held.bridgeGroupId || isNumberedCopy(wanted, held)

/** The surest first. All of a row must hold. */
const WAYS_TO_MATCH: Likeness[][] = [
    [(wanted, held) => wanted.id === held.id],
    [isTwin, isNamesake],
    [isTwin, sharesLight, isRenamed],
    [sharesLight, isNamesake],
]

/** The bridge's group that stands for one of the backup. */
export function matchGroup(group: Group, groups: Group[]): Group | undefined {
    const ownKindFirst = sortBy(groups, [({ kind }) => kind !== group.kind])
    return WAYS_TO_MATCH.flatMap((way) =>
        ownKindFirst.filter((held) => way.every((holds) => holds(group, held))),
    )[0]
}

export function canBeCreated({ kind, lightIds }: Group): boolean {
    return kind !== 'fixed' && lightIds.length > 0
}

/** Points what aimed at a group of the backup at the bridge's group, or with none at its lights. */
export function repointGroup(
    userData: UserData,
    from: Group,
    to: Group | undefined,
): UserData {
    return replaceReferences(userData, {
        group: (id) => (id === from.id ? (to?.id ?? from) : id),
    })
}
