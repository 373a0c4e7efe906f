import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { DAY, HOUR, MINUTE } from '../../../domain/time/time'
import { anAlarm, anEvent } from '../../../test/builders'
import { firingsOf, writesDuring } from '../../../test/onBridge'
import { aScheduleHarness, aTimer } from '../../../test/schedules'
import { selectIsClockWrong } from '../../core/bridgeResources/calendar'
import { saveSchedule, startTimer } from './manage'

const YEAR = 365 * DAY
const NEXT_WEEK = '2027-01-19T20:00:00Z'
/** 21:00 in Berlin. */
const TONIGHT = Date.parse(anEvent().at)

function distortConfig(bridge: FakeBridge, fields: object) {
    return bridge.distort(({ path }, reply) =>
        path.endsWith('/config') ? { ...(reply as object), ...fields } : reply,
    )
}

it.each([
    { UTC: '2036-02-07T06:28:16', localtime: '2036-02-07T07:28:16' },
    { UTC: '2000-01-01T00:00:00', localtime: '2000-01-01T01:00:00' },
    { UTC: '2000-01-01T00:00:00' },
    { localtime: '2036-02-07T07:28:16' },
    { localtime: 'none' },
])('next week’s event survives a config with %j', async (fields) => {
    const { bridge, clock, edit, closeApp } = await aScheduleHarness()
    await edit(saveSchedule(anEvent({ at: NEXT_WEEK })))

    distortConfig(bridge, fields)
    await edit()
    await closeApp()
    await clock.delay(8 * DAY)

    expect(firingsOf(bridge)).toEqual([Date.parse(NEXT_WEEK)])
})

describe.each([
    ['25 minutes back', -25 * MINUTE],
    ['25 minutes ahead', 25 * MINUTE],
    ['to the year 2000', -27 * YEAR],
    ['to the year 2036', 9 * YEAR],
])('when the bridge’s clock jumps %s', (_, jumpMs) => {
    it('there is a warning', async () => {
        const { app, bridge, edit } = await aScheduleHarness()

        bridge.jumpClock(jumpMs)
        await edit()

        expect(selectIsClockWrong(app().state())).toBe(true)
    })

    it('the warning ends once it is right again', async () => {
        const { app, bridge, edit } = await aScheduleHarness()

        bridge.jumpClock(jumpMs)
        await edit()

        bridge.jumpClock(-jumpMs)
        await edit()

        expect(selectIsClockWrong(app().state())).toBe(false)
    })

    it('nothing is written or removed', async () => {
        const { bridge, edit } = await aScheduleHarness()
        await edit(
            saveSchedule(anAlarm()),
            saveSchedule(anEvent()),
            startTimer(aTimer()),
        )

        bridge.jumpClock(jumpMs)

        expect(await writesDuring(bridge, edit)).toEqual([])
    })

    it('a running timer fires once, and reads done', async () => {
        const { bridge, clock, edit, closeApp, reopen, status } =
            await aScheduleHarness()
        await edit(startTimer(aTimer()))

        bridge.jumpClock(jumpMs)
        await edit()
        await closeApp()
        await clock.delay(11 * MINUTE)
        await reopen()

        expect(firingsOf(bridge)).toHaveLength(1)
        expect(status()).toEqual({ kind: 'done' })
    })
})

describe('when another app changes the bridge’s zone with the app closed', () => {
    async function anEveningIn(
        timezone: string,
        times: { changedAt: string; openedAt: string },
    ) {
        const harness = await aScheduleHarness()
        await harness.edit(saveSchedule(anEvent()))
        await harness.closeApp()
        await harness.waitUntil(`2027-01-12T${times.changedAt}Z`)
        harness.bridge.call('PUT', '/config', { timezone })
        await harness.waitUntil(`2027-01-12T${times.openedAt}Z`)
        await harness.reopen()
        await harness.closeApp()
        await harness.clock.delay(DAY)
        await harness.reopen()
        return harness
    }

    it('an event that fired early in Helsinki does not fire again', async () => {
        const { bridge, status } = await anEveningIn('Europe/Helsinki', {
            changedAt: '18:30',
            openedAt: '19:30',
        })

        expect(firingsOf(bridge)).toEqual([TONIGHT - HOUR])
        expect(status()).toEqual({ kind: 'done' })
    })

    it('an event that Helsinki’s time passed over fires at its instant', async () => {
        const { bridge, status } = await anEveningIn('Europe/Helsinki', {
            changedAt: '19:15',
            openedAt: '19:30',
        })

        expect(firingsOf(bridge)).toEqual([TONIGHT])
        expect(status()).toEqual({ kind: 'done' })
    })

    it('an event that is late in London is not deleted unfired', async () => {
        const { bridge, status } = await anEveningIn('Europe/London', {
            changedAt: '18:30',
            openedAt: '20:30',
        })

        expect(firingsOf(bridge)).toEqual([TONIGHT + HOUR])
        expect(status()).toEqual({ kind: 'done' })
    })
})

it('goes by the bridge’s offset where the phone’s zone table has another', async () => {
    const { bridge, clock, edit, closeApp } = await aScheduleHarness({
        timeZone: 'Europe/Helsinki',
    })
    distortConfig(bridge, { timezone: 'Europe/Berlin' })

    await edit(saveSchedule(anEvent()))
    await closeApp()
    await clock.delay(DAY)

    expect(firingsOf(bridge)).toEqual([TONIGHT])
})
