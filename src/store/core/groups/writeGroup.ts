import { union } from 'es-toolkit'
import { ignoring } from '../../../domain/common/appError'
import type { Group, GroupDraft } from '../../../domain/lights/group'
import type { AppThunk } from '../../types'
import { groupWritten } from '../home/knownGroupsSlice'
import { selectKnownGroup, selectLayout } from '../home/selectors'

/** Changes a group on the bridge, then in the app, and gives it as it is now. */
export function writeGroup(
    group: Group,
    change: Partial<GroupDraft>,
): AppThunk<Promise<Group>> {
    return async (dispatch, _getState, { bridge }) => {
        await bridge.updateGroup(group.bridgeGroupId, change)
        const changed = { ...group, ...change }
        dispatch(groupWritten(changed))
        return changed
    }
}

/**
 * Sets a group's lights, and keeps the members that a reply may only have left
 * out. The bridge refuses those that have really gone, or moved to another room.
 */
export function writeMembers(
    group: Group,
    lightIds: string[],
): AppThunk<Promise<Group>> {
    return async (dispatch) => {
        const absentIds = await dispatch(findUnlistedMembers(group))
        if (absentIds.length > 0) {
            const written = await dispatch(
                writeGroup(group, { lightIds: union(lightIds, absentIds) }),
            ).catch(ignoring('refused', 'missing', 'lightInRoom'))
            if (written) return written
        }
        return dispatch(writeGroup(group, { lightIds }))
    }
}

/**
 * The lights that the list of groups has stopped naming, except those that another app
 * took out: the bridge lists these, and the group's own reply lacks them too.
 */
function findUnlistedMembers(group: Group): AppThunk<Promise<string[]>> {
    return async (_dispatch, getState, { bridge }) => {
        const known = selectKnownGroup(getState(), group.id)
        const absentIds = Object.keys(known?.absentMembers ?? {})
        if (absentIds.length === 0) return []

        const memberIds = await bridge.readGroupMembers(group.bridgeGroupId)
        const { lights } = selectLayout(getState())
        return absentIds.filter(
            (id) => memberIds.includes(id) || !(id in lights),
        )
    }
}
