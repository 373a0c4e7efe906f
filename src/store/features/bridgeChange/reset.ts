import { createSelector } from '@reduxjs/toolkit'
import { unionBy } from 'es-toolkit'
import { allAbsentSince } from '../../../domain/lights/absence'
import type { Snapshot } from '../../../domain/snapshot/snapshot'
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
            (known) => (allAbsentSince(known) ?? 0) > dismissedAt,
        ),
)

export function dismissReset(): AppThunk {
    return (dispatch, _getState, { services }) =>
        dispatch(saveEdit(resetDismissed(services.clock.now())))
}

/** The owner confirms a reset, which starts a change of bridge to the same bridge. */
export function setUpAfterReset(): AppThunk {
    return async (dispatch, getState, { mutexes }) => {
        const leave = (): Promise<void> =>
            dispatch(
                saveEdit(bridgeLeft(selectSnapshotBeforeReset(getState()))),
            )
        await mutexes.snapshot.run(() => mutexes.sync.run(leave))
    }
}

// It has every group that the reset took, however long the owner has waited to confirm.
function selectSnapshotBeforeReset(state: RootState): Snapshot {
    const snapshot = selectSnapshot(state)
    const knownGroups = selectKnownGroups(state)
    const resetAt = allAbsentSince(knownGroups)
    if (resetAt === null) return snapshot

    const lostGroups = knownGroups
        .filter(({ absence }) => absence?.since === resetAt)
        .map(({ group }) => group)
    return {
        ...snapshot,
        groups: unionBy(snapshot.groups, lostGroups, ({ id }) => id),
    }
}
