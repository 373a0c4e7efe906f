import { weakMapMemoize } from '@reduxjs/toolkit'
import { isEqual, mapValues, pick, pickBy } from 'es-toolkit'
import { isBody } from '../api/checks'
import type { Body } from '../wire'
import type { WireResource } from './home'

const jsonOf = weakMapMemoize((resource: WireResource): string =>
    JSON.stringify(resource),
)

function changedFields(before: Body, after: Body): Body {
    return pickBy(after, (value, key) => !isEqual(value, before[key]))
}

/** An update names its resource, and carries only what changed, also inside a field. */
function updateOf(before: WireResource, after: WireResource): Body {
    const changed = mapValues(
        changedFields(before, after),
        (value, key): unknown => {
            const old = before[key]
            return isBody(value) && isBody(old)
                ? changedFields(old, value)
                : value
        },
    )
    return { ...changed, ...pick(after, ['id', 'id_v1', 'owner', 'type']) }
}

export function eventsBetween(
    before: Map<string, WireResource>,
    after: Map<string, WireResource>,
): { type: string; data: Body[] }[] {
    const updates = [...after.values()].flatMap((resource) => {
        const old = before.get(resource.id)
        const hasChanged =
            old && old !== resource && jsonOf(old) !== jsonOf(resource)
        return hasChanged ? [updateOf(old, resource)] : []
    })
    const deleted = [...before.values()]
        .filter(({ id }) => !after.has(id))
        .map((resource) => pick(resource, ['id', 'id_v1', 'type']))
    return [
        {
            type: 'add',
            data: [...after.values()].filter(({ id }) => !before.has(id)),
        },
        { type: 'update', data: updates },
        { type: 'delete', data: deleted },
    ].filter(({ data }) => data.length > 0)
}
