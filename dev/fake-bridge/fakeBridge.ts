import { cloneDeep } from 'es-toolkit'
import type { Clock } from '../../src/services/clock'
import { realClock } from '../stand-ins/clocks'
import { viewConfig } from './api/config'
import { viewGroups } from './api/groups'
import { viewLights } from './api/lights'
import { viewResourcelinks } from './api/resourcelinks'
import { viewRules } from './api/rules'
import { viewScenes } from './api/sceneViews'
import { viewSchedules } from './api/schedules'
import { viewSensors } from './api/sensors'
import { createControls, type Controls } from './controls'
import { createModel, type ModelOptions } from './createModel'
import { demoHome } from './homes'
import { createNetwork, type Generation, type Network } from './network'
import { shownAt } from './simulation/light'
import {
    catchUp,
    lightOf,
    type LoggedLightChange,
    type Model,
} from './simulation/model'
import type { FakeHome, Look, WireConfig } from './wire'

export interface FakeBridgeOptions extends ModelOptions {
    home?: FakeHome
    clock?: Clock
    generation?: Generation
}

/** Snapshots of the bridge's present state. */
interface Views {
    /** What the light physically shows, where `lights` gives the prediction. */
    light: (id: string) => Look
    /** Every command that reached a light, also where it changed nothing. */
    deliveries: () => LoggedLightChange[]
    /** The deliveries that changed how a light looks. */
    lightChanges: () => LoggedLightChange[]
    lights: () => FakeHome['lights']
    groups: () => FakeHome['groups']
    scenes: () => FakeHome['scenes']
    schedules: () => FakeHome['schedules']
    rules: () => FakeHome['rules']
    sensors: () => FakeHome['sensors']
    resourcelinks: () => FakeHome['resourcelinks']
    config: () => WireConfig
}

export interface FakeBridge extends Network, Controls, Views {
    id: string
}

function createViews(current: () => Model): Views {
    return {
        light: (id) => {
            const model = current()
            return cloneDeep(shownAt(lightOf(model, id), model.now))
        },
        deliveries: () => [...current().deliveries],
        lightChanges: () => [...current().lightChanges],
        lights: () => cloneDeep(viewLights(current())),
        groups: () => cloneDeep(viewGroups(current())),
        scenes: () => cloneDeep(viewScenes(current())),
        schedules: () => cloneDeep(viewSchedules(current())),
        rules: () => cloneDeep(viewRules(current())),
        sensors: () => cloneDeep(viewSensors(current())),
        resourcelinks: () => cloneDeep(viewResourcelinks(current())),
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
        catchUp(model, clock.now())
        return model
    }
    const network = createNetwork(clock, generation, ({ method, path, body }) =>
        current().perform({ method, path, body, source: 'request' }),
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
