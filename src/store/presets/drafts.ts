import { LOOKS, lookStates } from '../../domain/looks'
import { freeName } from '../../domain/name'
import { captureStates, type Preset } from '../../domain/preset'
import { groupOfScene } from '../../domain/scene'
import {
    groupTarget,
    lightTarget,
    targetLights,
    type Selection,
} from '../../domain/target'
import { readSceneStates, selectScenes } from '../home/scenes'
import { selectHome } from '../home/selectors'
import { presetSaved } from '../library/librarySlice'
import { selectPreset, selectPresets } from '../library/selectors'
import { saveEdit } from '../persistence/savedData'
import type { AppThunk } from '../types'

/** What the preset editor starts from: a preset, a scene, or a lamp or group as it is or in a ready-made look. */
export type DraftSource = Partial<
    Record<'id' | 'sceneId' | 'lookId' | 'groupId' | 'lightId', string>
>

export function draftPreset(source: DraftSource): AppThunk<Promise<Preset>> {
    return async (dispatch, getState, { i18n }) => {
        const existing = selectPreset(getState(), source.id)
        if (existing) return existing

        const home = selectHome(getState())
        const blank = {
            ...dispatch(newIdentity()),
            name: '',
            groupId: source.groupId ?? null,
            transitionSec: 0,
        }
        const scene = selectScenes(getState()).find(
            ({ id }) => id === source.sceneId,
        )
        if (scene) {
            const groupId = groupOfScene(scene, home.groups)?.id ?? null
            return {
                ...blank,
                name: scene.name,
                groupId,
                states: await dispatch(readSceneStates(scene)),
            }
        }

        const target = targetOf(source)
        const look = LOOKS.find(({ id }) => id === source.lookId)
        if (look) {
            return {
                ...blank,
                name: i18n.t(`presets.look.${look.id}`),
                states: lookStates(look, targetLights(target ?? 'all', home)),
            }
        }
        return {
            ...blank,
            states: captureStates(target ? targetLights(target, home) : []),
        }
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
