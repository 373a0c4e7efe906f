import { AppError } from '../../../domain/common/appError'
import type { Scene } from '../../../domain/sync/resource'
import {
    resourceDeleted,
    resourceUpdated,
} from '../../core/bridgeResources/bridgeResourcesSlice'
import { saveEdit } from '../../core/userData/saveEdit'
import { tileReset } from '../../core/userData/userDataSlice'
import type { AppThunk } from '../../types'
import { selectScene } from './scenes'

export function renameScene(id: string, name: string): AppThunk {
    return (dispatch, getState, { bridge, mutexes }) =>
        mutexes.sync.run(async () => {
            const scene = selectScene(getState(), id)
            if (!scene) throw new AppError('missing')
            await bridge.renameScene(id, name)
            dispatch(resourceUpdated({ ...scene, name }))
        })
}

/** Fails as "sceneLocked" if a schedule or a rule on the bridge recalls the scene. */
export function deleteScene(scene: Scene): AppThunk {
    return async (dispatch, _getState, { bridge, mutexes }) => {
        await mutexes.sync.run(async () => {
            await bridge.deleteResource(scene)
            dispatch(resourceDeleted(scene))
        })
        await dispatch(
            saveEdit(tileReset({ kind: 'scene', sceneId: scene.id })),
        )
    }
}
