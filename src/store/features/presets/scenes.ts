import { createSelector } from '@reduxjs/toolkit'
import { omit } from 'es-toolkit'
import { planScene } from '../../../bridge/commands/plans'
import {
    AppError,
    errorCodeOf,
    ignoreAppErrors,
    ignoring,
} from '../../../domain/common/appError'
import { canStoreScenes } from '../../../domain/connection/bridge'
import { pickLights, type LightStates } from '../../../domain/lights/light'
import {
    fitChange,
    fitEach,
    stateAfter,
} from '../../../domain/lights/lightChange'
import type { Scene } from '../../../domain/sync/resource'
import { refreshBridgeResources } from '../../core/bridgeResources/refresh'
import { selectResources } from '../../core/bridgeResources/selectors'
import { selectBridge, selectIsReadOnly } from '../../core/connection/selectors'
import { refreshHome } from '../../core/home/refresh'
import { selectLights } from '../../core/home/selectors'
import { sendCommands } from '../../core/lights/commands'
import type { AppThunk, RootState } from '../../types'
import { fetchSceneStates, selectSceneStates } from './sceneStates'

const selectScenes = createSelector([selectResources], (resources): Scene[] =>
    resources.filter((resource) => resource.type === 'scene'),
)

export const selectScene = (state: RootState, id: string): Scene | undefined =>
    selectScenes(state).find((scene) => scene.id === id)

/** The scenes that other apps made. */
export const selectOtherAppsScenes = createSelector([selectScenes], (scenes) =>
    scenes.filter(({ tag }) => tag === null),
)

/** A bridge that cannot store scenes cannot rename or delete them either. */
export function selectCanEditScenes(state: RootState): boolean {
    const bridge = selectBridge(state)
    return bridge !== null && canStoreScenes(bridge) && !selectIsReadOnly(state)
}

export function recallScene(scene: Scene): AppThunk {
    return async (dispatch, getState) => {
        if (scene.lightIds.length === 0) throw new AppError('noLights')

        const unknown = Object.fromEntries(scene.lightIds.map((id) => [id, {}]))
        const lights = pickLights(selectLights(getState()), scene.lightIds)
        // Only a colour loop makes a tap wait for the scene to be read: the loop must end
        // first, and only on the lights that the scene colours.
        const states = lights.some(({ state }) => state.isLooping)
            ? await dispatch(fetchSceneStates(scene)).catch(
                  ignoring('bridgeTooOld', 'missing'),
              )
            : selectSceneStates(getState(), scene)
        const known = fitEach(lights, ({ id }) => states?.[id] ?? {})
        try {
            await dispatch(
                sendCommands(planScene(scene.id, { ...unknown, ...known })),
            )
        } catch (error) {
            // The bridge refuses a deleted scene like any other bad value.
            if (errorCodeOf(error) === 'refused')
                await dispatch(refreshBridgeResources()).catch(ignoreAppErrors)
            if (selectScene(getState(), scene.id)) throw error
            throw new AppError('missing')
        }
        await dispatch(refreshHome()).catch(ignoreAppErrors)
        await dispatch(fetchSceneStates(scene)).catch(ignoreAppErrors)
    }
}

/** The states that a scene would give its lights now. Those that it leaves alone are left out. */
export function readSceneStates(scene: Scene): AppThunk<Promise<LightStates>> {
    return async (dispatch, getState) => {
        const stored = await dispatch(fetchSceneStates(scene))
        const lights = pickLights(selectLights(getState()), Object.keys(stored))
        // The oldest scenes live in the lights, where the bridge cannot read them.
        if (lights.length === 0) throw new AppError('sceneUnreadable')

        return Object.fromEntries(
            lights.map(({ id, state, abilities }) => [
                id,
                stateAfter(
                    omit(state, ['isLooping']),
                    fitChange(stored[id] ?? {}, abilities),
                ),
            ]),
        )
    }
}
