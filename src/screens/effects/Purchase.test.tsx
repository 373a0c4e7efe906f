import { screen, waitFor } from '@testing-library/react-native'
import { FLOOR_LAMP } from '../../test/demoHome'
import { framesOf } from '../../test/effects'
import { tapLabel, tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

it('locked cards show the store’s prices and their previews', async () => {
    const { openApp } = await aPairedInstall()

    await openApp('/effects')

    expect(await screen.findByText('€2.99')).toBeOnTheScreen()
    expect(screen.getByText('€3.99')).toBeOnTheScreen()
    expect(screen.getByLabelText('Preview of the lava lamp')).toBeOnTheScreen()
})

it('an effect bought in the sheet starts with one more tap', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp('/effects')
    await tapLabel('Start Lava lamp')
    await tapText('Buy')
    await screen.findByLabelText('Group: Living room')

    await tapLabel('Start Lava lamp')

    await waitFor(() => {
        expect(framesOf(bridge, FLOOR_LAMP)).not.toEqual([])
    })
})

it('a refused purchase says so', async () => {
    const { phone, openApp } = await aPairedInstall()
    phone.billing.setMode('refuses')
    await openApp('/effects')
    await screen.findByText('€3.99')

    await tapLabel('Buy Music')

    expect(
        await screen.findByText('The store refused the purchase.'),
    ).toBeOnTheScreen()
})

it('Restore names what it unlocked', async () => {
    const { phone, openApp } = await aPairedInstall()
    await openApp('/effects')
    phone.billing.setOwned('lava', true)

    await tapText('Restore')

    expect(await screen.findByText('Restored: Lava lamp')).toBeOnTheScreen()
})

it('Restore says so when there is nothing to restore', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/effects')

    await tapText('Restore')

    expect(await screen.findByText(/knows of no purchases/)).toBeOnTheScreen()
})

it('Retry fetches the prices once the store is reachable again', async () => {
    const { phone, openApp } = await aPairedInstall()
    phone.billing.setMode('unreachable')
    await openApp('/effects')
    await screen.findAllByText(/The store cannot be reached/)
    phone.billing.setMode('grants')

    await tapText('Retry')

    expect(await screen.findByText('€2.99')).toBeOnTheScreen()
})

it('with no store connected, the cards say so and offer nothing', async () => {
    const { openApp } = await aPairedInstall({ services: { billing: null } })

    await openApp('/effects')

    expect(
        await screen.findAllByText(/Purchases are unavailable/),
    ).toHaveLength(2)
    expect(screen.queryByText(/€|^Buy$/)).not.toBeOnTheScreen()
})

it('with no store connected, the buy sheet invites no purchase', async () => {
    const { openApp } = await aPairedInstall({ services: { billing: null } })
    await openApp('/effects')
    await screen.findAllByText(/Purchases are unavailable/)

    await tapLabel('Start Lava lamp')

    expect(await screen.findByText('Unlock Lava lamp')).toBeOnTheScreen()
    expect(screen.queryByText(/^Buy/)).not.toBeOnTheScreen()
})
