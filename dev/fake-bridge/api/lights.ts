import { mapValues, omit } from 'es-toolkit'
import type { ById, StateChange, WireLight, WireStartup } from '../wire'
import type { SimulatedLight } from '../simulation/light'
import { needsLightOn } from '../simulation/lightState'
import type { Model } from '../simulation/model'
import {
    isBody,
    nested,
    oneOf,
    readEdit,
    readOnly,
    type Check,
    type Checks,
} from './checks'
import { send, stateChecksFor } from './commands'
import { removeLight } from './membership'
import { distinctName, validName } from './names'
import { deleted, type Entry } from './replies'
import { find, viewAll, type Call, type Routes } from './route'

const refusedWhileOff: Check = () => 201

function viewLight({ info: light, cached }: SimulatedLight): WireLight {
    return { ...light, state: cached.state }
}

export function viewLights(model: Model): ById<WireLight> {
    return viewAll(model.lights, viewLight)
}

function setState(call: Call): Entry[] {
    const { info: light, cached } = find(call.model.lights, call)
    const lit =
        typeof call.body.on === 'boolean' ? call.body.on : cached.state.on
    const checks: Checks<StateChange> = mapValues(
        stateChecksFor(light),
        (check, attribute) =>
            !lit && needsLightOn(attribute) ? refusedWhileOff : check,
    )
    const { accepted, reply } = readEdit(call, checks)
    send(call, 'light', [[call.id, accepted]])
    return reply
}

function rename(call: Call): Entry[] {
    const { info: light } = find(call.model.lights, call)
    const checks = { name: validName, type: readOnly, uniqueid: readOnly }
    const { accepted, reply } = readEdit<WireLight>(call, checks)
    if (accepted.name === undefined) return reply
    const lights = Array.from(call.model.lights.values(), (light) => light.info)
    light.name = distinctName(
        accepted.name,
        lights.filter((other) => other !== light),
    )
    const renamed = { success: { [`${call.address}/name`]: light.name } }
    return reply.map((entry) => (entry.error ? entry : renamed))
}

function validStartup(light: WireLight): Check {
    const validParts = nested({
        mode: oneOf('safety', 'powerfail', 'lastonstate', 'custom'),
        customsettings: nested(omit(stateChecksFor(light), ['bri_inc'])),
    })
    return (startup) => {
        if (!light.config?.startup) return 6
        return isBody(startup) && !('mode' in startup) ? 5 : validParts(startup)
    }
}

function configure(call: Call): Entry[] {
    const { info: light } = find(call.model.lights, call)
    const { accepted, reply } = readEdit<{ startup: WireStartup }>(call, {
        startup: validStartup(light),
    })
    if (accepted.startup) {
        const startup = { ...accepted.startup, configured: true }
        light.config = { ...light.config, startup }
    }
    return reply
}

function remove(call: Call): Entry[] {
    find(call.model.lights, call)
    removeLight(call.model, call.id)
    return deleted(call.address)
}

export const lightRoutes: Routes = {
    'GET /lights': ({ model }) => viewLights(model),
    'GET /lights/:id': (call) => viewLight(find(call.model.lights, call)),
    'PUT /lights/:id': rename,
    'PUT /lights/:id/state': setState,
    'PUT /lights/:id/config': configure,
    'DELETE /lights/:id': remove,
}
