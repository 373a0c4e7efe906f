import assert from 'node:assert/strict'
import type { Socket } from 'node:net'
import { check } from '../check'
import { aDevice, aBridge } from './servers'

const OK = 'HTTP/1.0 200 OK\r\n\r\n'
const TLS_HANDSHAKE_FAILURE = Buffer.from('15030300020228', 'hex')

check('a closed port is refused', async () => {
    const { https, server } = await aBridge()
    await server.close()

    assert.deepEqual(await https('/api/config'), { outcome: 'refused' })
})

check('a port that answers the handshake in HTTP is notTls', async () => {
    const { https, bridge } = await aBridge()
    bridge.switches.generation = 'httpOnly'

    assert.deepEqual(await https('/api/config'), { outcome: 'notTls' })
})

const BROKEN_HANDSHAKES: Record<string, (socket: Socket) => void> = {
    'is reset': (socket) => socket.resetAndDestroy(),
    'is hung up on': (socket) => socket.end(),
    'ends in a TLS alert': (socket) => socket.end(TLS_HANDSHAKE_FAILURE),
}

for (const [failure, respond] of Object.entries(BROKEN_HANDSHAKES)) {
    check(
        `a handshake that ${failure} is no reason for plain HTTP`,
        async () => {
            const { https } = await aDevice(respond)

            assert.deepEqual(await https('/api/config'), { outcome: 'failed' })
        },
    )
}

check('a handshake that gets no answer is a timeout', async () => {
    const { https, bridge } = await aBridge()
    bridge.switches.unreachable = true

    assert.deepEqual(await https('/api/config', { timeoutMs: 300 }), {
        outcome: 'timeout',
    })
})

check('a reply that trickles in for ever is a timeout', async () => {
    const { http } = await aDevice((socket) => {
        socket.write(OK)
        const drip = setInterval(() => socket.write(' '), 20)
        socket.on('close', () => {
            clearInterval(drip)
        })
    })

    assert.deepEqual(await http('/api/config', { timeoutMs: 300 }), {
        outcome: 'timeout',
    })
})

check('a reply of 5 MB fails', async () => {
    const { http } = await aDevice((socket) =>
        socket.end(OK + ' '.repeat(5_000_000)),
    )

    assert.deepEqual(await http('/api/config'), { outcome: 'failed' })
})

check('a POST is not sent again after a reset', async () => {
    const { https, api, bridge } = await aBridge()
    await https('/api/config')
    bridge.failNext('reset')

    const result = await https(`${api}/groups`, {
        method: 'POST',
        body: '{"lights":["1"]}',
    })

    assert.deepEqual(result, { outcome: 'failed' })
    assert.equal(
        bridge.requests.filter(({ method }) => method === 'POST').length,
        1,
    )
})

check('a malformed URL fails', async () => {
    const { https } = await aBridge()

    assert.deepEqual(await https('/not a path'), { outcome: 'failed' })
})
