import { pick, sortBy } from 'es-toolkit'
import type { Group } from '../lights/group'
import type { Target } from '../lights/target'
import { joinGroup } from './join'
import {
    findResource,
    resourcesOfType,
    type Behavior,
    type V2Resources,
} from './resource'

const OTHER_CATEGORIES = ['accessory', 'entertainment']
const COPIED = [
    'id',
    'kind',
    'enabled',
    'time',
    'weekdays',
    'fadeSec',
    'durationSec',
] as const

/** An automation that was made in the official app. */
export interface OfficialAutomation extends Pick<
    Behavior,
    (typeof COPIED)[number] | 'name'
> {
    /** Its rooms, zones and lights, as far as the bridge still has them. */
    target: Target
    canSwitch: boolean
}

/** By time of day, then by name. `lightIds` gives the app's id for each id of API v2. */
export function officialAutomations(
    resources: V2Resources,
    groups: Group[],
    lightIds: Map<string, string>,
): OfficialAutomation[] {
    function targetOf({ places }: Behavior): Target {
        const whole = places
            .filter((place) => place.lightIds.length === 0)
            .map(({ groupId }) => groupId)
        const isEverywhere = whole.some(
            (id) => findResource(resources, 'group', id)?.hasAllLights,
        )
        return isEverywhere
            ? 'all'
            : {
                  groupIds: whole.flatMap(
                      (id) => joinGroup(resources, id, groups)?.id ?? [],
                  ),
                  lightIds: places
                      .flatMap((place) => place.lightIds)
                      .flatMap((id) => lightIds.get(id) ?? []),
              }
    }

    const automations = resourcesOfType(resources, 'behavior').flatMap(
        (behavior): OfficialAutomation[] => {
            const script = findResource(
                resources,
                'behaviorScript',
                behavior.scriptId,
            )
            const category = script?.category ?? ''
            if (behavior.isForAccessory || OTHER_CATEGORIES.includes(category))
                return []
            return [
                {
                    ...pick(behavior, COPIED),
                    name: behavior.name ?? script?.name ?? null,
                    target: targetOf(behavior),
                    canSwitch:
                        behavior.kind !== 'other' || category === 'automation',
                },
            ]
        },
    )
    return sortBy(automations, [
        ({ time }) => time ?? '24:00',
        ({ name }) => name ?? '',
    ])
}
