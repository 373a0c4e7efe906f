import { omit, sumBy } from 'es-toolkit'
import type { StateChange, WireScene } from '../wire'
import { bridgeTime, hasApi, type Model } from '../simulation/model'
import { transmitScene } from '../simulation/radio'
import { deleteResource } from '../simulation/resources'
import { parseStamp, stamp } from '../simulation/wallClock'
import {
    flag,
    integer,
    isList,
    knownLights,
    nested,
    oneOf,
    readCreation,
    readEdit,
    readOnly,
    text,
    type Checks,
} from './checks'
import { stateChecksFor } from './commands'
import { lightstatesFor } from './membership'
import { validName } from './names'
import { created, deleted, Refusal, type Entry } from './replies'
import { find, type Call, type Routes } from './route'
import { listScenes, readScene } from './sceneViews'

type SceneEdit = WireScene & { storelightstate: boolean }

export function countLightstates(model: Model): number {
    return sumBy([...model.scenes.values()], (scene) => scene.lights.length)
}

function lightstateChecks(model: Model, lightId: string): Checks<StateChange> {
    const light = model.lights.get(lightId)
    return light ? omit(stateChecksFor(light.info), ['alert', 'bri_inc']) : {}
}

function sceneChecks(model: Model, lightIds: string[]): Checks<WireScene> {
    const lightstates = nested(
        Object.fromEntries(
            lightIds.map((id) => [id, nested(lightstateChecks(model, id))]),
        ),
    )
    return {
        name: validName,
        lights: knownLights(model, 1),
        appdata: nested({ version: integer(0, 255), data: text(1, 16) }),
        ...(hasApi(model, 29) ? { lightstates } : {}),
    }
}

function listedLights({ body }: Call): string[] | undefined {
    return isList(body.lights) ? body.lights.map(String) : undefined
}

function membersOfNew(call: Call): Pick<WireScene, 'lights' | 'group'> {
    const { model, address, body } = call
    if (body.type !== 'GroupScene' || !hasApi(model, 28)) {
        if (!('lights' in body)) throw new Refusal(5, address)
        return { lights: listedLights(call) ?? [] }
    }
    if (typeof body.group !== 'string') throw new Refusal(5, address)
    if ('lights' in body) throw new Refusal(7, `${address}/lights`)
    const group = model.groups.get(body.group)
    if (!group) throw new Refusal(7, `${address}/group`)
    if (group.lights.length === 0) throw new Refusal(404, address)
    return { group: body.group, lights: group.lights }
}

function requireSpace({ model, address }: Call, moreLightstates: number): void {
    const free = model.limits.lightstates - countLightstates(model)
    if (moreLightstates > Math.max(0, free)) throw new Refusal(402, address)
}

function create(call: Call): Entry[] {
    const { model, address, username } = call
    if (!hasApi(model, 11)) throw new Refusal(4, address)
    const members = membersOfNew(call)
    const hasTypes = hasApi(model, 28)
    const checks: Checks<WireScene> = {
        ...sceneChecks(model, members.lights),
        ...(hasTypes ? { type: oneOf('LightScene', 'GroupScene') } : {}),
        recycle: flag,
    }
    const fields = readCreation(call, checks, ['name'])
    if (model.scenes.size >= model.limits.scenes)
        throw new Refusal(402, address)
    requireSpace(call, members.lights.length)

    model.serialNumber += 1
    const id = `scene${String(model.serialNumber).padStart(10, '0')}`
    model.scenes.set(id, {
        ...(hasTypes ? { type: 'LightScene' } : {}),
        owner: username,
        recycle: false,
        locked: false,
        appdata: {},
        lastupdated: stamp(bridgeTime(model)),
        version: 2,
        ...fields,
        ...members,
        lightstates: lightstatesFor(model, members.lights, fields.lightstates),
    })
    transmitScene(model, members.lights.length)
    return created(id)
}

// Two edits within a second still get different stamps.
function markEdited(model: Model, scene: WireScene): void {
    const last = parseStamp(scene.lastupdated ?? '') ?? 0
    scene.lastupdated = stamp(Math.max(bridgeTime(model), last + 1000))
}

function edit(call: Call): Entry[] {
    const { model } = call
    const scene = find(model.scenes, call)
    const lights = listedLights(call) ?? scene.lights
    requireSpace(call, lights.length - scene.lights.length)
    const { accepted, reply } = readEdit<SceneEdit>(call, {
        storelightstate: flag,
        ...sceneChecks(model, lights),
        ...(scene.group === undefined ? {} : { lights: readOnly }),
    })
    if (Object.keys(accepted).length > 0) {
        const { storelightstate, ...fields } = accepted
        const kept = storelightstate ? {} : scene.lightstates
        const lightstates = { ...kept, ...fields.lightstates }
        Object.assign(scene, fields)
        scene.lightstates = lightstatesFor(model, scene.lights, lightstates)
        markEdited(model, scene)
    }
    return reply
}

function setLightstate(call: Call): Entry[] {
    const { model, address, innerId: lightId } = call
    const scene = find(model.scenes, call)
    if (!scene.lights.includes(lightId)) throw new Refusal(3, address)
    const { accepted, reply } = readEdit(call, lightstateChecks(model, lightId))
    if (Object.keys(accepted).length > 0) {
        scene.lightstates = { ...scene.lightstates, [lightId]: accepted }
        markEdited(model, scene)
    }
    return reply
}

function remove(call: Call): Entry[] {
    if (readScene(call).locked) throw new Refusal(403, call.address)
    deleteResource(call.model, 'scenes', call.id)
    return deleted(call.address)
}

export const sceneRoutes: Routes = {
    'GET /scenes': ({ model }) => listScenes(model),
    'GET /scenes/:id': readScene,
    'POST /scenes': create,
    'PUT /scenes/:id': edit,
    'PUT /scenes/:id/lightstates/:id': setLightstate,
    'DELETE /scenes/:id': remove,
}
