import { actionsOf } from '../geofence/profileChoice'
import type { Group } from '../lights/group'
import type { LightAction } from '../presets/action'
import type { UserData } from '../userData/userData'

export type SwitchableItems = Pick<UserData, 'schedules' | 'geoProfiles'>

/** The schedules and profiles that are switched on, but reach none of these lights. */
export function itemsWithoutLights(
    userData: UserData,
    groups: Group[],
    lightIds: string[],
): SwitchableItems {
    const lights = new Set(lightIds)
    const members = new Map<string | null, Set<string>>(
        groups.map((group) => [
            group.id,
            new Set(group.lightIds.filter((id) => lights.has(id))),
        ]),
    )
    const workingPresetIds = new Set(
        userData.presets
            .filter(({ groupId, states }) =>
                Object.keys(states).some((id) =>
                    (members.get(groupId) ?? lights).has(id),
                ),
            )
            .map(({ id }) => id),
    )

    function reachesLight(action: LightAction): boolean {
        if (action.kind === 'preset')
            return workingPresetIds.has(action.presetId)
        const { target } = action
        return (
            target === 'all' ||
            target.lightIds.some((id) => lights.has(id)) ||
            target.groupIds.some((id) => (members.get(id)?.size ?? 0) > 0)
        )
    }

    return {
        schedules: userData.schedules.filter(
            ({ enabled, action }) => enabled && !reachesLight(action),
        ),
        geoProfiles: userData.geoProfiles.filter((profile) => {
            // A profile with no action stays on: its job is to keep lower profiles from running.
            const actions = actionsOf(profile)
            return (
                profile.enabled &&
                actions.length > 0 &&
                !actions.some(reachesLight)
            )
        }),
    }
}

export function switchOff(
    userData: UserData,
    items: SwitchableItems,
): UserData {
    const chosen = new Set<object>([...items.schedules, ...items.geoProfiles])
    const switched = <Item extends object>(item: Item): Item =>
        chosen.has(item) ? { ...item, enabled: false } : item
    return {
        ...userData,
        schedules: userData.schedules.map(switched),
        geoProfiles: userData.geoProfiles.map(switched),
    }
}
