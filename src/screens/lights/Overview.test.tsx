import { screen, waitFor } from '@testing-library/react-native'
import { familyHome } from '../../../dev/fake-bridge/homes'
import { tapLabel, tapText, typeInto } from '../../test/gestures'
import { litNames } from '../../test/study'
import { chooseFromMenu } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

it('brings the lights back with Undo after All off', async () => {
    const { bridge, openApp } = await aPairedInstall()
    const before = litNames(bridge)
    await openApp()
    await tapText('All off')
    await waitFor(() => {
        expect(litNames(bridge)).toEqual([])
    })

    await tapText('Undo')

    await waitFor(() => {
        expect(litNames(bridge)).toEqual(before)
    })
})

it('starts a room’s sleep timer in two taps, and counts it down', async () => {
    const { openApp } = await aPairedInstall()
    await openApp()

    await tapLabel('Sleep timer for Kitchen')
    await tapLabel('Off in 10 minutes')

    expect(
        await screen.findByText(/^Kitchen turns off in 1[01] min$/),
    ).toBeOnTheScreen()
    expect(screen.getByRole('timer')).toHaveTextContent(/^Turns off in (9|10):/)
})

it('finds a light in a large home, whose rooms are folded', async () => {
    const { openApp } = await aPairedInstall({ home: familyHome() })
    await openApp()

    await tapLabel('Search lights and rooms')
    await typeInto('Light or room', 'pond')

    expect(await screen.findByText('Pond')).toBeOnTheScreen()
    expect(screen.queryByText('Kitchen')).not.toBeOnTheScreen()
})

it('lists the rooms in the owner’s order', async () => {
    const { openApp } = await aPairedInstall()
    await openApp()

    await tapLabel('Order rooms')
    await tapLabel('Move Kitchen up')

    await waitFor(() => {
        expect(
            screen.getAllByText(/^(Kitchen|Living room)$/)[0],
        ).toHaveTextContent('Kitchen')
    })
})

describe('a pinned tile', () => {
    async function openLightsWithFavorite(tile: string) {
        const install = await aPairedInstall()
        await install.openApp('/groups')
        await tapText('Bedroom')
        await chooseFromMenu(tile, 'Pin to favourites')
        await install.quitApp()
        await install.openApp()
        await screen.findByText('Favourites')
        return install
    }

    it('lights its room with one tap', async () => {
        const { bridge } = await openLightsWithFavorite('Ember, Bedroom')
        expect(litNames(bridge)).not.toContain('Wardrobe')

        await tapLabel('Ember, Bedroom')

        await waitFor(() => {
            expect(litNames(bridge)).toContain('Wardrobe')
        })
    })

    it('leaves Lights when it is unpinned', async () => {
        await openLightsWithFavorite('Ember, Bedroom')

        await chooseFromMenu('Ember, Bedroom', 'Unpin')

        await waitFor(() => {
            expect(screen.queryByText('Favourites')).not.toBeOnTheScreen()
        })
    })
})

describe('the wake-up card', () => {
    it('opens a new alarm', async () => {
        const { openApp } = await aPairedInstall()
        await openApp()

        await tapText('Wake up to a sunrise')

        expect(await screen.findByText('New alarm')).toBeOnTheScreen()
    })

    it('stays away once it is dismissed', async () => {
        const { openApp, quitApp } = await aPairedInstall()
        await openApp()

        await tapLabel('Dismiss this suggestion')
        await quitApp()
        await openApp()

        await screen.findByText('Your rooms')
        expect(screen.queryByText('Wake up to a sunrise')).not.toBeOnTheScreen()
    })
})
