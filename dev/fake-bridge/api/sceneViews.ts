import { mapValues, omit } from 'es-toolkit'
import type { Model } from '../simulation/model'
import type { ById, WireScene } from '../wire'
import { lightstateAsRead, ownerAsRead } from './quirks'
import { find, type Call } from './route'

function scenesInUse(model: Model): Set<unknown> {
    const commands = [
        ...[...model.schedules.values()].map((schedule) => schedule.command),
        ...[...model.rules.values()].flatMap((rule) => rule.actions),
    ]
    return new Set(commands.map(({ body }) => body.scene))
}

export function viewScenes(model: Model): ById<WireScene> {
    const inUse = scenesInUse(model)
    return mapValues(Object.fromEntries(model.scenes), (scene, id) => ({
        ...scene,
        owner: ownerAsRead(model, scene.owner),
        locked: scene.locked || inUse.has(id),
    }))
}

export function listScenes(model: Model): ById<Omit<WireScene, 'lightstates'>> {
    return mapValues(viewScenes(model), (scene) => omit(scene, ['lightstates']))
}

export function readScene(call: Call): WireScene {
    const { model, id } = call
    const scene = find(model.scenes, call)
    return {
        ...scene,
        owner: ownerAsRead(model, scene.owner),
        locked: scene.locked || scenesInUse(model).has(id),
        lightstates: mapValues(scene.lightstates, (lightstate) =>
            lightstateAsRead(model, lightstate),
        ),
    }
}
