import { screen } from '@testing-library/react-native'
import { tapText } from '../../test/gestures'
import { aFreshInstall } from '../../test/wholeApp'

it('Pairing succeeds', async () => {
    const { bridge, openApp } = await aFreshInstall()
    await openApp()

    await tapText('Hue Bridge')
    await screen.findByText('Press the link button on the bridge')
    bridge.pressLinkButton()

    expect(await screen.findByText('Floor lamp')).toBeOnTheScreen()
})

it('Pairing times out', async () => {
    const { clock, openApp } = await aFreshInstall()
    await openApp()

    await tapText('Hue Bridge')
    await screen.findByText('Press the link button on the bridge')
    clock.skip(30_000)

    expect(
        await screen.findByText('Link button not pressed, try again'),
    ).toBeOnTheScreen()
})
