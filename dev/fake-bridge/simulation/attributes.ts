import type { Body, WireGroup } from '../wire'
import { hasApi, type Model } from './model'

/** Group 0 is not listed, and holds every light. */
export function groupOf(model: Model, id: string): WireGroup | undefined {
    if (id !== '0') return model.groups.get(id)
    const lights = [...model.lights.keys()]
    return { name: 'Group 0', type: 'LightGroup', lights }
}

export function groupState(
    model: Model,
    group: WireGroup,
): NonNullable<WireGroup['state']> {
    const isOn = (id: string): boolean | undefined =>
        model.lights.get(id)?.cached.state.on
    const anyOn = group.lights.some(isOn)
    const allOn = anyOn && !group.lights.some((id) => isOn(id) === false)
    return { all_on: allOn, any_on: anyOn }
}

function stateVisibleToRules(model: Model, kind: string, id: string): Body {
    if (kind === 'sensors') return { ...model.sensors.get(id)?.state }
    if (kind === 'lights' && hasApi(model, 13)) {
        return { on: model.lights.get(id)?.cached.state.on }
    }
    const group = kind === 'groups' ? groupOf(model, id) : undefined
    if (!group || !hasApi(model, 12)) return {}
    const state = groupState(model, group)
    return hasApi(model, 13) ? state : { any_on: state.any_on }
}

/**
 * The value that a condition reads at an address such as `/sensors/2/state/flag`.
 * Undefined where the attribute does not exist, or rules cannot read it.
 */
export function readAttribute(model: Model, address: string): unknown {
    const [, kind = '', id = '', name = ''] =
        /^\/(\w+)\/(\w+)\/state\/(\w+)$/.exec(address) ?? []
    const state = stateVisibleToRules(model, kind, id)
    return Object.hasOwn(state, name) ? state[name] : undefined
}

/** The addresses whose value may change when these lights go on or off. */
export function onOffAddresses(model: Model, lightIds: string[]): string[] {
    if (lightIds.length === 0) return []
    const groupIds = [...model.groups]
        .filter(([, { lights }]) => lights.some((id) => lightIds.includes(id)))
        .map(([id]) => id)
    return [
        ...lightIds.map((id) => `/lights/${id}/state/on`),
        ...['0', ...groupIds].flatMap((id) => [
            `/groups/${id}/state/any_on`,
            `/groups/${id}/state/all_on`,
        ]),
    ]
}
