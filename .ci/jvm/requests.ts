import assert from 'node:assert/strict'
import type { Socket } from 'node:net'
import { check } from '../check'
import { aDevice, aBridge } from './servers'

check('a request without a pin learns the certificate', async () => {
    const { https, server } = await aBridge()

    const reply = await https('/api/config', { pin: null })

    assert.equal(reply.outcome, 'answered')
    assert.equal(reply.fingerprint, server.fingerprint())
})

check('the pinned certificate is accepted', async () => {
    const { https, api, bridge } = await aBridge()

    const reply = await https(`${api}/lights`)

    assert.equal(reply.outcome, 'answered')
    assert.equal(reply.body, JSON.stringify(bridge.lights()))
})

check('a server with another certificate is sent nothing', async () => {
    const { https, api, bridge, server } = await aBridge()
    await server.replaceCertificate()

    assert.deepEqual(await https(`${api}/lights`), {
        outcome: 'wrongCertificate',
    })
    assert.deepEqual(bridge.requests, [])
})

check('a pinned request does not reuse an unpinned connection', async () => {
    const { https, api, bridge, server } = await aBridge()
    await server.replaceCertificate()
    await https('/api/config', { pin: null })

    await https(`${api}/lights`)

    assert.deepEqual(
        bridge.requests.map(({ path }) => path),
        ['/api/config'],
    )
})

check('a pinned request never travels over plain HTTP', async () => {
    const { http, api, bridge, server } = await aBridge()

    await http(`${api}/lights`, { pin: server.fingerprint() })

    assert.deepEqual(bridge.requests, [])
})

check('a reply over plain HTTP has no fingerprint', async () => {
    const reply = await (await aBridge()).http('/api/config')

    assert.equal(reply.outcome, 'answered')
    assert.equal(reply.fingerprint, null)
})

check('accents and emoji survive a PUT and its reply', async () => {
    const { https, api, bridge } = await aBridge()

    const reply = await https(`${api}/lights/1`, {
        method: 'PUT',
        body: '{"name":"Küche 🌙"}',
    })

    assert.equal(bridge.lights()['1']?.name, 'Küche 🌙')
    assert.equal(reply.outcome, 'answered')
    assert.match(reply.body, /Küche 🌙/)
})

check('a header carries the key to API v2', async () => {
    const { https, bridge } = await aBridge()

    const reply = await https('/clip/v2/resource/bridge', {
        headers: { 'hue-application-key': bridge.addUser() },
    })

    assert.equal(reply.outcome, 'answered')
    assert.equal(reply.status, 200)
})

check('a POST creates a group', async () => {
    const { https, api, bridge } = await aBridge()

    await https(`${api}/groups`, {
        method: 'POST',
        body: '{"name":"Nook","lights":["1"]}',
    })

    assert.ok(
        Object.values(bridge.groups()).some(({ name }) => name === 'Nook'),
    )
})

check('a DELETE removes a group', async () => {
    const { https, api, bridge } = await aBridge()
    assert.ok('1' in bridge.groups())

    await https(`${api}/groups/1`, { method: 'DELETE' })

    assert.equal(bridge.groups()['1'], undefined)
})

check('an error status is an answer, with its body', async () => {
    const { https, bridge } = await aBridge()
    bridge.failNext('http503')

    const reply = await https('/api/config')

    assert.equal(reply.outcome, 'answered')
    assert.equal(reply.status, 503)
    assert.match(reply.body, /Service Unavailable/)
})

check('a redirect is reported and not followed', async () => {
    const { https, bridge } = await aBridge()
    bridge.failNext('redirect')

    const reply = await https('/api/config')

    assert.equal(reply.outcome, 'answered')
    assert.equal(reply.status, 301)
    assert.equal(bridge.requests.length, 1)
})

check('the 48 probes of a search are in flight together', async () => {
    const probes = 48
    const waiting: Socket[] = []
    const { http } = await aDevice((socket) => {
        if (waiting.push(socket) < probes) return
        for (const each of waiting) each.end('HTTP/1.0 200 OK\r\n\r\n')
    })

    const results = await Promise.all(
        Array.from({ length: probes }, () => http('/api/config')),
    )

    assert.deepEqual(
        results.filter(({ outcome }) => outcome !== 'answered'),
        [],
    )
})
