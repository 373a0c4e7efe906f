import { keyBy } from 'es-toolkit'
import { isLongGone } from '../lights/absence'
import type { KnownGroup } from '../lights/knownGroups'
import type { KnownLights } from '../lights/knownLights'
import type { UserData } from './userData'
import { referencesIn } from './uses'

export interface Known {
    knownLights: KnownLights
    knownGroups: KnownGroup[]
}

/** Drops the lights and groups that are long gone, and that nothing refers to. */
export function forgetLongGone(
    known: Known,
    userData: UserData,
    now: number,
): Known {
    const all = [...Object.values(known.knownLights), ...known.knownGroups]
    if (!all.some((each) => isLongGone(each, now))) return known

    const used = referencesIn(userData)
    const knownGroups = known.knownGroups.filter(
        (each) => !isLongGone(each, now) || used.group.has(each.group.id),
    )
    const members = new Set(knownGroups.flatMap(({ group }) => group.lightIds))
    const lights = Object.values(known.knownLights).filter(
        (light) =>
            !isLongGone(light, now) ||
            used.light.has(light.id) ||
            members.has(light.id),
    )
    return lights.length + knownGroups.length === all.length
        ? known
        : { knownLights: keyBy(lights, ({ id }) => id), knownGroups }
}
