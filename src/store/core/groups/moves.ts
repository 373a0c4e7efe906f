import { difference, intersection } from 'es-toolkit'
import { roomsLosingLights, type Group } from '../../../domain/lights/group'
import { lightsWithoutRoom } from '../../../domain/lights/target'
import type { AppThunk } from '../../types'
import { readHome } from '../home/refresh'
import {
    selectGroup,
    selectGroups,
    selectHome,
    selectKnownGroup,
} from '../home/selectors'
import { saveEdit } from '../userData/saveEdit'
import { movesBegun, movesEnded } from './movesSlice'
import { writeMembers } from './writeGroup'

// The bridge lets a light into a room only once it has left its old one. Each
// such move is noted first, so that a failure halfway can be mended, even after
// a restart.

/** Takes the lights of a room that is about to be saved out of every other room. */
export function leaveOtherRooms(group: Group): AppThunk {
    return async (dispatch, getState) => {
        const { id, lightIds } = group
        const rooms = roomsLosingLights(group, id, selectGroups(getState()))
        if (rooms.length === 0) return

        const moves = rooms.map((room) => ({
            fromGroupId: room.id,
            lightIds: intersection(room.lightIds, lightIds),
        }))
        await dispatch(saveEdit(movesBegun(moves)))
        for (const room of rooms) {
            const staying = difference(room.lightIds, lightIds)
            await dispatch(writeMembers(room, staying))
        }
    }
}

/** Puts each light that left a room and arrived in none back where it was. */
export function returnStrandedLights(): AppThunk {
    return (dispatch, getState, { mutexes }) =>
        mutexes.lightsAndGroups.run(async () => {
            const { moves } = getState().saved
            if (moves.length === 0) return

            await dispatch(readHome())
            const mayRoomReturn = moves.some(
                ({ fromGroupId }) =>
                    selectKnownGroup(getState(), fromGroupId)?.absence
                        ?.isConfirmed === false,
            )
            if (mayRoomReturn) return

            for (const move of moves) {
                const room = selectGroup(getState(), move.fromGroupId)
                const roomless = lightsWithoutRoom(selectHome(getState())).map(
                    ({ id }) => id,
                )
                const stranded = intersection(move.lightIds, roomless)
                if (!room || stranded.length === 0) continue

                const lightIds = [...room.lightIds, ...stranded]
                await dispatch(writeMembers(room, lightIds))
            }
            dispatch(movesEnded())
        })
}
