import type { Group } from './group'
import { pickLights, type Light, type Lights } from './light'

/** The lights and groups of the paired bridge. */
export interface Home {
    lights: Lights
    groups: Group[]
}

export interface Selection {
    lightIds: string[]
    groupIds: string[]
}

/** An empty selection means no light, never all of them. */
export type Target = 'all' | Selection

/** What a schedule, a geofence profile or a widget button does. */
export type LightAction =
    { kind: 'preset'; presetId: string } | { kind: 'off'; target: Target }

export function targetLights(target: Target, home: Home): Light[] {
    if (target === 'all') return Object.values(home.lights)

    const members = home.groups
        .filter((group) => target.groupIds.includes(group.id))
        .flatMap((group) => group.lightIds)
    return pickLights(home.lights, [
        ...new Set([...target.lightIds, ...members]),
    ])
}

export function lightTarget(lightId: string): Selection {
    return { lightIds: [lightId], groupIds: [] }
}

export function groupTarget(groupId: string): Selection {
    return { lightIds: [], groupIds: [groupId] }
}

export function lightsWithoutRoom({ lights, groups }: Home): Light[] {
    const inRooms = new Set(
        groups
            .filter(({ kind }) => kind === 'room')
            .flatMap(({ lightIds }) => lightIds),
    )
    return Object.values(lights).filter(({ id }) => !inRooms.has(id))
}
