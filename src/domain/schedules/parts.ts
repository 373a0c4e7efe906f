import hash from '@emotion/hash'
import { isEmptyObject } from 'es-toolkit'
import type { LightChanges } from '../lights/light'
import type {
    BridgeAction,
    Condition,
    DesiredResource,
    DesiredSensor,
} from '../sync/resource'
import { TIMER_PART } from '../sync/tag'
import type { Zone } from '../time/wallTime'

/**
 * The letters in the tags of a schedule's parts, besides those in sync/tag.ts. Schedules
 * and rules are written in the order of their tags, so each may rely on those before it.
 */
export const PARTS = {
    gate: 'a',
    colors: 'c',
    plugs: 'e',
    /** The fade of a timer or an event, whose main part is what happens at its time. */
    fade: 'f',
    end: 'g',
    darkness: 'h',
    singleStart: 'k',
    start: 's',
    /** One of an alarm's shift days. */
    date: 'w',
}

export const TIMERS = {
    colors: `${TIMER_PART}1`,
    plugs: `${TIMER_PART}2`,
    end: `${TIMER_PART}3`,
}

export interface PlanContext {
    zone: Zone
    daylightId: string
    /** What lies before this instant is over, and needs nothing on the bridge. */
    plannedAt: number
    /** So many alarms fade that each must make do with fewer rules. */
    savesRules: boolean
}

/** Some resources, and what the main rule must do to set them going. */
export interface Stage {
    resources: DesiredResource[]
    actions: BridgeAction[]
}

export const NO_STAGE: Stage = { resources: [], actions: [] }

/** The tag of the nth supporting part with this letter, counted from 0. */
export function numbered(tag: string, index = 0): string {
    return `${tag}${String(index + 1)}`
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

export function setStatus(sensorId: string, status: number): BridgeAction {
    return { kind: 'setStatus', sensorId, status }
}

export function hasStatus(sensorId: string, value: number): Condition {
    return { kind: 'sensorEquals', sensorId, attribute: 'status', value }
}

/** True for a moment, this long after each time that the sensor is set to 1. */
export function whenSet(sensorId: string, delaySec: number): Condition[] {
    return [hasStatus(sensorId, 1), whenUpdated(sensorId, delaySec)]
}

/** True for a moment, each time that the sensor is set to this status. */
export function whenSetTo(sensorId: string, status: number): Condition[] {
    return [hasStatus(sensorId, status), whenUpdated(sensorId, 0)]
}

function whenUpdated(sensorId: string, delaySec: number): Condition {
    return {
        kind: 'sensorChanged',
        sensorId,
        attribute: 'lastupdated',
        delaySec,
    }
}

/** Hands a stage's one action to a timer. Unlike a rule's delay, the app can stop or shorten that. */
export function delayed(
    { resources, actions: [action] }: Stage,
    tag: string,
    delaySec: number,
): Stage {
    if (!action) return NO_STAGE
    return {
        resources: [
            ...resources,
            {
                type: 'schedule',
                tag,
                timing: { kind: 'byRule' },
                actions: [action],
            },
        ],
        actions: [{ kind: 'startTimer', scheduleId: tag, delaySec }],
    }
}

export function sceneStage(tag: string, changes: LightChanges): Stage {
    if (isEmptyObject(changes)) return NO_STAGE
    return {
        resources: [{ type: 'scene', tag, changes }],
        actions: [{ kind: 'recallScene', sceneId: tag }],
    }
}
