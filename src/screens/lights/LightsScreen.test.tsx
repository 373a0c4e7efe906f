import { screen, waitFor } from '@testing-library/react-native'
import { homeOf } from '../../../dev/fake-bridge/homes'
import { saveSchedule } from '../../store/features/schedules/manage'
import { FLOOR_LAMP, STAIRS } from '../../test/demoHome'
import { anAlarm } from '../../test/builders'
import {
    flipSwitch,
    isSwitchOn,
    openMenuEntry,
    slideTo,
    tapLabel,
    tapText,
} from '../../test/gestures'
import { dragSlider, thumbOf } from '../../test/lightGestures'
import { editAndSync } from '../../test/schedules'
import { aPairedInstall } from '../../test/wholeApp'

it('switches a light from its row', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp()

    await flipSwitch('Floor lamp')

    await waitFor(() => {
        expect(bridge.light(FLOOR_LAMP).on).toBe(false)
    })
})

it('dims a light from its row', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp()

    await slideTo('Floor lamp brightness', 50)

    await waitFor(() => {
        expect(bridge.light(FLOOR_LAMP).bri).toBe(50)
    })
})

it('rolls a refused tap back with a message', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp()
    bridge.switches.refusing = true

    await flipSwitch('Floor lamp')

    expect(
        await screen.findByText('The bridge refused the change.'),
    ).toBeOnTheScreen()
    expect(isSwitchOn('Floor lamp')).toBe(true)
})

it('puts the thumb back after a refused drag', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp()
    bridge.switches.refusing = true

    await dragSlider('Floor lamp brightness', 90, 50)

    await waitFor(() => {
        expect(thumbOf('Floor lamp brightness')).toBe(
            bridge.light(FLOOR_LAMP).bri,
        )
    })
})

it('marks an unreachable light', async () => {
    const { openApp } = await aPairedInstall()

    await openApp()

    expect(
        await screen.findByRole('button', { name: /Stairs.*Unreachable/ }),
    ).toBeOnTheScreen()
})

it('does not count an unreachable light as lit', async () => {
    const { openApp } = await aPairedInstall()
    await openApp()

    expect(await screen.findByText('6 lights on')).toBeOnTheScreen()
})

it('still switches an unreachable light', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp()

    await flipSwitch('Stairs')

    await waitFor(() => {
        expect(bridge.lights()[STAIRS]?.state.on).toBe(false)
    })
})

it('switches everything off from the summary', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp()

    await tapText('All off')

    await waitFor(() => {
        expect(
            Object.values(bridge.lights()).filter(({ state }) => state.on),
        ).toEqual([])
    })
})

it('folds the lights of a room away', async () => {
    const { openApp } = await aPairedInstall()
    await openApp()

    await tapLabel('Hide the lights of Kitchen')

    expect(
        await screen.findByLabelText('Show the lights of Kitchen'),
    ).toBeOnTheScreen()
    expect(screen.queryByText('Pantry')).not.toBeOnTheScreen()
})

it('says when the bridge has no lights', async () => {
    const { openApp } = await aPairedInstall({ home: homeOf({ lights: {} }) })

    await openApp()

    expect(
        await screen.findByText('No lights found on bridge'),
    ).toBeOnTheScreen()
})

it('leads to the groups through the drawer', async () => {
    const { openApp } = await aPairedInstall()
    await openApp()

    await openMenuEntry('Groups')

    expect(await screen.findByText('Rooms')).toBeOnTheScreen()
})

it('shows a schedule that could not be written', async () => {
    const { app, bridge, openApp } = await aPairedInstall()
    bridge.switches.refusing = true
    await editAndSync(app, saveSchedule(anAlarm()))

    await openApp()

    expect(
        await screen.findByText(
            '1 schedule could not be written to the bridge.',
        ),
    ).toBeOnTheScreen()
})
