import { screen, waitFor } from '@testing-library/react-native'
import { version } from '../../../package.json'
import { aNewBridge, homeWithLights, pairWith, seed } from '../../test/backup'
import { anAlarm, aPreset } from '../../test/builders'
import { tapText } from '../../test/gestures'
import { patternsOn } from '../../test/onBridge'
import { aPairedInstall } from '../../test/wholeApp'

async function openSettings() {
    const harness = await aPairedInstall()
    return { ...harness, app: await harness.openApp('/settings') }
}

it('describes the bridge', async () => {
    await openSettings()

    expect(
        await screen.findByText(
            '192.0.2.20 · encrypted BSB002 · API 1.72.0 ID 020000FFFE0A0B0C',
        ),
    ).toBeOnTheScreen()
})

it('says when a bridge that is out of reach was last seen', async () => {
    const { phone, openApp } = await aPairedInstall()
    phone.network.join('none')

    await openApp('/settings')

    expect(
        await screen.findByText(/Last seen: Today, 19:0\d/),
    ).toBeOnTheScreen()
})

it('says that an export includes the home’s location', async () => {
    await openSettings()

    expect(
        await screen.findByRole('button', { name: /Export/ }),
    ).toHaveTextContent(/includes your home’s location/)
})

it('changes the language at once', async () => {
    await openSettings()

    await tapText('Language')
    await tapText('Deutsch')

    expect(await screen.findByText('Käufe wiederherstellen')).toBeOnTheScreen()
})

it('restores a purchase', async () => {
    const { phone } = await openSettings()
    phone.billing.setOwned('lava', true)

    await tapText('Restore purchases')

    expect(await screen.findByText('Restored: Lava lamp')).toBeOnTheScreen()
})

it('shows the version', async () => {
    await openSettings()

    expect(await screen.findByText(version)).toBeOnTheScreen()
})

it('leads to the privacy notes', async () => {
    await openSettings()

    await tapText('Privacy')

    expect(await screen.findByText('No account, no server')).toBeOnTheScreen()
})

it('leads to the text of each licence', async () => {
    await openSettings()

    await tapText('Licences')
    await tapText('yup')

    expect(
        await screen.findByText(/Permission is hereby granted/),
    ).toBeOnTheScreen()
})

describe('another bridge', () => {
    async function chooseAnother() {
        const harness = await aPairedInstall()
        await seed(harness, { schedules: [anAlarm()] })
        const next = aNewBridge(harness)
        next.pressLinkButton()
        const app = await harness.openApp('/settings')
        await tapText('Pair again')
        await tapText('New bridge')
        await screen.findByText('Change to another bridge?')
        return { ...harness, app, next }
    }

    it('is not paired unless the owner agrees', async () => {
        const { app, bridge, next } = await chooseAnother()

        await tapText('Cancel')

        expect(app.state().saved.bridge?.id).toBe(bridge.id)
        expect(next.requests.map(({ method }) => method)).not.toContain('POST')
    })

    it('gets the alarms once the owner agrees', async () => {
        const { next } = await chooseAnother()

        await tapText('Continue')
        await tapText('Move to this bridge')

        await waitFor(() => {
            expect(patternsOn(next)).toHaveLength(1)
        })
    })

    it('is forgotten when its preview is cancelled', async () => {
        const { app, bridge, phone } = await chooseAnother()
        await tapText('Continue')
        await screen.findByText('Move to this bridge')

        await tapText('Cancel')

        await waitFor(() => {
            expect([...phone.secrets.items.keys()]).toEqual([bridge.id])
        })
        expect(app.state().saved.bridge?.id).toBe(bridge.id)
    })

    it('is followed by the names of the alarms that stayed on the old one', async () => {
        const { bridge } = await chooseAnother()
        bridge.switches.refusing = true

        await tapText('Continue')
        await tapText('Move to this bridge')

        expect(
            await screen.findByText(/^Alarm 07:00 stayed on the old bridge/),
        ).toBeOnTheScreen()
    })

    it('that has its own light of a familiar name asks about it', async () => {
        const harness = await aPairedInstall({ home: homeWithLights(['Desk']) })
        await seed(harness, { presets: [aPreset()] })
        const next = aNewBridge(harness, {
            home: homeWithLights(['Porch', 'Other'], {
                1: { name: 'Hall', class: 'Hallway', lights: ['2'] },
            }),
        })
        next.call('PUT', '/lights/2', { name: 'Desk' })
        next.pressLinkButton()
        const app = await harness.openApp('/pair')
        await tapText('New bridge')
        await tapText('Continue')
        await screen.findByText(/a light in Hall that is also named Desk/)

        await tapText('Use it')
        await tapText('Move to this bridge')

        await screen.findByText('Bridge changed')
        expect(app.state().saved.userData.presets).toEqual([
            aPreset({ states: { 2: { on: true, bri: 200 } } }),
        ])
    })

    it('that lacks a light names it, and gets the rest after a question', async () => {
        const harness = await aPairedInstall({
            home: homeWithLights(['Desk', 'Shed']),
        })
        await seed(harness, {
            presets: [
                aPreset({ states: { 1: { on: true }, 2: { on: true } } }),
            ],
        })
        await pairWith(
            harness,
            aNewBridge(harness, { home: homeWithLights(['Desk']) }),
        )
        const app = await harness.openApp('/settings')
        await screen.findByText(/^Shed has not joined/)

        await tapText('Review')
        await tapText('Go on without')
        await tapText('Set up')

        await waitFor(() => {
            expect(app.state().saved.userData.presets).toEqual([
                aPreset({ states: { 1: { on: true } } }),
            ])
        })
    })
})
