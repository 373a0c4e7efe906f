import { createGroup, deleteGroup, updateGroup } from '../../bridge/groups'
import { hasSameLights, type Group, type GroupDraft } from '../../domain/group'
import { ignoreProblems, ProblemError } from '../../domain/problem'
import { groupRemoved } from '../home/actions'
import { readHome } from '../home/refresh'
import { selectGroup, selectGroups } from '../home/selectors'
import type { AppThunk } from '../types'
import { groupWritten } from './groupsSlice'
import { leaveOtherRooms, returnStrandedLights } from './moves'

// Each of these reads the groups first: since the last poll, another app may
// have deleted the group and given its id to a new one.

/** Creates a group, or with an id changes one. */
export function saveGroup(
    draft: GroupDraft,
    id: string | null = null,
): AppThunk<Promise<Group>> {
    return (dispatch, _getState, { turns }) =>
        turns
            .take('home', async () => {
                await dispatch(readHome())
                const group = await dispatch(
                    id === null ? addGroup(draft) : changeGroup(id, draft),
                )
                dispatch(groupWritten(group))
                return group
            })
            .finally(() =>
                dispatch(returnStrandedLights()).catch(ignoreProblems),
            )
}

export function removeGroup(id: string): AppThunk {
    return (dispatch, getState, { bridge, turns }) =>
        turns.take('home', async () => {
            await dispatch(readHome())
            const group = selectGroup(getState(), id)
            if (!group) return

            await deleteGroup(bridge, group.bridgeGroupId)
            dispatch(groupRemoved(group))
        })
}

function addGroup(draft: GroupDraft): AppThunk<Promise<Group>> {
    return async (dispatch, getState, { bridge, services }) => {
        // An earlier try may have made it, with only the reply lost.
        const twin = selectGroups(getState()).find(
            ({ name, kind, lightIds }) =>
                name === draft.name &&
                kind === draft.kind &&
                hasSameLights(lightIds, draft.lightIds),
        )
        if (twin) return twin

        await dispatch(leaveOtherRooms(draft, null))
        return {
            ...draft,
            id: services.newUuid(),
            bridgeGroupId: await createGroup(bridge, draft),
        }
    }
}

function changeGroup(id: string, draft: GroupDraft): AppThunk<Promise<Group>> {
    return async (dispatch, getState, { bridge }) => {
        const group = selectGroup(getState(), id)
        if (!group) throw new ProblemError('missing')

        const change = group.kind === 'fixed' ? { name: draft.name } : draft
        await dispatch(leaveOtherRooms(draft, id))
        await updateGroup(bridge, group.bridgeGroupId, change)
        return { ...group, ...change }
    }
}
