import { aPreset } from '../../../test/builders'
import { aHarness, aPairedHarness } from '../../../test/harness'
import type { RootState } from '../../types'
import { saveEdit } from '../userData/saveEdit'
import { presetDeleted, presetSaved } from '../userData/userDataSlice'
import { MAX_DOCUMENT_LENGTH } from './document'
import { saveNow } from './savedData'

const HUGE = aPreset({ id: 'huge', name: 'x'.repeat(MAX_DOCUMENT_LENGTH) })

const addPreset = (id: string) => saveEdit(presetSaved(aPreset({ id })))
const presetIdsIn = ({ saved }: RootState) =>
    saved.userData.presets.map(({ id }) => id)

it('has stored an edit by the time that it is reported as saved', async () => {
    const { app, launch } = await aPairedHarness()

    await app.dispatch(addPreset('a'))

    expect(presetIdsIn((await launch()).state())).toEqual(['a'])
})

it('stores what is still waiting when the app is left', async () => {
    const { app, closeApp, launch } = await aPairedHarness()
    app.dispatch(presetSaved(aPreset({ id: 'a' })))

    await closeApp()

    expect(presetIdsIn((await launch()).state())).toEqual(['a'])
})

it('lets no slow write land after a newer one', async () => {
    const { phone, clock, launch } = aHarness()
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
        const harness = await aPairedHarness()
        await harness.app.dispatch(addPreset('a'))
        harness.phone.storage.faults.failsWrites = true
        const [edit] = await Promise.allSettled([
            harness.app.dispatch(addPreset('b')),
        ])
        await harness.clock.delay(100)
        harness.phone.storage.faults.failsWrites = false
        return { ...harness, edit }
    }

    it('the editor is told', async () => {
        const { edit } = await aFailedWrite()

        expect(edit).toMatchObject({ reason: { errorCode: 'storageFailed' } })
    })

    it('the banner shows', async () => {
        const { app } = await aFailedWrite()

        expect(app.state().storage.saveErrorCode).toBe('storageFailed')
    })

    it('what was stored before is whole', async () => {
        const { launch } = await aFailedWrite()

        expect(presetIdsIn((await launch()).state())).toEqual(['a'])
    })

    it('a retry stores the edit', async () => {
        const { app, launch } = await aFailedWrite()

        await app.dispatch(saveNow())

        expect(presetIdsIn((await launch()).state())).toEqual(['a', 'b'])
    })

    it('a retry ends the banner', async () => {
        const { app } = await aFailedWrite()

        await app.dispatch(saveNow())

        expect(app.state().storage.saveErrorCode).toBeNull()
    })

    it('leaving the app tries once more', async () => {
        const { closeApp, launch } = await aFailedWrite()

        await closeApp()

        expect(presetIdsIn((await launch()).state())).toEqual(['a', 'b'])
    })
})

describe('more than the phone could read back', () => {
    it('is refused as an edit', async () => {
        const app = await aHarness().launch()

        const edit = app.dispatch(saveEdit(presetSaved(HUGE)))

        await expect(edit).rejects.toThrow('storageFull')
        expect(presetIdsIn(app.state())).toEqual([])
    })

    it('is never written', async () => {
        const { launch } = aHarness()
        const app = await launch()
        await app.dispatch(addPreset('a'))

        app.dispatch(presetSaved(HUGE))

        await expect(app.dispatch(saveNow())).rejects.toThrow('storageFull')
        expect(presetIdsIn((await launch()).state())).toEqual(['a'])
    })

    it('can be cut down one preset at a time', async () => {
        const app = await aHarness().launch()
        await app.dispatch(addPreset('a'))
        app.dispatch(presetSaved(HUGE))

        await Promise.allSettled([
            app.dispatch(saveEdit(presetDeleted(aPreset({ id: 'a' })))),
        ])

        expect(presetIdsIn(app.state())).toEqual(['huge'])
    })
})
