import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import type { Alarm } from '../../../domain/schedules/schedule'
import { DAY } from '../../../domain/time/time'
import { anAway } from '../../../test/builders'
import { PANTRY, WARDROBE } from '../../../test/demoHome'
import { heldBy, NOTHING_HELD } from '../../../test/onBridge'
import {
    anAwayIn,
    berlinText,
    datesFrom,
    litDatesOf,
    litTimesOf,
} from '../../../test/plan'
import { aSunlitHarness, atTime, aWakeUp } from '../../../test/schedules'
import { saveAway } from '../away/manage'
import { moveFiring, skipNextFiring } from './exceptions'
import { saveSchedule } from './manage'

const aShift = (time: string, dates: string[], changes: Partial<Alarm> = {}) =>
    aWakeUp({
        ...atTime(time),
        dates,
        fadeMin: 0,
        end: { kind: 'after', minutes: 30 },
        ...changes,
    })

const startsOn = (bridge: FakeBridge) =>
    litTimesOf(bridge, WARDROBE).map(({ from }) => berlinText(from))

it('lays two alarms over a rota, with the app closed', async () => {
    const { bridge, clock, edit, closeApp } = await aSunlitHarness()
    await edit(
        saveSchedule(
            aShift('04:45', ['2027-01-13', '2027-01-14', '2027-02-20'], {
                fadeMin: 15,
            }),
        ),
        saveSchedule(aShift('09:30', ['2027-01-16'], { id: 'late' })),
    )

    await closeApp()
    await clock.delay(60 * DAY)

    expect(startsOn(bridge)).toEqual([
        '2027-01-13 04:30',
        '2027-01-14 04:30',
        '2027-01-16 09:30',
        '2027-02-20 04:30',
    ])
})

it('fires at dusk on its dates only', async () => {
    const { bridge, clock, edit, closeApp } = await aSunlitHarness()
    const dates = ['2027-01-14', '2027-01-15', '2027-01-25']
    await edit(
        saveSchedule(
            aShift('', dates, { trigger: { kind: 'dusk', delayMin: 0 } }),
        ),
    )

    await closeApp()
    await clock.delay(30 * DAY)

    expect(litDatesOf(bridge, WARDROBE)).toEqual(dates)
})

it.each([
    ['skips', skipNextFiring('alarm'), []],
    [
        'moves',
        moveFiring('alarm', {
            date: '2027-01-13',
            movedTo: { date: '2027-01-13', time: '06:00' },
        }),
        ['2027-01-13 06:00'],
    ],
    [
        'pauses',
        saveAway(
            anAway({
                firstDay: '2027-01-13',
                lastDay: '2027-01-13',
                pausedAlarmIds: ['alarm'],
            }),
        ),
        [],
    ],
])('%s a single date', async (_, change, startsThatDay) => {
    const { bridge, clock, edit, closeApp } = await aSunlitHarness()
    await edit(saveSchedule(aShift('04:45', ['2027-01-13', '2027-01-14'])))

    await edit(change)
    await closeApp()
    await clock.delay(10 * DAY)

    expect(startsOn(bridge)).toEqual([...startsThatDay, '2027-01-14 04:45'])
})

it('names a next date that is months away', async () => {
    const { edit, firesAt } = await aSunlitHarness()

    await edit(saveSchedule(aShift('04:45', ['2027-07-01'])))

    expect(firesAt()).toBe(Date.parse('2027-07-01T04:45+02:00'))
})

it('gives its space back after its last date', async () => {
    const { bridge, clock, edit, closeApp, reopen } = await aSunlitHarness()
    await edit(saveSchedule(aShift('04:45', ['2027-01-13'])))
    await closeApp()
    await clock.delay(5 * DAY)

    await reopen()

    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})

describe('more dates than the bridge can hold', () => {
    const EARLY = datesFrom('2027-01-13', 20, 2)
    const LATE = datesFrom('2027-01-14', 20, 2)

    /** Of 25 schedules, another app has one, the two ends take two, and ten stay free. */
    async function aFullRota() {
        const harness = await aSunlitHarness({ limits: { schedules: 25 } })
        await harness.edit(saveSchedule(aShift('04:45', EARLY)))
        await harness.edit(saveSchedule(aShift('09:30', LATE, { id: 'late' })))
        await harness.edit()
        return harness
    }

    it('says on each card until when it is covered', async () => {
        const { list } = await aFullRota()

        expect(list().map(({ coveredUntil }) => coveredUntil)).toEqual([
            '2027-01-23',
            '2027-01-24',
        ])
    })

    it('fires the nearest dates of both alarms', async () => {
        const { bridge, clock, closeApp } = await aFullRota()

        await closeApp()
        await clock.delay(50 * DAY)

        expect(litDatesOf(bridge, WARDROBE)).toEqual(
            datesFrom('2027-01-13', 12),
        )
    })

    it('fires them all if the app is opened in time', async () => {
        const { bridge, clock, closeApp, reopen } = await aFullRota()

        for (let visits = 0; visits < 4; visits += 1) {
            await closeApp()
            await clock.delay(10 * DAY)
            await reopen()
        }

        expect(litDatesOf(bridge, WARDROBE)).toEqual(
            datesFrom('2027-01-13', 40),
        )
    })

    it('changes the time of more dates than there is free space for', async () => {
        const { bridge, clock, edit, closeApp } = await aSunlitHarness({
            limits: { schedules: 32 },
        })
        await edit(saveSchedule(aShift('04:45', EARLY)))

        await edit(saveSchedule(aShift('05:00', EARLY)))
        await closeApp()
        await clock.delay(50 * DAY)

        expect(startsOn(bridge)).toEqual(EARLY.map((date) => `${date} 05:00`))
    })

    it('gives up its last dates to Away', async () => {
        const harness = await aFullRota()

        await harness.edit(
            saveAway(anAwayIn(harness, { lastDay: '2027-01-16' })),
        )
        const covered = harness.list().map(({ coveredUntil }) => coveredUntil)
        await harness.closeApp()
        await harness.clock.delay(7 * DAY)

        expect(covered).toEqual(['2027-01-19', '2027-01-20'])
        expect(litDatesOf(harness.bridge, PANTRY)).toEqual(['2027-01-16'])
    })
})
