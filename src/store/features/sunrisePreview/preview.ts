import { compact, mapValues, omit, pick } from 'es-toolkit'
import { AppError, ignoring } from '../../../domain/common/appError'
import { outputOf } from '../../../domain/effects/output'
import { asRestored, fullRestore } from '../../../domain/effects/pendingRestore'
import type { LightChanges, Lights } from '../../../domain/lights/light'
import { actionChanges, type LightAction } from '../../../domain/presets/action'
import { fadeOf, type Fade } from '../../../domain/schedules/fade'
import { SECOND } from '../../../domain/time/time'
import { refreshHome } from '../../core/home/refresh'
import { selectLayout, selectLights } from '../../core/home/selectors'
import { applyChanges } from '../../core/lights/applyChanges'
import { selectPresets } from '../../core/userData/selectors'
import type { AppThunk, RootState } from '../../types'
import { restoresUpdated } from '../effects/pendingRestoresSlice'
import { restoreLights } from '../effects/restore'
import { selectPendingRestores } from '../effects/selectors'
import { stopEffect } from '../effects/session'

export const PREVIEW_SEC = 20
/** The deep red is shown this long before the fade, and the preset after it. */
const HOLD_SEC = 1
const CHECK_MS = 250

/** Plays a short sunrise on the lights, and then restores them. Leaving the app ends it too. */
export function previewSunrise(
    action: LightAction,
    signal: AbortSignal,
): AppThunk {
    return async (dispatch, getState, { mutexes, services: { lifecycle } }) => {
        await dispatch(stopEffect())
        await dispatch(refreshHome())

        await lifecycle.finishInBackground(() =>
            mutexes.effects.run(async () => {
                const state = getState()
                const layout = selectLayout(state)
                const changes = actionChanges(
                    action,
                    selectPresets(state),
                    layout,
                )
                const fade = fadeOf(
                    changes,
                    layout.lights,
                    PREVIEW_SEC - 2 * HOLD_SEC,
                    true,
                )
                const ids = Object.keys(fade.start)
                if (ids.length === 0) throw new AppError('noLights')

                const before = selectOwnStates(state, ids)
                try {
                    await dispatch(play(fade, signal))
                } finally {
                    await dispatch(restore(before, fade))
                }
            }),
        )
    }
}

function selectOwnStates(state: RootState, ids: string[]): Lights {
    return mapValues(pick(selectLights(state), ids), (light) =>
        asRestored(light, selectPendingRestores(state)[light.id]),
    )
}

function play(fade: Fade, signal: AbortSignal): AppThunk {
    return async (dispatch, _getState, { services: { clock, lifecycle } }) => {
        const { start, main, colors, colorsAfterSec, lengthSec } = fade
        const isStopped = (): boolean =>
            signal.aborted || !lifecycle.isInForeground()
        const send = (changes: LightChanges): Promise<void> =>
            dispatch(applyChanges(changes, null)).catch(ignoring('lightOff'))
        const frames: [LightChanges, number][] = [
            [start, HOLD_SEC],
            [ifLit(pick(main, Object.keys(start))), colorsAfterSec],
            [colors, lengthSec - colorsAfterSec + HOLD_SEC],
        ]

        for (const [changes, seconds] of frames) {
            const until = clock.now() + seconds * SECOND
            await send(changes)
            while (clock.now() < until && !isStopped())
                await clock.delay(CHECK_MS)
            // Halfway through a fade, a light would look as if someone else had set it.
            if (isStopped()) return send(ifLit(start))
        }
    }
}

/** Without "on", a change leaves alone a light that someone has switched off. */
function ifLit(changes: LightChanges): LightChanges {
    return mapValues(changes, (change) => omit(change, ['on']))
}

// As after an effect: what others changed meanwhile stays, and what fails is done later.
function restore(before: Lights, { start, main, colors }: Fade): AppThunk {
    return (dispatch) => {
        const restores = mapValues(before, (light, id) => ({
            change: fullRestore(light),
            output: outputOf(light, compact([start[id], main[id], colors[id]])),
        }))
        dispatch(restoresUpdated(restores))
        return dispatch(restoreLights())
    }
}
