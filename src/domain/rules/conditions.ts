import type { Group } from '../lights/group'
import type { Condition } from '../sync/resource'
import type { SunEvent } from '../time/sun'
import { secondOfDay, WEEKDAYS } from '../time/time'

export function sensorEquals(
    sensorId: string,
    attribute: string,
    value: boolean | number,
): Condition {
    return { kind: 'sensorEquals', sensorId, attribute, value }
}

export function hasStatus(sensorId: string, value: number): Condition {
    return sensorEquals(sensorId, 'status', value)
}

export function isDaylight(value: boolean, sensorId: string): Condition {
    return sensorEquals(sensorId, 'daylight', value)
}

export function roomIsOn({ bridgeGroupId }: Group, value: boolean): Condition {
    return { kind: 'groupIsOn', bridgeGroupId, value }
}

/** The seconds count from a midnight, and may lead into the day before or after. */
export function everyDay(fromSec: number, toSec: number): Condition {
    return {
        kind: 'timeWindow',
        weekdays: [...WEEKDAYS],
        fromSec: secondOfDay(fromSec),
        toSec: secondOfDay(toSec),
    }
}

/** True for a moment, this long after the attribute has taken this value. */
export function becomes(
    sensorId: string,
    attribute: string,
    value: boolean | number,
    delaySec = 0,
): Condition[] {
    return [
        sensorEquals(sensorId, attribute, value),
        { kind: 'sensorChanged', sensorId, attribute, delaySec },
    ]
}

/** True for a moment, this long after each dusk or dawn of the bridge's Daylight sensor. */
export function whenSunChanges(
    event: SunEvent,
    sensorId: string,
    delaySec: number,
): Condition[] {
    return becomes(sensorId, 'daylight', event === 'dawn', delaySec)
}

/** True for a moment, this long after each report of the sensor, also of an unchanged value. */
export function whenUpdated(sensorId: string, delaySec = 0): Condition {
    return {
        kind: 'sensorChanged',
        sensorId,
        attribute: 'lastupdated',
        delaySec,
    }
}

/** True for a moment, this long after each time that the sensor is set to this status. */
export function whenSetTo(
    sensorId: string,
    status: number,
    delaySec = 0,
): Condition[] {
    return [hasStatus(sensorId, status), whenUpdated(sensorId, delaySec)]
}
