import { countBy } from 'es-toolkit'
import type { Group } from '../lights/group'
import type { LightIdMap } from '../lights/knownLights'
import {
    findResource,
    resourcesOfType,
    type V2Light,
    type V2Resources,
} from './resource'

/** By the app's light id. */
export type V2Lights = Record<string, V2Light>

/** A light's number can be out of date in API v2. If two claim one, neither is trusted. */
export function joinLights(
    resources: V2Resources,
    { toApp }: LightIdMap,
): V2Lights {
    const lights = resourcesOfType(resources, 'light')
    const claims = countBy(lights, ({ bridgeLightId }) => bridgeLightId ?? '')
    const joined: V2Lights = {}
    for (const light of lights) {
        const { bridgeLightId } = light
        if (bridgeLightId !== null && claims[bridgeLightId] === 1)
            joined[toApp(bridgeLightId)] = light
    }
    return joined
}

/** The app's ids of the lights, by their ids in API v2. */
export function appIdsOf(lights: V2Lights): Map<string, string> {
    return new Map(Object.entries(lights).map(([appId, { id }]) => [id, appId]))
}

/** The room or zone that has this id in API v2. */
export function joinGroup(
    resources: V2Resources,
    id: string | null,
    groups: Group[],
): Group | undefined {
    const number = findResource(resources, 'group', id)?.bridgeGroupId
    return groups.find(({ bridgeGroupId }) => bridgeGroupId === number)
}
