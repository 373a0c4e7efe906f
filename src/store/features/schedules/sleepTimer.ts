import { AppError, ignoreAppErrors } from '../../../domain/common/appError'
import type { Target } from '../../../domain/lights/target'
import type { Timer } from '../../../domain/schedules/schedule'
import {
    extendedTimer,
    sleepFadeMin,
    sleepTimersOf,
    type SleepTimerLength,
} from '../../../domain/schedules/sleepTimer'
import { selectSchedules } from '../../core/userData/selectors'
import { selectSyncRecord } from '../../sync/selectors'
import { syncBridge } from '../../sync/syncBridge'
import type { AppThunk, RootState } from '../../types'
import { saveSchedule, startTimer } from './manage'

export function selectSleepTimer(
    state: RootState,
    target: Target,
): Timer | undefined {
    return sleepTimersOf(target, selectSchedules(state)).at(-1)
}

/** Replaces the sleep timer that runs for the same lights. */
export function startSleepTimer(
    target: Target,
    length: SleepTimerLength,
): AppThunk {
    return (dispatch, getState, { services }) => {
        const running = selectSleepTimer(getState(), target)
        const isReplaced =
            running && !selectSyncRecord(getState(), running.id).isDeleting
        return dispatch(
            startTimer({
                id: isReplaced ? running.id : services.newUuid(),
                action: { kind: 'off', target },
                durationSec: length.minutes * 60,
                fadeMin: sleepFadeMin(length),
                isSleepTimer: true,
            }),
        )
    }
}

/** For the widget: with no screen nothing syncs by itself, and a failure must show at once. */
export function setSleepTimerOnBridge(
    target: Target,
    length: SleepTimerLength,
): AppThunk {
    return async (dispatch, getState) => {
        await dispatch(startSleepTimer(target, length))
        await dispatch(syncBridge()).catch(ignoreAppErrors)
        const timer = selectSleepTimer(getState(), target)
        const record = timer && selectSyncRecord(getState(), timer.id)
        if (record?.status.kind !== 'failed') return
        throw new AppError(
            record.isWriteUnconfirmed ? 'unconfirmed' : record.status.errorCode,
        )
    }
}

export function extendSleepTimer(timer: Timer): AppThunk {
    return saveSchedule(extendedTimer(timer))
}
