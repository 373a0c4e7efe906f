import { isEqual, pick } from 'es-toolkit'
import type { Group } from '../lights/group'
import type { Layout } from '../lights/home'
import { pickLights, type LightInfo, type LightStates } from '../lights/light'
import { targetLights, type Target } from '../lights/target'
import type { Scene } from '../sync/resource'
import { groupOfTarget } from './action'
import { lookStates, suitsLights, type Look, type LookId } from './looks'
import { presetLights, type Preset } from './preset'
import { groupOfLights, groupOfScene } from './scene'
import type { TileRef } from './tileRef'

/** A preset, another app's scene or a ready-made look. To the owner, they are one thing. */
export type Tile = {
    ref: TileRef
    name: string
    /** The room or group under which it is listed. */
    group: Group | undefined
} & (
    | { kind: 'preset'; preset: Preset }
    | { kind: 'scene'; scene: Scene }
    | { kind: 'look'; look: Look; target: Target }
)

export function presetTile(preset: Preset, layout: Layout): Tile {
    const lightIds = presetLights(preset, layout).map(({ id }) => id)
    return {
        kind: 'preset',
        ref: { kind: 'preset', presetId: preset.id },
        name: preset.name,
        group:
            layout.groups.find(({ id }) => id === preset.groupId) ??
            groupOfLights(lightIds, layout.groups),
        preset,
    }
}

export function sceneTile(scene: Scene, { groups }: Layout): Tile {
    return {
        kind: 'scene',
        ref: { kind: 'scene', sceneId: scene.id },
        name: scene.name,
        group: groupOfScene(scene, groups),
        scene,
    }
}

/** A tile for each of the looks that suits the target's lights. */
export function lookTiles(
    looks: Look[],
    target: Target,
    layout: Layout,
    nameOf: (id: LookId) => string,
): Tile[] {
    const lights = targetLights(target, layout)
    const group = groupOfTarget(target, layout.groups)
    return looks
        .filter((look) => suitsLights(look, lights))
        .map((look) => ({
            kind: 'look',
            ref: { kind: 'look', lookId: look.id, groupId: group?.id ?? null },
            name: nameOf(look.id),
            group,
            look,
            target,
        }))
}

export function tileLights(tile: Tile, layout: Layout): LightInfo[] {
    switch (tile.kind) {
        case 'preset':
            return presetLights(tile.preset, layout)
        case 'scene':
            return pickLights(layout.lights, tile.scene.lightIds)
        case 'look':
            return targetLights(tile.target, layout)
    }
}

/** What a tile gives each light that it changes. `sceneStates` is what its scene stores, once read. */
export function tileStates(
    tile: Tile,
    layout: Layout,
    sceneStates: LightStates = {},
): LightStates {
    const lights = tileLights(tile, layout)
    if (tile.kind === 'look') return lookStates(tile.look, lights)
    return pick(
        tile.kind === 'preset' ? tile.preset.states : sceneStates,
        lights.map(({ id }) => id),
    )
}

type PresetContent = Omit<Preset, 'id' | 'createdAt'>

export function presetContentOf(
    { name, group }: Tile,
    states: LightStates,
): PresetContent {
    return { name, groupId: group?.id ?? null, states, transitionSec: 0 }
}

/** Whether the preset is the tile's own, or an equal of its scene or look. */
export function isPresetOfTile(
    preset: Preset,
    tile: Tile,
    states: LightStates,
): boolean {
    if (tile.kind === 'preset') return tile.preset.id === preset.id
    return isEqual(preset, { ...preset, ...presetContentOf(tile, states) })
}
