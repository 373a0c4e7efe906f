import assert from 'node:assert/strict'
import { once } from 'node:events'
import http from 'node:http'
import type { AddressInfo } from 'node:net'
import { check } from '../check'
import { jvm } from './servers'

const address = (...octets: number[]): string => octets.join('.')

const LOCAL_HOSTS = [
    address(10, 0, 0, 2),
    address(172, 16, 0, 2),
    address(172, 31, 255, 2),
    address(192, 168, 178, 20),
    address(169, 254, 3, 4),
    'Philips-hue.local',
    'hue.fritz.box',
    'hue',
]
const PUBLIC_HOSTS = [
    address(172, 15, 0, 2),
    address(172, 32, 0, 2),
    address(110, 0, 0, 2),
    `${address(10, 0, 0, 2)}.example`,
    'home.example',
    'local.example',
]

/** The network on which a request reaches a server on loopback, under this name. */
async function networkTo(host: 'localhost' | '127.0.0.1'): Promise<string> {
    const server = http.createServer(({ headers }, response) => {
        response.end(headers['x-network'] ?? 'default')
    })
    await once(server.listen(0, '127.0.0.1'), 'listening')
    const { port } = server.address() as AddressInfo
    const reply = await jvm.request({
        url: `http://${host}:${String(port)}/api/config`,
        method: 'GET',
        body: null,
        timeoutMs: 20_000,
        pin: null,
    })
    server.close()
    return reply.outcome === 'answered' ? reply.body : reply.outcome
}

check('a local host is asked on the Wi-Fi without internet', async () => {
    assert.equal(await networkTo('localhost'), 'wifi')
})

check('any other host is asked on the default network', async () => {
    assert.equal(await networkTo('127.0.0.1'), 'default')
})

check('private addresses and local names count as local', async () => {
    for (const host of LOCAL_HOSTS) assert.ok(await jvm.isLocalHost(host), host)
})

check('public addresses and names do not count as local', async () => {
    for (const host of PUBLIC_HOSTS)
        assert.ok(!(await jvm.isLocalHost(host)), host)
})
