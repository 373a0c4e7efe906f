import { screen } from '@testing-library/react-native'
import { demoHome } from '../../../dev/fake-bridge/homes/demoHome'
import type { LightAction } from '../../domain/presets/action'
import { SOFA } from '../../test/demoHome'
import { applying, seed, switchingOff } from '../../test/backup'
import { aPreset, aProfile } from '../../test/builders'
import { tapLabel, tapText } from '../../test/gestures'
import { chooseLight } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

const FIELD = 'On leaving'

async function editProfileWith(leave: LightAction | null) {
    const harness = await aPairedInstall()
    await seed(harness, {
        presets: [aPreset()],
        geoProfiles: [aProfile({ leave })],
    })
    return { ...harness, app: await harness.openApp('/profile?id=profile') }
}

const findChoice = (text: string) => screen.findByLabelText(`${FIELD}: ${text}`)

it('takes a room’s scene in two taps, and changes no light', async () => {
    const { bridge } = await editProfileWith(null)

    await chooseLight('Film night, Living room', FIELD)

    expect(await findChoice('Film night, Living room')).toBeOnTheScreen()
    expect(bridge.lightChanges()).toEqual([])
})

it('takes a single light’s look in three taps', async () => {
    await editProfileWith(null)

    await chooseLight('Only Sofa', FIELD)
    await tapLabel('Ember, Sofa')

    expect(await findChoice('Ember, Sofa')).toBeOnTheScreen()
})

it('marks the chosen look, and does not double its tile', async () => {
    await editProfileWith(null)
    await chooseLight('Ember, Kitchen', FIELD)

    await tapLabel(`${FIELD}: Ember, Kitchen`)

    expect(await screen.findByLabelText('Ember, Kitchen')).toBeSelected()
})

it('keeps the choice when the chooser is cancelled', async () => {
    await editProfileWith(applying('preset'))
    await chooseLight('Only Sofa', FIELD)

    await tapLabel('Cancel')

    expect(await findChoice('Evening, Floor lamp')).toBeOnTheScreen()
})

it('adds a light to those that go off', async () => {
    await editProfileWith(switchingOff([SOFA]))
    await chooseLight('Choose lights', FIELD)

    await tapLabel('Lights: Sofa')
    await tapLabel('Pantry')
    await tapText('Done')
    await tapLabel('Off, Sofa and Pantry')

    expect(await findChoice('Off, Sofa and Pantry')).toBeOnTheScreen()
})

it('keeps the chosen lights when All lights is ticked and unticked', async () => {
    await editProfileWith(switchingOff([SOFA]))
    await chooseLight('Choose lights', FIELD)
    await tapLabel('Lights: Sofa')

    await tapLabel('All lights')
    await tapLabel('All lights')

    expect(screen.getByLabelText('Sofa')).toBeChecked()
})

it('offers no Off on arriving', async () => {
    await editProfileWith(null)

    await tapLabel('On arriving: Nothing')

    await screen.findByLabelText('Ember, Kitchen')
    expect(screen.queryAllByLabelText(/^Off, /)).toEqual([])
})

it('stays open and says why, if a scene cannot be read', async () => {
    const home = demoHome()
    for (const scene of Object.values(home.scenes)) scene.lightstates = {}
    const { openApp } = await aPairedInstall({ home })
    await openApp('/profile')

    await chooseLight('Cooking, Kitchen', FIELD)

    await screen.findByText(/^This scene is too old/)
    expect(screen.getByLabelText('Ember, Kitchen')).toBeOnTheScreen()
})
