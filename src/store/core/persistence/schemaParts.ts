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
    type ObjectShape,
} from 'yup'

export const text = string().defined()
export const texts = mixed(
    (list): list is string[] => Array.isArray(list) && list.every(isString),
).required()
export const amount = number().required()
export const flag = boolean().required()
export const instant = text.test((value) => isValid(parseISO(value)))

export function listOfShape(shape: ObjectShape): AnySchema {
    return array(object(shape).required()).required()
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

/** A union of objects that are told apart by `kind`. */
export function byKind(shapes: Record<string, ObjectShape>): Lazy<unknown> {
    const schemas = new Map<unknown, AnySchema>(
        Object.entries(shapes).map(([kind, shape]) => [kind, object(shape)]),
    )
    const unknownKind = mixed().test(() => false)
    return lazy(
        (value: unknown) =>
            schemas.get(isPlainObject(value) && value.kind) ?? unknownKind,
    )
}

export function orNull(schema: Lazy<unknown> | AnySchema): Lazy<unknown> {
    return lazy((value) => (value === null ? mixed().nullable() : schema))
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
        Array.isArray(xy) &&
        xy.length === 2 &&
        xy.every(Number.isFinite)
    )
}
