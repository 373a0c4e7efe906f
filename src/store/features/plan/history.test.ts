import { anAlarm, anAway, anEvent } from '../../../test/builders'
import { aPlannedHome } from '../../../test/plan'
import { aWakeUp } from '../../../test/schedules'
import { endAway, saveAway } from '../away/manage'
import { activityLogged } from '../geofence/presenceSlice'
import { saveSchedule } from '../schedules/manage'

it('says “ran” where a rule shows it, and “due” for the day before', async () => {
    const { edit, openAt, history } = await aPlannedHome()
    await edit(saveSchedule(aWakeUp()))

    await openAt('2027-01-14T09:00+01:00')

    expect(history()).toEqual(['Thu 06:30 ran', 'Wed 07:00 due'])
})

it('remembers a run that the bridge has forgotten', async () => {
    const { bridge, edit, openAt, history } = await aPlannedHome()
    await edit(saveSchedule(aWakeUp()))
    await openAt('2027-01-13T09:00+01:00')

    bridge.restart()
    await openAt('2027-01-13T12:00+01:00')

    expect(history()).toEqual(['Wed 06:30 ran'])
})

it('goes back two days, and only calls a plain alarm due', async () => {
    const { edit, openAt, history } = await aPlannedHome()
    await edit(saveSchedule(anAlarm()))

    await openAt('2027-01-18T06:00+01:00')

    expect(history()).toEqual(['Sun 07:00 due', 'Sat 07:00 due'])
})

it('has a fired event and an arrival', async () => {
    const { app, edit, openAt, history } = await aPlannedHome()
    app().dispatch(
        activityLogged({
            at: '2027-01-12T17:30:00.000Z',
            crossing: 'arrive',
            outcome: { kind: 'noProfile' },
        }),
    )
    await edit(saveSchedule(anEvent()))

    await openAt('2027-01-13T06:00+01:00')

    expect(history()).toEqual(['Tue 21:00 ran', 'Tue 18:30 crossing'])
})

it('does not call an alarm due that Away had paused', async () => {
    const { edit, openAt, history } = await aPlannedHome()
    await edit(
        saveSchedule(anAlarm()),
        saveAway(anAway({ pausedAlarmIds: ['alarm'] })),
    )
    await openAt('2027-01-20T12:00+01:00')

    await edit(endAway())

    expect(history()).toEqual([])
})
