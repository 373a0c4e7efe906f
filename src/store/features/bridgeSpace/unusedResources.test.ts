import { range } from 'es-toolkit'
import type { Schedule } from '../../../domain/schedules/schedule'
import { tagFor } from '../../../domain/sync/tag'
import { DAY } from '../../../domain/time/time'
import { exportText, importText, seed, uninstall } from '../../../test/backup'
import { anAlarm, anEvent, aPreset } from '../../../test/builders'
import { heldBy, NOTHING_HELD, ownSceneIds } from '../../../test/onBridge'
import { firstIds, statesOf, storePresets } from '../../../test/presets'
import { aScheduleHarness, withApp } from '../../../test/schedules'
import { selectCapacity } from '../../core/bridgeResources/selectors'
import { removeUnusedResources, selectUnusedResources } from './unusedResources'

const DEMO_SCENES = 5
const STRANDED_SCENES = 3

const aLargePreset = (id: string) =>
    aPreset({ id, states: statesOf(firstIds(4), { on: true }) })

/** The earlier installation left the scenes of its presets, and these schedules. */
async function aReinstalledApp(schedules: Schedule[] = []) {
    const harness = await aScheduleHarness()
    const presets = range(STRANDED_SCENES).map((index) =>
        aLargePreset(`old-${String(index)}`),
    )
    await seed({ app: harness.app() }, { presets, schedules })
    const backup = await exportText(withApp(harness))
    uninstall(harness)
    await harness.clock.delay(DAY)
    await harness.pairAgain()

    const unusedCount = () =>
        selectUnusedResources(harness.app().state()).flat().length
    return { ...harness, backup, unusedCount }
}

describe('after a reinstall', () => {
    it('offers the stranded scenes', async () => {
        const { unusedCount } = await aReinstalledApp()

        expect(unusedCount()).toBe(STRANDED_SCENES)
    })

    it('removes none unasked', async () => {
        const { bridge } = await aReinstalledApp()

        expect(heldBy(bridge).scenes).toBe(STRANDED_SCENES)
    })

    it('strands nothing once the backup is imported', async () => {
        const harness = await aReinstalledApp([anAlarm()])

        await importText(withApp(harness), harness.backup)

        expect(harness.unusedCount()).toBe(0)
        expect(heldBy(harness.bridge)).toEqual({
            scenes: STRANDED_SCENES + 1,
            schedules: 1,
            rules: 0,
        })
    })
})

describe('the clean-up', () => {
    it('removes stranded scenes and events that have fired', async () => {
        const { bridge, edit } = await aReinstalledApp([anEvent()])

        await edit(removeUnusedResources())

        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })

    it('shows the space that it has freed', async () => {
        const { app, edit } = await aReinstalledApp()
        const usedScenes = () => selectCapacity(app().state())?.scenes.used
        expect(usedScenes()).toBe(DEMO_SCENES + STRANDED_SCENES)

        await edit(removeUnusedResources())

        expect(usedScenes()).toBe(DEMO_SCENES)
    })

    it('spares an alarm that can still fire', async () => {
        const { bridge, edit } = await aReinstalledApp([anAlarm()])

        await edit(removeUnusedResources())

        expect(heldBy(bridge)).toEqual({ scenes: 1, schedules: 1, rules: 0 })
    })

    it('spares an alarm that a reply leaves out', async () => {
        const { bridge, edit } = await aReinstalledApp([anAlarm()])
        bridge.distort(({ path }, reply) =>
            path.endsWith('/schedules') ? {} : reply,
        )
        await edit()

        await edit(removeUnusedResources())

        expect(heldBy(bridge)).toEqual({ scenes: 1, schedules: 1, rules: 0 })
    })

    it('spares the scenes of this installation', async () => {
        const { app, bridge, edit } = await aReinstalledApp()
        await storePresets(app(), aLargePreset('new'))
        const newest = ownSceneIds(bridge).slice(-1)

        await edit(removeUnusedResources())

        expect(ownSceneIds(bridge)).toEqual(newest)
    })

    it('spares a scene that another phone made after the offer', async () => {
        const { bridge, edit } = await aReinstalledApp()
        bridge.call('POST', '/scenes', {
            name: 'Evenglow',
            lights: ['1'],
            recycle: false,
            appdata: { version: 1, data: tagFor('alarm-being-written') },
        })

        await edit(removeUnusedResources())

        expect(heldBy(bridge).scenes).toBe(1)
    })
})
