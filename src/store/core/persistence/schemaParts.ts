import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import { isBoolean, isPlainObject, isString } from 'es-toolkit'
import {
    array,
    boolean,
    lazy,
    mixed,
    number,
    object,
    string,
    type AnySchema,
    type Lazy,
    type MixedSchema,
    type NumberSchema,
    type ObjectShape,
} from 'yup'
import { WEEKDAYS } from '../../../domain/time/time'

/** About 3,000 years. With much more, making a date of it would throw. */
const MAX_MILLISECONDS = 1e14

/** With `satisfies`, a new field of the type does not compile until it has a schema. */
export type ShapeOf<Type> = Record<keyof Type, ObjectShape[string]>

export const text = string().defined()
export const id = text.test({ skipAbsent: true, test: isId })
export const ids = listWhere(isId)
export const amount = number().required()
export const flag = boolean().required()
export const instant = text.test((value) => isValid(parseISO(value)))
export const milliseconds = between(-MAX_MILLISECONDS, MAX_MILLISECONDS)
export const weekdays = array(number().oneOf(WEEKDAYS).required()).required()

// Ids become keys of records, where "constructor" would find what every object has.
function isId(value: unknown): boolean {
    return isString(value) && !(value in Object.prototype)
}

export function between(min: number, max: number): NumberSchema<number> {
    return amount.min(min).max(max)
}

export function listOfShape(shape: ObjectShape): AnySchema {
    return array(object(shape).required()).required()
}

/** A list whose entries all pass the test. */
export function listWhere(
    isEntry: (value: unknown) => boolean,
): MixedSchema<unknown[]> {
    return mixed(
        (list): list is unknown[] => Array.isArray(list) && list.every(isEntry),
    ).required()
}

/** An object whose values all pass the test. */
export function recordOf(isValue: (value: unknown) => boolean): AnySchema {
    return mixed(isPlainObject)
        .required()
        .test(
            (record) =>
                isPlainObject(record) && Object.values(record).every(isValue),
        )
}

export function recordOfShape(shape: ObjectShape): AnySchema {
    const schema = object(shape).required()
    return recordOf((value) => schema.isValidSync(value, { strict: true }))
}

/** A union of objects that are told apart by one field. */
export function unionOn(
    field: string,
    shapes: Record<string, ObjectShape>,
): Lazy<unknown> {
    const schemas = new Map<unknown, AnySchema>(
        Object.entries(shapes).map(([name, shape]) => [name, object(shape)]),
    )
    const never = mixed().test(() => false)
    return lazy(
        (value: unknown) =>
            schemas.get(isPlainObject(value) && value[field]) ?? never,
    )
}

/** A new kind in the union does not compile until it has a shape here. */
export function byKind<Kind extends string>(
    shapes: Record<Kind, ObjectShape>,
): Lazy<unknown> {
    return unionOn('kind', shapes)
}

export function orNull(schema: Lazy<unknown> | AnySchema): Lazy<unknown> {
    const nullable = mixed().nullable()
    return lazy((value) => (value === null ? nullable : schema))
}

export const lightIdentity = { id, name: text, uniqueId: text.nullable() }

export const abilities = object({
    dims: flag,
    ct: object({ min: amount, max: amount }).nullable().defined(),
    gamut: array(mixed().test(isXy)).length(3).nullable().defined(),
}).defined()

export const ONE_OFF_TIMINGS = {
    once: { wallTime: instant },
    countdown: { endsAt: milliseconds },
}

function isXy(xy: unknown): boolean {
    return Array.isArray(xy) && xy.length === 2 && xy.every(Number.isFinite)
}

// A large home has tens of thousands of these, over which yup would take seconds.
export function isLightState(state: unknown): boolean {
    if (!isPlainObject(state)) return false
    const {
        on,
        bri,
        ct,
        hue,
        sat,
        xy = [0, 0],
    } = state as Record<string, unknown>
    return (
        isBoolean(on) &&
        [bri, ct, hue, sat].every(
            (level) => level === undefined || Number.isFinite(level),
        ) &&
        isXy(xy)
    )
}

export const lightChange = object()
    .required()
    .test((change) => isLightState({ on: false, ...change }))
