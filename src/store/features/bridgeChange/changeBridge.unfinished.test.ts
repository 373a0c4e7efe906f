import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { BRIDGE_HOST } from '../../../../dev/harness/harness'
import { MINUTE } from '../../../domain/time/time'
import {
    aBackup,
    aNewBridge,
    exportText,
    seed,
    homeWithLights,
    importText,
    userDataIn,
    pairWith,
} from '../../../test/backup'
import { anAlarm, aPreset, aProfile } from '../../../test/builders'
import {
    aStrangerAt,
    REMOTE_ADDRESS,
    setUpRemote,
} from '../../../test/connection'
import { patternsOn } from '../../../test/schedules'
import { aPairedHarness } from '../../../test/harness'
import { finishBridgeChangeNow } from './changeBridge'

const SETTLE_MS = 10_000

const presetOf = (id: string, lightIds: string[]) =>
    aPreset({
        id,
        states: Object.fromEntries(
            lightIds.map((lightId) => [lightId, { on: true }]),
        ),
    })

/** The old bridge had the lights A and B, both in a preset. The new one has only these. */
async function aHomeMovingTo(names: string[]) {
    const harness = await aPairedHarness({ home: homeWithLights(['A', 'B']) })
    await seed(harness, {
        presets: [presetOf('old', ['1', '2'])],
        schedules: [anAlarm()],
        widgetSlots: [{ kind: 'preset', presetId: 'old' }],
    })
    const next = aNewBridge(harness, { home: homeWithLights(names) })
    await pairWith(harness, next)
    await harness.clock.delay(SETTLE_MS)

    async function addLight(name: string) {
        next.addNewLight(aFakeLight('color', name))
        next.call('POST', '/lights', {})
        await harness.clock.delay(MINUTE)
    }
    return { ...harness, next, addLight }
}

it('waits for the last light when they join the new bridge one by one', async () => {
    const harness = await aHomeMovingTo([])

    await harness.addLight('B')
    expect(userDataIn(harness).presets).toEqual([])
    await harness.addLight('A')

    expect(userDataIn(harness).presets).toEqual([presetOf('old', ['1', '2'])])
    expect(patternsOn(harness.next)).toHaveLength(1)
})

it('goes on waiting after a restart', async () => {
    const harness = await aHomeMovingTo(['C', 'A'])
    const app = await harness.launch()

    await harness.addLight('B')

    expect(userDataIn({ ...harness, app }).presets).toEqual([
        presetOf('old', ['2', '3']),
    ])
})

it('goes on without a missing light when the owner says so', async () => {
    const harness = await aHomeMovingTo(['C', 'A'])

    await harness.app.dispatch(finishBridgeChangeNow())

    expect(userDataIn(harness).presets).toEqual([presetOf('old', ['2'])])
})

it('keeps what the owner makes meanwhile', async () => {
    const harness = await aHomeMovingTo(['C', 'A'])
    const geoHome = { lat: 48.1, lng: 11.6, radiusM: 300, enabled: false }
    await seed(harness, {
        presets: [presetOf('new', ['1'])],
        schedules: [anAlarm({ id: 'new alarm' })],
        geoHome,
        geoProfiles: [aProfile()],
        widgetSlots: [{ kind: 'allOff' }],
    })

    await harness.addLight('B')

    expect(userDataIn(harness)).toEqual({
        presets: [presetOf('old', ['2', '3']), presetOf('new', ['1'])],
        schedules: [anAlarm(), anAlarm({ id: 'new alarm' })],
        geoHome,
        geoProfiles: [aProfile()],
        widgetSlots: [{ kind: 'allOff' }, { kind: 'preset', presetId: 'old' }],
    })
    expect(patternsOn(harness.next)).toHaveLength(2)
})

it('keeps a remote host that is set meanwhile', async () => {
    const harness = await aHomeMovingTo(['A'])
    await setUpRemote(harness)

    await harness.addLight('B')

    expect(harness.app.state().saved).toMatchObject({
        pendingBridgeChange: null,
        bridge: { remote: { address: REMOTE_ADDRESS } },
    })
})

it('exports both what waits and what was made meanwhile', async () => {
    const harness = await aHomeMovingTo(['C', 'A'])
    await seed(harness, { presets: [presetOf('new', ['1', '2'])] })
    const elsewhere = await aPairedHarness({
        home: homeWithLights(['B', 'C', 'A']),
    })

    await importText(elsewhere, await exportText(harness))

    expect(userDataIn(elsewhere).presets).toEqual([
        presetOf('old', ['3', '1']),
        presetOf('new', ['2', '3']),
    ])
})

it('takes both along to a third bridge', async () => {
    const harness = await aHomeMovingTo(['C', 'A'])
    await seed(harness, { presets: [presetOf('new', ['1', '2'])] })
    const host = '192.0.2.40'
    const third = aStrangerAt(harness, host, {
        bridgeId: '020000FFFE333333',
        home: homeWithLights(['B', 'C', 'A']),
    })

    await pairWith(harness, third, host)
    await harness.clock.delay(SETTLE_MS)

    expect(userDataIn(harness).presets).toEqual([
        presetOf('old', ['3', '1']),
        presetOf('new', ['2', '3']),
    ])
})

it('puts everything back when the owner returns to the old bridge', async () => {
    const harness = await aHomeMovingTo([])

    await pairWith(harness, harness.bridge, BRIDGE_HOST)
    await harness.clock.delay(SETTLE_MS)

    expect(userDataIn(harness).presets).toEqual([presetOf('old', ['1', '2'])])
    expect(patternsOn(harness.bridge)).toHaveLength(1)
})

it('lets an import replace what waits, too', async () => {
    const harness = await aHomeMovingTo(['A'])
    const presets = [presetOf('imported', ['1'])]

    await importText(harness, aBackup({ presets }))
    await harness.addLight('B')

    expect(userDataIn(harness).presets).toEqual(presets)
})
