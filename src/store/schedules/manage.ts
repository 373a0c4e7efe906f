import { writeTimeZone } from '../../bridge/config'
import { writeSunLocation } from '../../bridge/daylight'
import { deleteInventory } from '../../bridge/inventory'
import { deleteTrigger } from '../../bridge/triggers'
import type { Trigger } from '../../domain/cue'
import { ownerOf } from '../../domain/mark'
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
import { selectFailedScheduleIds, selectTriggers } from './selectors'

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
    return async (dispatch, _getState, { turns }) => {
        // A round that is under way would answer the request from its old reading.
        await turns.take('placements', () =>
            dispatch(saveEdit(rewriteRequested(ids))),
        )
        await dispatch(syncBridge())
    }
}

export function retryFailedSchedules(): AppThunk {
    return (dispatch, getState) =>
        dispatch(rewriteSchedules(selectFailedScheduleIds(getState())))
}

/** Another Evenglow's schedule goes with all its parts: its scenes are hidden, so nobody could delete them later. */
export function deleteForeignTrigger(trigger: Trigger): AppThunk {
    return async (dispatch, getState, { bridge }) => {
        const isPart = (part: Pick<Trigger, 'mark'>): boolean =>
            ownerOf(part) === ownerOf(trigger)
        if (trigger.mark === null) {
            await deleteTrigger(bridge, trigger)
        } else {
            await deleteInventory(bridge, {
                triggers: selectTriggers(getState()).filter(isPart),
                scenes: selectScenes(getState()).filter(isPart),
            })
        }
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
