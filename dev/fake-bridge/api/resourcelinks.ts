import { partition } from 'es-toolkit'
import { hasApi, lowestFreeId, type Model } from '../simulation/model'
import {
    deleteResource,
    resourceAddressOf,
    resourceAt,
} from '../simulation/resources'
import type { ById, WireResourcelink } from '../wire'
import {
    flag,
    integer,
    isList,
    must,
    oneOf,
    readCreation,
    readEdit,
    text,
    type Checks,
} from './checks'
import { validName } from './names'
import { ownerAsRead } from './quirks'
import { created, deleted, Refusal, type Entry } from './replies'
import { find, viewAll, type Call, type Routes } from './route'

export function hasResourcelinks(model: Model): boolean {
    return hasApi(model, 12)
}

function view(model: Model, resourcelink: WireResourcelink): WireResourcelink {
    return { ...resourcelink, owner: ownerAsRead(model, resourcelink.owner) }
}

export function viewResourcelinks(model: Model): ById<WireResourcelink> {
    return viewAll(model.resourcelinks, (it) => view(model, it))
}

function list({ model, address }: Call): ById<WireResourcelink> {
    if (!hasResourcelinks(model)) throw new Refusal(3, address)
    return viewResourcelinks(model)
}

function resourcelinkChecks(model: Model): Checks<WireResourcelink> {
    const namesResource = (link: unknown): boolean =>
        typeof link === 'string' &&
        link === resourceAddressOf(link) &&
        resourceAt(model, link) !== undefined
    return {
        name: validName,
        description: text(0, 64),
        classid: integer(1, 65535),
        links: must((links) => isList(links) && links.every(namesResource)),
    }
}

function isLinked(model: Model, address: string): boolean {
    return [...model.resourcelinks.values()].some(({ links }) =>
        links.includes(address),
    )
}

/** Deletes each of these that has `recycle` set and is in no resourcelink. */
function recycle({ model, username, source }: Call, addresses: string[]): void {
    // Scenes go last, since a rule or schedule locks the scene that it recalls.
    const [scenes, others] = partition(addresses, (it) =>
        it.startsWith('/scenes/'),
    )
    for (const address of [...others, ...scenes]) {
        if (resourceAt(model, address)?.recycle && !isLinked(model, address)) {
            const path = `/api/${username}${address}`
            model.perform({ method: 'DELETE', path, body: null, source })
        }
    }
}

function create(call: Call): Entry[] {
    const { model, address, username } = call
    if (!hasResourcelinks(model)) throw new Refusal(3, address)
    const checks: Checks<WireResourcelink> = {
        ...resourcelinkChecks(model),
        type: oneOf('Link'),
        recycle: flag,
    }
    const fields = readCreation(call, checks, ['name', 'classid', 'links'])
    if (model.resourcelinks.size >= model.limits.resourcelinks) {
        // Which error a real bridge gives here is not known.
        throw new Refusal(11, address)
    }
    const id = lowestFreeId(model.resourcelinks)
    model.resourcelinks.set(id, {
        description: '',
        type: 'Link',
        owner: username,
        recycle: false,
        ...fields,
    })
    return created(id)
}

function edit(call: Call): Entry[] {
    const resourcelink = find(call.model.resourcelinks, call)
    const formerLinks = resourcelink.links
    const { accepted, reply } = readEdit(call, resourcelinkChecks(call.model))
    Object.assign(resourcelink, accepted)
    recycle(call, formerLinks)
    return reply
}

function remove(call: Call): Entry[] {
    const { model, id, address } = call
    const { links } = find(model.resourcelinks, call)
    deleteResource(model, 'resourcelinks', id)
    recycle(call, links)
    return deleted(address)
}

export const resourcelinkRoutes: Routes = {
    'GET /resourcelinks': list,
    'GET /resourcelinks/:id': (call) =>
        view(call.model, find(call.model.resourcelinks, call)),
    'POST /resourcelinks': create,
    'PUT /resourcelinks/:id': edit,
    'DELETE /resourcelinks/:id': remove,
}
