import { screen, waitFor } from '@testing-library/react-native'
import { DEMO_DIMMER } from '../../../dev/fake-bridge/homes/fakeAccessories'
import { PICKER_PATTERNS } from '../../../dev/stand-ins/TypedPicker'
import { defaultSetup } from '../../domain/accessories/defaultSetup'
import { selectKnownAccessories } from '../../store/core/bridgeResources/selectors'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { selectAccessorySetups } from '../../store/core/userData/selectors'
import { presetSaved } from '../../store/core/userData/userDataSlice'
import { saveAccessorySetup } from '../../store/features/accessories/setups'
import { WARDROBE } from '../../test/demoHome'
import { homeWithSwitch, MOTION_ID, SWITCH_ID } from '../../test/accessories'
import { aPreset } from '../../test/builders'
import { tapLabel, tapText, typeInto } from '../../test/gestures'
import { groupNamed } from '../../test/presets'
import { editAndSync } from '../../test/schedules'
import { aPairedInstall } from '../../test/wholeApp'

async function withBedroomOn(id: string) {
    const install = await aPairedInstall({ home: homeWithSwitch() })
    const { app } = install
    const groupId = groupNamed(app, 'Bedroom').id
    const preset = aPreset({
        groupId,
        states: { [WARDROBE]: { on: true, bri: 99 } },
    })
    const accessory = selectKnownAccessories(app.state()).find(
        (each) => each.id === id,
    )
    if (!accessory) throw new Error('The home lacks this accessory.')
    await editAndSync(
        app,
        saveEdit(presetSaved(preset)),
        saveAccessorySetup(defaultSetup(accessory, groupId, [preset.id])),
    )
    return { ...install, groupId }
}

it('asks before it takes over the official app’s dimmer', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/accessories')

    await tapText('The official app decides what it does.')
    await tapText('Take over')
    await screen.findByText('Take over “Hallway dimmer”?')
    await tapText('Take over')
    await tapText('Bedroom')

    expect(await screen.findByText('Give back')).toBeVisible()
})

it('edits the button that is pressed on the switch itself', async () => {
    const { openApp, bridge } = await withBedroomOn(SWITCH_ID)
    const app = await openApp(`/edit-accessory?id=${SWITCH_ID}`)
    await screen.findByLabelText('Press: Presets in turn')

    bridge.pressButton(DEMO_DIMMER.sensorId, 4)
    await tapLabel('Press: Switch off')
    await tapText('All lights off')
    await tapText('Save')

    await waitFor(() => {
        expect(selectAccessorySetups(app.state())).toMatchObject([
            { buttons: [{}, {}, {}, { press: { kind: 'allOff' } }] },
        ])
    })
})

it('does not save two times of day that start together', async () => {
    const { openApp } = await withBedroomOn(MOTION_ID)
    await openApp(`/edit-accessory?id=${MOTION_ID}`)

    await tapLabel('From: 23:00')
    await typeInto(PICKER_PATTERNS.time, '07:00')
    await tapText('OK')
    await tapText('Save')

    await screen.findByText('Not saved. Check the marked fields.')
    expect(
        screen.getAllByText('Another time of day starts then too'),
    ).toHaveLength(2)
})

it('names the devices of a room before that is deleted', async () => {
    const { openApp, groupId } = await withBedroomOn(MOTION_ID)
    await openApp(`/group?id=${groupId}`)

    await tapText('Delete group')

    expect(await screen.findByText(/Motion sensor “Sensor”/)).toBeOnTheScreen()
})

it('names the devices that use a preset before that is deleted', async () => {
    const { openApp, groupId } = await withBedroomOn(SWITCH_ID)
    await openApp(`/group?id=${groupId}`)

    await tapLabel(/^More for Evening/)
    await tapText('Delete')

    expect(await screen.findByText(/Switch “Switch”/)).toBeOnTheScreen()
})

it('shows a low battery on Lights', async () => {
    const { openApp } = await aPairedInstall({
        home: homeWithSwitch('RWL021', { config: { battery: 4 } }),
    })
    await openApp()

    expect(
        await screen.findByText('The battery of Switch is low.'),
    ).toBeVisible()
})
