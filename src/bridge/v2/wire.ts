import type { Xy } from '../../domain/lights/light'
import type { BridgeRequest } from '../http/exchange'
import { readXy } from '../v1/lightState'
import { fieldsOf, listOf, textOf, type Fields } from '../v1/wire'

export function nameOf(resource: Fields): string | null {
    return textOf(fieldsOf(resource.metadata).name)
}

/** The id in a reference. */
export function ridOf(reference: unknown): string | null {
    return textOf(fieldsOf(reference).rid)
}

/** "5" for a resource whose `id_v1` is "/lights/5". It can be missing or empty. */
export function v1IdOf(resource: Fields, list: string): string | null {
    const [, ownList, id] = (textOf(resource.id_v1) ?? '').split('/')
    return ownList === list ? textOf(id) : null
}

/** Reads `{ color: { xy: { x, y } } }`. */
export function colorOf(value: unknown): Xy | null {
    const { x, y } = fieldsOf(fieldsOf(fieldsOf(value).color).xy)
    return readXy([x, y])
}

export function colorsOf(list: unknown): Xy[] {
    return listOf(list)
        .map(colorOf)
        .filter((xy) => xy !== null)
}

export function resourcePath(type: string, id: string): string {
    return `/${type}/${encodeURIComponent(id)}`
}

export function putRequest(
    type: string,
    id: string,
    body: object,
): BridgeRequest {
    return { method: 'PUT', path: resourcePath(type, id), body, isV2: true }
}
