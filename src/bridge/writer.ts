import { groupBy, sumBy } from 'es-toolkit'
import type { BridgeIdentity } from '../domain/bridge'
import type { Cue } from '../domain/cue'
import { hasSameLights } from '../domain/group'
import { looksLike } from '../domain/likeness'
import { markOf, ownerMark, ownerOf } from '../domain/mark'
import type { Need } from '../domain/need'
import type { Scene } from '../domain/scene'
import type { Daylight } from '../domain/sun'
import type { BridgeClient } from './client'
import { readSceneSpace } from './config'
import {
    deleteInventory,
    hasTimings,
    partOf,
    type Inventory,
} from './inventory'
import { createScene, deleteScene, readSceneChanges } from './scenes'
import { createTrigger, redirectTrigger } from './triggers'

export interface WriterContext extends Inventory {
    client: BridgeClient
    bridge: BridgeIdentity
    /** Null where the bridge cannot follow the sun. */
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
    /** When the bridge was read, on its clock. */
    readAt: number
    held: (itemId: string) => Inventory
    /** Whether the bridge holds exactly this. Scenes at a trusted revision are not read. */
    holds: (need: Need, trustedRevisions: string[]) => Promise<boolean>
    /** Whether the item fires, and at just the right times, whatever it then shows. */
    firesOnTime: (need: Need) => boolean
    clear: (itemId: string) => Promise<void>
    /** Replaces all that the item has, and gives the id of its main scene. */
    write: (need: Need) => Promise<string | null>
    /**
     * Gives an item that fires on time new scenes under its old triggers, so that
     * no firing falls into a gap. False where the bridge lacks the space for that.
     */
    swapScenes: (need: Need) => Promise<boolean>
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

    function keepsTimes(need: Need): boolean {
        const own = held(need.itemId)
        const followsSun = own.triggers.some(
            ({ resource }) => resource === 'rules',
        )
        if (followsSun && daylight?.isSwitchedOff) return false
        return hasTimings(own, need)
    }

    function firesOnTime(need: Need): boolean {
        return (
            !touched.has(need.itemId) &&
            held(need.itemId).triggers.length > 0 &&
            keepsTimes(need)
        )
    }

    async function holds(
        need: Need,
        trustedRevisions: string[],
    ): Promise<boolean> {
        const own = held(need.itemId)
        if (own.scenes.length !== need.cues.length || !keepsTimes(need))
            return false

        for (const cue of need.cues) {
            const { scenes, triggers } = partOf(own, need.itemId, cue)
            const [scene] = scenes
            const isRight =
                scene !== undefined &&
                hasSameLights(scene.lightIds, Object.keys(cue.changes)) &&
                triggers.every(({ sceneId }) => sceneId === scene.id) &&
                (trustedRevisions.includes(revisionOf(scene)) ||
                    (await shows(scene, cue)))
            if (!isRight) return false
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

    async function clear(itemId: string): Promise<void> {
        const own = held(itemId)
        if (own.scenes.length + own.triggers.length > 0) touched.add(itemId)
        await deleteInventory(client, own)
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

    async function swapScenes({ itemId, cues }: Need): Promise<boolean> {
        const free = await readSceneSpace(client, bridge, inventory.scenes)
        const states = sumBy(cues, ({ changes }) => Object.keys(changes).length)
        if (free.scenes < cues.length || free.lightStates < states) return false

        const own = held(itemId)
        touched.add(itemId)
        for (const cue of cues) {
            const sceneId = await createScene(client, bridge, {
                mark: markOf(itemId, cue.part),
                changes: cue.changes,
            })
            for (const trigger of partOf(own, itemId, cue).triggers)
                await redirectTrigger(client, trigger, sceneId)
        }
        for (const scene of own.scenes) await deleteScene(client, scene.id)
        return true
    }

    return {
        readAt: now(),
        held,
        holds,
        firesOnTime,
        clear,
        write,
        swapScenes,
        touched,
    }
}
