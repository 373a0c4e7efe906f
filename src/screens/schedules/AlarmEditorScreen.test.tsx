import { screen } from '@testing-library/react-native'
import { saveSchedule } from '../../store/features/schedules/manage'
import { anAlarm } from '../../test/builders'
import { pick, slideTo, tapLabel, tapText } from '../../test/gestures'
import {
    aDuskAlarm,
    editAndSync,
    heldBy,
    NOTHING_HELD,
    ownPath,
    patternsOn,
    saveSunrise,
} from '../../test/schedules'
import { chooseLight } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

it('writes a wake-up with its time, weekdays and fade to the bridge', async () => {
    const { app, bridge, openApp } = await aPairedInstall()
    await editAndSync(app, saveSunrise())
    await openApp('/schedules')

    await tapLabel('New alarm')
    await pick('Time', '06:45')
    await tapLabel('Saturday')
    await slideTo('Fade in', 20)
    await tapText('Save')

    expect(
        await screen.findByText(/^in 11 h 4\d min · 20 min fade$/),
    ).toBeOnTheScreen()
    expect(patternsOn(bridge)).toEqual(['W126/T06:24:55', 'W126/T06:25:00'])
})

it('writes an alarm that fades chosen lights out', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp('/schedules')

    await tapLabel('New alarm')
    await chooseLight('Only Floor lamp')
    await tapLabel('Off, Floor lamp')
    await slideTo('Fade out', 10)
    await tapText('Save')

    await screen.findByText(/10 min fade$/)
    expect(bridge.call('GET', ownPath(bridge, 'scenes'))).toHaveProperty(
        'lightstates',
        { 1: { on: false, transitiontime: 6000 } },
    )
})

it('needs a weekday and a preset', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/alarm')

    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
        await tapLabel(day)
    await tapText('Save')

    expect(await screen.findByText('Pick at least one day')).toBeOnTheScreen()
    expect(screen.getByText('Choose what the lights do')).toBeOnTheScreen()
})

it('starts the week as the phone does', async () => {
    const { phone, openApp } = await aPairedInstall()
    phone.locale.set({ firstWeekday: 0 })
    await openApp('/alarm')

    const [first] = await screen.findAllByRole('checkbox')

    expect(first).toHaveAccessibleName('Sunday')
})

it('says when the alarm first fires if today’s fade would already have begun', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/alarm')
    await pick('Time', '19:20')
    await screen.findByText('First fires: Today, 19:20')

    await slideTo('Fade in', 30)

    expect(
        await screen.findByText(
            'The next fade would already have begun. First fires: Tomorrow, 19:20',
        ),
    ).toBeOnTheScreen()
})

it('keeps the picked time after a look at dusk', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/alarm')
    await pick('Time', '06:10')

    await tapText('Dusk')
    await tapText('Time')

    expect(await screen.findByLabelText('Time: 06:10')).toBeOnTheScreen()
})

it('keeps the delay after a look at dawn and at a time', async () => {
    const { app, openApp } = await aPairedInstall()
    await editAndSync(app, saveSunrise(), saveSchedule(aDuskAlarm(45)))
    await openApp('/alarm?id=alarm')

    for (const kind of ['Dawn', 'Time', 'Dusk']) await tapText(kind)

    expect(screen.getByText('45 min')).toBeOnTheScreen()
})

it('deletes an alarm from the list and the bridge, after a question', async () => {
    const { app, bridge, openApp } = await aPairedInstall()
    await editAndSync(app, saveSchedule(anAlarm()))
    await openApp('/schedules')

    await tapText('07:00')
    await tapText('Delete alarm')
    await screen.findByText('Delete “Alarm 07:00”?')
    await tapText('Delete')

    expect(await screen.findByText('No alarms yet')).toBeOnTheScreen()
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})
