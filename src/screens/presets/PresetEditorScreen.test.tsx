import { screen } from '@testing-library/react-native'
import { selectPresets } from '../../store/core/userData/selectors'
import {
    BEDSIDE,
    DEMO_LIGHT_COUNT,
    FLOOR_LAMP,
    PLUG,
    SOFA,
    STAIRS,
    WARDROBE,
} from '../../test/demoHome'
import { aPreset } from '../../test/builders'
import {
    flipSwitch,
    slideTo,
    tapLabel,
    tapText,
    typeInto,
} from '../../test/gestures'
import { firstIds, groupNamed, storePresets } from '../../test/presets'
import { chooseFromMenu, searchFor } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

it('asks for a name and a light', async () => {
    const { openApp } = await aPairedInstall()
    await openApp('/preset')

    await typeInto('Name', '  ')
    await tapText('Save')

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen()
    expect(screen.getByText('Pick at least one light')).toBeOnTheScreen()
})

it('saves the edited name, group, transition and lights in place', async () => {
    const harness = await aPairedInstall()
    await storePresets(harness.app, aPreset())
    const app = await harness.openApp('/presets')
    await tapLabel('More for Evening')
    await tapText('Edit')

    await typeInto('Name', ' Bedtime ')
    await tapLabel(/^Applies to/)
    await tapText('Bedroom')
    await slideTo('Transition', 30)
    await tapLabel(/^Adjust Bedside/)
    await flipSwitch('Bedside on')
    await tapText('Save')

    await screen.findByLabelText('More for Bedtime')
    expect(selectPresets(app.state())).toEqual([
        aPreset({
            name: 'Bedtime',
            groupId: groupNamed(app, 'Bedroom').id,
            transitionSec: 30,
            states: {
                [BEDSIDE]: { on: true, bri: 77, ct: 447 },
                [WARDROBE]: { on: false, bri: 254, ct: 366 },
            },
        }),
    ])
})

it('marks an unreachable light, and captures it as off', async () => {
    const { openApp } = await aPairedInstall()

    await openApp(`/preset?lightId=${STAIRS}`)

    expect(await screen.findByLabelText('Adjust Stairs, Off')).toBeOnTheScreen()
    expect(screen.getByText('Unreachable')).toBeOnTheScreen()
})

it('saves a scene as a preset', async () => {
    const { openApp } = await aPairedInstall()
    const app = await openApp('/presets')

    await tapLabel('More for Film night')
    await tapText('Save as preset')
    await tapText('Save')

    await screen.findByText('Living room')
    expect(selectPresets(app.state())).toMatchObject([
        {
            name: 'Film night',
            states: { [FLOOR_LAMP]: { bri: 60 }, [SOFA]: { on: false } },
        },
    ])
})

it('saves a look on all lights as a preset of every light but the plug', async () => {
    const { openApp } = await aPairedInstall()
    const app = await openApp('/presets')

    await searchFor('reading')
    await chooseFromMenu('Reading, All lights', 'Save as preset')
    await tapText('Save')

    await screen.findByText('11 lights')
    const lightIds = selectPresets(app.state()).flatMap(({ states }) =>
        Object.keys(states),
    )
    expect(lightIds).toEqual(
        firstIds(DEMO_LIGHT_COUNT).filter((id) => id !== PLUG),
    )
})

it('says that a bridge is too old to hand out a scene', async () => {
    const { openApp } = await aPairedInstall({ apiVersion: '1.10.0' })

    await openApp('/preset?sceneId=filmNight')

    expect(await screen.findByText(/too old/)).toBeOnTheScreen()
})

describe('going back with unsaved edits', () => {
    async function editAndGoBack() {
        const { openApp } = await aPairedInstall()
        await openApp('/presets')
        await tapLabel('New preset')
        await tapLabel('Select all')
        await tapLabel('Back')
        await screen.findByText('Discard changes?')
    }

    it('keeps them when the question is cancelled', async () => {
        await editAndGoBack()

        await tapText('Cancel')

        expect(screen.getByLabelText('Balcony')).toBeChecked()
    })

    it('drops them when the owner agrees', async () => {
        await editAndGoBack()

        await tapText('Discard')

        expect(await screen.findByText('Film night')).toBeOnTheScreen()
        expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen()
    })
})

describe('a missing light', () => {
    async function statesAfterTapOn(label: string) {
        const harness = await aPairedInstall()
        await storePresets(
            harness.app,
            aPreset({
                states: { [FLOOR_LAMP]: { on: true }, [SOFA]: { on: true } },
            }),
        )
        harness.bridge.call('DELETE', `/lights/${SOFA}`)
        const app = await harness.openApp('/preset?id=preset')
        await screen.findByText('Missing from the bridge')

        await tapLabel(label)
        await tapText('Save')
        await screen.findByText('All off')
        return selectPresets(app.state())[0]?.states
    }

    it('leaves the preset when it is unticked', async () => {
        expect(await statesAfterTapOn('Sofa')).toEqual({
            [FLOOR_LAMP]: { on: true },
        })
    })

    it('stays in the preset when all lights are selected', async () => {
        expect(await statesAfterTapOn('Select all')).toHaveProperty('2')
    })
})
