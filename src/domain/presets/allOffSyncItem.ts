import type { Layout } from '../lights/home'
import { createSyncItem, type SyncItem } from '../sync/syncItem'
import { tagFor } from '../sync/tag'
import { actionChanges, ALL_OFF } from './action'
import { FEW_LIGHTS } from './preset'

/**
 * The bridge's group of all lights allows no exception, so while a light is exempt, a
 * scene switches off the others. Null where no scene is needed.
 */
export function allOffSyncItem(layout: Layout): SyncItem | null {
    const { exemptLightIds = [] } = layout
    const changes = actionChanges(ALL_OFF, [], layout)
    if (
        exemptLightIds.length === 0 ||
        Object.keys(changes).length <= FEW_LIGHTS
    )
        return null

    // Phones that exempt different lights must not share a scene.
    const id = `allOffExcept:${exemptLightIds.join()}`
    return createSyncItem({
        id,
        resources: [{ type: 'scene', tag: tagFor(id), changes }],
        isOptional: true,
    })
}
