import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import { isPlainObject, isString } from 'es-toolkit'
import {
    array,
    boolean,
    mixed,
    number,
    object,
    string,
    type InferType,
    type NumberSchema,
} from 'yup'
import { accessorySetupSchema } from '../accessories/setupSchema'
import { isUsableBedtime, type Away } from '../away/away'
import { MAX_NAME_LENGTH } from '../common/name'
import { parseAddress } from '../connection/address'
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../geofence/geofence'
import type { GroupKind } from '../lights/group'
import { MAX_TRANSITION_SEC } from '../presets/preset'
import {
    MAX_END_AFTER_MIN,
    MAX_FADE_MIN,
    MAX_SUN_DELAY_MIN,
} from '../schedules/schedule'
import { SLEEP_MINUTES } from '../schedules/sleepTimer'
import { WEEKDAYS, type Weekday } from '../time/time'
import { MAX_WIDGET_SLOTS } from '../widget/widgetSlot'
import type { FileLightStates } from './fileStates'
import { fileTile } from './fileTiles'

// The format is described in docs/backup-format.md.

export const BACKUP_VERSION = 2
/** Version 2 only adds fields that may be left out, so one schema reads both. */
export const KNOWN_VERSIONS = [1, BACKUP_VERSION]

/** Trims a name, and normalises it to Unicode NFC. */
export function normalizeName(name: string): string {
    // NFC decomposes a few Indic and Hebrew letters, which could make a name too long.
    const joined = name.normalize()
    return (joined.length < name.length ? joined : name).trim()
}

const integer = (min: number, max: number): NumberSchema =>
    number().integer().min(min).max(max)
// Ids become object keys, so "constructor" or "__proto__" would hit Object.prototype.
const id = string()
    .required()
    .test('matches', (text) => !(text in Object.prototype))
// One check for the whole list: a schema for each id is slow in a large home.
const ids = mixed(
    (list): list is string[] => Array.isArray(list) && list.every(isString),
)
const name = string()
    .required()
    .matches(/\S/, { name: 'required' })
    .test({
        name: 'nameLength',
        skipAbsent: true,
        test: (text) =>
            Array.from(normalizeName(text)).length <= MAX_NAME_LENGTH,
    })
const timeOfDay = string().matches(/^([01]\d|2[0-3]):[0-5]\d$/)
const weekdays = array(number<Weekday>().oneOf(WEEKDAYS).required())
    .min(1)
    .required()
// Without a zone, the same text would mean another instant on each phone.
const instant = string()
    .required()
    .matches(/^[12]\d{3}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/)
    .test({
        name: 'matches',
        skipAbsent: true,
        test: (text) => isValid(parseISO(text)),
    })

const date = string()
    .required()
    .matches(/^[12]\d{3}-\d\d-\d\d$/)
    .test({
        name: 'matches',
        skipAbsent: true,
        test: (text) => isValid(parseISO(text)),
    })

const target = object({
    all: boolean().required(),
    lightIds: ids.required(),
    groupIds: ids.required(),
}).optional()

const light = object({
    id,
    name: string().required(),
    uniqueid: string().nullable(),
})

const group = object({
    id,
    bridgeGroupId: string().nullable(),
    name: string().required(),
    lightIds: ids.required(),
    kind: string<GroupKind>().oneOf(['room', 'zone', 'group', 'fixed']),
    roomClass: string().nullable(),
})

const preset = object({
    id,
    name,
    targetType: string().oneOf(['lights', 'group']).required(),
    targetIds: ids.required(),
    // `assertStates` checks what is inside.
    states: mixed((states): states is FileLightStates =>
        isPlainObject(states),
    ).required(),
    transitionSec: integer(0, MAX_TRANSITION_SEC).required(),
    createdAt: instant,
    isImplicit: boolean(),
})

const end = object({
    kind: string().oneOf(['after', 'time', 'dusk', 'dawn']).required(),
    minutes: integer(1, MAX_END_AFTER_MIN).when('kind', ([kind], schema) =>
        kind === 'after' ? schema.required() : schema,
    ),
    time: timeOfDay.when('kind', ([kind], schema) =>
        kind === 'time' ? schema.required() : schema,
    ),
})

