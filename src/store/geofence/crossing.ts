import { presetOfAction } from '../../domain/action'
import type { CrossingOutcome } from '../../domain/activity'
import { wallTimeAt, weekdayOf } from '../../domain/homeTime'
import { isPassing, problemOf } from '../../domain/problem'
import {
    actionOf,
    pickProfile,
    type Crossing,
    type Moment,
} from '../../domain/profileChoice'
import { isDark } from '../../domain/sun'
import type { LightAction } from '../../domain/target'
import { byDeadline } from '../deadline'
import { homeNow, selectZone } from '../home/calendar'
import {
    selectGeoHome,
    selectPresets,
    selectProfiles,
} from '../library/selectors'
import { runAction } from '../presets/apply'
import type { AppThunk, RootState } from '../types'

/** iOS gives a background event about ten seconds, with the app's start and the last save. */
export const CROSSING_BUDGET_MS = 8000
const RETRY_MS = 500

/** Does what the matching profile says. The test buttons and the background task both end here. */
export function actOnCrossing(
    crossing: Crossing,
    deadline?: number,
): AppThunk<Promise<CrossingOutcome>> {
    return async (dispatch, getState, { services }) => {
        const state = getState()
        const profile = pickProfile(
            selectProfiles(state),
            momentAt(state, homeNow(state, services.clock)),
        )
        if (!profile) return { kind: 'noProfile' }

        const action = actionOf(profile, crossing)
        if (!action) return { kind: 'nothingToDo', profile: profile.name }

        const until = deadline ?? services.clock.now() + CROSSING_BUDGET_MS
        try {
            await byDeadline(
                services,
                until,
                dispatch(keepTrying(action, until)),
            )
        } catch (error) {
            return { kind: 'failed', problem: problemOf(error) }
        }
        const preset = presetOfAction(action, selectPresets(state))
        return preset
            ? { kind: 'applied', profile: profile.name, preset: preset.name }
            : { kind: 'switchedOff', profile: profile.name }
    }
}

// At the fence the phone is often between networks.
function keepTrying(action: LightAction, deadline: number): AppThunk {
    return async (dispatch, _getState, { services: { clock, transport } }) => {
        try {
            await dispatch(runAction(action, deadline))
        } catch (error) {
            if (
                !isPassing(problemOf(error)) ||
                clock.now() + RETRY_MS >= deadline
            )
                throw error
            await transport.delay(RETRY_MS)
            await dispatch(keepTrying(action, deadline))
        }
    }
}

function momentAt(state: RootState, now: number): Moment {
    const { date, time } = wallTimeAt(now, selectZone(state))
    const home = selectGeoHome(state)
    return {
        weekday: weekdayOf(date),
        time,
        isDark: home !== null && isDark(now, home),
    }
}
