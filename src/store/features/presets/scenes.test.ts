import { demoHome } from '../../../../dev/fake-bridge/homes'
import { FLOOR_LAMP, SOFA } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { aScene, firstIds } from '../../../test/presets'
import { selectLight } from '../../core/home/selectors'
import { readSceneStates, recallScene, selectScene } from './scenes'

const filmNight = aScene({ id: 'filmNight', lightIds: firstIds(4) })

it('shows a recalled scene without waiting for the next poll', async () => {
    const { app } = await aPairedHarness()

    await app.dispatch(recallScene(filmNight))

    expect(selectLight(app.state(), FLOOR_LAMP)?.state.bri).toBe(60)
})

it('drops a scene that another app has deleted, and says so', async () => {
    const { app, bridge } = await aPairedHarness()
    bridge.call('DELETE', '/scenes/filmNight')

    await expect(app.dispatch(recallScene(filmNight))).rejects.toThrow(
        'missing',
    )

    expect(selectScene(app.state(), 'filmNight')).toBeUndefined()
})

it('fills in what a scene leaves open from the light as it is', async () => {
    const { app } = await aPairedHarness()

    const states = await app.dispatch(readSceneStates(filmNight))

    expect(states[SOFA]).toEqual({ on: false, bri: 140, ct: 400 })
})

it('says that a scene which lives in the lights cannot be read', async () => {
    const home = demoHome()
    for (const scene of Object.values(home.scenes)) scene.lightstates = {}
    const { app } = await aPairedHarness({ home })

    await expect(app.dispatch(readSceneStates(filmNight))).rejects.toThrow(
        'sceneUnreadable',
    )
})
