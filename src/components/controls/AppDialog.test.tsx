import { screen } from '@testing-library/react-native'
import { Keyboard } from 'react-native'
import { tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

async function openLanguageDialog() {
    const { openApp } = await aPairedInstall()
    await openApp('/settings')
    await tapText('Language')
    await screen.findByText('Deutsch')
}

it('keeps a screen reader off the screen behind it', async () => {
    await openLanguageDialog()

    expect(screen.queryByLabelText('Back')).not.toBeOnTheScreen()
})

it('gives the screen back to a screen reader when it closes', async () => {
    await openLanguageDialog()

    await tapText('Cancel')

    expect(await screen.findByLabelText('Back')).toBeOnTheScreen()
})

it('closes the keyboard, which would cover its buttons', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/settings')
    const dismiss = jest.spyOn(Keyboard, 'dismiss')

    await tapText('Language')
    await screen.findByText('Deutsch')

    expect(dismiss).toHaveBeenCalledTimes(1)
})

it('names its backdrop in the chosen language', async () => {
    await openLanguageDialog()
    await tapText('Deutsch')

    await tapText('Sprache')

    expect(await screen.findByLabelText('Schließen')).toBeOnTheScreen()
})
