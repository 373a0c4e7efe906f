import { difference } from 'es-toolkit'
import { hasSameLights, type Group } from '../lights/group'
import type { Layout } from '../lights/home'
import type { Selection, Target } from '../lights/target'

/** Just these lights, by their rooms where possible. */
export function exactSelection(lightIds: string[], layout: Layout): Selection {
    return byRooms(lightIds, layout, (room) => room.lightIds)
}

/** For showing only. A room stands for its lights even if its plugs are not among them. */
export function selectionOfLights(
    lightIds: string[],
    layout: Layout,
): Selection {
    return byRooms(lightIds, layout, (room) =>
        room.lightIds.filter((id) => layout.lights[id]?.abilities.dims),
    )
}

export function targetOfLights(lightIds: string[], layout: Layout): Target {
    return hasSameLights(lightIds, Object.keys(layout.lights))
        ? 'all'
        : selectionOfLights(lightIds, layout)
}

function byRooms(
    lightIds: string[],
    { groups }: Layout,
    requiredIdsOf: (room: Group) => string[],
): Selection {
    const rooms = groups
        .filter(({ kind }) => kind === 'room')
        .filter((room) => {
            const requiredIds = requiredIdsOf(room)
            return (
                requiredIds.length > 0 &&
                requiredIds.every((id) => lightIds.includes(id))
            )
        })
    return {
        groupIds: rooms.map(({ id }) => id),
        lightIds: difference(
            lightIds,
            rooms.flatMap((room) => room.lightIds),
        ),
    }
}
