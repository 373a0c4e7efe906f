import { screen } from '@testing-library/react-native'
import { saveNow } from '../../store/core/persistence/savedData'
import { selectProfiles } from '../../store/core/userData/selectors'
import { addProfiles, ANY_TIME } from '../../test/background'
import {
    flipSwitch,
    pick,
    tapLabel,
    tapText,
    typeInto,
} from '../../test/gestures'
import { chooseLight } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

async function openGeofence() {
    const { app, openApp } = await aPairedInstall()
    addProfiles(app, ANY_TIME)
    await app.dispatch(saveNow())
    return openApp('/geofence')
}

it('adds a new profile below the others', async () => {
    const app = await openGeofence()
    await tapLabel('New profile')

    await typeInto('Name', ' Late ')
    await tapLabel('Sunday')
    await pick('From', '22:00')
    await pick('Until', '02:00')
    await flipSwitch('Only after dark')
    await tapLabel(/^On arriving: /)
    await tapText('Evening')
    await chooseLight('Off, All lights', 'On leaving')
    await tapText('Save')

    await screen.findByLabelText('Move Late up')
    expect(selectProfiles(app.state())[1]).toMatchObject({
        name: 'Late',
        weekdays: [1, 2, 3, 4, 5, 6],
        startTime: '22:00',
        endTime: '02:00',
        onlyAfterDark: true,
        arrivePresetId: 'evening',
        leave: { kind: 'off', target: 'all' },
    })
})

it('refuses a profile with no name', async () => {
    const { openApp } = await aPairedInstall()
    const app = await openApp('/profile')

    await tapText('Save')

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen()
    expect(selectProfiles(app.state())).toEqual([])
})

it('shows an edit in the list', async () => {
    await openGeofence()
    await tapText('Any time')

    await chooseLight('Nothing', 'On leaving')
    await tapText('Save')

    expect(await screen.findByText(/On leaving: Nothing/)).toBeOnTheScreen()
})

it('deletes a profile after a question', async () => {
    await openGeofence()
    await tapText('Any time')

    await tapText('Delete profile')
    await tapText('Delete')

    expect(
        await screen.findByText(/^A profile says what happens/),
    ).toBeOnTheScreen()
})
