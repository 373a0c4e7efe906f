import { difference, union } from 'es-toolkit'
import { AppError, ignoreAppErrors } from '../../../domain/common/appError'
import {
    hasSameLights,
    hasSameNameAndKind,
    roomsLosingLights,
    type Group,
    type GroupDraft,
} from '../../../domain/lights/group'
import { withAbsentMembers } from '../../../domain/lights/knownGroups'
import type { AppThunk } from '../../types'
import { groupWritten } from '../home/knownGroupsSlice'
import { readHome } from '../home/refresh'
import {
    selectAbsentGroups,
    selectGroup,
    selectGroups,
    selectKnownGroup,
} from '../home/selectors'
import { groupRemoved } from '../userData/actions'
import { leaveOtherRooms, returnStrandedLights } from './moves'
import { writeGroup, writeMembers } from './writeGroup'

// Each of these reads the groups first: since the last poll, another app may
// have deleted the group and given its id to a new one.

/**
 * Creates a group, or with an id changes one. `shownLightIds` are the members
 * that the owner saw when they began. Any other member stays in the group.
 */
export function saveGroup(
    draft: GroupDraft,
    id: string | null = null,
    shownLightIds?: string[],
): AppThunk<Promise<Group>> {
    return (dispatch, getState, { mutexes }) =>
        mutexes.lightsAndGroups
            .run(async () => {
                await dispatch(readHome())
                const group =
                    id === null
                        ? await dispatch(addGroup(draft))
                        : selectGroup(getState(), id)
                if (!group) throw new AppError('missing')

                // Two steps, since a group that changed in both at once is not recognised after a lost reply.
                const labelled = await dispatch(changeLabel(group, draft))
                return dispatch(
                    changeMembers(
                        labelled,
                        shownLightIds ?? group.lightIds,
                        draft.lightIds,
                    ),
                )
            })
            .finally(() =>
                dispatch(returnStrandedLights()).catch(ignoreAppErrors),
            )
}

export function removeGroup(id: string): AppThunk {
    return (dispatch, getState, { bridge, mutexes }) =>
        mutexes.lightsAndGroups.run(async () => {
            await dispatch(readHome())
            const known = selectKnownGroup(getState(), id)
            if (!known || known.absence) return

            await bridge.deleteGroup(known.group.bridgeGroupId)
            dispatch(groupRemoved(withAbsentMembers(known)))
        })
}

function addGroup(draft: GroupDraft): AppThunk<Promise<Group>> {
    return async (dispatch, getState, { bridge, services }) => {
        const groups = selectGroups(getState())
        // An earlier try may have made it, and then failed or lost the reply.
        const existing = groups.find(
            (group) =>
                hasSameNameAndKind(group, draft) &&
                (group.lightIds.length === 0 ||
                    hasSameLights(group.lightIds, draft.lightIds)),
        )
        if (existing) return existing

        // A light that leaves a room drops out of its scenes for good, so none
        // leaves before the bridge has accepted the new room.
        const takesLights = roomsLosingLights(draft, null, groups).length > 0
        const first = takesLights ? { ...draft, lightIds: [] } : draft
        // A missing group that is made again keeps its id, so its presets and alarms find it.
        const missing = selectAbsentGroups(getState()).find((group) =>
            hasSameNameAndKind(group, draft),
        )
        const group = {
            ...first,
            id: missing?.id ?? services.newUuid(),
            bridgeGroupId: await bridge.createGroup(first),
        }
        dispatch(groupWritten(group))
        return group
    }
}

function changeLabel(
    group: Group,
    { name, roomClass }: GroupDraft,
): AppThunk<Promise<Group>> {
    return async (dispatch) => {
        const change = {
            ...(name !== group.name && { name }),
            ...(roomClass !== group.roomClass && { roomClass }),
        }
        if (Object.keys(change).length === 0) return group
        return dispatch(writeGroup(group, change))
    }
}

function changeMembers(
    group: Group,
    shownIds: string[],
    chosenIds: string[],
): AppThunk<Promise<Group>> {
    return async (dispatch) => {
        const lightIds = union(chosenIds, difference(group.lightIds, shownIds))
        if (group.kind === 'fixed' || hasSameLights(group.lightIds, lightIds))
            return group

        await dispatch(leaveOtherRooms({ ...group, lightIds }))
        return dispatch(writeMembers(group, lightIds))
    }
}
