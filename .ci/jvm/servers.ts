import { once } from 'node:events'
import net from 'node:net'
import { after } from 'node:test'
import tls from 'node:tls'
import { createCertificate } from '../../dev/fake-bridge/certificate'
import {
    createFakeBridge,
    type FakeBridge,
} from '../../dev/fake-bridge/fakeBridge'
import {
    serveFakeBridge,
    type FakeBridgeServer,
} from '../../dev/fake-bridge/server'
import type {
    TransportRequest,
    TransportResult,
} from '../../src/services/transport'
import { startJvmTransport } from './driver'

type Send = (
    path: string,
    request?: Partial<TransportRequest>,
) => Promise<TransportResult>

interface Senders {
    https: Send
    http: Send
}

interface ServedBridge extends Senders {
    bridge: FakeBridge
    server: FakeBridgeServer
    /** `/api/<credential>` */
    api: string
}

export const jvm = startJvmTransport()
const servers: { close: () => unknown }[] = []

after(() => {
    jvm.stop()
    for (const server of servers) server.close()
})

function sendersFor(port: number, pin: string | null): Senders {
    const over =
        (scheme: keyof Senders): Send =>
        (path, request) =>
            jvm.request({
                url: `${scheme}://127.0.0.1:${String(port)}${path}`,
                method: 'GET',
                body: null,
                timeoutMs: 20_000,
                pin: scheme === 'https' ? pin : null,
                ...request,
            })
    return { https: over('https'), http: over('http') }
}

/** A new fake bridge that speaks both schemes. `https` pins its first certificate. */
export async function aBridge(): Promise<ServedBridge> {
    const bridge = createFakeBridge({ generation: 'both' })
    const server = await serveFakeBridge(bridge)
    servers.push(server)
    return {
        bridge,
        server,
        api: `/api/${bridge.addUser()}`,
        ...sendersFor(server.port, server.fingerprint()),
    }
}

/** Something other than a bridge, which does this with the first bytes that it gets. */
export async function aDevice(
    respond: (socket: net.Socket) => void,
): Promise<Senders> {
    const server = net.createServer((socket) => {
        socket.on('error', () => socket.destroy())
        socket.once('data', () => {
            respond(socket)
        })
    })
    await once(server.listen(0, '127.0.0.1'), 'listening')
    servers.push(server)
    return sendersFor((server.address() as net.AddressInfo).port, null)
}

/** Like `aDevice`, but behind a certificate. */
export async function aTlsDevice(
    respond: (socket: net.Socket) => void,
): Promise<{ port: number; pin: string }> {
    const certificate = await createCertificate('device')
    const server = tls.createServer(certificate, (socket) => {
        socket.setNoDelay().on('error', () => socket.destroy())
        socket.once('data', () => {
            respond(socket)
        })
    })
    await once(server.listen(0, '127.0.0.1'), 'listening')
    servers.push(server)
    const { port } = server.address() as net.AddressInfo
    return { port, pin: certificate.fingerprint }
}
