import { groupBy } from 'es-toolkit'
import type { Group } from '../../domain/group'
import type { Preset } from '../../domain/preset'
import { groupOfScene, type Scene } from '../../domain/scene'

export type ListItem = { key: string } & (
    | { type: 'preset'; preset: Preset }
    | { type: 'looks' }
    | { type: 'room'; name: string | null }
    | { type: 'scene'; scene: Scene }
)

const NO_ROOM = { id: 'no-room', name: null }
const LOOKS: ListItem = { key: 'looks', type: 'looks' }

/** The presets, the bridge's scenes by room, and the ready-made looks, which lead while there is no preset. */
export function listItems(
    presets: Preset[],
    scenes: Scene[],
    groups: Group[],
): ListItem[] {
    const byGroup = groupBy(
        scenes,
        (scene) => groupOfScene(scene, groups)?.id ?? NO_ROOM.id,
    )
    const sceneItems = [...groups, NO_ROOM].flatMap(
        ({ id, name }): ListItem[] => {
            const ofRoom = byGroup[id]?.map((scene): ListItem => ({
                key: `scene-${scene.id}`,
                type: 'scene',
                scene,
            }))
            return ofRoom
                ? [{ key: `room-${id}`, type: 'room', name }, ...ofRoom]
                : []
        },
    )
    if (presets.length === 0) return [LOOKS, ...sceneItems]

    const presetItems = presets.map((preset): ListItem => ({
        key: `preset-${preset.id}`,
        type: 'preset',
        preset,
    }))
    return [...presetItems, ...sceneItems, LOOKS]
}
