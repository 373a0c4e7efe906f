import { writeTimeZone } from '../../bridge/config'
import { writeSunLocation } from '../../bridge/daylight'
import { deleteScene } from '../../bridge/scenes'
import { deleteTrigger } from '../../bridge/triggers'
import type { Trigger } from '../../domain/cue'
import { ProblemError } from '../../domain/problem'
import type { Schedule, Timer } from '../../domain/schedule'
import type { Position } from '../../domain/sun'
import { SECOND } from '../../domain/time'
import { homeNow, selectDaylight } from '../home/calendar'
import { selectScenes } from '../home/scenes'
import { scheduleSaved } from '../library/librarySlice'
import { saveEdit } from '../persistence/savedData'
import {
    deletionRequested,
    rewriteRequested,
} from '../placements/placementsSlice'
import { syncBridge } from '../placements/sync'
import type { AppThunk } from '../types'
import { selectScheduleViews } from './selectors'

// An edit is stored on the phone and resolves. Writing it to the bridge follows
// by itself, and the list shows how that went.

export function saveSchedule(schedule: Schedule): AppThunk {
    return saveEdit(scheduleSaved(schedule))
}

export function startTimer(
    timer: Pick<Timer, 'id' | 'action' | 'durationSec'>,
): AppThunk {
    return (dispatch, getState, { services }) => {
        const endsAt = new Date(
            homeNow(getState(), services.clock) + timer.durationSec * SECOND,
        ).toISOString()
        return dispatch(
            saveSchedule({ ...timer, kind: 'timer', enabled: true, endsAt }),
        )
    }
}

export function switchSchedule(schedule: Schedule, enabled: boolean): AppThunk {
    const switched = { ...schedule, enabled }
    return switched.kind === 'timer' && switched.enabled
        ? startTimer(switched)
        : saveSchedule(switched)
}

export function deleteSchedule(id: string): AppThunk {
    return saveEdit(deletionRequested(id))
}

/** Writes these schedules again: after a failure, or to undo what someone did on the bridge. */
export function rewriteSchedules(ids: string[]): AppThunk {
    return (dispatch) => {
        dispatch(rewriteRequested(ids))
        return dispatch(syncBridge())
    }
}

export function retryFailedSchedules(): AppThunk {
    return (dispatch, getState, { services }) => {
        const views = selectScheduleViews(
            getState(),
            homeNow(getState(), services.clock),
        )
        const failed = views.filter(({ status }) => status.kind === 'failed')
        return dispatch(
            rewriteSchedules(failed.map(({ schedule }) => schedule.id)),
        )
    }
}

export function deleteForeignTrigger(trigger: Trigger): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        await deleteTrigger(bridge, trigger)
        // Evenglow's own scenes are hidden, so nobody could delete this one later.
        const helper = selectScenes(getState()).find(
            ({ id, mark }) =>
                id === trigger.sceneId &&
                mark !== null &&
                mark === trigger.mark,
        )
        if (helper) await deleteScene(bridge, helper.id)
        await dispatch(syncBridge())
    }
}

/** Gives a bridge that has no time zone that of the phone. */
export function giveBridgeZone(): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        await writeTimeZone(bridge, getState().phone.zone.name)
        await dispatch(retryFailedSchedules())
    }
}

export function giveBridgeLocation(position: Position): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        const daylight = selectDaylight(getState())
        if (daylight === null) throw new ProblemError('bridgeTooOld')

        await writeSunLocation(bridge, daylight, position)
        await dispatch(retryFailedSchedules())
    }
}
