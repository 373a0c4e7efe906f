import type { UnknownAction } from '@reduxjs/toolkit'
import { isEmptyObject, omit } from 'es-toolkit'
import type { Lights } from '../../../domain/lights/light'
import { stateAfter } from '../../../domain/lights/lightChange'
import { bridgeLeft, lightRemoved } from '../userData/actions'
import { homeRead } from './actions'
import { commandsSettled, type SettledCommand } from './pendingCommandsSlice'

/**
 * What the bridge has confirmed. Null until it has been read once. A plain reducer,
 * since Immer is too slow for a drag that changes every light at each step.
 */
export function lightsReducer(
    state: Lights | null = null,
    action: UnknownAction,
): Lights | null {
    if (homeRead.match(action)) return action.payload.lights
    if (state === null || bridgeLeft.match(action)) return null
    if (lightRemoved.match(action)) return omit(state, [action.payload])
    if (commandsSettled.match(action))
        return afterCommands(state, action.payload)
    return state
}

function afterCommands(lights: Lights, commands: SettledCommand[]): Lights {
    const changed: Lights = {}
    for (const { expected } of commands.filter(({ succeeded }) => succeeded)) {
        for (const [id, change] of Object.entries(expected)) {
            const light = changed[id] ?? lights[id]
            if (light)
                changed[id] = {
                    ...light,
                    state: stateAfter(light.state, change),
                }
        }
    }
    return isEmptyObject(changed) ? lights : { ...lights, ...changed }
}
