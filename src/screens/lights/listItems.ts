import type { Group } from '../../domain/lights/group'
import { pickLights } from '../../domain/lights/light'
import { lightsWithoutRoom, type Layout } from '../../domain/lights/target'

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

/** Each room with its lights under it, then the lights without a room, then the other groups. */
export function listItems(layout: Layout, collapsedIds: string[]): ListItem[] {
    const rooms = layout.groups.filter(({ kind }) => kind === 'room')
    const others = layout.groups.filter(({ kind }) => kind !== 'room')
    const roomless = lightsWithoutRoom(layout).map(({ id }) => id)

    return [
        ...rooms.flatMap((room) =>
            roomItems(room, layout, collapsedIds.includes(room.id)),
        ),
        ...(rooms.length > 0 && roomless.length > 0 ? [heading('noRoom')] : []),
        ...lightItems(roomless, null),
        ...(others.length > 0 ? [heading('otherGroups')] : []),
        ...others.map((group) => groupItem(group, null, true)),
    ]
}

function roomItems(
    room: Group,
    layout: Layout,
    isCollapsed: boolean,
): ListItem[] {
    const ids = pickLights(layout.lights, room.lightIds).map(({ id }) => id)
    if (ids.length === 0) return [groupItem(room, null, true)]
    if (isCollapsed) return [groupItem(room, true, true)]
    return [groupItem(room, false, false), ...lightItems(ids, room)]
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

function lightItems(ids: string[], room: Group | null): ListItem[] {
    return ids.map((id, index) => ({
        key: `${room?.id ?? 'light'}-${id}`,
        type: 'light',
        id,
        isFirst: room === null && index === 0,
        isLast: index === ids.length - 1,
    }))
}

function heading(text: 'noRoom' | 'otherGroups'): ListItem {
    return { key: text, type: 'heading', text }
}
