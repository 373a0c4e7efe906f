import { uniq } from 'es-toolkit'
import { getTimes } from 'suncalc'
import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import { shiftDate } from '../../../domain/time/wallTime'
import { BERLIN } from '../../../test/builders'
import { PANTRY, PLUG, SOFA, WARDROBE } from '../../../test/demoHome'
import { firingsOf } from '../../../test/onBridge'
import {
    anAwayIn,
    berlinText,
    datesFrom,
    litDatesOf,
    litTimesOf,
} from '../../../test/plan'
import { aSunlitHarness, aWakeUp } from '../../../test/schedules'
import { saveSchedule } from '../schedules/manage'
import { saveAway } from './manage'

const FORTNIGHT = datesFrom('2027-01-16', 14)

describe.each(['later', 'earlier', 'either'] as const)(
    'three weeks with the app closed, on a bridge whose random offsets go %s',
    (randomOffsets) => {
        let bridge: FakeBridge
        const evenings = () =>
            [SOFA, PANTRY].flatMap((id) => litTimesOf(bridge, id))

        beforeAll(async () => {
            const harness = await aSunlitHarness({ quirks: { randomOffsets } })
            await harness.edit(
                saveSchedule(aWakeUp({ end: { kind: 'after', minutes: 30 } })),
                saveAway(anAwayIn(harness, { pausedAlarmIds: ['alarm'] })),
            )
            await harness.closeApp()
            await harness.clock.delay(21 * DAY)
            bridge = harness.bridge
        })

        it('lights each room once on each of its evenings, and on no other', () => {
            expect([
                litDatesOf(bridge, SOFA),
                litDatesOf(bridge, PANTRY),
            ]).toEqual([FORTNIGHT, FORTNIGHT])
        })

        it('lights them within an hour after sunset', () => {
            const minutes = evenings().map(
                ({ from }) =>
                    (from -
                        Number(
                            getTimes(new Date(from), BERLIN.lat, BERLIN.lng)
                                .sunset,
                        )) /
                    MINUTE,
            )

            expect(Math.min(...minutes)).toBeGreaterThan(0)
            expect(Math.max(...minutes)).toBeLessThan(60)
        })

        it('switches them off within half an hour of bedtime', () => {
            const minutes = evenings().map(
                ({ from, until }) =>
                    Math.abs(
                        until -
                            Date.parse(
                                `${berlinText(from).slice(0, 10)}T23:00+01:00`,
                            ),
                    ) / MINUTE,
            )

            expect(Math.max(...minutes)).toBeLessThanOrEqual(30)
        })

        it('varies the times from day to day', () => {
            const offTimes = litTimesOf(bridge, SOFA).map(({ until }) =>
                berlinText(until).slice(11),
            )

            expect(uniq(offTimes).length).toBeGreaterThan(7)
        })

        it('never switches two rooms at once', () => {
            const seconds = evenings()
                .flatMap(({ from, until }) => [from, until])
                .map((at) => Math.round(at / SECOND))

            expect(uniq(seconds)).toEqual(seconds)
        })

        it('leaves the plug alone', () => {
            expect(firingsOf(bridge, PLUG)).toEqual([])
        })

        it('pauses the alarm, and fires it on the first morning after', () => {
            expect(litDatesOf(bridge, WARDROBE)).toEqual([
                ...datesFrom('2027-01-13', 3),
                ...datesFrom('2027-01-30', 4),
            ])
        })
    },
)

it('lights the first evening also when it is saved after dusk', async () => {
    const harness = await aSunlitHarness()

    await harness.edit(saveAway(anAwayIn(harness, { firstDay: '2027-01-12' })))
    await harness.closeApp()
    await harness.waitUntil('2027-01-12T21:00+01:00')

    expect(harness.bridge.light(PANTRY).on).toBe(true)
})

it.each([
    ['a bedtime before dusk', '2027-06-20', '20:00', 0],
    ['a bedtime in the hour that the clocks skip', '2027-03-26', '02:00', 3],
    [
        'a bedtime after midnight, when the clocks go back',
        '2027-10-29',
        '01:30',
        3,
    ],
])('leaves nothing burning with %s', async (_, firstDay, bedtime, evenings) => {
    const harness = await aSunlitHarness({ now: `${firstDay}T08:00Z` })
    await harness.edit(
        saveAway(
            anAwayIn(harness, {
                firstDay,
                lastDay: shiftDate(firstDay, 2),
                bedtime,
            }),
        ),
    )
    await harness.closeApp()
    await harness.clock.delay(5 * DAY)

    const hours = litTimesOf(harness.bridge, PANTRY).map(
        ({ from, until }) => (until - from) / HOUR,
    )
    expect(hours.map((each) => each < 10)).toEqual(Array(evenings).fill(true))
})

it('lights the rooms in a polar night, which has no dusk', async () => {
    const harness = await aSunlitHarness(
        { now: '2026-12-20T09:00Z' },
        { lat: 69.65, lng: 18.96 },
    )
    await harness.edit(
        saveAway(
            anAwayIn(harness, {
                firstDay: '2026-12-21',
                lastDay: '2026-12-22',
            }),
        ),
    )
    await harness.closeApp()
    await harness.clock.delay(4 * DAY)

    expect(litDatesOf(harness.bridge, PANTRY)).toEqual([
        '2026-12-21',
        '2026-12-22',
    ])
})
