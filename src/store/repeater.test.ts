import { createFakeCrashReports } from '../../dev/stand-ins/crashReports'
import { createVirtualClock } from '../../dev/world/virtualClock'
import { ProblemError } from '../domain/problem'
import { createRepeater } from './repeater'

/** Its work takes 30 ms, and its pause 100 ms. */
function aRepeater(failure?: Error) {
    const clock = createVirtualClock(0)
    const crashReports = createFakeCrashReports()
    const starts: number[] = []

    async function work() {
        starts.push(clock.now())
        await clock.delay(30)
        if (failure) throw failure
    }

    const services = { transport: clock, crashReports }
    const repeater = createRepeater(services, 100, work)
    return { clock, starts, repeater, reported: crashReports.reported }
}

it('pauses between the end of one round and the start of the next', async () => {
    const { clock, starts, repeater } = aRepeater()

    repeater.restart()
    await clock.delay(300)
    repeater.stop()

    expect(starts).toEqual([0, 130, 260])
})

it('drops its old rhythm at a restart', async () => {
    const { clock, starts, repeater } = aRepeater()
    repeater.restart()
    await clock.delay(50)

    repeater.restart()
    await clock.delay(200)
    repeater.stop()

    expect(starts).toEqual([0, 50, 180])
})

it('starts no round after it is stopped in the middle of one', async () => {
    const { clock, starts, repeater } = aRepeater()
    repeater.restart()
    await clock.delay(10)

    repeater.stop()
    await clock.delay(1000)

    expect(starts).toEqual([0])
})

it('reports a bug once, however often it comes back', async () => {
    const bug = new TypeError('A bug')
    const { clock, repeater, reported } = aRepeater(bug)

    repeater.restart()
    await clock.delay(1000)
    repeater.stop()

    expect(reported).toEqual([bug])
})

it('reports no problem as a bug', async () => {
    const { clock, repeater, reported } = aRepeater(new ProblemError('offline'))

    repeater.restart()
    await clock.delay(1000)
    repeater.stop()

    expect(reported).toEqual([])
})
