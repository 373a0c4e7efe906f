import type { Services } from '../../src/services/services'
import { lookUpBridge, pairBridge } from '../../src/store/connection/pairing'
import { saveNow } from '../../src/store/persistence/savedData'
import { syncBridge } from '../../src/store/placements/sync'
import {
    createFakeBridge,
    type FakeBridge,
    type FakeBridgeOptions,
} from '../fake-bridge/fakeBridge'
import type { DevClock } from '../stand-ins/clocks'
import { createFakePhone, type FakePhone } from '../stand-ins/phone'
import { inProcessDevice } from './devices'
import { createFakeNet, type FakeNet } from './fakeNet'
import { runApp, type RunningApp } from './runningApp'

export const BRIDGE_HOST = '192.0.2.20'

export interface WorldOptions extends Omit<FakeBridgeOptions, 'clock'> {
    /** Handed to the app in place of the usual stand-ins. */
    services?: Partial<Services>
}

/** A home with a bridge, and a phone on which the app can be started and ended. */
export interface World<Clock extends DevClock = DevClock> {
    clock: Clock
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
}

export function createWorld<Clock extends DevClock>(
    clock: Clock,
    options: WorldOptions = {},
): World<Clock> {
    const bridge = createFakeBridge({ ...options, clock })
    const phone = createFakePhone(clock)
    const net = createFakeNet(phone.network, clock)
    net.wifi.set(BRIDGE_HOST, inProcessDevice(bridge, clock))

    let uuidCount = 0
    let app: RunningApp | null = null

    // Counted, so that a seeded run is the same each time.
    function newUuid(): string {
        uuidCount += 1
        return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`
    }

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
            newUuid,
            Picker: () => null,
            ...options.services,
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
        await started.dispatch(syncBridge())
        await started.dispatch(saveNow())
        return started
    }

    async function closeApp(): Promise<void> {
        phone.lifecycle.setForeground(false)
        await clock.delay(0)
        killApp()
    }

    return { clock, bridge, phone, net, start, launch, pair, closeApp, killApp }
}

/** Goes through pairing, with the link button of the bridge that is at this host. */
export async function pairAt(
    host: string,
    app: RunningApp,
    bridge: FakeBridge,
): Promise<void> {
    const found = await app.dispatch(lookUpBridge({ host, port: null }))
    bridge.pressLinkButton()
    await app.dispatch(pairBridge(found, new AbortController().signal))
}
