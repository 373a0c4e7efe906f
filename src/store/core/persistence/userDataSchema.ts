import { array, lazy, number, object, string, type ObjectShape } from 'yup'
import { WEEKDAYS } from '../../../domain/time/time'
import type { UserData } from '../../../domain/userData/userData'
import {
    amount,
    byKind,
    flag,
    instant,
    isLightState,
    listOfShape,
    orNull,
    recordOf,
    text,
    texts,
} from './schemaParts'

const timeOfDay = text.matches(/^\d\d:\d\d$/)
const weekdays = array(number().oneOf(WEEKDAYS).required()).required()

const target = lazy((value) =>
    value === 'all'
        ? string()
        : object({ lightIds: texts, groupIds: texts }).required(),
)
const action = byKind({ preset: { presetId: text }, off: { target } })

const anySchedule = { id: text, enabled: flag, action }
const schedule = byKind({
    alarm: {
        ...anySchedule,
        trigger: byKind({
            time: { time: timeOfDay },
            dusk: { delayMin: amount },
            dawn: { delayMin: amount },
        }),
        weekdays,
        fadeMin: amount,
    },
    timer: { ...anySchedule, durationSec: amount, endsAt: instant },
    event: { ...anySchedule, at: instant },
})

const widgetSlot = byKind({
    allOff: {},
    preset: { presetId: text },
    group: { groupId: text },
    lights: { name: text, lightIds: texts },
})

export const userDataSchema = object({
    presets: listOfShape({
        id: text,
        name: text,
        groupId: text.nullable(),
        states: recordOf(isLightState),
        transitionSec: amount,
        createdAt: instant,
    }),
    schedules: array(schedule).required(),
    geoHome: object({
        lat: amount,
        lng: amount,
        radiusM: amount,
        enabled: flag,
    })
        .nullable()
        .defined(),
    geoProfiles: listOfShape({
        id: text,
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
} satisfies Record<keyof UserData, ObjectShape[string]>).required()
