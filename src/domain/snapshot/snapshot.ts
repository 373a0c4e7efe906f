import type { Address } from '../connection/address'
import type { Group } from '../lights/group'
import { dueAt } from '../schedules/schedule'
import type { UserData } from '../userData/userData'
import type { LightIdentity } from '../lights/light'

/** The parts of the user data that a backup need not have. A version 1 file has none of them. */
export const OPTIONAL_PARTS = [
    'accessorySetups',
    'away',
    'exemptLightIds',
    'roomOrder',
    'pinnedTiles',
    'hiddenTiles',
] as const satisfies (keyof UserData)[]

export type OptionalPart = (typeof OPTIONAL_PARTS)[number]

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
    /** What its file says nothing about. An import keeps the phone's. */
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
