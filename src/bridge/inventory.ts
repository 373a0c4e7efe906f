import { isSameTiming, type Cue, type Trigger } from '../domain/cue'
import { markOf } from '../domain/mark'
import type { Need } from '../domain/need'
import type { Scene } from '../domain/scene'
import type { BridgeClient } from './client'
import { deleteScene } from './scenes'
import { deleteTrigger } from './triggers'

/** What the bridge held when it was last read. */
export interface Inventory {
    scenes: Scene[]
    triggers: Trigger[]
}

/** What the bridge holds for one cue of an item. */
export function partOf(
    { scenes, triggers }: Inventory,
    itemId: string,
    { part }: Cue,
): Inventory {
    const mark = markOf(itemId, part)
    return {
        scenes: scenes.filter((scene) => scene.mark === mark),
        triggers: triggers.filter((trigger) => trigger.mark === mark),
    }
}

/** Whether an item has triggers for just the times of its cues, whatever they recall. */
export function hasTimings(held: Inventory, { itemId, cues }: Need): boolean {
    const timedCues = cues.filter(({ timing }) => timing !== null)
    return (
        held.triggers.length === timedCues.length &&
        timedCues.every((cue) =>
            partOf(held, itemId, cue).triggers.some(
                ({ enabled, timing }) =>
                    enabled && isSameTiming(timing, cue.timing),
            ),
        )
    )
}

// Triggers go first: a scene is locked while one refers to it.
export async function deleteInventory(
    client: BridgeClient,
    { scenes, triggers }: Inventory,
): Promise<void> {
    for (const trigger of triggers) await deleteTrigger(client, trigger)
    for (const scene of scenes) await deleteScene(client, scene.id)
}
