import { omit } from 'es-toolkit'
import { ValidationError } from 'yup'
import { parseBody } from '../api/router'
import {
    headerOf,
    htmlReply,
    jsonReply,
    type FakeReply,
    type FakeRequest,
} from '../http'
import { hasPower } from '../simulation/light'
import { lightOf, type Model } from '../simulation/model'
import { v2Id } from './ids'
import { viewBridge, viewResources } from './views'
import { WRITABLE } from './writes'

const RESOURCES = '/clip/v2/resource'
const EVENT_STREAM = '/eventstream/clip/v2'
const UNREACHABLE_WARNING = {
    description: 'the device has communication issues',
    error_code: 'communication_error',
}

function errorReply(status: number, description: string): FakeReply {
    return jsonReply({ errors: [{ description }], data: [] }, status)
}

function getResources(model: Model, type?: string, id?: string): FakeReply {
    // The app asks for the bridge every few seconds, which must not slow the tests.
    const resources =
        type === 'bridge' ? [viewBridge(model)] : viewResources(model)
    const data = resources.filter(
        (resource) =>
            (!type || resource.type === type) && (!id || resource.id === id),
    )
    return id && data.length === 0
        ? errorReply(404, 'Not Found')
        : jsonReply({ errors: [], data })
}

export function putResource(
    model: Model,
    rtype: string,
    rid: string,
    body: unknown,
): FakeReply {
    const writable = WRITABLE.get(rtype)
    const id = writable?.ids(model).find((each) => v2Id(rtype, each) === rid)
    if (!writable || id === undefined) return errorReply(404, 'Not Found')

    try {
        writable.write(model, id, body)
    } catch (error) {
        if (!ValidationError.isError(error)) throw error
        return errorReply(400, error.message)
    }
    const data = [{ rid, rtype }]
    return rtype === 'light' && !hasPower(lightOf(model, id))
        ? jsonReply({ errors: [UNREACHABLE_WARNING], data }, 207)
        : jsonReply({ errors: [], data })
}

function deleteContactDevice({ v2 }: Model, rid: string): FakeReply {
    const id = Object.keys(v2.contacts).find(
        (each) => v2Id('device', each) === rid,
    )
    if (id === undefined) return errorReply(404, 'Not Found')
    v2.contacts = omit(v2.contacts, [id])
    return jsonReply({ errors: [], data: [{ rid, rtype: 'device' }] })
}

export function serveV2(
    model: Model,
    request: FakeRequest,
    stream: FakeReply['stream'],
): FakeReply {
    const { method, path, body } = request
    if (path !== EVENT_STREAM && !path.startsWith(RESOURCES))
        return htmlReply(404, 'Not Found')
    if (!model.users.has(headerOf(request, 'hue-application-key')))
        return htmlReply(403, 'Forbidden')

    if (path === EVENT_STREAM) {
        const headers = { 'Content-Type': 'text/event-stream; charset=utf-8' }
        return headerOf(request, 'accept') === 'text/event-stream'
            ? { status: 200, body: '', headers, stream }
            : jsonReply([])
    }
    const [, type = '', id = ''] = path.slice(RESOURCES.length).split('/')
    if (method === 'GET') return getResources(model, type, id)
    if (method === 'PUT') return putResource(model, type, id, parseBody(body))
    if (method === 'DELETE' && type === 'device')
        return deleteContactDevice(model, id)
    return errorReply(405, 'Method Not Allowed')
}
