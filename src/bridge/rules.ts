import { hasApi, type BridgeIdentity } from '../domain/bridge'
import type { SunTiming, Trigger } from '../domain/cue'
import { findMark } from '../domain/mark'
import { readRecall, recallRequest } from './command'
import {
    readSeconds,
    readWeekdays,
    writeSeconds,
    writeWeekdays,
} from './timePattern'
import { fieldsOf, instantOf, listOf, textOf, type Fields } from './wire'

/** The first API with both the `ddx` and the `in` condition. */
const SUN_RULES_SINCE = 14

// A rule takes its weekdays as a window of at most 23 hours, which it looks at
// when its delay is over. Dusk's reaches past midnight, so that a late dusk with
// a delay still belongs to its own day.
const WINDOWS = { dawn: 'T00:00:00/T23:00:00', dusk: 'T09:00:00/T08:00:00' }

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
        createdAt: instantOf(rule.created),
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
                value: `${writeWeekdays(timing.weekdays)}/${WINDOWS[timing.kind]}`,
            },
        ],
        ...writeRuleRecall(sceneId),
    }
}

export function writeRuleRecall(sceneId: string): object {
    const { path, method, body } = recallRequest(sceneId)
    return { actions: [{ address: path, method, body }] }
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
    const kind = daylight === 'true' ? 'dawn' : 'dusk'
    if (daylight === null || !days?.endsWith(WINDOWS[kind])) return null

    return {
        kind,
        delaySec: delay === null ? 0 : readSeconds(delay),
        weekdays: readWeekdays(days),
    }
}
