import { screen } from '@testing-library/react-native'
import Toast from 'react-native-toast-message'
import { HOUR } from '../../domain/time/time'
import { saveSchedule } from '../../store/features/schedules/manage'
import { anEvent } from '../../test/builders'
import { flipSwitch, pick, tapLabel, tapText } from '../../test/gestures'
import { patternsOn } from '../../test/onBridge'
import { editAndSync } from '../../test/schedules'
import { chooseLight } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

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
