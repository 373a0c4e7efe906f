import { HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import {
    aGeofenceHarness,
    aHarnessWithPhone,
    outcomesIn,
} from '../../../test/background'
import { sentCommands } from '../../../test/commands'
import { BEDSIDE, FLOOR_LAMP } from '../../../test/demoHome'
import { MAX_ACTIVITY } from './presenceSlice'

it('applies the preset on arriving', async () => {
    const { wakeWith, bridge } = await aHarnessWithPhone('outside')

    await wakeWith('inside')

    expect(bridge.lights()[BEDSIDE]?.state).toMatchObject({
        on: true,
        bri: 200,
    })
})

it('switches the lights off on leaving', async () => {
    const { wakeWith, bridge } = await aHarnessWithPhone('inside')

    await wakeWith('outside')

    expect(bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
})

it('has stored the event and its outcome when the task ends', async () => {
    const { wakeWith, launch, clock } = await aHarnessWithPhone('outside')
    const at = new Date(clock.now()).toISOString()

    await wakeWith('inside')

    expect((await launch()).state().saved.presence.activity).toEqual([
        {
            at,
            crossing: 'arrive',
            outcome: {
                kind: 'applied',
                profile: 'Any time',
                preset: 'Evening',
            },
        },
    ])
})

it('switches nothing when the same side is reported at a launch', async () => {
    const harness = await aHarnessWithPhone('inside')
    await harness.clock.delay(3 * HOUR)
    const app = await harness.launch()

    await harness.phone.location.report('inside')

    expect(sentCommands(harness.bridge)).toEqual([])
    expect(outcomesIn(app)).toEqual([])
})

it.each(['inside', 'outside'] as const)(
    'switches nothing on a first report of "%s"',
    async (side) => {
        const harness = await aGeofenceHarness()
        harness.phone.network.join('other')

        await harness.phone.location.report(side)

        expect(sentCommands(harness.bridge)).toEqual([])
    },
)

it('acts once when a crossing and the start both report it', async () => {
    const harness = await aHarnessWithPhone('inside')
    const { report } = harness.phone.location
    const app = harness.start('background')

    await Promise.all([report('outside'), report('outside')])

    expect(sentCommands(harness.bridge)).toHaveLength(1)
    expect(outcomesIn(app)).toHaveLength(1)
})

describe('the 2-minute rule', () => {
    it('ignores a crossing just under 2 minutes after the last', async () => {
        const { wakeWith, clock, bridge, launch } =
            await aHarnessWithPhone('outside')
        await wakeWith('inside')
        await clock.delay(119 * SECOND)

        await wakeWith('outside')

        expect(bridge.lights()[BEDSIDE]?.state.on).toBe(true)
        expect(outcomesIn(await launch())[0]).toEqual({ kind: 'tooSoon' })
    })

    it('acts on a crossing 2 minutes after the last', async () => {
        const { wakeWith, clock, bridge } = await aHarnessWithPhone('outside')
        await wakeWith('inside')
        await clock.delay(2 * MINUTE)

        await wakeWith('outside')

        expect(bridge.lights()[BEDSIDE]?.state.on).toBe(false)
    })

    it('notes the side of an ignored crossing, so that no later start acts on it', async () => {
        const { wakeWith, clock, bridge } = await aHarnessWithPhone('outside')
        await wakeWith('inside')
        await wakeWith('outside')
        await clock.delay(HOUR)

        await wakeWith('outside')

        expect(bridge.lights()[BEDSIDE]?.state.on).toBe(true)
    })

    it('does not count from an ignored crossing', async () => {
        const { wakeWith, clock, bridge } = await aHarnessWithPhone('inside')
        await wakeWith('outside')
        await clock.delay(90 * SECOND)
        await wakeWith('inside')
        bridge.setLight(FLOOR_LAMP, { on: true })
        await clock.delay(100 * SECOND)

        await wakeWith('outside')

        expect(bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
    })

    it('does not count from a report of the same side', async () => {
        const { wakeWith, bridge } = await aHarnessWithPhone('inside')
        await wakeWith('inside')

        await wakeWith('outside')

        expect(bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
    })
})

describe('an exit on home Wi-Fi', () => {
    async function aDriftingPhone() {
        const harness = await aHarnessWithPhone('inside', {
            now: '2027-01-13T02:00:00Z',
        })
        harness.phone.network.join('wifi')
        await harness.wakeWith('outside')
        await harness.clock.delay(6 * MINUTE)
        return harness
    }

    it('switches nothing, and neither does the return', async () => {
        const harness = await aDriftingPhone()

        await harness.wakeWith('inside')

        expect(sentCommands(harness.bridge)).toEqual([])
        expect(outcomesIn(await harness.launch())).toEqual([
            { kind: 'drift' },
            { kind: 'drift' },
        ])
    })

    it('takes a return while off the home Wi-Fi as an arrival', async () => {
        const { wakeWith, phone, clock, bridge } = await aDriftingPhone()
        phone.network.join('other')
        await clock.delay(12 * HOUR)

        await wakeWith('inside')

        expect(bridge.lights()[BEDSIDE]?.state).toMatchObject({
            on: true,
            bri: 200,
        })
    })

    it('is logged once, however often it is reported', async () => {
        const { wakeWith, launch } = await aDriftingPhone()

        await wakeWith('outside')

        expect(outcomesIn(await launch())).toEqual([{ kind: 'drift' }])
    })

    it('takes a return on the home Wi-Fi as an arrival, if the phone was seen away meanwhile', async () => {
        const { wakeWith, phone, bridge } = await aDriftingPhone()
        phone.network.join('other')
        await wakeWith('outside')
        phone.network.join('wifi')

        await wakeWith('inside')

        expect(bridge.lights()[BEDSIDE]?.state.on).toBe(true)
    })

    it('does not hold back the next real departure', async () => {
        const { wakeWith, phone, bridge } = await aDriftingPhone()
        await wakeWith('inside')
        phone.network.join('other')

        await wakeWith('outside')

        expect(bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
    })

    it('is not applied hours later, when the app starts away from home', async () => {
        const harness = await aDriftingPhone()
        harness.phone.network.join('other')
        await harness.clock.delay(5 * HOUR)

        await harness.wakeWith('outside')

        expect(sentCommands(harness.bridge)).toEqual([])
    })
})

it('takes an exit on someone else’s Wi-Fi as a departure', async () => {
    const { wakeWith, phone, net, bridge } = await aHarnessWithPhone('inside')
    net.wifi.clear()
    phone.network.join('wifi')

    await wakeWith('outside')

    expect(bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
})

it('keeps only the newest 50 events', async () => {
    const { start, phone } = await aHarnessWithPhone('outside')
    const app = start('background')
    await phone.location.report('inside')

    for (let count = 0; count < MAX_ACTIVITY; count += 1)
        await phone.location.report(count % 2 === 0 ? 'outside' : 'inside')

    expect(outcomesIn(app)).toEqual(Array(50).fill({ kind: 'tooSoon' }))
})
