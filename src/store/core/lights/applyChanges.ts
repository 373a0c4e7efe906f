import { pick } from 'es-toolkit'
import { planEach, planScene } from '../../../bridge/commands/plans'
import type { LightChanges } from '../../../domain/lights/light'
import { ignoring } from '../../../domain/common/appError'
import type { AppThunk } from '../../types'
import { sendCommands } from './commands'

/**
 * Applies the changes by recalling their scene, or light by light if there is no scene
 * or it is gone.
 */
export function applyChanges(
    changes: LightChanges,
    sceneId: string | null,
    expiresAt?: number,
): AppThunk {
    return async (dispatch, getState) => {
        if (sceneId === null)
            return dispatch(sendCommands(planEach(changes), expiresAt))

        const recall = dispatch(
            sendCommands(planScene(sceneId, changes), expiresAt),
        )
        const { lastIssued } = getState().pending
        const wasRecalled = await recall.then(
            () => true,
            ignoring('missing', 'refused'),
        )
        if (wasRecalled) return

        // Skip the lights that have had a newer command meanwhile.
        const ids = Object.keys(changes).filter(
            (id) => getState().pending.lastIssued[id] === lastIssued[id],
        )
        await dispatch(sendCommands(planEach(pick(changes, ids)), expiresAt))
    }
}
