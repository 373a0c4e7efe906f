import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { keyBy } from 'es-toolkit'
import { mustSaveRules } from '../../../domain/schedules/ruleBudget'
import type { Schedule } from '../../../domain/schedules/schedule'
import {
    scheduleSyncItem,
    type ScheduleContext,
    type ScheduleItem,
} from '../../../domain/schedules/scheduleSyncItem'
import {
    selectDaylight,
    selectLacksZone,
    selectZone,
} from '../../core/bridgeResources/calendar'
import { selectCanUseRules } from '../../core/connection/selectors'
import { selectSyncLayout } from '../../core/home/selectors'
import { selectPresets, selectSchedules } from '../../core/userData/selectors'
import type { RootState } from '../../types'
import { selectAwayPauses } from '../away/selectors'

export interface ScheduleEntry {
    schedule: Schedule
    item: ScheduleItem
}

const selectRuleUse = createSelector(
    [selectCanUseRules, createSelector([selectSchedules], mustSaveRules)],
    (canUseRules, savesRules) => ({ canUseRules, savesRules }),
)

export const selectScheduleContext = createSelector(
    [
        selectPresets,
        selectSyncLayout,
        selectZone,
        selectLacksZone,
        selectDaylight,
        selectAwayPauses,
        selectRuleUse,
    ],
    (
        presets,
        layout,
        zone,
        lacksZone,
        daylight,
        awayPauses,
        ruleUse,
    ): ScheduleContext => ({
        presets,
        layout,
        zone,
        lacksZone,
        daylight,
        awayPauses,
        ...ruleUse,
    }),
)

const memoisedSyncItem = weakMapMemoize(scheduleSyncItem)

export const selectScheduleEntries = createSelector(
    [
        selectSchedules,
        selectScheduleContext,
        (state: RootState) => state.saved.scheduleRuns,
    ],
    (schedules, context, runs): ScheduleEntry[] =>
        schedules.map((schedule) => ({
            schedule,
            item: memoisedSyncItem(
                schedule,
                context,
                runs[schedule.id]?.plannedAt ?? 0,
                runs[schedule.id]?.maxDates,
            ),
        })),
)

const selectEntriesById = createSelector([selectScheduleEntries], (entries) =>
    keyBy(entries, ({ item }) => item.id),
)

export const selectScheduleEntry = (
    state: RootState,
    id: string,
): ScheduleEntry | undefined => selectEntriesById(state)[id]
