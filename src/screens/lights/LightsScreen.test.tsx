import { screen, waitFor } from '@testing-library/react-native'
import {
    flipSwitch,
    isSwitchEnabled,
    openMenuEntry,
    slideTo,
} from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

it('Offline state', async () => {
    const { phone, openApp } = await aPairedInstall()
    phone.network.join('other')

    await openApp()

    expect(await screen.findByText('Offline')).toBeOnTheScreen()
    expect(isSwitchEnabled('Floor lamp')).toBe(false)
    expect(screen.getByLabelText('Floor lamp brightness')).toBeDisabled()
})

it('switches a lamp from its row', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp()

    await flipSwitch('Floor lamp')

    await waitFor(() => {
        expect(bridge.lamp('1').on).toBe(false)
    })
})

it('dims a lamp from its row', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp()

    await slideTo('Floor lamp brightness', 50)

    await waitFor(() => {
        expect(bridge.lamp('1').bri).toBe(50)
    })
})

it('leads to the groups through the drawer', async () => {
    const { openApp } = await aPairedInstall()
    await openApp()

    await openMenuEntry('Groups')

    expect(await screen.findByText('Rooms')).toBeOnTheScreen()
})
