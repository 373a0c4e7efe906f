import { attempt, isString, mapValues } from 'es-toolkit'
import type { Body } from '../wire'
import type { ApiRequest, Model } from '../simulation/model'
import { capabilityRoutes } from './capabilities'
import { isBody } from './checks'
import { clipSensorRoutes } from './clipSensors'
import { configRoutes, viewConfig } from './config'
import { groupRoutes, viewGroups } from './groups'
import { lightRoutes, viewLights } from './lights'
import { lightSearchRoutes } from './lightSearch'
import { pair } from './pairing'
import { Refusal } from './replies'
import {
    hasResourcelinks,
    resourcelinkRoutes,
    viewResourcelinks,
} from './resourcelinks'
import type { Call, Routes } from './route'
import { ruleRoutes, viewRules } from './rules'
import { sceneRoutes } from './scenes'
import { listScenes } from './sceneViews'
import { scheduleRoutes, viewSchedules } from './schedules'
import { sensorRoutes, viewSensors } from './sensors'

function viewFullState({ model }: Call): Body {
    return {
        lights: viewLights(model),
        groups: viewGroups(model),
        config: viewConfig(model),
        schedules: viewSchedules(model),
        scenes: listScenes(model),
        rules: viewRules(model),
        sensors: viewSensors(model),
        ...(hasResourcelinks(model)
            ? { resourcelinks: viewResourcelinks(model) }
            : {}),
    }
}

const ROUTES: Routes = {
    'GET /': viewFullState,
    ...capabilityRoutes,
    ...clipSensorRoutes,
    ...configRoutes,
    ...groupRoutes,
    ...lightRoutes,
    ...lightSearchRoutes,
    ...resourcelinkRoutes,
    ...ruleRoutes,
    ...sceneRoutes,
    ...scheduleRoutes,
    ...sensorRoutes,
}

/** A request's JSON, or the text itself where it is no JSON. */
export function parseBody(text: string | null): unknown {
    if (!text) return null
    const [error, body] = attempt((): unknown => JSON.parse(text))
    return error ? text : body
}

function findHandler(method: string, segments: string[]): Routes[string] {
    const address = `/${segments.join('/')}`
    const shape = segments
        .map((part, index) => (index % 2 ? ':id' : part))
        .join('/')
    const handler =
        ROUTES[`${method} ${address}`] ?? ROUTES[`${method} /${shape}`]
    if (handler) return handler
    const exists = Object.keys(ROUTES).some((key) => key.endsWith(` /${shape}`))
    throw new Refusal(exists ? 4 : 3, address)
}

function withoutPercentSigns(body: Body): Body {
    return mapValues(body, (value) =>
        isString(value) ? value.replaceAll('%', '') : value,
    )
}

function route(model: Model, request: ApiRequest): unknown {
    const { method, path, source } = request
    const body = request.body ?? {}
    const [, username, ...segments] = path.split('/').filter(Boolean)
    const address = `/${segments.join('/')}`
    if (!isBody(body)) throw new Refusal(2, address)
    if (username === undefined) {
        if (method !== 'POST') throw new Refusal(4, address)
        return pair(model, body)
    }
    if (!model.users.has(username)) {
        const wantsConfig = path === '/api/config' || address === '/config'
        if (method === 'GET' && wantsConfig) return model.identity
        throw new Refusal(1, address)
    }
    const [, id = '', , innerId = ''] = segments
    const handler = findHandler(method, segments)
    return handler({
        model,
        username,
        source,
        address,
        id,
        innerId,
        body: withoutPercentSigns(body),
    })
}

/** Carries out a request under `/api`, and gives the JSON of its reply. */
export function serve(model: Model, request: ApiRequest): unknown {
    try {
        return route(model, request)
    } catch (error) {
        if (error instanceof Refusal) return [error.entry]
        throw error
    }
}
