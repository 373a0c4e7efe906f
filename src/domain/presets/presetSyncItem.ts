import { withLoopsEnded } from '../lights/colorLoop'
import type { Layout } from '../lights/home'
import type { DesiredScene } from '../sync/resource'
import { createSyncItem, type SyncItem } from '../sync/syncItem'
import { tagFor } from '../sync/tag'
import { FEW_LIGHTS, presetChanges, type Preset } from './preset'

/** A preset of more than a few lights gets a scene, so that one request applies it. */
export function presetSyncItem(preset: Preset, layout: Layout): SyncItem {
    const changes = presetChanges(preset, layout)
    const scene: DesiredScene = {
        type: 'scene',
        tag: tagFor(preset.id),
        changes: withLoopsEnded(changes, layout),
    }
    return createSyncItem({
        id: preset.id,
        resources: Object.keys(changes).length > FEW_LIGHTS ? [scene] : [],
        isOptional: true,
    })
}
