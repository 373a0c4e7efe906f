import { omit } from 'es-toolkit'
import type { Address } from '../connection/address'
import type { Group } from '../lights/group'
import type { LightIdentity } from '../lights/light'
import { dueAt } from '../schedules/schedule'
import { EMPTY_USER_DATA, type UserData } from '../userData/userData'

const PARTS_OF_VERSION_1 = [
    'presets',
    'schedules',
    'geoHome',
    'geoProfiles',
    'widgetSlots',
] as const

/** A part of the user data that a backup need not have, since version 1 lacked it. */
export type OptionalPart = Exclude<
    keyof UserData,
    (typeof PARTS_OF_VERSION_1)[number]
>

export const OPTIONAL_PARTS = Object.keys(
    omit(EMPTY_USER_DATA, PARTS_OF_VERSION_1),
) as OptionalPart[]

/** User data with all that is needed to set it up on another phone or another bridge. */
export interface Snapshot {
    userData: UserData
    /** The bridge to which the light ids in `userData` and `groups` belong. */
    bridgeId: string | null
    lights: LightIdentity[]
    groups: Group[]
    /** The events that have fired. */
    doneIds: string[]
    remoteAddress: Address | null
    /** The parts that its backup file lacks. An import keeps these as they are on the phone. */
    omittedParts?: OptionalPart[]
}

export interface FiredEvent {
    itemId: string
    dueAt: number
}

/** An event whose time is still ahead has not fired, even if the file calls it done. */
export function firedEvents(
    { userData, doneIds }: Snapshot,
    now: number,
): FiredEvent[] {
    const done = new Set(doneIds)
    return userData.schedules
        .filter((schedule) => done.has(schedule.id) && dueAt(schedule) <= now)
        .map((schedule) => ({ itemId: schedule.id, dueAt: dueAt(schedule) }))
}
