import fc from 'fast-check'
import { FADE_LEAD_SEC } from '../../../domain/schedules/timings'
import {
    DAY,
    MINUTE,
    SECOND,
    timeAt,
    WEEKDAYS,
} from '../../../domain/time/time'
import {
    aScheduleHarness,
    atTime,
    aWakeUp,
    saveSunrise,
    WARDROBE,
} from '../../../test/schedules'
import { saveSchedule } from './manage'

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
                            weekdays: [0, ...otherDays],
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
                ).toBeLessThanOrEqual(FADE_LEAD_SEC * SECOND)
            },
        ),
        { seed: 1, numRuns: 40 },
    )
})
