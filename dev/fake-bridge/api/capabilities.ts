import type { Body } from '../wire'
import { hasApi, type Model } from '../simulation/model'
import { Refusal } from './replies'
import type { Call, Routes } from './route'
import { countRuleItems } from './rules'
import { countLightstates } from './scenes'

/** Applies to ZLL and to ZGP sensors separately. */
const MOST_RADIO_SENSORS = 64
/** The only names that the bridge accepts. */
export const TIME_ZONES = [
    ...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC']),
]

interface Space {
    available: number
    total: number
}

function space(total: number, used: number): Space {
    return { available: Math.max(0, total - used), total }
}

function sensorSpace({ limits, sensors }: Model): Body {
    const overall = space(limits.sensors, sensors.size)
    const spaceFor = (typePrefix: string): Space => {
        const used = [...sensors.values()].filter(({ type }) =>
            type.startsWith(typePrefix),
        )
        const { available, total } = space(
            Math.min(MOST_RADIO_SENSORS, overall.total),
            used.length,
        )
        return { available: Math.min(available, overall.available), total }
    }
    return {
        ...overall,
        clip: overall,
        zll: spaceFor('ZLL'),
        zgp: spaceFor('ZGP'),
    }
}

function viewCapabilities({ model, address }: Call): Body {
    if (!hasApi(model, 15)) throw new Refusal(3, address)
    const { limits } = model
    return {
        lights: space(limits.lights, model.lights.size),
        sensors: sensorSpace(model),
        groups: space(limits.groups, model.groups.size),
        scenes: {
            ...space(limits.scenes, model.scenes.size),
            lightstates: space(limits.lightstates, countLightstates(model)),
        },
        schedules: space(limits.schedules, model.schedules.size),
        rules: {
            ...space(limits.rules, model.rules.size),
            conditions: space(
                limits.conditions,
                countRuleItems(model, 'conditions'),
            ),
            actions: space(limits.actions, countRuleItems(model, 'actions')),
        },
        resourcelinks: space(limits.resourcelinks, model.resourcelinks.size),
        timezones: { values: TIME_ZONES },
    }
}

export const capabilityRoutes: Routes = {
    'GET /capabilities': viewCapabilities,
}
