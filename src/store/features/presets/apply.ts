import { isEmptyObject } from 'es-toolkit'
import { AppError } from '../../../domain/common/appError'
import {
    isEveryLight,
    targetLights,
    type Target,
} from '../../../domain/lights/target'
import type { LightAction } from '../../../domain/presets/action'
import type { Look } from '../../../domain/presets/looks'
import { FEW_LIGHTS, presetChanges } from '../../../domain/presets/preset'
import { refreshHome } from '../../core/home/refresh'
import {
    selectHome,
    selectLayout,
    selectLights,
} from '../../core/home/selectors'
import { applyChanges } from '../../core/lights/applyChanges'
import { sendCommands, switchLights } from '../../core/lights/commands'
import { lightSetOf } from '../../core/lights/lightSet'
import { selectPreset } from '../../core/userData/selectors'
import type { AppThunk } from '../../types'
import { switchAllOff } from '../allOff/switchAllOff'
import { planLook } from './planLook'
import { presetAppliedWithoutScene } from './recentPresetsSlice'
import { selectPresetSceneId } from './syncItems'

export function applyPreset(presetId: string, expiresAt?: number): AppThunk {
    return async (dispatch, getState) => {
        const preset = selectPreset(getState(), presetId)
        if (!preset) throw new AppError('missing')

        const changes = presetChanges(preset, selectLayout(getState()))
        const lightCount = Object.keys(changes).length
        if (lightCount === 0) throw new AppError('noLights')

        const sceneId = selectPresetSceneId(getState(), preset)
        if (sceneId === null && lightCount > FEW_LIGHTS)
            dispatch(presetAppliedWithoutScene(presetId))
        await dispatch(applyChanges(changes, sceneId, expiresAt))
    }
}

export function applyLook(look: Look, target: Target): AppThunk {
    return async (dispatch, getState) => {
        const commands = planLook(
            look,
            lightSetOf(target, selectHome(getState())),
        )
        if (commands.length === 0) throw new AppError('noLights')
        await dispatch(sendCommands(commands))
    }
}

/**
 * For the widget and the geofence. The app may not have read the lights for days,
 * in which their numbers can change, so it reads them first where that matters.
 */
export function runAction(action: LightAction, expiresAt?: number): AppThunk {
    return async (dispatch, getState) => {
        const isForAllLights =
            action.kind === 'off' &&
            isEveryLight(action.target, selectLayout(getState()))
        if (!isForAllLights || isEmptyObject(selectLights(getState())))
            await dispatch(refreshHome())

        if (action.kind === 'preset')
            return dispatch(applyPreset(action.presetId, expiresAt))

        if (targetLights(action.target, selectLayout(getState())).length === 0)
            throw new AppError('noLights')
        return dispatch(
            action.target === 'all'
                ? switchAllOff(expiresAt)
                : switchLights(action.target, false, expiresAt),
        )
    }
}
