import { act, screen, waitFor } from '@testing-library/react-native'
import type { Product } from '../../domain/effects/product'
import { buyEffect } from '../../store/features/effects/purchases'
import { startEffect } from '../../store/features/effects/session'
import { BEDSIDE } from '../../test/demoHome'
import { framesOf, visibleStates } from '../../test/effects'
import { slideTo, tapLabel, tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

async function openAsOwnerOf(effect: Product) {
    const harness = await aPairedInstall()
    await harness.app.dispatch(buyEffect(effect))
    await harness.openApp('/effects')
    await screen.findByText('Local')
    return harness
}

it('the microphone’s explanation leads to the phone’s settings', async () => {
    const { phone } = await openAsOwnerOf('music')
    phone.microphone.deny()
    await tapLabel('Start Music')

    await tapText('Open settings')

    expect(phone.lifecycle.settingsVisits()).toBe(1)
})

it('Stop restores the lights after Music has played', async () => {
    const { bridge } = await openAsOwnerOf('music')
    const before = visibleStates(bridge)
    await tapLabel('Start Music')
    await waitFor(() => {
        expect(visibleStates(bridge)).not.toEqual(before)
    })

    await tapLabel('Stop Music')

    await waitFor(() => {
        expect(visibleStates(bridge)).toEqual(before)
    })
})

it('Lights says that an effect is playing, and stops it', async () => {
    const { app, bridge, openApp } = await aPairedInstall()
    const before = visibleStates(bridge)
    await app.dispatch(buyEffect('lava'))
    const { runtime } = await openApp()
    await screen.findByText('Local')
    await act(() => runtime.store.dispatch(startEffect('lava')))
    await screen.findByText('Lava lamp is playing in Living room.')

    await tapText('Stop')

    expect(screen.queryByText(/is playing/)).not.toBeOnTheScreen()
    await waitFor(() => {
        expect(visibleStates(bridge)).toEqual(before)
    })
})

it('Lava plays in the chosen group at the chosen speed', async () => {
    const { bridge } = await openAsOwnerOf('lava')
    await tapLabel('Group: Living room')
    await tapText('Bedroom')
    await slideTo('Speed', 5)

    await tapLabel('Start Lava lamp')

    await waitFor(() => {
        expect(framesOf(bridge)[0]).toMatchObject({
            lightId: BEDSIDE,
            transitiontime: 10,
        })
    })
})

it('a lost connection stops the effect with a message', async () => {
    const { phone } = await openAsOwnerOf('lava')
    await tapLabel('Start Lava lamp')
    await screen.findByText('Playing')

    phone.network.join('none')

    expect(await screen.findByText(/^The effect stopped/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Start Lava lamp')).toBeDisabled()
})

it('the message about a failed microphone can be dismissed', async () => {
    const { phone } = await openAsOwnerOf('music')
    phone.microphone.fail()
    await tapLabel('Start Music')
    await screen.findByText(/^The effect stopped. The microphone/)

    await tapText('OK')

    expect(screen.queryByText(/^The effect stopped/)).not.toBeOnTheScreen()
})

it('the chosen palette is still there after a restart', async () => {
    const { openApp, quitApp } = await openAsOwnerOf('lava')
    await tapLabel('Deep sea')

    await quitApp()
    await openApp('/effects')

    expect(await screen.findByLabelText('Deep sea')).toBeChecked()
})

it('a palette grows to five colours and no further', async () => {
    await openAsOwnerOf('lava')

    await tapLabel('Add a colour')
    await tapText('Done')

    expect(screen.getByLabelText('Colour 5')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Add a colour')).not.toBeOnTheScreen()
})

it('a palette shrinks to two colours and no further', async () => {
    await openAsOwnerOf('lava')
    await tapLabel('Nebula')
    await tapLabel('Colour 3')
    await tapText('Remove colour')

    await tapLabel('Colour 2')

    expect(await screen.findByText('Done')).toBeOnTheScreen()
    expect(screen.queryByText('Remove colour')).not.toBeOnTheScreen()
})
