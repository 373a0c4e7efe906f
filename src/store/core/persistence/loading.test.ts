import { SECOND } from '../../../domain/time/time'
import { aPreset } from '../../../test/builders'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { saveEdit } from '../userData/saveEdit'
import { presetSaved } from '../userData/userDataSlice'
import { CACHE_KEY, SAVED_KEY } from './document'
import { loadSavedData, startAfresh } from './savedData'
import { SAVED_VERSION } from './savedFormat'

/** A closed app that has one preset stored. */
async function aUsedPhone() {
    const harness = await aPairedHarness()
    await harness.app.dispatch(saveEdit(presetSaved(aPreset())))
    await harness.closeApp()
    const { storage } = harness.phone
    const spoil = (change: (text: string) => string) =>
        storage.items.set(SAVED_KEY, change(storage.items.get(SAVED_KEY) ?? ''))
    return { ...harness, storage, spoil }
}

const cutShort = (text: string) => text.slice(0, -20)
const ofNextVersion = (text: string) =>
    text.replace(/"version":\d+/, `"version":${String(SAVED_VERSION + 1)}`)

describe.each([
    { kind: 'cut short', load: 'damaged', change: cutShort },
    { kind: 'empty', load: 'damaged', change: () => '' },
    { kind: 'null', load: 'damaged', change: () => 'null' },
    {
        kind: 'without its presets',
        load: 'damaged',
        change: (text: string) => text.replace('"presets"', '"lost"'),
    },
    {
        kind: 'without the bridge’s pin',
        load: 'damaged',
        change: (text: string) => text.replace('"pin"', '"lost"'),
    },
    { kind: 'of a newer version', load: 'newer', change: ofNextVersion },
])('saved data that is $kind', ({ load, change }) => {
    it(`is reported as ${load}`, async () => {
        const { spoil, launch, closeApp } = await aUsedPhone()
        spoil(change)

        const app = await launch()
        await closeApp()

        expect(app.state().storage.load).toBe(load)
    })

    it('is left as it is', async () => {
        const { storage, spoil, launch, closeApp } = await aUsedPhone()
        const before = new Map(spoil(change))
        await launch()
        await closeApp()

        expect(storage.items).toEqual(before)
    })
})

describe('a read that fails', () => {
    it('lets no edit be stored over the data', async () => {
        const { storage, launch } = await aUsedPhone()
        const before = new Map(storage.items)
        storage.faults.failsReads = true
        const app = await launch()

        const edit = saveEdit(presetSaved(aPreset({ id: 'new' })))

        await expect(app.dispatch(edit)).rejects.toThrow('storageFailed')
        expect(storage.items).toEqual(before)
    })

    it('is reported as unreadable', async () => {
        const { storage, launch } = await aUsedPhone()
        storage.faults.failsReads = true
        const app = await launch()

        expect(app.state().storage.load).toBe('unreadable')
    })

    it('can be tried again', async () => {
        const { storage, launch } = await aUsedPhone()
        storage.faults.failsReads = true
        const app = await launch()

        storage.faults.failsReads = false
        await app.dispatch(loadSavedData())

        expect(app.state().saved.userData.presets).toEqual([aPreset()])
    })
})

describe('a slow read', () => {
    it('is reported after 5 seconds', async () => {
        const { storage, clock, launch, closeApp } = await aUsedPhone()
        storage.faults.readMs = 20 * SECOND
        const app = await launch()

        await clock.delay(6 * SECOND)
        await closeApp()

        expect(app.state().storage.load).toBe('slow')
    })

    it('lets nothing be overwritten meanwhile', async () => {
        const { storage, clock, launch, closeApp } = await aUsedPhone()
        const before = new Map(storage.items)
        storage.faults.readMs = 20 * SECOND
        await launch()

        await clock.delay(6 * SECOND)
        await closeApp()

        expect(storage.items).toEqual(before)
    })

    it('brings the data in the end', async () => {
        const { storage, clock, launch } = await aUsedPhone()
        storage.faults.readMs = 20 * SECOND
        const app = await launch()

        await clock.delay(21 * SECOND)

        expect(app.state().saved.userData.presets).toEqual([aPreset()])
    })

    it('undoes no edit that followed a quicker retry', async () => {
        const { storage, clock, launch, closeApp } = await aUsedPhone()
        storage.faults.readMs = 20 * SECOND
        const app = await launch()
        storage.faults.readMs = 0
        await app.dispatch(loadSavedData())
        await app.dispatch(saveEdit(presetSaved(aPreset({ id: 'new' }))))

        await clock.delay(21 * SECOND)
        await closeApp()

        expect((await launch()).state().saved.userData.presets).toHaveLength(2)
    })
})

describe('starting afresh', () => {
    it('sets the damaged data aside', async () => {
        const { storage, spoil, launch } = await aUsedPhone()
        const damaged = spoil(cutShort).get(SAVED_KEY)

        await (await launch()).dispatch(startAfresh())

        expect([...storage.items.values()]).toContain(damaged)
    })

    it('opens normally from then on', async () => {
        const { spoil, launch } = await aUsedPhone()
        spoil(cutShort)

        await (await launch()).dispatch(startAfresh())

        expect((await launch()).state().storage.load).toBe('loaded')
    })

    it('drops the cached lights of the old bridge', async () => {
        const { spoil, launch } = await aUsedPhone()
        spoil(cutShort)
        const app = await launch()

        await app.dispatch(startAfresh())

        expect(app.state().cache.lights).toBeNull()
    })

    it('does not happen unless the damaged data can be set aside', async () => {
        const { storage, spoil, launch } = await aUsedPhone()
        spoil(cutShort)
        const app = await launch()
        storage.faults.failsWrites = true

        const start = app.dispatch(startAfresh())

        await expect(start).rejects.toThrow('storageFailed')
        expect(app.state().storage.load).toBe('damaged')
    })

    it('does not happen to data of a newer version', async () => {
        const { storage, spoil, launch, closeApp } = await aUsedPhone()
        const before = new Map(spoil(ofNextVersion))

        await (await launch()).dispatch(startAfresh())
        await closeApp()

        expect(storage.items).toEqual(before)
    })
})

it('fills a damaged cache from the bridge', async () => {
    const { storage, clock, launch } = await aUsedPhone()
    storage.items.set(CACHE_KEY, '{"version":1,"lig')

    const app = await launch()
    await clock.delay(SECOND)

    expect(app.state().cache.lights?.[FLOOR_LAMP]?.name).toBe('Floor lamp')
})
