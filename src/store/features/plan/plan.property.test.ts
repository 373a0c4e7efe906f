import { range, uniq } from 'es-toolkit'
import fc from 'fast-check'
import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import type { LightState } from '../../../domain/lights/light'
import {
    lightTimelines,
    plannedStateAt,
} from '../../../domain/plan/lightTimeline'
import { planBetween } from '../../../domain/plan/plan'
import { ALL_OFF } from '../../../domain/presets/action'
import type { Alarm } from '../../../domain/schedules/schedule'
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import { shiftDate } from '../../../domain/time/wallTime'
import { applying } from '../../../test/backup'
import { anAlarm, anEvent, aPreset } from '../../../test/builders'
import { BEDSIDE, PANTRY, PLUG, WARDROBE } from '../../../test/demoHome'
import { berlinText, datesFrom } from '../../../test/plan'
import { anyAlarmFrom } from '../../../test/scheduleArbitraries'
import { aSunlitHarness, aTimer } from '../../../test/schedules'
import { saveEdit } from '../../core/userData/saveEdit'
import { presetSaved } from '../../core/userData/userDataSlice'
import { saveSchedule, startTimer } from '../schedules/manage'
import { selectPlanInput } from './input'

/** All are dark at first, as the plan takes them to be. */
const LIGHT_IDS = [PLUG, PANTRY, BEDSIDE, WARDROBE]
const ACTIONS = [applying('warm'), applying('cool'), ALL_OFF]
const DAYS = 14
/** The bridge acts up to 5 seconds ahead of a fade, and its radio takes a moment. */
const SETTLING_MS = 15 * SECOND

async function aHomeWith(alarms: Partial<Alarm>[], firstDate: string) {
    const harness = await aSunlitHarness({ now: `${firstDate}T11:00:30Z` })
    const presets = [
        aPreset({
            id: 'warm',
            states: {
                [PLUG]: { on: true },
                [BEDSIDE]: { on: true, bri: 120, ct: 440 },
                [WARDROBE]: { on: true, bri: 60, ct: 400 },
            },
        }),
        aPreset({
            id: 'cool',
            states: {
                [PANTRY]: { on: true, bri: 254 },
                [BEDSIDE]: { on: false },
                [WARDROBE]: { on: true, bri: 220, ct: 200 },
            },
        }),
    ]
    await harness.edit(
        saveEdit(...presets.map((preset) => presetSaved(preset))),
        saveSchedule(
            anEvent({
                at: `${shiftDate(firstDate, 4)}T17:07:00.000Z`,
                action: applying('cool'),
                fadeMin: 5,
            }),
        ),
        startTimer(aTimer({ durationSec: 8 * 3600, action: applying('warm') })),
        ...alarms.map((alarm, index) =>
            saveSchedule(anAlarm({ ...alarm, id: `alarm-${String(index)}` })),
        ),
    )

    const now = harness.clock.now()
    // The fake bridge lists the official app's automations, but does not run them.
    const plan = planBetween(
        { ...selectPlanInput(harness.app().state()), official: [], now },
        now,
        now + DAYS * DAY,
    )
    return { ...harness, plan, now }
}

describe.each([
    ['spring', '2027-03-21'],
    ['autumn', '2027-10-24'],
])('the two weeks around the change of clocks in %s', (_, firstDate) => {
    const anyAlarms = fc.noBias(
        fc.array(anyAlarmFrom(datesFrom(firstDate, DAYS), ACTIONS), {
            minLength: 3,
            maxLength: 5,
        }),
    )
    const RUNS = {
        seed: Date.parse(firstDate) / DAY,
        numRuns: 6,
        endOnFailure: true,
    }

    it('has the lights look as planned, around each step and in between', async () => {
        await fc.assert(
            fc.asyncProperty(anyAlarms, async (alarms) => {
                const { bridge, clock, closeApp, plan, now } = await aHomeWith(
                    alarms,
                    firstDate,
                )
                await closeApp()
                const timelines = lightTimelines(plan)
                const steps = plan
                    .flatMap((entry) => entry.steps)
                    .map(({ at }) => at)
                const instants = [
                    ...range(now, now + DAYS * DAY, 30 * MINUTE),
                    ...steps.flatMap((at) => [
                        at - 20 * SECOND,
                        at + 20 * SECOND,
                    ]),
                ]
                    .filter(
                        (at) =>
                            at > now + HOUR &&
                            at < now + DAYS * DAY &&
                            steps.every(
                                (step) => Math.abs(step - at) > SETTLING_MS,
                            ),
                    )
                    .sort((a, b) => a - b)

                const differences = []
                for (const instant of uniq(instants)) {
                    await clock.delay(instant - clock.now())
                    for (const id of LIGHT_IDS) {
                        const [real, planned] = [
                            bridge.light(id),
                            plannedStateAt(timelines[id] ?? [], instant) ?? {
                                on: false,
                            },
                        ]
                        const isFading = plan.some(
                            ({ startsAt, fadeEndsAt }) =>
                                startsAt < instant && instant < fadeEndsAt,
                        )
                        if (!isAlike(real, planned, isFading))
                            differences.push({
                                at: berlinText(instant),
                                id,
                                real,
                                planned,
                            })
                    }
                }

                expect(differences.slice(0, 1)).toEqual([])
            }),
            RUNS,
        )
    })
})

/** In a fade, each light takes its own way from one colour to the other. */
function isAlike(
    real: ReturnType<FakeBridge['light']>,
    planned: LightState,
    isFading: boolean,
) {
    if (!real.on || !planned.on) return real.on === planned.on
    const isNear = (a?: number, b?: number) =>
        a === undefined || b === undefined || Math.abs(a - b) <= 4
    return (
        isNear(real.bri, planned.bri) &&
        (isFading || isNear(real.ct, planned.ct))
    )
}
