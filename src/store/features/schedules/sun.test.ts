import { DAY, HOUR, MINUTE } from '../../../domain/time/time'
import { anAlarm, FRIDAY } from '../../../test/builders'
import { PLUG, WARDROBE } from '../../../test/demoHome'
import {
    aDuskAlarm,
    aSunlitHarness,
    saveSunrise,
    SUNRISE,
    WITH_PLUG,
} from '../../../test/schedules'
import { saveSchedule } from './manage'

// On 12 January the sun sets on Berlin at 16:16, and the bridge calls it dusk half an hour before.
const BEFORE_DUSK = '2027-01-12T15:00+01:00'
const AFTER_DUSK = '2027-01-12T16:00+01:00'

it.each([
    { kind: 'dusk', delayMin: 0, about: '2027-01-13T15:48+01:00' },
    { kind: 'dusk', delayMin: 45, about: '2027-01-13T16:33+01:00' },
    { kind: 'dawn', delayMin: 0, about: '2027-01-13T08:42+01:00' },
] as const)(
    'fires $delayMin minutes after $kind with the app closed, just when the list said',
    async ({ about, ...trigger }) => {
        const { bridge, clock, edit, closeApp, firesAt } =
            await aSunlitHarness()
        await edit(saveSchedule(anAlarm({ action: SUNRISE, trigger })))
        const promised = firesAt() ?? NaN
        await closeApp()

        await clock.delay(DAY)

        expect(Math.abs(promised - Date.parse(about))).toBeLessThan(2 * MINUTE)
        expect(bridge.lightChanges()).toMatchObject([{ at: promised }])
    },
)

it('fires only on its weekdays', async () => {
    const { bridge, edit, closeApp, waitUntil } = await aSunlitHarness()
    await edit(saveSchedule(aDuskAlarm(0, { weekdays: [FRIDAY] })))
    await closeApp()

    await waitUntil('2027-01-15T12:00+01:00')
    expect(bridge.light(WARDROBE).on).toBe(false)
    await waitUntil('2027-01-15T18:00+01:00')
    expect(bridge.light(WARDROBE).on).toBe(true)
})

describe('at midsummer in Helsinki, where dusk is at 22:20', () => {
    const aNorthernHarness = () =>
        aSunlitHarness(
            { now: '2027-06-17T12:00+03:00', timeZone: 'Europe/Helsinki' },
            { lat: 60.17, lng: 24.94 },
        )

    it('follows Friday’s dusk into Saturday, and not Thursday’s into Friday', async () => {
        const { bridge, clock, edit, closeApp, firesAt } =
            await aNorthernHarness()
        await edit(saveSchedule(aDuskAlarm(120, { weekdays: [FRIDAY] })))
        const promised = firesAt() ?? NaN
        await closeApp()

        await clock.delay(3 * DAY)

        expect(
            Math.abs(promised - Date.parse('2027-06-19T00:20+03:00')),
        ).toBeLessThan(3 * MINUTE)
        expect(bridge.lightChanges()).toMatchObject([{ at: promised }])
    })

    it('keeps the parts of a fade together across midnight', async () => {
        const { bridge, edit, closeApp, waitUntil } = await aNorthernHarness()
        await edit(
            saveSunrise(WITH_PLUG),
            saveSchedule(aDuskAlarm(90, { weekdays: [FRIDAY], fadeMin: 30 })),
        )
        await closeApp()

        await waitUntil('2027-06-19T00:00+03:00')
        expect([bridge.light(WARDROBE).on, bridge.light(PLUG).on]).toEqual([
            true,
            false,
        ])
        await waitUntil('2027-06-19T00:30+03:00')
        expect(bridge.light(PLUG).on).toBe(true)
    })
})

it('promises only tomorrow when it is saved between dusk and the end of its delay', async () => {
    const { bridge, clock, edit, closeApp, firesAt } = await aSunlitHarness({
        now: AFTER_DUSK,
    })
    await edit(saveSchedule(aDuskAlarm(60)))
    const promised = firesAt()
    await closeApp()

    await clock.delay(2 * DAY)

    expect(promised).toBeGreaterThan(Date.parse(AFTER_DUSK) + DAY)
    expect(bridge.lightChanges()).toMatchObject([{ at: promised }])
})

it('still fires today, with the new look, when its preset is edited during the delay', async () => {
    const { bridge, clock, edit, closeApp, waitUntil, reopen, firesAt } =
        await aSunlitHarness({ now: BEFORE_DUSK })
    await edit(saveSchedule(aDuskAlarm(60)))
    await closeApp()
    await waitUntil(AFTER_DUSK)
    await reopen()

    await edit(saveSunrise({ [WARDROBE]: { on: true, bri: 90 } }))
    const promised = firesAt()
    await closeApp()
    await clock.delay(HOUR)

    expect(bridge.lightChanges()).toMatchObject([
        { at: promised, state: { bri: 90 } },
    ])
})

it('promises no time in the polar night', async () => {
    const { edit, list } = await aSunlitHarness({}, { lat: 78.22, lng: 15.63 })

    await edit(saveSchedule(aDuskAlarm()))

    expect(list()).toMatchObject([
        { status: { kind: 'active' }, firesAt: null },
    ])
})
