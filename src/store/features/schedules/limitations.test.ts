import { DAY } from '../../../domain/time/time'
import { keepFailing } from '../../../test/connection'
import { WARDROBE } from '../../../test/demoHome'
import { requestTo, type TestHarnessOptions } from '../../../test/harness'
import { HALF_BRI } from '../../../test/lights'
import { switchingsOf, writesDuring } from '../../../test/onBridge'
import { aScheduleHarness, aWakeUp, saveSunrise } from '../../../test/schedules'
import { skipNextFiring, stopFade } from './exceptions'
import { deleteSchedule, saveSchedule } from './manage'

const LOOK = { on: true, bri: 254, ct: 250 }

describe('a sunrise with a skip', () => {
    const ALARM = aWakeUp({
        isSunrise: true,
        exceptions: [{ date: '2027-01-13', movedTo: null }],
    })
    const ALL = ['exceptions', 'sunrise', 'litLights']

    async function aBridgeThatRefuses(
        refused: string | null,
        options?: TestHarnessOptions,
    ) {
        const harness = await aScheduleHarness(options)
        if (refused !== null)
            keepFailing(
                harness.bridge,
                'refusal',
                (request) =>
                    requestTo('POST', '/rules')(request) &&
                    JSON.stringify(request).includes(refused),
            )
        await harness.edit(
            saveSunrise({ [WARDROBE]: LOOK }),
            saveSchedule(ALARM),
        )
        return harness
    }

    describe.each([
        {
            refused: '/state/on',
            limitReason: 'ruleRefused',
            limitations: ['litLights'],
        },
        { refused: 'ddx', limitReason: 'ruleRefused', limitations: ALL },
        {
            options: { limits: { rules: 0 } },
            limitReason: 'rulesFull',
            limitations: ALL,
        },
        {
            options: { apiVersion: '1.12.0' },
            limitReason: 'bridgeTooOld',
            limitations: ALL,
        },
    ])(
        'that lacks $limitations because of $limitReason',
        ({ refused = null, options, ...view }) => {
            it('says so', async () => {
                const { list } = await aBridgeThatRefuses(refused, options)

                expect(list()).toMatchObject([
                    { status: { kind: 'active' }, ...view },
                ])
            })

            it('wakes on time', async () => {
                const { bridge, closeApp, waitUntil } =
                    await aBridgeThatRefuses(refused, options)
                await closeApp()
                await waitUntil('2027-01-14T06:00+01:00')
                bridge.setLight(WARDROBE, { on: false })

                await waitUntil('2027-01-14T06:45+01:00')

                expect(bridge.light(WARDROBE).bri).toBe(HALF_BRI)
                await waitUntil('2027-01-14T07:00+01:00')
                expect(bridge.light(WARDROBE)).toMatchObject(LOOK)
            })
        },
    )

    it('is not written again and again after a refusal', async () => {
        const { bridge, edit } = await aBridgeThatRefuses('/state/on')

        expect(await writesDuring(bridge, edit)).toEqual([])
    })
})

it('gets its rules by itself once another alarm has made space', async () => {
    const { edit, list } = await aScheduleHarness({ limits: { rules: 2 } })
    await edit(
        saveSunrise(),
        saveSchedule(aWakeUp({ id: 'first' })),
        saveSchedule(aWakeUp()),
    )
    expect(list()[1]?.limitations).toEqual(['litLights'])

    await edit(deleteSchedule('first'))

    expect(list()).toMatchObject([{ limitations: [] }])
})

it('can be skipped on a bridge that has no rule to spare', async () => {
    const { bridge, clock, edit, closeApp } = await aScheduleHarness({
        limits: { rules: 2 },
    })
    await edit(saveSunrise(), saveSchedule(aWakeUp()))

    await edit(skipNextFiring('alarm'))
    await closeApp()
    await clock.delay(2 * DAY)

    expect(switchingsOf(bridge)).toEqual(['Thu 06:30 on'])
})

it('says that a bridge with no location cannot tell darkness', async () => {
    const { edit, list } = await aScheduleHarness()
    await edit(saveSunrise(), saveSchedule(aWakeUp({ onlyWhenDark: true })))

    expect(list()).toMatchObject([
        { limitations: ['darkness'], limitReason: 'noSunLocation' },
    ])
})

it('fires in any light on a bridge that has no location', async () => {
    const { bridge, clock, edit, closeApp } = await aScheduleHarness()
    await edit(saveSunrise(), saveSchedule(aWakeUp({ onlyWhenDark: true })))

    await closeApp()
    await clock.delay(DAY)

    expect(switchingsOf(bridge)).toEqual(['Wed 06:30 on'])
})

it('stops a fade also on a bridge that has no space for rules', async () => {
    const { bridge, clock, edit, closeApp } = await aScheduleHarness({
        limits: { rules: 0 },
        now: '2027-01-13T06:40+01:00',
    })
    await edit(saveSunrise(), saveSchedule(aWakeUp()))

    await edit(stopFade('alarm'))
    await closeApp()
    await clock.delay(DAY / 2)

    expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 1 })
})
