import { screen, userEvent } from '@testing-library/react-native'
import { tapLabel, tapText } from './gestures'

/** Opens an `ActionField` and taps a tile, such as "Ember, Bedroom" or "Off, All lights". */
export async function chooseLight(tile: string, field = 'Light') {
    await tapLabel(new RegExp(`^${field}: `))
    await tapLabel(tile)
}

/** Long-presses a tile, such as "Ember, Bedroom", and taps an entry of its menu. */
export async function chooseFromMenu(tile: string, entry: string) {
    await userEvent.longPress(await screen.findByLabelText(tile))
    await tapText(entry)
}

export async function searchFor(text: string) {
    await userEvent.paste(
        await screen.findByPlaceholderText('Search by name or room'),
        text,
    )
}
