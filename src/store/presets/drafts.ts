import { pick } from 'es-toolkit'
import { LOOKS, lookStates } from '../../domain/looks'
import { freeName } from '../../domain/name'
import { captureStates, presetLights, type Preset } from '../../domain/preset'
import { ProblemError } from '../../domain/problem'
import { groupOfScene } from '../../domain/scene'
import {
    groupTarget,
    lightTarget,
    targetLights,
    type Selection,
} from '../../domain/target'
import { readSceneStates, selectScene } from '../home/scenes'
import { selectGroups, selectHome } from '../home/selectors'
import { presetSaved } from '../library/librarySlice'
import { selectPreset, selectPresets } from '../library/selectors'
import { saveEdit } from '../persistence/savedData'
import type { AppThunk } from '../types'

/** What the preset editor starts from: a preset, a scene, or a lamp or group as it is or in a ready-made look. */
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

// The editor shows only the lamps that the preset still reaches, and saves what it shows.
function draftOfPreset(presetId: string): AppThunk<Preset> {
    return (_dispatch, getState) => {
        const preset = selectPreset(getState(), presetId)
        if (!preset) throw new ProblemError('missing')

        const lights = presetLights(preset, selectHome(getState()))
        const ids = lights.map(({ id }) => id)
        return { ...preset, states: pick(preset.states, ids) }
    }
}

function contentOfScene(sceneId: string): AppThunk<Promise<Content>> {
    return async (dispatch, getState) => {
        const scene = selectScene(getState(), sceneId)
        if (!scene) throw new ProblemError('missing')

        return {
            name: scene.name,
            groupId: groupOfScene(scene, selectGroups(getState()))?.id ?? null,
            states: await dispatch(readSceneStates(scene)),
        }
    }
}

function contentOfLights(source: DraftSource): AppThunk<Content> {
    return (_dispatch, getState, { i18n }) => {
        const home = selectHome(getState())
        const groupId = source.groupId ?? null
        const target = targetOf(source)
        const look = LOOKS.find(({ id }) => id === source.lookId)
        if (look) {
            return {
                name: i18n.t(`presets.look.${look.id}`),
                groupId,
                states: lookStates(look, targetLights(target ?? 'all', home)),
            }
        }
        const lights = target ? targetLights(target, home) : []
        return { name: '', groupId, states: captureStates(lights) }
    }
}

function newIdentity(): AppThunk<Pick<Preset, 'id' | 'createdAt'>> {
    return (_dispatch, _getState, { services }) => ({
        id: services.newUuid(),
        createdAt: new Date(services.clock.now()).toISOString(),
    })
}

function targetOf({ groupId, lightId }: DraftSource): Selection | null {
    if (groupId !== undefined) return groupTarget(groupId)
    return lightId === undefined ? null : lightTarget(lightId)
}
