import { omit, pick } from 'es-toolkit'
import type { Light, LightChanges } from '../../domain/light'
import { fitEach } from '../../domain/lightChange'
import { ignoring, problemOf } from '../../domain/problem'
import { MINUTE } from '../../domain/time'
import { showChanges } from '../lights/showChanges'
import type { AppThunk } from '../types'
import { selectShow, selectUntouchedLamps } from './selectors'
import { restoreFailed, restoreSent, showEnded } from './showSlice'

/** After this, the room has moved on, and restoring it would be a surprise. */
const RESTORE_WINDOW_MS = 10 * MINUTE

/** Gives a stopped show's lamps back. For work that has the effects' turn. */
export function restoreRoom(): AppThunk {
    return async (dispatch, getState, { services }) => {
        const show = selectShow(getState())
        if (show?.phase !== 'stopped') return

        try {
            // An app that has been left can count on one request only.
            if (services.lifecycle.isInForeground())
                await dispatch(sendToUntouched(rememberedLooks, null)).catch(
                    ignoring('lightOff', 'missing', 'refused'),
                )
            await dispatch(sendToUntouched(asTheyWere, show.sceneId))
        } catch (error) {
            dispatch(restoreFailed(problemOf(error)))
            throw error
        }
        dispatch(showEnded())
    }
}

export function asTheyWere(lamps: Light[]): LightChanges {
    return fitEach(lamps, ({ state }) => state)
}

// A lamp takes a look only while it is on. Without this, one that was off would
// next come on in the effect's colour.
function rememberedLooks(lamps: Light[]): LightChanges {
    return fitEach(
        lamps.filter(({ state }) => !state.on),
        ({ state }) => ({ ...omit(state, ['on']), transitionMs: 0 }),
    )
}

function sendToUntouched(
    changesFor: (lamps: Light[]) => LightChanges,
    sceneOfAll: string | null,
): AppThunk {
    return async (dispatch, getState) => {
        const show = selectShow(getState())
        if (!show?.stoppedAt) return

        const lamps = selectUntouchedLamps(getState(), show)
        const changes = changesFor(lamps)
        const sending = dispatch(
            showChanges(
                changes,
                lamps.length === show.lamps.length ? sceneOfAll : null,
                show.stoppedAt + RESTORE_WINDOW_MS,
            ),
        )
        // The next step, or a second try, must not take these commands for a person's.
        const { lastIssued } = getState().pending
        dispatch(restoreSent(pick(lastIssued, Object.keys(changes))))
        await sending
    }
}
