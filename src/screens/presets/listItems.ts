import { groupBy, partition } from 'es-toolkit'
import type { Group } from '../../domain/lights/group'
import type { Preset } from '../../domain/presets/preset'
import { groupOfScene, isLeftover } from '../../domain/presets/scene'
import type { Scene } from '../../domain/sync/resource'
import { matchesSearch } from './search'

export type ListItem = { key: string } & (
    | { type: 'preset'; preset: Preset }
    | { type: 'noPresets' | 'looks' }
    | { type: 'room'; name: string | null }
    | { type: 'scene'; scene: Scene }
    | { type: 'leftovers'; count: number }
)

interface Content {
    presets: Preset[]
    scenes: Scene[]
    groups: Group[]
    search: string
    showsLeftovers: boolean
}

const NO_ROOM = { id: 'no-room', name: null }
const NO_PRESETS: ListItem = { key: 'no-presets', type: 'noPresets' }
const LOOKS: ListItem = { key: 'looks', type: 'looks' }

/** The presets, the ready-made looks, the bridge's scenes by room, and last the leftover ones. */
export function listItems(content: Content): ListItem[] {
    const [leftovers, kept] = partition(content.scenes, isLeftover)
    const presets = presetItems(content)
    const scenes = [
        ...roomItems(kept, content),
        ...leftoverItems(leftovers, content),
    ]
    if (content.search.trim() !== '') return [...presets, ...scenes]
    return [...(presets.length > 0 ? presets : [NO_PRESETS]), LOOKS, ...scenes]
}

function presetItems({ presets, groups, search }: Content): ListItem[] {
    return presets
        .filter(({ name, groupId }) => {
            const group = groups.find(({ id }) => id === groupId)
            return matchesSearch(search, [name, group?.name ?? ''])
        })
        .map((preset) => ({
            key: `preset-${preset.id}`,
            type: 'preset',
            preset,
        }))
}

function roomItems(scenes: Scene[], { groups, search }: Content): ListItem[] {
    const byGroup = groupBy(
        scenes,
        (scene) => groupOfScene(scene, groups)?.id ?? NO_ROOM.id,
    )
    return [...groups, NO_ROOM].flatMap(({ id, name }): ListItem[] => {
        const found = (byGroup[id] ?? []).filter((scene) =>
            matchesSearch(search, [scene.name, name ?? '']),
        )
        if (found.length === 0) return []
        return [
            { key: `room-${id}`, type: 'room', name },
            ...found.map(sceneItem),
        ]
    })
}

function leftoverItems(
    scenes: Scene[],
    { search, showsLeftovers }: Content,
): ListItem[] {
    const found = scenes.filter(({ name }) => matchesSearch(search, [name]))
    if (found.length === 0) return []
    return [
        { key: 'leftovers', type: 'leftovers', count: found.length },
        ...(showsLeftovers ? found.map(sceneItem) : []),
    ]
}

function sceneItem(scene: Scene): ListItem {
    return { key: `scene-${scene.id}`, type: 'scene', scene }
}
