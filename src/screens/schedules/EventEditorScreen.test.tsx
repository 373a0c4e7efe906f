import { screen } from '@testing-library/react-native'
import { MINUTE } from '../../domain/time'
import { openTab, pick, tapLabel, tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

it('Event fires', async () => {
    const { bridge, clock, openApp, quitApp } = await aPairedInstall()
    await openApp()
    await openTab('Schedules')
    await tapText('Events')
    await tapLabel('New event')
    await pick('Time', '19:02')
    await tapText('Save')
    await screen.findByText(/^in \d min$/)

    await quitApp()
    clock.skip(2 * MINUTE)

    expect(bridge.lamp('1').on).toBe(false)
    await openApp('/schedules')
    await tapText('Events')
    expect(await screen.findByText('Done')).toBeOnTheScreen()
})

it('Past event rejected', async () => {
    const { openApp } = await aPairedInstall()
    const app = await openApp('/event')

    await pick('Time', '18:59')
    await tapText('Save')

    expect(await screen.findByText('Pick a future time')).toBeOnTheScreen()
    expect(app.state().saved.library.schedules).toEqual([])
})
