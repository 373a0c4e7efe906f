import { difference, isEmptyObject, omit } from 'es-toolkit'
import { awayPhase } from '../away/away'
import { awayRooms } from '../away/awayRooms'
import { roomsLosingLights, type Group, type GroupDraft } from '../lights/group'
import type { Layout } from '../lights/home'
import { pickLights, type LightInfo } from '../lights/light'
import { groupTarget, targetLights } from '../lights/target'
import { actionChanges } from '../presets/action'
import { explicitPresets, type Preset } from '../presets/preset'
import { upcomingSchedules, type Schedule } from '../schedules/schedule'
import type { Scene } from '../sync/resource'
import type { Zone } from '../time/wallTime'
import type { UserData } from './userData'

/** The bridge and the user data before a change. */
export interface BeforeChange {
    layout: Layout
    scenes: Scene[]
    userData: UserData
    zone: Zone
    now: number
}

/** What is left with no light when lights leave a group or the bridge. */
export interface Consequences {
    emptiedGroups: Group[]
    deletedScenes: Scene[]
    stoppedSchedules: Schedule[]
    stopsAway: boolean
}

export interface RemovalConsequences extends Consequences {
    presetsLosingLight: Preset[]
}

export interface GroupConsequences extends Consequences {
    roomsLosingLights: Group[]
    /** The lights that leave the group, and with it the group's scenes. */
    lightsLeavingScenes: LightInfo[]
}

export function consequencesOfRemoval(
    lightId: string,
    before: BeforeChange,
): RemovalConsequences {
    const { layout, userData } = before
    const after = {
        ...layout,
        lights: omit(layout.lights, [lightId]),
        groups: layout.groups.map((group) => withoutMembers(group, [lightId])),
    }
    return {
        ...consequencesOf(before, after),
        presetsLosingLight: explicitPresets(userData.presets).filter(
            ({ states }) => lightId in states,
        ),
    }
}

/** What follows if `group`, or else a new group, becomes the draft. */
export function consequencesOfDraft(
    draft: GroupDraft,
    group: Group | undefined,
    before: BeforeChange,
): GroupConsequences {
    const { layout, scenes } = before
    const rooms = roomsLosingLights(draft, group?.id ?? null, layout.groups)
    const groups = layout.groups.map((each) => {
        if (each.id === group?.id) return { ...each, lightIds: draft.lightIds }
        return rooms.includes(each)
            ? withoutMembers(each, draft.lightIds)
            : each
    })
    const hasScenes =
        group &&
        scenes.some(
            ({ bridgeGroupId }) => bridgeGroupId === group.bridgeGroupId,
        )
    const leavingIds = difference(group?.lightIds ?? [], draft.lightIds)
    return {
        ...consequencesOf(before, { ...layout, groups }),
        roomsLosingLights: rooms,
        lightsLeavingScenes: hasScenes
            ? pickLights(layout.lights, leavingIds)
            : [],
    }
}

function consequencesOf(
    { layout, scenes, userData, zone, now }: BeforeChange,
    after: Layout,
): Consequences {
    const { away } = userData
    const losesAll = (hasLightsIn: (layout: Layout) => boolean): boolean =>
        hasLightsIn(layout) && !hasLightsIn(after)

    return {
        emptiedGroups: layout.groups.filter(({ id }) =>
            losesAll((each) => targetLights(groupTarget(id), each).length > 0),
        ),
        // The app's own scenes have a tag. The owner knows those as presets and schedules.
        deletedScenes: scenes
            .filter(({ tag }) => tag === null)
            .filter((scene) => losesAll((each) => sceneHasLights(scene, each))),
        stoppedSchedules: upcomingSchedules(userData.schedules, now).filter(
            ({ action }) =>
                losesAll(
                    (each) =>
                        !isEmptyObject(
                            actionChanges(action, userData.presets, each),
                        ),
                ),
        ),
        stopsAway:
            away !== null &&
            awayPhase(away, zone, now) !== 'over' &&
            losesAll((each) => awayRooms(away, each, null).length > 0),
    }
}

function sceneHasLights(scene: Scene, { lights, groups }: Layout): boolean {
    const group = groups.find(
        ({ bridgeGroupId }) => bridgeGroupId === scene.bridgeGroupId,
    )
    return pickLights(lights, (group ?? scene).lightIds).length > 0
}

function withoutMembers(group: Group, lightIds: string[]): Group {
    return { ...group, lightIds: difference(group.lightIds, lightIds) }
}
