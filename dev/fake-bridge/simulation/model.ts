import type {
    Look,
    WireCondition,
    WireConfig,
    WireGroup,
    WireIdentity,
    WireLight,
    WireResourcelink,
    WireRule,
    WireScene,
    WireSchedule,
    WireSensor,
    WireUser,
} from '../wire'
import type { V2Home } from '../v2/home'
import type { EventQueue } from './eventQueue'
import type { FirmwareState } from './firmware'
import type { SimulatedLight } from './light'
import type { Limits } from './limits'

/** The credential of another app, which owns the initial scenes and rules. */
export const OTHER_APP = 'other-app'.padEnd(40, '0')

/** Ways in which some bridges differ from the documented behaviour. */
export interface Quirks {
    /** A new schedule is disabled by default, and a fired one-off stays enabled. */
    diyHueSchedules?: boolean
    /** Reading a scene drops a `transitiontime` of 4 or 0, or adds a missing 4. */
    sceneTransitions?: 'dropsDefault' | 'addsDefault'
    /** The radio sends a new scene to all its lights before any later light command. */
    queuesWholeScenes?: boolean
    /** An `owner` reads as an opaque id, not as the credential. */
    opaqueOwners?: boolean
    /** In API v2, a light has `effects` but no `effects_v2`. */
    oldEffects?: boolean
    /** Which way a schedule's random offset goes. No source tells; by default it delays. */
    randomOffsets?: 'later' | 'earlier' | 'either'
}

export type RequestSource = 'request' | 'schedule' | 'rule'

export interface ApiRequest {
    method: string
    /** Starts with `/api`. */
    path: string
    body: unknown
    source: RequestSource
}

export interface LoggedLightChange {
    /** On the injected clock, without the bridge's skew. */
    at: number
    lightId: string
    /** Where the light is heading, if the change is a fade. */
    state: Look
    /** 400 where the command names no transition, and 0 for a wall switch. */
    transitionMs: number
    source: RequestSource | 'wall'
}

/** Its times are on the injected clock. */
interface RuleEngineState {
    /** When each attribute last changed, by address. */
    changedAt: Map<string, number>
    /** When the latest delay of each `ddx` condition ends. */
    delayEnds: WeakMap<WireCondition, number>
    /**
     * Set while a rule's actions run: how often each rule has fired in this
     * chain of rules that trigger one another.
     */
    chain: Map<WireRule, number> | null
}

export interface Model {
    /** On the injected clock, which times delays. For the date, see `bridgeTime`. */
    now: number
    /** How far the bridge's own clock is ahead of the injected one. */
    clockSkewMs: number
    /** A resource's events have its address as their key, such as `/rules/3`. */
    events: EventQueue
    limits: Limits
    quirks: Quirks
    /** By credential, for the `opaqueOwners` quirk. */
    opaqueOwnerIds: Map<string, string>
    identity: WireIdentity
    capturedConfig: Partial<WireConfig>
    timeZone: string
    linkButtonUntil: number
    users: Map<string, WireUser>
    lights: Map<string, SimulatedLight>
    groups: Map<string, WireGroup>
    scenes: Map<string, WireScene>
    schedules: Map<string, WireSchedule>
    rules: Map<string, WireRule>
    sensors: Map<string, WireSensor>
    resourcelinks: Map<string, WireResourcelink>
    v2: V2Home
    firmware: FirmwareState
    restartCount: number
    ruleEngine: RuleEngineState
    /** A counter for new credentials and scene ids, which are never reused. */
    serialNumber: number
    location: { lat?: string; long?: string }
    radioFreeAt: { light: number; group: number }
    /** In order of `at`, which is when a scene's next message is due. */
    unsentScenes: { at: number; lightCount: number }[]
    lightChanges: LoggedLightChange[]
    deliveries: LoggedLightChange[]
    search: {
        lastscan: string
        foundIds: string[]
        waiting: { light: WireLight; serial?: string }[]
    }
    sensorSearch: {
        lastscan: string
        foundIds: string[]
        waiting: WireSensor[]
    }
    /** Carries out a request with no network in between, and returns the reply. */
    perform: (request: ApiRequest) => unknown
}

/** The time by the bridge's own clock, which may be wrong and may jump. */
export function bridgeTime(model: Model): number {
    return model.now + model.clockSkewMs
}

/** Does everything that fell due up to `now`, each at its own time. */
export function catchUp(model: Model, now: number): void {
    let due = model.events.takeDue(now)
    while (due) {
        model.now = due.at
        due.run()
        due = model.events.takeDue(now)
    }
    model.now = now
}

/** 72 for `1.72.0`. */
export function minorVersionOf(apiversion: string): number {
    return Number(apiversion.split('.')[1])
}

/** Whether the bridge speaks API 1.`minor` or later. */
export function hasApi(model: Model, minor: number): boolean {
    return minorVersionOf(model.identity.apiversion) >= minor
}

export function lightOf(model: Model, id: string): SimulatedLight {
    const light = model.lights.get(id)
    if (!light) throw new Error(`The fake bridge has no light ${id}.`)
    return light
}

export function lowestFreeId(resources: Map<string, unknown>): string {
    let id = 1
    while (resources.has(String(id))) id += 1
    return String(id)
}
