import { array, mixed, number, string } from 'yup'
import type { en } from '../i18n/locales/en'
import { parseAddress } from './address'
import { MAX_NAME_LENGTH } from './name'
import type { LightAction } from './target'
import type { Weekday } from './time'

/** Why an input is refused. Each has a text under `invalid`. */
export type InputFault = keyof typeof en.invalid

/** Gives yup a message that the type checker knows to have a text. */
export const fault = (name: InputFault): string => name

export const nameRule = string()
    .trim()
    .required(fault('nameMissing'))
    .max(MAX_NAME_LENGTH, fault('nameTooLong'))

/** A bridge may count bytes, of which an accent takes two and an emoji four. */
export const bridgeNameRule = nameRule.test(
    'bytes',
    fault('nameTooLongForBridge'),
    (name) => new TextEncoder().encode(name).length <= MAX_NAME_LENGTH,
)

export const weekdaysRule = array(number<Weekday>().required())
    .required()
    .min(1, fault('noWeekday'))

/** Allows an empty text. */
export const addressRule = string()
    .defined()
    .test('address', (text, { createError }) => {
        const parsed = parseAddress(text)
        return (
            parsed.fault === null ||
            text.trim() === '' ||
            createError({ message: fault(parsed.fault) })
        )
    })

export const actionRule = mixed<LightAction>()
    .test(
        'preset',
        fault('noPreset'),
        (action) => action?.kind !== 'preset' || action.presetId !== '',
    )
    .test('lights', fault('noLight'), (action) => {
        if (action?.kind !== 'off' || action.target === 'all') return true
        return action.target.lightIds.length + action.target.groupIds.length > 0
    })
