import { createSelector } from '@reduxjs/toolkit'
import { without } from 'es-toolkit'
import type { Group } from '../../../domain/lights/group'
import { selectGroups, selectLayout } from '../../core/home/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import { roomsOrdered } from '../../core/userData/userDataSlice'
import type { AppThunk, RootState } from '../../types'

/** A home with more lights than this starts with its rooms folded. */
const MAX_LIGHTS_UNFOLDED = 12

export const selectRooms = createSelector([selectGroups], (groups): Group[] =>
    groups.filter(({ kind }) => kind === 'room'),
)

export const selectCollapsedRoomIds = createSelector(
    [selectRooms, selectLayout, (state: RootState) => state.saved.preferences],
    (
        rooms,
        { lights },
        { collapsedRoomIds, expandedRoomIds = [] },
    ): string[] => {
        const startsFolded = Object.keys(lights).length > MAX_LIGHTS_UNFOLDED
        return rooms
            .map(({ id }) => id)
            .filter((id) =>
                startsFolded
                    ? !expandedRoomIds.includes(id)
                    : collapsedRoomIds.includes(id),
            )
    },
)

export function moveRoom(id: string, toIndex: number): AppThunk {
    return (dispatch, getState) => {
        const ids = without(
            selectRooms(getState()).map((room) => room.id),
            id,
        )
        ids.splice(toIndex, 0, id)
        return dispatch(saveEdit(roomsOrdered(ids)))
    }
}
