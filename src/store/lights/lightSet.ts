import { ALL_LIGHTS } from '../../bridge/command'
import type { LightSet } from '../../bridge/plans'
import { hasSameLights } from '../../domain/group'
import { targetLights, type Home, type Target } from '../../domain/target'

/** The lights of a target, with the group by which one command reaches them all. */
export function lightSetOf(target: Target, home: Home): LightSet {
    const lights = targetLights(target, home)
    if (target === 'all') return { lights, bridgeGroupId: ALL_LIGHTS }

    const ids = lights.map(({ id }) => id)
    const group = home.groups.find(
        ({ id, lightIds }) =>
            target.groupIds.includes(id) && hasSameLights(lightIds, ids),
    )
    return { lights, bridgeGroupId: group?.bridgeGroupId ?? null }
}
