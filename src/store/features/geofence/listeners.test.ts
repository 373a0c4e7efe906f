import { HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import { aHarnessWithPhone, outcomesIn } from '../../../test/background'
import { sentCommands } from '../../../test/commands'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { isCommand } from '../../../test/harness'

const IOS_BUDGET_MS = 10 * SECOND
/** With replies this slow, the task sends its command but ends before the answer. */
const TOO_SLOW_MS = 4200

describe('leaving while the app still has its local route', () => {
    // A suspended app hears of no change of network.
    async function leaveUnnoticed(hasRemote: boolean) {
        const harness = await aHarnessWithPhone('inside', { hasRemote })
        harness.phone.network.join('wifi')
        const app = await harness.launch()
        await harness.clock.delay(3 * SECOND)
        harness.phone.lifecycle.setForeground(false)
        await harness.clock.delay(MINUTE)
        harness.net.wifi.clear()
        await harness.phone.location.report('outside')
        return { ...harness, app }
    }

    it('sends off once, by the remote host', async () => {
        const harness = await leaveUnnoticed(true)

        expect(sentCommands(harness.bridge)).toMatchObject([
            { body: { on: false } },
        ])
        expect(harness.app.state().status).toBe('remote')
    })

    it('logs a failure where there is no remote host', async () => {
        const { app } = await leaveUnnoticed(false)

        expect(outcomesIn(app)).toMatchObject([{ kind: 'failed' }])
    })
})

describe('a crossing while the phone is locked', () => {
    async function openAfterLockedEvent() {
        const harness = await aHarnessWithPhone('inside')
        harness.phone.secrets.setLocked(true)
        await harness.wakeWith('outside')
        harness.phone.secrets.setLocked(false)
        const app = await harness.launch()
        await harness.clock.delay(SECOND)
        return app
    }

    it('logs the locked storage as the cause', async () => {
        expect(outcomesIn(await openAfterLockedEvent())).toEqual([
            { kind: 'failed', errorCode: 'secretsLocked' },
        ])
    })

    it('stays paired', async () => {
        expect((await openAfterLockedEvent()).state().status).toBe('remote')
    })
})

it('keeps trying while the phone is between networks', async () => {
    const { wakeWith, phone, clock, bridge } = await aHarnessWithPhone('inside')
    phone.network.join('none')

    const task = wakeWith('outside')
    await clock.delay(5 * SECOND)
    phone.network.join('other')
    await task

    expect(bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
})

it('ends in the time that iOS gives when the bridge is silent', async () => {
    const { wakeWith, clock, bridge, launch } =
        await aHarnessWithPhone('inside')
    bridge.switches.unreachable = true
    const began = clock.now()

    await wakeWith('outside')

    expect(clock.now() - began).toBeLessThan(IOS_BUDGET_MS)
    expect(outcomesIn(await launch())).toMatchObject([{ kind: 'failed' }])
})

it('logs an action whose reply comes too late as not confirmed', async () => {
    const { wakeWith, bridge, launch } = await aHarnessWithPhone('inside')
    bridge.switches.latencyMs = TOO_SLOW_MS

    await wakeWith('outside')

    expect(bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
    expect(outcomesIn(await launch())).toEqual([
        { kind: 'unconfirmed', profile: 'Any time' },
    ])
})

it('ends in the time that iOS gives when the storage is slow', async () => {
    const { wakeWith, clock, phone } = await aHarnessWithPhone('inside')
    phone.storage.faults.readMs = MINUTE
    const began = clock.now()

    await wakeWith('outside')

    expect(clock.now() - began).toBeLessThan(IOS_BUDGET_MS)
})

it('keeps the geofence and the data when the storage cannot be read', async () => {
    const { wakeWith, phone } = await aHarnessWithPhone('inside')
    const stored = new Map(phone.storage.items)
    phone.storage.faults.failsReads = true

    await wakeWith('outside')

    expect(phone.location.watched()).not.toBeNull()
    expect(phone.storage.items).toEqual(stored)
})

it('switches the lights although the storage is full', async () => {
    const { wakeWith, phone, bridge } = await aHarnessWithPhone('inside')
    phone.storage.faults.failsWrites = true

    await wakeWith('outside')

    expect(bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
})

describe('a missed action', () => {
    it('is not applied when the bridge comes back', async () => {
        const harness = await aHarnessWithPhone('inside')
        harness.bridge.switches.unreachable = true
        harness.start('background')
        await harness.phone.location.report('outside')

        harness.bridge.switches.unreachable = false
        await harness.clock.delay(HOUR)
        await harness.wakeWith('outside')

        expect(sentCommands(harness.bridge)).toEqual([])
    })

    it('is not applied at the next start, if the system ended the task halfway', async () => {
        const harness = await aHarnessWithPhone('inside')
        harness.bridge.failNext('lostRequest', isCommand)
        harness.start('background')
        void harness.phone.location.report('outside')
        await harness.clock.delay(SECOND)
        harness.killApp()

        await harness.clock.delay(HOUR)
        await harness.wakeWith('outside')

        expect(harness.bridge.lights()[FLOOR_LAMP]?.state.on).toBe(true)
    })

    it('is logged and not applied, if the data loaded after the deadline', async () => {
        const harness = await aHarnessWithPhone('inside')
        harness.phone.storage.faults.readMs = 20 * SECOND
        harness.start('background')
        await harness.phone.location.report('outside')

        await harness.clock.delay(HOUR)
        harness.phone.storage.faults.readMs = 0
        await harness.wakeWith('outside')

        expect(sentCommands(harness.bridge)).toEqual([])
        expect(outcomesIn(await harness.launch())).toEqual([
            { kind: 'failed', errorCode: 'tooLate' },
        ])
    })
})
