import { screen } from '@testing-library/react-native'
import { noop } from 'es-toolkit'
import { SAVED_KEY } from '../../store/core/persistence/document'
import { tapLabel, tapText } from '../../test/gestures'
import { aFreshInstall, aPairedInstall } from '../../test/wholeApp'

it('shows the lights after a failed read is retried', async () => {
    const { phone, openApp } = await aPairedInstall()
    phone.storage.faults.failsReads = true
    await openApp()
    await screen.findByText(/storage could not be read/)

    phone.storage.faults.failsReads = false
    await tapText('Retry')

    expect(await screen.findByText('Floor lamp')).toBeOnTheScreen()
})

it('starts afresh from damaged data, after asking', async () => {
    const { phone, openApp } = aFreshInstall()
    phone.storage.items.set(SAVED_KEY, '{"version":1,"bri')
    await openApp()

    await tapText('Start afresh')
    await tapText('Start with no data')

    expect(await screen.findByText('Welcome to Evenglow')).toBeOnTheScreen()
})

describe('a crash on screen', () => {
    const bug = new Error('A bug in the picker')

    async function aCrash() {
        // React logs each error that a boundary catches.
        jest.spyOn(console, 'error').mockImplementation(noop)
        const Picker = () => {
            throw bug
        }
        const harness = await aPairedInstall({ services: { Picker } })
        await harness.openApp('/event')
        await tapLabel(/^Date: /)
        await screen.findByText('Something went wrong')
        return harness
    }

    it('is reported once', async () => {
        const { phone } = await aCrash()

        expect(phone.crashReports.reported).toEqual([bug])
    })

    it('restarts on Lights, away from the screen that crashed', async () => {
        await aCrash()

        await tapText('Restart')

        expect(await screen.findByText('Floor lamp')).toBeOnTheScreen()
        expect(screen.queryByLabelText(/^Date: /)).not.toBeOnTheScreen()
    })
})
