import { weakMapMemoize } from '@reduxjs/toolkit'
import { isEmptyObject } from 'es-toolkit'
import { AppError } from '../../../domain/common/appError'
import type { LightStates } from '../../../domain/lights/light'
import { showsStates, type Preset } from '../../../domain/presets/preset'
import {
    isPresetOfTile,
    presetContentOf,
    tileStates,
    type Tile,
} from '../../../domain/presets/tile'
import { selectHome, selectLayout } from '../../core/home/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import { selectPresets } from '../../core/userData/selectors'
import { presetSaved } from '../../core/userData/userDataSlice'
import type { AppThunk, RootState } from '../../types'
import { applyLook, applyPreset } from './apply'
import { newIdentity } from './drafts'
import { recallScene } from './scenes'
import { fetchSceneStates, selectSceneStates } from './sceneStates'

// Every tile runs these selectors after every action.
const memoisedStates = weakMapMemoize(tileStates)
const memoisedShowsStates = weakMapMemoize(showsStates)

/** Empty for a scene that has not been read yet. */
export function selectTileStates(state: RootState, tile: Tile): LightStates {
    return memoisedStates(
        tile,
        selectLayout(state),
        tile.kind === 'scene'
            ? selectSceneStates(state, tile.scene)
            : undefined,
    )
}

export function selectIsTileApplied(state: RootState, tile: Tile): boolean {
    return memoisedShowsStates(selectTileStates(state, tile), selectHome(state))
}

export function applyTile(tile: Tile): AppThunk {
    switch (tile.kind) {
        case 'preset':
            return applyPreset(tile.preset.id)
        case 'scene':
            return recallScene(tile.scene)
        case 'look':
            return applyLook(tile.look, tile.target)
    }
}

/**
 * The id of a preset that does what the tile does. A scene or look gets an equal one, or
 * else a new implicit one.
 */
export function ensurePreset(tile: Tile): AppThunk<Promise<string>> {
    return async (dispatch, getState) => {
        if (tile.kind === 'preset') return tile.preset.id
        if (tile.kind === 'scene') await dispatch(fetchSceneStates(tile.scene))

        const states = selectTileStates(getState(), tile)
        if (isEmptyObject(states))
            throw new AppError(
                tile.kind === 'scene' ? 'sceneUnreadable' : 'noLights',
            )
        const equal = selectPresets(getState()).find((preset) =>
            isPresetOfTile(preset, tile, states),
        )
        if (equal) return equal.id

        const preset: Preset = {
            ...dispatch(newIdentity()),
            ...presetContentOf(tile, states),
            isImplicit: true,
        }
        await dispatch(saveEdit(presetSaved(preset)))
        return preset.id
    }
}
