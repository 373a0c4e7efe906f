import { gapsBetween } from '../../test/commands'
import { aQueue, toGroup, toLight } from '../../test/queue'

it('pauses longer before each retry', async () => {
    const { send, sent } = aQueue({ errorCodes: ['busy', 'busy', 'busy'] })

    await send(toLight('1', { on: true }))

    expect(gapsBetween(sent)).toEqual([200, 400, 800])
})

it('gives up after four busy replies', async () => {
    const { send } = aQueue({ errorCodes: ['busy', 'busy', 'busy', 'busy'] })

    await expect(send(toLight('1', { on: true }))).rejects.toThrow('busy')
})

it('does not repeat what was refused', async () => {
    const { send } = aQueue({ errorCodes: ['refused'] })

    await expect(send(toLight('1', { on: true }))).rejects.toThrow('refused')
})

it('repeats a command whose reply was lost', async () => {
    const { send, sent } = aQueue({ errorCodes: ['noAnswer'] })

    await send(toLight('1', { on: true }))

    expect(sent).toHaveLength(2)
})

it.each(['POST', 'DELETE'] as const)(
    'does not repeat a %s whose reply was lost',
    async (method) => {
        const { send } = aQueue({ errorCodes: ['noAnswer'] })

        await expect(
            send({ kind: 'call', request: { method, path: '/groups' } }),
        ).rejects.toThrow('noAnswer')
    },
)

it('retries with the value that came while the old one was under way', async () => {
    const { send, sent, clock } = aQueue({
        errorCodes: ['busy'],
        latencyMs: 50,
    })
    const first = send(toLight('1', { bri: 10 }))
    await clock.delay(10)

    await Promise.all([first, send(toLight('1', { bri: 20 }))])

    expect(sent.map(({ body }) => body)).toEqual([{ bri: 10 }, { bri: 20 }])
})

it('gives a newer value retries of its own', async () => {
    const { send, sent, clock } = aQueue({
        errorCodes: ['busy', 'busy', 'busy', 'busy'],
    })
    const first = send(toLight('1', { bri: 10 }))
    await clock.delay(1000)

    await Promise.all([first, send(toLight('1', { bri: 20 }))])

    expect(sent[4]?.body).toEqual({ bri: 20 })
})

it('sends a retry before a newer command for one of its lights', async () => {
    const { send, sent, clock } = aQueue({
        errorCodes: ['busy'],
        latencyMs: 50,
    })
    const first = send(toGroup(['1', '2'], { on: true }))
    await clock.delay(10)

    await Promise.all([first, send(toLight('1', { on: false }))])

    expect(sent.at(-1)?.body).toEqual({ on: false })
})
