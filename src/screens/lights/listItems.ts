import type { Group } from '../../domain/group'
import { pickLights } from '../../domain/light'
import { lightsWithoutRoom, type Home } from '../../domain/target'

/** Where a row stands in its card, which decides its rounded corners. */
export interface Edges {
    isFirst: boolean
    isLast: boolean
}

export type ListItem = { key: string } & (
    | { type: 'heading'; text: 'noRoom' | 'otherGroups' }
    | ({ type: 'group'; group: Group; isCollapsed: boolean | null } & Edges)
    | ({ type: 'light'; id: string } & Edges)
)

/** Each room with its lamps under it, then the lamps without a room, then the other groups. */
export function listItems(home: Home, collapsedIds: string[]): ListItem[] {
    const rooms = home.groups.filter(({ kind }) => kind === 'room')
    const others = home.groups.filter(({ kind }) => kind !== 'room')
    const roomless = lightsWithoutRoom(home).map(({ id }) => id)

    return [
        ...rooms.flatMap((room) =>
            roomItems(room, home, collapsedIds.includes(room.id)),
        ),
        ...(rooms.length > 0 && roomless.length > 0 ? [heading('noRoom')] : []),
        ...lightItems(roomless, true),
        ...(others.length > 0 ? [heading('otherGroups')] : []),
        ...others.map((group) => groupItem(group, null, true)),
    ]
}

function roomItems(room: Group, home: Home, isCollapsed: boolean): ListItem[] {
    const ids = isCollapsed
        ? []
        : pickLights(home.lights, room.lightIds).map(({ id }) => id)
    return [
        groupItem(room, isCollapsed, ids.length === 0),
        ...lightItems(ids, false),
    ]
}

function groupItem(
    group: Group,
    isCollapsed: boolean | null,
    isLast: boolean,
): ListItem {
    return {
        key: group.id,
        type: 'group',
        group,
        isCollapsed,
        isFirst: true,
        isLast,
    }
}

function lightItems(ids: string[], startsCard: boolean): ListItem[] {
    return ids.map((id, index) => ({
        key: `light-${id}`,
        type: 'light',
        id,
        isFirst: startsCard && index === 0,
        isLast: index === ids.length - 1,
    }))
}

function heading(text: 'noRoom' | 'otherGroups'): ListItem {
    return { key: text, type: 'heading', text }
}
