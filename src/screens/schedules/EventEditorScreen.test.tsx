import { screen } from '@testing-library/react-native'
import Toast from 'react-native-toast-message'
import { HOUR, MINUTE } from '../../domain/time/time'
import { selectSchedules } from '../../store/core/userData/selectors'
import { saveSchedule } from '../../store/features/schedules/manage'
import { anEvent } from '../../test/builders'
import {
    flipSwitch,
    openTab,
    pick,
    tapLabel,
    tapText,
} from '../../test/gestures'
import {
    editAndSync,
    FLOOR_LAMP,
    heldBy,
    NOTHING_HELD,
    patternsOn,
} from '../../test/schedules'
import { chooseLight } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

it('Event fires', async () => {
    const { bridge, clock, openApp, quitApp } = await aPairedInstall()
    await openApp()
    await openTab('Schedules')
    await tapText('Events')
    await tapLabel('New event')
    await chooseLight('Off, All lights')
    await pick('Time', '19:02')
    await tapText('Save')
    await screen.findByText('Made by others')
    await screen.findByText(/^Turns off today at 19:02, in \d min$/)
    await quitApp()
    expect(bridge.light(FLOOR_LAMP).on).toBe(true)

    clock.skip(2 * MINUTE)

    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
    await editAndSync(await openApp('/schedules'))
    await tapText('Events')
    expect(await screen.findByText('Done')).toBeOnTheScreen()
})

it('Past event rejected', async () => {
    const { bridge, openApp } = await aPairedInstall()
    const app = await openApp('/event')

    await pick('Time', '18:59')
    await tapText('Save')

    expect(await screen.findByText('Pick a future time')).toBeOnTheScreen()
    expect(selectSchedules(app.state())).toEqual([])
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})

it('takes back "Not saved" once the event is saved', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/event')
    await chooseLight('Off, All lights')
    await pick('Time', '18:59')
    await tapText('Save')
    await screen.findByText(/^Not saved/)
    // A hidden toast keeps its text, so only the call shows it.
    const hide = jest.spyOn(Toast, 'hide')

    await pick('Time', '19:30')
    await tapText('Save')
    await screen.findByText('Floor lamp')

    expect(hide).toHaveBeenCalled()
})

it('rejects a time that has passed while the editor was open', async () => {
    const { clock, openApp } = await aPairedInstall()
    await openApp('/event')
    await pick('Time', '19:30')

    clock.skip(HOUR)
    await tapText('Save')

    expect(await screen.findByText('Pick a future time')).toBeOnTheScreen()
})

it('rejects a time that the clocks skip', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/event')

    await pick('Date', '2027-03-28')
    await pick('Time', '02:30')
    await tapText('Save')

    expect(
        await screen.findByText(/^The clocks skip this time/),
    ).toBeOnTheScreen()
})

it('takes a picked time as the home’s, and says so to a phone in another zone', async () => {
    const { bridge, phone, openApp } = await aPairedInstall()
    phone.locale.set({ timeZone: 'America/New_York' })
    await openApp('/schedules')
    await tapText('Events')
    await tapLabel('New event')
    await chooseLight('Off, All lights')

    await pick('Time', '21:06')
    expect(screen.getByText('Home time (Berlin)')).toBeOnTheScreen()
    await tapText('Save')

    await screen.findByText('Made by others')
    await screen.findByText(/at 21:06, in 2 h \d min$/)
    expect(patternsOn(bridge)).toEqual(['2027-01-12T21:06:00'])
})

it('asks for a new time when an event that did not fire is switched on', async () => {
    const { app, openApp } = await aPairedInstall()
    await editAndSync(
        app,
        saveSchedule(anEvent({ at: '2027-01-12T17:00:00Z' })),
    )
    await openApp('/schedules')
    await tapText('Events')
    await screen.findByText('Did not fire')

    await flipSwitch('Event Today, 18:00')

    expect(await screen.findByText('Edit event')).toBeOnTheScreen()
    expect(await screen.findByText('Pick a future time')).toBeOnTheScreen()
})
