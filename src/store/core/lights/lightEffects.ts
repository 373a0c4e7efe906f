import { uniq } from 'es-toolkit'
import { planLightEffect } from '../../../bridge/commands/patches'
import { isLit } from '../../../domain/lights/light'
import { targetLights, type Target } from '../../../domain/lights/target'
import type { AppThunk, RootState } from '../../types'
import { selectHome, selectLight } from '../home/selectors'
import { selectV2Light, selectV2Lights } from '../v2/selectors'
import { sendCommands } from './commands'

// A light effect, such as Candle, runs in the light itself and needs no phone.

/** The effects that at least one of the lights has. */
export function selectLightEffects(state: RootState, target: Target): string[] {
    return uniq(
        targetLights(target, selectHome(state)).flatMap(
            ({ id }) => selectV2Light(state, id)?.effects ?? [],
        ),
    )
}

export function selectRunningLightEffect(
    state: RootState,
    lightId: string,
): string | null {
    const light = selectLight(state, lightId)
    return light && isLit(light)
        ? (selectV2Light(state, lightId)?.effect ?? null)
        : null
}

export function selectRunningLightEffects(
    state: RootState,
    target: Target,
): string[] {
    return uniq(
        targetLights(target, selectHome(state)).flatMap(
            ({ id }) => selectRunningLightEffect(state, id) ?? [],
        ),
    )
}

/** Starts an effect on the lights that have it, and switches them on. Null ends any effect. */
export function setLightEffect(
    target: Target,
    effect: string | null,
): AppThunk {
    return async (dispatch, getState) => {
        const lights = targetLights(target, selectHome(getState()))
        const commands = planLightEffect(
            lights,
            effect,
            selectV2Lights(getState()),
        )
        if (commands.length > 0) await dispatch(sendCommands(commands))
    }
}
