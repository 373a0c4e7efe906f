import { identity } from 'es-toolkit'
import type { RunningApp } from '../../../../dev/harness/runningApp'
import { parseBackup } from '../../../domain/backup/parse'
import {
    groupTarget,
    lightTarget,
    type Target,
} from '../../../domain/lights/target'
import { LOOKS, ON_LOOK, type LookId } from '../../../domain/presets/looks'
import { lookTiles, sceneTile } from '../../../domain/presets/tile'
import { HOUR } from '../../../domain/time/time'
import { applying, exportText, importText, seed } from '../../../test/backup'
import { anEvent, aPreset, aProfile } from '../../../test/builders'
import { FLOOR_LAMP, PLUG, SOFA } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { ownSceneIds } from '../../../test/onBridge'
import { groupNamed, sceneWithId } from '../../../test/presets'
import { selectLayout } from '../../core/home/selectors'
import {
    selectPinnedTiles,
    selectPresets,
    selectUserData,
} from '../../core/userData/selectors'
import {
    presetDeleted,
    presetSaved,
    tileHidden,
    tilePinned,
} from '../../core/userData/userDataSlice'
import { syncBridge } from '../../sync/syncBridge'
import { applyPreset } from './apply'
import { ensurePreset } from './tiles'

function lookTile(app: RunningApp, lookId: LookId, target: Target) {
    const looks = [...LOOKS, ON_LOOK].filter(({ id }) => id === lookId)
    const [tile] = lookTiles(looks, target, selectLayout(app.state()), identity)
    if (!tile) throw new Error('The look does not suit these lights.')
    return tile
}

const ember = (app: RunningApp) =>
    lookTile(app, 'ember', groupTarget(groupNamed(app, 'Downstairs').id))
const filmNight = (app: RunningApp) =>
    sceneTile(sceneWithId(app, 'filmNight'), selectLayout(app.state()))

describe('a chosen scene or look', () => {
    it('fires from the bridge as the scene stores it, with the app closed', async () => {
        const { app, bridge, clock, closeApp } = await aPairedHarness()
        const action = applying(
            await app.dispatch(ensurePreset(filmNight(app))),
        )
        await seed({ app }, { schedules: [anEvent({ action })] })
        await closeApp()

        await clock.delay(3 * HOUR)

        expect(bridge.light(FLOOR_LAMP)).toMatchObject({ on: true, bri: 60 })
        expect(bridge.light(SOFA).on).toBe(false)
    })

    it('switches a plug on', async () => {
        const { app, bridge } = await aPairedHarness()
        const id = await app.dispatch(
            ensurePreset(lookTile(app, 'on', lightTarget(PLUG))),
        )

        await app.dispatch(applyPreset(id))

        expect(bridge.light(PLUG).on).toBe(true)
    })

    it.each([ember, filmNight])('reuses an equal preset', async (tileOf) => {
        const { app } = await aPairedHarness()

        await app.dispatch(ensurePreset(tileOf(app)))
        await app.dispatch(ensurePreset(tileOf(app)))

        expect(selectPresets(app.state())).toHaveLength(1)
    })

    it('gets no scene while nothing uses it', async () => {
        const harness = await aPairedHarness()
        const { app, bridge } = harness
        await app.dispatch(ensurePreset(ember(app)))

        await app.dispatch(syncBridge())

        expect(ownSceneIds(bridge)).toEqual([])
    })

    it('is in no backup while nothing uses it', async () => {
        const harness = await aPairedHarness()
        const { app } = harness
        await app.dispatch(ensurePreset(ember(app)))

        await app.dispatch(syncBridge())

        expect(parseBackup(await exportText(harness)).presets).toEqual([])
    })

    it('is dropped at the next start, unless something uses it', async () => {
        const { app, launch } = await aPairedHarness()
        await app.dispatch(ensurePreset(ember(app)))
        const id = await app.dispatch(ensurePreset(filmNight(app)))
        await seed({ app }, { geoProfiles: [aProfile({ arrivePresetId: id })] })

        const restarted = await launch()

        expect(selectPresets(restarted.state())).toMatchObject([{ id }])
    })
})

describe('pinned and hidden tiles', () => {
    it('come back from a backup on another phone, under its own group ids', async () => {
        const harness = await aPairedHarness()
        harness.app.dispatch(tilePinned(ember(harness.app).ref))
        harness.app.dispatch(tileHidden(filmNight(harness.app).ref))
        const other = harness.addPhone()
        const app = await other.pair()

        await importText({ ...other, app }, await exportText(harness))
        other.killApp()

        expect(selectUserData(app.state())).toMatchObject({
            pinnedTiles: [ember(app).ref],
            hiddenTiles: [{ kind: 'scene', sceneId: 'filmNight' }],
        })
    })

    it('unpins a tile that is hidden', async () => {
        const { app } = await aPairedHarness()
        app.dispatch(tilePinned(ember(app).ref))

        app.dispatch(tileHidden(ember(app).ref))

        expect(selectPinnedTiles(app.state())).toEqual([])
    })

    it('unpins a preset that is deleted', async () => {
        const { app } = await aPairedHarness()
        app.dispatch(presetSaved(aPreset()))
        app.dispatch(tilePinned({ kind: 'preset', presetId: 'preset' }))

        app.dispatch(presetDeleted(aPreset()))

        expect(selectPinnedTiles(app.state())).toEqual([])
    })
})
