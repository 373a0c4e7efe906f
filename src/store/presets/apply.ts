import type { Look } from '../../domain/looks'
import { FEW_LAMPS, presetChanges } from '../../domain/preset'
import { ProblemError } from '../../domain/problem'
import {
    targetLights,
    type LightAction,
    type Target,
} from '../../domain/target'
import { refreshHome } from '../home/refresh'
import { selectHasReadHome, selectHome, selectLayout } from '../home/selectors'
import { selectPreset } from '../library/selectors'
import { sendCommands, switchLights } from '../lights/commands'
import { lightSetOf } from '../lights/lightSet'
import { showChanges } from '../lights/showChanges'
import { selectPresetSceneId } from '../placements/selectors'
import { sceneWished } from '../placements/wishesSlice'
import type { AppThunk } from '../types'
import { planLook } from './planLook'

export function applyPreset(presetId: string, expiresAt?: number): AppThunk {
    return async (dispatch, getState) => {
        const preset = selectPreset(getState(), presetId)
        if (!preset) throw new ProblemError('missing')

        const changes = presetChanges(preset, selectLayout(getState()))
        const lampCount = Object.keys(changes).length
        if (lampCount === 0) throw new ProblemError('noLights')

        const sceneId = selectPresetSceneId(getState(), preset)
        if (sceneId === null && lampCount > FEW_LAMPS)
            dispatch(sceneWished(presetId))
        await dispatch(showChanges(changes, sceneId, expiresAt))
    }
}

export function applyLook(look: Look, target: Target): AppThunk {
    return async (dispatch, getState) => {
        const commands = planLook(
            look,
            lightSetOf(target, selectHome(getState())),
        )
        if (commands.length === 0) throw new ProblemError('noLights')
        await dispatch(sendCommands(commands))
    }
}

export function runAction(action: LightAction, expiresAt?: number): AppThunk {
    return async (dispatch, getState) => {
        if (!selectHasReadHome(getState())) await dispatch(refreshHome())
        if (action.kind === 'preset')
            return dispatch(applyPreset(action.presetId, expiresAt))

        if (targetLights(action.target, selectLayout(getState())).length === 0)
            throw new ProblemError('noLights')
        return dispatch(switchLights(action.target, false, expiresAt))
    }
}
