import { createVirtualClock } from '../../dev/world/virtualClock'
import { createTurns } from './turns'

function someWork() {
    const clock = createVirtualClock(0)
    const finished: string[] = []
    const work = (name: string, ms: number) => async () => {
        await clock.delay(ms)
        finished.push(name)
    }
    return { turns: createTurns(), clock, finished, work }
}

it('runs the work of one line in the order in which it came', async () => {
    const { turns, finished, work } = someWork()

    await Promise.all([
        turns.take('home', work('slow', 500)),
        turns.take('home', work('quick', 1)),
    ])

    expect(finished).toEqual(['slow', 'quick'])
})

it('lets no line wait for another', async () => {
    const { turns, finished, work } = someWork()

    await Promise.all([
        turns.take('home', work('slow', 500)),
        turns.take('widget', work('quick', 1)),
    ])

    expect(finished).toEqual(['quick', 'slow'])
})

it('gives a failure to its own caller, and goes on', async () => {
    const turns = createTurns()

    const first = turns.take('home', () => Promise.reject(new Error('broken')))
    const second = turns.take('home', () => Promise.resolve('fine'))

    await expect(first).rejects.toThrow('broken')
    expect(await second).toBe('fine')
})

it('does shared work once for all who wait for it', async () => {
    const { turns, finished, work } = someWork()

    await Promise.all([
        turns.take('home', work('edit', 500)),
        turns.share('home', work('read', 1)),
        turns.share('home', work('read', 1)),
    ])

    expect(finished).toEqual(['edit', 'read'])
})

it('shares no work that has begun, since its result may be too old', async () => {
    const { turns, clock, finished, work } = someWork()
    void turns.share('home', work('first', 500))
    await clock.delay(100)

    await turns.share('home', work('second', 1))

    expect(finished).toEqual(['first', 'second'])
})
