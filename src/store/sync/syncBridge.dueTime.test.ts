import { HOUR, MINUTE, SECOND } from '../../domain/time/time'
import { anEvent } from '../../test/builders'
import { FLOOR_LAMP, WARDROBE } from '../../test/demoHome'
import { requestTo } from '../../test/harness'
import { heldBy, NOTHING_HELD, ownPath } from '../../test/onBridge'
import {
    aScheduleHarness,
    aTimer,
    saveSunrise,
    SUNRISE,
} from '../../test/schedules'
import {
    retryFailedSchedules,
    saveSchedule,
    startTimer,
    switchSchedule,
} from '../features/schedules/manage'

const IN_A_MINUTE = '2027-01-12T18:01:00Z'
const NEW_LOOK = saveSunrise({ [WARDROBE]: { on: true, bri: 90 } })

describe.each([
    ['an event', saveSchedule(anEvent({ at: IN_A_MINUTE, action: SUNRISE }))],
    ['a timer', startTimer(aTimer({ durationSec: 60, action: SUNRISE }))],
])('%s', (_, save) => {
    it('that never reached the bridge is missed, and does not fire late', async () => {
        const { bridge, clock, phone, edit, closeApp, reopen, status } =
            await aScheduleHarness()
        phone.network.join('none')
        await edit(saveSunrise(), save)
        await closeApp()
        await clock.delay(HOUR)

        phone.network.join('wifi')
        await reopen()
        await edit(retryFailedSchedules())
        await clock.delay(10 * SECOND)

        expect(status()).toEqual({ kind: 'missed' })
        expect(bridge.lightChanges()).toEqual([])
    })

    it('that reached the bridge just as the app was killed reads done', async () => {
        const { app, clock, edit, upon, killApp, reopen, status } =
            await aScheduleHarness()
        await edit(saveSunrise())
        upon(requestTo('POST', 'schedules'), killApp)

        await app().dispatch(save)
        await clock.delay(HOUR)
        await reopen()

        expect(status()).toEqual({ kind: 'done' })
    })

    it('stays done when the app is killed while it gives the slots back', async () => {
        const { clock, edit, upon, closeApp, killApp, launch, reopen, status } =
            await aScheduleHarness()
        await edit(saveSunrise(), save)
        await closeApp()
        await clock.delay(HOUR)

        upon(requestTo('DELETE', 'schedules'), killApp)
        await launch()
        await clock.delay(3 * SECOND)
        await reopen()

        expect(status()).toEqual({ kind: 'done' })
    })

    it.each([1, 3, 5, 7, 9, 12, 15, 20])(
        'fires once when its preset is edited %i s before, on a slow bridge',
        async (seconds) => {
            const { app, bridge, clock, edit, firesAt, status } =
                await aScheduleHarness()
            await edit(saveSunrise(), save)
            await clock.delay(
                (firesAt() ?? NaN) - seconds * SECOND - clock.now(),
            )
            bridge.switches.latencyMs = SECOND

            await app().dispatch(NEW_LOOK)
            // Switched off each second, the light shows every firing.
            for (let second = 0; second < 60; second += 1) {
                await clock.delay(SECOND)
                bridge.setLight(WARDROBE, { on: false })
            }
            await edit()

            expect(
                bridge.lightChanges().filter(({ state }) => state.on),
            ).toHaveLength(1)
            expect(status()).toEqual({ kind: 'done' })
        },
    )

    it('is not written again when it fired while a rewrite was held up', async () => {
        const { bridge, clock, edit, upon } = await aScheduleHarness()
        await edit(saveSunrise(), save)
        upon(requestTo('GET', 'schedules/'), () => clock.delay(2 * MINUTE))

        await edit(NEW_LOOK)
        await clock.delay(10 * SECOND)

        expect(bridge.lightChanges()).toHaveLength(1)
        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })

    it('reads done when it fired during a long round', async () => {
        const { clock, edit, upon, list } = await aScheduleHarness()
        const earlierInList = anEvent({ id: 'other' })
        await edit(saveSunrise(), saveSchedule(earlierInList), save)
        upon(requestTo('DELETE', 'scenes'), () => clock.delay(2 * MINUTE))

        await edit(switchSchedule(earlierInList, false))
        await edit()

        expect(list()[1]?.status).toEqual({ kind: 'done' })
    })

    it.each([
        ['removed', 'DELETE', undefined],
        ['disabled', 'PUT', { status: 'disabled' }],
    ])('that another app %s is missed', async (_what, method, body) => {
        const { bridge, clock, edit, closeApp, reopen, status } =
            await aScheduleHarness()
        await edit(saveSunrise(), save)
        bridge.call(method, ownPath(bridge, 'schedules'), body)
        await reopen()
        await closeApp()

        await clock.delay(HOUR)
        await reopen()

        expect(status()).toEqual({ kind: 'missed' })
        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })
})

it('an event that fired since its switch-off had failed reads done', async () => {
    const { bridge, clock, edit, closeApp, reopen, status } =
        await aScheduleHarness()
    const event = anEvent({ at: IN_A_MINUTE })
    await edit(saveSchedule(event))
    bridge.switches.refusing = true
    await edit(switchSchedule(event, false))
    await closeApp()

    await clock.delay(HOUR)
    await reopen()

    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
    expect(status()).toEqual({ kind: 'done' })
})

it('an event whose move to an earlier time failed does not fire at the old one once it reads missed', async () => {
    const { bridge, clock, phone, edit, closeApp, reopen, status } =
        await aScheduleHarness()
    await edit(saveSchedule(anEvent()))
    phone.network.join('none')
    await edit(saveSchedule(anEvent({ at: IN_A_MINUTE })))
    await closeApp()
    await clock.delay(HOUR)

    phone.network.join('wifi')
    await reopen()

    expect(status()).toEqual({ kind: 'missed' })
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})

it('an event whose look another app changed reads past once it has fired', async () => {
    const { bridge, clock, edit, closeApp, reopen, status } =
        await aScheduleHarness()
    await edit(saveSchedule(anEvent({ at: IN_A_MINUTE })))
    bridge.call('PUT', ownPath(bridge, 'scenes'), { lights: [FLOOR_LAMP] })
    await reopen()
    await closeApp()

    await clock.delay(HOUR)
    await reopen()

    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
    expect(status()).toEqual({ kind: 'past' })
})

it('a timer that is started again just as it is cleared away does not read done', async () => {
    const { app, clock, phone, edit, upon, status } = await aScheduleHarness()
    const start = startTimer(aTimer({ durationSec: 60 }))
    await edit(start)
    await clock.delay(55 * SECOND)
    await edit()

    upon(requestTo('DELETE', 'scenes'), async () => {
        await app().dispatch(start)
        phone.network.join('none')
    })
    await clock.delay(15 * SECOND)

    expect(status()).toEqual({ kind: 'failed', errorCode: 'offline' })
})
