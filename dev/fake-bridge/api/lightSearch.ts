import { bridgeTime, type Model } from '../simulation/model'
import { stamp } from '../simulation/wallClock'
import type { Body } from '../wire'
import { isList, readCreation, type Check, type Checks } from './checks'
import { addLight } from './membership'
import { Refusal, type Entry } from './replies'
import type { Call, Routes } from './route'

const FIRST_FINDS_MS = 10_000
const SEARCH_MS = 40_000
const MOST_SERIALS = 10

const validSerials: Check = (serials) => {
    if (!isList(serials)) return 7
    if (serials.length > MOST_SERIALS) return 11
    const isSerial = (it: unknown): boolean =>
        typeof it === 'string' && /^[\dA-F]{6}$/i.test(it)
    return serials.every(isSerial) ? null : 7
}

function addFoundLights(model: Model, serials: string[]): void {
    const { search, lights, limits } = model
    const answering = search.waiting.filter(
        ({ serial }) => !serial || serials.includes(serial.toUpperCase()),
    )
    const found = answering.slice(0, limits.lights - lights.size)
    for (const { light } of found) {
        search.foundIds.push(addLight(model, light))
    }
    search.waiting = search.waiting.filter((it) => !found.includes(it))
}

function startSearch(call: Call): Entry[] {
    const { model, address } = call
    const checks: Checks<{ deviceid: string[] }> = { deviceid: validSerials }
    const { deviceid = [] } = readCreation(call, checks, [])
    if (model.lights.size >= model.limits.lights)
        throw new Refusal(203, address)
    const serials = deviceid.map((serial) => serial.toUpperCase())

    model.search.lastscan = 'active'
    model.search.foundIds = []
    model.events.cancel('search')
    model.events.add(model.now + FIRST_FINDS_MS, 'search', () => {
        addFoundLights(model, serials)
    })
    model.events.add(model.now + SEARCH_MS, 'search', () => {
        addFoundLights(model, serials)
        model.search.lastscan = stamp(bridgeTime(model))
    })
    return [{ success: { [address]: 'Searching for new devices' } }]
}

function viewNewLights({ model }: Call): Body {
    const finds: Body = { lastscan: model.search.lastscan }
    for (const id of model.search.foundIds) {
        const light = model.lights.get(id)
        if (light) finds[id] = { name: light.info.name }
    }
    return finds
}

export const lightSearchRoutes: Routes = {
    'POST /lights': startSearch,
    'GET /lights/new': viewNewLights,
}
