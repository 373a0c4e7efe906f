import type { Body, ById } from '../wire'
import type { Model, RequestSource } from '../simulation/model'
import { Refusal } from './replies'

export interface Call {
    model: Model
    username: string
    source: RequestSource
    /** The path after `/api/<username>`. */
    address: string
    id: string
    /** The second id in `/scenes/:id/lightstates/:id`. */
    innerId: string
    body: Body
}

/** Handlers by method and path, such as `PUT /lights/:id/state`. */
export type Routes = Record<string, (call: Call) => unknown>

/** The resource that a call names. */
export function find<T>(resources: Map<string, T>, { id, address }: Call): T {
    const resource = resources.get(id)
    if (resource === undefined) throw new Refusal(3, address)
    return resource
}

export function viewAll<T, View>(
    resources: Map<string, T>,
    view: (resource: T) => View,
): ById<View> {
    return Object.fromEntries(
        Array.from(resources, ([id, resource]) => [id, view(resource)]),
    )
}
