import { createSelector } from '@reduxjs/toolkit'
import { planScene } from '../../bridge/plans'
import { canStoreScenes, readSceneChanges } from '../../bridge/scenes'
import { pickLights, type LightStates } from '../../domain/light'
import { fitChange, stateAfter } from '../../domain/lightChange'
import { sortByName } from '../../domain/name'
import { ignoreProblems, problemOf, ProblemError } from '../../domain/problem'
import type { Scene } from '../../domain/scene'
import { requireBridge } from '../connection/selectors'
import { sendCommands } from '../lights/commands'
import type { AppThunk, RootState } from '../types'
import { refreshHoldings, refreshHome } from './refresh'
import { selectLights } from './selectors'

const NO_SCENES: Scene[] = []

export const selectScenes = (state: RootState): Scene[] =>
    state.cache.holdings?.scenes ?? NO_SCENES

export const selectScene = (state: RootState, id: string): Scene | undefined =>
    selectScenes(state).find((scene) => scene.id === id)

/** The scenes that other apps made, by name. */
export const selectOwnersScenes = createSelector([selectScenes], (scenes) =>
    sortByName(scenes.filter(({ mark }) => mark === null)),
)

export function recallScene(scene: Scene): AppThunk {
    return async (dispatch, getState) => {
        if (scene.lightIds.length === 0) throw new ProblemError('noLights')

        // The list of scenes does not say how they look, so the lamps are read afterwards.
        const unknown = Object.fromEntries(scene.lightIds.map((id) => [id, {}]))
        try {
            await dispatch(sendCommands(planScene(scene.id, unknown)))
        } catch (error) {
            // The bridge refuses a deleted scene like any other bad value.
            if (problemOf(error) === 'refused')
                await dispatch(refreshHoldings()).catch(ignoreProblems)
            if (selectScene(getState(), scene.id)) throw error
            throw new ProblemError('missing')
        }
        await dispatch(refreshHome()).catch(ignoreProblems)
    }
}

/** How a scene's lamps would shine if it were recalled now. */
export function readSceneStates(scene: Scene): AppThunk<Promise<LightStates>> {
    return async (_dispatch, getState, { bridge }) => {
        if (!canStoreScenes(requireBridge(getState())))
            throw new ProblemError('bridgeTooOld')

        const changes = await readSceneChanges(bridge, scene.id)
        const lights = pickLights(
            selectLights(getState()),
            Object.keys(changes),
        )
        // The oldest scenes live in the lamps, where the bridge cannot read them.
        if (lights.length === 0) throw new ProblemError('sceneUnreadable')

        return Object.fromEntries(
            lights.map(({ id, state, abilities }) => [
                id,
                stateAfter(state, fitChange(changes[id] ?? {}, abilities)),
            ]),
        )
    }
}
