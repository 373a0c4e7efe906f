import { updateGroup } from '../../bridge/groups'
import type { Group, GroupDraft } from '../../domain/group'
import type { AppThunk } from '../types'
import { groupWritten } from './groupsSlice'

/** Changes a group on the bridge, then in the app, and gives it as it is now. */
export function writeGroup(
    group: Group,
    change: Partial<GroupDraft>,
): AppThunk<Promise<Group>> {
    return async (dispatch, _getState, { bridge }) => {
        await updateGroup(bridge, group.bridgeGroupId, change)
        const changed = { ...group, ...change }
        dispatch(groupWritten(changed))
        return changed
    }
}
