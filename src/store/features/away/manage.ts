import { union, without } from 'es-toolkit'
import type { Away } from '../../../domain/away/away'
import { lightIdsLeftOn } from '../../../domain/away/awayRooms'
import { sortedDates } from '../../../domain/time/wallTime'
import { bridgeNow, selectZone } from '../../core/bridgeResources/calendar'
import { selectLayout } from '../../core/home/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import { selectAway } from '../../core/userData/selectors'
import { awaySaved } from '../../core/userData/userDataSlice'
import { writeRequested } from '../../sync/syncRecordsSlice'
import type { AppThunk } from '../../types'
import { awayRunUpdated } from './awayRunSlice'

/** Stores Away on the phone. Writing it and its paused alarms to the bridge follows by itself. */
export function saveAway(away: Away): AppThunk {
    return (dispatch, getState, { services: { clock } }) => {
        const state = getState()
        const before = selectAway(state)
        // An owner who is back must not be left in the dark.
        const lightIdsToSwitchOff =
            before && away.enabled
                ? union(
                      state.saved.awayRun.lightIdsToSwitchOff,
                      lightIdsLeftOn(
                          before,
                          away,
                          selectLayout(state),
                          selectZone(state),
                          bridgeNow(state, clock),
                      ),
                  )
                : []
        return dispatch(
            saveEdit(
                awaySaved(away),
                awayRunUpdated({ lightIdsToSwitchOff }),
                writeRequested([away.id]),
            ),
        )
    }
}

export function endAway(): AppThunk {
    return editAway(() => ({ enabled: false }))
}

export function skipAwayEvening(date: string): AppThunk {
    return editAway(({ skippedDays }) => ({
        skippedDays: sortedDates([...skippedDays, date]),
    }))
}

export function restoreAwayEvening(date: string): AppThunk {
    return editAway(({ skippedDays }) => ({
        skippedDays: without(skippedDays, date),
    }))
}

export function resumeDuringAway(alarmId: string): AppThunk {
    return editAway(({ pausedAlarmIds }) => ({
        pausedAlarmIds: without(pausedAlarmIds, alarmId),
    }))
}

function editAway(edit: (away: Away) => Partial<Away>): AppThunk {
    return async (dispatch, getState) => {
        const away = selectAway(getState())
        if (away) await dispatch(saveAway({ ...away, ...edit(away) }))
    }
}
