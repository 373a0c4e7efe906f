import { aPreset } from '../../test/builders'
import { aPairedWorld, aWorld } from '../../test/world'
import { presetDeleted, presetSaved } from '../library/librarySlice'
import type { RootState } from '../types'
import { MAX_DOCUMENT_LENGTH } from './document'
import { saveEdit, saveNow } from './savedData'

const HUGE = aPreset({ id: 'huge', name: 'x'.repeat(MAX_DOCUMENT_LENGTH) })

const addPreset = (id: string) => saveEdit(presetSaved(aPreset({ id })))
const presetIdsIn = ({ saved }: RootState) =>
    saved.library.presets.map(({ id }) => id)

it('has stored an edit by the time that it is reported as saved', async () => {
    const { app, launch } = await aPairedWorld()

    await app.dispatch(addPreset('a'))

    expect(presetIdsIn((await launch()).state())).toEqual(['a'])
})

it('stores what is still waiting when the app is left', async () => {
    const { app, closeApp, launch } = await aPairedWorld()
    app.dispatch(presetSaved(aPreset({ id: 'a' })))

    await closeApp()

    expect(presetIdsIn((await launch()).state())).toEqual(['a'])
})

it('lets no slow write land after a newer one', async () => {
    const { phone, clock, launch } = aWorld()
    const { setItem } = phone.storage
    phone.storage.setItem = async (key, text) => {
        await clock.delay(text.includes('"second"') ? 10 : 500)
        await setItem(key, text)
    }
    const app = await launch()

    const first = app.dispatch(addPreset('first'))
    await clock.delay(100)
    await Promise.all([first, app.dispatch(addPreset('second'))])

    expect(presetIdsIn((await launch()).state())).toEqual(['first', 'second'])
})

describe('after a write that failed', () => {
    async function aFailedWrite() {
        const world = await aPairedWorld()
        await world.app.dispatch(addPreset('a'))
        world.phone.storage.faults.failsWrites = true
        const [edit] = await Promise.allSettled([
            world.app.dispatch(addPreset('b')),
        ])
        await world.clock.delay(100)
        world.phone.storage.faults.failsWrites = false
        return { ...world, edit }
    }

    it('the editor and the banner are told', async () => {
        const { app, edit } = await aFailedWrite()

        expect(edit).toMatchObject({ reason: { problem: 'storageFailed' } })
        expect(app.state().storage.saveProblem).toBe('storageFailed')
    })

    it('what was stored before is whole', async () => {
        const { launch } = await aFailedWrite()

        expect(presetIdsIn((await launch()).state())).toEqual(['a'])
    })

    it('a retry stores the edit, and ends the banner', async () => {
        const { app, launch } = await aFailedWrite()

        await app.dispatch(saveNow())

        expect(app.state().storage.saveProblem).toBeNull()
        expect(presetIdsIn((await launch()).state())).toEqual(['a', 'b'])
    })

    it('leaving the app tries once more', async () => {
        const { closeApp, launch } = await aFailedWrite()

        await closeApp()

        expect(presetIdsIn((await launch()).state())).toEqual(['a', 'b'])
    })
})

describe('more than the phone could read back', () => {
    it('is refused as an edit', async () => {
        const app = await aWorld().launch()

        const edit = app.dispatch(saveEdit(presetSaved(HUGE)))

        await expect(edit).rejects.toThrow('storageFull')
        expect(presetIdsIn(app.state())).toEqual([])
    })

    it('is never written', async () => {
        const { launch } = aWorld()
        const app = await launch()
        await app.dispatch(addPreset('a'))

        app.dispatch(presetSaved(HUGE))

        await expect(app.dispatch(saveNow())).rejects.toThrow('storageFull')
        expect(presetIdsIn((await launch()).state())).toEqual(['a'])
    })

    it('can be cut down one preset at a time', async () => {
        const app = await aWorld().launch()
        await app.dispatch(addPreset('a'))
        app.dispatch(presetSaved(HUGE))

        await Promise.allSettled([
            app.dispatch(saveEdit(presetDeleted(aPreset({ id: 'a' })))),
        ])

        expect(presetIdsIn(app.state())).toEqual(['huge'])
    })
})
