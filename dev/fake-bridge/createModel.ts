import { serve } from './api/router'
import { cloneJson } from './cloneJson'
import { EventQueue } from './simulation/eventQueue'
import { createLight } from './simulation/light'
import { limitsFor, type Limits } from './simulation/limits'
import {
    minorVersionOf,
    OTHER_APP,
    type Model,
    type Quirks,
} from './simulation/model'
import { planRules } from './simulation/ruleEngine'
import { planSchedule } from './simulation/scheduler'
import { isTimeZone, stamp } from './simulation/wallClock'
import type { FakeHome, WireIdentity } from './wire'

export interface ModelOptions {
    bridgeId?: string
    name?: string
    apiVersion?: string
    /** An IANA name, or 'none'. */
    timeZone?: string
    /** How far the bridge's clock is ahead. */
    clockSkewMs?: number
    limits?: Partial<Limits>
    quirks?: Quirks
}

function identityOf({ config }: FakeHome, options: ModelOptions): WireIdentity {
    const apiversion = options.apiVersion ?? config.apiversion ?? '1.72.0'
    const isRound = minorVersionOf(apiversion) <= 16
    return {
        name: options.name ?? config.name ?? 'Hue Bridge',
        bridgeid: options.bridgeId ?? config.bridgeid ?? '020000FFFE0A0B0C',
        modelid: config.modelid ?? (isRound ? 'BSB001' : 'BSB002'),
        apiversion,
        swversion: config.swversion ?? (isRound ? '01043155' : '1972004020'),
        datastoreversion: config.datastoreversion ?? '180',
        mac: config.mac ?? '02:00:00:0a:0b:0c',
        factorynew: false,
        replacesbridgeid: config.replacesbridgeid ?? null,
        starterkitid: '',
    }
}

export function createModel(
    original: FakeHome,
    options: ModelOptions,
    now: number,
): Model {
    const home = cloneJson(original)
    const { clockSkewMs = 0 } = options
    const timeZone = options.timeZone ?? home.config.timezone ?? 'Europe/Berlin'
    if (timeZone !== 'none' && !isTimeZone(timeZone)) {
        throw new Error(
            `"${timeZone}" is no time zone. Try Europe/Berlin or none.`,
        )
    }
    const otherApp = {
        name: 'Other app#tablet',
        'create date': stamp(now + clockSkewMs),
    }
    const identity = identityOf(home, options)
    const model: Model = {
        now,
        clockSkewMs,
        events: new EventQueue(),
        limits: {
            ...limitsFor(minorVersionOf(identity.apiversion)),
            ...options.limits,
        },
        quirks: options.quirks ?? {},
        opaqueOwnerIds: new Map(),
        identity,
        capturedConfig: home.config,
        timeZone,
        linkButtonUntil: -Infinity,
        users: new Map(
            Object.entries({ ...home.config.whitelist, [OTHER_APP]: otherApp }),
        ),
        lights: new Map(
            Object.entries(home.lights).map(([id, light]) => [
                id,
                createLight({ ...light }),
            ]),
        ),
        groups: new Map(Object.entries(home.groups)),
        scenes: new Map(Object.entries(home.scenes)),
        schedules: new Map(Object.entries(home.schedules)),
        rules: new Map(Object.entries(home.rules)),
        sensors: new Map(Object.entries(home.sensors)),
        resourcelinks: new Map(Object.entries(home.resourcelinks)),
        v2: {
            effects: {},
            gradients: {},
            palettes: {},
            smartScenes: {},
            behaviors: {},
            contacts: {},
            ...home.v2,
        },
        firmware: {
            offered: {},
            bridge: { state: 'noupdates' },
            isChecking: false,
            restartsUntil: -Infinity,
        },
        restartCount: 0,
        ruleEngine: {
            changedAt: new Map(),
            delayEnds: new WeakMap(),
            chain: null,
        },
        serialNumber: 0,
        location: {},
        radioFreeAt: { light: now, group: now },
        unsentScenes: [],
        lightChanges: [],
        deliveries: [],
        search: { lastscan: 'none', foundIds: [], waiting: [] },
        sensorSearch: { lastscan: 'none', foundIds: [], waiting: [] },
        perform: (request) => serve(model, cloneJson(request)),
    }
    for (const id of model.schedules.keys()) planSchedule(model, id)
    planRules(model)
    return model
}
