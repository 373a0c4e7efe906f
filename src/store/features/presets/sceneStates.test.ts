import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { largeHome } from '../../../../dev/fake-bridge/homes/largeHome'
import type { RunningApp } from '../../../../dev/harness/runningApp'
import { sceneTile } from '../../../domain/presets/tile'
import { SOFA } from '../../../test/demoHome'
import { aPairedHarness, isCommand, requestTo } from '../../../test/harness'
import { sceneWithId } from '../../../test/presets'
import { selectLayout } from '../../core/home/selectors'
import { saveNow } from '../../core/persistence/savedData'
import { syncBridge } from '../../sync/syncBridge'
import { recallScene, selectOtherAppsScenes } from './scenes'
import { prefetchSceneStates, selectSceneStates } from './sceneStates'
import { applyTile, selectIsTileApplied } from './tiles'

const sceneReads = (bridge: FakeBridge) =>
    bridge.requests.filter(requestTo('GET', '/scenes/'))
const prefetch = (app: RunningApp) =>
    app.dispatch(prefetchSceneStates(sceneWithId(app, 'filmNight')))

it('reads a scene only when asked, and only once, also across a restart', async () => {
    const { app, bridge, launch } = await aPairedHarness()
    await prefetch(app)
    await app.dispatch(saveNow())

    const restarted = await launch()
    await restarted.dispatch(syncBridge())
    await prefetch(restarted)

    expect(sceneReads(bridge)).toHaveLength(1)
})

it('reads a scene again after another app has changed it', async () => {
    const { app, bridge } = await aPairedHarness()
    await prefetch(app)
    bridge.call('PUT', `/scenes/filmNight/lightstates/${SOFA}`, {
        on: true,
        bri: 9,
    })
    await app.dispatch(syncBridge())

    await prefetch(app)

    expect(
        selectSceneStates(app.state(), sceneWithId(app, 'filmNight')),
    ).toMatchObject({
        [SOFA]: { on: true, bri: 9 },
    })
})

it('marks a known scene before the bridge has answered the tap', async () => {
    const { app } = await aPairedHarness()
    await prefetch(app)
    const tile = sceneTile(
        sceneWithId(app, 'filmNight'),
        selectLayout(app.state()),
    )

    const tap = app.dispatch(applyTile(tile))

    expect(selectIsTileApplied(app.state(), tile)).toBe(true)
    await tap
})

it('sends a tap ahead of the scenes that wait to be read', async () => {
    const { app, bridge } = await aPairedHarness({ home: largeHome(40) })
    const earlierCount = bridge.requests.length
    const reads = selectOtherAppsScenes(app.state()).map((scene) =>
        app.dispatch(prefetchSceneStates(scene)),
    )

    await app.dispatch(recallScene(sceneWithId(app, 'room9Relax')))
    await Promise.all(reads)

    expect(bridge.requests.slice(earlierCount).findIndex(isCommand)).toBe(0)
})
