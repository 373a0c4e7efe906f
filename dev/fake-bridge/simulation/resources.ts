import { memoize, without } from 'es-toolkit'
import type { WireRule } from '../wire'
import { groupOf } from './attributes'
import type { Model } from './model'

const KINDS = [
    'lights',
    'groups',
    'scenes',
    'schedules',
    'rules',
    'sensors',
    'resourcelinks',
] as const

type ResourceKind = (typeof KINDS)[number]

interface Resource {
    name: string
    recycle?: boolean
}

/** `/sensors/2` for `/sensors/2/state/flag`. */
export const resourceAddressOf = memoize((address: string): string =>
    address.split('/').slice(0, 3).join('/'),
)

/** The resource that an address names or points into. */
export function resourceAt(
    model: Model,
    address: string,
): Resource | undefined {
    const [, name, id = ''] = /^\/(\w+)\/([^/]+)/.exec(address) ?? []
    const kind = KINDS.find((it) => it === name)
    if (kind === 'lights') return model.lights.get(id)?.info
    if (kind === 'groups') return groupOf(model, id)
    return kind && model[kind].get(id)
}

/** The addresses of what a rule reads, writes or recalls. */
export function resourcesUsedBy({
    conditions,
    actions,
}: Pick<WireRule, 'conditions' | 'actions'>): string[] {
    const addressed = [...conditions, ...actions]
        .map(({ address }) => resourceAddressOf(address))
        .filter((address) => !address.startsWith('/config'))
    const recalled = actions.flatMap(({ body: { scene } }) =>
        typeof scene === 'string' ? [`/scenes/${scene}`] : [],
    )
    return [...addressed, ...recalled]
}

/** Also stops the rules that use the resource, and takes it out of resourcelinks. */
export function deleteResource(
    model: Model,
    kind: ResourceKind,
    id: string,
): void {
    const address = `/${kind}/${id}`
    model[kind].delete(id)
    model.events.cancel(address)
    for (const rule of model.rules.values()) {
        if (resourcesUsedBy(rule).includes(address)) {
            rule.status = 'resourcedeleted'
        }
    }
    for (const resourcelink of model.resourcelinks.values()) {
        resourcelink.links = without(resourcelink.links, address)
    }
    // The next resource with this id must not inherit the times of its changes.
    const { changedAt } = model.ruleEngine
    for (const attribute of changedAt.keys()) {
        if (attribute.startsWith(`${address}/`)) changedAt.delete(attribute)
    }
}
