import { findGroup, type Home, type Layout } from './home'
import { pickLights, type LightInfo } from './light'

export interface Selection {
    lightIds: string[]
    groupIds: string[]
}

/** An empty selection means no light, never all of them. */
export type Target = 'all' | Selection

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
