import { createVirtualClock } from '../../harness/virtualClock'
import { createFakeBridge } from '../fakeBridge'
import type { FakeReply } from '../http'
import { aSchedule, SECOND } from '../testBench'

async function aStream({ secure = true, key = '' } = {}) {
    const clock = createVirtualClock(Date.parse('2027-01-04T12:00Z'))
    const bridge = createFakeBridge({ clock, generation: 'both' })
    const reply = (await bridge.answer({
        method: 'GET',
        path: '/eventstream/clip/v2',
        body: null,
        secure,
        headers: {
            'hue-application-key': key || bridge.addUser(),
            Accept: 'text/event-stream',
        },
    })) as FakeReply
    const start = clock.now()
    const frames: { afterMs: number; text: string }[] = []
    void reply.stream?.({
        onText: (text) => frames.push({ afterMs: clock.now() - start, text }),
        signal: new AbortController().signal,
    })

    /** Leaves out the greeting. */
    async function framesWithin(ms: number) {
        await clock.delay(ms)
        bridge.streams.close()
        return frames.slice(1)
    }
    return { bridge, clock, reply, framesWithin }
}

it('sends one frame a second, with the last value', async () => {
    const { bridge, clock, framesWithin } = await aStream()

    for (const bri of [1, 100, 254]) {
        bridge.setLight('1', { bri })
        await clock.delay(100)
    }
    const frames = await framesWithin(5 * SECOND)

    expect(frames.map(({ afterMs }) => afterMs)).toEqual([0, SECOND])
    expect(frames[1]?.text).toContain('[{"dimming":{"brightness":100},"id":')
})

it('tells of a schedule when it fires, though nobody asks', async () => {
    const { bridge, framesWithin } = await aStream()

    bridge.call('POST', '/schedules', aSchedule('PT00:00:30'))

    expect(await framesWithin(40 * SECOND)).toMatchObject([
        { afterMs: 30 * SECOND },
    ])
})

it.each([
    [{ key: 'unknown' }, 403],
    [{ secure: false }, 404],
])('answers %j with %s', async (options, status) => {
    expect((await aStream(options)).reply.status).toBe(status)
})
