import type { FakeBridge } from '../../dev/fake-bridge/fakeBridge'
import {
    serveFakeBridge,
    type FakeBridgeServer,
} from '../../dev/fake-bridge/server'
import { loopbackDevice, type Device } from '../../dev/harness/devices'
import { MINUTE } from '../domain/time/time'

const servers: FakeBridgeServer[] = []

afterEach(async () => {
    for (const server of servers.splice(0)) await server.close()
})

/** Serves a bridge on loopback until the test ends. `device` reaches it over real sockets. */
export async function serveOnSockets(bridge: FakeBridge) {
    const server = await serveFakeBridge(bridge)
    servers.push(server)

    // The bridge shares this process, so on a busy machine a long render would read as its timeout.
    const device: Device = (request) =>
        loopbackDevice(server.port)({ ...request, timeoutMs: MINUTE })
    return { server, device }
}
