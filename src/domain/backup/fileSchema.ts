import { isPlainObject } from 'es-toolkit'
import {
    array,
    boolean,
    mixed,
    number,
    object,
    string,
    type InferType,
} from 'yup'
import { isUsableBedtime, type Away } from '../away/away'
import { requiredFor } from '../common/requiredFor'
import { parseAddress } from '../connection/address'
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../geofence/geofence'
import { GROUP_KINDS, type GroupKind } from '../lights/group'
import { MAX_TRANSITION_SEC } from '../presets/preset'
import { SLEEP_MINUTES } from '../schedules/sleepTimer'
import { MAX_WIDGET_SLOTS } from '../widget/widgetSlot'
import { itemsShape } from './fileItems'
import type { FileLightStates } from './fileStates'
import { fileTile } from './fileTiles'
import {
    date,
    id,
    ids,
    instant,
    integer,
    name,
    target,
    timeOfDay,
    weekdays,
} from './schemaParts'

// The format is described in docs/developers/file-formats.md.

export const BACKUP_VERSION = 2
/** Version 2 only adds fields that may be left out, so one schema reads both. */
export const KNOWN_VERSIONS = [1, BACKUP_VERSION]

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
    kind: string<GroupKind>().oneOf(GROUP_KINDS),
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
        .when('kind', requiredFor('sleepTimer')),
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
    ...itemsShape,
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

export type FilePreset = InferType<typeof preset>

export type FileAway = InferType<typeof away>
export type FileProfile = InferType<typeof geoProfile>
export type FileSlot = InferType<typeof widgetSlot>
