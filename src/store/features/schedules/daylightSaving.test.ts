import { DAY, HOUR, SECOND } from '../../../domain/time/time'
import { anAlarm, anEvent } from '../../../test/builders'
import { FLOOR_LAMP, WARDROBE } from '../../../test/demoHome'
import {
    aScheduleHarness,
    aTimer,
    atTime,
    aWakeUp,
    saveSunrise,
    SUNRISE,
} from '../../../test/schedules'
import { saveSchedule, startTimer } from './manage'

// Berlin's clocks go from 02:00 to 03:00 on 28 March, and back on 31 October.
const SPRING_EVE = '2027-03-27T20:00+01:00'
const AUTUMN_EVE = '2027-10-30T20:00+02:00'

describe('when the clocks change', () => {
    it.each([
        [SPRING_EVE, '2027-03-28T07:00+02:00'],
        [AUTUMN_EVE, '2027-10-31T07:00+01:00'],
    ])(
        'an alarm set at %s is promised for %s, and fires then',
        async (now, due) => {
            const { bridge, clock, edit, closeApp, firesAt } =
                await aScheduleHarness({ now })
            await edit(
                saveSunrise(),
                saveSchedule(anAlarm({ action: SUNRISE })),
            )
            expect(firesAt()).toBe(Date.parse(due))

            await closeApp()
            await clock.delay(DAY)

            expect(bridge.lightChanges()).toMatchObject([
                { at: Date.parse(due) },
            ])
        },
    )

    it.each([SPRING_EVE, AUTUMN_EVE])(
        'a timer started at %s runs its true length',
        async (now) => {
            const { bridge, clock, edit, closeApp } = await aScheduleHarness({
                now,
            })
            await edit(startTimer(aTimer({ durationSec: 12 * 3600 })))
            await closeApp()

            await clock.delay(12 * HOUR - 2 * SECOND)
            expect(bridge.light(FLOOR_LAMP).on).toBe(true)
            await clock.delay(4 * SECOND)
            expect(bridge.light(FLOOR_LAMP).on).toBe(false)
        },
    )

    it.each([
        [SPRING_EVE, '2027-03-28T09:00+02:00'],
        [AUTUMN_EVE, '2027-10-31T09:00+01:00'],
    ])(
        'an event set at %s for %s fires then, and reads done',
        async (now, at) => {
            const { bridge, clock, edit, closeApp, reopen, status } =
                await aScheduleHarness({ now })
            await edit(
                saveSunrise(),
                saveSchedule(anEvent({ at, action: SUNRISE })),
            )
            await closeApp()

            await clock.delay(DAY)
            await reopen()

            expect(bridge.lightChanges()).toMatchObject([
                { at: Date.parse(at) },
            ])
            expect(status()).toEqual({ kind: 'done' })
        },
    )

    it.each(['02:30', '03:00'])(
        'a fade towards %s starts in the skipped hour, so that night is left out whole',
        async (time) => {
            const { bridge, clock, edit, closeApp, firesAt } =
                await aScheduleHarness({ now: SPRING_EVE })
            await edit(saveSunrise(), saveSchedule(aWakeUp(atTime(time))))
            expect(firesAt()).toBe(Date.parse(`2027-03-29T${time}+02:00`))

            await closeApp()
            await clock.delay(DAY)

            expect(bridge.lightChanges()).toEqual([])
        },
    )

    it('a fade that starts right after the skipped hour still starts at the minimum', async () => {
        const { bridge, edit, closeApp, waitUntil } = await aScheduleHarness({
            now: SPRING_EVE,
        })
        await edit(saveSunrise(), saveSchedule(aWakeUp(atTime('03:30'))))
        await closeApp()

        await waitUntil('2027-03-28T03:00:05+02:00')

        expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 1 })
    })

    it('a fade that starts in the repeated hour is promised for when it really ends', async () => {
        const { bridge, edit, closeApp, firesAt, waitUntil } =
            await aScheduleHarness({ now: AUTUMN_EVE })
        await edit(saveSunrise(), saveSchedule(aWakeUp(atTime('03:00'))))
        expect(firesAt()).toBe(Date.parse('2027-10-31T03:00+02:00'))

        await closeApp()
        await waitUntil('2027-10-31T03:00+02:00')

        expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 254 })
    })
})
