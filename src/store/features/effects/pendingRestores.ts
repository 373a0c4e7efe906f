import { intersectionBy } from 'es-toolkit'
import { lavaOutput } from '../../../domain/effects/lava'
import { musicOutput } from '../../../domain/effects/music'
import {
    fullRestore,
    remainingRestore,
    withEarlierOutput,
    withFinalReading,
} from '../../../domain/effects/pendingRestore'
import { isLit, type Light } from '../../../domain/lights/light'
import { selectLight } from '../../core/home/selectors'
import type { AppThunk } from '../../types'
import { restoresUpdated, type RestoreUpdates } from './pendingRestoresSlice'
import {
    selectDimmedTo,
    selectEffectSettings,
    selectLiveSession,
    selectPendingRestores,
} from './selectors'

const OUTPUTS = { lava: lavaOutput, music: musicOutput }

/** Records what the live session will have to put back, and what it shows with its present settings. */
export function recordRestores(): AppThunk<void> {
    return (dispatch, getState) => {
        const state = getState()
        const session = selectLiveSession(state)
        if (!session) return

        const { palette } = selectEffectSettings(state)[session.effect]
        const updates: RestoreUpdates = {}
        for (const light of session.lights) {
            const dimmedTo = selectDimmedTo(state)[light.id]
            const output = OUTPUTS[session.effect](light, palette, dimmedTo)
            const earlier = selectPendingRestores(state)[light.id]?.output
            const current = selectLight(state, light.id)
            updates[light.id] = {
                change: fullRestore(light),
                output:
                    earlier && current
                        ? withEarlierOutput(output, earlier, current)
                        : output,
            }
        }
        dispatch(restoresUpdated(updates))
    }
}

/** Drops from the restores of these freshly read lights whatever someone else has changed. */
export function reviewRestores(
    lights: Light[],
    justStopped: Light[],
): AppThunk<void> {
    return (dispatch, getState) => {
        const stopped = intersectionBy(lights, justStopped, ({ id }) => id)
        // Whoever switched one light off may have set the others too.
        const finalReadings = stopped.every(isLit) ? stopped : []
        const updates: RestoreUpdates = {}
        for (const light of lights) {
            const restore = selectPendingRestores(getState())[light.id]
            if (!restore) continue
            const output = finalReadings.includes(light)
                ? withFinalReading(restore.output, light)
                : restore.output
            updates[light.id] = remainingRestore({ ...restore, output }, light)
        }
        dispatch(restoresUpdated(updates))
    }
}
