import { createVirtualClock } from '../../../../dev/harness/virtualClock'
import { createMutexes } from './mutex'

function aMutex() {
    const clock = createVirtualClock(0)
    const finished: string[] = []
    const work = (name: string) => async () => {
        await clock.delay(10)
        finished.push(name)
    }
    return { clock, mutex: createMutexes().sync, finished, work }
}

it('is released by work that fails', async () => {
    const { mutex, finished, work } = aMutex()

    await Promise.allSettled([
        mutex.run(() => Promise.reject(new Error('No'))),
        mutex.run(work('next')),
    ])

    expect(finished).toEqual(['next'])
})

it('lets callers share a run that is still waiting, but not one that has begun', async () => {
    const { clock, mutex, finished, work } = aMutex()
    const first = mutex.coalesce(work('first'))
    await clock.delay(1)

    await Promise.all([
        first,
        mutex.coalesce(work('second')),
        mutex.coalesce(work('third')),
    ])

    expect(finished).toEqual(['first', 'second'])
})
