import { inProcessDevice } from '../../../../dev/harness/devices'
import { BRIDGE_HOST } from '../../../../dev/harness/harness'
import { HOUR, SECOND } from '../../../domain/time/time'
import {
    aStrangerAt,
    REMOTE_HOST,
    requestsSeenBy,
    setUpRemote,
} from '../../../test/connection'
import { aPairedHarness } from '../../../test/harness'
import { switchLights } from '../lights/commands'

const PROBE_ONLY = ['GET /api/config']
const allOff = () => switchLights('all', false)

describe.each([
    { over: 'HTTPS', generation: 'both', plain: false },
    { over: 'HTTP', generation: 'httpOnly', plain: true },
] as const)('paired over $over, a stranger', ({ generation, plain }) => {
    it('on hotel Wi-Fi is only asked who it is', async () => {
        const harness = await aPairedHarness({ generation })

        const stranger = aStrangerAt(harness, BRIDGE_HOST)
        harness.phone.network.join('wifi')

        await expect(harness.app.dispatch(allOff())).rejects.toThrow('offline')
        expect(requestsSeenBy(stranger)).toEqual(PROBE_ONLY)
    })

    it('on a Wi-Fi that was joined unnoticed in the background is only asked who it is', async () => {
        const harness = await aPairedHarness({ generation })
        harness.phone.lifecycle.setForeground(false)
        await harness.clock.delay(HOUR)

        const stranger = aStrangerAt(harness, BRIDGE_HOST)

        await expect(harness.app.dispatch(allOff())).rejects.toThrow('offline')
        expect(requestsSeenBy(stranger)).toEqual(PROBE_ONLY)
    })

    it('behind a stale host name is only asked who it is', async () => {
        const harness = await aPairedHarness({ generation })
        await setUpRemote(harness, { plain })
        harness.phone.network.join('other')
        await harness.clock.delay(5 * SECOND)
        expect(harness.app.state().status).toBe('remote')

        const stranger = aStrangerAt(harness, REMOTE_HOST)
        await harness.clock.delay(30 * SECOND)

        expect(requestsSeenBy(stranger)).toEqual(PROBE_ONLY)
    })

    it('gains nothing from an answer that our bridge gave on the network before', async () => {
        const harness = await aPairedHarness({ generation })
        harness.bridge.switches.slow = true
        await harness.launch()
        await harness.clock.delay(SECOND)

        const stranger = aStrangerAt(harness, BRIDGE_HOST)
        harness.phone.network.join('wifi')
        await harness.clock.delay(10 * SECOND)

        expect(requestsSeenBy(stranger)).toEqual(PROBE_ONLY)
    })

    it('gains nothing from an answer that waited while the app was suspended', async () => {
        const harness = await aPairedHarness({ generation })
        const { app, bridge, clock, net, phone } = harness
        phone.lifecycle.setForeground(false)
        await clock.delay(5 * SECOND)
        const device = inProcessDevice(bridge, clock)
        net.wifi.set(BRIDGE_HOST, async (request) => {
            const result = await device(request)
            await clock.delay(HOUR)
            return result
        })
        const tap = Promise.allSettled([app.dispatch(allOff())])
        await clock.delay(SECOND)

        const stranger = aStrangerAt(harness, BRIDGE_HOST)
        await tap

        await expect(app.dispatch(allOff())).rejects.toThrow('offline')
        expect(requestsSeenBy(stranger)).toEqual(PROBE_ONLY)
    })
})

it('asks an impostor that knows our bridge id only who it is', async () => {
    const harness = await aPairedHarness()

    const impostor = aStrangerAt(harness, BRIDGE_HOST, {
        bridgeId: harness.bridge.id,
    })
    await harness.clock.delay(30 * SECOND)

    expect(requestsSeenBy(impostor)).toEqual(PROBE_ONLY)
})

it.each([BRIDGE_HOST, REMOTE_HOST])(
    'never falls back to HTTP when port 443 of %s closes',
    async (host) => {
        const harness = await aPairedHarness({ generation: 'both' })
        await setUpRemote(harness)
        harness.net.wifi.clear()
        harness.net.internet.clear()

        const impostor = aStrangerAt(harness, host, {
            bridgeId: harness.bridge.id,
            generation: 'httpOnly',
        })
        await harness.clock.delay(30 * SECOND)

        expect(harness.app.state().status).toBe('offline')
        expect(impostor.requests).toEqual([])
    },
)

it('leaves the remote host alone with neither a pin nor consent to HTTP', async () => {
    const harness = await aPairedHarness({ generation: 'httpOnly' })
    await setUpRemote(harness, { plain: false })
    const impostor = aStrangerAt(harness, REMOTE_HOST, {
        bridgeId: harness.bridge.id,
    })

    harness.phone.network.join('other')
    await harness.clock.delay(30 * SECOND)

    expect(impostor.requests).toEqual([])
})
