import type { Group, GroupDraft } from '../../../domain/lights/group'
import type { AppThunk } from '../../types'
import { groupWritten } from '../home/knownGroupsSlice'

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
