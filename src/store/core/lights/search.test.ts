import { aFakeLight } from '../../../../dev/fake-bridge/homes/aFakeLight'
import { MINUTE, SECOND } from '../../../domain/time/time'
import { DEMO_LIGHT_COUNT, NEW_LIGHT } from '../../../test/demoHome'
import { aPairedHarness, requestTo } from '../../../test/harness'
import { selectLight } from '../home/selectors'
import {
    followLightSearch,
    searchForLights,
    type LightSearchProgress,
} from './search'

const FOUND_ONE = { isRunning: false, foundIds: [NEW_LIGHT] }

function aSearch(serials: string[] = []) {
    const reports: LightSearchProgress[] = []
    const report = (progress: LightSearchProgress) => reports.push(progress)
    const control = new AbortController()
    return {
        reports,
        control,
        search: searchForLights(serials, control.signal, report),
        resume: followLightSearch(control.signal, report),
    }
}

/** The bridge finds the new light ten seconds into the search. */
async function aRunningSearch() {
    const harness = await aPairedHarness()
    const { search, reports, control } = aSearch()
    harness.bridge.addNewLight(aFakeLight('white', 'New'))
    const searching = harness.app.dispatch(search)
    await harness.clock.delay(3 * SECOND)
    return { ...harness, searching, reports, control }
}

it('lists a light as soon as it is found', async () => {
    const { clock, reports } = await aRunningSearch()

    await clock.delay(10 * SECOND)

    expect(reports.at(-1)).toEqual({ isRunning: true, foundIds: [NEW_LIGHT] })
})

it('finds a light from another bridge by its serial', async () => {
    const { app, bridge } = await aPairedHarness()
    bridge.addNewLight(aFakeLight('white', 'Second-hand'), '0A1B2C')

    await app.dispatch(aSearch(['0A1B2C']).search)

    expect(selectLight(app.state(), NEW_LIGHT)?.name).toBe('Second-hand')
})

it('reports that it found none only at its end', async () => {
    const { app } = await aPairedHarness()
    const { search, reports } = aSearch()

    await app.dispatch(search)

    expect(reports.filter(({ isRunning }) => !isRunning)).toMatchObject([
        { foundIds: [] },
    ])
})

it('reports no failure after it is cancelled', async () => {
    const { bridge, searching, control } = await aRunningSearch()

    control.abort()
    bridge.switches.unreachable = true

    await expect(searching).resolves.toBeUndefined()
})

it('says when the bridge is full', async () => {
    const { app } = await aPairedHarness({
        limits: { lights: DEMO_LIGHT_COUNT },
    })

    await expect(app.dispatch(aSearch().search)).rejects.toThrow('lightsFull')
})

it('goes on after a lost connection', async () => {
    const { phone, clock, searching, reports } = await aRunningSearch()
    phone.network.join('none')
    await clock.delay(MINUTE)

    phone.network.join('wifi')
    await searching

    expect(reports.at(-1)).toEqual(FOUND_ONE)
})

it('goes on when the reply to its start is lost', async () => {
    const { app, bridge } = await aPairedHarness()
    const { search, reports } = aSearch()
    bridge.addNewLight(aFakeLight('white', 'New'))
    bridge.failNext('lostReply', requestTo('POST', '/lights'))

    await app.dispatch(search)

    expect(reports.at(-1)).toEqual(FOUND_ONE)
})

it.each(['resume', 'search'] as const)(
    'lists what was found while the app was closed (%s)',
    async (step) => {
        const { clock, closeApp, launch } = await aRunningSearch()
        await closeApp()
        await clock.delay(MINUTE)
        const next = aSearch()

        await (await launch()).dispatch(next[step])

        expect(next.reports.at(-1)).toEqual(FOUND_ONE)
    },
)
