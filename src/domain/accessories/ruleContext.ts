import { isEmptyObject } from 'es-toolkit'
import { withLoopsEnded } from '../lights/colorLoop'
import type { Group } from '../lights/group'
import type { Layout } from '../lights/home'
import { presetChanges, type Preset } from '../presets/preset'
import type { DesiredScene } from '../sync/resource'
import { numbered, tagFor } from '../sync/tag'
import type { Accessory } from './accessory'

/** What an accessory's rules are made from. */
export interface RuleContext {
    accessory: Accessory
    room: Group
    presets: Preset[]
    layout: Layout
}

/** A scene for each of these presets that reaches a light of the layout, by the preset's id. */
export function presetScenes(
    presetIds: (string | null)[],
    { accessory, presets, layout }: RuleContext,
): Map<string | null, DesiredScene> {
    const scenes = new Map<string | null, DesiredScene>()
    for (const preset of presets.filter(({ id }) => presetIds.includes(id))) {
        const changes = withLoopsEnded(presetChanges(preset, layout), layout)
        const tag = numbered(tagFor(accessory.id, 's'), scenes.size)
        if (!isEmptyObject(changes))
            scenes.set(preset.id, { type: 'scene', tag, changes })
    }
    return scenes
}
