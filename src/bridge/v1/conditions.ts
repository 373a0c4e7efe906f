import type { LightIdMap } from '../../domain/lights/knownLights'
import type { Condition } from '../../domain/sync/resource'
import { lightPath } from './lights'
import {
    readSeconds,
    readWeekdays,
    writeSeconds,
    writeWeekdays,
} from './timePattern'
import { fieldsOf, listOf, textOf, type Fields } from './wire'

const CLOCK_ADDRESS = '/config/localtime'

const OPERATORS = { sensorEquals: 'eq', sensorAbove: 'gt', sensorBelow: 'lt' }

export function writeCondition(
    condition: Condition,
    lightIds: LightIdMap,
): object {
    if (condition.kind === 'lightIsOn') {
        return {
            address: `${lightPath(condition.lightId, lightIds)}/state/on`,
            operator: 'eq',
            value: String(condition.value),
        }
    }
    if (condition.kind === 'groupIsOn') {
        return {
            address: `/groups/${condition.bridgeGroupId}/state/any_on`,
            operator: 'eq',
            value: String(condition.value),
        }
    }
    if (condition.kind === 'timeWindow') {
        const { weekdays, fromSec, toSec } = condition
        return {
            address: CLOCK_ADDRESS,
            operator: 'in',
            value: `${writeWeekdays(weekdays)}/T${writeSeconds(fromSec)}/T${writeSeconds(toSec)}`,
        }
    }
    const address = `/sensors/${condition.sensorId}/state/${condition.attribute}`
    if (condition.kind !== 'sensorChanged')
        return {
            address,
            operator: OPERATORS[condition.kind],
            value: String(condition.value),
        }
    return condition.delaySec > 0
        ? {
              address,
              operator: 'ddx',
              value: `PT${writeSeconds(condition.delaySec)}`,
          }
        : { address, operator: 'dx' }
}

/** Null for a condition that this app never writes. */
export function readCondition(
    condition: Fields,
    lightIds: LightIdMap,
): Condition | null {
    const address = textOf(condition.address) ?? ''
    const value = textOf(condition.value) ?? ''
    if (address === CLOCK_ADDRESS && condition.operator === 'in')
        return readTimeWindow(value)

    const [, bridgeLightId] = /^\/lights\/(\w+)\/state\/on$/.exec(address) ?? []
    if (bridgeLightId !== undefined && condition.operator === 'eq')
        return {
            kind: 'lightIsOn',
            lightId: lightIds.toApp(bridgeLightId),
            value: value === 'true',
        }

    const [, bridgeGroupId] =
        /^\/groups\/(\w+)\/state\/any_on$/.exec(address) ?? []
    if (bridgeGroupId !== undefined && condition.operator === 'eq')
        return { kind: 'groupIsOn', bridgeGroupId, value: value === 'true' }

    const [, sensorId, attribute] =
        /^\/sensors\/(\w+)\/state\/(\w+)$/.exec(address) ?? []
    if (sensorId === undefined || attribute === undefined) return null
    const sensor = { sensorId, attribute }
    switch (condition.operator) {
        case 'eq':
            return { kind: 'sensorEquals', ...sensor, value: readValue(value) }
        case 'gt':
            return { kind: 'sensorAbove', ...sensor, value: Number(value) }
        case 'lt':
            return { kind: 'sensorBelow', ...sensor, value: Number(value) }
        case 'dx':
            return { kind: 'sensorChanged', ...sensor, delaySec: 0 }
        case 'ddx':
            return {
                kind: 'sensorChanged',
                ...sensor,
                delaySec: readSeconds(value),
            }
        default:
            return null
    }
}

function readValue(text: string): boolean | number {
    return /^-?\d+$/.test(text) ? Number(text) : text === 'true'
}

function readTimeWindow(text: string): Condition | null {
    const [days, from, to] = text.split('/')
    if (days === undefined || from === undefined || to === undefined)
        return null
    return {
        kind: 'timeWindow',
        weekdays: readWeekdays(days),
        fromSec: readSeconds(from),
        toSec: readSeconds(to),
    }
}

/** The sensors that the conditions of any app's rule read. */
export function sensorIdsReadBy(rule: Fields): string[] {
    return listOf(rule.conditions)
        .map((condition) => textOf(fieldsOf(condition).address) ?? '')
        .flatMap(
            (address) => /^\/sensors\/(\w+)\/state\//.exec(address)?.[1] ?? [],
        )
}
