import { DAY } from '../../../domain/time/time'
import { anAlarm, MONDAY, SUNDAY } from '../../../test/builders'
import {
    DEMO_SCENE_COUNT,
    FLOOR_LAMP,
    FLOOR_LAMP_BRI,
    HALF_FLOOR_LAMP_BRI,
    PLUG,
    WARDROBE,
} from '../../../test/demoHome'
import { HALF_BRI } from '../../../test/lights'
import { heldBy, patternsOn } from '../../../test/onBridge'
import {
    aScheduleHarness,
    atTime,
    aWakeUp,
    saveSunrise,
    WITH_PLUG,
} from '../../../test/schedules'
import { saveSchedule } from './manage'

it.each([
    { apiVersion: '1.72.0', generation: 'httpBlocked' },
    { apiVersion: '1.16.0', generation: 'httpOnly' },
] as const)(
    'wakes from the minimum, not at full blast, on API $apiVersion',
    async (options) => {
        const { bridge, edit, closeApp, waitUntil } =
            await aScheduleHarness(options)
        bridge.setLight(WARDROBE, { on: false, bri: 254 })
        await edit(saveSunrise(), saveSchedule(aWakeUp()))
        await closeApp()

        await waitUntil('2027-01-13T06:29+01:00')
        expect(bridge.light(WARDROBE).on).toBe(false)
        await waitUntil('2027-01-13T06:30+01:00')
        expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 1 })
        await waitUntil('2027-01-13T06:45+01:00')
        expect(bridge.light(WARDROBE).bri).toBe(HALF_BRI)
        await waitUntil('2027-01-13T07:00+01:00')
        expect(bridge.light(WARDROBE).bri).toBe(254)
    },
)

it('starts a fade over midnight on the day before', async () => {
    const { bridge, edit, closeApp, waitUntil } = await aScheduleHarness()
    await edit(
        saveSunrise(),
        saveSchedule(aWakeUp({ ...atTime('00:10'), weekdays: [SUNDAY] })),
    )
    await closeApp()

    await waitUntil('2027-01-16T23:39+01:00')
    expect(bridge.light(WARDROBE).on).toBe(false)
    await waitUntil('2027-01-16T23:40+01:00')
    expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 1 })
    await waitUntil('2027-01-17T00:10+01:00')
    expect(bridge.light(WARDROBE).bri).toBe(254)
})

it('sets off a fade that starts at midnight on the weekday before', async () => {
    const { bridge, edit } = await aScheduleHarness()

    await edit(
        saveSunrise(),
        saveSchedule(aWakeUp({ ...atTime('00:30'), weekdays: [MONDAY] })),
    )

    expect(patternsOn(bridge)).toEqual(['W001/T23:59:55'])
})

it('fades out towards an alarm that switches lights off', async () => {
    const { bridge, edit, closeApp, waitUntil } = await aScheduleHarness()
    await edit(saveSchedule(anAlarm({ ...atTime('23:30'), fadeMin: 10 })))
    await closeApp()

    await waitUntil('2027-01-12T23:20+01:00')
    expect(bridge.light(FLOOR_LAMP)).toMatchObject({
        on: true,
        bri: FLOOR_LAMP_BRI,
    })
    await waitUntil('2027-01-12T23:25+01:00')
    expect(bridge.light(FLOOR_LAMP)).toMatchObject({
        on: true,
        bri: HALF_FLOOR_LAMP_BRI,
    })
    await waitUntil('2027-01-12T23:30+01:00')
    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
})

it('never lights a light that the preset leaves off', async () => {
    const { bridge, clock, edit, closeApp } = await aScheduleHarness()
    const states = {
        [FLOOR_LAMP]: { on: true, bri: 254 },
        [WARDROBE]: { on: false },
    }
    await edit(saveSunrise(states), saveSchedule(aWakeUp()))
    await closeApp()

    await clock.delay(DAY)

    expect(bridge.lightChanges().map(({ lightId }) => lightId)).toEqual([
        FLOOR_LAMP,
    ])
})

it('switches a plug at the end of the fade', async () => {
    const { bridge, edit, closeApp, waitUntil } = await aScheduleHarness()
    await edit(saveSunrise(WITH_PLUG), saveSchedule(aWakeUp()))
    await closeApp()

    await waitUntil('2027-01-13T06:59+01:00')
    expect(bridge.light(PLUG).on).toBe(false)
    await waitUntil('2027-01-13T07:00+01:00')
    expect(bridge.light(PLUG).on).toBe(true)
})

it('promises today for an alarm that is saved during its fade', async () => {
    const { edit, firesAt } = await aScheduleHarness({
        now: '2027-01-13T06:45+01:00',
    })

    await edit(saveSunrise(), saveSchedule(aWakeUp()))

    expect(firesAt()).toBe(Date.parse('2027-01-13T07:00+01:00'))
})

it('goes on promising today when the preset is edited during the fade', async () => {
    const { edit, firesAt, waitUntil } = await aScheduleHarness({
        now: '2027-01-13T06:29:40+01:00',
    })
    await edit(saveSunrise(), saveSchedule(aWakeUp()))
    await waitUntil('2027-01-13T06:30:10+01:00')

    await edit(saveSunrise({ [WARDROBE]: { on: true, bri: 90 } }))

    expect(firesAt()).toBe(Date.parse('2027-01-13T07:00+01:00'))
})

it('does not leave the lights at their minimum when the preset is edited as the fade starts', async () => {
    const { bridge, edit, closeApp, waitUntil } = await aScheduleHarness({
        now: '2027-01-13T06:29:40+01:00',
    })
    await edit(saveSunrise(), saveSchedule(aWakeUp()))
    await waitUntil('2027-01-13T06:29:59.700+01:00')

    await edit(saveSunrise({ [WARDROBE]: { on: true, bri: 254, ct: 300 } }))
    await closeApp()
    await waitUntil('2027-01-13T07:00+01:00')

    expect(bridge.light(WARDROBE).bri).toBe(254)
})

it('follows an edit of its preset on a bridge with no scene to spare', async () => {
    const { bridge, clock, edit, closeApp } = await aScheduleHarness({
        limits: { scenes: DEMO_SCENE_COUNT + 1 },
    })
    await edit(saveSunrise(), saveSchedule(aWakeUp()))

    await edit(saveSunrise({ [WARDROBE]: { on: true, bri: 90 } }))
    await closeApp()
    await clock.delay(DAY)

    expect(bridge.light(WARDROBE).bri).toBe(90)
    expect(heldBy(bridge)).toEqual({ schedules: 1, rules: 2, scenes: 1 })
})
