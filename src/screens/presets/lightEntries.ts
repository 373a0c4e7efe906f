import type { Group } from '../../domain/lights/group'
import {
    pickLights,
    type Light,
    type Lights,
    type LightState,
} from '../../domain/lights/light'
import { lightsWithoutRoom, type Home } from '../../domain/lights/target'

/** A list suits the form better than a record: it would read numeric keys as array indices. */
export interface LightEntry {
    id: string
    state: LightState
}

/** The entries of these lights. One that is new to the preset starts as it shines now. */
export function chooseLights(
    ids: string[],
    entries: LightEntry[],
    lights: Lights,
): LightEntry[] {
    return ids.flatMap((id) => {
        const state =
            entries.find((entry) => entry.id === id)?.state ?? lights[id]?.state
        return state ? [{ id, state }] : []
    })
}

interface LightSection {
    /** Absent for the lights that are in no room. */
    room?: Group
    lights: Light[]
}

/** The lights of the group, or else of the whole home, room by room. */
export function lightsByRoom(home: Home, group?: Group): LightSection[] {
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
