import fc from 'fast-check'
import { demoHome } from '../homes'
import { ask, MINUTE, SECOND, testBench } from '../testBench'

const PAIRING = '{"devicetype":"evenglow#phone"}'

it('pairing after a press gives a credential of 40 characters', async () => {
    const { bridge, pass } = testBench()
    bridge.pressLinkButton()
    pass(29 * SECOND)
    expect(await ask(bridge, 'POST', '/api', PAIRING)).toHaveProperty(
        '0.success.username',
        expect.stringMatching(/^[\w-]{40}$/),
    )
})

it('a press counts for only 30 seconds', async () => {
    const { bridge, pass } = testBench()
    bridge.pressLinkButton()
    pass(30 * SECOND)
    expect(await ask(bridge, 'POST', '/api', PAIRING)).toEqual([
        {
            error: {
                type: 101,
                address: '',
                description: 'link button not pressed',
            },
        },
    ])
})

it.each(['/api/config', '/api/0/config', '/api/stranger/config'])(
    '%s tells anyone the identity, and no more',
    async (path) => {
        const { bridge } = testBench()
        const config = await ask(bridge, 'GET', path)
        expect(config).toHaveProperty('bridgeid', bridge.id)
        expect(config).not.toHaveProperty('whitelist')
    },
)

it('a revoked credential earns error 1', async () => {
    const { bridge } = testBench()
    const username = bridge.addUser()
    bridge.revoke(username)
    expect(await ask(bridge, 'GET', `/api/${username}/lights`)).toMatchObject([
        { error: { type: 1, address: '/lights' } },
    ])
})

it.each([
    ['GET', null, 4],
    ['POST', '{"devicetype"', 2],
    ['POST', '{}', 5],
    ['POST', `{"devicetype":"app#${'x'.repeat(20)}"}`, 7],
])('%s /api with %s earns error %i', async (method, body, type) => {
    expect(await ask(testBench().bridge, method, '/api', body)).toMatchObject([
        { error: { type } },
    ])
})

it('the full state holds what the single reads give', () => {
    const { bridge } = testBench()
    const names = [
        'lights',
        'groups',
        'config',
        'schedules',
        'scenes',
        'rules',
        'sensors',
        'resourcelinks',
    ]
    const parts = names.map((name) => [name, bridge.call('GET', `/${name}`)])
    expect(bridge.call('GET', '')).toEqual(Object.fromEntries(parts))
})

it("the config tells the time by the bridge's own clock and zone", () => {
    const { bridge } = testBench({ clockSkewMs: 5 * MINUTE })
    expect(bridge.config()).toMatchObject({
        UTC: '2027-01-04T11:05:00',
        localtime: '2027-01-04T12:05:00',
    })
})

it.each(['Mars/Olympus', '+01:00', 'GMT+01:00', 'none'])(
    'the time zone %s earns error 7',
    (timezone) => {
        expect(testBench().errors('PUT', '/config', { timezone })).toEqual([7])
    },
)

it('the capabilities count what is free', () => {
    const { bridge, create } = testBench({ limits: { scenes: 30 } })
    create('/scenes', { name: 'Two', lights: ['1', '2'] })
    expect(bridge.call('GET', '/capabilities')).toHaveProperty('scenes', {
        available: 29,
        total: 30,
        lightstates: { available: 2046, total: 2048 },
    })
})

it('there are no capabilities before API 1.15', () => {
    expect(
        testBench({ apiVersion: '1.14.0' }).errors('GET', '/capabilities'),
    ).toEqual([3])
})

it('any write gets a list as its reply, and leaves the bridge readable', () => {
    const paths = [
        '/config',
        '/lights',
        '/lights/1',
        '/lights/1/state',
        '/lights/1/config',
        '/groups',
        '/groups/1',
        '/groups/1/action',
        '/scenes',
        '/scenes/filmNight',
        '/schedules',
        '/schedules/1',
        '/rules',
        '/sensors',
        '/sensors/1',
        '/sensors/1/state',
        '/sensors/1/config',
        '/resourcelinks',
    ]
    const keys =
        'name type group lights lightstates on xy scene command localtime status conditions actions startup timezone lat deviceid links classid bri_inc storelightstate'.split(
            ' ',
        )
    const write = fc.tuple(
        fc.constantFrom('PUT', 'POST'),
        fc.constantFrom(...paths),
        fc.dictionary(fc.constantFrom(...keys), fc.jsonValue({ maxDepth: 2 })),
    )
    const { bridge } = testBench({ home: demoHome() })
    fc.assert(
        fc.property(write, (request) => {
            expect(bridge.call(...request)).toHaveProperty('0')
            expect(bridge.call('GET', '')).toHaveProperty('lights.1')
        }),
        { seed: 1, numRuns: 500 },
    )
})
