import { screen, waitFor } from '@testing-library/react-native'
import { MINUTE } from '../../domain/time/time'
import { selectSchedules } from '../../store/core/userData/selectors'
import { startTimer } from '../../store/features/schedules/manage'
import { FLOOR_LAMP } from '../../test/demoHome'
import {
    flipSwitch,
    isSwitchOn,
    tapLabel,
    tapText,
    typeInto,
} from '../../test/gestures'
import { heldBy, NOTHING_HELD } from '../../test/onBridge'
import { aTimer, editAndSync } from '../../test/schedules'
import { chooseLight } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

it('counts a quick choice down until it has fired', async () => {
    const { bridge, clock, openApp } = await aPairedInstall()
    await openApp('/schedules')
    await tapText('Timers')
    await tapLabel('New timer')
    await chooseLight('Off, All lights')
    await tapText('15 min')
    await tapText('Save')
    await screen.findByText(/^14:\d\d$/)

    clock.skip(15 * MINUTE)

    expect(await screen.findByText('Fired')).toBeOnTheScreen()
    expect(isSwitchOn('Timer 15 min')).toBe(false)
    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
})

it('has six of ten minutes left after four, on a phone restarted in another zone', async () => {
    const { app, clock, phone, openApp } = await aPairedInstall({
        now: '2027-01-12T20:00Z',
    })
    await editAndSync(app, startTimer(aTimer({ durationSec: 10 * 60 })))
    clock.skip(4 * MINUTE)
    phone.locale.set({ timeZone: 'America/New_York' })

    await openApp('/schedules')
    await tapText('Timers')

    expect(await screen.findByRole('timer')).toHaveTextContent(
        /^(6:00|5:\d\d)$/,
    )
    expect(screen.getByText(/^Turns off today at 21:10/)).toBeOnTheScreen()
    expect(screen.getByText('Home time (Berlin)')).toBeOnTheScreen()
})

it('is cancelled by its switch, and then starts afresh', async () => {
    const { app, bridge, clock, openApp } = await aPairedInstall()
    await editAndSync(app, startTimer(aTimer({ durationSec: 10 * 60 })))
    clock.skip(4 * MINUTE)
    await openApp('/schedules')
    await tapText('Timers')

    await flipSwitch('Timer 10 min')
    await screen.findByText('Cancelled')
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)

    await flipSwitch('Timer 10 min')
    expect(await screen.findByText(/^9:\d\d$/)).toBeOnTheScreen()
})

it('shortens the fade along with the timer', async () => {
    const { app, openApp } = await aPairedInstall()
    const timer = aTimer({ durationSec: 30 * 60, fadeMin: 20 })
    await editAndSync(app, startTimer(timer))
    const { state } = await openApp(`/timer?id=${timer.id}`)

    await tapText('5 min')
    await tapText('Save')

    await waitFor(() => {
        expect(selectSchedules(state())).toMatchObject([{ fadeMin: 5 }])
    })
})

it('takes a full 24 hours', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/schedules')
    await tapText('Timers')
    await tapLabel('New timer')
    await chooseLight('Off, All lights')

    await typeInto('Hours', ' 24 ')
    await typeInto('Minutes', '')
    await tapText('Save')

    expect(await screen.findByText(/^23:59:\d\d$/)).toBeOnTheScreen()
})

it.each([
    ['0', '0'],
    ['24', '1'],
    ['1,5', '0'],
])('refuses %s hours and %s minutes', async (hours, minutes) => {
    const { openApp } = await aPairedInstall()
    const app = await openApp('/timer')

    await typeInto('Hours', hours)
    await typeInto('Minutes', minutes)
    await tapText('Save')

    expect(
        await screen.findByText(
            'Enter whole numbers, from 1 minute to 24 hours',
        ),
    ).toBeOnTheScreen()
    expect(selectSchedules(app.state())).toEqual([])
})
