import { array, lazy, mixed, object, string } from 'yup'
import { accessorySetupSchema } from '../../../domain/accessories/setupSchema'
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../../domain/geofence/geofence'
import type { LightAction } from '../../../domain/presets/action'
import { MAX_TRANSITION_SEC } from '../../../domain/presets/preset'
import type { TileRef } from '../../../domain/presets/tileRef'
import {
    MAX_END_AFTER_MIN,
    MAX_FADE_MIN,
    MAX_SUN_DELAY_MIN,
    MAX_TIMER_SEC,
    type AlarmEnd,
    type AlarmTrigger,
    type Schedule,
} from '../../../domain/schedules/schedule'
import { TIME_OF_DAY } from '../../../domain/time/time'
import type { UserData } from '../../../domain/userData/userData'
import type { WidgetSlot } from '../../../domain/widget/widgetSlot'
import {
    between,
    byKind,
    flag,
    id,
    ids,
    instant,
    isLightState,
    listOfShape,
    orNull,
    recordOf,
    text,
    weekdays,
    type ShapeOf,
} from './schemaParts'

const timeOfDay = text.matches(TIME_OF_DAY)

export const target = lazy((value) =>
    value === 'all'
        ? string()
        : object({ lightIds: ids, groupIds: ids }).required(),
)
const action = byKind<LightAction['kind']>({
    preset: { presetId: text },
    off: { target },
})

const date = instant.matches(/^\d{4}-\d\d-\d\d$/)
const end = byKind<AlarmEnd['kind']>({
    after: { minutes: between(1, MAX_END_AFTER_MIN) },
    time: { time: timeOfDay },
    dusk: {},
    dawn: {},
})
const exception = object({
    date,
    movedTo: object({ date, time: timeOfDay }).nullable().defined(),
})

const anySchedule = {
    id,
    enabled: flag,
    action,
    name: text.optional(),
    fadeMin: between(0, MAX_FADE_MIN).optional(),
    isSunrise: flag.optional(),
}
const schedule = byKind<Schedule['kind']>({
    alarm: {
        ...anySchedule,
        trigger: byKind<AlarmTrigger['kind']>({
            time: { time: timeOfDay },
            dusk: { delayMin: between(0, MAX_SUN_DELAY_MIN) },
            dawn: { delayMin: between(0, MAX_SUN_DELAY_MIN) },
        }),
        weekdays,
        fadeMin: between(0, MAX_FADE_MIN),
        end: lazy((value) => (value === undefined ? mixed() : end)),
        dates: array(date),
        onlyWhenDark: flag.optional(),
        exceptions: array(exception.required()),
        pauses: array(object({ from: date, until: date }).required()),
    },
    timer: {
        ...anySchedule,
        durationSec: between(1, MAX_TIMER_SEC),
        endsAt: instant,
        isSleepTimer: flag.optional(),
    },
    event: { ...anySchedule, at: instant },
})

const widgetSlot = byKind<WidgetSlot['kind']>({
    allOff: {},
    sleepTimer: {
        target,
        minutes: between(1, MAX_TIMER_SEC / 60),
        fades: flag,
    },
    preset: { presetId: text },
    group: { groupId: text },
    lights: { name: text, lightIds: ids },
})

const tile = byKind<TileRef['kind']>({
    preset: { presetId: text },
    scene: { sceneId: text },
    look: { lookId: text, groupId: text.nullable() },
})

export const userDataSchema = object({
    roomOrder: ids,
    exemptLightIds: ids,
    presets: listOfShape({
        id,
        name: text,
        groupId: text.nullable(),
        states: recordOf(isLightState),
        transitionSec: between(0, MAX_TRANSITION_SEC),
        createdAt: instant,
        isImplicit: flag.optional(),
    }),
    pinnedTiles: array(tile).required(),
    hiddenTiles: array(tile).required(),
    schedules: array(schedule).required(),
    accessorySetups: array(accessorySetupSchema).required(),
    away: object({
        id,
        enabled: flag,
        firstDay: date,
        lastDay: date,
        bedtime: timeOfDay,
        target: object({ lightIds: ids, groupIds: ids }).required(),
        pausedAlarmIds: ids,
        skippedDays: array(date).required(),
    })
        .nullable()
        .defined(),
    geoHome: object({
        lat: between(-90, 90),
        lng: between(-180, 180),
        radiusM: between(MIN_RADIUS_M, MAX_RADIUS_M),
        enabled: flag,
    })
        .nullable()
        .defined(),
    geoProfiles: listOfShape({
        id,
        name: text,
        enabled: flag,
        weekdays,
        startTime: timeOfDay,
        endTime: timeOfDay,
        onlyAfterDark: flag,
        arrivePresetId: text.nullable(),
        leave: orNull(action),
    }),
    widgetSlots: array(widgetSlot).required(),
} satisfies ShapeOf<UserData>).required()
