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

/** After this, the room has moved on, and restoring it would be a surprise. */
const RESTORE_WINDOW_MS = 10 * MINUTE

/** Gives a stopped session's lights back. The caller must hold the `effects` mutex. */
export function restoreLights(): AppThunk {
    return async (dispatch, getState, { services }) => {
        const session = selectSession(getState())
        if (session?.phase !== 'stopped') return

        try {
            // An app that has been left can count on one request only.
            if (services.lifecycle.isInForeground())
                await dispatch(sendToUntouched(rememberedLooks, null)).catch(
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

// A light takes a look only while it is on. Without this, one that was off would
// next come on in the effect's colour.
function rememberedLooks(lights: Light[]): LightChanges {
    return fitEach(
        lights.filter(({ state }) => !state.on),
        ({ state }) => ({ ...omit(state, ['on']), transitionMs: 0 }),
    )
}

function sendToUntouched(
    changesFor: (lights: Light[]) => LightChanges,
    sceneOfAll: string | null,
): AppThunk {
    return async (dispatch, getState) => {
        const session = selectSession(getState())
        if (!session?.stoppedAt) return

        const lights = selectUntouchedLights(getState(), session)
        const changes = changesFor(lights)
        const sending = dispatch(
            applyChanges(
                changes,
                lights.length === session.lights.length ? sceneOfAll : null,
                session.stoppedAt + RESTORE_WINDOW_MS,
            ),
        )
        // The next step, or a second try, must not take these commands for a person's.
        const { lastIssued } = getState().pending
        dispatch(restoreSent(pick(lastIssued, Object.keys(changes))))
        await sending
    }
}
