import { noop, range } from 'es-toolkit'
import { inProcessDevice } from '../../../../dev/harness/devices'
import { BRIDGE_HOST, type Harness } from '../../../../dev/harness/harness'
import {
    MAX_CONCURRENT_PROBES,
    type SearchOptions,
} from '../../../bridge/connection/search'
import { MINUTE, SECOND } from '../../../domain/time/time'
import { aStrangerAt, requestsSeenBy } from '../../../test/connection'
import { aPairedHarness, aHarness } from '../../../test/harness'
import { findMyBridge } from './findMyBridge'
import { searchForBridges } from './pairing'
import { requireBridge } from '../../core/connection/selectors'

const SILENT_HOST_COUNT = 253

const hostAt = (last: number) => `192.0.2.${String(last)}`

/** A /24 that is silent but for our bridge, which is tried first. */
async function aSubnet() {
    const harness = aHarness()
    const { net, clock } = harness
    const probed: string[] = []
    for (const host of range(1, 255).map(hostAt)) {
        if (host === BRIDGE_HOST) continue
        net.wifi.set(host, async ({ timeoutMs }) => {
            probed.push(host)
            await clock.delay(timeoutMs)
            return { outcome: 'timeout' }
        })
    }
    const app = await harness.launch()
    const controller = new AbortController()
    const { signal } = controller
    const search = (options: Partial<SearchOptions> = {}) =>
        app.dispatch(searchForBridges({ signal, onFound: noop, ...options }))
    return { ...harness, probed, controller, search }
}

function moveBridge({ net, bridge, clock }: Harness, certificate?: string) {
    net.wifi.delete(BRIDGE_HOST)
    net.wifi.set(hostAt(37), inProcessDevice(bridge, clock, certificate))
    bridge.switches.latencyMs = 20
}

describe('the search', () => {
    it('lists a bridge without waiting for the silent addresses', async () => {
        const { clock, search } = await aSubnet()
        const found: string[] = []

        void search({ onFound: ({ address }) => found.push(address.host) })
        await clock.delay(100)

        expect(found).toEqual([BRIDGE_HOST])
    })

    it('has a bounded number of probes in flight', async () => {
        const { clock, probed, search } = await aSubnet()

        void search()
        await clock.delay(100)

        expect(probed).toHaveLength(MAX_CONCURRENT_PROBES)
    })

    it('tries each address once', async () => {
        const { probed, search } = await aSubnet()
        const onProgress = jest.fn()

        await search({ onProgress })

        expect(probed).toHaveLength(SILENT_HOST_COUNT)
    })

    it('ends at full progress', async () => {
        const { search } = await aSubnet()
        const onProgress = jest.fn()

        await search({ onProgress })

        expect(onProgress).toHaveBeenLastCalledWith(1)
    })

    it('starts no probe after a cancel', async () => {
        const { clock, probed, controller, search } = await aSubnet()
        const searching = search()
        await clock.delay(100)

        controller.abort()
        await searching

        expect(probed).toHaveLength(MAX_CONCURRENT_PROBES)
    })

    it('sends nothing when it is cancelled before its first probe', async () => {
        const { probed, controller, search } = await aSubnet()
        const searching = search()

        controller.abort()
        await searching

        expect(probed).toEqual([])
    })
})

describe('"Find my bridge"', () => {
    it.each(['httpBlocked', 'httpOnly'] as const)(
        'follows a bridge (%s) from .20 to .37, past another at .21',
        async (generation) => {
            const harness = await aPairedHarness({ generation })
            const { app, clock } = harness
            const neighbour = aStrangerAt(harness, hostAt(21), { generation })
            moveBridge(harness)
            await clock.delay(10 * SECOND)

            expect(await app.dispatch(findMyBridge())).toBe('found')
            await clock.delay(5 * SECOND)

            expect(app.state().status).toBe('local')
            expect(requestsSeenBy(neighbour)).toEqual(['GET /api/config'])
        },
    )

    it('stores the new address at once', async () => {
        const harness = await aPairedHarness()
        moveBridge(harness)

        await harness.app.dispatch(findMyBridge())
        const app = await harness.launch()

        expect(requireBridge(app.state()).address.host).toBe(hostAt(37))
    })

    it('ignores a quicker impostor that knows our bridge id', async () => {
        const harness = await aPairedHarness()
        aStrangerAt(harness, hostAt(21), { bridgeId: harness.bridge.id })
        moveBridge(harness)

        await harness.app.dispatch(findMyBridge())

        expect(requireBridge(harness.app.state()).address.host).toBe(hostAt(37))
    })

    it('reports our id under a new certificate, and does not follow it', async () => {
        const harness = await aPairedHarness()
        moveBridge(harness, 'renewed')

        expect(await harness.app.dispatch(findMyBridge())).toBe(
            'newCertificate',
        )
        expect(requireBridge(harness.app.state()).address.host).toBe(
            BRIDGE_HOST,
        )
    })

    it('finds nothing among other people’s bridges', async () => {
        const harness = await aPairedHarness()
        aStrangerAt(harness, BRIDGE_HOST)

        expect(await harness.app.dispatch(findMyBridge())).toBe('notFound')
    })

    it('never runs unasked', async () => {
        const harness = await aPairedHarness()
        const neighbour = aStrangerAt(harness, hostAt(21))

        moveBridge(harness)
        await harness.clock.delay(5 * MINUTE)

        expect(neighbour.requests).toEqual([])
    })
})
