import type {
    Look,
    WireConfig,
    WireGroup,
    WireIdentity,
    WireLight,
    WireRule,
    WireScene,
    WireSchedule,
    WireSensor,
    WireUser,
} from '../wire'
import type { Agenda } from './agenda'
import type { SimulatedLight } from './light'

/** The credential of the home's other app, which owns what a home starts with. */
export const OTHER_APP = 'other-app'.padEnd(40, '0')

export interface Limits {
    lights: number
    groups: number
    scenes: number
    lightstates: number
    schedules: number
    rules: number
}

export interface LoggedLightChange {
    /** On the injected clock, without the bridge's skew. */
    at: number
    lightId: string
    /** Where the light is heading, if the change is a fade. */
    state: Look
}

export interface Model {
    /** By the bridge's own clock. */
    now: number
    clockSkewMs: number
    agenda: Agenda
    limits: Limits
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
    /** Numbers credentials and scene ids, which are never reused. */
    serialNumber: number
    location: { lat?: string; long?: string }
    radioFreeAt: { light: number; group: number }
    lightChanges: LoggedLightChange[]
    search: {
        lastscan: string
        foundIds: string[]
        waiting: { light: WireLight; serial?: string }[]
    }
    /** Makes a request from inside, as a schedule or a rule does. */
    perform: (method: string, path: string, body: unknown) => unknown
}

/** Does everything that fell due up to `now`, each at its own time. */
export function catchUp(model: Model, now: number): void {
    let due = model.agenda.takeDue(now)
    while (due) {
        model.now = due.at
        due.run()
        due = model.agenda.takeDue(now)
    }
    model.now = now
}

/** Whether the bridge speaks API 1.`minor` or later. */
export function hasApi(model: Model, minor: number): boolean {
    return Number(model.identity.apiversion.split('.')[1]) >= minor
}

export function lowestFreeId(resources: Map<string, unknown>): string {
    let id = 1
    while (resources.has(String(id))) id += 1
    return String(id)
}
