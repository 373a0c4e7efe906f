import { createSelector } from '@reduxjs/toolkit'
import { firingsBetween } from '../../../domain/schedules/nextFirings'
import { MAX_SUN_DELAY_MIN } from '../../../domain/schedules/schedule'
import { scheduleSyncItem } from '../../../domain/schedules/scheduleSyncItem'
import { isSleepTimer } from '../../../domain/schedules/sleepTimer'
import { hasEnded } from '../../../domain/sync/syncRecord'
import { MINUTE } from '../../../domain/time/time'
import { selectCalendar } from '../../core/bridgeResources/calendar'
import { itemErased } from '../../core/userData/userDataSlice'
import type { ItemKind } from '../../sync/itemKind'
import { selectSyncRecord, selectSyncStatus } from '../../sync/selectors'
import type { AppThunk, RootState } from '../../types'
import {
    selectScheduleContext,
    selectScheduleEntries,
    selectScheduleEntry,
    type ScheduleEntry,
} from './entries'
import { catchUp, nowFor, stopInterruptedFade } from './midFiring'
import { runUpdated } from './scheduleRunsSlice'
import { selectWritableDates } from './space'

export const scheduleKind: ItemKind = {
    selectItems: createSelector([selectScheduleEntries], (entries) =>
        entries.map(({ item }) => item),
    ),
    beforeSync: (id) => async (dispatch) => {
        await dispatch(stopInterruptedFade(id))
        dispatch(dropWhatIsOver(id))
    },
    afterWrite: catchUp,
}

/**
 * Lets go of a sleep timer that has run out, and of the resources for dates, skips and
 * pauses that have passed. Later dates then take their space.
 */
function dropWhatIsOver(id: string): AppThunk<void> {
    return (dispatch, getState, { services: { clock } }) => {
        const state = getState()
        const entry = selectScheduleEntry(state, id)
        if (!entry) return
        const { schedule, item } = entry
        if (hasEnded(item, selectSyncRecord(state, id))) {
            if (isSleepTimer(schedule)) dispatch(itemErased(id))
            return
        }

        const now = nowFor(schedule, state, clock)
        const maxDates = selectWritableDates(state, entry, now)
        const { hash } = scheduleSyncItem(
            schedule,
            selectScheduleContext(state),
            now,
            maxDates,
        )
        if (hash !== item.hash && !selectIsUnderWay(state, entry, now))
            dispatch(runUpdated({ id, plannedAt: now, maxDates }))
    }
}

// Tidying up can wait, and new rules would lose the delay or the fade that is running.
function selectIsUnderWay(
    state: RootState,
    { schedule, item }: ScheduleEntry,
    now: number,
): boolean {
    if (selectSyncStatus(state, item).kind !== 'active') return false
    if (schedule.kind !== 'alarm') return true

    const [from, until] = [now - MINUTE, now + MINUTE]
    return firingsBetween(
        schedule,
        selectCalendar(state),
        from,
        until + MAX_SUN_DELAY_MIN * MINUTE,
    ).some(
        ({ triggeredAt, fadeEndsAt }) =>
            triggeredAt < until && fadeEndsAt > from,
    )
}
