import { screen } from '@testing-library/react-native'
import { saveRemote } from '../../store/features/remoteAccess/remote'
import { requireBridge } from '../../store/core/connection/selectors'
import {
    REMOTE_ADDRESS,
    REMOTE_HOST,
    forwardPorts,
} from '../../test/connection'
import { tapText, typeInto } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'
import type { TestHarnessOptions } from '../../test/harness'

const HOST_FIELD = 'Public host or IP'

async function aForwardedHome(options?: TestHarnessOptions) {
    const harness = await aPairedInstall(options)
    forwardPorts(harness)
    return harness
}

it('shows a test’s result only for the address that was tested', async () => {
    const { openApp } = await aForwardedHome()
    await openApp('/remote')
    await typeInto(HOST_FIELD, REMOTE_HOST)
    await tapText('Test')
    await screen.findByText(/^Working/)

    await typeInto(HOST_FIELD, 'other.example')

    expect(screen.queryByText(/^Working/)).not.toBeOnTheScreen()
})

it('asks before it saves a host whose test has just failed', async () => {
    const { phone, openApp } = await aForwardedHome()
    phone.network.join('none')
    const app = await openApp('/remote')
    await typeInto(HOST_FIELD, REMOTE_HOST)
    await tapText('Test')
    await screen.findByText(/^No answer/)

    await tapText('Save')

    expect(
        await screen.findByText('Save this address anyway?'),
    ).toBeOnTheScreen()
    expect(requireBridge(app.state()).remote).toBeNull()
})

it('refuses port 70000', async () => {
    const { openApp } = await aForwardedHome()
    await openApp('/remote')

    await typeInto(HOST_FIELD, `${REMOTE_HOST}:70000`)
    await tapText('Save')

    expect(
        await screen.findByText('The port must be a number from 1 to 65535'),
    ).toBeOnTheScreen()
})

it('uses an imported host over port 80 once the owner agrees', async () => {
    const { app, phone, openApp } = await aForwardedHome({
        generation: 'httpOnly',
    })
    await app.dispatch(saveRemote({ address: REMOTE_ADDRESS, plain: false }))
    phone.network.join('other')
    await openApp('/remote')
    await screen.findByText(/^This address is not in use yet/)

    await tapText('Save')
    await tapText('Use unencrypted')

    expect(await screen.findByText('Remote')).toBeOnTheScreen()
})

it('saves nothing when the owner declines port 80', async () => {
    const { openApp } = await aForwardedHome({ generation: 'httpOnly' })
    const app = await openApp('/remote')
    await typeInto(HOST_FIELD, REMOTE_HOST)
    await tapText('Save')
    await screen.findByText('Use it without encryption?')

    await tapText('Cancel')

    expect(requireBridge(app.state()).remote).toBeNull()
})

it('asks about port 80 again for another host', async () => {
    const { app, openApp } = await aForwardedHome({ generation: 'httpOnly' })
    await app.dispatch(saveRemote({ address: REMOTE_ADDRESS, plain: true }))
    await openApp('/remote')

    await typeInto(HOST_FIELD, 'other.example')
    await tapText('Save')

    expect(
        await screen.findByText('Use it without encryption?'),
    ).toBeOnTheScreen()
})

it.each([
    ['httpBlocked', /Forward TCP port 443 to 192\.0\.2\.20/],
    ['httpOnly', /Forward TCP port 80 to 192\.0\.2\.20/],
] as const)(
    'fills in the guide for a bridge (%s)',
    async (generation, step) => {
        const { openApp } = await aForwardedHome({ generation })
        await openApp('/remote')

        await tapText('Remote guide')

        expect(await screen.findByText(step)).toBeOnTheScreen()
    },
)
