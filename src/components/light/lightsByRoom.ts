import { groupBy } from 'es-toolkit'
import type { Group } from '../../domain/lights/group'
import { roomOfLight, type Home } from '../../domain/lights/home'
import type { LightInfo } from '../../domain/lights/light'
import { sortByName } from './sortByName'

const NO_ROOM = 'no-room'

interface LightSection<L> {
    /** Absent for the lights that are in no room. */
    room?: Group
    lights: L[]
}

/** The lights of the group, or else of the whole home, in the order of the Lights tab. */
export function lightsByRoom<L extends LightInfo>(
    home: Home<L>,
    group?: Group,
): LightSection<L>[] {
    const offered = Object.values(home.lights).filter(
        ({ id }) => group?.lightIds.includes(id) ?? true,
    )
    const byRoom = groupBy(
        sortByName(offered),
        ({ id }) => roomOfLight(home, id)?.id ?? NO_ROOM,
    )

    return [
        ...home.groups.map((room) => ({ room, lights: byRoom[room.id] ?? [] })),
        { lights: byRoom[NO_ROOM] ?? [] },
    ].filter(({ lights }) => lights.length > 0)
}
