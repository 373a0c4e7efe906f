import type { FakeAnswer, Fault, Switches } from './network'
import { testBench } from './testBench'

function setUp(switches: Partial<Switches> = {}) {
    const { bridge } = testBench()
    Object.assign(bridge.switches, switches)
    const light = `/api/${bridge.addUser()}/lights/1`
    return {
        bridge,
        read: (secure = true) =>
            bridge.answer({ method: 'GET', path: light, body: null, secure }),
        switchOn: () =>
            bridge.answer({
                method: 'PUT',
                path: `${light}/state`,
                body: '{"on":true}',
                secure: true,
            }),
    }
}

function summary(answer: FakeAnswer) {
    return typeof answer === 'string'
        ? answer
        : `${String(answer.status)} ${answer.body}`
}

it.each<[Fault, RegExp, boolean]>([
    ['http503', /^503 /, false],
    ['http429', /^429 <html>/, false],
    ['error901', /^200 .*"type":901/, false],
    ['redirect', /^301 /, false],
    ['html', /^200 <html>/, false],
    ['truncated', /^200 \[[^\]]+$/, true],
    ['lostReply', /^silence/, true],
    ['lostRequest', /^silence/, false],
    ['reset', /^reset/, false],
    ['slowReply', /^200 .*success/, true],
    ['refusal', /^200 .*"type":8/, false],
])(
    'the fault %s answers %s, and the write lands: %s',
    async (fault, answer, lands) => {
        const { bridge, switchOn } = setUp()
        bridge.failNext(fault)
        expect(summary(await switchOn())).toMatch(answer)
        expect(bridge.light('1').on).toBe(lands)
    },
)

it.each<[Partial<Switches>, string, RegExp]>([
    [{}, 'HTTP', /^403 .*HTTP access is blocked/],
    [{ redirectsHttp: true }, 'HTTP', /^301 /],
    [{ generation: 'both' }, 'HTTP', /^200 /],
    [{ generation: 'httpOnly' }, 'HTTPS', /^reset/],
    [{ unreachable: true }, 'HTTPS', /^silence/],
    [{ refusing: true }, 'HTTPS', /^200 .*"Color"/],
])('with %j, a read over %s answers %s', async (switches, scheme, answer) => {
    expect(summary(await setUp(switches).read(scheme === 'HTTPS'))).toMatch(
        answer,
    )
})

it('a refusing bridge refuses a write', async () => {
    expect(summary(await setUp({ refusing: true }).switchOn())).toContain(
        '"type":8,"address":"/lights/1/state"',
    )
})

it('a fault strikes once, at the first request that it matches', async () => {
    const { bridge, read, switchOn } = setUp()
    bridge.failNext('reset', ({ method }) => method === 'PUT')
    const answers = [await read(), await switchOn(), await switchOn()]
    expect(answers).toMatchObject([{ status: 200 }, 'reset', { status: 200 }])
})

it('a fault with a count strikes that often', async () => {
    const { bridge, read } = setUp()
    bridge.failNext('reset', () => true, 2)
    const answers = [await read(), await read(), await read()]
    expect(answers).toMatchObject(['reset', 'reset', { status: 200 }])
})

it('cleared faults do not strike', async () => {
    const { bridge, read } = setUp()
    bridge.failNext('reset')
    bridge.clearFaults()
    expect(await read()).toHaveProperty('status', 200)
})

it('a slow reply holds the state from when it was asked', async () => {
    const { bridge, read } = setUp()
    bridge.failNext('slowReply')
    const reply = read()
    bridge.setLight('1', { on: true })
    expect(summary(await reply)).toContain('"on":false')
})

it('the log has each request with its time and parsed body', async () => {
    const { bridge, read, switchOn } = setUp({ slow: true, latencyMs: 20 })
    await read()
    await switchOn()
    expect(bridge.requests).toMatchObject([
        { at: Date.parse('2027-01-04T11:00:00Z'), method: 'GET', body: null },
        { at: Date.parse('2027-01-04T11:00:01.520Z'), body: { on: true } },
    ])
})

it('the most requests at once are counted', async () => {
    const { bridge, read } = setUp({ latencyMs: 20 })
    await Promise.all([read(), read()])
    await read()
    expect(bridge.peakInFlight).toBe(2)
})
