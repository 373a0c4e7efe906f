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
import { force, shownAt, type Lamp } from './world/lamp'
import { catchUp, OTHER_APP, type LampChange, type Model } from './world/model'
import { alterLamp, restartRadio } from './world/radio'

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
    /** A wall switch or a power cut. An unreachable lamp is dark. */
    setLamp: (id: string, state: Partial<WireLightState>) => void
    /** With a serial, only a search for that serial finds the lamp. */
    addNewLamp: (lamp: WireLight, serial?: string) => void
}

/** Copies, as of now. */
interface Views {
    /** What the lamp physically shows, where `lights` gives the prediction. */
    lamp: (id: string) => Look
    lampChanges: () => LampChange[]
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

function lampOf(model: Model, id: string): Lamp {
    const lamp = model.lamps.get(id)
    if (!lamp) throw new Error(`The fake bridge has no light ${id}.`)
    return lamp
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
        setLamp: (id, state) => {
            const model = current()
            const lamp = lampOf(model, id)
            alterLamp(model, id, () => {
                force(lamp, state)
            })
        },
        addNewLamp: (lamp, serial) => {
            current().search.waiting.push({ light: cloneDeep(lamp), serial })
        },
    }
}

function createViews(current: () => Model): Views {
    return {
        lamp: (id) => {
            const model = current()
            return cloneDeep(shownAt(lampOf(model, id), model.now))
        },
        lampChanges: () => [...current().lampChanges],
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
