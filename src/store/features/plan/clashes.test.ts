import { DAY } from '../../../domain/time/time'
import { anAlarm } from '../../../test/builders'
import { BALCONY, SOFA, WARDROBE } from '../../../test/demoHome'
import { aPlannedHome } from '../../../test/plan'
import {
    aDuskAlarm,
    atTime,
    aWakeUp,
    saveSunrise,
} from '../../../test/schedules'
import { saveSchedule } from '../schedules/manage'

it('finds none in an ordinary day', async () => {
    const { edit, clashes } = await aPlannedHome()
    await edit(
        saveSchedule(aWakeUp()),
        saveSchedule(aDuskAlarm(0, { id: 'dusk' })),
        saveSchedule(anAlarm({ id: 'night', ...atTime('23:00') })),
    )

    expect(clashes()).toEqual([])
})

it('finds an “off” in the midst of a sunrise', async () => {
    const { edit, clashes } = await aPlannedHome()
    await edit(
        saveSchedule(aWakeUp()),
        saveSchedule(anAlarm({ id: 'off', ...atTime('06:45') })),
    )

    expect(clashes()[0]).toMatchObject({
        kind: 'fight',
        lightIds: [WARDROBE],
    })
})

it('lets a sunrise finish once an “off” in its midst is fixed', async () => {
    const { bridge, edit, fixFirstClash, closeApp, waitUntil } =
        await aPlannedHome()
    await edit(
        saveSchedule(aWakeUp()),
        saveSchedule(anAlarm({ id: 'off', ...atTime('06:45') })),
    )

    await fixFirstClash()
    await closeApp()
    await waitUntil('2027-01-13T07:01+01:00')

    expect([bridge.light(WARDROBE).bri, bridge.light(SOFA).on]).toEqual([
        254,
        false,
    ])
})

it('finds another app’s “off” that cuts an outdoor light short', async () => {
    const { edit, clashes } = await aPlannedHome()
    await edit(
        saveSunrise({ [BALCONY]: { on: true } }),
        saveSchedule(aDuskAlarm(0, { end: { kind: 'dawn' } })),
    )

    expect(clashes()[0]).toMatchObject({
        kind: 'fight',
        source: { name: 'Balcony off' },
    })
})

it('finds a dusk that comes after its “off”', async () => {
    const { edit, clashes } = await aPlannedHome({ now: '2027-06-20T10:00Z' })
    await edit(
        saveSchedule(aDuskAlarm()),
        saveSchedule(anAlarm({ id: 'off', ...atTime('20:30') })),
    )

    expect(clashes()[0]).toMatchObject({
        kind: 'onAfterOff',
        lightIds: [WARDROBE],
    })
})

it('leaves no light burning once a dusk after its “off” is fixed', async () => {
    const { bridge, edit, fixFirstClash, closeApp, waitUntil } =
        await aPlannedHome({ now: '2027-06-20T10:00Z' })
    await edit(
        saveSchedule(aDuskAlarm()),
        saveSchedule(anAlarm({ id: 'off', ...atTime('20:30') })),
    )

    await fixFirstClash()
    await closeApp()
    await waitUntil('2027-06-21T02:00+02:00')

    expect(bridge.light(WARDROBE).on).toBe(false)
})

it('finds a start in the hour that the clocks skip', async () => {
    const { edit, clashes } = await aPlannedHome({ now: '2027-03-27T10:00Z' })
    await edit(saveSchedule(aWakeUp(atTime('03:10'))))

    expect(clashes()).toMatchObject([{ kind: 'skippedHour' }])
})

it('fires an alarm once its start in the skipped hour is fixed', async () => {
    const { bridge, edit, fixFirstClash, closeApp, clock } = await aPlannedHome(
        { now: '2027-03-27T10:00Z' },
    )
    await edit(saveSchedule(aWakeUp(atTime('03:10'))))

    await fixFirstClash()
    await closeApp()
    await clock.delay(DAY)

    expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 254 })
})
