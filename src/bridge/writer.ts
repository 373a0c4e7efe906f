import { groupBy } from 'es-toolkit'
import type { BridgeIdentity } from '../domain/bridge'
import { isSameTiming, type Cue, type Trigger } from '../domain/cue'
import { hasSameLights } from '../domain/group'
import { looksLike } from '../domain/likeness'
import { markOf, ownerMark, ownerOf } from '../domain/mark'
import type { Need } from '../domain/need'
import type { Scene } from '../domain/scene'
import type { Daylight } from '../domain/sun'
import type { BridgeClient } from './client'
import { createScene, deleteScene, readSceneChanges } from './scenes'
import { createTrigger, deleteTrigger } from './triggers'

/** What the bridge held when it was last read. */
export interface Inventory {
    scenes: Scene[]
    triggers: Trigger[]
}

export interface WriterContext extends Inventory {
    client: BridgeClient
    bridge: BridgeIdentity
    daylight: Daylight | null
    /** The present instant on the bridge's clock. */
    now: () => number
}

/**
 * Makes the bridge hold what an item needs. It finds an item's scenes and
 * triggers by their marks alone, never by a remembered id, so it touches
 * nothing of anyone else's and a second try makes no second copy.
 */
export interface Writer {
    held: (itemId: string) => Inventory
    /** Whether the bridge holds exactly this. Scenes at a trusted revision are not read. */
    holds: (need: Need, trustedRevisions: string[]) => Promise<boolean>
    clear: (itemId: string) => Promise<void>
    /** Replaces all that the item has, and gives the id of its main scene. */
    write: (need: Need) => Promise<string | null>
    /** The items for which this writer has changed the bridge, or tried to. What it knows of them is stale. */
    touched: Set<string>
}

export function revisionOf(scene: Scene): string {
    return `${scene.id}@${scene.revision ?? ''}`
}

export function createWriter({
    client,
    bridge,
    daylight,
    now,
    ...inventory
}: WriterContext): Writer {
    const scenesByOwner = groupBy(inventory.scenes, ownerOf)
    const triggersByOwner = groupBy(inventory.triggers, ownerOf)
    const touched = new Set<string>()

    function held(itemId: string): Inventory {
        const owner = ownerMark(itemId)
        return {
            scenes: scenesByOwner[owner] ?? [],
            triggers: triggersByOwner[owner] ?? [],
        }
    }

    async function holds(
        { itemId, cues }: Need,
        trustedRevisions: string[],
    ): Promise<boolean> {
        const { scenes, triggers } = held(itemId)
        const timedCues = cues.filter(({ timing }) => timing !== null)
        if (
            scenes.length !== cues.length ||
            triggers.length !== timedCues.length
        )
            return false

        for (const cue of cues) {
            const scene = scenes.find(
                ({ mark }) => mark === markOf(itemId, cue.part),
            )
            if (
                !scene ||
                !hasSameLights(scene.lightIds, Object.keys(cue.changes))
            )
                return false
            if (
                cue.timing &&
                !triggers.some((trigger) => recallsOnCue(trigger, scene, cue))
            )
                return false
            if (
                !trustedRevisions.includes(revisionOf(scene)) &&
                !(await shows(scene, cue))
            )
                return false
        }
        return true
    }

    async function shows(scene: Scene, cue: Cue): Promise<boolean> {
        const stored = await readSceneChanges(client, scene.id)
        return Object.entries(cue.changes).every(([id, wanted]) => {
            const actual = stored[id] ?? {}
            return (
                looksLike(actual, wanted) &&
                actual.transitionMs === wanted.transitionMs
            )
        })
    }

    // Triggers go first: a scene is locked while one refers to it.
    async function clear(itemId: string): Promise<void> {
        const { scenes, triggers } = held(itemId)
        if (scenes.length + triggers.length > 0) touched.add(itemId)
        for (const trigger of triggers) await deleteTrigger(client, trigger)
        for (const scene of scenes) await deleteScene(client, scene.id)
    }

    async function write({ itemId, cues }: Need): Promise<string | null> {
        await clear(itemId)

        let mainSceneId = null
        for (const { part, changes, timing } of cues) {
            touched.add(itemId)
            const mark = markOf(itemId, part)
            const sceneId = await createScene(client, bridge, { mark, changes })
            if (timing)
                await createTrigger(
                    client,
                    { mark, sceneId, timing },
                    { now: now(), daylight },
                )
            if (part === 'main') mainSceneId = sceneId
        }
        return mainSceneId
    }

    return { held, holds, clear, write, touched }
}

function recallsOnCue(trigger: Trigger, scene: Scene, cue: Cue): boolean {
    return (
        trigger.enabled &&
        trigger.sceneId === scene.id &&
        isSameTiming(trigger.timing, cue.timing)
    )
}
