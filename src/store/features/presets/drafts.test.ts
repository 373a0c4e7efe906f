import { aPreset } from '../../../test/builders'
import {
    BEDSIDE,
    FLOOR_LAMP,
    FLOOR_LAMP_BRI,
    IKEA_BOOKSHELF,
    PLUG,
    SOFA,
    WARDROBE,
} from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { WARMEST_CT } from '../../../test/lights'
import { groupNamed, statesOf, storePresets } from '../../../test/presets'
import { refreshHome } from '../../core/home/refresh'
import { selectPresets } from '../../core/userData/selectors'
import { draftPreset, duplicatePreset } from './drafts'

it('keeps of each light the colour that its mode names', async () => {
    const { app } = await aPairedHarness()

    const draft = await app.dispatch(
        draftPreset({ groupId: groupNamed(app, 'Living room').id }),
    )

    expect(draft.states).toEqual({
        [FLOOR_LAMP]: { on: true, bri: FLOOR_LAMP_BRI, xy: [0.5612, 0.4042] },
        [SOFA]: { on: true, bri: 140, ct: 400 },
        [IKEA_BOOKSHELF]: { on: true, bri: 102, xy: [0.3826, 0.1597] },
        [PLUG]: { on: false },
    })
})

it('keeps the hue and saturation that another app set', async () => {
    const { app, bridge } = await aPairedHarness()
    bridge.call('PUT', `/lights/${FLOOR_LAMP}/state`, { hue: 46000, sat: 200 })
    await app.dispatch(refreshHome())

    const draft = await app.dispatch(draftPreset({ lightId: FLOOR_LAMP }))

    expect(draft.states).toEqual({
        [FLOOR_LAMP]: { on: true, bri: FLOOR_LAMP_BRI, hue: 46000, sat: 200 },
    })
})

it('starts from a ready-made look as the group’s lights can show it', async () => {
    const { app } = await aPairedHarness()
    const groupId = groupNamed(app, 'Bedroom').id

    expect(
        await app.dispatch(draftPreset({ lookId: 'ember', groupId })),
    ).toMatchObject({
        groupId,
        states: {
            [BEDSIDE]: { bri: 70, ct: 480 },
            [WARDROBE]: { bri: 70, ct: WARMEST_CT },
        },
    })
})

it('starts from a scene with its name, room and states', async () => {
    const { app } = await aPairedHarness()

    expect(
        await app.dispatch(draftPreset({ sceneId: 'filmNight' })),
    ).toMatchObject({
        name: 'Film night',
        groupId: groupNamed(app, 'Living room').id,
        states: {
            [FLOOR_LAMP]: { on: true, bri: 60, xy: [0.17, 0.09] },
            [SOFA]: { on: false },
        },
    })
})

it('leaves a light that has left the group out of an edit', async () => {
    const { app } = await aPairedHarness()
    const groupId = groupNamed(app, 'Bedroom').id
    await storePresets(
        app,
        aPreset({
            groupId,
            states: statesOf([FLOOR_LAMP, BEDSIDE], { on: true }),
        }),
    )

    const draft = await app.dispatch(draftPreset({ id: 'preset' }))

    expect(Object.keys(draft.states)).toEqual([BEDSIDE])
})

it.each([{ id: 'gone' }, { sceneId: 'gone' }])(
    'says that %j no longer exists',
    async (source) => {
        const { app } = await aPairedHarness()

        await expect(app.dispatch(draftPreset(source))).rejects.toThrow(
            'missing',
        )
    },
)

it('keeps a duplicate beside its original across a restart', async () => {
    const { app, launch } = await aPairedHarness()
    const preset = aPreset({ transitionSec: 5 })
    await storePresets(app, preset)

    await app.dispatch(duplicatePreset(preset))

    expect(selectPresets((await launch()).state())).toMatchObject([
        preset,
        { name: 'Evening 2', states: preset.states, transitionSec: 5 },
    ])
})
