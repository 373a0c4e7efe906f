import hash from '@emotion/hash'
import type {
    BridgeAction,
    Condition,
    DesiredRule,
    DesiredSchedule,
    DesiredSensor,
} from '../sync/resource'
import type { Timing } from '../sync/timing'

export function ruleFor(
    tag: string,
    conditions: Condition[],
    actions: BridgeAction[],
): DesiredRule {
    return { type: 'rule', tag, conditions, actions }
}

export function scheduleFor(
    tag: string,
    timing: Timing,
    action: BridgeAction,
): DesiredSchedule {
    return { type: 'schedule', tag, timing, actions: [action] }
}

/** A timer that waits until a rule starts it. */
export function timerFor(tag: string, action: BridgeAction): DesiredSchedule {
    return scheduleFor(tag, { kind: 'byRule' }, action)
}

/** A sensor that is replaced, with all that uses it, whenever `meaning` changes. */
export function sensorFor(
    tag: string,
    meaning: unknown,
    status = 0,
): DesiredSensor {
    return {
        type: 'sensor',
        tag,
        version: hash(JSON.stringify(meaning)),
        status,
    }
}
