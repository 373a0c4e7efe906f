import { isEqual } from 'es-toolkit'
import type { Belongings } from '../../domain/backup/belongings'
import {
    canBeCreated,
    matchGroup,
    repointGroup,
} from '../../domain/backup/matchGroups'
import { keepTimers } from '../../domain/backup/merge'
import { canHaveGroup, type Group, type GroupDraft } from '../../domain/group'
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
import { selectKeptLibrary } from './selectors'

type OwnData = Pick<Belongings, 'library' | 'remoteAddress'>

/** Decides what the phone holds afterwards. */
type Combine = (incoming: OwnData, current: OwnData) => OwnData

/** Replaces the library with belongings that use this bridge's light ids. */
export function installBelongings(belongings: Belongings): AppThunk {
    const replace: Combine = (incoming, current) => ({
        ...incoming,
        library: keepTimers(incoming.library, current.library),
    })
    return (dispatch, _getState, { turns }) =>
        turns.take('luggage', () =>
            dispatch(placeBelongings(belongings, replace)),
        )
}

/**
 * For work that already has the luggage's turn. Finds or makes the groups, then
 * stores the library. Its schedules reach the bridge like any other edit.
 */
export function placeBelongings(
    belongings: Belongings,
    combine: Combine,
): AppThunk {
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
            dispatch(replaceLibrary({ ...belongings, library }, combine)),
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

function replaceLibrary(incoming: Belongings, combine: Combine): AppThunk {
    return async (dispatch, getState, { services }) => {
        const before = getState().saved
        const known = before.bridge?.remote
        const { library, remoteAddress: address } = combine(incoming, {
            library: selectKeptLibrary(getState()),
            remoteAddress: known?.address ?? null,
        })
        const now = homeNow(getState(), services.clock)
        const done = incoming.library.schedules
            .map((schedule) => ({
                itemId: schedule.id,
                dueAt: dueAt(schedule) ?? Infinity,
            }))
            .filter(
                (item) =>
                    incoming.doneIds.includes(item.itemId) && item.dueAt <= now,
            )
        // Consent to plain HTTP was given on this phone for one address, and no file can give it.
        const remote = address && {
            address,
            plain: known?.plain === true && isEqual(known.address, address),
        }

        try {
            await dispatch(saveEdit(libraryReplaced({ library, remote, done })))
        } catch (error) {
            dispatch(replacementUndone(before))
            throw error
        }
    }
}
