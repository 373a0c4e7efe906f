import { hasApi, type BridgeIdentity } from '../domain/bridge'
import type { SunTiming, Trigger } from '../domain/cue'
import { findMark } from '../domain/mark'
import { WEEKDAYS } from '../domain/time'
import { readRecall, recallRequest } from './command'
import {
    readSeconds,
    readWeekdays,
    writeSeconds,
    writeWeekdays,
} from './timePattern'
import { fieldsOf, listOf, textOf, type Fields } from './wire'

/** The first API with both the `ddx` and the `in` condition. */
const SUN_RULES_SINCE = 14

export function canFollowSun(bridge: BridgeIdentity): boolean {
    return hasApi(bridge, SUN_RULES_SINCE)
}

export function readRule(
    id: string,
    rule: Fields,
    credential: string,
): Trigger {
    return {
        resource: 'rules',
        id,
        name: textOf(rule.name) ?? `#${id}`,
        mark: findMark(textOf(rule.name)),
        enabled: rule.status === 'enabled',
        timing: readSunTiming(listOf(rule.conditions).map(fieldsOf)),
        sceneId: readRecall(fieldsOf(listOf(rule.actions)[0])),
        hasOurCredential: rule.owner === credential,
    }
}

export interface NewRule {
    mark: string
    sceneId: string
    timing: SunTiming
}

export function writeRule(
    { mark, sceneId, timing }: NewRule,
    daylightSensorId: string,
): object {
    const { path, method, body } = recallRequest(sceneId)
    const address = `/sensors/${daylightSensorId}/state/daylight`
    const onChange =
        timing.delaySec > 0
            ? { operator: 'ddx', value: `PT${writeSeconds(timing.delaySec)}` }
            : { operator: 'dx' }
    return {
        name: `Evenglow ${mark}`,
        conditions: [
            { address, operator: 'eq', value: String(timing.kind === 'dawn') },
            { address, ...onChange },
            {
                address: '/config/localtime',
                operator: 'in',
                value: `${writeWeekdays(timing.weekdays)}/T00:00:00/T23:59:59`,
            },
        ],
        actions: [{ address: path, method, body }],
    }
}

function readSunTiming(conditions: Fields[]): SunTiming | null {
    const valueOf = (operator: string): string | null =>
        textOf(
            conditions.find((condition) => condition.operator === operator)
                ?.value,
        )
    const [daylight, delay, days] = [
        valueOf('eq'),
        valueOf('ddx'),
        valueOf('in'),
    ]
    if (daylight === null) return null

    return {
        kind: daylight === 'true' ? 'dawn' : 'dusk',
        delaySec: delay === null ? 0 : readSeconds(delay),
        weekdays: days === null ? [...WEEKDAYS] : readWeekdays(days),
    }
}
