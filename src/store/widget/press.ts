import { ALL_OFF } from '../../domain/action'
import { isSwitchedOn } from '../../domain/lightSet'
import { ProblemError } from '../../domain/problem'
import { groupTarget, targetLights, type Target } from '../../domain/target'
import { slotKey } from '../../domain/widgetSlot'
import { refreshHome } from '../home/refresh'
import { selectHome } from '../home/selectors'
import { selectWidgetSlots } from '../library/selectors'
import { switchLights } from '../lights/commands'
import { runAction } from '../presets/apply'
import type { AppThunk } from '../types'

export function pressButton(key: string, expiresAt: number): AppThunk {
    return async (dispatch, getState) => {
        const slot = selectWidgetSlots(getState()).find(
            (candidate) => slotKey(candidate) === key,
        )
        switch (slot?.kind) {
            case 'allOff':
                return dispatch(runAction(ALL_OFF, expiresAt))
            case 'preset':
                return dispatch(runAction(slot, expiresAt))
            case 'group':
                return dispatch(toggle(groupTarget(slot.groupId), expiresAt))
            case 'lights':
                return dispatch(
                    toggle(
                        { lightIds: slot.lightIds, groupIds: [] },
                        expiresAt,
                    ),
                )
            case undefined:
                throw new ProblemError('missing')
        }
    }
}

// The app may not have looked at the lamps for days.
function toggle(target: Target, expiresAt: number): AppThunk {
    return async (dispatch, getState) => {
        await dispatch(refreshHome())
        const lights = targetLights(target, selectHome(getState()))
        if (lights.length === 0) throw new ProblemError('noLights')
        await dispatch(switchLights(target, !isSwitchedOn(lights), expiresAt))
    }
}
