import { isBoolean } from 'es-toolkit'
import type { Body, WireCommand } from '../wire'
import type { Model } from '../simulation/model'
import { failure, Refusal, type Entry, type ErrorType } from './replies'

/** Returns the error type for an invalid value, and null for a valid one. */
export type Check = (value: unknown) => ErrorType | null
export type Checks<T> = { [Key in keyof T]?: Check }

interface Input {
    address: string
    body: Body
}

export function isBody(value: unknown): value is Body {
    return typeof value === 'object' && value !== null && !Array.isArray(value)
}

export function isList(value: unknown): value is unknown[] {
    return Array.isArray(value)
}

export function isCommand(value: unknown): value is WireCommand {
    return (
        isBody(value) &&
        typeof value.address === 'string' &&
        ['PUT', 'POST', 'DELETE'].includes(String(value.method)) &&
        isBody(value.body)
    )
}

export function must(isValid: (value: unknown) => boolean): Check {
    return (value) => (isValid(value) ? null : 7)
}

export function oneOf(...allowed: unknown[]): Check {
    return must((value) => allowed.includes(value))
}

export function integer(min: number, max: number): Check {
    return must(
        (value) =>
            Number.isInteger(value) &&
            Number(value) >= min &&
            Number(value) <= max,
    )
}

/** Counts bytes, since a real bridge may. */
export function text(min: number, max: number): Check {
    return must((value) => {
        if (typeof value !== 'string') return false
        const { length } = new TextEncoder().encode(value)
        return length >= min && length <= max
    })
}

export function knownLights(model: Model, fewest: number): Check {
    return must(
        (ids) =>
            isList(ids) &&
            ids.length >= fewest &&
            new Set(ids).size === ids.length &&
            ids.every((id) => typeof id === 'string' && model.lights.has(id)),
    )
}

export const flag: Check = must(isBoolean)
export const readOnly: Check = () => 8
export const enabledOrDisabled: Check = oneOf('enabled', 'disabled')

function errorOf(
    checks: Checks<Body>,
    key: string,
    value: unknown,
): ErrorType | null {
    const check = Object.hasOwn(checks, key) ? checks[key] : undefined
    return check ? check(value) : 6
}

/** Checks an object inside a body, and reports its first bad attribute. */
export function nested(checks: Checks<Body>): Check {
    return (body) => {
        if (!isBody(body)) return 7
        const errors = Object.keys(body).map((key) =>
            errorOf(checks, key, body[key]),
        )
        return errors.find((error) => error !== null) ?? null
    }
}

/** Validates a PUT: each attribute is accepted or refused separately. */
export function readEdit<T>(
    { address, body }: Input,
    checks: Checks<T>,
): { accepted: Partial<T>; reply: Entry[] } {
    if (Object.keys(body).length === 0) throw new Refusal(5, address)
    const accepted: Body = {}
    const reply = Object.entries(body).map(([key, value]): Entry => {
        const error = errorOf(checks, key, value)
        if (error) return failure(error, `${address}/${key}`)
        accepted[key] = value
        return { success: { [`${address}/${key}`]: value } }
    })
    return { accepted: accepted as Partial<T>, reply }
}

/** Validates a POST: one bad attribute fails it, and unknown ones are ignored. */
export function readCreation<T, Needed extends keyof T & string>(
    { address, body }: Input,
    checks: Checks<T>,
    needed: Needed[],
): Partial<T> & Pick<T, Needed> {
    if (needed.some((key) => !(key in body))) throw new Refusal(5, address)
    const known = Object.entries(body).filter(([key]) =>
        Object.hasOwn(checks, key),
    )
    for (const [key, value] of known) {
        const error = errorOf(checks, key, value)
        if (error) throw new Refusal(error, `${address}/${key}`)
    }
    return Object.fromEntries(known) as Partial<T> & Pick<T, Needed>
}
