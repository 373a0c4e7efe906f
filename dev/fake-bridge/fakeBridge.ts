import { cloneDeep } from 'es-toolkit'
import { realClock, type DevClock } from '../stand-ins/clocks'
import { viewConfig } from './api/config'
import { viewGroups } from './api/groups'
import { viewLights } from './api/lights'
import { addUser, pressLinkButton } from './api/pairing'
import { parseBody } from './api/router'
import { viewRules } from './api/rules'
import { viewScenes } from './api/scenes'
import { viewSchedules } from './api/schedules'
import { viewSensors } from './api/sensors'
import { createModel, type ModelOptions } from './createModel'
import { demoHome } from './homes'
import { createNetwork, type Generation, type Network } from './network'
import type {
    FakeHome,
    Look,
    WireConfig,
    WireLight,
    WireLightState,
} from './wire'
import { force, shownAt, type SimulatedLight } from './simulation/light'
import {
    catchUp,
    OTHER_APP,
    type LoggedLightChange,
    type Model,
} from './simulation/model'
import { alterLight, restartRadio } from './simulation/radio'

export interface FakeBridgeOptions extends ModelOptions {
    home?: FakeHome
    clock?: DevClock
    generation?: Generation
}

/** What people, and other apps, can do in the home. */
interface Controls {
    pressLinkButton: () => void
    addUser: () => string
    revoke: (username: string) => void
    /** Keeps the resources, and drops the commands that wait for the radio. */
    restart: () => void
    /** An unlogged request by another app. The path omits `/api/<username>`. */
    call: (method: string, path: string, body?: unknown) => unknown
    /** A wall switch or a power cut. An unreachable light is dark. */
    setLight: (id: string, state: Partial<WireLightState>) => void
    /** With a serial, only a search for that serial finds the light. */
    addNewLight: (light: WireLight, serial?: string) => void
}

/** Copies, as of now. */
interface Views {
    /** What the light physically shows, where `lights` gives the prediction. */
    light: (id: string) => Look
    lightChanges: () => LoggedLightChange[]
    lights: () => FakeHome['lights']
    groups: () => FakeHome['groups']
    scenes: () => FakeHome['scenes']
    schedules: () => FakeHome['schedules']
    rules: () => FakeHome['rules']
    sensors: () => FakeHome['sensors']
    config: () => WireConfig
}

export interface FakeBridge extends Network, Controls, Views {
    id: string
}

function lightOf(model: Model, id: string): SimulatedLight {
    const light = model.lights.get(id)
    if (!light) throw new Error(`The fake bridge has no light ${id}.`)
    return light
}

function createControls(current: () => Model): Controls {
    return {
        pressLinkButton: () => {
            pressLinkButton(current())
        },
        addUser: () => addUser(current(), 'Evenglow#test'),
        revoke: (username) => {
            current().users.delete(username)
        },
        restart: () => {
            const model = current()
            model.linkButtonUntil = -Infinity
            restartRadio(model)
        },
        call: (method, path, body = null) => {
            const sent = parseBody(JSON.stringify(body))
            return cloneDeep(
                current().perform(method, `/api/${OTHER_APP}${path}`, sent),
            )
        },
        setLight: (id, state) => {
            const model = current()
            const light = lightOf(model, id)
            alterLight(model, id, () => {
                force(light, state)
            })
        },
        addNewLight: (light, serial) => {
            current().search.waiting.push({ light: cloneDeep(light), serial })
        },
    }
}

function createViews(current: () => Model): Views {
    return {
        light: (id) => {
            const model = current()
            return cloneDeep(shownAt(lightOf(model, id), model.now))
        },
        lightChanges: () => [...current().lightChanges],
        lights: () => cloneDeep(viewLights(current())),
        groups: () => cloneDeep(viewGroups(current())),
        scenes: () => cloneDeep(viewScenes(current())),
        schedules: () => cloneDeep(viewSchedules(current())),
        rules: () => cloneDeep(viewRules(current())),
        sensors: () => cloneDeep(viewSensors(current())),
        config: () => cloneDeep(viewConfig(current())),
    }
}

/** A bridge with no timers: it catches up with its clock whenever it is asked. */
export function createFakeBridge(options: FakeBridgeOptions = {}): FakeBridge {
    const {
        home = demoHome(),
        clock = realClock,
        generation = 'httpBlocked',
    } = options
    const model = createModel(home, options, clock.now())
    const current = (): Model => {
        catchUp(model, clock.now() + model.clockSkewMs)
        return model
    }
    const network = createNetwork(clock, generation, ({ method, path, body }) =>
        current().perform(method, path, body),
    )
    // Not a spread: the network goes on updating its own `peakInFlight`.
    return Object.assign(
        network,
        createControls(current),
        createViews(current),
        {
            id: model.identity.bridgeid,
        },
    )
}
