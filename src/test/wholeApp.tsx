import { act, render, screen } from '@testing-library/react-native'
import { ExpoRoot, router } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { createHarness, type Harness } from '../../dev/harness/harness'
import {
    createRunningClock,
    type RunningClock,
} from '../../dev/harness/runningClock'
import { TypedPicker } from '../../dev/stand-ins/TypedPicker'
import { RuntimeProvider } from '../context/RuntimeProvider'
import { TEST_START, type TestHarnessOptions } from './harness'

// The router loads this for a toolbar that the app does not have.
jest.mock('@expo/ui/jetpack-compose', () => ({}))

const harnesses: Harness<RunningClock>[] = []

// While a test only waits, its clock gains this much at each tick. Work delays the ticks,
// so a busy machine does not run into the app's timeouts any sooner.
const TICK_MS = 5
const GAIN_MS = 25
let ticker: ReturnType<typeof setInterval> | undefined

// The bridge and timers update the app at any time, as on a phone, so React must not expect
// `act` around updates.
beforeEach(() => {
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})

beforeEach(() => {
    ticker = setInterval(() => {
        for (const { clock } of harnesses) clock.skip(GAIN_MS)
    }, TICK_MS)
})

afterEach(() => {
    clearInterval(ticker)
    for (const harness of harnesses.splice(0)) {
        harness.killApp()
        harness.clock.stop()
    }
})

/** A fake bridge, and a phone on which the app has never run. */
export function aFreshInstall({
    now = TEST_START,
    ...options
}: TestHarnessOptions = {}) {
    const services = { Picker: TypedPicker, ...options.services }
    const harness = createHarness(createRunningClock(Date.parse(now)), {
        ...options,
        services,
    })
    harnesses.push(harness)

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
        // Only now: the first render loads many modules, which can outlast a request's timeout.
        harness.phone.lifecycle.setForeground(true)
        return app
    }

    async function quitApp() {
        await screen.unmount()
        await harness.closeApp()
    }

    return { ...harness, openApp, quitApp }
}

/** The same, paired. `app` runs with no screens, for a test to store what it needs before `openApp`. */
export async function aPairedInstall(options?: TestHarnessOptions) {
    const harness = aFreshInstall(options)
    return { ...harness, app: await harness.pair() }
}

/** Opens a screen above the present one, without the taps that lead there. */
export async function goTo(path: string) {
    await act(() => {
        router.push(path)
    })
}
