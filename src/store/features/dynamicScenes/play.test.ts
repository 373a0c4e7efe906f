import { lightTarget } from '../../../domain/lights/target'
import { SECOND } from '../../../domain/time/time'
import { gapsBetween } from '../../../test/commands'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { shownState } from '../../../test/lights'
import { adjustLights } from '../../core/lights/commands'
import { setScenePlaying, setSceneSpeed, setSmartSceneActive } from './play'
import { selectDynamicScenes, selectSmartScenes } from './selectors'

/** By then a playing scene has moved on to its next colour. */
const PALETTE_STEP_MS = 14 * SECOND

async function aHomeWithScenes() {
    const harness = await aPairedHarness()
    const [scene] = selectDynamicScenes(harness.app.state())
    const [smart] = selectSmartScenes(harness.app.state())
    if (!scene || !smart) throw new Error('The app lists no such scenes.')
    return { ...harness, scene, smart }
}

describe('a dynamic scene', () => {
    it('is one with a palette, and has its room', async () => {
        const { app } = await aPairedHarness()

        expect(selectDynamicScenes(app.state())).toMatchObject([
            {
                name: 'Film night',
                v1Id: 'filmNight',
                group: { name: 'Living room' },
            },
        ])
    })

    it('moves the lights through its palette, and the app follows', async () => {
        const { app, clock, scene } = await aHomeWithScenes()

        await app.dispatch(setScenePlaying(scene, true))
        await clock.delay(PALETTE_STEP_MS)

        expect(shownState(app, FLOOR_LAMP)?.xy).toEqual([0.5, 0.25])
    })

    it('stops in its own colours', async () => {
        const { app, bridge, clock, scene } = await aHomeWithScenes()
        await app.dispatch(setScenePlaying(scene, true))

        await app.dispatch(setScenePlaying(scene, false))
        await clock.delay(PALETTE_STEP_MS)

        expect(bridge.light(FLOOR_LAMP).xy).toEqual([0.17, 0.09])
    })

    it('gets its commands a second apart', async () => {
        const { app, bridge, scene } = await aHomeWithScenes()

        await app.dispatch(setScenePlaying(scene, true))
        await app.dispatch(setScenePlaying(scene, false))

        expect(
            gapsBetween(bridge.requests.filter(requestTo('PUT', '/scene/'))),
        ).toEqual([SECOND])
    })

    it('keeps playing at a new speed', async () => {
        const { app, bridge, scene } = await aHomeWithScenes()

        await Promise.all([
            app.dispatch(setScenePlaying(scene, true)),
            app.dispatch(setSceneSpeed(scene, 0.9)),
        ])

        expect(bridge.v2().palettes.filmNight).toMatchObject({
            isPlaying: true,
            speed: 0.9,
        })
    })

    it('shows as stopped once a colour has ended it', async () => {
        const { app, clock, scene } = await aHomeWithScenes()
        await app.dispatch(setScenePlaying(scene, true))

        await app.dispatch(adjustLights(lightTarget(FLOOR_LAMP), { ct: 300 }))
        await clock.delay(5 * SECOND)

        expect(selectDynamicScenes(app.state())).toMatchObject([
            { isPlaying: false },
        ])
    })
})

describe('a smart scene', () => {
    it('lights its room', async () => {
        const { app, clock, smart } = await aHomeWithScenes()

        await app.dispatch(setSmartSceneActive(smart, true))
        await clock.delay(5 * SECOND)

        expect(selectSmartScenes(app.state())).toMatchObject([
            { name: 'Natural light', isActive: true },
        ])
        expect(shownState(app, FLOOR_LAMP)).toEqual({
            on: true,
            bri: 144,
            ct: 447,
        })
    })

    it('ends up deactivated though the reply to its activation was lost', async () => {
        const { app, bridge, clock, smart } = await aHomeWithScenes()
        bridge.failNext('lostReply', requestTo('PUT', '/smart_scene/'))
        void app.dispatch(setSmartSceneActive(smart, true))
        await clock.delay(SECOND)

        await app.dispatch(setSmartSceneActive(smart, false))
        await clock.delay(10 * SECOND)

        expect(bridge.v2().smartScenes.naturalLight?.isActive).toBe(false)
    })
})
