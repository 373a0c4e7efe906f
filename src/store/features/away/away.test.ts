import { uniq } from 'es-toolkit'
import { getTimes } from 'suncalc'
import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import { shiftDate } from '../../../domain/time/wallTime'
import { anAway, BERLIN } from '../../../test/builders'
import {
    anAwayIn,
    berlinText,
    datesFrom,
    litDatesOf,
    litTimesOf,
    PANTRY,
    SOFA,
} from '../../../test/plan'
import {
    aScheduleHarness,
    aSunlitHarness,
    aWakeUp,
    firingsOf,
    heldBy,
    NOTHING_HELD,
    PLUG,
    WARDROBE,
    writesDuring,
} from '../../../test/schedules'
import { selectAwayStatus } from '../schedules/awayStatus'
import { saveSchedule } from '../schedules/manage'
import { endAway, saveAway } from './manage'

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

/** Away is on, and the app is open at 20:00 on its third evening. */
async function duringAway() {
    const harness = await aSunlitHarness()
    const away = anAwayIn(harness, { pausedAlarmIds: ['alarm'] })
    await harness.edit(
        saveSchedule(aWakeUp({ end: { kind: 'after', minutes: 30 } })),
        saveAway(away),
    )
    await harness.closeApp()
    await harness.waitUntil('2027-01-18T20:00+01:00')
    await harness.reopen()
    return {
        ...harness,
        away,
        awayStatus: () =>
            selectAwayStatus(harness.app().state(), harness.clock.now()),
    }
}

it('takes the same space for a year as for a weekend', async () => {
    const harness = await aSunlitHarness()
    await harness.edit(
        saveSchedule(aWakeUp()),
        saveAway(
            anAwayIn(harness, {
                lastDay: '2027-01-17',
                pausedAlarmIds: ['alarm'],
            }),
        ),
    )
    const forWeekend = heldBy(harness.bridge)

    await harness.edit(
        saveAway(
            anAwayIn(harness, {
                lastDay: '2028-01-17',
                pausedAlarmIds: ['alarm'],
            }),
        ),
    )

    expect(heldBy(harness.bridge)).toEqual(forWeekend)
})

it('writes nothing when the app is opened while it runs', async () => {
    const harness = await aSunlitHarness()
    await harness.edit(saveAway(anAwayIn(harness)))
    await harness.closeApp()
    await harness.waitUntil('2027-01-18T20:00+01:00')

    expect(await writesDuring(harness.bridge, harness.reopen)).toEqual([])
})

it('fires the alarm the morning after “I’m back”, and lights no more evenings', async () => {
    const { bridge, clock, edit, closeApp } = await duringAway()

    await edit(endAway())
    const before = firingsOf(bridge, SOFA)
    await closeApp()
    await clock.delay(2 * DAY)

    expect(litDatesOf(bridge, WARDROBE).slice(-2)).toEqual([
        '2027-01-19',
        '2027-01-20',
    ])
    expect(firingsOf(bridge, SOFA)).toEqual(before)
})

it('leaves the lights on for an owner who is back', async () => {
    const { bridge, clock, edit } = await duringAway()

    await edit(endAway())
    await clock.delay(5 * SECOND)

    expect(bridge.light(SOFA).on).toBe(true)
})

it('switches off a lit room that is taken out of it', async () => {
    const { away, bridge, clock, edit } = await duringAway()

    await edit(
        saveAway({
            ...away,
            target: {
                lightIds: [],
                groupIds: away.target.groupIds.slice(0, 1),
            },
        }),
    )
    await clock.delay(5 * SECOND)

    expect([bridge.light(SOFA).on, bridge.light(PANTRY).on]).toEqual([
        true,
        false,
    ])
})

it('switches off at dawn what came on in the night', async () => {
    const { bridge, closeApp, waitUntil } = await duringAway()
    await closeApp()
    await waitUntil('2027-01-19T03:00+01:00')

    bridge.restart()
    bridge.setLight(SOFA, { on: true })
    await waitUntil('2027-01-19T09:00+01:00')

    expect(bridge.light(SOFA).on).toBe(false)
})

