import type { Group } from '../../domain/group'
import {
    pickLights,
    type Light,
    type Lights,
    type LightState,
} from '../../domain/light'
import { lightsWithoutRoom, type Home } from '../../domain/target'

/** A list suits the form better than a record: it would read numeric keys as array indices. */
export interface LampEntry {
    id: string
    state: LightState
}

/** The entries of these lamps. One that is new to the preset starts as it shines now. */
export function chooseLamps(
    ids: string[],
    entries: LampEntry[],
    lights: Lights,
): LampEntry[] {
    return ids.flatMap((id) => {
        const state =
            entries.find((entry) => entry.id === id)?.state ?? lights[id]?.state
        return state ? [{ id, state }] : []
    })
}

interface LampSection {
    /** Absent for the lamps that are in no room. */
    room?: Group
    lights: Light[]
}

/** The lamps of the group, or else of the whole home, room by room. */
export function lampsByRoom(home: Home, group?: Group): LampSection[] {
    const isOffered = ({ id }: Light): boolean =>
        group?.lightIds.includes(id) ?? true
    const inRooms = home.groups
        .filter(({ kind }) => kind === 'room')
        .map((room) => ({
            room,
            lights: pickLights(home.lights, room.lightIds).filter(isOffered),
        }))
    const roomless = { lights: lightsWithoutRoom(home).filter(isOffered) }
    return [...inRooms, roomless].filter(({ lights }) => lights.length > 0)
}
