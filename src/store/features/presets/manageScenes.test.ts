import { OTHER_APP } from '../../../../dev/fake-bridge/simulation/model'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { sceneWithId } from '../../../test/presets'
import { selectPinnedTiles } from '../../core/userData/selectors'
import { tilePinned } from '../../core/userData/userDataSlice'
import { deleteScene, renameScene } from './manageScenes'
import { selectScene } from './scenes'

it('renames a scene, and leaves its lights as they are stored', async () => {
    const { app, bridge } = await aPairedHarness()

    await app.dispatch(renameScene('filmNight', 'Cinema'))

    expect(bridge.call('GET', '/scenes/filmNight')).toMatchObject({
        name: 'Cinema',
        lightstates: { [FLOOR_LAMP]: { bri: 60 } },
    })
})

it('unpins a scene that it deletes', async () => {
    const { app } = await aPairedHarness()
    app.dispatch(tilePinned({ kind: 'scene', sceneId: 'filmNight' }))

    await app.dispatch(deleteScene(sceneWithId(app, 'filmNight')))

    expect(selectPinnedTiles(app.state())).toEqual([])
})

it('keeps a scene that another app’s schedule recalls, and says why', async () => {
    const { app, bridge } = await aPairedHarness()
    bridge.call('POST', '/schedules', {
        localtime: 'W127/T20:00:00',
        command: {
            address: `/api/${OTHER_APP}/groups/0/action`,
            method: 'PUT',
            body: { scene: 'filmNight' },
        },
    })

    await expect(
        app.dispatch(deleteScene(sceneWithId(app, 'filmNight'))),
    ).rejects.toThrow('sceneLocked')

    expect(selectScene(app.state(), 'filmNight')).toBeDefined()
})
