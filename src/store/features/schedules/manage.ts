import type { UnknownAction } from '@reduxjs/toolkit'
import { AppError, ignoreAppErrors } from '../../../domain/common/appError'
import {
    timerStartedAt,
    type Schedule,
    type TimerSettings,
} from '../../../domain/schedules/schedule'
import { isSleepTimer } from '../../../domain/schedules/sleepTimer'
import type { Automation } from '../../../domain/sync/resource'
import { tagPrefixOf } from '../../../domain/sync/tag'
import type { Position } from '../../../domain/time/sun'
import { bridgeNow, selectDaylight } from '../../core/bridgeResources/calendar'
import { selectResourcesByTagPrefix } from '../../core/bridgeResources/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import { scheduleSaved } from '../../core/userData/userDataSlice'
import { deleteResources } from '../../sync/execute'
import { rewriteItems, syncBridge } from '../../sync/syncBridge'
import { deletionRequested, writeRequested } from '../../sync/syncRecordsSlice'
import type { AppThunk } from '../../types'
import { runUpdated } from './scheduleRunsSlice'
import { selectFailedScheduleIds, selectRunningFade } from './selectors'

// An edit is stored on the phone and resolves. Writing it to the bridge follows
// by itself, and the list shows how that went.

export function saveSchedule(schedule: Schedule): AppThunk {
    const { id } = schedule
    return saveStoppingFade(id, scheduleSaved(schedule), writeRequested([id]))
}

// Where the edited schedule would be fading too, the write then takes its fade up again.
function saveStoppingFade(id: string, ...edits: UnknownAction[]): AppThunk {
    return (dispatch, getState, { services: { clock } }) => {
        const fadeToStop = selectRunningFade(
            getState(),
            id,
            bridgeNow(getState(), clock),
        )
        const stops = fadeToStop ? [runUpdated({ id, fadeToStop })] : []
        return dispatch(saveEdit(...edits, ...stops))
    }
}

export function startTimer(timer: TimerSettings): AppThunk {
    return (dispatch, _getState, { services }) =>
        dispatch(saveSchedule(timerStartedAt(timer, services.clock.now())))
}

export function switchSchedule(schedule: Schedule, enabled: boolean): AppThunk {
    if (isSleepTimer(schedule) && !enabled) return deleteSchedule(schedule.id)
    const switched = { ...schedule, enabled }
    return switched.kind === 'timer' && switched.enabled
        ? startTimer(switched)
        : saveSchedule(switched)
}

export function deleteSchedule(id: string): AppThunk {
    return saveStoppingFade(id, deletionRequested(id))
}

export function clearPastEvents(ids: string[]): AppThunk {
    return saveEdit(...ids.map((id) => deletionRequested(id)))
}

export function retryFailedSchedules(): AppThunk {
    return (dispatch, getState) =>
        dispatch(rewriteItems(selectFailedScheduleIds(getState())))
}

/** Another Evenglow's schedule goes with all its parts: its scenes are hidden, so nobody could delete them later. */
export function deleteForeignAutomation(automation: Automation): AppThunk {
    return async (dispatch, getState, { mutexes }) => {
        const parts = selectResourcesByTagPrefix(getState())[
            tagPrefixOf(automation)
        ] ?? [automation]
        await mutexes.sync.run(() => dispatch(deleteResources(parts)))
        await dispatch(syncBridge()).catch(ignoreAppErrors)
    }
}

/** Gives a bridge that has no time zone that of the phone. */
export function giveBridgeZone(): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        await bridge.setTimeZone(getState().phone.zone.name)
        await dispatch(retryFailedSchedules()).catch(ignoreAppErrors)
    }
}

export function giveBridgeLocation(position: Position): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        const daylight = selectDaylight(getState())
        if (daylight === null) throw new AppError('bridgeTooOld')

        await bridge.setSunLocation(daylight, position)
        await dispatch(retryFailedSchedules()).catch(ignoreAppErrors)
    }
}
