import { largeHome } from '../../../../dev/fake-bridge/homes'
import { lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import { aWidgetHarness } from '../../../test/background'
import { COUNTER } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { litNames } from '../../../test/study'
import { switchLights } from '../../core/lights/commands'
import { syncBridge } from '../../sync/syncBridge'
import { selectWidgetRequests } from '../widget/selectors'
import { setExempt } from './manage'
import { switchAllOff } from './switchAllOff'
import { selectAllOffSceneId } from './syncItems'

async function fortyLightsButOne() {
    const harness = await aPairedHarness({ home: largeHome(40), hasV2: false })
    const { app, bridge } = harness
    await app.dispatch(setExempt('1', true))
    await app.dispatch(syncBridge())
    const sceneId = selectAllOffSceneId(app.state()) ?? ''
    return { ...harness, sceneId, hasScene: () => sceneId in bridge.scenes() }
}

it('switches 39 lights off at once while one is exempt', async () => {
    const { app, bridge, clock } = await fortyLightsButOne()

    void app.dispatch(switchAllOff())
    await clock.delay(150)

    expect(litNames(bridge)).toEqual(['Light 1'])
})

it('spares a light that was made exempt a moment ago', async () => {
    const { app, bridge, clock } = await fortyLightsButOne()

    await Promise.all([
        app.dispatch(setExempt('2', true)),
        app.dispatch(switchAllOff()),
    ])
    await clock.delay(5 * SECOND)

    expect(litNames(bridge)).toEqual(['Light 1', 'Light 2'])
})

it('goes light by light, the lit ones first, once another app has deleted the scene', async () => {
    const { app, bridge, clock, sceneId } = await fortyLightsButOne()
    await app.dispatch(switchAllOff())
    await app.dispatch(switchLights(lightTarget('40'), true))
    await clock.delay(5 * SECOND)
    bridge.call('DELETE', `/scenes/${sceneId}`)

    void app.dispatch(switchAllOff())
    await clock.delay(SECOND / 2)

    expect(litNames(bridge)).toEqual(['Light 1'])
})

it('takes the scene off the bridge once no light is exempt', async () => {
    const { app, hasScene } = await fortyLightsButOne()
    expect(hasScene()).toBe(true)

    await app.dispatch(setExempt('1', false))
    await app.dispatch(syncBridge())

    expect(hasScene()).toBe(false)
})

it('gives the iOS widget one request for all but the exempt light', async () => {
    const { app, keys } = await aWidgetHarness()

    await app.dispatch(setExempt(COUNTER, true))
    await app.dispatch(syncBridge())

    const { plans } = app.dispatch((_dispatch, getState, { bridge }) =>
        selectWidgetRequests(getState(), bridge),
    )
    expect(plans[keys.allOff]).toMatchObject({
        requests: [
            {
                body: JSON.stringify({
                    scene: selectAllOffSceneId(app.state()),
                }),
            },
        ],
    })
})
