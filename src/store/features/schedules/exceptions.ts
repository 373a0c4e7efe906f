import {
    withoutPastDates,
    withException,
    withoutException,
    withPause,
} from '../../../domain/schedules/exceptions'
import { pauseOn } from '../../../domain/schedules/firing'
import type { Alarm, AlarmException } from '../../../domain/schedules/schedule'
import { shiftDate, wallTimeAt } from '../../../domain/time/wallTime'
import { bridgeNow, selectZone } from '../../core/bridgeResources/calendar'
import type { AppThunk } from '../../types'
import { saveSchedule, switchSchedule } from './manage'
import { selectScheduleView } from './selectors'

interface Dates {
    today: string
    /** The day of the firing that is fading, or else of the next. Undefined where that is not known. */
    next: string | undefined
}

export function skipNextFiring(id: string): AppThunk {
    return editAlarm(id, (alarm, { next }) =>
        next ? withException(alarm, { date: next, movedTo: null }) : alarm,
    )
}

export function skipFiring(id: string, date: string): AppThunk {
    return editAlarm(id, (alarm) =>
        withException(alarm, { date, movedTo: null }),
    )
}

export function moveFiring(id: string, move: AlarmException): AppThunk {
    return editAlarm(id, (alarm) => withException(alarm, move))
}

export function undoException(id: string, date: string): AppThunk {
    return editAlarm(id, (alarm) => withoutException(alarm, date))
}

/** `until` is the first day on which it fires again. A firing whose fade is over still gets its end. */
export function pauseAlarm(id: string, until: string): AppThunk {
    return editAlarm(id, (alarm, { today, next = today }) => {
        const tomorrow = shiftDate(today, 1)
        const from =
            pauseOn(today, alarm)?.from ?? (next > today ? tomorrow : next)
        return withPause({ ...alarm, pauses: [] }, { from, until })
    })
}

export function resumeAlarm(id: string): AppThunk {
    return editAlarm(id, (alarm) => ({ ...alarm, pauses: [] }))
}

/** Calls off the firing that is fading. An alarm fires again on its next day. */
export function stopFade(id: string): AppThunk {
    return async (dispatch, getState, { services: { clock } }) => {
        const view = selectScheduleView(
            getState(),
            id,
            bridgeNow(getState(), clock),
        )
        if (!view?.fading) return
        const { schedule } = view
        await dispatch(
            schedule.kind === 'alarm'
                ? skipNextFiring(id)
                : switchSchedule(schedule, false),
        )
    }
}

function editAlarm(
    id: string,
    edit: (alarm: Alarm, dates: Dates) => Alarm,
): AppThunk {
    return async (dispatch, getState, { services: { clock } }) => {
        const now = bridgeNow(getState(), clock)
        const view = selectScheduleView(getState(), id, now)
        if (view?.schedule.kind !== 'alarm') return

        const today = wallTimeAt(now, selectZone(getState())).date
        const next = (view.fading ?? view.next)?.date
        await dispatch(
            saveSchedule(
                withoutPastDates(edit(view.schedule, { today, next }), today),
            ),
        )
    }
}
