import { createSelector } from '@reduxjs/toolkit'
import { clamp, compact, sumBy, union, unionBy } from 'es-toolkit'
import {
    schedulesBesideDates,
    schedulesPerDate,
    shareOutDates,
} from '../../../domain/schedules/dateBudget'
import { isDateSchedule } from '../../../domain/schedules/dateResources'
import {
    dueAt,
    hasDates,
    type Schedule,
} from '../../../domain/schedules/schedule'
import {
    scheduleSyncItem,
    withAwayPause,
} from '../../../domain/schedules/scheduleSyncItem'
import {
    capacityAfter,
    freeSpace,
    spaceTakenBy,
    type Capacity,
} from '../../../domain/sync/capacity'
import { tagPrefixFor } from '../../../domain/sync/tag'
import { wallTimeAt } from '../../../domain/time/wallTime'
import {
    selectCapacity,
    selectHeld,
    selectResourcesByTagPrefix,
} from '../../core/bridgeResources/selectors'
import { selectPresets, selectSchedules } from '../../core/userData/selectors'
import type { RootState } from '../../types'
import { selectAwayItem } from '../away/selectors'
import {
    selectScheduleContext,
    selectScheduleEntries,
    type ScheduleEntry,
} from './entries'

/**
 * The space that a schedule can count on: also what it holds now, the scenes that presets
 * give up, and the schedules that other alarms' dates give up.
 */
export const selectCapacityFor = createSelector(
    [
        selectCapacity,
        selectResourcesByTagPrefix,
        selectPresets,
        selectSchedules,
        (_: RootState, id: string) => id,
    ],
    (
        capacity,
        byTagPrefix,
        presets,
        schedules,
        scheduleId,
    ): Capacity | null => {
        const ids = [scheduleId, ...presets.map(({ id }) => id)]
        const freed = ids.flatMap((id) => byTagPrefix[tagPrefixFor(id)] ?? [])
        const dates = schedules
            .flatMap(({ id }) => byTagPrefix[tagPrefixFor(id)] ?? [])
            .filter(isDateSchedule)
        return capacity && capacityAfter(capacity, union(freed, dates), -1)
    },
)

/**
 * How many of an alarm's coming dates fit on the bridge, once all else that is wanted is
 * there too. Undefined for a schedule without dates.
 */
export function selectMaxDates(
    state: RootState,
    schedule: Schedule,
    now: number,
): number | undefined {
    const capacity = selectCapacity(state)
    if (!hasDates(schedule) || capacity === null) return undefined

    const context = selectScheduleContext(state)
    const entries = unionBy(
        [{ schedule, item: scheduleSyncItem(schedule, context, now, 1) }],
        selectScheduleEntries(state).filter(
            (each) => dueAt(each.schedule) > now,
        ),
        ({ item }: ScheduleEntry) => item.id,
    )
    const awayItems = compact([selectAwayItem(state)])
    const held = [...entries.map(({ item }) => item), ...awayItems].flatMap(
        ({ id }) => selectHeld(state, id),
    )
    const wanted =
        sumBy(entries, (each) =>
            schedulesBesideDates(each.schedule, each.item.resources),
        ) +
        sumBy(awayItems, ({ resources }) => spaceTakenBy(resources).schedules)

    const shares = shareOutDates(
        entries
            .map((each) => withAwayPause(each.schedule, context))
            .filter(hasDates)
            .filter(({ enabled }) => enabled),
        freeSpace(capacity, 'schedules') +
            spaceTakenBy(held).schedules -
            wanted,
        wallTimeAt(now, context.zone).date,
    )
    // On a full bridge the next date is still tried, so that the card says what is wrong.
    return shares[schedule.id] ?? 1
}

/** Like `selectMaxDates`, but without the space that other alarms have yet to give up. */
export function selectWritableDates(
    state: RootState,
    { schedule, item }: ScheduleEntry,
    now: number,
): number | undefined {
    const capacity = selectCapacity(state)
    if (!hasDates(schedule) || capacity === null) return undefined

    const space =
        freeSpace(capacity, 'schedules') +
        spaceTakenBy(selectHeld(state, item.id)).schedules -
        schedulesBesideDates(schedule, item.resources)
    // One stays free, since a date is written before the one that it replaces is deleted.
    const fitting = Math.floor((space - 1) / schedulesPerDate(schedule))
    return clamp(fitting, 1, selectMaxDates(state, schedule, now) ?? 1)
}
