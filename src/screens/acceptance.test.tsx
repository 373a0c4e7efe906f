import { screen, waitFor } from '@testing-library/react-native'
import { BRIDGE_HOST } from '../../dev/harness/harness'
import { MINUTE, SECOND } from '../domain/time/time'
import { saveNow } from '../store/core/persistence/savedData'
import { selectSchedules } from '../store/core/userData/selectors'
import { presetSaved } from '../store/core/userData/userDataSlice'
import { buyEffect } from '../store/features/effects/purchases'
import { addProfiles } from '../test/background'
import { applying, seed, uninstall } from '../test/backup'
import { anAlarm, aPreset, aProfile } from '../test/builders'
import { REMOTE_HOST } from '../test/connection'
import { BEDSIDE, FLOOR_LAMP } from '../test/demoHome'
import {
    flipSwitch,
    isSwitchEnabled,
    openMenuEntry,
    openTab,
    pick,
    slideTo,
    tapLabel,
    tapText,
    typeInto,
} from '../test/gestures'
import { isCommand } from '../test/harness'
import { heldBy, NOTHING_HELD, patternsOn } from '../test/onBridge'
import { editAndSync } from '../test/schedules'
import { serveOnSockets } from '../test/sockets'
import { chooseLight } from '../test/tiles'
import { aFreshInstall } from '../test/wholeApp'

// The specification's eleven acceptance checks, under its names and in its order.

const PRESS_THE_BUTTON = 'Press the link button on the bridge'

/** The bridge is on the Wi-Fi, and the router forwards the remote host to it. */
async function aFreshInstallOnSockets() {
    const harness = aFreshInstall()
    const { device } = await serveOnSockets(harness.bridge)
    harness.net.wifi.set(BRIDGE_HOST, device)
    harness.net.internet.set(REMOTE_HOST, device)
    return harness
}

async function aPairedInstallOnSockets() {
    const harness = await aFreshInstallOnSockets()
    return { ...harness, app: await harness.pair() }
}

it('Pairing succeeds', async () => {
    const { bridge, openApp } = await aFreshInstallOnSockets()
    await openApp()

    await tapText('Hue Bridge')
    await screen.findByText(PRESS_THE_BUTTON)
    bridge.pressLinkButton()

    expect(await screen.findByText('Floor lamp')).toBeOnTheScreen()
})

it('Pairing times out', async () => {
    const { clock, openApp } = await aFreshInstallOnSockets()
    await openApp()

    await tapText('Hue Bridge')
    await screen.findByText(PRESS_THE_BUTTON)
    clock.skip(30 * SECOND)

    expect(
        await screen.findByText('Link button not pressed, try again'),
    ).toBeOnTheScreen()
})

it('Apply a preset', async () => {
    const { bridge, openApp } = await aPairedInstallOnSockets()
    const untilBrightness = (bri: number) =>
        waitFor(() => {
            expect(bridge.light(FLOOR_LAMP).bri).toBe(bri)
        })
    bridge.setLight(FLOOR_LAMP, { bri: 50 })
    await openApp('/presets')
    await tapLabel('New preset')
    await typeInto('Name', 'Bright')
    await tapLabel('Floor lamp')
    await tapLabel(/^Adjust Floor lamp/)
    await slideTo('Brightness', 200)
    await tapText('Save')
    await screen.findByText('Bright')
    expect(bridge.light(FLOOR_LAMP).bri).toBe(50)
    await openTab('Lights')
    await slideTo('Floor lamp brightness', 90)
    await untilBrightness(90)

    await openTab('Presets')
    await tapText('Bright')

    await untilBrightness(200)
})

it('Event fires', async () => {
    const { bridge, clock, openApp, quitApp } = await aPairedInstallOnSockets()
    await openApp()
    await openTab('Schedules')
    await tapText('Events')
    await tapLabel('New event')
    await chooseLight('Off, All lights')
    await pick('Time', '19:02')
    await tapText('Save')
    await screen.findByText('Made by others')
    await screen.findByText(/^Turns off today at 19:02, in \d min$/)
    await quitApp()
    expect(bridge.light(FLOOR_LAMP).on).toBe(true)

    clock.skip(2 * MINUTE)

    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
    await editAndSync(await openApp('/schedules'))
    await tapText('Events')
    expect(await screen.findByText('Done')).toBeOnTheScreen()
})

