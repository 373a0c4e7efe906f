import { waitFor } from '@testing-library/react-native'
import { aFakeLight } from '../../../dev/fake-bridge/homes'
import { LIGHT_SEARCH_MS } from '../../store/core/lights/search'
import { BALCONY, COUNTER, GROUPS, NEW_LIGHT } from '../../test/demoHome'
import { tapText, typeInto } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

it('moves a light to another room, after a question', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp(`/light?id=${COUNTER}`)

    await tapText('Kitchen')
    await tapText('Bedroom')
    await tapText('Move')

    await waitFor(() => {
        expect(bridge.groups()[GROUPS.bedroom]?.lights).toContain(COUNTER)
    })
})

it('makes a new room for a light', async () => {
    const { bridge, openApp } = await aPairedInstall()
    await openApp(`/light?id=${BALCONY}`)

    await tapText('Choose a room')
    await tapText('New room')
    await typeInto('Name', 'Outside')
    await tapText('Save')

    await waitFor(() => {
        expect(bridge.groups()[GROUPS.next]).toMatchObject({
            name: 'Outside',
            type: 'Room',
            lights: [BALCONY],
        })
    })
})

it('offers a newly found light a room', async () => {
    const { bridge, clock, openApp } = await aPairedInstall()
    bridge.addNewLight(aFakeLight('white', 'Porch'))
    bridge.call('POST', '/lights', {})
    clock.skip(LIGHT_SEARCH_MS / 4)
    await openApp('/add-lights')

    await tapText('Choose a room')
    await tapText('Hallway')

    await waitFor(() => {
        expect(bridge.groups()[GROUPS.hallway]?.lights).toContain(NEW_LIGHT)
    })
})
