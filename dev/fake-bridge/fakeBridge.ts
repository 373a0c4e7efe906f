import type { Clock } from '../../src/services/clock'
import { realClock } from '../stand-ins/clocks'
import {
    createAccessoryControls,
    type AccessoryControls,
} from './accessoryControls'
import { viewConfig } from './api/config'
import { viewGroups } from './api/groups'
import { viewLights } from './api/lights'
import { viewResourcelinks } from './api/resourcelinks'
import { viewRules } from './api/rules'
import { viewScenes } from './api/sceneViews'
import { viewSchedules } from './api/schedules'
import { viewSensors } from './api/sensors'
import { cloneJson } from './cloneJson'
import { createControls, type Controls } from './controls'
import { createModel, type ModelOptions } from './createModel'
import { demoHome } from './homes'
import { createNetwork, type Generation, type Network } from './network'
import { shownAt } from './simulation/light'
import {
    catchUp,
    hasApi,
    lightOf,
    type LoggedLightChange,
    type Model,
} from './simulation/model'
import { createEventStreams, type StreamControls } from './v2/eventStreams'
import type { V2Home } from './v2/home'
import { serveV2 } from './v2/router'
import type { FakeHome, Look, WireConfig } from './wire'

export interface FakeBridgeOptions extends ModelOptions {
    home?: FakeHome
    clock?: Clock
    generation?: Generation
    /** By default, a bridge has it from API 1.48 on. */
    hasV2?: boolean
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
    v2: () => V2Home
}

export interface FakeBridge
    extends Network, Controls, AccessoryControls, Views {
    id: string
    streams: StreamControls
}

function createViews(current: () => Model): Views {
    return {
        light: (id) => {
            const model = current()
            return cloneJson(shownAt(lightOf(model, id), model.now))
        },
        deliveries: () => [...current().deliveries],
        lightChanges: () => [...current().lightChanges],
        lights: () => cloneJson(viewLights(current())),
        groups: () => cloneJson(viewGroups(current())),
        scenes: () => cloneJson(viewScenes(current())),
        schedules: () => cloneJson(viewSchedules(current())),
        rules: () => cloneJson(viewRules(current())),
        sensors: () => cloneJson(viewSensors(current())),
        resourcelinks: () => cloneJson(viewResourcelinks(current())),
        config: () => cloneJson(viewConfig(current())),
        v2: () => cloneJson(current().v2),
    }
}

/** A bridge that catches up with its clock whenever it is asked. Only an open stream keeps a timer. */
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
    const forChange = (): Model => {
        streams.noteChange()
        return current()
    }
    const modelFor = (method: string): Model =>
        method === 'GET' ? current() : forChange()

    const { hasV2 = hasApi(model, 48) } = options
    const network: Network = createNetwork(
        clock,
        { generation, hasV2 },
        {
            callV1: ({ method, path, body }) =>
                modelFor(method).perform({
                    method,
                    path,
                    body,
                    source: 'request',
                }),
            callV2: (request) =>
                serveV2(modelFor(request.method), request, streams.open),
            isRestarting: () => clock.now() < current().firmware.restartsUntil,
            closeStreams: () => {
                streams.close()
            },
        },
    )
    const streams = createEventStreams(clock, current, network.switches)

    // Not a spread: the network goes on updating its own `peakInFlight`.
    return Object.assign(
        network,
        { ...createControls(forChange), ...createAccessoryControls(forChange) },
        createViews(current),
        {
            id: model.identity.bridgeid,
            streams,
        },
    )
}
