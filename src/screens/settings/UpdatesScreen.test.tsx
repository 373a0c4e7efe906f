import { screen } from '@testing-library/react-native'
import { MINUTE } from '../../domain/time/time'
import { tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

async function askToInstall() {
    const { bridge, clock, phone, openApp } = await aPairedInstall()
    bridge.offerUpdate({ bridge: '1973038060', lightIds: ['5'] })
    bridge.call('PUT', '/config', { swupdate2: { checkforupdate: true } })
    clock.skip(MINUTE)
    await openApp('/updates')

    await tapText('Install updates')
    await screen.findByText(/^The bridge restarts/)
    return { bridge, phone }
}

it('installs nothing before the owner agrees', async () => {
    const { bridge } = await askToInstall()

    expect(bridge.config().swupdate2?.state).toBe('allreadytoinstall')
})

it('shows the restart after an update as no fault', async () => {
    const { phone } = await askToInstall()
    await tapText('Install')
    await screen.findByText(/^Updates are being installed/)
    phone.network.join('none')

    expect(
        await screen.findByText(/^The bridge is restarting/),
    ).toBeOnTheScreen()
    expect(screen.queryByText('Find my bridge')).not.toBeOnTheScreen()
})
