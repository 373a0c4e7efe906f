import {
    AppError,
    errorCodeOf,
    ignoreAppErrors,
} from '../../../domain/common/appError'
import type { Light } from '../../../domain/lights/light'
import { isSwitchedOn } from '../../../domain/lights/lightSet'
import {
    groupTarget,
    targetLights,
    type Target,
} from '../../../domain/lights/target'
import { ALL_OFF } from '../../../domain/presets/action'
import { slotKey } from '../../../domain/widget/widgetSlot'
import { refreshHome } from '../../core/home/refresh'
import { selectHome } from '../../core/home/selectors'
import { switchLights } from '../../core/lights/commands'
import { sendByDeadline } from '../../core/lights/sendByDeadline'
import { whenLoaded } from '../../core/persistence/savedData'
import { selectWidgetSlots } from '../../core/userData/selectors'
import type { AppThunk } from '../../types'
import { runAction } from '../presets/apply'
import { readFadeOuts } from '../schedules/fadeOuts'
import { setSleepTimerOnBridge } from '../schedules/sleepTimer'
import { widgetTapEnded } from './failureSlice'

/** Android ends a widget's task after 30 seconds. */
const TAP_BUDGET_MS = 25_000

/** Carries out a tap on the widget or on a quick action. A failure shows in the state. */
export function pressWidgetButton(key: string): AppThunk {
    return (
        dispatch,
        _getState,
        { services: { clock, lifecycle }, mutexes, persistence },
    ) =>
        lifecycle.finishInBackground(async () => {
            const deadline = clock.now() + TAP_BUDGET_MS
            const tap = sendByDeadline(runButton(key, deadline), deadline)
            const errorCode = await mutexes.widget
                .run(() => dispatch(tap))
                .then(() => null, errorCodeOf)
            dispatch(widgetTapEnded(errorCode))
            await persistence.flushAll().catch(ignoreAppErrors)
        })
}

function runButton(key: string, expiresAt: number): AppThunk {
    return async (dispatch, getState, { services, bridge }) => {
        await dispatch(whenLoaded())
        // While the app was in the background, the phone may have changed networks.
        if (!services.lifecycle.isInForeground()) bridge.forgetRoute()

        const slot = selectWidgetSlots(getState()).find(
            (candidate) => slotKey(candidate) === key,
        )
        switch (slot?.kind) {
            case 'allOff':
                return dispatch(runAction(ALL_OFF, expiresAt))
            case 'sleepTimer':
                return dispatch(setSleepTimerOnBridge(slot.target, slot))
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
                throw new AppError('missing')
        }
    }
}

// Reads the lights first, since the cache may be days old.
function toggle(target: Target, expiresAt: number): AppThunk {
    return async (dispatch, getState) => {
        await dispatch(refreshHome())
        const lights = targetLights(target, selectHome(getState()))
        if (lights.length === 0) throw new AppError('noLights')

        const isOn =
            isSwitchedOn(lights) || (await dispatch(isAnyFadingOut(lights)))
        await dispatch(switchLights(target, !isOn, expiresAt))
    }
}

// The bridge reports a light as off from the first second of its fade-out.
function isAnyFadingOut(lights: Light[]): AppThunk<Promise<boolean>> {
    return async (dispatch) => {
        const fadeOuts = await dispatch(readFadeOuts())
        return lights.some(({ id }) => id in fadeOuts)
    }
}
