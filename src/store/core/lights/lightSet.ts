import type { LightSet } from '../../../bridge/commands/plans'
import { ALL_LIGHTS, hasSameLights } from '../../../domain/lights/group'
import type { Home } from '../../../domain/lights/home'
import {
    isEveryLight,
    targetLights,
    type Target,
} from '../../../domain/lights/target'

/** The lights of a target, with the group by which one command reaches them all. */
export function lightSetOf(target: Target, home: Home): LightSet {
    const lights = targetLights(target, home)
    if (isEveryLight(target, home)) return { lights, bridgeGroupId: ALL_LIGHTS }
    if (target === 'all') return { lights, bridgeGroupId: null }

    const ids = lights.map(({ id }) => id)
    const group = home.groups.find(
        ({ id, lightIds }) =>
            target.groupIds.includes(id) && hasSameLights(lightIds, ids),
    )
    return { lights, bridgeGroupId: group?.bridgeGroupId ?? null }
}
