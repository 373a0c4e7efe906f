import { compact, difference, mapValues } from 'es-toolkit'
import { fieldsOf, type Fields } from '../v1/wire'
import { ridOf } from './wire'

const HANDLER = /^on_/
const NUMBERED_BUTTON = /^button\d$/

/** The other fields of a switch's configuration. None of them acts by itself. */
const PASSIVE_FIELDS = ['device', 'model_id', 'where']

/** Every resource that a configuration names, at any depth. */
export function referenceIdsIn(value: unknown): string[] {
    if (typeof value !== 'object' || value === null) return []
    return [
        ...compact([ridOf(value)]),
        ...Object.values(value).flatMap(referenceIdsIn),
    ]
}

/**
 * A switch's configuration with each of its handlers doing nothing. The bridge refuses to
 * disable it, and may refuse a new handler. Null for anything with more than buttons, such as
 * a dial or a motion sensor: nothing is known to silence those.
 */
export function silencedConfiguration(configuration: Fields): Fields | null {
    const acting = difference(Object.keys(configuration), PASSIVE_FIELDS)
    const hasOnlyButtons =
        acting.length > 0 &&
        acting.every((key) => key === 'buttons' || NUMBERED_BUTTON.test(key))
    if (!hasOnlyButtons) return null
    return mapValues(configuration, (value, key): unknown => {
        if (key === 'buttons') return mapValues(fieldsOf(value), silencedButton)
        return NUMBERED_BUTTON.test(key) ? silencedButton(value) : value
    })
}

function silencedButton(button: unknown): Fields {
    return mapValues(fieldsOf(button), (value, key): unknown =>
        HANDLER.test(key) ? { action: 'do_nothing' } : value,
    )
}
