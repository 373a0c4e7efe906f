import type { Body } from '../wire'
import { hasApi } from '../simulation/model'
import { Refusal } from './replies'
import type { Call, Routes } from './route'
import { countLightstates } from './scenes'

const TIME_ZONES = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])]

function space(total: number, used: number): Body {
    return { available: Math.max(0, total - used), total }
}

function viewCapabilities({ model, address }: Call): Body {
    if (!hasApi(model, 15)) throw new Refusal(3, address)
    const { limits } = model
    return {
        lights: space(limits.lights, model.lights.size),
        groups: space(limits.groups, model.groups.size),
        scenes: {
            ...space(limits.scenes, model.scenes.size),
            lightstates: space(limits.lightstates, countLightstates(model)),
        },
        schedules: space(limits.schedules, model.schedules.size),
        rules: space(limits.rules, model.rules.size),
        timezones: { values: TIME_ZONES },
    }
}

export const capabilityRoutes: Routes = {
    'GET /capabilities': viewCapabilities,
}
