import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { compact, keyBy } from 'es-toolkit'
import { presetOfAction } from '../../../domain/presets/action'
import type { Preset } from '../../../domain/presets/preset'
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
import type { ScheduleRun } from './scheduleRunsSlice'

export interface ScheduleEntry {
    schedule: Schedule
    item: ScheduleItem
}

type SharedContext = Omit<ScheduleContext, 'presets'>

const selectSharedContext = createSelector(
    [
        selectSyncLayout,
        selectZone,
        selectLacksZone,
        selectDaylight,
        selectAwayPauses,
        selectCanUseRules,
        createSelector([selectSchedules], mustSaveRules),
    ],
    (
        layout,
        zone,
        lacksZone,
        daylight,
        awayPauses,
        canUseRules,
        savesRules,
    ): SharedContext => ({
        layout,
        zone,
        lacksZone,
        daylight,
        awayPauses,
        canUseRules,
        savesRules,
    }),
)

export const selectScheduleContext = createSelector(
    [selectSharedContext, selectPresets],
    (context, presets): ScheduleContext => ({ ...context, presets }),
)

// It takes only the schedule's own preset, so that saving another compiles nothing again.
const memoisedSyncItem = weakMapMemoize(
    (
        schedule: Schedule,
        preset: Preset | undefined,
        context: SharedContext,
        run: ScheduleRun | undefined,
    ): ScheduleItem =>
        scheduleSyncItem(
            schedule,
            { ...context, presets: compact([preset]) },
            run?.plannedAt ?? 0,
            run?.maxDates,
        ),
)

export const selectScheduleEntries = createSelector(
    [
        selectSchedules,
        selectPresets,
        selectSharedContext,
        (state: RootState) => state.saved.scheduleRuns,
    ],
    (schedules, presets, context, runs): ScheduleEntry[] =>
        schedules.map((schedule) => ({
            schedule,
            item: memoisedSyncItem(
                schedule,
                presetOfAction(schedule.action, presets),
                context,
                runs[schedule.id],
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
