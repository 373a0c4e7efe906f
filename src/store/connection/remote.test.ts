import { inProcessDevice } from '../../../dev/world/devices'
import type { World } from '../../../dev/world/world'
import { SECOND } from '../../domain/time'
import {
    aStrangerAt,
    forwardPorts,
    REMOTE_ADDRESS,
    REMOTE_HOST,
    requestsSeenBy,
} from '../../test/connection'
import { aPairedWorld } from '../../test/world'
import { saveRemote, testRemote } from './remote'

const verdict = () => testRemote(REMOTE_ADDRESS)

function forwardOnlyPort80({ net, bridge, clock }: World) {
    const device = inProcessDevice(bridge, clock)
    net.internet.set(REMOTE_HOST, (request) =>
        request.url.startsWith('https:')
            ? Promise.resolve({ outcome: 'timeout' })
            : device(request),
    )
}

describe('the test of a remote host', () => {
    it('prefers HTTPS where both ports are forwarded', async () => {
        const world = await aPairedWorld({ generation: 'both' })
        forwardPorts(world)

        expect(await world.app.dispatch(verdict())).toBe('working')
    })

    it('tells when nothing answers', async () => {
        const { app } = await aPairedWorld()

        expect(await app.dispatch(verdict())).toBe('noAnswer')
    })

    it('tells a router’s own page from a bridge', async () => {
        const { app, net } = await aPairedWorld()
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
            const world = await aPairedWorld()
            const stranger = aStrangerAt(world, REMOTE_HOST, { generation })

            expect(await world.app.dispatch(verdict())).toBe('otherBridge')
            expect(requestsSeenBy(stranger)).toEqual(['GET /api/config'])
        },
    )

    it('does not take our id under another certificate for our bridge', async () => {
        const world = await aPairedWorld()
        aStrangerAt(world, REMOTE_HOST, { bridgeId: world.bridge.id })

        expect(await world.app.dispatch(verdict())).toBe('otherBridge')
    })

    it('tells when only port 80 leads to our bridge', async () => {
        const world = await aPairedWorld({ generation: 'both' })
        forwardOnlyPort80(world)

        expect(await world.app.dispatch(verdict())).toBe('plainOnly')
    })

    it('tells when HTTPS answers for a bridge that has no pin yet', async () => {
        const world = await aPairedWorld({ generation: 'httpOnly' })
        forwardPorts(world)
        world.bridge.switches.generation = 'httpBlocked'

        expect(await world.app.dispatch(verdict())).toBe('needsPin')
    })
})

it.each([
    { plain: true, status: 'remote' },
    { plain: false, status: 'offline' },
])(
    'is $status behind port 80 when consent is $plain',
    async ({ plain, status }) => {
        const world = await aPairedWorld({ generation: 'both' })
        forwardOnlyPort80(world)
        await world.app.dispatch(saveRemote({ address: REMOTE_ADDRESS, plain }))

        world.phone.network.join('other')
        await world.clock.delay(10 * SECOND)

        expect(world.app.state().status).toBe(status)
    },
)
