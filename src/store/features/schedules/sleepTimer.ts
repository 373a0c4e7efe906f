import type { Target } from '../../../domain/lights/target'
import type { Timer } from '../../../domain/schedules/schedule'
import { extended, sleepTimersOf } from '../../../domain/schedules/sleepTimer'
import { selectSchedules } from '../../core/userData/selectors'
import { selectSyncRecord } from '../../sync/selectors'
import type { AppThunk, RootState } from '../../types'
import { saveSchedule, startTimer } from './manage'

export function selectSleepTimer(
    state: RootState,
    target: Target,
): Timer | undefined {
    return sleepTimersOf(target, selectSchedules(state)).at(-1)
}

/** Replaces the sleep timer that runs for the same lights. */
export function startSleepTimer(target: Target, minutes: number): AppThunk {
    return (dispatch, getState, { services }) => {
        const running = selectSleepTimer(getState(), target)
        const isReplaced =
            running && !selectSyncRecord(getState(), running.id).isDeleting
        return dispatch(
            startTimer({
                id: isReplaced ? running.id : services.newUuid(),
                action: { kind: 'off', target },
                durationSec: minutes * 60,
                isSleepTimer: true,
            }),
        )
    }
}

export function extendSleepTimer(timer: Timer): AppThunk {
    return saveSchedule(extended(timer))
}
