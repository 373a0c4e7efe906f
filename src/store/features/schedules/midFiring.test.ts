import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import { anAlarm, anEvent } from '../../../test/builders'
import {
    FLOOR_LAMP,
    HALF_FLOOR_LAMP_BRI,
    PLUG,
    WARDROBE,
} from '../../../test/demoHome'
import { HALF_BRI } from '../../../test/lights'
import { heldBy, NOTHING_HELD, switchingsOf } from '../../../test/onBridge'
import {
    aScheduleHarness,
    aTimer,
    atTime,
    aWakeUp,
    saveSunrise,
    SUNRISE,
    WITH_PLUG,
} from '../../../test/schedules'
import { stopFade, undoException } from './exceptions'
import {
    deleteSchedule,
    saveSchedule,
    startTimer,
    switchSchedule,
} from './manage'

describe('an alarm for 07:00 with a 30-minute fade that is saved at 06:40', () => {
    async function aLateAlarm() {
        const harness = await aScheduleHarness({
            now: '2027-01-13T06:40+01:00',
        })
        await harness.edit(saveSunrise(WITH_PLUG), saveSchedule(aWakeUp()))
        await harness.closeApp()
        return harness
    }

    it('fades today, from the minimum, in the time that is left', async () => {
        const { bridge, waitUntil } = await aLateAlarm()

        await waitUntil('2027-01-13T06:50+01:00')
        expect(bridge.light(WARDROBE).bri).toBeCloseTo(HALF_BRI, -1)
        await waitUntil('2027-01-13T07:00+01:00')
        expect(bridge.light(WARDROBE).bri).toBe(254)
    })

    it('switches its plug at 07:00', async () => {
        const { bridge, clock } = await aLateAlarm()

        await clock.delay(HOUR)

        expect(switchingsOf(bridge, PLUG)).toEqual(['Wed 07:00 on'])
    })

    it('does not light again what is switched off afterwards', async () => {
        const { bridge, reopen } = await aLateAlarm()

        bridge.setLight(WARDROBE, { on: false })
        await reopen()

        expect(bridge.light(WARDROBE).on).toBe(false)
    })
})

