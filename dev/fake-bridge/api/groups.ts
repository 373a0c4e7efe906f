import { intersection, omit, pick } from 'es-toolkit'
import type { ById, StateChange, WireGroup, WireScene } from '../wire'
import { groupOf, groupState } from '../simulation/attributes'
import { hasApi, lowestFreeId, type Model } from '../simulation/model'
import { deleteResource } from '../simulation/resources'
import type { LightCommand } from '../simulation/radio'
import {
    flag,
    knownLights,
    must,
    oneOf,
    readCreation,
    readEdit,
    readOnly,
    type Check,
    type Checks,
} from './checks'
import { send, STATE_CHECKS } from './commands'
import { alignGroupScenes } from './membership'
import { validName } from './names'
import { created, deleted, Refusal, type Entry } from './replies'
import { roomClasses } from './roomClasses'
import { viewAll, type Call, type Routes } from './route'

const CREATABLE_SINCE = { LightGroup: 0, Room: 11, Entertainment: 22, Zone: 30 }
const MADE_BY_BRIDGE = ['Luminaire', 'LightSource']

function viewGroup(model: Model, group: WireGroup): WireGroup {
    const states = group.lights.flatMap(
        (id) => model.lights.get(id)?.cached.state ?? [],
    )
    const [mirrored = { on: false }] = states
    const action = omit(mirrored, ['reachable', 'mode'])
    if (!hasApi(model, 12)) return { ...group, action }
    return { ...group, action, state: groupState(model, group) }
}

export function viewGroups(model: Model): ById<WireGroup> {
    return viewAll(model.groups, (group) => viewGroup(model, group))
}

function findGroup({ model, id, address }: Call): WireGroup {
    const group = groupOf(model, id)
    if (!group) throw new Refusal(3, address)
    return group
}

function validMembers(model: Model, type: string, edited?: WireGroup): Check {
    if (MADE_BY_BRIDGE.includes(type)) return () => 305
    const known = knownLights(model, type === 'LightGroup' ? 1 : 0)
    if (type !== 'Room') return known
    const inOtherRooms = [...model.groups.values()]
        .filter((group) => group.type === 'Room' && group !== edited)
        .flatMap((room) => room.lights)
    return (ids) =>
        known(ids) ??
        (intersection(inOtherRooms, ids as string[]).length > 0 ? 306 : null)
}

function groupChecks(
    model: Model,
    type: string,
    edited?: WireGroup,
): Checks<WireGroup> {
    return {
        name: validName,
        lights: validMembers(model, type, edited),
        ...(type === 'LightGroup'
            ? {}
            : { class: oneOf(...roomClasses(model)) }),
    }
}

function create(call: Call): Entry[] {
    const { model, address, body } = call
    const type = typeof body.type === 'string' ? body.type : 'LightGroup'
    const types = Object.entries(CREATABLE_SINCE)
        .filter(([, since]) => hasApi(model, since))
        .map(([name]) => name)
    const checks: Checks<WireGroup> = {
        type: oneOf(...types),
        recycle: flag,
        ...groupChecks(model, type),
    }
    const fields = readCreation(call, checks, ['lights'])
    if (model.groups.size >= model.limits.groups)
        throw new Refusal(301, address)
    const id = lowestFreeId(model.groups)
    model.groups.set(id, {
        name: `Group ${id}`,
        type,
        recycle: false,
        ...(checks.class ? { class: 'Other' } : {}),
        ...fields,
    })
    return created(id)
}

function edit(call: Call): Entry[] {
    const { model, id, address } = call
    if (id === '0') throw new Refusal(305, address)
    const group = findGroup(call)
    const { accepted, reply } = readEdit<WireGroup>(call, {
        type: readOnly,
        ...groupChecks(model, group.type, group),
    })
    Object.assign(group, accepted)
    if (accepted.lights) alignGroupScenes(model, id)
    return reply
}

function remove(call: Call): Entry[] {
    const { model, id, address } = call
    if (id === '0' || MADE_BY_BRIDGE.includes(findGroup(call).type)) {
        throw new Refusal(305, address)
    }
    deleteResource(model, 'groups', id)
    alignGroupScenes(model, id)
    return deleted(address)
}

function recall(
    scene: WireScene,
    lightIds: string[],
    override: StateChange,
): LightCommand[] {
    return intersection(lightIds, scene.lights)
        .filter((id) => scene.lightstates[id]?.on !== undefined)
        .map((id) => [id, { ...scene.lightstates[id], ...override }])
}

function setAction(call: Call): Entry[] {
    const { model } = call
    const { lights } = findGroup(call)
    const { accepted, reply } = readEdit<StateChange & { scene: string }>(
        call,
        {
            ...STATE_CHECKS,
            scene: must((id) => typeof id === 'string' && model.scenes.has(id)),
        },
    )
    const scene = model.scenes.get(accepted.scene ?? '')
    if (scene) {
        const override = hasApi(model, 36)
            ? pick(accepted, ['transitiontime'])
            : {}
        send(call, 'group', recall(scene, lights, override))
    } else {
        send(
            call,
            'group',
            lights.map((id) => [id, accepted]),
        )
    }
    return reply
}

export const groupRoutes: Routes = {
    'GET /groups': ({ model }) => viewGroups(model),
    'GET /groups/:id': (call) => viewGroup(call.model, findGroup(call)),
    'POST /groups': create,
    'PUT /groups/:id': edit,
    'PUT /groups/:id/action': setAction,
    'DELETE /groups/:id': remove,
}
