import { orderBy } from 'es-toolkit'
import type { Group } from '../group'
import { pickLights, type Light, type Lights } from '../light'
import type { Home } from '../target'

/** The lamps that an effect plays on. With no group, they come from the whole home. */
export function effectLamps(lights: Lights, group: Group | undefined): Light[] {
    return pickLights(lights, group?.lightIds ?? Object.keys(lights)).filter(
        ({ reachable, abilities }) => reachable && abilities.dims,
    )
}

/** Where an effect plays until the owner chooses. A room goes first, since a zone can be a whole house. */
export function suggestedGroup({ lights, groups }: Home): Group | undefined {
    const lampsOf = (group: Group): Light[] => effectLamps(lights, group)
    return orderBy(
        groups,
        [
            (group) => lampsOf(group).length > 0,
            (group) => group.kind === 'room',
            (group) =>
                lampsOf(group).filter(({ abilities }) => abilities.gamut)
                    .length,
        ],
        ['desc'],
    )[0]
}
