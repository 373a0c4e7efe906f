import { orderBy } from 'es-toolkit'
import type { Group } from '../lights/group'
import type { Home } from '../lights/home'
import {
    pickLights,
    type Light,
    type LightChanges,
    type Lights,
} from '../lights/light'
import { fitEach } from '../lights/lightChange'

/** The lights that an effect plays on. With no group, they come from the whole home. */
export function effectLights(
    lights: Lights,
    group: Group | undefined,
): Light[] {
    return pickLights(lights, group?.lightIds ?? Object.keys(lights)).filter(
        ({ reachable, abilities }) => reachable && abilities.dims,
    )
}

/** The default group for an effect. Rooms are preferred, since a zone can be a whole house. */
export function suggestedGroup({ lights, groups }: Home): Group | undefined {
    const lightsOf = (group: Group): Light[] => effectLights(lights, group)
    return orderBy(
        groups,
        [
            (group) => lightsOf(group).length > 0,
            (group) => group.kind === 'room',
            (group) =>
                lightsOf(group).filter(({ abilities }) => abilities.gamut)
                    .length,
        ],
        ['desc'],
    )[0]
}

/** The changes that return these lights to their `state`. */
export function restoreChanges(lights: Light[]): LightChanges {
    return fitEach(lights, ({ state }) => state)
}
