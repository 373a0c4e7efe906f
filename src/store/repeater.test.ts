import { createVirtualClock } from '../../dev/world/virtualClock'
import { createRepeater } from './repeater'

/** Its work takes 30 ms, and its pause 100 ms. */
function aRepeater() {
    const clock = createVirtualClock(0)
    const starts: number[] = []
    const repeater = createRepeater(clock, 100, () => {
        starts.push(clock.now())
        return clock.delay(30)
    })
    return { clock, starts, repeater }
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
