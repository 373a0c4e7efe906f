import { keyBy } from 'es-toolkit'
import { isLongGone } from '../lights/absence'
import type { KnownGroup } from '../lights/knownGroups'
import type { KnownLights } from '../lights/knownLights'
import { isPendingGroup } from '../lights/pending'
import type { References } from './uses'

interface KnownLightsAndGroups {
    knownLights: KnownLights
    knownGroups: KnownGroup[]
}

/** Drops the lights and groups that are long gone, and that nothing refers to. A pending group stays. */
export function forgetLongGone(
    known: KnownLightsAndGroups,
    getUsed: () => References,
    now: number,
): KnownLightsAndGroups {
    const knownGroups = known.knownGroups.filter(
        (each) =>
            !isLongGone(each, now) ||
            getUsed().group.has(each.group.id) ||
            isPendingGroup(each.group),
    )
    const members = new Set(knownGroups.flatMap(({ group }) => group.lightIds))
    const lights = Object.values(known.knownLights).filter(
        (light) =>
            !isLongGone(light, now) ||
            getUsed().light.has(light.id) ||
            members.has(light.id),
    )
    const isUnchanged =
        knownGroups.length === known.knownGroups.length &&
        lights.length === Object.keys(known.knownLights).length
    return isUnchanged
        ? known
        : { knownLights: keyBy(lights, ({ id }) => id), knownGroups }
}
