import type { Group } from './group'
import type { Light, LightInfo } from './light'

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

export function findGroup(
    layout: Layout,
    id: string | null,
): Group | undefined {
    const hasId = (group: Group): boolean => group.id === id
    return layout.groups.find(hasId) ?? layout.absentGroups?.find(hasId)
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
