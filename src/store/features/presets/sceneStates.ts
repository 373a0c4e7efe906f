import { AppError, ignoreAppErrors } from '../../../domain/common/appError'
import { canStoreScenes, isOnline } from '../../../domain/connection/bridge'
import { hasSameLights } from '../../../domain/lights/group'
import type { LightStates } from '../../../domain/lights/light'
import { stateAfter } from '../../../domain/lights/lightChange'
import type { Scene } from '../../../domain/sync/resource'
import { requireBridge, selectStatus } from '../../core/connection/selectors'
import type { AppThunk, RootState } from '../../types'
import { sceneStatesRead } from './sceneStatesSlice'

/** Undefined until this revision of the scene has been read. */
export function selectSceneStates(
    state: RootState,
    scene: Scene,
): LightStates | undefined {
    const cached = state.cache.sceneStates[scene.id]
    // A room's scene follows the room's lights, which need not change its revision.
    const isCurrent =
        cached?.revision === scene.revision &&
        hasSameLights(cached.lightIds, scene.lightIds)
    return isCurrent ? cached.states : undefined
}

/** What a scene stores for the lights that it changes, from the cache or else from the bridge. */
export function fetchSceneStates(scene: Scene): AppThunk<Promise<LightStates>> {
    return async (dispatch, getState, { bridge }) => {
        const cached = selectSceneStates(getState(), scene)
        if (cached) return cached
        if (!canStoreScenes(requireBridge(getState())))
            throw new AppError('bridgeTooOld')

        const changes = await bridge.readSceneChanges(scene.id)
        const states: LightStates = {}
        for (const [id, change] of Object.entries(changes)) {
            if (change.on !== undefined)
                states[id] = stateAfter({ on: change.on }, change)
        }
        dispatch(sceneStatesRead({ scene, states }))
        return states
    }
}

/** Fills the cache one scene at a time, so that no tap or poll waits behind a screenful of reads. */
export function prefetchSceneStates(scene: Scene): AppThunk {
    return (dispatch, getState, { mutexes }) =>
        mutexes.sceneStates.run(async () => {
            if (isOnline(selectStatus(getState())))
                await dispatch(fetchSceneStates(scene)).catch(ignoreAppErrors)
        })
}
