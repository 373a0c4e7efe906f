import { isEmptyObject } from 'es-toolkit'
import type { LightChanges } from '../lights/light'
import type { BridgeAction, DesiredResource } from '../sync/resource'
import { timerFor } from './resources'

/** Some resources, and what a rule must do to set them going. */
export interface Stage {
    resources: DesiredResource[]
    actions: BridgeAction[]
}

export const NO_STAGE: Stage = { resources: [], actions: [] }

export function sceneStage(tag: string, changes: LightChanges): Stage {
    if (isEmptyObject(changes)) return NO_STAGE
    return {
        resources: [{ type: 'scene', tag, changes }],
        actions: [{ kind: 'recallScene', sceneId: tag }],
    }
}

/** Hands a stage's one action to a timer. Unlike a rule's delay, the app can stop or shorten that. */
export function delayedStage(
    { resources, actions: [action] }: Stage,
    tag: string,
    delaySec: number,
): Stage {
    if (!action) return NO_STAGE
    return {
        resources: [...resources, timerFor(tag, action)],
        actions: [{ kind: 'startTimer', scheduleId: tag, delaySec }],
    }
}
