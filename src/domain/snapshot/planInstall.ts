import { differenceBy } from 'es-toolkit'
import { awayPhase, hasRooms, type Away } from '../away/away'
import { idOf } from '../common/idOf'
import type { Group } from '../lights/group'
import type { KnownGroup } from '../lights/knownGroups'
import { NO_BRIDGE_GROUP_ID } from '../lights/pending'
import { followsSun } from '../schedules/end'
import { upcomingSchedules, type Schedule } from '../schedules/schedule'
import { UTC } from '../time/wallTime'
import { withoutGroup } from '../userData/removals'
import type { UserData } from '../userData/userData'
import {
    itemsWithoutLights,
    switchOff,
    type SwitchableItems,
} from './itemsWithoutLights'
import { keepOmittedParts } from './keepOmittedParts'
import { keepTimers } from './keepTimers'
import {
    groupsToCreate,
    planGroups,
    repointGroups,
    type GroupPlan,
} from './planGroups'
import { planLights, type LightsPlan } from './planLights'
import { listedLights, NO_CHOICES, type Choices, type Preview } from './preview'

export interface InstallPlan extends Omit<LightsPlan, 'groups'> {
    knownGroups: KnownGroup[]
    groups: GroupPlan[]
    /** These are left with no light. */
    switchedOff: SwitchableItems
    /** These are running now, and will not fire. */
    endingTimers: Schedule[]
    /** These have only pending lights, and start once one of them joins the bridge. */
    waiting: SwitchableItems
    /** An alarm or Away depends on dusk or dawn, and the bridge has no location to work them out. */
    lacksLocation: boolean
}

/**
 * The whole result of an import or a change of bridge. The preview shows this very
 * plan, and the install stores it, so the two cannot differ.
 */
export function planInstall(
    preview: Preview,
    choices: Choices = NO_CHOICES,
): InstallPlan {
    const { destination, current, now } = preview
    const lights = planLights(preview, choices)
    const groups = planGroups(lights.groups, destination, choices)
    const knownGroups = [
        ...destination.knownGroups.filter(({ absence }) => absence === null),
        ...groupsToCreate(groups).map((group) => pendingGroup(group, now)),
    ]
    const allGroups = knownGroups.map(({ group }) => group)

    const fitted = withKeptData(repointGroups(lights.userData, groups), preview)
    const withoutLights = itemsWithoutLights(
        fitted,
        allGroups,
        Object.keys(lights.knownLights),
    )
    const userData = switchOff(fitted, withoutLights)
    const waiting = itemsWithoutLights(
        userData,
        allGroups,
        listedLights(destination).map(idOf),
    )

    const upcoming = ({ schedules }: SwitchableItems): Schedule[] =>
        upcomingSchedules(schedules, now)
    return {
        ...lights,
        userData,
        knownGroups,
        groups,
        switchedOff: {
            ...withoutLights,
            schedules: upcoming(withoutLights).filter((each) => !isTimer(each)),
        },
        endingTimers: differenceBy(
            upcoming(current).filter(isTimer),
            upcoming(userData).filter(isTimer),
            idOf,
        ),
        waiting: { ...waiting, schedules: upcoming(waiting) },
        lacksLocation:
            destination.daylight?.hasLocation === false &&
            (upcoming(userData).some(followsSun) ||
                needsDusk(userData.away, now)),
    }
}

// The absent groups are forgotten, so whatever stays and aims at one gets its lights.
function withKeptData(
    incoming: UserData,
    { kind, current, destination, snapshot }: Preview,
): UserData {
    if (kind !== 'import') return incoming
    const kept = destination.knownGroups
        .filter(({ absence }) => absence !== null)
        .reduce((data, { group }) => withoutGroup(data, group), current)
    const withTimers = keepTimers(incoming, kept)
    return keepOmittedParts(withTimers, kept, snapshot.omittedParts)
}

function pendingGroup(group: Group, now: number): KnownGroup {
    return {
        group: { ...group, bridgeGroupId: NO_BRIDGE_GROUP_ID },
        absence: { since: now, isConfirmed: true },
        absentMembers: {},
    }
}

// The destination's zone is not known here, and a few hours do not matter to an offer.
function needsDusk(away: Away | null, now: number): boolean {
    return (
        away !== null && hasRooms(away) && awayPhase(away, UTC, now) !== 'over'
    )
}

function isTimer({ kind }: Schedule): boolean {
    return kind === 'timer'
}
