import { render, screen } from '@testing-library/react-native'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { serveFakeBridge } from '../../dev/fake-bridge/server'
import { TypedPicker } from '../../dev/stand-ins/TypedPicker'
import { loopbackDevice } from '../../dev/harness/devices'
import { createRunningClock } from '../../dev/harness/runningClock'
import { BRIDGE_HOST, createHarness } from '../../dev/harness/harness'
import { RuntimeProvider } from '../context/RuntimeProvider'
import { MINUTE } from '../domain/time/time'
import { TEST_START, type TestHarnessOptions } from './harness'

const cleanUps: (() => Promise<void>)[] = []

// Sockets and timers update the app at any time, as on a phone, so React must not expect
// `act` around updates.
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
}: TestHarnessOptions = {}) {
    const services = { Picker: TypedPicker, ...options.services }
    const harness = createHarness(createRunningClock(Date.parse(now)), {
        ...options,
        services,
    })
    const server = await serveFakeBridge(harness.bridge, {})
    const device = loopbackDevice(server.port)
    // The bridge shares this process, so on a busy machine a long render would read as its timeout.
    harness.net.wifi.set(BRIDGE_HOST, (request) =>
        device(
            harness.bridge.switches.unreachable
                ? request
                : { ...request, timeoutMs: MINUTE },
        ),
    )
    cleanUps.push(async () => {
        harness.killApp()
        await server.close()
    })

    /** Starts the app afresh, with its screens, from what is stored. */
    async function openApp(path = '/') {
        const app = harness.start('background')
        await harness.clock.delay(0)
        await render(
            <RuntimeProvider runtime={app.runtime}>
                <ExpoRoot
                    context={getMockContext('./src/app')}
                    location={path}
                />
            </RuntimeProvider>,
        )
        // Only now: the first render loads every module, which can outlast a request's timeout.
        harness.phone.lifecycle.setForeground(true)
        return app
    }

    async function quitApp() {
        await screen.unmount()
        await harness.closeApp()
    }

    return { ...harness, server, openApp, quitApp }
}

/** The same, paired. `app` runs with no screens, for a test to store what it needs before `openApp`. */
export async function aPairedInstall(options?: TestHarnessOptions) {
    const harness = await aFreshInstall(options)
    return { ...harness, app: await harness.pair() }
}
