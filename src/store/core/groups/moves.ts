import { difference, intersection } from 'es-toolkit'
import {
    errorCodeOf,
    ignoring,
    isTransient,
} from '../../../domain/common/appError'
import {
    roomsLosingLights,
    type Group,
    type GroupDraft,
} from '../../../domain/lights/group'
import { lightsWithoutRoom } from '../../../domain/lights/home'
import type { AppThunk } from '../../types'
import { readHome } from '../home/refresh'
import {
    selectGroup,
    selectGroups,
    selectHome,
    selectKnownGroup,
} from '../home/selectors'
import { groupRemoved } from '../userData/actions'
import { saveEdit } from '../userData/saveEdit'
import { selectReferences } from '../userData/selectors'
import { moveEnded, movesBegun, undoBegun, type Move } from './movesSlice'
import { copyScenes, restoreScenes } from './sceneCopies'
import { writeMembers } from './writeGroup'

// The bridge lets a light into a room only once it has left its old one. Each
// such move is noted first, so that a failure halfway can be mended, even after
// a restart.

/** A scene that the bridge still refuses after this many polls is given up. */
const MAX_UNDO_ATTEMPTS = 30

/** Notes the moves that saving the draft needs, and resolves to their ids. */
export function beginMoves(
    draft: GroupDraft,
    existing: Group | undefined,
): AppThunk<Promise<string[]>> {
    return async (dispatch, getState, { bridge, services }) => {
        const rooms = roomsLosingLights(
            draft,
            existing?.id ?? null,
            selectGroups(getState()),
        )
        if (rooms.length === 0) return []

        const moves: Move[] = []
        for (const room of rooms) {
            const lightIds = intersection(room.lightIds, draft.lightIds)
            moves.push({
                id: services.newUuid(),
                fromGroupId: room.id,
                lightIds,
                scenes: await copyScenes(bridge, room, lightIds),
                newRoomName: existing ? null : draft.name,
                undoAttempts: 0,
            })
        }
        await dispatch(saveEdit(movesBegun(moves)))
        return moves.map(({ id }) => id)
    }
}

/** Takes the lights of a room that is about to be saved out of every other room. */
export function leaveOtherRooms(group: Group): AppThunk {
    return async (dispatch, getState) => {
        const rooms = roomsLosingLights(
            group,
            group.id,
            selectGroups(getState()),
        )
        for (const room of rooms) {
            const staying = difference(room.lightIds, group.lightIds)
            await dispatch(writeMembers(room, staying))
        }
    }
}

/** Undoes each move that stopped halfway: its lights, their scenes, and the room made for them. */
export function undoFailedMoves(): AppThunk {
    return (dispatch, getState, { mutexes }) =>
        mutexes.lightsAndGroups.run(async () => {
            const { moves } = getState().saved
            if (moves.length === 0) return

            await dispatch(readHome())
            for (const move of moves) {
                const known = selectKnownGroup(getState(), move.fromGroupId)
                const mayRoomReturn = known?.absence?.isConfirmed === false
                if (mayRoomReturn) continue

                await dispatch(returnLights(move))
                await dispatch(deleteEmptyNewRoom(move))
                dispatch(moveEnded(move.id))
            }
        })
}

/** Puts each light that left a room and arrived in none back where it was. */
function returnLights(move: Move): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        let room = selectGroup(getState(), move.fromGroupId)
        const roomless = lightsWithoutRoom(selectHome(getState())).map(
            ({ id }) => id,
        )
        const stranded = intersection(move.lightIds, roomless)
        // If no light left, or someone else has put it back, the scenes are left alone too.
        if (!room || (stranded.length === 0 && move.undoAttempts === 0)) return

        await dispatch(saveEdit(undoBegun(move.id))).catch(
            ignoring('storageFailed'),
        )
        if (stranded.length > 0)
            room = await dispatch(
                writeMembers(room, [...room.lightIds, ...stranded]),
            )

        const isLastAttempt = move.undoAttempts >= MAX_UNDO_ATTEMPTS
        await restoreScenes(bridge, room, move.scenes).catch(
            (error: unknown) => {
                if (!isLastAttempt || isTransient(errorCodeOf(error)))
                    throw error
            },
        )
    }
}

function deleteEmptyNewRoom({ newRoomName }: Move): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        const room = selectGroups(getState()).find(
            ({ kind, name, lightIds }) =>
                kind === 'room' &&
                name === newRoomName &&
                lightIds.length === 0,
        )
        if (!room) return

        await bridge.deleteGroup(room.bridgeGroupId)
        // A new room can take over the id of a missing one. If the user data refers to that id,
        // the room must stay known, as missing.
        if (selectReferences(getState()).group.has(room.id))
            await dispatch(readHome())
        else dispatch(groupRemoved(room))
    }
}
