import { screen, waitFor } from '@testing-library/react-native'
import { languageChosen } from '../../store/core/preferences/preferencesSlice'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { geoHomeSaved } from '../../store/core/userData/userDataSlice'
import { REGION } from '../../test/background'
import { flipSwitch, isSwitchOn, slideTo, tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

const SWITCH = 'Follow me home'

async function openWithGeoHome(enabled: boolean) {
    const harness = await aPairedInstall()
    harness.phone.location.setAccess(enabled ? 'granted' : 'foregroundOnly')
    await harness.app.dispatch(saveEdit(geoHomeSaved({ ...REGION, enabled })))
    await harness.openApp('/geofence')
    return harness
}

it('sets the home location on a phone that has never been asked for access', async () => {
    const { openApp, phone } = await aPairedInstall()
    phone.location.setPosition({ lat: 48.1371, lng: 11.5754 })
    await openApp('/geofence')

    await tapText('Use current location')

    expect(
        await screen.findByText('Home is at 48.1371, 11.5754'),
    ).toBeOnTheScreen()
})

it('gives the home’s position in the chosen language', async () => {
    const { app, openApp } = await aPairedInstall()
    app.dispatch(languageChosen('de'))
    await app.dispatch(saveEdit(geoHomeSaved({ ...REGION, enabled: false })))

    await openApp('/geofence')

    expect(
        await screen.findByText('Dein Zuhause liegt bei 52.5200, 13.4050'),
    ).toBeOnTheScreen()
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
    const { phone } = await openWithGeoHome(false)
    phone.location.setPosition({ lat: 48.1371, lng: 11.5754 })

    await tapText('Use current location')
    await tapText('Move home')

    expect(
        await screen.findByText('Home is at 48.1371, 11.5754'),
    ).toBeOnTheScreen()
})

it('explains, asks, and then watches the geofence at the chosen radius', async () => {
    const { phone } = await openWithGeoHome(false)
    await slideTo('Radius', 450)

    await flipSwitch(SWITCH)
    await screen.findByText('Allow location all the time')
    expect(await phone.location.access()).toBe('foregroundOnly')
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
