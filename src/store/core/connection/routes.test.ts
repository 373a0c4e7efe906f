import { inProcessDevice } from '../../../../dev/harness/devices'
import { BRIDGE_HOST } from '../../../../dev/harness/harness'
import { lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import { sentCommands } from '../../../test/commands'
import {
    aStrangerAt,
    recordStatuses,
    REMOTE_HOST,
    setUpRemote,
} from '../../../test/connection'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { saveRemote } from '../../features/remoteAccess/remote'
import { switchLights } from '../lights/commands'
import { selectIsReadOnly } from './selectors'

async function aHarnessWithRemote() {
    const harness = await aPairedHarness()
    await setUpRemote(harness)
    await harness.clock.delay(SECOND)
    return harness
}

describe('on Wi-Fi', () => {
    it('leaves the remote host alone while the bridge answers at home', async () => {
        const { net, clock, launch } = await aHarnessWithRemote()
        const router = jest.fn()
        net.internet.set(REMOTE_HOST, router)

        const app = await launch()
        await clock.delay(30 * SECOND)

        expect(app.state().status).toBe('local')
        expect(router).not.toHaveBeenCalled()
    })

    it('turns to the remote host after 2 seconds', async () => {
        const { net, clock, launch } = await aHarnessWithRemote()
        net.wifi.clear()
        const app = await launch()

        await clock.delay(2 * SECOND - 1)
        expect(app.state().status).toBe('connecting')
        await clock.delay(2)
        expect(app.state().status).toBe('remote')
    })

    it('is Offline after 8 seconds more', async () => {
        const { bridge, clock, launch } = await aHarnessWithRemote()
        bridge.switches.unreachable = true
        const app = await launch()

        await clock.delay((2 + 8) * SECOND - 1)
        expect(app.state().status).toBe('connecting')
        await clock.delay(2)
        expect(app.state().status).toBe('offline')
    })

    it('takes the next route after a wrong certificate', async () => {
        const harness = await aHarnessWithRemote()
        const statuses = recordStatuses(harness.app)

        aStrangerAt(harness, BRIDGE_HOST, { bridgeId: harness.bridge.id })
        await harness.clock.delay(30 * SECOND)

        expect(statuses).toEqual(['local', 'remote'])
    })

    it('comes back to Local by itself', async () => {
        const { app, bridge, net, clock } = await aHarnessWithRemote()
        const statuses = recordStatuses(app)
        net.wifi.clear()
        await clock.delay(20 * SECOND)

        net.wifi.set(BRIDGE_HOST, inProcessDevice(bridge, clock))
        await clock.delay(15 * SECOND)

        expect(statuses).toEqual(['local', 'remote', 'local'])
    })
})

describe('off Wi-Fi', () => {
    it('does not wait for the local address', async () => {
        const { app, phone, clock } = await aHarnessWithRemote()

        phone.network.join('other')
        await clock.delay(100)

        expect(app.state().status).toBe('remote')
    })

    it('moves to Local when a slower VPN answers too', async () => {
        const { bridge, net, phone, clock, start } = await aHarnessWithRemote()
        const device = inProcessDevice(bridge, clock)
        net.internet.set(BRIDGE_HOST, (request) =>
            clock.delay(300).then(() => device(request)),
        )
        phone.network.join('other')

        const statuses = recordStatuses(start())
        await clock.delay(SECOND)

        expect(statuses).toEqual(['connecting', 'remote', 'local'])
    })

    it('sends a tap once, by the remote host, right after Wi-Fi drops', async () => {
        const { app, bridge, phone } = await aHarnessWithRemote()

        phone.network.join('other')
        await app.dispatch(switchLights(lightTarget(FLOOR_LAMP), false))

        expect(sentCommands(bridge)).toHaveLength(1)
    })

    it('is Local as soon as home Wi-Fi is back', async () => {
        const { app, phone, clock } = await aHarnessWithRemote()
        phone.network.join('other')
        await clock.delay(3 * SECOND)

        phone.network.join('wifi')
        await clock.delay(100)

        expect(app.state().status).toBe('local')
    })

    it('uses the port of the remote host', async () => {
        const { app, bridge, net, phone, clock } = await aPairedHarness()
        const device = inProcessDevice(bridge, clock)
        net.internet.set(REMOTE_HOST, (request) =>
            new URL(request.url).port === '8443'
                ? device(request)
                : Promise.resolve({ outcome: 'refused' }),
        )
        phone.network.join('other')

        const address = { host: REMOTE_HOST, port: 8443 }
        await app.dispatch(saveRemote({ address, plain: false }))
        await clock.delay(5 * SECOND)

        expect(app.state().status).toBe('remote')
    })

    it('stops using a remote host that is removed', async () => {
        const { app, phone, clock } = await aHarnessWithRemote()
        phone.network.join('other')
        await clock.delay(3 * SECOND)

        await app.dispatch(saveRemote(null))
        await clock.delay(3 * SECOND)

        expect(app.state().status).toBe('offline')
    })
})

describe('Offline', () => {
    it('is read-only', async () => {
        const { phone, clock, launch } = await aPairedHarness()
        phone.network.join('none')

        const later = await launch()
        await clock.delay(SECOND)

        expect(selectIsReadOnly(later.state())).toBe(true)
    })

    it('shows the last known lights', async () => {
        const { app, phone, clock, launch } = await aPairedHarness()
        const { lights } = app.state().cache
        phone.network.join('none')

        const later = await launch()
        await clock.delay(SECOND)

        expect(later.state().cache.lights).toEqual(lights)
    })

    it('ends by itself', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        const statuses = recordStatuses(app)

        bridge.switches.unreachable = true
        await clock.delay(20 * SECOND)
        bridge.switches.unreachable = false
        await clock.delay(5 * SECOND)

        expect(statuses).toEqual(['local', 'offline', 'local'])
    })

    it('does not follow from one lost reply', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        const statuses = recordStatuses(app)

        bridge.failNext('lostReply')
        await clock.delay(20 * SECOND)

        expect(statuses).toEqual(['local'])
    })
})
