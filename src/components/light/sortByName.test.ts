import { selectOtherAppsScenes } from '../../store/features/presets/scenes'
import { aPreset } from '../../test/builders'
import { aPairedHarness } from '../../test/harness'
import { ownSceneIds } from '../../test/onBridge'
import { firstIds, statesOf, storePresets } from '../../test/presets'
import { sortByName } from './sortByName'

it('sorts numbers by value, and ignores case and accents', () => {
    const names = ['Zen', 'Scene 10', 'Éclair', 'Scene 2', 'dawn']

    expect(
        sortByName(names.map((name) => ({ name }))).map(({ name }) => name),
    ).toEqual(['dawn', 'Éclair', 'Scene 2', 'Scene 10', 'Zen'])
})

it('lists the owner’s scenes by name, without the app’s own', async () => {
    const { app, bridge } = await aPairedHarness()

    await storePresets(
        app,
        aPreset({ states: statesOf(firstIds(5), { on: true }) }),
    )

    expect(ownSceneIds(bridge)).toHaveLength(1)
    expect(
        sortByName(selectOtherAppsScenes(app.state())).map(({ name }) => name),
    ).toEqual(['Cooking', 'Film night', 'Relax', 'Relax', 'Welcome home'])
})
