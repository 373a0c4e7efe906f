import { createSelector } from '@reduxjs/toolkit'
import type { Trigger } from '../../domain/cue'
import { nextFiring, type Calendar } from '../../domain/firing'
import { ownerMark, ownerOf } from '../../domain/mark'
import type { ScheduleNeed } from '../../domain/need'
import {
    scheduleResult,
    scheduleStatus,
    type PlacementResult,
    type ScheduleStatus,
} from '../../domain/placement'
import type { Schedule } from '../../domain/schedule'
import { selectStatus } from '../connection/selectors'
import { selectCalendar } from '../home/calendar'
import { selectSchedules } from '../library/selectors'
import { selectPlacements, selectScheduleNeeds } from '../placements/selectors'
import type { RootState } from '../types'

export interface ScheduleView {
    schedule: Schedule
    status: ScheduleStatus
    isBeingDeleted: boolean
    /** Null unless the bridge holds it and the time is known. */
    firesAt: number | null
}

const selectIsRevoked = (state: RootState): boolean =>
    selectStatus(state) === 'revoked'

/** Each schedule as the owner should see it at an instant of the home's clock. */
export const selectScheduleViews = createSelector(
    [
        selectScheduleNeeds,
        selectPlacements,
        selectCalendar,
        selectIsRevoked,
        (_state: RootState, now: number) => now,
    ],
    (needs, placements, calendar, isRevoked, now): ScheduleView[] =>
        needs.map((need) => {
            const result = scheduleResult(need, placements[need.itemId])
            // A schedule acts under the credential that wrote it.
            const isPowerless =
                isRevoked && result.state === 'placed' && need.schedule.enabled
            return viewOf(
                need,
                isPowerless
                    ? { state: 'failed', problem: 'notPaired' }
                    : result,
                calendar,
                now,
            )
        }),
)

/** What other apps, other phones or an earlier installation left on the bridge. */
export const selectForeignTriggers = createSelector(
    [(state: RootState) => state.cache.holdings?.triggers, selectSchedules],
    (triggers, schedules): Trigger[] => {
        const ours = new Set(schedules.map(({ id }) => ownerMark(id)))
        return (triggers ?? []).filter((trigger) => !ours.has(ownerOf(trigger)))
    },
)

function viewOf(
    need: ScheduleNeed,
    result: PlacementResult,
    calendar: Calendar,
    now: number,
): ScheduleView {
    const { schedule, isBeingDeleted } = need
    const status = scheduleStatus(need, result, now)
    const firesAt =
        status.kind === 'active'
            ? nextFiring(schedule, calendar, now, status.since)
            : null
    return { schedule, status, isBeingDeleted, firesAt }
}
