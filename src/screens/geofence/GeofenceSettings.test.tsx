import { screen, waitFor } from '@testing-library/react-native'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { selectGeoHome } from '../../store/core/userData/selectors'
import { geoHomeSaved } from '../../store/core/userData/userDataSlice'
import { REGION } from '../../test/background'
import { flipSwitch, isSwitchOn, slideTo, tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

const SWITCH = 'Follow me home'

async function openWithGeoHome(enabled: boolean) {
    const harness = await aPairedInstall()
    harness.phone.location.setAccess(enabled ? 'granted' : 'foregroundOnly')
    await harness.app.dispatch(saveEdit(geoHomeSaved({ ...REGION, enabled })))
    return { ...harness, app: await harness.openApp('/geofence') }
}

it('sets the home location on a phone that has never been asked for access', async () => {
    const { openApp, phone } = await aPairedInstall()
    phone.location.setPosition({ lat: 48.1371, lng: 11.5754 })
    const app = await openApp('/geofence')

    await tapText('Use current location')

    await screen.findByText('Home is now where you are.')
    expect(selectGeoHome(app.state())).toMatchObject({
        lat: 48.1371,
        lng: 11.5754,
    })
})

it('says that home is set, without its coordinates', async () => {
    await openWithGeoHome(false)

    await screen.findByText('Your home is set')

    expect(screen.queryByText(/52[.,]5|13[.,]4/)).not.toBeOnTheScreen()
})

it('offers the phone’s settings when the position is refused', async () => {
    const { openApp, phone } = await aPairedInstall()
    phone.location.setAnswer('denied')
    await openApp('/geofence')

    await tapText('Use current location')
    await screen.findByText(/^The phone could not tell/)
    await tapText('Open settings')

    expect(phone.lifecycle.settingsVisits()).toBe(1)
})

it('asks before it replaces the home location', async () => {
    const { app, phone } = await openWithGeoHome(false)
    phone.location.setPosition({ lat: 48.1371, lng: 11.5754 })

    await tapText('Use current location')
    await tapText('Move home')

    await screen.findByText('Home is now where you are.')
    expect(selectGeoHome(app.state())).toMatchObject({
        lat: 48.1371,
        lng: 11.5754,
    })
})

it('explains itself before the phone asks for access', async () => {
    const { phone } = await openWithGeoHome(false)

    await flipSwitch(SWITCH)

    await screen.findByText('Allow location all the time')
    expect(await phone.location.access()).toBe('foregroundOnly')
})

it('watches the geofence at the chosen radius', async () => {
    const { phone } = await openWithGeoHome(false)

    await slideTo('Radius', 450)
    await flipSwitch(SWITCH)
    await tapText('Continue')

    await waitFor(() => {
        expect(phone.location.watched()).toEqual({ ...REGION, radiusM: 450 })
    })
    expect(isSwitchOn(SWITCH)).toBe(true)
})

it('stays off, and says why, when "always" is refused', async () => {
    const { phone } = await openWithGeoHome(false)
    phone.location.setAnswer('foregroundOnly')

    await flipSwitch(SWITCH)
    await tapText('Continue')

    expect(
        await screen.findByText(/allowed only while the app is open/),
    ).toBeOnTheScreen()
    expect(isSwitchOn(SWITCH)).toBe(false)
})

it('goes off, and says why, when precise location is revoked', async () => {
    const { phone } = await openWithGeoHome(true)

    phone.location.setAccess('approximate')
    phone.lifecycle.setForeground(true)

    expect(
        await screen.findByText(/approximate location is too coarse/),
    ).toBeOnTheScreen()
    expect(isSwitchOn(SWITCH)).toBe(false)
})

it('goes off, and says why, when the phone cannot watch the geofence', async () => {
    const { phone } = await openWithGeoHome(true)
    phone.location.watch = () => Promise.reject(new Error('Not available'))

    await slideTo('Radius', 450)

    expect(
        await screen.findByText(/could not start watching/),
    ).toBeOnTheScreen()
    expect(isSwitchOn(SWITCH)).toBe(false)
})
