import type { Group } from './group'
import { pickLights, type Light, type LightInfo } from './light'

/** The lights and groups of the paired bridge. */
export interface Home<L extends LightInfo = Light> {
    lights: Record<string, L>
    groups: Group[]
    /** Groups that the bridge no longer lists. Targeting one reaches its last known lights. */
    absentGroups?: Group[]
    /** The lights that the target "all" leaves out. */
    exemptLightIds?: string[]
}

/** The lights and groups, without the lights' current states. */
export type Layout = Home<LightInfo>

export interface Selection {
    lightIds: string[]
    groupIds: string[]
}

/** An empty selection means no light, never all of them. */
export type Target = 'all' | Selection

/** What a schedule, a geofence profile or a widget button does. */
export type LightAction =
    { kind: 'preset'; presetId: string } | { kind: 'off'; target: Target }

export function findGroup(
    layout: Layout,
    id: string | null,
): Group | undefined {
    const hasId = (group: Group): boolean => group.id === id
    return layout.groups.find(hasId) ?? layout.absentGroups?.find(hasId)
}

export function targetLights<L extends LightInfo>(
    target: Target,
    home: Home<L>,
): L[] {
    if (target === 'all')
        return Object.values(home.lights).filter(
            ({ id }) => !home.exemptLightIds?.includes(id),
        )

    const members = target.groupIds.flatMap(
        (id) => findGroup(home, id)?.lightIds ?? [],
    )
    return pickLights(home.lights, [
        ...new Set([...target.lightIds, ...members]),
    ])
}

/** Whether the target means every light on the bridge, even one that the app has not read. */
export function isEveryLight(
    target: Target,
    { exemptLightIds = [] }: Layout,
): boolean {
    return target === 'all' && exemptLightIds.length === 0
}

export function lightTarget(lightId: string): Selection {
    return { lightIds: [lightId], groupIds: [] }
}

export function groupTarget(groupId: string): Selection {
    return { lightIds: [], groupIds: [groupId] }
}

export function roomOfLight(
    { groups }: Layout,
    lightId: string,
): Group | undefined {
    return groups.find(
        ({ kind, lightIds }) => kind === 'room' && lightIds.includes(lightId),
    )
}

export function lightsWithoutRoom<L extends LightInfo>({
    lights,
    groups,
}: Home<L>): L[] {
    const inRooms = new Set(
        groups
            .filter(({ kind }) => kind === 'room')
            .flatMap(({ lightIds }) => lightIds),
    )
    return Object.values(lights).filter(({ id }) => !inRooms.has(id))
}
