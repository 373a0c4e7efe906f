import { compact } from 'es-toolkit'
import { array, number, object, string, type InferType } from 'yup'
import { requiredFor } from '../common/requiredFor'
import { TIME_OF_DAY } from '../time/time'
import { RADIO_ADDRESS } from './accessory'
import {
    BUTTON_ACTION_KINDS,
    DARK_LEVELS,
    MAX_CYCLE_PRESETS,
    MAX_MINUTES_UNTIL_OFF,
    MAX_TIME_SLOTS,
} from './setup'
import { hasDistinctStarts } from './timeSlots'

// A set-up has the same shape in the saved data and in a backup.

const MAX_BUTTONS = 6

const minutes = number().integer().min(1).max(MAX_MINUTES_UNTIL_OFF)

const slot = object({
    start: string().required().matches(TIME_OF_DAY),
    presetId: string().nullable(),
})

// Yup runs a list's test before it checks the entries, so an entry can still be null here.
const startsDiffer = (slots: ({ start: string } | null)[] = []): boolean =>
    hasDistinctStarts(compact(slots))

const action = object({
    kind: string().oneOf(BUTTON_ACTION_KINDS).required(),
    presetId: string().nullable(),
    presetIds: array(string().required())
        .max(MAX_CYCLE_PRESETS)
        .when('kind', requiredFor('cycle')),
    slots: array(slot.required())
        .min(1)
        .max(MAX_TIME_SLOTS)
        .test('duplicate', startsDiffer)
        .when('kind', requiredFor('byTime')),
    minutes: minutes.when('kind', requiredFor('sleepTimer')),
}).required()

export const accessorySetupSchema = object({
    kind: string().oneOf(['switch', 'motion']).required(),
    id: string().required().matches(RADIO_ADDRESS),
    name: string().required(),
    groupId: string().nullable().defined(),
    buttons: array(object({ press: action, hold: action }).required())
        .max(MAX_BUTTONS)
        .when('kind', requiredFor('switch')),
    slots: array(slot.shape({ minutes: minutes.required() }).required())
        .min(1)
        .max(MAX_TIME_SLOTS)
        .test('duplicate', startsDiffer)
        .when('kind', requiredFor('motion')),
    darkLevel: number()
        .integer()
        .min(DARK_LEVELS.min)
        .max(DARK_LEVELS.max)
        .nullable(),
}).required()

export type FileAccessorySetup = InferType<typeof accessorySetupSchema>
export type FileButtonAction = InferType<typeof action>
