import { pick } from 'es-toolkit'
import { planEach, planScene } from '../../../bridge/commands/plans'
import type { LightChanges } from '../../../domain/lights/light'
import { ignoring } from '../../../domain/common/appError'
import type { AppThunk } from '../../types'
import { sendCommands } from './commands'

/** Makes the changes by recalling a scene that holds them, or light by light if there is none or it is gone. */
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

        // A light that has had a newer command meanwhile is left to that.
        const ids = Object.keys(changes).filter(
            (id) => getState().pending.lastIssued[id] === lastIssued[id],
        )
        await dispatch(sendCommands(planEach(pick(changes, ids)), expiresAt))
    }
}
