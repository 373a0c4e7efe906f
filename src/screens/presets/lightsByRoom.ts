import type { Group } from '../../domain/lights/group'
import { lightsWithoutRoom, type Home } from '../../domain/lights/home'
import { pickLights, type Light } from '../../domain/lights/light'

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
