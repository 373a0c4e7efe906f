import { largeHome } from '../../../../dev/fake-bridge/homes'
import { MINUTE, SECOND } from '../../../domain/time/time'
import { anAlarm, aPreset } from '../../../test/builders'
import { pathsSentBy } from '../../../test/commands'
import { DEMO_LIGHT_COUNT, DEMO_SCENE_COUNT } from '../../../test/demoHome'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { ownSceneIds } from '../../../test/onBridge'
import {
    firstIds,
    SPARE_SCENES,
    statesOf,
    storePresets,
} from '../../../test/presets'
import { presetSaved } from '../../core/userData/userDataSlice'
import { syncBridge } from '../../sync/syncBridge'
import { saveSchedule } from '../schedules/manage'
import { applyPreset } from './apply'

const large = aPreset({ states: statesOf(firstIds(5), { on: true, bri: 99 }) })
const copies = (count: number) =>
    firstIds(count).map((id) => ({ ...large, id }))

/** This leaves space for three presets. */
const TIGHT = { limits: { scenes: DEMO_SCENE_COUNT + SPARE_SCENES + 3 } }

it('stores no scene for a preset of three lights', async () => {
    const { app, bridge } = await aPairedHarness()

    await storePresets(
        app,
        aPreset({ states: statesOf(firstIds(3), { on: true }) }),
    )

    expect(ownSceneIds(bridge)).toEqual([])
})

it('keeps one scene for a preset that is edited', async () => {
    const { app, bridge } = await aPairedHarness()
    await storePresets(app, large)

    await storePresets(app, { ...large, transitionSec: 5 })

    expect(ownSceneIds(bridge)).toHaveLength(1)
})

it('leaves the scene alone when the preset is only renamed', async () => {
    const { app, bridge } = await aPairedHarness()
    await storePresets(app, large)
    const before = ownSceneIds(bridge)

    await storePresets(app, { ...large, name: 'Dusk' })

    expect(ownSceneIds(bridge)).toEqual(before)
})

it('gives the scene back when the preset shrinks', async () => {
    const { app, bridge } = await aPairedHarness()
    await storePresets(app, large)

    await storePresets(app, aPreset())

    expect(ownSceneIds(bridge)).toEqual([])
})

it('leaves 20 scenes free with 300 presets', async () => {
    const { app, bridge } = await aPairedHarness({
        home: largeHome(40),
        limits: { scenes: 200 },
    })

    await storePresets(app, ...copies(300))

    expect(Object.keys(bridge.scenes())).toHaveLength(200 - SPARE_SCENES)
})

it('leaves space for the lights of 20 more scenes', async () => {
    const inDemoScenes = 16
    const forTwoPresets = 2 * Object.keys(large.states).length
    const lightstates =
        inDemoScenes + SPARE_SCENES * DEMO_LIGHT_COUNT + forTwoPresets
    const { app, bridge } = await aPairedHarness({ limits: { lightstates } })

    await storePresets(app, ...copies(4))

    expect(ownSceneIds(bridge)).toHaveLength(2)
})

it('applies a preset that found no space light by light', async () => {
    const { app, bridge } = await aPairedHarness(TIGHT)
    await storePresets(app, ...copies(4))

    expect(
        await pathsSentBy(bridge, () => app.dispatch(applyPreset('4'))),
    ).toHaveLength(5)
})

it('gives a scene back when another app uses up the spare ones', async () => {
    const { app, bridge } = await aPairedHarness(TIGHT)
    await storePresets(app, ...copies(4))

    bridge.call('POST', '/scenes', { name: 'Theirs', lights: ['1'] })
    await app.dispatch(syncBridge())

    expect(ownSceneIds(bridge)).toHaveLength(2)
})

it('neither reads nor writes a scene again while nothing changes', async () => {
    const { app, bridge, clock, launch } = await aPairedHarness(TIGHT)
    await storePresets(app, ...copies(4))
    const before = bridge.requests.length

    await launch()
    await clock.delay(2 * MINUTE)

    expect(
        bridge.requests
            .slice(before)
            .filter(
                ({ method, path }) =>
                    method !== 'GET' || path.includes('/scenes/'),
            ),
    ).toEqual([])
})

it('mends a scene that another app has changed', async () => {
    const { app, bridge } = await aPairedHarness()
    await storePresets(app, large)
    for (const id of ownSceneIds(bridge))
        bridge.call('PUT', `/scenes/${id}/lightstates/1`, { on: false })

    await app.dispatch(syncBridge())
    await app.dispatch(applyPreset(large.id))

    expect(bridge.light('1')).toMatchObject({ on: true, bri: 99 })
})

it('makes no second scene after a lost reply', async () => {
    const { app, bridge, clock } = await aPairedHarness()
    bridge.failNext('lostReply', requestTo('POST', '/scenes'))

    app.dispatch(presetSaved(large))
    await clock.delay(2 * MINUTE)

    expect(ownSceneIds(bridge)).toHaveLength(1)
})

it('does not recall a scene that an old bridge took only half of', async () => {
    const { app, bridge, clock } = await aPairedHarness({
        apiVersion: '1.16.0',
    })
    bridge.failNext('refusal', requestTo('PUT', '/lightstates/2'))
    app.dispatch(presetSaved(large))
    await clock.delay(5 * SECOND)

    await app.dispatch(applyPreset(large.id))

    expect(bridge.light('5').bri).toBe(99)
})

it('writes a new alarm without waiting for a hundred presets', async () => {
    const { app, bridge, clock } = await aPairedHarness()
    for (const preset of copies(100)) app.dispatch(presetSaved(preset))
    await clock.delay(SECOND)

    await app.dispatch(saveSchedule(anAlarm()))
    await clock.delay(SECOND)

    expect(Object.keys(bridge.schedules())).toHaveLength(2)
    expect(ownSceneIds(bridge).length).toBeLessThan(30)
})
