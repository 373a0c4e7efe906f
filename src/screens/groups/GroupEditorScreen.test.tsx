import { screen } from '@testing-library/react-native'
import {
    BEDSIDE,
    DEMO_GROUP_COUNT,
    GROUPS,
    WARDROBE,
} from '../../test/demoHome'
import { tapLabel, tapText, typeInto } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

it('asks for a name and a light', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/edit-group')

    await tapText('Save')

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen()
    expect(screen.getByText('Pick at least one light')).toBeOnTheScreen()
})

it('warns about the room that a new one would empty', async () => {
    const { openApp } = await aPairedInstall()
    await openApp(`/edit-group?roomFor=${BEDSIDE}`)

    await typeInto('Name', 'Den')
    await tapLabel('Wardrobe')
    await tapText('Save')

    expect(
        await screen.findByText(/deletes all scenes .*: Bedroom/),
    ).toBeOnTheScreen()
})

it('creates a room of a kind', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp('/groups')
    await tapLabel('New group')

    await typeInto('Name', ' Den ')
    await tapText('Room')
    await tapLabel(/^Kind/)
    await tapText('Guest room')
    await tapLabel('Bedside')
    await tapLabel('Wardrobe')
    await tapText('Save')
    await tapText('Move')

    await screen.findByText('Rooms')
    expect(screen.getByText('Den')).toBeOnTheScreen()
    expect(bridge.groups()).toMatchObject({
        [GROUPS.bedroom]: { lights: [] },
        [GROUPS.next]: {
            name: 'Den',
            type: 'Room',
            class: 'Guest room',
            lights: [BEDSIDE, WARDROBE],
        },
    })
})

it('keeps what was typed when the bridge has no space', async () => {
    const { openApp } = await aPairedInstall({
        limits: { groups: DEMO_GROUP_COUNT },
    })
    await openApp('/edit-group')

    await typeInto('Name', 'Corner')
    await tapLabel('Balcony')
    await tapText('Save')

    await screen.findByText(/no space for more groups/)
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Corner')
})

it.each([
    ['1.10.0', 'This bridge is too old for rooms and zones.'],
    ['1.16.0', 'This bridge is too old for zones.'],
])('says what a bridge of version %s lacks', async (apiVersion, text) => {
    const { openApp } = await aPairedInstall({ apiVersion })

    await openApp('/edit-group')

    expect(await screen.findByText(text)).toBeOnTheScreen()
    expect(screen.queryByText('Zone')).not.toBeOnTheScreen()
})

it.each([
    ['1.30.0', 'Zone'],
    ['1.29.0', 'LightGroup'],
])('by default gives a bridge of version %s a %s', async (apiVersion, type) => {
    const { bridge, openApp } = await aPairedInstall({ apiVersion })
    await openApp('/groups')
    await tapLabel('New group')

    await typeInto('Name', 'Corner')
    await tapLabel('Balcony')
    await tapText('Save')

    await screen.findByText('Rooms')
    expect(bridge.groups()[GROUPS.next]).toMatchObject({ name: 'Corner', type })
})
