import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { saveNow } from '../../store/core/persistence/savedData'
import {
    selectPresets,
    selectUserData,
} from '../../store/core/userData/selectors'
import {
    presetSaved,
    profileSaved,
    widgetSlotsSaved,
} from '../../store/core/userData/userDataSlice'
import { saveSchedule } from '../../store/features/schedules/manage'
import { BEDSIDE, FLOOR_LAMP, WARDROBE } from '../../test/demoHome'
import { anAlarm, aPreset, aProfile } from '../../test/builders'
import { tapLabel, tapText } from '../../test/gestures'
import { firstIds, groupNamed, storePresets } from '../../test/presets'
import { chooseFromMenu, searchFor } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

it('duplicates a preset from the menu of a long press', async () => {
    const { app, openApp } = await aPairedInstall()
    await storePresets(app, aPreset())
    await openApp('/presets')

    await userEvent.longPress(await screen.findByText('Evening'))
    await tapText('Duplicate')

    expect(await screen.findByText('Evening 2')).toBeOnTheScreen()
})

describe('deleting a preset that is in use', () => {
    async function askToDelete() {
        const { app, openApp } = await aPairedInstall()
        const action = { kind: 'preset', presetId: 'preset' } as const
        app.dispatch(profileSaved(aProfile({ arrivePresetId: 'preset' })))
        app.dispatch(widgetSlotsSaved([action]))
        await storePresets(app, aPreset())
        await app.dispatch(saveSchedule(anAlarm({ action })))
        const { state } = await openApp('/presets')

        await tapLabel('More for Evening')
        await tapText('Delete')

        return state
    }

    it('first names what uses it', async () => {
        const state = await askToDelete()

        expect(
            await screen.findByText(
                /Alarm 0?7:00.*“Any time”.*The widget.*switched off/s,
            ),
        ).toBeOnTheScreen()
        expect(selectPresets(state())).toHaveLength(1)
    })

    it('switches its alarm off', async () => {
        const state = await askToDelete()

        await tapText('Delete')
        await waitFor(() => {
            expect(selectPresets(state())).toEqual([])
        })
        expect(selectUserData(state()).schedules).toMatchObject([
            { enabled: false },
        ])
    })
})

it('finds one of 300 presets by its name', async () => {
    const { app, openApp } = await aPairedInstall()
    for (const id of firstIds(300))
        app.dispatch(presetSaved(aPreset({ id, name: `Mood ${id}` })))
    await app.dispatch(saveNow())
    await openApp('/presets')

    await searchFor('mood 299')

    expect(await screen.findByText('Mood 299')).toBeOnTheScreen()
    expect(screen.queryByText('Mood 1')).not.toBeOnTheScreen()
})

describe('two scenes of one name', () => {
    it('are each listed under their room', async () => {
        const { openApp } = await aPairedInstall()

        await openApp('/presets')

        await screen.findByText('Welcome home')
        const texts = screen.getAllByText(
            /^(Around the home|Living room|Kitchen|Bedroom|Relax|Welcome home)$/,
        )
        expect(texts.flatMap(({ children }) => children)).toEqual([
            'Around the home',
            'Welcome home',
            'Living room',
            'Relax',
            'Kitchen',
            'Bedroom',
            'Relax',
        ])
    })

    it('each change only their own room', async () => {
        const { bridge, openApp } = await aPairedInstall()
        await openApp('/presets')

        await tapLabel('Relax, Bedroom')

        await waitFor(() => {
            expect(bridge.lightChanges().map(({ lightId }) => lightId)).toEqual(
                [BEDSIDE, WARDROBE],
            )
        })
    })
})

it('folds away the scenes that other apps left behind', async () => {
    const { bridge, openApp } = await aPairedInstall()
    bridge.call('POST', '/scenes', {
        name: 'Off fon 0',
        lights: [FLOOR_LAMP],
        recycle: true,
    })
    await openApp('/presets')
    await searchFor('off')
    await screen.findByText('Left by other apps')
    expect(screen.queryByText('Off fon 0')).not.toBeOnTheScreen()

    await tapText('Show 1 scene')

    expect(await screen.findByText('Off fon 0')).toBeOnTheScreen()
})

it('says so when the bridge refuses a scene', async () => {
    const { bridge, openApp } = await aPairedInstall()
    bridge.switches.refusing = true
    await openApp('/presets')

    await tapText('Film night')

    expect(
        await screen.findByText('The bridge refused the change.'),
    ).toBeOnTheScreen()
})

it('keeps a room’s ready-made look as a preset, in the look’s place', async () => {
    const { bridge, openApp } = await aPairedInstall()
    const app = await openApp('/presets')

    await tapLabel('Ember, Bedroom')
    await chooseFromMenu('Ember, Bedroom', 'Save as preset')
    await tapText('Save')

    expect(
        await screen.findByRole('button', { name: /Ember/, selected: true }),
    ).toBeOnTheScreen()
    expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 70, ct: 454 })
    expect(selectPresets(app.state())).toMatchObject([
        { groupId: groupNamed(app, 'Bedroom').id },
    ])
})

it('does not mark a look that the bridge refused', async () => {
    const { bridge, openApp } = await aPairedInstall()
    bridge.switches.refusing = true
    await openApp('/presets')

    await tapLabel('Ember, Bedroom')

    await screen.findByText('The bridge refused the change.')
    expect(screen.getByLabelText('Ember, Bedroom')).not.toBeSelected()
})

it('names a preset’s missing light under its tile', async () => {
    const { app, bridge, openApp } = await aPairedInstall()
    await storePresets(app, aPreset())
    bridge.call('DELETE', `/lights/${FLOOR_LAMP}`)

    await openApp('/presets')

    expect(
        await screen.findByText('Floor lamp is missing from the bridge.'),
    ).toBeOnTheScreen()
})
