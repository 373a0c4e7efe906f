import { takeWhile } from 'es-toolkit'
import { freeSpace, type Capacity } from './capacity'
import { lightIdsOf } from './contents'
import type { BridgeResource } from './resource'
import type { SyncItem } from './syncItem'

/** Optional items leave this many scenes to schedules and to other apps. */
const SPARE_SCENES = 20
/**
 * The most lights that a spare scene is assumed to have. With more, the spare scenes would take
 * all the light states in a large home.
 */
const SPARE_SCENE_LIGHTS = 40

/**
 * The optional items that get their scenes, taken in order until space runs out.
 * `held` are the scenes that these items have now, whose space can be used again.
 */
export function itemsThatFit(
    items: SyncItem[],
    held: BridgeResource[],
    capacity: Capacity,
    lightCount: number,
): SyncItem[] {
    const spareStates = SPARE_SCENES * Math.min(lightCount, SPARE_SCENE_LIGHTS)
    let scenesLeft = freeSpace(capacity, 'scenes') + held.length - SPARE_SCENES
    let statesLeft =
        freeSpace(capacity, 'lightStates') +
        lightIdsOf(held).length -
        spareStates

    return takeWhile(items, ({ resources }) => {
        scenesLeft -= resources.length
        statesLeft -= lightIdsOf(resources).length
        return scenesLeft >= 0 && statesLeft >= 0
    })
}
