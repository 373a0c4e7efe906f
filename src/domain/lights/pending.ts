import { comparableName, MAX_NAME_LENGTH } from '../common/name'
import { hasSameLights, type Group, type GroupDraft } from './group'

// A light or group is pending if it came from a backup or another bridge, and this
// bridge has yet to list it. It is known and absent, so references to it stay whole.

/** Stands in for the number of a pending group. */
export const NO_BRIDGE_GROUP_ID = ''

export function isPendingGroup({ bridgeGroupId }: Group): boolean {
    return bridgeGroupId === NO_BRIDGE_GROUP_ID
}

/** A name is not enough: whatever aims at the pending group must keep exactly its lights. */
export function isCreatedFrom(
    pending: GroupDraft,
    listed: GroupDraft,
): boolean {
    return (
        hasSameLights(pending.lightIds, listed.lightIds) &&
        (comparableName(pending) === comparableName(listed) ||
            isNumberedCopy(pending, listed))
    )
}

/** Given a name that is taken, the bridge adds a number, and cuts the name to fit. */
export function isNumberedCopy(
    wanted: GroupDraft,
    listed: GroupDraft,
): boolean {
    const [suffix] = / \d{1,2}$/.exec(listed.name) ?? []
    return (
        suffix !== undefined &&
        listed.name ===
            wanted.name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix
    )
}
