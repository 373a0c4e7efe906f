import { DAY, SECOND } from '../../../domain/time/time'
import { anAway } from '../../../test/builders'
import { PANTRY, SOFA, WARDROBE } from '../../../test/demoHome'
import {
    firingsOf,
    heldBy,
    NOTHING_HELD,
    writesDuring,
} from '../../../test/onBridge'
import { anAwayIn, duringAway, litDatesOf } from '../../../test/plan'
import {
    aScheduleHarness,
    aSunlitHarness,
    aWakeUp,
} from '../../../test/schedules'
import { selectAwayStatus } from '../schedules/awayStatus'
import { saveSchedule } from '../schedules/manage'
import { endAway, saveAway } from './manage'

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

it('fires the alarm the morning after “I’m back”', async () => {
    const { bridge, clock, edit, closeApp } = await duringAway()

    await edit(endAway())
    await closeApp()
    await clock.delay(2 * DAY)

    expect(litDatesOf(bridge, WARDROBE).slice(-2)).toEqual([
        '2027-01-19',
        '2027-01-20',
    ])
})

it('lights no more evenings after “I’m back”', async () => {
    const { bridge, clock, edit, closeApp } = await duringAway()

    await edit(endAway())
    const before = firingsOf(bridge, SOFA)
    await closeApp()
    await clock.delay(2 * DAY)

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

it('gives its space back once it is over', async () => {
    const harness = await aSunlitHarness()
    await harness.edit(saveAway(anAwayIn(harness)))
    await harness.closeApp()
    await harness.waitUntil('2027-01-30T09:00+01:00')

    await harness.reopen()

    expect(heldBy(harness.bridge)).toEqual(NOTHING_HELD)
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
