import { createSelector } from '@reduxjs/toolkit'
import { mapValues } from 'es-toolkit'
import { planScene } from '../../bridge/plans'
import { readSceneChanges } from '../../bridge/scenes'
import { pickLights, type LightStates } from '../../domain/light'
import { fitEach, stateAfter } from '../../domain/lightChange'
import { ignoreProblems, ProblemError } from '../../domain/problem'
import type { Scene } from '../../domain/scene'
import { sendCommands } from '../lights/commands'
import type { AppThunk, RootState } from '../types'
import { refreshHome } from './refresh'
import { selectLights } from './selectors'

const NO_SCENES: Scene[] = []

export const selectScenes = (state: RootState): Scene[] =>
    state.cache.holdings?.scenes ?? NO_SCENES

/** The scenes that the owner made in other apps. */
export const selectOwnersScenes = createSelector([selectScenes], (scenes) =>
    scenes.filter(({ mark }) => mark === null),
)

export function recallScene(scene: Scene): AppThunk {
    return async (dispatch) => {
        // The list of scenes does not say how they look, so the lamps are read afterwards.
        const unknown = Object.fromEntries(scene.lightIds.map((id) => [id, {}]))
        await dispatch(sendCommands(planScene(scene.id, unknown)))
        await dispatch(refreshHome()).catch(ignoreProblems)
    }
}

/** The states of a scene's lamps, as a preset holds them. */
export function readSceneStates(scene: Scene): AppThunk<Promise<LightStates>> {
    return async (_dispatch, getState, { bridge }) => {
        const changes = await readSceneChanges(bridge, scene.id)
        const lights = pickLights(
            selectLights(getState()),
            Object.keys(changes),
        )
        // The oldest scenes live in the lamps, where the bridge cannot read them.
        if (lights.length === 0) throw new ProblemError('sceneUnreadable')

        const fitted = fitEach(lights, ({ id }) => changes[id] ?? {})
        return mapValues(fitted, (change) => stateAfter({ on: true }, change))
    }
}
