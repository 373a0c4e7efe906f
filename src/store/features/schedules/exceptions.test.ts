import { once } from 'es-toolkit'
import { CUTS, dependsOnEdit, editWithCut } from '../../../../dev/harness/cuts'
import { withPause } from '../../../domain/schedules/exceptions'
import type { Alarm } from '../../../domain/schedules/schedule'
import { DAY, HOUR, MINUTE } from '../../../domain/time/time'
import { anAlarm } from '../../../test/builders'
import { WARDROBE } from '../../../test/demoHome'
import { heldBy, inBerlin } from '../../../test/onBridge'
import {
    aDuskAlarm,
    aSunlitHarness,
    atTime,
    aWakeUp,
    SUNRISE,
} from '../../../test/schedules'
import {
    moveFiring,
    pauseAlarm,
    resumeAlarm,
    skipNextFiring,
    undoException,
} from './exceptions'
import { saveSchedule } from './manage'

const TOMORROW = '2027-01-13'
const PLAIN = anAlarm({ action: SUNRISE })
const SKIP = skipNextFiring('alarm')
const moveTo = (time: string, date = TOMORROW) =>
    moveFiring('alarm', { date: TOMORROW, movedTo: { date, time } })

async function anAlarmHarness(alarm: Alarm, now?: string) {
    const harness = await aSunlitHarness({ now })
    await harness.edit(saveSchedule(alarm))

    /** Closes the app, and gives the times at which the light reaches its look. */
    async function looksIn(days: number) {
        await harness.closeApp()
        const before = harness.bridge.deliveries().length
        await harness.clock.delay(days * DAY)
        return harness.bridge
            .deliveries()
            .slice(before)
            .filter(
                ({ lightId, state }) =>
                    lightId === WARDROBE && state.bri === 254,
            )
            .map(({ at, transitionMs }) => inBerlin(at + transitionMs))
    }
    const daysIn = async (days: number) =>
        (await looksIn(days)).map((look) => look.slice(0, 3))
    return { ...harness, looksIn, daysIn }
}

describe.each([
    ['a plain alarm', PLAIN],
    ['a fade', aWakeUp()],
    ['a fade over midnight', aWakeUp(atTime('00:10'))],
    ['a dusk alarm', aDuskAlarm(30)],
    [
        'a dawn alarm with a fade',
        aWakeUp({ trigger: { kind: 'dawn', delayMin: 0 } }),
    ],
])('%s', (_, alarm) => {
    it.each([
        ['a skip', [SKIP], ['Thu', 'Fri', 'Sat']],
        ['two skips', [SKIP, SKIP], ['Fri', 'Sat']],
        [
            'a skip that is undone',
            [SKIP, undoException('alarm', TOMORROW)],
            ['Wed', 'Thu', 'Fri', 'Sat'],
        ],
        [
            'a pause until Saturday',
            [pauseAlarm('alarm', '2027-01-16')],
            ['Sat'],
        ],
        [
            'a pause that is ended',
            [pauseAlarm('alarm', '2027-01-16'), resumeAlarm('alarm')],
            ['Wed', 'Thu', 'Fri', 'Sat'],
        ],
        [
            'a pause that lies ahead',
            [
                saveSchedule(
                    withPause(alarm, {
                        from: '2027-01-14',
                        until: '2027-01-16',
                    }),
                ),
            ],
            ['Wed', 'Sat'],
        ],
    ])('fires on the right days after %s', async (_what, edits, days) => {
        const { edit, daysIn } = await anAlarmHarness(alarm)

        for (const each of edits) await edit(each)

        expect(await daysIn(4)).toEqual(days)
    })

    const usualLooks = once(async () =>
        (await anAlarmHarness(alarm)).looksIn(3),
    )

    it.each(['05:00', '18:30'])(
        'fires once at %s when it is moved there, and then as usual',
        async (time) => {
            const usual = await usualLooks()
            const { edit, looksIn } = await anAlarmHarness(alarm)

            await edit(moveTo(time))

            expect(await looksIn(3)).toEqual([`Wed ${time}`, ...usual.slice(1)])
        },
    )

    it('reads active whenever the app is opened around a move', async () => {
        const { clock, edit, closeApp, reopen, status } =
            await anAlarmHarness(alarm)
        await edit(moveTo('05:00'))
        const kinds = new Set()

        for (const hours of [9.75, 1, 3, 12, 12]) {
            await closeApp()
            await clock.delay(hours * HOUR)
            await reopen()
            kinds.add(status()?.kind)
        }

        expect([...kinds]).toEqual(['active'])
    })
})

it('promises and keeps the first firing after a pause of three weeks', async () => {
    const { edit, firesAt, looksIn } = await anAlarmHarness(PLAIN)

    await edit(pauseAlarm('alarm', '2027-02-04'))

    expect(firesAt()).toBe(Date.parse('2027-02-04T07:00+01:00'))
    expect(await looksIn(24)).toEqual(['Thu 07:00', 'Fri 07:00'])
})

it.each(['2027-03-26T20:00+01:00', '2027-10-29T20:00+02:00'])(
    'resumes in the night after %s’s skip, when the clocks change',
    async (now) => {
        const { edit, looksIn } = await anAlarmHarness(
            aWakeUp(atTime('03:30')),
            now,
        )

        await edit(SKIP)

        expect(await looksIn(3)).toEqual(['Sun 03:30', 'Mon 03:30'])
    },
)

it('resumes a day later if the bridge misses the end of a skip', async () => {
    const { bridge, edit, closeApp, waitUntil, daysIn } =
        await anAlarmHarness(PLAIN)
    await edit(SKIP)
    await closeApp()

    await waitUntil('2027-01-14T06:50+01:00')
    bridge.jumpClock(20 * MINUTE)

    expect(await daysIn(1.5)).toEqual(['Fri'])
})

it('is a plain schedule again once its skip is over', async () => {
    const { bridge, edit, looksIn, reopen } = await anAlarmHarness(PLAIN)
    await edit(SKIP)

    await looksIn(1)
    await reopen()

    expect(heldBy(bridge)).toEqual({ schedules: 1, rules: 0, scenes: 1 })
    expect(
        Object.values(bridge.sensors()).map(({ type }) => type),
    ).not.toContain('CLIPGenericStatus')
})

it.each(CUTS)(
    'wakes on the day after a skip that a %s cuts off at any request',
    async (cut) => {
        for (let request = 1; ; request += 1) {
            const harness = await anAlarmHarness(aWakeUp())

            const wasCut = await editWithCut(harness, harness.app(), SKIP, {
                cut,
                request,
                counts: dependsOnEdit,
            })

            expect((await harness.looksIn(2)).at(-1)).toBe('Thu 07:00')
            if (!wasCut) return
        }
    },
)
