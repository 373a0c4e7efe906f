import { HOUR, MINUTE } from '../../../domain/time/time'
import { aHarnessWithPhone, outcomesIn } from '../../../test/background'
import { sentCommands } from '../../../test/commands'
import { FLOOR_LAMP } from '../../../test/demoHome'

it.each([
    ['inside', 'outside'],
    ['outside', 'inside'],
] as const)(
    'only logs a crossing from %s to %s that is reported when the app opens',
    async (from, to) => {
        const { launch, phone, bridge } = await aHarnessWithPhone(from)
        const app = await launch()

        await phone.location.report(to)

        expect(sentCommands(bridge)).toEqual([])
        expect(outcomesIn(app)).toEqual([{ kind: 'missed' }])
    },
)

it('switches nothing when the report comes before the opened app has its data', async () => {
    const { start, phone, bridge } = await aHarnessWithPhone('inside')
    start()

    await phone.location.report('outside')

    expect(sentCommands(bridge)).toEqual([])
})

it('switches nothing when the app returns from the background', async () => {
    const { start, phone, clock, bridge } = await aHarnessWithPhone('inside')
    start('background')
    await clock.delay(HOUR)
    phone.lifecycle.setForeground(true)

    await phone.location.report('outside')

    expect(sentCommands(bridge)).toEqual([])
})

it('switches nothing when the report comes minutes after the app was opened and closed', async () => {
    const harness = await aHarnessWithPhone('inside')
    harness.phone.location.loseSignal()
    await harness.launch()
    await harness.closeApp()
    await harness.clock.delay(6 * MINUTE)

    await harness.wakeWith('outside')

    expect(sentCommands(harness.bridge)).toEqual([])
})

it('acts on a crossing while the app is open', async () => {
    const { launch, phone, clock, bridge } = await aHarnessWithPhone('inside')
    await launch()
    await clock.delay(MINUTE)

    await phone.location.report('outside')

    expect(bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
})

it('acts on a later crossing although opening the app brought no report', async () => {
    const harness = await aHarnessWithPhone('inside')
    harness.phone.location.loseSignal()
    await harness.launch()
    await harness.closeApp()
    await harness.clock.delay(HOUR)

    await harness.wakeWith('outside')

    expect(harness.bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
})

describe('a phone that came home with a flat battery', () => {
    async function aRestartedPhone() {
        const harness = await aHarnessWithPhone('outside')
        harness.phone.location.restart()
        await harness.clock.delay(HOUR)
        await harness.wakeWith('inside')
        return harness
    }

    it('switches nothing when it starts again', async () => {
        const { bridge } = await aRestartedPhone()

        expect(sentCommands(bridge)).toEqual([])
    })

    it('acts on its next crossing', async () => {
        const { wakeWith, bridge } = await aRestartedPhone()

        await wakeWith('outside')

        expect(bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
    })
})
