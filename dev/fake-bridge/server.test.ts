import { X509Certificate } from 'node:crypto'
import type { HttpMethod } from '../../src/services/transport'
import { nodeRequest } from '../stand-ins/nodeTransport'
import { createCertificate } from './certificate'
import { startFakeBridge } from './start'

let running: Awaited<ReturnType<typeof startFakeBridge>>

beforeEach(async () => {
    running = await startFakeBridge({ port: 0 })
})

afterEach(() => running.server.close())

function send(
    method: HttpMethod,
    path: string,
    body: string | null = null,
    pin: string | null = null,
) {
    const url = `${pin ? 'https' : 'http'}://127.0.0.1:${String(running.server.port)}${path}`
    return nodeRequest({ url, method, body, pin, timeoutMs: 20_000 })
}

it('the certificate has a P-256 key and names the bridge', async () => {
    const { cert } = await createCertificate('020000FFFE0A0B0C')
    const { subject, publicKey } = new X509Certificate(cert)
    expect(subject).toBe('CN=020000fffe0a0b0c')
    expect(publicKey.asymmetricKeyDetails?.namedCurve).toBe('prime256v1')
})

it('one port blocks HTTP and answers HTTPS', async () => {
    running.bridge.switches.generation = 'httpBlocked'
    const pin = running.server.fingerprint()
    expect(await send('GET', '/api/config')).toHaveProperty('status', 403)
    expect(await send('GET', '/api/config', null, pin)).toHaveProperty(
        'status',
        200,
    )
})

it('after the certificate is replaced, only the new pin fits', async () => {
    const oldPin = running.server.fingerprint()
    await running.server.replaceCertificate()
    const newPin = running.server.fingerprint()
    expect(await send('GET', '/api/config', null, oldPin)).toEqual({
        outcome: 'wrongCertificate',
    })
    expect(await send('GET', '/api/config', null, newPin)).toHaveProperty(
        'status',
        200,
    )
})

it("a browser's preflight is allowed", async () => {
    const url = `http://127.0.0.1:${String(running.server.port)}/api`
    const { headers } = await fetch(url, { method: 'OPTIONS' })
    expect(headers.get('Access-Control-Allow-Origin')).toBe('*')
    expect(headers.get('Access-Control-Allow-Methods')).toContain('PUT')
})

it('closing ends a request that was met with silence', async () => {
    const arrived = new Promise((resolve) => {
        running.bridge.failNext('lostReply', (request) => {
            resolve(request)
            return true
        })
    })
    const reply = send('GET', '/api/config')
    await arrived
    await running.server.close()
    expect(await reply).toEqual({ outcome: 'failed' })
})

it('a port in use is an error', async () => {
    await expect(
        startFakeBridge({ port: running.server.port }),
    ).rejects.toThrow('EADDRINUSE')
})

it.each(['/', '/dev/page.css', '/dev/state'])(
    '%s works whatever the switches say',
    async (path) => {
        Object.assign(running.bridge.switches, {
            unreachable: true,
            generation: 'httpBlocked',
        })
        expect(await send('GET', path)).toHaveProperty('status', 200)
    },
)

it('the link button can be pressed by a request', async () => {
    await send('POST', '/dev/link-button')
    expect(running.bridge.config().linkbutton).toBe(true)
})

it('a patch changes only the switches that it names', async () => {
    const before = { ...running.bridge.switches }
    await send('POST', '/dev/switches', '{"slow":true}')
    expect(running.bridge.switches).toEqual({ ...before, slow: true })
})

it.each([
    '{"slow":"yes"}',
    '{"fast":true}',
    '{"generation":"pro"}',
    'slow',
    null,
])('the patch %s is refused', async (patch) => {
    expect(await send('POST', '/dev/switches', patch)).toHaveProperty(
        'status',
        400,
    )
})
