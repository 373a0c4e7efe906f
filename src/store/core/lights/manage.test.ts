import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { aPreset } from '../../../test/builders'
import { sentCommands } from '../../../test/commands'
import { aPairedHarness } from '../../../test/harness'
import { selectLight } from '../home/selectors'
import { presetSaved } from '../userData/userDataSlice'
import { selectPreset } from '../userData/selectors'
import {
    blinkLight,
    removeLight,
    renameLight,
    searchForLights,
    setPowerOn,
} from './manage'

function aSearch(serials: string[] = []) {
    const reports: string[][] = []
    const control = new AbortController()
    const search = searchForLights(serials, control.signal, (ids) =>
        reports.push(ids),
    )
    return { search, reports, control }
}

describe('a search for lights', () => {
    it('lists a light as soon as it is found', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        const { search, reports } = aSearch()
        bridge.addNewLight(aFakeLight('white', 'New'))

        void app.dispatch(search)
        await clock.delay(13_000)

        expect(reports.at(-1)).toEqual(['13'])
    })

    it('finds a light from another bridge by its serial', async () => {
        const { app, bridge } = await aPairedHarness()
        bridge.addNewLight(aFakeLight('white', 'Second-hand'), '0A1B2C')

        await app.dispatch(aSearch(['0A1B2C']).search)

        expect(selectLight(app.state(), '13')?.name).toBe('Second-hand')
    })

    it('reports that it found none only at its end', async () => {
        const { app } = await aPairedHarness()
        const { search, reports } = aSearch()

        await app.dispatch(search)

        expect(reports).toEqual([[]])
    })

    it('reports no failure after it is cancelled', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        const { search, control } = aSearch()
        const searching = app.dispatch(search)
        await clock.delay(3000)

        control.abort()
        bridge.switches.unreachable = true

        await expect(searching).resolves.toBeUndefined()
    })

    it('says when the bridge is full', async () => {
        const { app } = await aPairedHarness({ limits: { lights: 12 } })

        await expect(app.dispatch(aSearch().search)).rejects.toThrow(
            'lightsFull',
        )
    })
})

it('shows the name that the bridge made of a duplicate', async () => {
    const { app } = await aPairedHarness()

    await app.dispatch(renameLight('1', 'Sofa'))

    expect(selectLight(app.state(), '1')?.name).toMatch(/^Sofa \d$/)
})

it('blinks a light without changing its look', async () => {
    const { app, bridge } = await aPairedHarness()
    const before = bridge.light('7')

    await app.dispatch(blinkLight('7'))

    expect(sentCommands(bridge)).toMatchObject([
        { path: '/lights/7/state', body: { alert: 'select' } },
    ])
    expect(bridge.light('7')).toEqual(before)
})

it('takes a removed light out of its presets', async () => {
    const { app } = await aPairedHarness()
    app.dispatch(
        presetSaved(aPreset({ states: { 1: { on: true }, 2: { on: false } } })),
    )

    await app.dispatch(removeLight('1'))

    expect(selectPreset(app.state(), 'preset')?.states).toEqual({
        2: { on: false },
    })
})

it('removes a light that another app has just removed', async () => {
    const { app, bridge } = await aPairedHarness()
    bridge.call('DELETE', '/lights/1')

    await app.dispatch(removeLight('1'))

    expect(selectLight(app.state(), '1')).toBeUndefined()
})

it.each([
    ['removal', removeLight('1')],
    ['name', renameLight('1', 'Reading')],
    ['power-on setting', setPowerOn('1', 'powerfail')],
])('keeps a light as it was when its %s is refused', async (_, edit) => {
    const { app, bridge } = await aPairedHarness()
    const before = selectLight(app.state(), '1')
    bridge.switches.refusing = true

    await expect(app.dispatch(edit)).rejects.toThrow('refused')

    expect(selectLight(app.state(), '1')).toBe(before)
})
