import { isEmptyObject, maxBy } from 'es-toolkit'
import type { TFunction } from 'i18next'
import type { Layout } from '../../domain/lights/home'
import {
    pickLights,
    type LightInfo,
    type LightStates,
} from '../../domain/lights/light'
import { tileLights, type Tile } from '../../domain/presets/tile'
import { describeState, describeTarget } from '../light/describe'

/** The tile's room, or its lights where it has no room. */
export function describePlace(
    tile: Tile,
    layout: Layout,
    t: TFunction,
): string {
    if (tile.group) return tile.group.name
    if (tile.kind === 'look') return describeTarget(tile.target, layout, t)
    const lightIds = tileLights(tile, layout).map(({ id }) => id)
    return describeTarget({ lightIds, groupIds: [] }, layout, t)
}

/** The tile's room. The names of several lights would not fit on it, so these are counted. */
export function describeFavorite(
    tile: Tile,
    layout: Layout,
    t: TFunction,
): string {
    return tile.group || tile.kind === 'look'
        ? describePlace(tile, layout, t)
        : describeLightCount(tileLights(tile, layout), t)
}

/** The tile's brightness. If that is unknown, or the tile is for only part of a room, its lights. */
export function describeTile(
    tile: Tile,
    states: LightStates,
    layout: Layout,
    t: TFunction,
): string {
    if (tile.kind === 'look' && tile.look.switchesPlugs)
        return t('presets.withPlugs')
    if (isEmptyObject(states) || !fillsRoom(tile, layout))
        return describeLightCount(tileLights(tile, layout), t)

    const lit = Object.values(states).filter(({ on }) => on)
    return describeState(maxBy(lit, ({ bri = 0 }) => bri) ?? { on: false }, t)
}

function describeLightCount(lights: LightInfo[], t: TFunction): string {
    const [first] = lights
    if (!first) return t('action.noLights')
    return lights.length === 1
        ? first.name
        : t('presets.lightCount', { total: lights.length })
}

// Plugs do not count, since most presets and scenes leave them alone.
function fillsRoom(tile: Tile, layout: Layout): boolean {
    if (!tile.group) return tile.kind === 'look'
    const reached = tileLights(tile, layout)
    return pickLights(layout.lights, tile.group.lightIds).every(
        (light) => !light.abilities.dims || reached.includes(light),
    )
}
