import { moveToZone } from '../simulation/clockChanges'
import { bridgeTime, type Model } from '../simulation/model'
import { stamp, wallTimeAt } from '../simulation/wallClock'
import type { WireConfig } from '../wire'
import { TIME_ZONES } from './capabilities'
import { oneOf, readEdit, readOnly, text } from './checks'
import type { Entry } from './replies'
import type { Call, Routes } from './route'

export function viewConfig(model: Model): WireConfig {
    const { timeZone } = model
    const time = bridgeTime(model)
    return {
        ...model.capturedConfig,
        ...model.identity,
        UTC: stamp(time),
        localtime:
            timeZone === 'none' ? 'none' : stamp(wallTimeAt(time, timeZone)),
        timezone: timeZone,
        linkbutton: model.now < model.linkButtonUntil,
        whitelist: Object.fromEntries(model.users),
    }
}

function edit(call: Call): Entry[] {
    const { accepted, reply } = readEdit<WireConfig>(call, {
        name: text(4, 16),
        timezone: oneOf(...TIME_ZONES),
        bridgeid: readOnly,
        localtime: readOnly,
        linkbutton: readOnly,
    })
    if (accepted.name) call.model.identity.name = accepted.name
    if (accepted.timezone) moveToZone(call.model, accepted.timezone)
    return reply
}

export const configRoutes: Routes = {
    'GET /config': ({ model }) => viewConfig(model),
    'PUT /config': edit,
}
