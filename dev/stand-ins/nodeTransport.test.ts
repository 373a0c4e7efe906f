import { once } from 'node:events'
import http from 'node:http'
import net from 'node:net'
import { text } from 'node:stream/consumers'
import tls from 'node:tls'
import type { TransportRequest } from '../../src/services/transport'
import { createCertificate } from '../fake-bridge/certificate'
import { createFakeBridge, type FakeBridge } from '../fake-bridge/fakeBridge'
import { serveFakeBridge, type FakeBridgeServer } from '../fake-bridge/server'
import { nodeRequest } from './nodeTransport'

const WRONG_PIN = '0'.repeat(64)

let bridge: FakeBridge
let server: FakeBridgeServer
let oddServer: net.Server | undefined

beforeEach(async () => {
    bridge = createFakeBridge({ generation: 'both' })
    server = await serveFakeBridge(bridge)
})

afterEach(async () => {
    oddServer?.close()
    await server.close()
})

function urlOf(scheme: string, path = '/api/config', port = server.port) {
    return `${scheme}://127.0.0.1:${String(port)}${path}`
}

function request(url: string, rest: Partial<TransportRequest> = {}) {
    const defaults = { body: null, pin: null, timeoutMs: 20_000 }
    return nodeRequest({ url, method: 'GET', ...defaults, ...rest })
}

async function listen(scheme: string, listener: net.Server) {
    oddServer = listener
    await once(listener.listen(0, '127.0.0.1'), 'listening')
    return urlOf(scheme, '/', (listener.address() as net.AddressInfo).port)
}

test('a reply over plain HTTP has no fingerprint', async () => {
    expect(await request(urlOf('http'))).toMatchObject({
        outcome: 'answered',
        status: 200,
        fingerprint: null,
    })
})

test('without a pin, the certificate seen is reported', async () => {
    expect(await request(urlOf('https'))).toHaveProperty(
        'fingerprint',
        server.fingerprint(),
    )
})

test('the pinned certificate is accepted time after time', async () => {
    const pin = server.fingerprint()
    await request(urlOf('https'), { pin })
    expect(await request(urlOf('https'), { pin })).toHaveProperty('status', 200)
})

test('text outside ASCII survives both ways', async () => {
    const url = urlOf('https', `/api/${bridge.addUser()}/lights/1`)
    const reply = await request(url, {
        method: 'PUT',
        body: '{"name":"Küche 💡"}',
        pin: server.fingerprint(),
    })
    expect(reply).toHaveProperty(
        'body',
        '[{"success":{"/lights/1/name":"Küche 💡"}}]',
    )
})

test('a server with another certificate gets no byte of the request', async () => {
    const listener = tls.createServer(await createCertificate('stranger'))
    const received = new Promise<string>((resolve) => {
        listener.on('secureConnection', (socket) => {
            resolve(text(socket))
        })
        listener.on('tlsClientError', () => {
            resolve('')
        })
    })
    const url = await listen('https', listener)
    expect(await request(url, { pin: WRONG_PIN })).toEqual({
        outcome: 'wrongCertificate',
    })
    expect(await received).toBe('')
})

test('a pinned request is never sent over plain HTTP', async () => {
    const reply = await request(urlOf('http'), { pin: server.fingerprint() })
    expect(reply).toEqual({ outcome: 'failed' })
    expect(bridge.requests).toEqual([])
})

test('a port that speaks only HTTP is told apart', async () => {
    bridge.switches.generation = 'httpOnly'
    expect(await request(urlOf('https'))).toEqual({ outcome: 'notTls' })
})

test('a redirect is not followed', async () => {
    bridge.failNext('redirect')
    expect(await request(urlOf('http'))).toHaveProperty('status', 301)
    expect(bridge.requests).toHaveLength(1)
})

describe.each(['http', 'https'])('over %s', (scheme) => {
    test('a closed port is refused', async () => {
        await server.close()
        expect(await request(urlOf(scheme))).toEqual({ outcome: 'refused' })
    })

    test('silence is a timeout', async () => {
        bridge.switches.unreachable = true
        const reply = await request(urlOf(scheme), { timeoutMs: 50 })
        expect(reply).toEqual({ outcome: 'timeout' })
    })

    test('a reset is a plain failure', async () => {
        bridge.failNext('reset')
        expect(await request(urlOf(scheme))).toEqual({ outcome: 'failed' })
    })
})

test('the timeout also covers a body that never ends', async () => {
    const stalling = http.createServer((_, response) => response.write('{'))
    const reply = await request(await listen('http', stalling), {
        timeoutMs: 200,
    })
    expect(reply).toEqual({ outcome: 'timeout' })
})

test('a connection that ends in mid-body is a failure', async () => {
    const cutting = net.createServer((socket) =>
        socket.resume().end('HTTP/1.1 200 OK\r\nContent-Length: 9\r\n\r\n{'),
    )
    expect(await request(await listen('http', cutting))).toEqual({
        outcome: 'failed',
    })
})

test('an oversized reply is a failure', async () => {
    const flooding = http.createServer((_, response) =>
        response.end('x'.repeat(5_000_000)),
    )
    expect(await request(await listen('http', flooding))).toEqual({
        outcome: 'failed',
    })
})

test('a malformed address fails without rejecting', async () => {
    expect(await request('no address')).toEqual({ outcome: 'failed' })
})
