import { array, boolean, object, string, type InferType } from 'yup'
import { requiredFor } from '../common/requiredFor'
import {
    MAX_END_AFTER_MIN,
    MAX_FADE_MIN,
    MAX_SUN_DELAY_MIN,
} from '../schedules/schedule'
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

const end = object({
    kind: string().oneOf(['after', 'time', 'dusk', 'dawn']).required(),
    minutes: integer(1, MAX_END_AFTER_MIN).when('kind', requiredFor('after')),
    time: timeOfDay.when('kind', requiredFor('time')),
})

const exception = object({
    date,
    movedTo: object({ date, time: timeOfDay.required() }).nullable().optional(),
})

export const alarmSchema = object({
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

export const eventSchema = object({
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

export type FileAlarm = InferType<typeof alarmSchema>

export type FileEvent = InferType<typeof eventSchema>