describe('after a restart in which the sensors lose their values', () => {
    function restartAndForget(bridge: FakeBridge) {
        bridge.restart()
        for (const [id, { type }] of Object.entries(bridge.sensors())) {
            if (type === 'CLIPGenericStatus')
                bridge.call('PUT', `/sensors/${id}/state`, { status: 0 })
        }
    }

    /** Away ends on 19 January, and the app stays closed until the 23rd. */
    async function restartedAt(instant: string, firstDay = '2027-01-16') {
        const harness = await aSunlitHarness()
        await harness.edit(
            saveSchedule(aWakeUp({ end: { kind: 'after', minutes: 30 } })),
            saveAway(
                anAwayIn(harness, {
                    firstDay,
                    lastDay: '2027-01-19',
                    pausedAlarmIds: ['alarm'],
                }),
            ),
        )
        await harness.closeApp()
        await harness.waitUntil(instant)
        restartAndForget(harness.bridge)
        await harness.waitUntil('2027-01-23T00:00+01:00')
        return harness.bridge
    }

    it('switches no light on or off before its first day', async () => {
        const bridge = await restartedAt('2027-01-13T03:00+01:00')

        expect(firingsOf(bridge, PANTRY).map(berlinText)[0]).toMatch(
            /^2027-01-16/,
        )
    })

    it('silences the alarm on its own days only', async () => {
        const bridge = await restartedAt('2027-01-13T03:00+01:00')

        expect(litDatesOf(bridge, WARDROBE)).toEqual([
            ...datesFrom('2027-01-13', 3),
            ...datesFrom('2027-01-20', 3),
        ])
    })

    it.each([
        ['goes on if it is running', '2027-01-17T20:00+01:00'],
        ['does not start again once it is over', '2027-01-20T04:31+01:00'],
    ])('%s', async (_, instant) => {
        const bridge = await restartedAt(instant)

        expect(litDatesOf(bridge, PANTRY)).toEqual(datesFrom('2027-01-16', 4))
    })

    it('goes on also if it was saved on its first evening', async () => {
        const bridge = await restartedAt('2027-01-12T21:00+01:00', '2027-01-12')

        expect(litDatesOf(bridge, PANTRY)).toEqual(datesFrom('2027-01-12', 8))
    })

    it('waits for its new first day if it was put off while it ran', async () => {
        const { away, bridge, clock, edit, closeApp } = await duringAway()
        await edit(saveAway({ ...away, firstDay: '2027-01-25' }))
        await closeApp()
        const before = firingsOf(bridge, PANTRY)

        restartAndForget(bridge)
        await clock.delay(3 * DAY)

        expect(firingsOf(bridge, PANTRY)).toEqual(before)
    })
})

it('gives its space back once it is over', async () => {
    const harness = await aSunlitHarness()
    await harness.edit(saveAway(anAwayIn(harness)))
    await harness.closeApp()
    await harness.waitUntil('2027-01-30T09:00+01:00')

    await harness.reopen()

    expect(heldBy(harness.bridge)).toEqual(NOTHING_HELD)
})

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

it('says that it may still be on if “I’m back” did not reach the bridge', async () => {
    const { bridge, edit, awayStatus } = await duringAway()
    bridge.switches.unreachable = true

    await edit(endAway())

    expect(awayStatus().kind).toBe('notEnded')
})

it('says that the bridge needs a location', async () => {
    const harness = await aScheduleHarness()

    await harness.edit(saveAway(anAwayIn(harness)))

    expect(
        selectAwayStatus(harness.app().state(), harness.clock.now()),
    ).toEqual({ kind: 'failed', errorCode: 'noSunLocation' })
})

it('names an alarm that a bridge with no space for rules cannot pause', async () => {
    const { app, clock, edit } = await aSunlitHarness({ limits: { rules: 0 } })

    await edit(
        saveSchedule(aWakeUp()),
        saveAway(anAway({ pausedAlarmIds: ['alarm'] })),
    )

    expect(selectAwayStatus(app().state(), clock.now())).toEqual({
        kind: 'alarmsNotPaused',
        alarms: [aWakeUp()],
    })
})
