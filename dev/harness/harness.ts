import type { Clock } from '../../src/services/clock'
import type { Services } from '../../src/services/services'
import { saveNow } from '../../src/store/core/persistence/savedData'
import { changeBridge } from '../../src/store/features/bridgeChange/changeBridge'
import {
    lookUpBridge,
    pairBridge,
} from '../../src/store/features/pairing/pairing'
import {
    createFakeBridge,
    type FakeBridge,
    type FakeBridgeOptions,
} from '../fake-bridge/fakeBridge'
import { createFakePhone, type FakePhone } from '../stand-ins/phone'
import { inProcessDevice } from './devices'
import { createFakeNet, type FakeNet } from './fakeNet'
import { runApp, waitForSync, type RunningApp } from './runningApp'

export const BRIDGE_HOST = '192.0.2.20'

export interface HarnessOptions extends Omit<FakeBridgeOptions, 'clock'> {
    /** Handed to the app in place of the usual stand-ins. */
    services?: Partial<Services>
}

/** A home with a bridge, and a phone on which the app can be started and ended. */
export interface Harness<C extends Clock = Clock> {
    clock: C
    bridge: FakeBridge
    phone: FakePhone
    net: FakeNet
    /** Starts the app, ending any earlier run. In the background, it is as when a widget or the geofence starts it. */
    start: (where?: 'foreground' | 'background') => RunningApp
    /** Starts the app in front, and waits for its saved data. */
    launch: () => Promise<RunningApp>
    /** Launches the app, pairs it, and waits until it has read the bridge. */
    pair: () => Promise<RunningApp>
    /** The owner leaves the app, and later the system ends it. */
    closeApp: () => Promise<void>
    killApp: () => void
    /** Another phone in the same home, with the app not yet started. */
    addPhone: () => Harness<C>
}

export function createHarness<C extends Clock>(
    clock: C,
    options: HarnessOptions = {},
): Harness<C> {
    const bridge = createFakeBridge({ ...options, clock })
    let uuidCount = 0

    // Counted, so that a seeded run is the same each time.
    function newUuid(): string {
        uuidCount += 1
        return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`
    }

    return addPhone(clock, bridge, { newUuid, ...options.services })
}

function addPhone<C extends Clock>(
    clock: C,
    bridge: FakeBridge,
    services: Partial<Services> & Pick<Services, 'newUuid'>,
): Harness<C> {
    const phone = createFakePhone(clock)
    const net = createFakeNet(phone.network, clock)
    net.wifi.set(BRIDGE_HOST, inProcessDevice(bridge, clock))
    let app: RunningApp | null = null

    function killApp(): void {
        app?.kill()
        app = null
    }

    function start(where = 'foreground'): RunningApp {
        killApp()
        phone.lifecycle.setForeground(where === 'foreground')
        const { transport, discovery } = net
        app = runApp({
            ...phone,
            transport,
            discovery,
            Picker: () => null,
            ...services,
        })
        return app
    }

    async function launch(): Promise<RunningApp> {
        const started = start()
        await clock.delay(0)
        return started
    }

    async function pair(): Promise<RunningApp> {
        const started = await launch()
        await pairAt(BRIDGE_HOST, started, bridge)
        await started.dispatch(waitForSync)
        // Lets the event stream open.
        await clock.delay(0)
        await started.dispatch(saveNow())
        return started
    }

    async function closeApp(): Promise<void> {
        phone.lifecycle.setForeground(false)
        await clock.delay(0)
        killApp()
    }

    return {
        clock,
        bridge,
        phone,
        net,
        start,
        launch,
        pair,
        closeApp,
        killApp,
        addPhone: () => addPhone(clock, bridge, services),
    }
}

/** Goes through pairing, with the link button of the bridge that is at this host. */
export async function pairAt(
    host: string,
    app: RunningApp,
    bridge: FakeBridge,
): Promise<void> {
    const found = await app.dispatch(lookUpBridge({ host, port: null }))
    bridge.pressLinkButton()
    const preview = await app.dispatch(
        pairBridge(found, new AbortController().signal),
    )
    if (preview) await app.dispatch(changeBridge(preview))
}
