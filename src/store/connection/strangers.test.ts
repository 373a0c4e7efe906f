import { inProcessDevice } from '../../../dev/world/devices'
import { BRIDGE_HOST } from '../../../dev/world/world'
import { HOUR, SECOND } from '../../domain/time'
import {
    aStrangerAt,
    REMOTE_HOST,
    requestsSeenBy,
    setUpRemote,
} from '../../test/connection'
import { aPairedWorld } from '../../test/world'
import { switchLights } from '../lights/commands'

const WHO_ARE_YOU = ['GET /api/config']
const allOff = () => switchLights('all', false)

describe.each([
    { over: 'HTTPS', generation: 'both', plain: false },
    { over: 'HTTP', generation: 'httpOnly', plain: true },
] as const)('paired over $over, a stranger', ({ generation, plain }) => {
    it('on hotel Wi-Fi is only asked who it is', async () => {
        const world = await aPairedWorld({ generation })

        const stranger = aStrangerAt(world, BRIDGE_HOST)
        world.phone.network.join('wifi')

        await expect(world.app.dispatch(allOff())).rejects.toThrow('offline')
        expect(requestsSeenBy(stranger)).toEqual(WHO_ARE_YOU)
    })

    it('on a Wi-Fi that was joined unnoticed in the background is only asked who it is', async () => {
        const world = await aPairedWorld({ generation })
        world.phone.lifecycle.setForeground(false)
        await world.clock.delay(HOUR)

        const stranger = aStrangerAt(world, BRIDGE_HOST)

        await expect(world.app.dispatch(allOff())).rejects.toThrow('offline')
        expect(requestsSeenBy(stranger)).toEqual(WHO_ARE_YOU)
    })

    it('behind a stale host name is only asked who it is', async () => {
        const world = await aPairedWorld({ generation })
        await setUpRemote(world, { plain })
        world.phone.network.join('other')
        await world.clock.delay(5 * SECOND)
        expect(world.app.state().status).toBe('remote')

        const stranger = aStrangerAt(world, REMOTE_HOST)
        await world.clock.delay(30 * SECOND)

        expect(requestsSeenBy(stranger)).toEqual(WHO_ARE_YOU)
    })

    it('gains nothing from an answer that our bridge gave on the network before', async () => {
        const world = await aPairedWorld({ generation })
        world.bridge.switches.slow = true
        await world.launch()
        await world.clock.delay(SECOND)

        const stranger = aStrangerAt(world, BRIDGE_HOST)
        world.phone.network.join('wifi')
        await world.clock.delay(10 * SECOND)

        expect(requestsSeenBy(stranger)).toEqual(WHO_ARE_YOU)
    })

    it('gains nothing from an answer that waited while the app was suspended', async () => {
        const world = await aPairedWorld({ generation })
        const { app, bridge, clock, net, phone } = world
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

        const stranger = aStrangerAt(world, BRIDGE_HOST)
        await tap

        await expect(app.dispatch(allOff())).rejects.toThrow('offline')
        expect(requestsSeenBy(stranger)).toEqual(WHO_ARE_YOU)
    })
})

it('asks an impostor that knows our bridge id only who it is', async () => {
    const world = await aPairedWorld()

    const impostor = aStrangerAt(world, BRIDGE_HOST, {
        bridgeId: world.bridge.id,
    })
    await world.clock.delay(30 * SECOND)

    expect(requestsSeenBy(impostor)).toEqual(WHO_ARE_YOU)
})

it.each([BRIDGE_HOST, REMOTE_HOST])(
    'never falls back to HTTP when port 443 of %s closes',
    async (host) => {
        const world = await aPairedWorld({ generation: 'both' })
        await setUpRemote(world)
        world.net.wifi.clear()
        world.net.internet.clear()

        const impostor = aStrangerAt(world, host, {
            bridgeId: world.bridge.id,
            generation: 'httpOnly',
        })
        await world.clock.delay(30 * SECOND)

        expect(world.app.state().status).toBe('offline')
        expect(impostor.requests).toEqual([])
    },
)

it('leaves the remote host alone with neither a pin nor consent to HTTP', async () => {
    const world = await aPairedWorld({ generation: 'httpOnly' })
    await setUpRemote(world, { plain: false })
    const impostor = aStrangerAt(world, REMOTE_HOST, {
        bridgeId: world.bridge.id,
    })

    world.phone.network.join('other')
    await world.clock.delay(30 * SECOND)

    expect(impostor.requests).toEqual([])
})
