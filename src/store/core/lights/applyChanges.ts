import { pick } from 'es-toolkit'
import type { Command } from '../../../bridge/commands/command'
import { planScene, planVisibleFirst } from '../../../bridge/commands/plans'
import { ignoring } from '../../../domain/common/appError'
import type { LightChanges } from '../../../domain/lights/light'
import type { AppThunk } from '../../types'
import type { Intent } from '../home/pendingCommandsSlice'
import { selectHasCommandSince, selectLights } from '../home/selectors'
import { sendCommands } from './commands'

/**
 * Applies the changes by recalling their scene, or light by light if there is no scene
 * or it is gone.
 */
export function applyChanges(
    changes: LightChanges,
    sceneId: string | null,
    expiresAt?: number,
    intent?: Intent,
): AppThunk {
    return async (dispatch, getState) => {
        const send = (commands: Command[]): Promise<void> =>
            dispatch(sendCommands(commands, expiresAt, intent))
        const lights = selectLights(getState())
        if (sceneId === null) return send(planVisibleFirst(changes, lights))

        const recall = send(planScene(sceneId, changes))
        const before = getState()
        const wasRecalled = await recall.then(
            () => true,
            ignoring('missing', 'refused'),
        )
        if (wasRecalled) return

        // Skip the lights that have had a newer command meanwhile.
        const ids = Object.keys(changes).filter(
            (id) => !selectHasCommandSince(getState(), before, id),
        )
        await send(planVisibleFirst(pick(changes, ids), lights))
    }
}
