import { range } from 'es-toolkit'
import { gapsBetween } from '../../test/commands'
import { aQueue, toGroup, toLight, toScene } from '../../test/queue'
import type { Task } from './jobs'

const RED = { xy: [0.6, 0.3] as [number, number] }
const READ = {
    kind: 'call',
    request: { method: 'GET', path: '/scenes' },
} as const

describe('pace', () => {
    it('sends light commands evenly 100 ms apart', async () => {
        const { send, sent } = aQueue()

        await send(
            ...['1', '2', '3', '4'].map((id) => toLight(id, { on: true })),
        )

        expect(gapsBetween(sent)).toEqual([100, 100, 100])
    })

    it('sends group and scene commands a second apart', async () => {
        const { send, sent } = aQueue()

        await send(
            toGroup(['1'], { on: true }),
            toScene(['2']),
            toGroup(['3'], { on: true }),
        )

        expect(gapsBetween(sent)).toEqual([1000, 1000])
    })

    it('sends a light command while a scene for other lights waits out the rate limit', async () => {
        const { send, sent } = aQueue()

        await send(toScene(['1']), toScene(['2']), toLight('3', { on: false }))

        expect(sent[1]).toMatchObject({ at: 100, path: '/lights/3/state' })
    })

    it('holds a new scene, but no tap, while the radio sends the one before to its lights', async () => {
        const { send, sent, clock } = aQueue()
        const request = { method: 'POST', path: '/scenes' } as const
        const scene = { kind: 'call', request, sceneSize: 40 } as const
        const scenes = send(scene, scene)
        await clock.delay(500)

        await Promise.all([scenes, send(toLight('1', { on: true }))])

        expect(sent.map(({ at }) => at)).toEqual([0, 500, 2000])
    })

    it('holds a fourth request until a reply comes', async () => {
        const { send, sent } = aQueue({ latencyMs: 2000 })

        await send(
            ...['1', '2', '3', '4'].map((id) => toLight(id, { on: true })),
        )

        expect(sent.map(({ at }) => at)).toEqual([0, 100, 200, 2000])
    })

    it('keeps a slot free for a tap during slow reads', async () => {
        const { send, sent, clock } = aQueue({ latencyMs: 2000 })
        const reads = send(READ, READ, READ)
        await clock.delay(10)

        await Promise.all([reads, send(toLight('1', { on: true }))])

        expect(sent[2]).toMatchObject({ at: 10, method: 'PUT' })
    })

    it('sends a tap before waiting bulk commands', async () => {
        const { send, sent } = aQueue()
        const run = range(10).map((id) =>
            toLight(String(id), { bri: 9 }, 'bulk'),
        )

        await send(...run, toLight('40', { on: false }))

        expect(sent[0]?.path).toBe('/lights/40/state')
    })
})

describe('a newer command', () => {
    async function bodiesOf(...commands: Task[]) {
        const { send, sent } = aQueue()
        await send(...commands)
        return sent.map(({ body }) => body)
    }

    it('replaces a waiting value for the same light', async () => {
        expect(
            await bodiesOf(
                toLight('1', { bri: 10 }),
                toLight('1', { bri: 20 }),
            ),
        ).toEqual([{ bri: 20 }])
    })

    it('keeps a waiting colour if it sets none itself', async () => {
        expect(
            await bodiesOf(toLight('1', RED), toLight('1', { bri: 20 })),
        ).toEqual([{ ...RED, bri: 20 }])
    })

    it('drops a waiting colour if it sets a white', async () => {
        expect(
            await bodiesOf(toLight('1', RED), toLight('1', { ct: 300 })),
        ).toEqual([{ ct: 300 }])
    })

    it('drops the waiting commands for a group that it switches off', async () => {
        expect(
            await bodiesOf(
                toLight('1', { on: true }),
                toScene(['1', '2']),
                toGroup(['1', '2'], { on: false }),
            ),
        ).toEqual([{ on: false }])
    })

    it('waits for an older command that also reaches other lights', async () => {
        expect(
            await bodiesOf(
                toScene(['9']),
                toGroup(['1', '2'], { on: true }),
                toLight('1', { on: false }),
            ),
        ).toEqual([{ scene: '9' }, { on: true }, { on: false }])
    })

    it('replaces a waiting effect frame without merging with it', async () => {
        expect(
            await bodiesOf(
                toLight('1', RED, 'frame'),
                toLight('1', { bri: 20 }),
            ),
        ).toEqual([{ bri: 20 }])
    })

    it('is not itself replaced by a frame', async () => {
        expect(
            await bodiesOf(
                toLight('1', { on: false }),
                toLight('1', RED, 'frame'),
            ),
        ).toEqual([{ on: false }, RED])
    })
})

it('drops a command whose time has passed', async () => {
    const { send } = aQueue()

    await expect(
        send(toScene(['1']), { ...toScene(['2']), expiresAt: 500 }),
    ).rejects.toThrow('tooLate')
})
