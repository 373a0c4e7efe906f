import fc from 'fast-check'
import {
    DAY,
    MINUTE,
    SECOND,
    timeAt,
    WEEKDAYS,
} from '../../../domain/time/time'
import { anAlarm, SUNDAY } from '../../../test/builders'
import { WARDROBE } from '../../../test/demoHome'
import { datesFrom, litTimesOf } from '../../../test/plan'
import { anyAlarmFrom } from '../../../test/scheduleArbitraries'
import {
    aScheduleHarness,
    aSunlitHarness,
    atTime,
    aWakeUp,
    saveSunrise,
    SUNRISE,
} from '../../../test/schedules'
import { saveSchedule } from './manage'

/** The bridge puts the lights at their minimum this long before a fade. */
const FADE_LEAD_MS = 5 * SECOND

// Each is the Saturday evening before that zone's clocks change.
const eve = fc.constantFrom(
    { timeZone: 'Europe/Berlin', now: '2027-03-27T20:00+01:00' },
    { timeZone: 'Europe/Berlin', now: '2027-10-30T20:00+02:00' },
    { timeZone: 'Europe/London', now: '2027-03-27T20:00Z' },
    { timeZone: 'Europe/Helsinki', now: '2027-03-27T20:00+02:00' },
    { timeZone: 'America/New_York', now: '2027-11-06T20:00-04:00' },
)
const smallHours = fc.nat(20).map((quarters) => timeAt(quarters * 15))

it('lights the light just when the list said, for any alarm in the nights around a change of clocks', async () => {
    await fc.assert(
        fc.asyncProperty(
            eve,
            smallHours,
            fc.constantFrom(0, 15, 30),
            fc.subarray(WEEKDAYS.slice(1)),
            async (options, time, fadeMin, otherDays) => {
                const { bridge, clock, edit, closeApp, firesAt } =
                    await aScheduleHarness(options)
                await edit(
                    saveSunrise(),
                    saveSchedule(
                        aWakeUp({
                            ...atTime(time),
                            fadeMin,
                            weekdays: [SUNDAY, ...otherDays],
                        }),
                    ),
                )
                const startsAt = (firesAt() ?? NaN) - fadeMin * MINUTE
                await closeApp()

                await clock.delay(15 * DAY)

                const [first] = bridge.lightChanges()
                expect(first).toMatchObject({
                    lightId: WARDROBE,
                    state: { bri: fadeMin > 0 ? 1 : 254 },
                })
                expect(
                    Math.abs((first?.at ?? NaN) - startsAt),
                ).toBeLessThanOrEqual(FADE_LEAD_MS)
            },
        ),
        { seed: 1, numRuns: 40 },
    )
})

it.each(['2027-03-21', '2027-10-24'])(
    'promises the time of its first firing, for an alarm with any options in the two weeks from %s',
    async (firstDate) => {
        const dates = datesFrom(firstDate, 14)

        await fc.assert(
            fc.asyncProperty(
                fc.noBias(anyAlarmFrom(dates, [SUNRISE])),
                async (options) => {
                    const { bridge, clock, edit, closeApp, firesAt } =
                        await aSunlitHarness({
                            now: `${firstDate}T11:00:30Z`,
                        })
                    await edit(saveSchedule(anAlarm(options)))
                    const end = clock.now() + dates.length * DAY
                    // A fade ends at a time of day, but starts at dusk or dawn.
                    const fadeMs =
                        options.trigger.kind === 'time'
                            ? options.fadeMin * MINUTE
                            : 0
                    const promisedStart = Math.min(
                        (firesAt() ?? Infinity) - fadeMs,
                        end,
                    )

                    await closeApp()
                    await clock.delay(dates.length * DAY)

                    const start = litTimesOf(bridge, WARDROBE)[0]?.from ?? end
                    expect(Math.abs(start - promisedStart)).toBeLessThanOrEqual(
                        FADE_LEAD_MS,
                    )
                },
            ),
            { seed: Date.parse(firstDate) / DAY, numRuns: 12 },
        )
    },
)
