import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { sortBy, uniqBy } from 'es-toolkit'
import type { Trigger } from '../../domain/cue'
import { nextFiring } from '../../domain/firing'
import { isMainPart, ownerMark, ownerOf } from '../../domain/mark'
import {
    scheduleResult,
    scheduleStatus,
    type ScheduleStatus,
} from '../../domain/placement'
import type { Schedule } from '../../domain/schedule'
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

const NO_TRIGGERS: Trigger[] = []

export const selectTriggers = (state: RootState): Trigger[] =>
    state.cache.holdings?.triggers ?? NO_TRIGGERS

// The instant is no argument of this selector, whose caches would keep every second asked for.
const selectViewsAt = createSelector(
    [selectScheduleNeeds, selectPlacements, selectCalendar],
    (needs, placements, calendar) =>
        lruMemoize(
            (now: number): ScheduleView[] =>
                needs.map((need) => {
                    const { schedule, isBeingDeleted } = need
                    const result = scheduleResult(need, placements[need.itemId])
                    const status = scheduleStatus(need, result, now)
                    const firesAt =
                        status.kind === 'active'
                            ? nextFiring(schedule, calendar, now, status.since)
                            : null
                    return { schedule, status, isBeingDeleted, firesAt }
                }),
            // Mounted screens tick apart.
            { maxSize: 5 },
        ),
)

/** Each schedule as the owner should see it at an instant of the home's clock. */
export function selectScheduleViews(
    state: RootState,
    now: number,
): ScheduleView[] {
    return selectViewsAt(state)(now)
}

export const selectFailedScheduleIds = createSelector(
    [selectScheduleNeeds, selectPlacements],
    (needs, placements): string[] =>
        needs
            .filter(
                (need) =>
                    scheduleResult(need, placements[need.itemId]).state ===
                    'failed',
            )
            .map(({ itemId }) => itemId),
)

/** Whether the bridge, when it was last read, was set to fire some version of this schedule. */
export function selectIsArmed(state: RootState, id: string): boolean {
    const owner = ownerMark(id)
    return selectTriggers(state).some(
        (trigger) => trigger.enabled && ownerOf(trigger) === owner,
    )
}

/**
 * What other apps, other phones or an earlier installation left on the bridge.
 * One trigger stands for all the parts of a fade.
 */
export const selectForeignTriggers = createSelector(
    [selectTriggers, selectSchedules],
    (triggers, schedules): Trigger[] => {
        const ours = new Set(schedules.map(({ id }) => ownerMark(id)))
        const foreign = triggers.filter(
            (trigger) => !ours.has(ownerOf(trigger)),
        )
        const mainPartsFirst = sortBy(foreign, [
            (trigger) => (isMainPart(trigger) ? 0 : 1),
        ])
        return uniqBy(
            mainPartsFirst,
            (trigger) => ownerOf(trigger) || trigger.id,
        )
    },
)
