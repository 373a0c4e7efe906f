import { render, screen } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { serveFakeBridge } from '../../dev/fake-bridge/server'
import { TypedPicker } from '../../dev/stand-ins/TypedPicker'
import { loopbackDevice } from '../../dev/world/devices'
import { createRunningClock } from '../../dev/world/runningClock'
import { BRIDGE_HOST, createWorld } from '../../dev/world/world'
import { RuntimeProvider } from '../context/RuntimeProvider'
import { MINUTE } from '../domain/time'
import { TEST_START, type TestWorldOptions } from './world'

const cleanUps: (() => Promise<void>)[] = []

// The app answers sockets and timers of its own accord, as on a phone, so React
// must not expect every update to come from a test's own step.
beforeEach(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})

afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0)) await cleanUp()
})

/** A fake bridge on real sockets, and a phone on which the app has never run. */
export async function aFreshInstall({
    now = TEST_START,
    ...options
}: TestWorldOptions = {}) {
    const services = { Picker: TypedPicker, ...options.services }
    const world = createWorld(createRunningClock(Date.parse(now)), {
        ...options,
        services,
    })
    const server = await serveFakeBridge(world.bridge, {})
    const device = loopbackDevice(server.port)
    // The bridge shares this process, so on a busy machine a long render would read as its timeout.
    world.net.wifi.set(BRIDGE_HOST, (request) =>
        device(
            world.bridge.switches.unreachable
                ? request
                : { ...request, timeoutMs: MINUTE },
        ),
    )
    cleanUps.push(async () => {
        world.killApp()
        await server.close()
    })

    /** Starts the app afresh, with its screens, from what is stored. */
    async function openApp(path = '/') {
        const app = world.start('background')
        await world.clock.delay(0)
        await render(
            <RuntimeProvider runtime={app.runtime}>
                <ExpoRoot
                    context={getMockContext('./src/app')}
                    location={path}
                />
            </RuntimeProvider>,
        )
        // Only now: the first render loads every module, which can outlast a request's timeout.
        world.phone.lifecycle.setForeground(true)
        return app
    }

    async function quitApp() {
        await screen.unmount()
        await world.closeApp()
    }

    return { ...world, server, openApp, quitApp }
}

/** The same, paired. `app` runs with no screens, for a test to store what it needs before `openApp`. */
export async function aPairedInstall(options?: TestWorldOptions) {
    const world = await aFreshInstall(options)
    return { ...world, app: await world.pair() }
}
