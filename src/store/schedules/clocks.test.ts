import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time'
import { anAlarm, anEvent } from '../../test/builders'
import {
    aScheduleWorld,
    aTimer,
    atTime,
    aWakeUp,
    FLOOR_LAMP,
    patternsOn,
    saveSunrise,
    SUNRISE,
    WARDROBE,
} from '../../test/schedules'
import { giveBridgeZone, saveSchedule, startTimer } from './manage'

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
                await aScheduleWorld({ now })
            await edit(
                saveSunrise(),
                saveSchedule(anAlarm({ action: SUNRISE })),
            )
            expect(firesAt()).toBe(Date.parse(due))

            await closeApp()
            await clock.delay(DAY)

            expect(bridge.lampChanges()).toMatchObject([
                { at: Date.parse(due) },
            ])
        },
    )

    it.each([SPRING_EVE, AUTUMN_EVE])(
        'a timer started at %s runs its true length',
        async (now) => {
            const { bridge, clock, edit, closeApp } = await aScheduleWorld({
                now,
            })
            await edit(startTimer(aTimer({ durationSec: 12 * 3600 })))
            await closeApp()

            await clock.delay(12 * HOUR - 2 * SECOND)
            expect(bridge.lamp(FLOOR_LAMP).on).toBe(true)
            await clock.delay(4 * SECOND)
            expect(bridge.lamp(FLOOR_LAMP).on).toBe(false)
        },
    )

    it.each([
        [SPRING_EVE, '2027-03-28T09:00+02:00'],
        [AUTUMN_EVE, '2027-10-31T09:00+01:00'],
    ])(
        'an event set at %s for %s fires then, and reads done',
        async (now, at) => {
            const { bridge, clock, edit, closeApp, reopen, status } =
                await aScheduleWorld({ now })
            await edit(
                saveSunrise(),
                saveSchedule(anEvent({ at, action: SUNRISE })),
            )
            await closeApp()

            await clock.delay(DAY)
            await reopen()

            expect(bridge.lampChanges()).toMatchObject([{ at: Date.parse(at) }])
            expect(status()).toEqual({ kind: 'done' })
        },
    )

    it.each(['02:30', '03:00'])(
        'a fade towards %s starts in the skipped hour, so that night is left out whole',
        async (time) => {
            const { bridge, clock, edit, closeApp, firesAt } =
                await aScheduleWorld({ now: SPRING_EVE })
            await edit(saveSunrise(), saveSchedule(aWakeUp(atTime(time))))
            expect(firesAt()).toBe(Date.parse(`2027-03-29T${time}+02:00`))

            await closeApp()
            await clock.delay(DAY)

            expect(bridge.lampChanges()).toEqual([])
        },
    )

    it('a fade that starts right after the skipped hour still starts at the minimum', async () => {
        const { bridge, edit, closeApp, waitUntil } = await aScheduleWorld({
            now: SPRING_EVE,
        })
        await edit(saveSunrise(), saveSchedule(aWakeUp(atTime('03:30'))))
        await closeApp()

        await waitUntil('2027-03-28T03:00:05+02:00')

        expect(bridge.lamp(WARDROBE)).toMatchObject({ on: true, bri: 1 })
    })

    it('a fade that starts in the repeated hour is promised for when it really ends', async () => {
        const { bridge, edit, closeApp, firesAt, waitUntil } =
            await aScheduleWorld({ now: AUTUMN_EVE })
        await edit(saveSunrise(), saveSchedule(aWakeUp(atTime('03:00'))))
        expect(firesAt()).toBe(Date.parse('2027-10-31T03:00+02:00'))

        await closeApp()
        await waitUntil('2027-10-31T03:00+02:00')

        expect(bridge.lamp(WARDROBE)).toMatchObject({ on: true, bri: 254 })
    })
})

describe('with the phone in New York and the bridge in Berlin', () => {
    async function aTrip() {
        const world = await aScheduleWorld({ now: '2027-01-12T19:59:55Z' })
        world.phone.locale.set({ timeZone: 'America/New_York' })
        await world.reopen()
        await world.waitUntil('2027-01-12T20:00Z')
        return world
    }

    it('a ten-minute timer that began at 20:00 UTC ends at 20:10 UTC', async () => {
        const { bridge, edit, waitUntil, closeApp, reopen, firesAt } =
            await aTrip()
        await edit(startTimer(aTimer({ durationSec: 600 })))
        await closeApp()

        await waitUntil('2027-01-12T20:04Z')
        await reopen()

        expect(firesAt()).toBe(Date.parse('2027-01-12T20:10Z'))
        expect(patternsOn(bridge)).toEqual(['PT00:10:00'])
    })

    it('an event for 20:06 UTC is written as 21:06:00', async () => {
        const { bridge, edit } = await aTrip()

        await edit(saveSchedule(anEvent({ at: '2027-01-12T20:06Z' })))

        expect(patternsOn(bridge)).toEqual(['2027-01-12T21:06:00'])
    })

    it('an alarm is promised for its time at home', async () => {
        const { edit, firesAt } = await aTrip()

        await edit(saveSchedule(anAlarm()))

        expect(firesAt()).toBe(Date.parse('2027-01-13T07:00+01:00'))
    })
})

describe.each([HOUR, -HOUR])(
    'with a bridge whose clock is off by %i ms',
    (clockSkewMs) => {
        it('a timer runs its true length, and is done only then', async () => {
            const { bridge, clock, edit, closeApp, reopen, status } =
                await aScheduleWorld({ clockSkewMs })
            await edit(startTimer(aTimer()))
            await closeApp()

            await clock.delay(10 * MINUTE - 5 * SECOND)
            await reopen()
            expect([bridge.lamp(FLOOR_LAMP).on, status()?.kind]).toEqual([
                true,
                'active',
            ])
            await clock.delay(10 * SECOND)
            await reopen()
            expect([bridge.lamp(FLOOR_LAMP).on, status()?.kind]).toEqual([
                false,
                'done',
            ])
        })

        it('an event is done when the bridge’s clock reaches it', async () => {
            const { clock, edit, closeApp, reopen, status } =
                await aScheduleWorld({ clockSkewMs })
            await edit(saveSchedule(anEvent()))
            await closeApp()

            await clock.delay(2 * HOUR - clockSkewMs - 10 * SECOND)
            await reopen()
            expect(status()?.kind).toBe('active')
            await clock.delay(20 * SECOND)
            await reopen()
            expect(status()?.kind).toBe('done')
        })
    },
)

describe('on a bridge with no time zone', () => {
    it.each([
        atTime('07:00'),
        { trigger: { kind: 'dusk', delayMin: 0 } } as const,
    ])('an alarm by $trigger.kind fails for that reason', async (when) => {
        const { edit, status } = await aScheduleWorld({ timeZone: 'none' })

        await edit(saveSchedule(anAlarm(when)))

        expect(status()).toEqual({ kind: 'failed', problem: 'noTimeZone' })
    })

    it('giving it the phone’s zone also writes what had failed', async () => {
        const { bridge, edit } = await aScheduleWorld({ timeZone: 'none' })
        await edit(saveSchedule(anEvent()))

        await edit(giveBridgeZone())

        expect(patternsOn(bridge)).toEqual(['2027-01-12T21:00:00'])
    })
})

it('an event keeps its instant when another app changes the bridge’s zone', async () => {
    const { bridge, edit, reopen } = await aScheduleWorld()
    await edit(saveSchedule(anEvent()))

    bridge.call('PUT', '/config', { timezone: 'Europe/London' })
    await reopen()

    expect(patternsOn(bridge)).toEqual(['2027-01-12T20:00:00'])
})
