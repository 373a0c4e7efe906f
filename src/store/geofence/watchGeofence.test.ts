import { HOUR, MINUTE, SECOND } from '../../domain/time'
import { aWorldWithPhone, outcomesIn } from '../../test/background'
import { sentCommands } from '../../test/commands'
import { isCommand } from '../../test/world'

const IOS_BUDGET_MS = 10 * SECOND

describe('Stale route on leaving', () => {
    // A suspended app hears of no change of network.
    async function leaveUnnoticed(hasRemote: boolean) {
        const world = await aWorldWithPhone('inside', { hasRemote })
        world.phone.network.join('wifi')
        const app = await world.launch()
        await world.clock.delay(3 * SECOND)
        world.phone.lifecycle.setForeground(false)
        await world.clock.delay(MINUTE)
        world.net.wifi.clear()
        await world.phone.location.report('outside')
        return { ...world, app }
    }

    it('sends off once, by the remote host', async () => {
        const world = await leaveUnnoticed(true)

        expect(sentCommands(world.bridge)).toMatchObject([
            { body: { on: false } },
        ])
        expect(world.app.state().status).toBe('remote')
    })

    it('logs a failure where there is no remote host', async () => {
        const { app } = await leaveUnnoticed(false)

        expect(outcomesIn(app)).toMatchObject([{ kind: 'failed' }])
    })
})

describe('Locked phone', () => {
    async function openAfterLockedEvent() {
        const world = await aWorldWithPhone('inside')
        world.phone.secrets.setLocked(true)
        await world.wakeWith('outside')
        world.phone.secrets.setLocked(false)
        const app = await world.launch()
        await world.clock.delay(SECOND)
        return app
    }

    it('logs the locked storage as the cause', async () => {
        expect(outcomesIn(await openAfterLockedEvent())).toEqual([
            { kind: 'failed', problem: 'secretsLocked' },
        ])
    })

    it('stays paired', async () => {
        expect((await openAfterLockedEvent()).state().status).toBe('remote')
    })
})

it('keeps trying while the phone is between networks', async () => {
    const { wakeWith, phone, clock, bridge } = await aWorldWithPhone('inside')
    phone.network.join('none')

    const task = wakeWith('outside')
    await clock.delay(5 * SECOND)
    phone.network.join('other')
    await task

    expect(bridge.lights()[1]?.state.on).toBe(false)
})

it('ends in the time that iOS gives when the bridge is silent', async () => {
    const { wakeWith, clock, bridge, launch } = await aWorldWithPhone('inside')
    bridge.switches.unreachable = true
    const began = clock.now()

    await wakeWith('outside')

    expect(clock.now() - began).toBeLessThan(IOS_BUDGET_MS)
    expect(outcomesIn(await launch())).toMatchObject([{ kind: 'failed' }])
})

it('ends in the time that iOS gives when the storage is slow', async () => {
    const { wakeWith, clock, phone } = await aWorldWithPhone('inside')
    phone.storage.faults.readMs = MINUTE
    const began = clock.now()

    await wakeWith('outside')

    expect(clock.now() - began).toBeLessThan(IOS_BUDGET_MS)
})

it('keeps the fence and the data when the storage cannot be read', async () => {
    const { wakeWith, phone } = await aWorldWithPhone('inside')
    const stored = new Map(phone.storage.items)
    phone.storage.faults.failsReads = true

    await wakeWith('outside')

    expect(phone.location.watched()).not.toBeNull()
    expect(phone.storage.items).toEqual(stored)
})

it('switches the lights although the storage is full', async () => {
    const { wakeWith, phone, bridge } = await aWorldWithPhone('inside')
    phone.storage.faults.failsWrites = true

    await wakeWith('outside')

    expect(bridge.lights()[1]?.state.on).toBe(false)
})

describe('a missed action', () => {
    it('is not applied when the bridge comes back', async () => {
        const world = await aWorldWithPhone('inside')
        world.bridge.switches.unreachable = true
        world.start('background')
        await world.phone.location.report('outside')

        world.bridge.switches.unreachable = false
        await world.clock.delay(HOUR)
        await world.wakeWith('outside')

        expect(sentCommands(world.bridge)).toEqual([])
    })

    it('is not applied at the next start, if the system ended the task halfway', async () => {
        const world = await aWorldWithPhone('inside')
        world.bridge.failNext('lostRequest', isCommand)
        world.start('background')
        void world.phone.location.report('outside')
        await world.clock.delay(SECOND)
        world.killApp()

        await world.clock.delay(HOUR)
        await world.wakeWith('outside')

        expect(world.bridge.lights()[1]?.state.on).toBe(true)
    })

    it('is logged and not applied, if the data loaded after the deadline', async () => {
        const world = await aWorldWithPhone('inside')
        world.phone.storage.faults.readMs = 20 * SECOND
        world.start('background')
        await world.phone.location.report('outside')

        await world.clock.delay(HOUR)
        world.phone.storage.faults.readMs = 0
        await world.wakeWith('outside')

        expect(sentCommands(world.bridge)).toEqual([])
        expect(outcomesIn(await world.launch())).toEqual([
            { kind: 'failed', problem: 'tooLate' },
        ])
    })
})