const exception = object({
    date,
    movedTo: object({ date, time: timeOfDay.required() }).nullable().optional(),
})

const alarm = object({
    id,
    name: name.optional(),
    isSunrise: boolean(),
    end: end.optional(),
    onlyWhenDark: boolean(),
    dates: array(date),
    exceptions: array(exception.required()),
    pauses: array(object({ from: date, until: date }).required()),
    time: timeOfDay.required(),
    weekdays,
    presetId: string().nullable(),
    fadeMin: integer(0, MAX_FADE_MIN).required(),
    enabled: boolean().required(),
    target,
    sun: object({
        event: string().oneOf(['dusk', 'dawn']).required(),
        delayMin: integer(0, MAX_SUN_DELAY_MIN).required(),
    }).optional(),
})

const event = object({
    id,
    name: name.optional(),
    fadeMin: integer(0, MAX_FADE_MIN),
    isSunrise: boolean(),
    at: instant,
    action: string().oneOf(['preset', 'off']).required(),
    presetId: string().nullable(),
    targetIds: ids.required(),
    enabled: boolean().required(),
    state: string().oneOf(['pending', 'done', 'failed']),
    target,
})

const away = object({
    id,
    enabled: boolean().required(),
    firstDay: date,
    lastDay: date.test(
        'order',
        (day, { parent }) => day >= (parent as Pick<Away, 'firstDay'>).firstDay,
    ),
    bedtime: timeOfDay
        .required()
        .test({ name: 'evening', skipAbsent: true, test: isUsableBedtime }),
    groupIds: ids.required(),
    lightIds: ids.required(),
    pausedAlarmIds: ids.required(),
    skippedDays: array(date),
})

const geoHome = object({
    lat: number().min(-90).max(90).required(),
    lng: number().min(-180).max(180).required(),
    radiusM: integer(MIN_RADIUS_M, MAX_RADIUS_M).required(),
    enabled: boolean().required(),
})

const geoProfile = object({
    id,
    name,
    weekdays,
    startTime: timeOfDay.required(),
    endTime: timeOfDay.required(),
    arrivePresetId: string().nullable(),
    leaveAction: string().oneOf(['off', 'preset', 'none']).required(),
    leavePresetId: string().nullable(),
    priority: number().integer().required(),
    enabled: boolean(),
    onlyAfterDark: boolean(),
    leaveTarget: target,
})

const widgetSlot = object({
    index: integer(0, MAX_WIDGET_SLOTS - 1).required(),
    kind: string()
        .oneOf(['preset', 'allOff', 'group', 'sleepTimer'])
        .required(),
    refId: string().nullable(),
    sleepTimer: object({
        target: target.required(),
        minutes: number().oneOf(SLEEP_MINUTES).required(),
        fades: boolean().required(),
    })
        .optional()
        .when('kind', ([kind], schema) =>
            kind === 'sleepTimer' ? schema.required() : schema,
        ),
    lights: object({
        name: string().required(),
        lightIds: ids.required(),
    }).optional(),
})

export const fileSchema = object({
    version: number().required(),
    exportedAt: instant,
    bridgeId: string().nullable(),
    lights: array(light.required()),
    groups: array(group.required()).required(),
    roomOrder: ids,
    exemptLightIds: ids,
    presets: array(preset.required()).required(),
    pinnedTiles: array(fileTile.required()),
    hiddenTiles: array(fileTile.required()),
    alarms: array(alarm.required()).required(),
    events: array(event.required()).required(),
    accessories: array(accessorySetupSchema),
    away: away.nullable().optional(),
    geoHome: geoHome.nullable().optional(),
    geoProfiles: array(geoProfile.required()).required(),
    widgetSlots: array(widgetSlot.required()).required(),
    remoteHost: string()
        .nullable()
        .test('matches', (text) =>
            [null, 'empty'].includes(parseAddress(text ?? '').errorCode),
        ),
})

export type BackupFile = InferType<typeof fileSchema>
export type FileTarget = InferType<typeof target>
export type FilePreset = InferType<typeof preset>
export type FileAlarm = InferType<typeof alarm>
export type FileEvent = InferType<typeof event>
export type FileAway = InferType<typeof away>
export type FileProfile = InferType<typeof geoProfile>
export type FileSlot = InferType<typeof widgetSlot>
