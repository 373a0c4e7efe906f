import { moveToZone } from '../simulation/clockChanges'
import {
    canInstall,
    checkForUpdate,
    install,
    viewUpdates,
} from '../simulation/firmware'
import { bridgeTime, hasApi, type Model } from '../simulation/model'
import { stamp, wallTimeAt } from '../simulation/wallClock'
import type { WireConfig } from '../wire'
import { TIME_ZONES } from './capabilities'
import { flag, must, nested, oneOf, readEdit, readOnly, text } from './checks'
import type { Entry } from './replies'
import type { Call, Routes } from './route'

const UPDATES_SINCE = 20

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
        ...(hasApi(model, UPDATES_SINCE) && { swupdate2: viewUpdates(model) }),
    }
}

function edit(call: Call): Entry[] {
    const { accepted, reply } = readEdit<WireConfig>(call, {
        name: text(4, 16),
        timezone: oneOf(...TIME_ZONES),
        bridgeid: readOnly,
        localtime: readOnly,
        linkbutton: readOnly,
        ...(hasApi(call.model, UPDATES_SINCE) && {
            swupdate2: nested({
                checkforupdate: flag,
                install: must(
                    (value) => value === true && canInstall(call.model),
                ),
            }),
        }),
    })
    if (accepted.name) call.model.identity.name = accepted.name
    if (accepted.timezone) moveToZone(call.model, accepted.timezone)
    if (accepted.swupdate2?.checkforupdate) checkForUpdate(call.model)
    if (accepted.swupdate2?.install) install(call.model)
    return reply
}

export const configRoutes: Routes = {
    'GET /config': ({ model }) => viewConfig(model),
    'PUT /config': edit,
}
