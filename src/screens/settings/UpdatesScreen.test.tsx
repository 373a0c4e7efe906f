import { screen } from '@testing-library/react-native'
import { MINUTE } from '../../domain/time/time'
import { tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

it('installs after a question, and shows the restart as no fault', async () => {
    const { bridge, clock, phone, openApp } = await aPairedInstall()
    bridge.offerUpdate({ bridge: '1973038060', lightIds: ['5'] })
    bridge.call('PUT', '/config', { swupdate2: { checkforupdate: true } })
    clock.skip(MINUTE)
    await openApp('/updates')

    await tapText('Install updates')
    await screen.findByText(/^The bridge restarts/)
    expect(bridge.config().swupdate2?.state).toBe('allreadytoinstall')
    await tapText('Install')
    await screen.findByText(/^Updates are being installed/)
    phone.network.join('none')

    expect(
        await screen.findByText(/^The bridge is restarting/),
    ).toBeOnTheScreen()
    expect(screen.queryByText('Find my bridge')).not.toBeOnTheScreen()
})
