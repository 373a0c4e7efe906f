import { createSelector } from '@reduxjs/toolkit'
import { allAbsentSince } from '../../../domain/lights/absence'
import type { Preview } from '../../../domain/snapshot/preview'
import { requireBridge } from '../../core/connection/selectors'
import { selectKnownLights } from '../../core/home/selectors'
import { resetDismissed } from '../../core/preferences/preferencesSlice'
import { saveEdit } from '../../core/userData/saveEdit'
import type { AppThunk, RootState } from '../../types'
import { readPreview } from '../snapshot/preview'
import { selectEverListedGroups } from '../snapshot/selectors'

/** A bridge keeps its id through a factory reset, but loses all its lights and groups. */
export const selectIsResetSuspected = createSelector(
    [
        selectKnownLights,
        selectEverListedGroups,
        (state: RootState) => state.saved.preferences.resetDismissedAt,
    ],
    (knownLights, groups, dismissedAt = 0): boolean => {
        const lights = Object.values(knownLights).filter(
            ({ isPending }) => !isPending,
        )
        return [lights, groups].some(
            (known) => (allAbsentSince(known) ?? 0) > dismissedAt,
        )
    },
)

export function dismissReset(): AppThunk {
    return (dispatch, _getState, { services }) =>
        dispatch(saveEdit(resetDismissed(services.clock.now())))
}

/** A change of bridge to the same bridge: after a reset, or to settle the lights that never joined. */
export function previewSetUpAgain(): AppThunk<Promise<Preview>> {
    return (dispatch, getState) =>
        dispatch(readPreview(requireBridge(getState())))
}