it('Past event rejected', async () => {
    const { bridge, openApp } = await aPairedInstallOnSockets()
    const app = await openApp('/event')

    await pick('Time', '18:59')
    await tapText('Save')

    expect(await screen.findByText('Pick a future time')).toBeOnTheScreen()
    expect(selectSchedules(app.state())).toEqual([])
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})

it('Geofence profile matches', async () => {
    const { app, bridge, openApp } = await aPairedInstallOnSockets()
    app.dispatch(
        presetSaved(
            aPreset({
                id: 'party',
                name: 'Party',
                states: { [BEDSIDE]: { on: true, bri: 30 } },
            }),
        ),
    )
    addProfiles(
        app,
        aProfile({
            id: 'weekend',
            name: 'Weekend',
            weekdays: [0, 6],
            arrivePresetId: 'party',
        }),
        aProfile({
            name: 'Weekday evening',
            weekdays: [1, 2, 3, 4, 5],
            startTime: '17:00',
            endTime: '23:00',
            arrivePresetId: 'evening',
        }),
    )
    await app.dispatch(saveNow())
    await openApp()
    await openMenuEntry('Geofence')

    await tapText('Simulate arrive')

    expect(
        await screen.findByText(
            'The profile “Weekday evening” applied “Evening”.',
        ),
    ).toBeOnTheScreen()
    expect(bridge.lights()[BEDSIDE]?.state).toMatchObject({
        on: true,
        bri: 200,
    })
})

it('Remote fallback', async () => {
    const { bridge, phone, openApp } = await aPairedInstallOnSockets()
    phone.network.join('other')
    await openApp('/remote')
    await typeInto('Public host or IP', `${REMOTE_HOST}:8443`)
    await tapText('Save')

    expect(await screen.findByText('Remote')).toBeOnTheScreen()
    await flipSwitch('Floor lamp')

    await waitFor(() => {
        expect(bridge.light(FLOOR_LAMP).on).toBe(false)
    })
})

it('Lava lamp locked', async () => {
    const { bridge, clock, openApp } = await aPairedInstallOnSockets()
    await openApp('/effects')

    await tapLabel('Start Lava lamp')
    await clock.delay(SECOND)

    expect(await screen.findByText('Unlock Lava lamp')).toBeOnTheScreen()
    expect(bridge.requests.filter(isCommand)).toEqual([])
})

it('Music without microphone', async () => {
    const { app, phone, bridge, openApp } = await aPairedInstallOnSockets()
    await app.dispatch(buyEffect('music'))
    await openApp('/effects')
    await screen.findByText('Local')
    phone.microphone.deny()

    await tapLabel('Start Music')

    expect(
        await screen.findByText(/Music needs the microphone/),
    ).toBeOnTheScreen()
    expect(screen.getByLabelText('Start Music')).toBeOnTheScreen()
    expect(bridge.requests.filter(isCommand)).toEqual([])
})

it('Export and import round trip', async () => {
    const harness = await aPairedInstallOnSockets()
    const { bridge, phone, openApp, quitApp } = harness
    const names = ['Sunrise', 'Dinner', 'Late shift']
    await seed(harness, {
        presets: names.map((name) => aPreset({ id: name, name })),
        schedules: [anAlarm({ action: applying('Sunrise') })],
    })
    await openApp('/settings')
    await tapText('Export')
    for (const { name, text } of phone.files.shared)
        phone.files.offer(name, text)

    await quitApp()
    uninstall(harness)
    await openApp()
    bridge.pressLinkButton()
    await tapText('Hue Bridge')
    await openMenuEntry('Settings')
    await tapText('Import')
    await tapText('Choose file')
    await tapText('Replace my data')
    await tapText('Done')

    await openTab('Presets')
    for (const name of names)
        expect(await screen.findByText(name)).toBeOnTheScreen()
    await openTab('Schedules')
    expect(await screen.findByText('07:00')).toBeOnTheScreen()
    expect(patternsOn(bridge)).toEqual(['W127/T07:00:00'])
})

it('Offline state', async () => {
    const { phone, openApp } = await aPairedInstallOnSockets()
    phone.network.join('other')

    await openApp()

    expect(await screen.findByText('Offline')).toBeOnTheScreen()
    expect(isSwitchEnabled('Floor lamp')).toBe(false)
    expect(screen.getByLabelText('Floor lamp brightness')).toBeDisabled()
})
