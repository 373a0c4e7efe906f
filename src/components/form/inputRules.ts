import { array, mixed, number, string } from 'yup'
import { MAX_NAME_LENGTH } from '../../domain/common/name'
import { parseAddress } from '../../domain/connection/address'
import type { LightAction } from '../../domain/presets/action'
import type { Weekday } from '../../domain/time/time'
import type { en } from '../../i18n/locales/en'

/** Why an input is refused. Each has a text under `invalid`. */
export type InputErrorCode = keyof typeof en.invalid

/** Types a yup message, so that a key without a translation fails the type check. */
export const errorKey = (name: InputErrorCode): string => name

export const nameRule = string()
    .trim()
    .required(errorKey('nameMissing'))
    .max(MAX_NAME_LENGTH, errorKey('nameTooLong'))

/** A bridge may count bytes, of which an accent takes two and an emoji four. It drops each "%". */
export const bridgeNameRule = nameRule
    .test(
        'bytes',
        errorKey('nameTooLongForBridge'),
        (name) => new TextEncoder().encode(name).length <= MAX_NAME_LENGTH,
    )
    .matches(/^[^%]*$/, errorKey('nameHasPercent'))

export const weekdaysRule = array(number<Weekday>().required())
    .required()
    .min(1, errorKey('noWeekday'))

/** Allows an empty text. */
export const addressRule = string()
    .defined()
    .test('address', (text, { createError }) => {
        const parsed = parseAddress(text)
        return (
            parsed.errorCode === null ||
            text.trim() === '' ||
            createError({ message: errorKey(parsed.errorCode) })
        )
    })

export const actionRule = mixed<LightAction>()
    .test(
        'preset',
        errorKey('noAction'),
        (action) => action?.kind !== 'preset' || action.presetId !== '',
    )
    .test('lights', errorKey('noLight'), (action) => {
        if (action?.kind !== 'off' || action.target === 'all') return true
        return action.target.lightIds.length + action.target.groupIds.length > 0
    })

/** For an `ActionField` that starts empty, and must not stay so. */
export const requiredActionRule = actionRule
    .nullable()
    .defined()
    .test('chosen', errorKey('noAction'), (action) => action !== null)
