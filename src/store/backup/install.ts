import { isEqual } from 'es-toolkit'
import type { Belongings } from '../../domain/backup/belongings'
import {
    keepTimers,
    matchGroup,
    repointGroup,
} from '../../domain/backup/fitToBridge'
import { canHaveGroup, type Group, type GroupDraft } from '../../domain/group'
import type { Library } from '../../domain/library'
import { ignoring } from '../../domain/problem'
import { dueAt } from '../../domain/schedule'
import { lightsWithoutRoom } from '../../domain/target'
import { requireBridge } from '../connection/selectors'
import { saveGroup } from '../groups/manage'
import { homeNow } from '../home/calendar'
import { selectGroups, selectHome } from '../home/selectors'
import { saveEdit } from '../persistence/savedData'
import type { AppThunk, RootState } from '../types'
import { libraryReplaced, replacementUndone } from './actions'

/**
 * Replaces the library with belongings that use this bridge's light ids. Their
 * schedules then reach the bridge like any other edit.
 */
export function installBelongings(belongings: Belongings): AppThunk {
    return async (dispatch, _getState, { turns }) => {
        let { library } = belongings
        for (const group of belongings.groups) {
            library = repointGroup(
                library,
                group,
                await dispatch(matchOrCreate(group)),
            )
        }
        // No sync may act on the new library before it is safely stored.
        await turns.take('placements', () =>
            dispatch(replaceLibrary(library, belongings)),
        )
    }
}

function matchOrCreate(group: Group): AppThunk<Promise<Group | undefined>> {
    return async (dispatch, getState) => {
        const match = matchGroup(group, selectGroups(getState()))
        if (
            match !== undefined ||
            group.lightIds.length === 0 ||
            group.kind === 'fixed'
        )
            return match
        return dispatch(saveGroup(draftOf(group, getState()))).catch(
            ignoring('groupsFull', 'refused'),
        )
    }
}

// An import takes no lamp out of a room. Such a room comes back as a plain group.
function draftOf(
    { name, kind, roomClass, lightIds }: Group,
    state: RootState,
): GroupDraft {
    const roomless = lightsWithoutRoom(selectHome(state)).map(({ id }) => id)
    const wouldMoveLamps =
        kind === 'room' && lightIds.some((id) => !roomless.includes(id))
    return wouldMoveLamps || !canHaveGroup(requireBridge(state), kind)
        ? { name, lightIds, kind: 'group', roomClass: null }
        : { name, lightIds, kind, roomClass }
}

function replaceLibrary(
    incoming: Library,
    { remoteAddress: address, doneIds }: Belongings,
): AppThunk {
    return async (dispatch, getState, { services }) => {
        const before = getState().saved
        const now = homeNow(getState(), services.clock)
        const done = incoming.schedules
            .map((schedule) => ({
                itemId: schedule.id,
                dueAt: dueAt(schedule) ?? Infinity,
            }))
            .filter(
                (item) => doneIds.includes(item.itemId) && item.dueAt <= now,
            )
        // Consent to plain HTTP was given on this phone for one address, and no file can give it.
        const known = before.bridge?.remote
        const remote = address && {
            address,
            plain: known?.plain === true && isEqual(known.address, address),
        }

        try {
            await dispatch(
                saveEdit(
                    libraryReplaced({
                        library: keepTimers(incoming, before.library),
                        remote,
                        done,
                    }),
                ),
            )
        } catch (error) {
            dispatch(replacementUndone(before))
            throw error
        }
    }
}
