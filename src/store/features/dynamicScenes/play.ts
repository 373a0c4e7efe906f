import { planPatch } from '../../../bridge/commands/patches'
import type { V2Patch } from '../../../domain/v2/resource'
import { sendCommands } from '../../core/lights/commands'
import type { AppThunk } from '../../types'
import type { DynamicScene, SmartScene } from './selectors'

/** Events tell how the lights look afterwards. */
function send(patch: V2Patch, lightIds: string[]): AppThunk {
    const expected = Object.fromEntries(lightIds.map((id) => [id, {}]))
    return sendCommands([planPatch(patch, expected)])
}

/** Stopping leaves the lights in the scene's own colours. */
export function setScenePlaying(
    { id, group }: DynamicScene,
    isPlaying: boolean,
): AppThunk {
    return send({ type: 'scene', id, isPlaying }, group.lightIds)
}

/** The bridge stores the speed, from 0 to 1, in the scene. It may be called for each step of a drag. */
export function setSceneSpeed({ id }: DynamicScene, speed: number): AppThunk {
    return (dispatch, _getState, { dragThrottle }) =>
        dragThrottle.run(`speed ${id}`, () =>
            dispatch(send({ type: 'scene', id, speed }, [])),
        )
}

/** Deactivating leaves the lights as they are. */
export function setSmartSceneActive(
    { id, group }: SmartScene,
    isActive: boolean,
): AppThunk {
    return send(
        { type: 'smartScene', id, isActive },
        isActive ? group.lightIds : [],
    )
}
