import { actionsOf } from '../geofence/profileChoice'
import type { LightIdentity } from '../lights/light'
import type { Layout, LightAction } from '../lights/target'
import { actionChanges } from '../presets/action'
import { replaceLightIds, replaceReferences } from '../userData/references'
import type { UserData } from '../userData/userData'
import { matchLights, type LightMatch } from './matchLights'
import type { Snapshot } from './snapshot'

export interface Fitted {
    snapshot: Snapshot
    /** How many references to lights that the bridge does not have were dropped. */
    droppedCount: number
    /** The lights that those references meant, as far as the snapshot describes them. */
    missingLights: LightIdentity[]
}

/** Rewrites a snapshot to use the light ids of the paired bridge. */
export function fitToBridge(
    snapshot: Snapshot,
    bridgeId: string,
    lights: Layout['lights'],
): Fitted {
    const match = matchLights(
        snapshot.lights,
        Object.values(lights),
        snapshot.bridgeId === bridgeId,
    )
    const droppedIds: string[] = []
    const { userData, groups } = remapLights(snapshot, (id) => {
        const idNow = match(id)
        if (idNow === null) droppedIds.push(id)
        return idNow
    })
    const missingIds = new Set(droppedIds)
    return {
        droppedCount: droppedIds.length,
        missingLights: snapshot.lights.filter(({ id }) => missingIds.has(id)),
        snapshot: {
            ...snapshot,
            bridgeId,
            lights: Object.values(lights),
            groups,
            userData: disableItemsWithoutLights(userData, { lights, groups }),
        },
    }
}

/** Changes each reference to a light, and drops those that have no match. */
export function remapLights(
    { userData, groups }: Snapshot,
    match: LightMatch,
): Pick<Snapshot, 'userData' | 'groups'> {
    return {
        groups: groups.map((group) => ({
            ...group,
            lightIds: replaceLightIds(group.lightIds, match),
        })),
        userData: replaceReferences(userData, { light: match }),
    }
}

function disableItemsWithoutLights(
    userData: UserData,
    layout: Layout,
): UserData {
    const hasNoLights = (action: LightAction): boolean =>
        Object.keys(actionChanges(action, userData.presets, layout)).length ===
        0
    return {
        ...userData,
        schedules: userData.schedules.map((schedule) =>
            hasNoLights(schedule.action)
                ? { ...schedule, enabled: false }
                : schedule,
        ),
        geoProfiles: userData.geoProfiles.map((profile) => {
            // A profile that does nothing on purpose keeps those below it quiet.
            const actions = actionsOf(profile)
            return actions.length > 0 && actions.every(hasNoLights)
                ? { ...profile, enabled: false }
                : profile
        }),
    }
}
