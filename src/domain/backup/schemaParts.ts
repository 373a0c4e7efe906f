import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import { isString } from 'es-toolkit'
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
import { MAX_NAME_LENGTH } from '../common/name'
import { TIME_OF_DAY, WEEKDAYS, type Weekday } from '../time/time'

/** Trims a name, and normalises it to Unicode NFC. */
export function normalizeName(name: string): string {
    // NFC decomposes a few Indic and Hebrew letters, which could make a name too long.
    const joined = name.normalize()
    return (joined.length < name.length ? joined : name).trim()
}

export const integer = (min: number, max: number): NumberSchema =>
    number().integer().min(min).max(max)

// Ids become object keys, so "constructor" or "__proto__" would hit Object.prototype.
export const id = string()
    .required()
    .test('matches', (text) => !(text in Object.prototype))

// One check for the whole list: a schema for each id is slow in a large home.
export const ids = mixed(
    (list): list is string[] => Array.isArray(list) && list.every(isString),
)

export const name = string()
    .required()
    .matches(/\S/, { name: 'required' })
    .test({
        name: 'nameLength',
        skipAbsent: true,
        test: (text) =>
            Array.from(normalizeName(text)).length <= MAX_NAME_LENGTH,
    })

export const timeOfDay = string().matches(TIME_OF_DAY)

export const weekdays = array(number<Weekday>().oneOf(WEEKDAYS).required())
    .min(1)
    .required()

// Without a zone, the same text would mean another instant on each phone.
export const instant = string()
    .required()
    .matches(/^[12]\d{3}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/)
    .test({
        name: 'matches',
        skipAbsent: true,
        test: (text) => isValid(parseISO(text)),
    })

export const date = string()
    .required()
    .matches(/^[12]\d{3}-\d\d-\d\d$/)
    .test({
        name: 'matches',
        skipAbsent: true,
        test: (text) => isValid(parseISO(text)),
    })

export const target = object({
    all: boolean().required(),
    lightIds: ids.required(),
    groupIds: ids.required(),
}).optional()

export type FileTarget = InferType<typeof target>
