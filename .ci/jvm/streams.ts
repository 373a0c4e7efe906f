import assert from 'node:assert/strict'
import type { Socket } from 'node:net'
import { setTimeout as delay } from 'node:timers/promises'
import type { StreamRequest } from '../../src/services/transport'
import { check } from '../check'
import { aBridge, aTlsDevice, jvm } from './servers'

const CHUNKED = 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n'
const LAST_CHUNK = '0\r\n\r\n'

interface Stream {
    text: () => string
    ended: Promise<void>
    close: () => void
}

function openStream(
    port: number,
    pin: string,
    rest: Partial<StreamRequest> = {},
): Stream {
    const closing = new AbortController()
    const pieces: string[] = []
    return {
        text: () => pieces.join(''),
        ended: jvm.stream({
            url: `https://127.0.0.1:${String(port)}/eventstream/clip/v2`,
            pin,
            headers: {},
            onText: (piece) => pieces.push(piece),
            signal: closing.signal,
            ...rest,
        }),
        close: () => {
            closing.abort()
        },
    }
}

function withKey(key: string): Partial<StreamRequest> {
    return {
        headers: { 'hue-application-key': key, Accept: 'text/event-stream' },
    }
}

async function until(isMet: () => boolean): Promise<void> {
    while (!isMet()) await delay(10, undefined, { ref: false })
}

check('a stream passes an event on while it stays open', async () => {
    const { bridge, server } = await aBridge()
    const stream = openStream(
        server.port,
        server.fingerprint(),
        withKey(bridge.addUser()),
    )
    await until(() => stream.text() === ': hi\n\n')

    bridge.setLight('1', { on: false })
    await until(() => stream.text().endsWith(']\n\n'))

    assert.match(stream.text(), /"on":\{"on":false\}/)
})

check('characters that are split over chunks arrive whole', async () => {
    const text = 'data: Küche 🌙\n\n'
    async function drip(socket: Socket): Promise<void> {
        socket.write(CHUNKED)
        for (const byte of Buffer.from(text)) {
            socket.write(`1\r\n${String.fromCharCode(byte)}\r\n`, 'latin1')
            await delay(10)
        }
        socket.end(LAST_CHUNK)
    }
    const { port, pin } = await aTlsDevice((socket) => void drip(socket))

    const stream = openStream(port, pin)
    await stream.ended

    assert.equal(stream.text(), text)
})

// The server keeps sending: unlike Android, a desktop JVM hangs up only once its read returns.
check('closing a stream ends it and hangs up', async () => {
    let hasHungUp = false
    const { port, pin } = await aTlsDevice((socket) => {
        socket.write(CHUNKED)
        const drip = setInterval(() => socket.write('2\r\n:\n\r\n'), 50)
        socket.on('close', () => {
            clearInterval(drip)
            hasHungUp = true
        })
    })
    const stream = openStream(port, pin)
    await until(() => stream.text() !== '')
    assert.equal(hasHungUp, false)

    stream.close()

    await stream.ended
    await until(() => hasHungUp)
})

check('a stream ends when its connection is cut', async () => {
    const { bridge, server } = await aBridge()
    const stream = openStream(
        server.port,
        server.fingerprint(),
        withKey(bridge.addUser()),
    )
    await until(() => stream.text() !== '')

    await server.close()
    await stream.ended

    assert.equal(stream.text(), ': hi\n\n')
})

check('a refused stream passes nothing on', async () => {
    const { server } = await aBridge()

    const stream = openStream(
        server.port,
        server.fingerprint(),
        withKey('unknown'),
    )
    await stream.ended

    assert.equal(stream.text(), '')
})

check('a stream sends no byte to another certificate', async () => {
    let hasReceived = false
    const { port } = await aTlsDevice((socket) => {
        hasReceived = true
        socket.destroy()
    })

    await openStream(port, '0'.repeat(64), withKey('key')).ended

    assert.equal(hasReceived, false)
})

check('a stream never travels over plain HTTP', async () => {
    const { bridge, server } = await aBridge()
    const url = `http://127.0.0.1:${String(server.port)}/eventstream/clip/v2`

    await openStream(server.port, server.fingerprint(), { url }).ended

    assert.deepEqual(bridge.requests, [])
})
