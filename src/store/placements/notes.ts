import type { ScheduleNeed } from '../../domain/need'
import { isToBeWritten, type PlacementResult } from '../../domain/placement'
import type { Problem } from '../../domain/problem'
import { dueAt } from '../../domain/schedule'
import { selectStatus } from '../connection/selectors'
import type { AppThunk } from '../types'
import { placementNoted } from './placementsSlice'
import { selectScheduleNeeds, selectScheduleResult } from './selectors'

export function noteSchedule(
    { itemId, digest, schedule }: ScheduleNeed,
    result: PlacementResult,
    revisions: string[] = [],
): ReturnType<typeof placementNoted> {
    return placementNoted({
        itemId,
        digest,
        dueAt: dueAt(schedule),
        result,
        revisions,
    })
}

/**
 * A problem fails a schedule that is still to be written. One that is on the
 * bridge fires all the same, unless the credential that it acts under is revoked.
 */
export function noteFailure(
    need: ScheduleNeed,
    problem: Problem,
): AppThunk<void> {
    return (dispatch, getState) => {
        const result = selectScheduleResult(getState(), need)
        const isPowerless =
            problem === 'notPaired' &&
            selectStatus(getState()) === 'revoked' &&
            result.state === 'placed' &&
            need.schedule.enabled
        if (isToBeWritten(result) || isPowerless)
            dispatch(noteSchedule(need, { state: 'failed', problem }))
    }
}

export function noteFailureOfAll(problem: Problem): AppThunk<void> {
    return (dispatch, getState) => {
        for (const need of selectScheduleNeeds(getState()))
            dispatch(noteFailure(need, problem))
    }
}
