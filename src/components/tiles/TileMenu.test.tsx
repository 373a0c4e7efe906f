import { screen, waitFor } from '@testing-library/react-native'
import { tapText, typeInto } from '../../test/gestures'
import { chooseFromMenu } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

async function openPresets() {
    const harness = await aPairedInstall()
    await harness.openApp('/presets')
    return harness
}

it('ticks under the finger when a tile is tapped', async () => {
    const { phone } = await openPresets()

    await tapText('Film night')

    expect(phone.haptics.tapCount()).toBe(1)
})

it('hides a look in just one room', async () => {
    await openPresets()

    await chooseFromMenu('Ember, Kitchen', 'Hide')

    await screen.findByText('Show 1 hidden tile')
    expect(screen.queryByLabelText('Ember, Kitchen')).not.toBeOnTheScreen()
    expect(screen.getByLabelText('Ember, Bedroom')).toBeOnTheScreen()
})

it('brings a hidden look back', async () => {
    await openPresets()
    await chooseFromMenu('Ember, Kitchen', 'Hide')

    await tapText('Show 1 hidden tile')
    await chooseFromMenu('Ember, Kitchen', 'Unhide')

    expect(await screen.findByLabelText('Ember, Kitchen')).toBeOnTheScreen()
    expect(screen.queryByText(/hidden tile/)).not.toBeOnTheScreen()
})

it('opens a new alarm with the scene chosen', async () => {
    await openPresets()

    await chooseFromMenu('Cooking, Kitchen', 'Schedule')

    expect(
        await screen.findByLabelText(/: Cooking, Kitchen$/),
    ).toBeOnTheScreen()
})

it('renames another app’s scene after a question', async () => {
    const { bridge } = await openPresets()
    await chooseFromMenu('Cooking, Kitchen', 'Rename')
    await typeInto('Name', 'Baking')
    await tapText('Save')
    await screen.findByText('Rename “Cooking”?')
    expect(bridge.call('GET', '/scenes/cooking')).toHaveProperty(
        'name',
        'Cooking',
    )

    await tapText('Rename')

    expect(await screen.findByLabelText('Baking, Kitchen')).toBeOnTheScreen()
})

it('deletes another app’s scene after a question', async () => {
    const { bridge } = await openPresets()
    await chooseFromMenu('Cooking, Kitchen', 'Delete')
    await screen.findByText(/^Another app made this scene/)
    expect(bridge.call('GET', '/scenes')).toHaveProperty('cooking')

    await tapText('Delete')

    await waitFor(() => {
        expect(bridge.call('GET', '/scenes')).not.toHaveProperty('cooking')
    })
})
