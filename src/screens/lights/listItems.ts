import { sortByName } from '../../components/light/sortByName'
import type { Edges } from '../../components/lightCards/edges'
import { matchesSearch } from '../../domain/common/search'
import type { Group } from '../../domain/lights/group'
import { lightsWithoutRoom, type Layout } from '../../domain/lights/home'
import { pickLights, type LightInfo } from '../../domain/lights/light'

export type ListItem = { key: string } & (
    | { type: 'heading'; text: 'noRoom' | 'otherGroups' }
    | {
          type: 'group'
          group: Group
          isCollapsed: boolean | null
          isLast: boolean
      }
    | ({ type: 'light'; id: string } & Edges)
)

/** Each room with its lights under it, then the lights without a room, then the other groups. */
export function listItems(
    layout: Layout,
    collapsedIds: string[],
    search = '',
): ListItem[] {
    const isFound = ({ name }: { name: string }): boolean =>
        matchesSearch(search, [name])
    const rooms = layout.groups.filter(({ kind }) => kind === 'room')
    const others = layout.groups
        .filter(({ kind }) => kind !== 'room')
        .filter(isFound)
    const roomless = lightsWithoutRoom(layout).filter(isFound)

    return [
        ...rooms.flatMap((room) =>
            search.trim() === ''
                ? roomItems(room, layout, collapsedIds.includes(room.id))
                : foundRoomItems(room, layout, search),
        ),
        ...(rooms.length > 0 && roomless.length > 0 ? [heading('noRoom')] : []),
        ...lightItems(roomless, null),
        ...(others.length > 0 ? [heading('otherGroups')] : []),
        ...sortByName(others).map((group) => groupItem(group, null, true)),
    ]
}

function roomItems(
    room: Group,
    layout: Layout,
    isCollapsed: boolean,
): ListItem[] {
    const lights = pickLights(layout.lights, room.lightIds)
    if (lights.length === 0) return [groupItem(room, null, true)]
    if (isCollapsed) return [groupItem(room, true, true)]
    return [groupItem(room, false, false), ...lightItems(lights, room)]
}

/** A light that is found shows under its room, even if that is folded. */
function foundRoomItems(
    room: Group,
    layout: Layout,
    search: string,
): ListItem[] {
    const lights = pickLights(layout.lights, room.lightIds).filter(({ name }) =>
        matchesSearch(search, [name, room.name]),
    )
    if (lights.length === 0 && !matchesSearch(search, [room.name])) return []
    return [
        groupItem(room, null, lights.length === 0),
        ...lightItems(lights, room),
    ]
}

function groupItem(
    group: Group,
    isCollapsed: boolean | null,
    isLast: boolean,
): ListItem {
    return { key: group.id, type: 'group', group, isCollapsed, isLast }
}

function lightItems(lights: LightInfo[], room: Group | null): ListItem[] {
    return sortByName(lights).map(({ id }, index) => ({
        key: `${room?.id ?? 'light'}-${id}`,
        type: 'light',
        id,
        isFirst: room === null && index === 0,
        isLast: index === lights.length - 1,
    }))
}

function heading(text: 'noRoom' | 'otherGroups'): ListItem {
    return { key: text, type: 'heading', text }
}
