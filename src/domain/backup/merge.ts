import { unionBy } from 'es-toolkit'
import type { Library } from '../library'
import { withoutPreset } from '../references'
import { MAX_WIDGET_SLOTS, slotKey } from '../widgetSlot'
import type { Belongings } from './belongings'
import { renumberLights } from './fitToBridge'
import { matchLights } from './matchLights'

const idOf = ({ id }: { id: string }): string => id

/** Of two libraries that use the same light ids. The newer one's home and widget buttons go first. */
export function joinLibraries(older: Library, newer: Library): Library {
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

/** What was made on two bridges, in the light ids of the older. */
export function joinBelongings(
    older: Belongings,
    newer: Belongings,
): Belongings {
    const match = matchLights(
        newer.lights,
        older.lights,
        newer.bridgeId === older.bridgeId,
    )
    // A lamp that only the newer bridge has gets an id that no number can clash with.
    const olderId = (id: string): string =>
        match(id) ?? `${id}@${newer.bridgeId ?? ''}`
    const { library, groups } = renumberLights(newer, olderId)
    const lights = newer.lights.map((lamp) => ({
        ...lamp,
        id: olderId(lamp.id),
    }))
    return {
        bridgeId: older.bridgeId,
        lights: unionBy(older.lights, lights, idOf),
        groups: [...older.groups, ...groups],
        library: joinLibraries(older.library, library),
        doneIds: [...older.doneIds, ...newer.doneIds],
        remoteAddress: newer.remoteAddress ?? older.remoteAddress,
    }
}

/** A backup holds no timers, so those on the phone stay. One whose preset goes is cancelled. */
export function keepTimers(incoming: Library, current: Library): Library {
    const incomingIds = new Set(
        [...incoming.presets, ...incoming.schedules].map(({ id }) => id),
    )
    const timers = current.schedules.filter(
        ({ kind, id }) => kind === 'timer' && !incomingIds.has(id),
    )
    const gonePresets = current.presets.filter(({ id }) => !incomingIds.has(id))
    const merged = {
        ...incoming,
        schedules: [...incoming.schedules, ...timers],
    }
    return gonePresets.reduce(
        (library, preset) => withoutPreset(library, preset),
        merged,
    )
}
