import { screen, waitFor } from '@testing-library/react-native'
import { tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

const NOTICE = /^Battery Saver cuts/

async function openWhileOptimized(path: string) {
    const { phone, openApp } = await aPairedInstall()
    phone.battery.setOptimized(true)
    await openApp(path)
    await screen.findByText(NOTICE)
    return phone
}

it.each(['/geofence', '/widget-settings'])(
    'leads from %s to the phone’s settings',
    async (path) => {
        const { lifecycle } = await openWhileOptimized(path)

        await tapText('Open settings')

        expect(lifecycle.settingsVisits()).toBe(1)
    },
)

it('goes when the owner comes back from choosing Unrestricted', async () => {
    const { battery, lifecycle } = await openWhileOptimized('/widget-settings')

    lifecycle.setForeground(false)
    battery.setOptimized(false)
    lifecycle.setForeground(true)

    await waitFor(() => {
        expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen()
    })
})
