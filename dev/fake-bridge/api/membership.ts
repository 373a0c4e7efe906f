import { without } from 'es-toolkit'
import type { ById, StateChange, WireLight } from '../wire'
import { createLight } from '../simulation/light'
import { lightstateOf } from '../simulation/lightState'
import { lowestFreeId, type Model } from '../simulation/model'
import { deleteResource } from '../simulation/resources'

/** A lightstate for each light: the given one, or else its present state. */
export function lightstatesFor(
    model: Model,
    lightIds: string[],
    given: ById<StateChange> = {},
): ById<StateChange> {
    const present = (id: string): StateChange =>
        lightstateOf(model.lights.get(id)?.cached.state ?? { on: false })
    return Object.fromEntries(
        lightIds.map((id) => [id, given[id] ?? present(id)]),
    )
}

function setSceneLights(model: Model, sceneId: string, lights: string[]): void {
    const scene = model.scenes.get(sceneId)
    if (!scene || lights.length === 0) {
        deleteResource(model, 'scenes', sceneId)
        return
    }
    scene.lights = lights
    scene.lightstates = lightstatesFor(model, lights, scene.lightstates)
}

/** A group's scenes track its lights, and die when it has none. */
export function alignGroupScenes(model: Model, groupId: string): void {
    const lights = model.groups.get(groupId)?.lights ?? []
    for (const [sceneId, scene] of model.scenes) {
        if (scene.group === groupId) setSceneLights(model, sceneId, lights)
    }
}

/** Returns the new light's id, which may have belonged to a deleted light. */
export function addLight(model: Model, light: WireLight): string {
    const id = lowestFreeId(model.lights)
    model.lights.set(id, createLight(light))
    return id
}

export function removeLight(model: Model, lightId: string): void {
    deleteResource(model, 'lights', lightId)
    for (const [groupId, group] of model.groups) {
        if (!group.lights.includes(lightId)) continue
        group.lights = without(group.lights, lightId)
        if (group.type === 'LightGroup' && group.lights.length === 0) {
            deleteResource(model, 'groups', groupId)
        }
    }
    for (const [sceneId, { lights }] of model.scenes) {
        if (lights.includes(lightId)) {
            setSceneLights(model, sceneId, without(lights, lightId))
        }
    }
}
