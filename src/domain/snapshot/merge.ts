import { unionBy } from 'es-toolkit'
import { withoutPresets } from '../userData/removals'
import type { UserData } from '../userData/userData'
import { MAX_WIDGET_SLOTS, slotKey } from '../widget/widgetSlot'
import { remapLights } from './fitToBridge'
import { matchLights } from './matchLights'
import type { Snapshot } from './snapshot'

const idOf = ({ id }: { id: string }): string => id

/** Both must use the same light ids. The newer one's `geoHome` and widget buttons take precedence. */
export function joinUserData(older: UserData, newer: UserData): UserData {
    return {
        presets: unionBy(older.presets, newer.presets, idOf),
        schedules: unionBy(older.schedules, newer.schedules, idOf),
        geoHome: newer.geoHome ?? older.geoHome,
        geoProfiles: unionBy(older.geoProfiles, newer.geoProfiles, idOf),
        widgetSlots: unionBy(
            newer.widgetSlots,
            older.widgetSlots,
            slotKey,
        ).slice(0, MAX_WIDGET_SLOTS),
    }
}

/** Merges snapshots from two bridges into one that uses the older one's light ids. */
export function joinSnapshots(older: Snapshot, newer: Snapshot): Snapshot {
    const match = matchLights(
        newer.lights,
        older.lights,
        newer.bridgeId === older.bridgeId,
    )
    // A light that only the newer bridge has gets a suffix, so that its id clashes with
    // no older one.
    const olderId = (id: string): string =>
        match(id) ?? `${id}@${newer.bridgeId ?? ''}`
    const { userData, groups } = remapLights(newer, olderId)
    const lights = newer.lights.map((light) => ({
        ...light,
        id: olderId(light.id),
    }))
    return {
        bridgeId: older.bridgeId,
        lights: unionBy(older.lights, lights, idOf),
        groups: [...older.groups, ...groups],
        userData: joinUserData(older.userData, userData),
        doneIds: [...older.doneIds, ...newer.doneIds],
        remoteAddress: newer.remoteAddress ?? older.remoteAddress,
    }
}

/** A backup holds no timers, so those on the phone stay. One whose preset goes is cancelled. */
export function keepTimers(incoming: UserData, current: UserData): UserData {
    const incomingIds = new Set(
        [...incoming.presets, ...incoming.schedules].map(({ id }) => id),
    )
    const timers = current.schedules.filter(
        ({ kind, id }) => kind === 'timer' && !incomingIds.has(id),
    )
    const gonePresets = current.presets.filter(({ id }) => !incomingIds.has(id))
    const merged = {
        ...incoming,
        presets: [...incoming.presets, ...gonePresets],
        schedules: [...incoming.schedules, ...timers],
    }
    return withoutPresets(merged, gonePresets.map(idOf))
}
