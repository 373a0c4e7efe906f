import { HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import { anAlarm, anEvent } from '../../../test/builders'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { patternsOn } from '../../../test/onBridge'
import { aScheduleHarness, aTimer, atTime } from '../../../test/schedules'
import { giveBridgeZone, saveSchedule, startTimer } from './manage'

describe('with the phone in New York and the bridge in Berlin', () => {
    async function aTrip() {
        const harness = await aScheduleHarness({ now: '2027-01-12T19:59:55Z' })
        harness.phone.locale.set({ timeZone: 'America/New_York' })
        await harness.reopen()
        await harness.waitUntil('2027-01-12T20:00Z')
        return harness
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
                await aScheduleHarness({ clockSkewMs })
            await edit(startTimer(aTimer()))
            await closeApp()

            await clock.delay(10 * MINUTE - 5 * SECOND)
            await reopen()
            expect([bridge.light(FLOOR_LAMP).on, status()?.kind]).toEqual([
                true,
                'active',
            ])
            await clock.delay(10 * SECOND)
            await reopen()
            expect([bridge.light(FLOOR_LAMP).on, status()?.kind]).toEqual([
                false,
                'done',
            ])
        })

        it('an event is done when the bridge’s clock reaches it', async () => {
            const { clock, edit, closeApp, reopen, status } =
                await aScheduleHarness({ clockSkewMs })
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
        const { edit, status } = await aScheduleHarness({ timeZone: 'none' })

        await edit(saveSchedule(anAlarm(when)))

        expect(status()).toEqual({ kind: 'failed', errorCode: 'noTimeZone' })
    })

    it('a zone that it does not list is given as one with the same clocks', async () => {
        const { bridge, phone, edit, reopen } = await aScheduleHarness({
            timeZone: 'none',
        })
        phone.locale.set({ timeZone: 'Asia/Istanbul' })
        await reopen()

        await edit(giveBridgeZone())

        expect(bridge.call('GET', '/config')).toHaveProperty(
            'localtime',
            expect.stringContaining('T21:00'),
        )
    })

    it('giving it the phone’s zone also writes what had failed', async () => {
        const { bridge, edit } = await aScheduleHarness({ timeZone: 'none' })
        await edit(saveSchedule(anEvent()))

        await edit(giveBridgeZone())

        expect(patternsOn(bridge)).toEqual(['2027-01-12T21:00:00'])
    })
})

it('an event keeps its instant when another app changes the bridge’s zone', async () => {
    const { bridge, edit, reopen } = await aScheduleHarness()
    await edit(saveSchedule(anEvent()))

    bridge.call('PUT', '/config', { timezone: 'Europe/London' })
    await reopen()

    expect(patternsOn(bridge)).toEqual(['2027-01-12T20:00:00'])
})
