import { isEqual, mapValues, omit, pick } from 'es-toolkit'
import {
    errorCodeOf,
    ignoreAppErrors,
    ignoring,
} from '../../../domain/common/appError'
import { outputOf } from '../../../domain/effects/output'
import { fullRestore } from '../../../domain/effects/pendingRestore'
import {
    isLit,
    pickLights,
    type Light,
    type LightChanges,
} from '../../../domain/lights/light'
import { SECOND } from '../../../domain/time/time'
import { waitForState } from '../../core/async/predicates'
import { refreshHome } from '../../core/home/refresh'
import {
    selectAreCommandsSettled,
    selectHasCommandSince,
    selectHasPendingCommand,
    selectLights,
} from '../../core/home/selectors'
import { applyChanges } from '../../core/lights/applyChanges'
import type { AppThunk, RootState } from '../../types'
import { reviewRestores } from './pendingRestores'
import { restoresUpdated } from './pendingRestoresSlice'
import {
    selectDueRestoreCount,
    selectIdleRestoreIds,
    selectPendingRestores,
    selectSession,
} from './selectors'
import { restoreFailed, sessionEnded, type EffectSession } from './sessionSlice'

/** A restore rests on a reading of the lights. An app that was suspended must not send it later. */
const READING_VALID_MS = 30 * SECOND

/** Puts back all that can be put back now. The caller must hold the `effects` mutex. */
export function restoreLights(): AppThunk {
    return async (dispatch, getState, { services, persistence }) => {
        const current = selectSession(getState())
        const stopped = current?.phase === 'stopped' ? current : null
        if (!stopped && selectDueRestoreCount(getState()) === 0) return

        await services.lifecycle.finishInBackground(async () => {
            try {
                await dispatch(readAndRestore(stopped))
            } catch (error) {
                dispatch(restoreFailed(errorCodeOf(error)))
                throw error
            } finally {
                if (stopped) dispatch(sessionEnded())
                await persistence.flushAll().catch(ignoreAppErrors)
            }
        })
    }
}

function readAndRestore(stopped: EffectSession | null): AppThunk {
    return async (dispatch, getState, { services }) => {
        await dispatch(waitForState(selectAreCommandsSettled))
        const before = getState()
        await dispatch(refreshHome())
        const expiresAt = services.clock.now() + READING_VALID_MS

        // The reading is out of date for a light that got a command meanwhile.
        const lights = pickLights(
            selectLights(getState()),
            selectIdleRestoreIds(getState()),
        ).filter(({ id }) => !selectHasCommandSince(getState(), before, id))
        dispatch(reviewRestores(lights, stopped?.lights ?? []))

        const lit = lights.filter(isLit)
        await Promise.all(
            lit.map((light) =>
                dispatch(prepareToSwitchOff(light, expiresAt)).catch(
                    ignoring('lightOff', 'missing', 'refused'),
                ),
            ),
        )
        const changes = selectChangesFor(getState(), lit)
        await dispatch(
            applyChanges(changes, sceneIdFor(changes, stopped), expiresAt),
        ).catch(ignoring('lightOff'))
    }
}

/** Leaves out the lights to which the owner has a command under way. */
function selectChangesFor(state: RootState, lights: Light[]): LightChanges {
    const ids = lights
        .map(({ id }) => id)
        .filter((id) => !selectHasPendingCommand(state, id))
    return mapValues(
        pick(selectPendingRestores(state), ids),
        ({ change }) => change,
    )
}

// A light accepts colour and brightness only while it is on. So one that was off gets
// them back before it is switched off, or it would next come on in the effect's colour.
function prepareToSwitchOff(light: Light, expiresAt: number): AppThunk {
    return async (dispatch, getState) => {
        const change = selectPendingRestores(getState())[light.id]?.change
        if (change?.on !== false || change.bri === undefined) return

        const own = { ...omit(change, ['on']), transitionMs: 0 }
        const sending = dispatch(
            applyChanges({ [light.id]: own }, null, expiresAt),
        )
        const before = getState()
        await sending
        if (selectHasCommandSince(getState(), before, light.id)) return

        const switchOff = {
            change: { on: false },
            output: outputOf(light, [own]),
        }
        dispatch(restoresUpdated({ [light.id]: switchOff }))
    }
}

/** The session's scene also switches lights on, so it is used only if all are as the effect left them. */
function sceneIdFor(
    changes: LightChanges,
    session: EffectSession | null,
): string | null {
    const isWholeRoom = session?.lights.every((light) =>
        light.state.on
            ? isEqual(changes[light.id], fullRestore(light))
            : changes[light.id]?.on === false,
    )
    return session && isWholeRoom ? session.sceneId : null
}
