import { createSelector } from '@reduxjs/toolkit'
import { actionChanges } from '../../../domain/presets/action'
import { isSleepTimer } from '../../../domain/schedules/sleepTimer'
import { selectCanSchedule } from '../../core/connection/selectors'
import { selectLayout } from '../../core/home/selectors'
import { selectPresets, selectSchedules } from '../../core/userData/selectors'
import type { RootState } from '../../types'

export function selectInvitesWakeUp(state: RootState): boolean {
    return (
        !state.saved.preferences.isWakeUpCardDismissed &&
        selectCanSchedule(state) &&
        !selectSchedules(state).some(({ kind }) => kind === 'alarm') &&
        Object.values(selectLayout(state).lights).some(
            ({ abilities }) => abilities.dims,
        )
    )
}

/** A sleep timer is left out, since it shows as a countdown. */
export const selectScheduleIdsOfLight = createSelector(
    [
        selectSchedules,
        selectPresets,
        selectLayout,
        (_state: RootState, lightId: string) => lightId,
    ],
    (schedules, presets, layout, lightId): string[] =>
        schedules
            .filter((schedule) => !isSleepTimer(schedule))
            .filter(
                ({ action }) =>
                    lightId in actionChanges(action, presets, layout),
            )
            .map(({ id }) => id),
)