describe('halfway through a fade', () => {
    async function aRunningFade(alarm = aWakeUp()) {
        const harness = await aScheduleHarness()
        await harness.edit(saveSunrise(WITH_PLUG), saveSchedule(alarm))
        await harness.closeApp()
        await harness.waitUntil('2027-01-13T06:45+01:00')
        await harness.reopen()
        return harness
    }

    it('the card shows it', async () => {
        const { list } = await aRunningFade()

        expect(list()[0]?.fading?.fadeEndsAt).toBe(
            Date.parse('2027-01-13T07:00+01:00'),
        )
    })

    it.each([
        ['Stop', stopFade('alarm')],
        ['switching the alarm off', switchSchedule(aWakeUp(), false)],
        ['deleting the alarm', deleteSchedule('alarm')],
        [
            'moving the alarm to the evening',
            saveSchedule(aWakeUp(atTime('20:00'))),
        ],
    ])('%s keeps the lights where they are', async (_, edit) => {
        const harness = await aRunningFade()

        await harness.edit(edit)
        await harness.closeApp()
        await harness.clock.delay(HOUR)

        expect(harness.bridge.light(WARDROBE)).toMatchObject({
            on: true,
            bri: HALF_BRI,
        })
        expect(harness.bridge.light(PLUG).on).toBe(false)
    })

    it('a stop that could not reach the bridge is made up for', async () => {
        const { bridge, clock, phone, edit, closeApp, reopen } =
            await aRunningFade()
        phone.network.join('none')
        await edit(switchSchedule(aWakeUp(), false))

        phone.network.join('wifi')
        await reopen()
        await closeApp()
        await clock.delay(HOUR)

        expect(bridge.light(WARDROBE).bri).toBeCloseTo(HALF_BRI, -1)
    })

    it('a stopped alarm fires again the next day', async () => {
        const { bridge, clock, edit, closeApp } = await aRunningFade()

        await edit(stopFade('alarm'))
        await closeApp()
        await clock.delay(DAY + HOUR)

        expect(switchingsOf(bridge, PLUG)).toEqual(['Thu 07:00 on'])
    })

    it.each([
        ['a new name', [saveSchedule(aWakeUp({ name: 'Early' }))]],
        [
            'a stop that is undone',
            [stopFade('alarm'), undoException('alarm', '2027-01-13')],
        ],
    ])('the look is still reached after %s', async (_, edits) => {
        const { bridge, edit, closeApp, waitUntil } = await aRunningFade()

        for (const each of edits) await edit(each)
        await closeApp()
        await waitUntil('2027-01-13T07:00:02+01:00')

        expect([bridge.light(WARDROBE).bri, bridge.light(PLUG).on]).toEqual([
            254,
            true,
        ])
    })

    it('stopping a fade-out keeps on what was on', async () => {
        const { bridge, clock, edit, closeApp } = await aRunningFade(
            anAlarm({ fadeMin: 30 }),
        )

        await edit(stopFade('alarm'))
        await closeApp()
        await clock.delay(HOUR)

        expect(bridge.light(FLOOR_LAMP)).toMatchObject({
            on: true,
            bri: HALF_FLOOR_LAMP_BRI,
        })
    })

    it('stopping a fade-out lights nothing else', async () => {
        const { bridge, clock, edit, closeApp } = await aRunningFade(
            anAlarm({ fadeMin: 30 }),
        )

        await edit(stopFade('alarm'))
        await closeApp()
        await clock.delay(HOUR)

        expect(bridge.light(WARDROBE).on).toBe(false)
    })
})

describe.each([
    [
        'a timer',
        (changes: object) =>
            startTimer(aTimer({ durationSec: 1200, ...changes })),
    ],
    [
        'an event',
        (changes: object) =>
            saveSchedule(anEvent({ at: '2027-01-12T18:20:00Z', ...changes })),
    ],
])('%s in 20 minutes', (_, save) => {
    it.each([
        [10, 15],
        [30, 10],
    ])(
        'with a fade of %i is half bright after %i',
        async (fadeMin, minutes) => {
            const { bridge, clock, edit, closeApp } = await aScheduleHarness()
            await edit(saveSunrise(), save({ action: SUNRISE, fadeMin }))
            await closeApp()

            await clock.delay(minutes * MINUTE)

            expect(bridge.light(WARDROBE).bri).toBeCloseTo(HALF_BRI, -1)
        },
    )

    it('fades out', async () => {
        const { bridge, clock, edit, closeApp } = await aScheduleHarness()
        await edit(save({ fadeMin: 10 }))
        await closeApp()

        await clock.delay(15 * MINUTE)

        expect(bridge.light(FLOOR_LAMP).bri).toBeCloseTo(
            HALF_FLOOR_LAMP_BRI,
            -1,
        )
    })

    it('lights nothing that is off as it fades out', async () => {
        const { bridge, clock, edit, closeApp } = await aScheduleHarness()
        await edit(save({ fadeMin: 10 }))
        await closeApp()

        await clock.delay(15 * MINUTE)

        expect(bridge.light(WARDROBE).on).toBe(false)
    })

    it('reads active during its fade, and done after it', async () => {
        const { bridge, clock, edit, closeApp, reopen, status } =
            await aScheduleHarness()
        await edit(save({ fadeMin: 10 }))
        const kinds = []

        for (const ms of [15 * MINUTE, 5 * MINUTE + 10 * SECOND]) {
            await closeApp()
            await clock.delay(ms)
            await reopen()
            kinds.push(status()?.kind)
        }

        expect(kinds).toEqual(['active', 'done'])
        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })
})
