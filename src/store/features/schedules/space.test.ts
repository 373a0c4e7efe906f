import { range, without } from 'es-toolkit'
import { aFakeLight, homeOf } from '../../../../dev/fake-bridge/homes'
import type { Alarm } from '../../../domain/schedules/schedule'
import { DAY } from '../../../domain/time/time'
import { keepFailing } from '../../../test/connection'
import { requestTo, type TestHarnessOptions } from '../../../test/harness'
import { numbered } from '../../../test/lights'
import { firstIds, statesOf } from '../../../test/presets'
import {
    aScheduleHarness,
    aSunlitHarness,
    aWakeUp,
    saveSunrise,
    switchingsOf,
    WARDROBE,
    writesDuring,
} from '../../../test/schedules'
import { saveEdit } from '../../core/userData/saveEdit'
import { scheduleSaved } from '../../core/userData/userDataSlice'
import { skipNextFiring, stopFade } from './exceptions'
import { deleteSchedule, saveSchedule } from './manage'

/** What is free on a BSB002 whose rules and scenes are half used. */
const HALF_A_BRIDGE = {
    rules: 125,
    conditions: 750,
    actions: 500,
    scenes: 100,
    lightstates: 1024,
    schedules: 100,
}
const WEDNESDAY = '2027-01-13'
const LOOK = { on: true, bri: 254, ct: 250 }
const movedTo = (time: string) => ({
    exceptions: [{ date: WEDNESDAY, movedTo: { date: WEDNESDAY, time } }],
})
const SKIPPED = { exceptions: [{ date: WEDNESDAY, movedTo: null }] }

describe('twenty sunrises of four lights, only when dark and with an end,', () => {
    async function twentyAlarms(
        changes: Partial<Alarm>,
        fourth: 'color' | 'plug' = 'color',
    ) {
        const lights = ['color', 'color', 'colorOnly', fourth] as const
        const harness = await aSunlitHarness({
            limits: HALF_A_BRIDGE,
            home: homeOf({
                lights: numbered(
                    lights.map((kind, index) =>
                        aFakeLight(kind, `Light ${String(index)}`),
                    ),
                ),
            }),
        })
        const alarms = range(20).map((index) =>
            aWakeUp({
                id: `alarm-${String(index)}`,
                isSunrise: true,
                onlyWhenDark: true,
                end: { kind: 'dawn' },
                ...changes,
            }),
        )
        // In the background, the app does not work out every alarm again after each one.
        harness.phone.lifecycle.setForeground(false)
        await harness.edit(
            saveSunrise(statesOf(firstIds(4), LOOK)),
            saveEdit(...alarms.map((alarm) => scheduleSaved(alarm))),
        )
        const outcomes = () =>
            harness
                .list()
                .map(({ status, limitations }) =>
                    [status.kind, ...without(limitations, 'amber')].join(),
                )
        return { ...harness, outcomes }
    }
    const ALL_WHOLE = range(20).map(() => 'active')

    it.each<[string, Partial<Alarm>, 'color' | 'plug']>([
        [
            'all ending at a time',
            { end: { kind: 'time', time: '08:00' } },
            'color',
        ],
        [
            'all ending after a while',
            { end: { kind: 'after', minutes: 60 } },
            'color',
        ],
        ['all moved earlier', movedTo('05:00'), 'color'],
        [
            'all with a pause ahead, and a plug',
            { pauses: [{ from: '2027-02-01', until: '2027-02-15' }] },
            'plug',
        ],
        [
            'all skipped, with a plug and a length of time',
            { ...SKIPPED, end: { kind: 'after', minutes: 60 } },
            'plug',
        ],
        [
            'all skipped, and starting at dusk',
            { ...SKIPPED, trigger: { kind: 'dusk', delayMin: 10 } },
            'color',
        ],
    ])('fit into half a bridge: %s', async (_, changes, fourth) => {
        const { outcomes } = await twentyAlarms(changes, fourth)

        expect(outcomes()).toEqual(ALL_WHOLE)
    })

    it('say that they leave out the amber', async () => {
        const { list } = await twentyAlarms({})

        expect(list()[0]).toMatchObject({
            limitations: ['amber'],
            limitReason: 'manyFades',
        })
    })

    it('go from deep red to their look', async () => {
        const { bridge, closeApp, waitUntil } = await twentyAlarms({})
        await closeApp()
        bridge.setLight('1', { on: false })

        await waitUntil('2027-01-13T06:29:59+01:00')
        expect(bridge.light('1')).toMatchObject({ bri: 1, xy: [0.67, 0.32] })
        await waitUntil('2027-01-13T07:01+01:00')
        expect(bridge.light('1')).toMatchObject(LOOK)
    })

    it('leave off a light that someone switches off on the way', async () => {
        const { bridge, closeApp, waitUntil } = await twentyAlarms({})
        await closeApp()
        await waitUntil('2027-01-13T06:40+01:00')

        bridge.setLight('1', { on: false })
        await waitUntil('2027-01-13T07:05+01:00')

        expect(bridge.light('1').on).toBe(false)
    })

    it('can all get a new look there', async () => {
        const { edit, outcomes } = await twentyAlarms({})

        await edit(saveSunrise(statesOf(firstIds(4), { ...LOOK, bri: 90 })))

        expect(outcomes()).toEqual(ALL_WHOLE)
    })
})

describe('a sunrise with a skip', () => {
    const ALARM = aWakeUp({ isSunrise: true, ...SKIPPED })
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

    it.each([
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
        'wakes on time despite $limitReason, and says that it lacks $limitations',
        async ({ refused = null, options, ...view }) => {
            const { bridge, list, closeApp, waitUntil } =
                await aBridgeThatRefuses(refused, options)
            expect(list()).toMatchObject([
                { status: { kind: 'active' }, ...view },
            ])
            await closeApp()
            await waitUntil('2027-01-14T06:00+01:00')
            bridge.setLight(WARDROBE, { on: false })

            await waitUntil('2027-01-14T06:45+01:00')
            expect(bridge.light(WARDROBE).bri).toBe(128)
            await waitUntil('2027-01-14T07:00+01:00')
            expect(bridge.light(WARDROBE)).toMatchObject(LOOK)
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

it('fires in any light on a bridge that has no location, and says so', async () => {
    const { bridge, clock, edit, closeApp, list } = await aScheduleHarness()
    await edit(saveSunrise(), saveSchedule(aWakeUp({ onlyWhenDark: true })))
    expect(list()).toMatchObject([
        { limitations: ['darkness'], limitReason: 'noSunLocation' },
    ])

    await closeApp()
    await clock.delay(DAY)

    expect(switchingsOf(bridge)).toEqual(['Wed 06:30 on'])
})

it('starts each of 63 lights from its minimum, and has them all bright on time', async () => {
    const ids = firstIds(63)
    const { bridge, edit, closeApp, waitUntil } = await aScheduleHarness({
        home: homeOf({
            lights: numbered(
                ids.map((id) => aFakeLight('color', `Light ${id}`)),
            ),
        }),
    })
    const levels = () => [...new Set(ids.map((id) => bridge.light(id).bri))]
    await edit(
        saveSunrise(statesOf(ids, LOOK)),
        saveSchedule(aWakeUp({ isSunrise: true })),
    )
    await closeApp()

    await waitUntil('2027-01-13T06:30:10+01:00')
    expect(levels()).toEqual([1])
    await waitUntil('2027-01-13T07:00+01:00')
    expect(levels()).toEqual([254])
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
