import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import type { Schedule } from '../../../domain/schedules/schedule'
import {
    scheduleSyncItem,
    type ScheduleContext,
} from '../../../domain/schedules/scheduleSyncItem'
import { isSleepTimer } from '../../../domain/schedules/sleepTimer'
import type { SyncItem } from '../../../domain/sync/syncItem'
import { hasEnded } from '../../../domain/sync/syncRecord'
import {
    selectDaylight,
    selectLacksZone,
    selectZone,
} from '../../core/bridgeResources/calendar'
import { selectSyncLayout } from '../../core/home/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import { selectPresets, selectSchedules } from '../../core/userData/selectors'
import { scheduleErased } from '../../core/userData/userDataSlice'
import type { ItemKind } from '../../sync/itemKind'
import { selectSyncRecord } from '../../sync/selectors'

const selectContext = createSelector(
    [
        selectPresets,
        selectSyncLayout,
        selectZone,
        selectLacksZone,
        selectDaylight,
    ],
    (presets, layout, zone, lacksZone, daylight): ScheduleContext => ({
        presets,
        layout,
        zone,
        lacksZone,
        daylight,
    }),
)

const memoisedSyncItem = weakMapMemoize(scheduleSyncItem)

export const selectScheduleItems = createSelector(
    [selectSchedules, selectContext],
    (schedules, context): { schedule: Schedule; item: SyncItem }[] =>
        schedules.map((schedule) => ({
            schedule,
            item: memoisedSyncItem(schedule, context),
        })),
)

export const scheduleKind: ItemKind = {
    selectItems: createSelector([selectScheduleItems], (entries) =>
        entries.map(({ item }) => item),
    ),
    erased: scheduleErased,
    beforeSync: (id) => async (dispatch, getState) => {
        const isOver = selectScheduleItems(getState()).some(
            ({ schedule, item }) =>
                item.id === id &&
                isSleepTimer(schedule) &&
                hasEnded(item, selectSyncRecord(getState(), id)),
        )
        if (isOver) await dispatch(saveEdit(scheduleErased(id)))
    },
}
