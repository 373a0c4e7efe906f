import { screen, waitFor } from '@testing-library/react-native'
import { inProcessDevice } from '../../../dev/harness/devices'
import { BRIDGE_HOST } from '../../../dev/harness/harness'
import { MINUTE, SECOND } from '../../domain/time/time'
import { SAVED_KEY } from '../../store/core/persistence/document'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { presetSaved } from '../../store/core/userData/userDataSlice'
import { aPreset } from '../../test/builders'
import { aStrangerAt, keepFailing } from '../../test/connection'
import { tapLabel, tapText, typeInto } from '../../test/gestures'
import { requestTo } from '../../test/harness'
import { hideAll } from '../../test/oddReplies'
import { aPairedInstall } from '../../test/wholeApp'

async function aBridgeThatMoved(certificate?: string) {
    const harness = await aPairedInstall()
    aStrangerAt(harness, BRIDGE_HOST)
    harness.net.wifi.set(
        '192.0.2.37',
        inProcessDevice(harness.bridge, harness.clock, certificate),
    )
    return harness
}

it('explains the state when the badge is tapped', async () => {
    const { openApp } = await aPairedInstall()
    await openApp()

    await tapLabel('Connection: Local')

    expect(await screen.findByText(/on your home network/)).toBeOnTheScreen()
})

it('finds a bridge that moved, from the Offline banner', async () => {
    const { openApp } = await aBridgeThatMoved()
    await openApp()

    await tapText('Find my bridge')

    expect(await screen.findByText('Local')).toBeOnTheScreen()
})

it('pairs again with a bridge that moved and has a new certificate', async () => {
    const { bridge, openApp } = await aBridgeThatMoved('new-certificate')
    await openApp()
    bridge.pressLinkButton()

    await tapText('Find my bridge')
    await tapText('Pair again')
    await tapText('Hue Bridge')

    expect(await screen.findByText('Local')).toBeOnTheScreen()
})

it('offers to retry a write that failed', async () => {
    const { phone, openApp } = await aPairedInstall()
    phone.network.join('none')
    const app = await openApp()
    phone.storage.faults.failsWrites = true
    const edit = saveEdit(presetSaved(aPreset({ name: 'Late supper' })))
    await Promise.allSettled([app.dispatch(edit)])
    await screen.findByText(/your last changes are not saved/)

    phone.storage.faults.failsWrites = false
    await tapText('Retry')

    await waitFor(() => {
        expect(phone.storage.items.get(SAVED_KEY)).toContain('Late supper')
    })
})

it('says how far the bridge’s clock is behind', async () => {
    const { openApp } = await aPairedInstall({ clockSkewMs: -25 * MINUTE })

    await openApp('/groups')

    expect(await screen.findByText(/clock is 25 min behind/)).toBeOnTheScreen()
})

it('starts a change of bridge once the owner confirms a reset', async () => {
    const { bridge, openApp } = await aPairedInstall()
    hideAll(bridge, 'lights')
    await openApp('/groups')

    await tapText('Set up again')
    await tapText('Set up')

    expect(await screen.findByText('Bridge set up')).toBeOnTheScreen()
})

it('follows the bridge to a typed address', async () => {
    const { openApp } = await aBridgeThatMoved()
    await openApp()

    await tapText('Enter address')
    await typeInto('Bridge address', '192.0.2.37')
    await tapText('Connect')

    expect(await screen.findByText('Local')).toBeOnTheScreen()
})

it('stops saying Local when the lights cannot be read', async () => {
    const { bridge, clock, openApp } = await aPairedInstall()
    keepFailing(bridge, 'http503', requestTo('GET', '/lights'))
    await openApp()
    await screen.findByText('Local')

    clock.skip(25 * SECOND)

    expect(await screen.findByText('Outdated')).toBeOnTheScreen()
    expect(screen.getByText(/not reporting its lights/)).toBeOnTheScreen()
})
