import { range, without } from 'es-toolkit'
import { aFakeLight, homeOf } from '../../../../dev/fake-bridge/homes'
import type { Alarm } from '../../../domain/schedules/schedule'
import { numbered } from '../../../test/lights'
import { firstIds, statesOf } from '../../../test/presets'
import {
    aScheduleHarness,
    aSunlitHarness,
    aWakeUp,
    DEEP_RED,
    saveSunrise,
} from '../../../test/schedules'
import { saveEdit } from '../../core/userData/saveEdit'
import { scheduleSaved } from '../../core/userData/userDataSlice'
import { saveSchedule } from './manage'

/** What is free on a BSB002 whose rules and scenes are half used. */
const HALF_A_BRIDGE = {
    rules: 125,
    conditions: 750,
    actions: 500,
    scenes: 100,
    lightstates: 1024,
    schedules: 100,
}
const TOMORROW = '2027-01-13'
const LOOK = { on: true, bri: 254, ct: 250 }
const movedTo = (time: string) => ({
    exceptions: [{ date: TOMORROW, movedTo: { date: TOMORROW, time } }],
})
const SKIPPED = { exceptions: [{ date: TOMORROW, movedTo: null }] }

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
        expect(bridge.light('1')).toMatchObject({ bri: 1, xy: DEEP_RED })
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
