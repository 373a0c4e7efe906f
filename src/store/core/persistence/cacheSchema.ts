import { isPlainObject } from 'es-toolkit'
import { array, lazy, mixed, object, type ObjectShape } from 'yup'
import { POWER_ON_MODES } from '../../../domain/lights/light'
import { CAPACITY_KEYS } from '../../../domain/sync/capacity'
import type { ResourceType } from '../../../domain/sync/resource'
import type { Timing } from '../../../domain/sync/timing'
import {
    MINUTES_PER_DAY,
    SECONDS_PER_DAY,
    TIME_OF_DAY,
} from '../../../domain/time/time'
import { offsetMinAt } from '../../../domain/time/wallTime'
import type { RootState } from '../../types'
import { cachedAccessoriesSchema } from './accessorySchemas'
import {
    abilities,
    amount,
    between,
    byKind,
    flag,
    id,
    ids,
    isLightState,
    lightChange,
    lightIdentity,
    listOfShape,
    listWhere,
    milliseconds,
    ONE_OFF_TIMINGS,
    orNull,
    recordOf,
    recordOfShape,
    text,
    unionOn,
    weekdays,
    type ShapeOf,
} from './schemaParts'
import { target } from './userDataSchema'

const offsetMin = between(-MINUTES_PER_DAY, MINUTES_PER_DAY)
const secondOfDay = between(0, SECONDS_PER_DAY)

const light = {
    ...lightIdentity,
    abilities,
    reachable: flag,
    state: mixed().test(isLightState),
    maker: text.nullable(),
    model: text.nullable(),
    firmware: text.nullable(),
    powerOn: text.oneOf(POWER_ON_MODES).nullable(),
}

const zone = object({ name: text, offsetMin, isFixed: flag })
    .required()
    .test({
        skipAbsent: true,
        test: (value) => Number.isFinite(offsetMinAt(0, value)),
    })

const daylight = object({
    sensorId: text,
    hasLocation: flag,
    isSwitchedOff: flag,
    dawnOffsetMin: offsetMin,
    duskOffsetMin: offsetMin,
}).required()

const usage = object({ used: amount, total: amount }).required()

// A bridge has thousands of actions and conditions, and yup would hold up each start. Until the
// bridge has been read again, the app only compares them, and shows a rule's days and delay.
const actions = listWhere(isPlainObject).nullable()
const conditions = listWhere(isCondition).nullable()

function isCondition(value: unknown): boolean {
    if (!isPlainObject(value)) return false
    if (value.kind === 'timeWindow')
        return weekdays.isValidSync(value.weekdays, { strict: true })
    return value.kind !== 'sensorChanged' || Number.isFinite(value.delaySec)
}

const timing = byKind<Timing['kind']>({
    ...ONE_OFF_TIMINGS,
    weekly: { weekdays, secondOfDay, randomSec: secondOfDay.optional() },
    byRule: {},
})

const lightRequest = object({
    lightId: text.nullable(),
    bridgeGroupId: text.nullable(),
    sceneId: text.nullable(),
    change: lightChange,
})

const anyResource = {
    id,
    name: text,
    tag: text.nullable(),
    hasOurCredential: flag,
}

const automation = {
    ...anyResource,
    enabled: flag,
    createdAt: milliseconds.nullable(),
    actions,
}

const resource = unionOn('type', {
    scene: {
        ...anyResource,
        bridgeGroupId: text.nullable(),
        lightIds: ids,
        revision: text.nullable(),
        isLocked: flag,
        isRecyclable: flag,
    },
    sensor: { ...anyResource, version: text, enabled: flag },
    schedule: {
        ...automation,
        timing: orNull(timing),
        lightRequest: lightRequest.optional(),
    },
    rule: { ...automation, conditions },
} satisfies Record<ResourceType, ObjectShape>)

const officialAutomation = {
    id,
    name: text.nullable(),
    kind: text.oneOf(['wakeUp', 'goToSleep', 'timer', 'other']),
    enabled: flag,
    canSwitch: flag,
    time: text.matches(TIME_OF_DAY).nullable(),
    weekdays,
    fadeSec: amount,
    durationSec: amount.nullable(),
    target,
}

export const cacheSchema = object({
    lights: orNull(recordOfShape(light)),
    sceneStates: lazy((value) =>
        value === undefined
            ? mixed()
            : recordOfShape({
                  revision: text.nullable(),
                  lightIds: ids,
                  states: recordOf(isLightState),
              }),
    ),
    officialAutomations: array(object(officialAutomation).required()),
    accessories: cachedAccessoriesSchema.optional(),
    bridgeResources: object({
        clock: object({ zone: orNull(zone), skewMs: milliseconds }).required(),
        daylight: orNull(daylight),
        capacity: object(
            Object.fromEntries(CAPACITY_KEYS.map((key) => [key, usage])),
        ).required(),
        resources: array(resource).required(),
        ruleRuns: listOfShape({
            ruleId: text,
            name: text,
            tag: text.nullable(),
            sensorName: text.nullable(),
            at: milliseconds,
            requests: array(lightRequest.required()).required(),
        }),
    })
        .nullable()
        .defined(),
} satisfies ShapeOf<RootState['cache']>)
