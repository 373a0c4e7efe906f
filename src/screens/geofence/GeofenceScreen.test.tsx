import { screen } from '@testing-library/react-native'
import { saveNow } from '../../store/core/persistence/savedData'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { geoHomeSaved } from '../../store/core/userData/userDataSlice'
import { addProfiles, ANY_TIME, REGION } from '../../test/background'
import { aProfile } from '../../test/builders'
import { flipSwitch, tapLabel, tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

/** After this long, the geofence task gives up on the bridge. */
const TASK_DEADLINE_MS = 8000

describe('with two profiles that match', () => {
    async function openWithTwoProfiles() {
        const { app, openApp } = await aPairedInstall()
        addProfiles(
            app,
            ANY_TIME,
            aProfile({ id: 'guests', name: 'Guests', leave: null }),
        )
        await app.dispatch(saveNow())
        await openApp('/geofence')
    }

    it('lets the one that was moved up win', async () => {
        await openWithTwoProfiles()

        await tapLabel('Move Guests up')
        await tapText('Simulate leave')

        expect(
            await screen.findByText(
                'The profile “Guests” left the lights as they were.',
            ),
        ).toBeOnTheScreen()
    })

    it('skips the one that was switched off', async () => {
        await openWithTwoProfiles()

        await flipSwitch('Any time')
        await tapText('Simulate leave')

        expect(
            await screen.findByText(
                'The profile “Guests” left the lights as they were.',
            ),
        ).toBeOnTheScreen()
    })
})

it('lists a departure that could not reach the bridge', async () => {
    const { app, phone, clock, start, openApp } = await aPairedInstall()
    addProfiles(app, ANY_TIME)
    await app.dispatch(saveEdit(geoHomeSaved({ ...REGION, enabled: true })))
    start('background')
    await phone.location.report('inside', REGION)
    phone.network.join('other')
    const task = phone.location.report('outside', REGION)
    clock.skip(TASK_DEADLINE_MS)
    await task

    await openApp('/geofence')

    expect(
        await screen.findByText('The bridge could not be reached.'),
    ).toBeOnTheScreen()
    expect(screen.getByText(/^You left today at 19:0\d$/)).toBeOnTheScreen()
})

it('leads to remote access where that is not set up', async () => {
    const { openApp } = await aPairedInstall()
    const { i18n } = (await openApp('/geofence')).runtime

    await tapText('Set up remote access')

    expect(await screen.findByText(i18n.t('guide.title'))).toBeOnTheScreen()
})
