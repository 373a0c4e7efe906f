import { createSelector } from '@reduxjs/toolkit'
import { unionBy } from 'es-toolkit'
import { selectKnownGroups, selectKnownLights } from '../../core/home/selectors'
import { resetDismissed } from '../../core/preferences/preferencesSlice'
import { bridgeLeft } from '../../core/userData/actions'
import { saveEdit } from '../../core/userData/saveEdit'
import type { AppThunk, RootState } from '../../types'
import { selectSnapshot } from '../snapshot/selectors'

/** A bridge keeps its id through a factory reset, but loses all its lights and groups. */
export const selectIsResetSuspected = createSelector(
    [
        selectKnownLights,
        selectKnownGroups,
        (state: RootState) => state.saved.preferences.resetDismissedAt,
    ],
    (knownLights, knownGroups, dismissedAt = 0): boolean =>
        [Object.values(knownLights), knownGroups].some(
            (known) =>
                known.every(({ absence }) => absence !== null) &&
                known.some(
                    ({ absence }) => (absence?.since ?? 0) > dismissedAt,
                ),
        ),
)

export function dismissReset(): AppThunk {
    return (dispatch, _getState, { services }) =>
        dispatch(saveEdit(resetDismissed(services.clock.now())))
}

/** The owner confirms a reset, so the user data moves in again as it would with another bridge. */
export function setUpAfterReset(): AppThunk {
    return async (dispatch, getState, { mutexes }) => {
        const leave = (): Promise<void> => {
            const state = getState()
            const snapshot = selectSnapshot(state)
            const lostGroups = selectKnownGroups(state).map(
                ({ group }) => group,
            )
            const groups = unionBy(snapshot.groups, lostGroups, ({ id }) => id)
            return dispatch(saveEdit(bridgeLeft({ ...snapshot, groups })))
        }
        await mutexes.snapshot.run(() => mutexes.sync.run(leave))
    }
}
