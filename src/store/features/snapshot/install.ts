import { ignoring } from '../../../domain/common/appError'
import { hasPlainConsent } from '../../../domain/connection/remoteAccess'
import {
    canHaveGroup,
    type Group,
    type GroupDraft,
} from '../../../domain/lights/group'
import { lightsWithoutRoom } from '../../../domain/lights/target'
import { dueAt } from '../../../domain/schedules/schedule'
import {
    canBeCreated,
    matchGroup,
    repointGroup,
} from '../../../domain/snapshot/matchGroups'
import type { Snapshot } from '../../../domain/snapshot/snapshot'
import { bridgeNow } from '../../core/bridgeResources/calendar'
import { requireBridge } from '../../core/connection/selectors'
import { saveGroup } from '../../core/groups/manage'
import { selectGroups, selectHome } from '../../core/home/selectors'
import {
    replacementUndone,
    userDataReplaced,
} from '../../core/userData/actions'
import { saveEdit } from '../../core/userData/saveEdit'
import type { AppThunk, RootState } from '../../types'
import { selectKeptUserData } from './selectors'

type SnapshotContent = Pick<Snapshot, 'userData' | 'remoteAddress'>

/** Makes the data to store from the snapshot's data and the phone's. */
export type Combine = (
    incoming: SnapshotContent,
    current: SnapshotContent,
) => SnapshotContent

/**
 * The caller must hold the `snapshot` mutex. Finds or makes the groups, then
 * stores the user data. Its schedules reach the bridge like any other edit.
 */
export function installSnapshot(
    snapshot: Snapshot,
    combine: Combine,
): AppThunk {
    return async (dispatch, _getState, { mutexes }) => {
        let { userData } = snapshot
        for (const group of snapshot.groups) {
            userData = repointGroup(
                userData,
                group,
                await dispatch(matchOrCreate(group)),
            )
        }
        // No sync may act on the new user data before it is safely stored.
        await mutexes.sync.run(() =>
            dispatch(replaceUserData({ ...snapshot, userData }, combine)),
        )
    }
}

function matchOrCreate(group: Group): AppThunk<Promise<Group | undefined>> {
    return async (dispatch, getState) => {
        const match = matchGroup(group, selectGroups(getState()))
        if (match !== undefined || !canBeCreated(group)) return match
        return dispatch(saveGroup(draftOf(group, getState()))).catch(
            ignoring('groupsFull', 'refused'),
        )
    }
}

// An import takes no light out of a room. Such a room comes back as a plain group.
function draftOf(
    { name, kind, roomClass, lightIds }: Group,
    state: RootState,
): GroupDraft {
    const roomless = lightsWithoutRoom(selectHome(state)).map(({ id }) => id)
    const wouldMoveLights =
        kind === 'room' && lightIds.some((id) => !roomless.includes(id))
    return wouldMoveLights || !canHaveGroup(requireBridge(state), kind)
        ? { name, lightIds, kind: 'group', roomClass: null }
        : { name, lightIds, kind, roomClass }
}

function replaceUserData(incoming: Snapshot, combine: Combine): AppThunk {
    return async (dispatch, getState, { services }) => {
        const before = getState().saved
        const known = before.bridge?.remote ?? null
        const { userData, remoteAddress: address } = combine(incoming, {
            userData: selectKeptUserData(getState()),
            remoteAddress: known?.address ?? null,
        })
        const now = bridgeNow(getState(), services.clock)
        const done = incoming.userData.schedules
            .map((schedule) => ({
                itemId: schedule.id,
                dueAt: dueAt(schedule),
            }))
            .filter(
                (item) =>
                    incoming.doneIds.includes(item.itemId) && item.dueAt <= now,
            )
        // Consent to plain HTTP was given on this phone for one address, and no file can give it.
        const remote = address && {
            address,
            plain: hasPlainConsent(known, address),
        }

        try {
            await dispatch(
                saveEdit(userDataReplaced({ userData, remote, done })),
            )
        } catch (error) {
            dispatch(replacementUndone(before))
            throw error
        }
    }
}
