import { screen } from '@testing-library/react-native'
import { saveSchedule } from '../../store/features/schedules/manage'
import { anAlarm } from '../../test/builders'
import { FLOOR_LAMP } from '../../test/demoHome'
import { pick, slideTo, tapLabel, tapText } from '../../test/gestures'
import {
    heldBy,
    NOTHING_HELD,
    ownSceneIds,
    patternsOn,
} from '../../test/onBridge'
import {
    aDuskAlarm,
    aWakeUp,
    editAndSync,
    saveSunrise,
} from '../../test/schedules'
import { chooseLight } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

/** The bridge counts a transition in tenths of a second. */
const TENTHS_PER_MINUTE = 600

it('writes an alarm with its time, weekdays and fade to the bridge', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp('/schedules')

    await tapText('Blank')
    await pick('Time', '06:45')
    await chooseLight('Off, Bedroom')
    await tapLabel('Saturday')
    await slideTo('Fade out', 20)
    await tapText('Save')

    await screen.findByText('Skip next')
    expect(
        screen.getByText('Fades out tomorrow from 06:25 to 06:45'),
    ).toBeOnTheScreen()
    expect(patternsOn(bridge)).toEqual(['W126/T06:24:55'])
})

it('writes an alarm that fades chosen lights out', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp('/schedules')

    await tapText('Blank')
    await chooseLight('Only Floor lamp')
    await tapLabel('Off, Floor lamp')
    await slideTo('Fade out', 10)
    await tapText('Save')

    await screen.findByText('Skip next')
    expect(
        bridge.call('GET', `/scenes/${ownSceneIds(bridge).at(-1) ?? ''}`),
    ).toHaveProperty('lightstates', {
        [FLOOR_LAMP]: { on: false, transitiontime: 10 * TENTHS_PER_MINUTE },
    })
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

it('says that today’s fade takes the time that is left', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/alarm?start=wakeUp')

    await chooseLight('Reading, Bedroom')
    await pick('Time', '19:20')

    expect(
        await screen.findByText(/^Brightens today from 19:0\d to 19:20$/),
    ).toBeOnTheScreen()
})

it('refuses an end that lies in the fade', async () => {
    const { app, openApp } = await aPairedInstall()
    await editAndSync(app, saveSunrise(), saveSchedule(aWakeUp()))
    await openApp('/alarm?id=alarm')

    await tapLabel('Then off: No, stay on')
    await tapText('At a time')
    await pick('Off at', '06:45')
    await tapText('Save')

    expect(
        await screen.findByText(/^Pick an end that is neither/),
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
