import { inProcessDevice } from '../../../../dev/harness/devices'
import { BRIDGE_HOST, type Harness } from '../../../../dev/harness/harness'
import { SECOND } from '../../../domain/time/time'
import {
    aStrangerAt,
    forwardPorts,
    keepFailing,
    REMOTE_ADDRESS,
    REMOTE_HOST,
    requestsSeenBy,
} from '../../../test/connection'
import { aPairedHarness } from '../../../test/harness'
import { saveRemote, testRemote } from './remote'

const verdict = () => testRemote(REMOTE_ADDRESS)

function forwardOnlyPort80({ net, bridge, clock }: Harness) {
    const device = inProcessDevice(bridge, clock)
    net.internet.set(REMOTE_HOST, (request) =>
        request.url.startsWith('https:')
            ? Promise.resolve({ outcome: 'timeout' })
            : device(request),
    )
}

describe('the test of a remote host', () => {
    it('prefers HTTPS where both ports are forwarded', async () => {
        const harness = await aPairedHarness({ generation: 'both' })
        forwardPorts(harness)

        expect(await harness.app.dispatch(verdict())).toBe('working')
    })

    it('reports when nothing answers', async () => {
        const { app } = await aPairedHarness()

        expect(await app.dispatch(verdict())).toBe('noAnswer')
    })

    it('tells a router’s own page from a bridge', async () => {
        const { app, net } = await aPairedHarness()
        net.internet.set(REMOTE_HOST, () =>
            Promise.resolve({
                outcome: 'answered',
                status: 200,
                body: '<h1>Sign in</h1>',
                fingerprint: null,
            }),
        )

        expect(await app.dispatch(verdict())).toBe('notABridge')
    })

    it.each(['httpOnly', 'httpBlocked'] as const)(
        'tells another bridge (%s) from ours, with no credential',
        async (generation) => {
            const harness = await aPairedHarness()
            const stranger = aStrangerAt(harness, REMOTE_HOST, { generation })

            expect(await harness.app.dispatch(verdict())).toBe('otherBridge')
            expect(requestsSeenBy(stranger)).toEqual(['GET /api/config'])
        },
    )

    it('reports our id under another certificate as a new certificate', async () => {
        const harness = await aPairedHarness()
        aStrangerAt(harness, REMOTE_HOST, { bridgeId: harness.bridge.id })

        expect(await harness.app.dispatch(verdict())).toBe('newCertificate')
    })

    it.each([
        BRIDGE_HOST,
        '127.0.0.1',
        'philips-hue',
        'hue.local',
        'hue.fritz.box.',
    ])('says that %s works only at home', async (host) => {
        const { app, net, bridge, clock } = await aPairedHarness()
        net.wifi.set(host, inProcessDevice(bridge, clock))

        expect(await app.dispatch(testRemote({ host, port: null }))).toBe(
            'privateAddress',
        )
    })

    it('does not offer port 80 because port 443 is busy', async () => {
        const harness = await aPairedHarness({ generation: 'both' })
        forwardPorts(harness)
        keepFailing(harness.bridge, 'http429', ({ secure }) => secure)

        expect(await harness.app.dispatch(verdict())).toBe('busy')
    })

    it('reports when only port 80 leads to our bridge', async () => {
        const harness = await aPairedHarness({ generation: 'both' })
        forwardOnlyPort80(harness)

        expect(await harness.app.dispatch(verdict())).toBe('plainOnly')
    })

    it('reports when HTTPS answers for a bridge that has no pin yet', async () => {
        const harness = await aPairedHarness({ generation: 'httpOnly' })
        forwardPorts(harness)
        harness.bridge.switches.generation = 'httpBlocked'

        expect(await harness.app.dispatch(verdict())).toBe('needsPin')
    })
})

it.each([
    { plain: true, status: 'remote' },
    { plain: false, status: 'offline' },
])(
    'is $status behind port 80 when consent is $plain',
    async ({ plain, status }) => {
        const harness = await aPairedHarness({ generation: 'both' })
        forwardOnlyPort80(harness)
        await harness.app.dispatch(
            saveRemote({ address: REMOTE_ADDRESS, plain }),
        )

        harness.phone.network.join('other')
        await harness.clock.delay(10 * SECOND)

        expect(harness.app.state().status).toBe(status)
    },
)
