import {
    createFakeBridge,
    type FakeBridge,
} from '../../../../dev/fake-bridge/fakeBridge'
import type { Generation } from '../../../../dev/fake-bridge/network'
import { createRunningClock } from '../../../../dev/harness/runningClock'
import { BRIDGE_HOST, createHarness } from '../../../../dev/harness/harness'
import { sentCommands } from '../../../test/commands'
import { requestsSeenBy, STRANGER_ID } from '../../../test/connection'
import { isCommand, TEST_START } from '../../../test/harness'
import { switchLights } from '../lights/commands'
import { syncBridge } from '../../sync/syncBridge'
import { selectBridge } from './selectors'
import { serveOnSockets } from '../../../test/sockets'

const cleanUps: (() => void)[] = []
const allOff = () => switchLights('all', false)

afterEach(() => {
    for (const cleanUp of cleanUps.splice(0)) cleanUp()
})

async function aHomeOnSockets(generation: Generation) {
    const clock = createRunningClock(Date.parse(TEST_START))
    const harness = createHarness(clock, { generation })
    cleanUps.push(harness.killApp, clock.stop)

    async function serveAtOurAddress(bridge: FakeBridge) {
        const { server, device } = await serveOnSockets(bridge)
        harness.net.wifi.set(BRIDGE_HOST, device)
        return server
    }

    const server = await serveAtOurAddress(harness.bridge)
    const app = await harness.pair()
    await app.dispatch(syncBridge())
    return { ...harness, app, server, serveAtOurAddress }
}

it('pins the certificate that the bridge shows at pairing', async () => {
    const { app, server } = await aHomeOnSockets('httpBlocked')

    expect(selectBridge(app.state())?.pin).toBe(server.fingerprint())
})

it('leaves no credential in the log of an HTTPS impostor with our bridge id', async () => {
    const { app, bridge, serveAtOurAddress } = await aHomeOnSockets('both')
    const impostor = createFakeBridge({
        bridgeId: bridge.id,
        generation: 'both',
    })

    await serveAtOurAddress(impostor)

    await expect(app.dispatch(allOff())).rejects.toThrow('notPaired')
    expect(requestsSeenBy(impostor)).toEqual(['GET /api/config'])
})

it('leaves no credential in the log of an HTTP stranger on another Wi-Fi', async () => {
    const { app, phone, serveAtOurAddress } = await aHomeOnSockets('httpOnly')
    const stranger = createFakeBridge({
        bridgeId: STRANGER_ID,
        generation: 'httpOnly',
    })

    phone.network.join('none')
    await serveAtOurAddress(stranger)
    phone.network.join('wifi')

    await expect(app.dispatch(allOff())).rejects.toThrow('offline')
    expect(requestsSeenBy(stranger)).toEqual(['GET /api/config'])
})

it('takes a redirect as a refusal', async () => {
    const { app, bridge } = await aHomeOnSockets('both')

    bridge.failNext('redirect', isCommand)

    await expect(app.dispatch(allOff())).rejects.toThrow('refused')
    expect(sentCommands(bridge)).toHaveLength(1)
})
