import { screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'
import { DeviceEventEmitter, Platform } from 'react-native'
import { BRIDGE_HOST } from '../../../dev/harness/harness'
import { PAIRING_WINDOW_MS } from '../../bridge/connection/linkButton'
import { SECOND } from '../../domain/time/time'
import { aStrangerAt, requestsSeenBy } from '../../test/connection'
import { tapText, typeInto } from '../../test/gestures'
import { aFreshInstall, aPairedInstall } from '../../test/wholeApp'

const PRESS_THE_BUTTON = 'Press the link button on the bridge'

/** With Android's back button, which an iPhone lacks. */
async function backOut() {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress')
    else await tapText('Cancel')
}

it('pairs at a retry after the time ran out', async () => {
    const { bridge, clock, openApp } = aFreshInstall()
    await openApp()
    await tapText('Hue Bridge')
    await screen.findByText(PRESS_THE_BUTTON)
    clock.skip(PAIRING_WINDOW_MS)
    await screen.findByText('Retry')

    bridge.pressLinkButton()
    await tapText('Retry')

    expect(await screen.findByText('Floor lamp')).toBeOnTheScreen()
})

it('backs out of the link-button step to the list', async () => {
    const { openApp } = aFreshInstall()
    await openApp()
    await tapText('Hue Bridge')
    await screen.findByText(PRESS_THE_BUTTON)

    await backOut()

    expect(await screen.findByText('Choose your bridge')).toBeOnTheScreen()
})

it('pairs with a pasted URL where the search finds nothing', async () => {
    const { bridge, openApp } = aFreshInstall({
        services: { discovery: { candidates: () => Promise.resolve([]) } },
    })
    await openApp()
    await screen.findByText(/^No bridge found.*same Wi-Fi/)
    bridge.pressLinkButton()

    await typeInto('Bridge address', ` HTTPS://${BRIDGE_HOST}/debug/clip.html `)
    await tapText('Connect')

    expect(await screen.findByText('Floor lamp')).toBeOnTheScreen()
})

it('says under the field when nothing answers at an address', async () => {
    const { phone, openApp } = aFreshInstall()
    phone.network.join('none')
    await openApp()

    await typeInto('Bridge address', BRIDGE_HOST)
    await tapText('Connect')

    expect(
        await screen.findByText(/^Nothing answered at that address. Check it/),
    ).toBeOnTheScreen()
})

it('searches again once the local-network prompt is answered', async () => {
    const { phone, openApp } = aFreshInstall()
    phone.network.join('none')
    await openApp()
    await screen.findByText(/^No bridge found/)

    phone.network.join('wifi')
    phone.lifecycle.setForeground(true)

    expect(await screen.findByText('Hue Bridge')).toBeOnTheScreen()
})

it('does not resume a search that was cancelled', async () => {
    const candidates = jest.fn(() => new Promise<never>(noop))
    const { phone, clock, openApp } = aFreshInstall({
        services: { discovery: { candidates } },
    })
    await openApp()
    await tapText('Cancel')
    candidates.mockClear()

    phone.lifecycle.setForeground(true)
    await clock.delay(SECOND)

    expect(candidates).not.toHaveBeenCalled()
})

it('asks before it pairs another bridge', async () => {
    const harness = await aPairedInstall()
    const other = aStrangerAt(harness, '192.0.2.21')
    await harness.openApp('/pair')

    await tapText('Next door')

    expect(
        await screen.findByText('Change to another bridge?'),
    ).toBeOnTheScreen()
    expect(requestsSeenBy(other)).toEqual(['GET /api/config'])
})
