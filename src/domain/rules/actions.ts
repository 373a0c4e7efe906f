import type { Group } from '../lights/group'
import { DEFAULT_TRANSITION_MS, type LightChanges } from '../lights/light'
import type { BridgeAction } from '../sync/resource'

export const MAX_ACTIONS_PER_RULE = 8

export function setStatus(sensorId: string, status: number): BridgeAction {
    return { kind: 'setStatus', sensorId, status }
}

export function setLights(changes: LightChanges): BridgeAction[] {
    return Object.entries(changes).map(([lightId, change]) => ({
        kind: 'setLight',
        lightId,
        change,
    }))
}

export function switchRoom(
    { bridgeGroupId }: Group,
    on: boolean,
): BridgeAction {
    return { kind: 'switchGroup', bridgeGroupId, on }
}

export function dimRoom(
    { bridgeGroupId }: Group,
    step: number,
    transitionMs = DEFAULT_TRANSITION_MS,
): BridgeAction {
    return { kind: 'dimGroup', bridgeGroupId, step, transitionMs }
}

/** Stops the timers that these actions start, and resets the sensors that they set. */
export function undoActions(actions: BridgeAction[]): BridgeAction[] {
    return actions.flatMap((action): BridgeAction[] => {
        if (action.kind === 'startTimer')
            return [{ kind: 'stopTimer', scheduleId: action.scheduleId }]
        return action.kind === 'setStatus'
            ? [setStatus(action.sensorId, 0)]
            : []
    })
}
