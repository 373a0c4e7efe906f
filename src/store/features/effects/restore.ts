import { omit, pick } from 'es-toolkit'
import { errorCodeOf, ignoring } from '../../../domain/common/appError'
import { restoreChanges } from '../../../domain/effects/lights'
import type { Light, LightChanges } from '../../../domain/lights/light'
import { fitEach } from '../../../domain/lights/lightChange'
import { MINUTE } from '../../../domain/time/time'
import { applyChanges } from '../../core/lights/applyChanges'
import type { AppThunk } from '../../types'
import { selectSession, selectUntouchedLights } from './selectors'
import { restoreFailed, restoreSent, sessionEnded } from './sessionSlice'

/** After this long, restoring the lights would only surprise the owner. */
const RESTORE_WINDOW_MS = 10 * MINUTE

/** Restores a stopped session's lights. The caller must hold the `effects` mutex. */
export function restoreLights(): AppThunk {
    return async (dispatch, getState, { services }) => {
        const session = selectSession(getState())
        if (session?.phase !== 'stopped') return

        try {
            // In the background, there may be time for only one request, so this step is skipped.
            if (services.lifecycle.isInForeground())
                await dispatch(sendToUntouched(colorsOfOffLights, null)).catch(
                    ignoring('lightOff', 'missing', 'refused'),
                )
            await dispatch(sendToUntouched(restoreChanges, session.sceneId))
        } catch (error) {
            dispatch(restoreFailed(errorCodeOf(error)))
            throw error
        }
        dispatch(sessionEnded())
    }
}

// A light accepts colour and brightness only while it is on. So one that was off gets
// them back before it is switched off, or it would next come on in the effect's colour.
function colorsOfOffLights(lights: Light[]): LightChanges {
    return fitEach(
        lights.filter(({ state }) => !state.on),
        ({ state }) => ({ ...omit(state, ['on']), transitionMs: 0 }),
    )
}

function sendToUntouched(
    changesFor: (lights: Light[]) => LightChanges,
    sceneId: string | null,
): AppThunk {
    return async (dispatch, getState) => {
        const session = selectSession(getState())
        if (!session?.stoppedAt) return

        const lights = selectUntouchedLights(getState(), session)
        const changes = changesFor(lights)
        const sending = dispatch(
            applyChanges(
                changes,
                lights.length === session.lights.length ? sceneId : null,
                session.stoppedAt + RESTORE_WINDOW_MS,
            ),
        )
        // Record these commands, so that the next step or a retry does not mistake them
        // for the owner's.
        const { lastIssued } = getState().pending
        dispatch(restoreSent(pick(lastIssued, Object.keys(changes))))
        await sending
    }
}
