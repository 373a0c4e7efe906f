import { once } from 'node:events'
import http from 'node:http'
import https from 'node:https'
import net from 'node:net'
import { text } from 'node:stream/consumers'
import { TLSSocket } from 'node:tls'
import { createCertificate } from './certificate'
import type { FakeBridge } from './fakeBridge'
import type { FakeReply } from './http'
import { answerPanel } from './panel/panel'

const TLS_HANDSHAKE = 0x16
const BAD_REQUEST =
    'HTTP/1.1 400 Bad Request\r\nConnection: close\r\nContent-Length: 0\r\n\r\n'
const CORS = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
    'Access-Control-Allow-Headers': '*',
    'Access-Control-Max-Age': '3600',
}

export interface ServerOptions {
    port?: number
    host?: string
}

export interface FakeBridgeServer {
    port: number
    /** SHA-256 of the present certificate, as lower-case hex. */
    fingerprint: () => string
    replaceCertificate: () => Promise<void>
    close: () => Promise<void>
}

async function respond(
    bridge: FakeBridge,
    incoming: http.IncomingMessage,
    response: http.ServerResponse,
): Promise<void> {
    const { method = 'GET', url = '/', socket, headers } = incoming
    // The browser preview cannot use the certificate, and says so in this header.
    const claimsTls = headers['x-forwarded-proto'] === 'https'
    const lacksTls = claimsTls && bridge.switches.generation === 'httpOnly'
    if (method === 'OPTIONS' || lacksTls) {
        response.writeHead(204, CORS).end()
        return
    }
    const request = {
        method,
        path: url,
        body: (await text(incoming)) || null,
        secure: socket instanceof TLSSocket || claimsTls,
        headers,
        host: headers.host,
    }
    const answer =
        answerPanel(bridge, request) ?? (await bridge.answer(request))
    if (answer === 'reset') {
        socket.destroy()
    } else if (answer !== 'silence') {
        await write(answer, response)
    }
}

async function write(
    reply: FakeReply,
    response: http.ServerResponse,
): Promise<void> {
    if (response.closed) return

    const closing = new AbortController()
    response.on('close', () => {
        closing.abort()
    })
    response.writeHead(reply.status, { ...CORS, ...reply.headers })
    await reply.stream?.({
        onText: (piece) => response.write(piece),
        signal: closing.signal,
    })
    response.end(reply.body)
}

/** Serves HTTP and HTTPS on one port, told apart by a connection's first byte. */
export async function serveFakeBridge(
    bridge: FakeBridge,
    { port = 0, host = '127.0.0.1' }: ServerOptions = {},
): Promise<FakeBridgeServer> {
    let certificate = await createCertificate(bridge.id)
    const onRequest: http.RequestListener = (incoming, response) => {
        respond(bridge, incoming, response).catch((error: unknown) => {
            response.writeHead(500, CORS).end(String(error))
        })
    }
    const plain = http.createServer(onRequest)
    const secure = https.createServer(certificate, onRequest)

    function handOver(socket: net.Socket): void {
        const head = socket.read() as Buffer | null
        if (!head) return
        socket.unshift(head)
        const { unreachable, generation } = bridge.switches
        if (head[0] !== TLS_HANDSHAKE) plain.emit('connection', socket)
        else if (unreachable) socket.resume()
        else if (generation === 'httpOnly') socket.resume().end(BAD_REQUEST)
        else secure.emit('connection', socket)
    }

    const sockets = new Set<net.Socket>()
    const dropConnections = (): void => {
        for (const socket of sockets) socket.destroy()
    }
    const listener = net.createServer({ noDelay: true }, (socket) => {
        sockets.add(socket)
        socket.on('close', () => sockets.delete(socket))
        socket.on('error', () => socket.destroy())
        socket.once('readable', () => {
            handOver(socket)
        })
    })
    await once(listener.listen(port, host), 'listening')

    return {
        port: (listener.address() as net.AddressInfo).port,
        fingerprint: () => certificate.fingerprint,
        replaceCertificate: async () => {
            certificate = await createCertificate(bridge.id)
            secure.setSecureContext(certificate)
            dropConnections()
        },
        close: async () => {
            dropConnections()
            await once(listener.close(), 'close')
        },
    }
}
