import { union } from 'es-toolkit'
import { ignoring } from '../../../domain/common/appError'
import type { Group, GroupDraft } from '../../../domain/lights/group'
import type { AppThunk } from '../../types'
import { groupWritten } from '../home/knownGroupsSlice'
import { selectKnownGroup } from '../home/selectors'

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
    return async (dispatch, getState) => {
        const known = selectKnownGroup(getState(), group.id)
        const absentIds = Object.keys(known?.absentMembers ?? {})
        if (absentIds.length > 0) {
            const written = await dispatch(
                writeGroup(group, { lightIds: union(lightIds, absentIds) }),
            ).catch(ignoring('refused', 'missing', 'lightInRoom'))
            if (written) return written
        }
        return dispatch(writeGroup(group, { lightIds }))
    }
}
