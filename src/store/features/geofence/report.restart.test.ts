import { HOUR, MINUTE } from '../../../domain/time/time'
import type { RegionSide } from '../../../services/location'
import { aHarnessWithPhone } from '../../../test/background'
import { sentCommands } from '../../../test/commands'

const CROSSINGS = [
    ['inside', 'outside'],
    ['outside', 'inside'],
] as const

it('notices a second restart that takes longer than the first', async () => {
    const { phone, clock, bridge, wakeWith } =
        await aHarnessWithPhone('outside')
    phone.location.restart()
    await clock.delay(MINUTE)
    await wakeWith('outside')
    await clock.delay(HOUR)

    phone.location.restart()
    await clock.delay(2 * MINUTE)
    await wakeWith('inside')

    expect(sentCommands(bridge)).toEqual([])
})

describe('an iPhone', () => {
    async function restartedAgo(ms: number, side: RegionSide) {
        const harness = await aHarnessWithPhone(side)
        harness.phone.location.reportsAfterEveryRestart = false
        harness.phone.location.restart()
        await harness.clock.delay(ms)
        return harness
    }

    it.each(CROSSINGS)(
        'that went flat %s and starts again %s switches nothing',
        async (from, to) => {
            const { bridge, wakeWith } = await restartedAgo(3 * MINUTE, from)

            await wakeWith(to)

            expect(sentCommands(bridge)).toEqual([])
        },
    )

    it('that charged at home for hours before it was unlocked switches nothing', async () => {
        const harness = await restartedAgo(8 * HOUR, 'outside')
        harness.phone.network.join('wifi')

        await harness.wakeWith('inside')

        expect(sentCommands(harness.bridge)).toEqual([])
    })

    it.each(CROSSINGS)(
        'acts on a crossing from %s to %s long after a restart',
        async (from, to) => {
            const { bridge, wakeWith } = await restartedAgo(HOUR, from)

            await wakeWith(to)

            expect(sentCommands(bridge)).not.toEqual([])
        },
    )
})
