import { pick } from 'es-toolkit'
import { AppError } from '../../../domain/common/appError'
import { freeName } from '../../../domain/common/name'
import {
    groupTarget,
    lightTarget,
    targetLights,
    type Selection,
} from '../../../domain/lights/target'
import { LOOKS, lookStates } from '../../../domain/presets/looks'
import {
    captureStates,
    presetLights,
    type Preset,
} from '../../../domain/presets/preset'
import { groupOfScene } from '../../../domain/presets/scene'
import {
    selectAbsentLights,
    selectGroups,
    selectHome,
    selectSyncLayout,
} from '../../core/home/selectors'
import { saveEdit } from '../../core/userData/saveEdit'
import { selectPreset, selectPresets } from '../../core/userData/selectors'
import { presetSaved } from '../../core/userData/userDataSlice'
import type { AppThunk } from '../../types'
import { readSceneStates, selectScene } from './scenes'

/**
 * The source of a draft: a preset, a scene, or a light or group. With `lookId`, the
 * lights get that ready-made look instead of their current state.
 */
export type DraftSource = Partial<
    Record<'id' | 'sceneId' | 'lookId' | 'groupId' | 'lightId', string>
>

type Content = Pick<Preset, 'name' | 'groupId' | 'states'>

export function draftPreset(source: DraftSource): AppThunk<Promise<Preset>> {
    return async (dispatch) => {
        if (source.id !== undefined) return dispatch(draftOfPreset(source.id))

        const content =
            source.sceneId === undefined
                ? dispatch(contentOfLights(source))
                : await dispatch(contentOfScene(source.sceneId))
        return { ...dispatch(newIdentity()), transitionSec: 0, ...content }
    }
}

export function duplicatePreset(preset: Preset): AppThunk {
    return (dispatch, getState) => {
        const name = freeName(
            preset.name,
            selectPresets(getState()).map((other) => other.name),
        )
        return dispatch(
            saveEdit(
                presetSaved({ ...preset, ...dispatch(newIdentity()), name }),
            ),
        )
    }
}

// Lights that have left the preset's group are dropped. Absent ones stay, since they may return.
function draftOfPreset(presetId: string): AppThunk<Preset> {
    return (_dispatch, getState) => {
        const preset = selectPreset(getState(), presetId)
        if (!preset) throw new AppError('missing')
        const lights = presetLights(preset, selectSyncLayout(getState()))
        const ids = [...lights, ...selectAbsentLights(getState())].map(
            ({ id }) => id,
        )
        return { ...preset, states: pick(preset.states, ids) }
    }
}

function contentOfScene(sceneId: string): AppThunk<Promise<Content>> {
    return async (dispatch, getState) => {
        const scene = selectScene(getState(), sceneId)
        if (!scene) throw new AppError('missing')

        return {
            name: scene.name,
            groupId: groupOfScene(scene, selectGroups(getState()))?.id ?? null,
            states: await dispatch(readSceneStates(scene)),
        }
    }
}

function contentOfLights(source: DraftSource): AppThunk<Content> {
    return (_dispatch, getState) => {
        const home = selectHome(getState())
        const groupId = source.groupId ?? null
        const target = targetOf(source)
        const look = LOOKS.find(({ id }) => id === source.lookId)
        if (look) {
            return {
                name: '',
                groupId,
                states: lookStates(look, targetLights(target ?? 'all', home)),
            }
        }
        const lights = target ? targetLights(target, home) : []
        return { name: '', groupId, states: captureStates(lights) }
    }
}

export function newIdentity(): AppThunk<Pick<Preset, 'id' | 'createdAt'>> {
    return (_dispatch, _getState, { services }) => ({
        id: services.newUuid(),
        createdAt: new Date(services.clock.now()).toISOString(),
    })
}

function targetOf({ groupId, lightId }: DraftSource): Selection | null {
    if (groupId !== undefined) return groupTarget(groupId)
    return lightId === undefined ? null : lightTarget(lightId)
}
