import { lightTarget } from '../../../domain/lights/target'
import { DAY } from '../../../domain/time/time'
import {
    anAlarm,
    anEvent,
    FRIDAY,
    MONDAY,
    SUNDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
} from '../../../test/builders'
import { FLOOR_LAMP, WARDROBE } from '../../../test/demoHome'
import { heldBy, NOTHING_HELD, patternsOn } from '../../../test/onBridge'
import {
    aScheduleHarness,
    atTime,
    saveSunrise,
    SUNRISE,
} from '../../../test/schedules'
import { saveSchedule, switchSchedule } from './manage'

describe('an alarm', () => {
    it('fires at its time with the app closed', async () => {
        const { bridge, edit, closeApp, waitUntil } = await aScheduleHarness()
        await edit(saveSchedule(anAlarm()))
        await closeApp()

        await waitUntil('2027-01-13T06:59:59+01:00')
        expect(bridge.light(FLOOR_LAMP).on).toBe(true)
        await waitUntil('2027-01-13T07:00:00+01:00')
        expect(bridge.light(FLOOR_LAMP).on).toBe(false)
    })

    it('takes weekday 0 for Sunday, week after week', async () => {
        const { bridge, clock, edit, closeApp } = await aScheduleHarness()
        await edit(
            saveSunrise(),
            saveSchedule(anAlarm({ action: SUNRISE, weekdays: [SUNDAY] })),
        )
        await closeApp()

        for (let day = 0; day < 14; day += 1) {
            await clock.delay(DAY)
            bridge.setLight(WARDROBE, { on: false })
        }

        const litAt = bridge
            .lightChanges()
            .filter(({ state }) => state.on)
            .map(({ at }) => at)
        expect(litAt).toEqual([
            Date.parse('2027-01-17T07:00+01:00'),
            Date.parse('2027-01-24T07:00+01:00'),
        ])
    })

    it('switches off only the chosen lights', async () => {
        const { bridge, clock, edit, closeApp } = await aScheduleHarness()
        const target = lightTarget(FLOOR_LAMP)
        await edit(saveSchedule(anAlarm({ action: { kind: 'off', target } })))
        await closeApp()

        await clock.delay(DAY)

        expect(bridge.lightChanges()).toMatchObject([
            { lightId: FLOOR_LAMP, state: { on: false } },
        ])
    })

    it('shows its preset as it was last edited', async () => {
        const { bridge, clock, edit, closeApp } = await aScheduleHarness()
        await edit(saveSunrise(), saveSchedule(anAlarm({ action: SUNRISE })))
        await edit(saveSunrise({ [WARDROBE]: { on: true, bri: 90 } }))
        await closeApp()

        await clock.delay(DAY)

        expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 90 })
    })

    it('takes no more space after its preset is edited', async () => {
        const { bridge, clock, edit, closeApp } = await aScheduleHarness()
        await edit(saveSunrise(), saveSchedule(anAlarm({ action: SUNRISE })))
        await edit(saveSunrise({ [WARDROBE]: { on: true, bri: 90 } }))
        await closeApp()

        await clock.delay(DAY)

        expect(heldBy(bridge)).toEqual({ schedules: 1, rules: 0, scenes: 1 })
    })

    it('keeps only its new time after an edit', async () => {
        const { bridge, edit } = await aScheduleHarness()
        await edit(saveSchedule(anAlarm()))

        await edit(
            saveSchedule(
                anAlarm({
                    ...atTime('08:15'),
                    weekdays: [FRIDAY, MONDAY, TUESDAY, THURSDAY, WEDNESDAY],
                }),
            ),
        )

        expect(patternsOn(bridge)).toEqual(['W124/T08:15:00'])
    })

    it('takes no space on the bridge while it is switched off', async () => {
        const { bridge, edit } = await aScheduleHarness()
        await edit(saveSchedule(anAlarm()))

        await edit(switchSchedule(anAlarm(), false))

        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })

    it('promises no time while it is switched off', async () => {
        const { edit, list } = await aScheduleHarness()
        await edit(saveSchedule(anAlarm()))

        await edit(switchSchedule(anAlarm(), false))

        expect(list()).toMatchObject([
            { status: { kind: 'off' }, firesAt: null },
        ])
    })
})

describe('an event', () => {
    it('reads done after it fired with the app closed', async () => {
        const { bridge, edit, closeApp, waitUntil, reopen, status } =
            await aScheduleHarness()
        await edit(saveSchedule(anEvent()))
        await closeApp()

        await waitUntil(anEvent().at)
        await reopen()

        expect(bridge.light(FLOOR_LAMP).on).toBe(false)
        expect(status()).toEqual({ kind: 'done' })
    })

    it('gives its slots back after it fired', async () => {
        const { bridge, edit, closeApp, waitUntil, reopen } =
            await aScheduleHarness()
        await edit(saveSchedule(anEvent()))
        await closeApp()

        await waitUntil(anEvent().at)
        await reopen()

        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })

    it('stays done when its preset is edited later', async () => {
        const { bridge, edit, closeApp, waitUntil, reopen, status } =
            await aScheduleHarness()
        await edit(saveSunrise(), saveSchedule(anEvent({ action: SUNRISE })))
        await closeApp()
        await waitUntil(anEvent().at)
        await reopen()

        await edit(saveSunrise({ [WARDROBE]: { on: true, bri: 90 } }))

        expect(status()).toEqual({ kind: 'done' })
        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })

    it('is armed again when it is moved to a later time', async () => {
        const { bridge, edit, closeApp, waitUntil, reopen } =
            await aScheduleHarness()
        await edit(saveSchedule(anEvent()))
        await closeApp()
        await waitUntil(anEvent().at)
        await reopen()

        await edit(saveSchedule(anEvent({ at: '2027-01-13T20:00:00Z' })))

        expect(patternsOn(bridge)).toEqual(['2027-01-13T21:00:00'])
    })

    it('still reads off after its time has passed', async () => {
        const { clock, edit, closeApp, reopen, status } =
            await aScheduleHarness()
        await edit(saveSchedule(anEvent()))
        await edit(switchSchedule(anEvent(), false))
        await closeApp()

        await clock.delay(DAY)
        await reopen()

        expect(status()).toEqual({ kind: 'off' })
    })
})
