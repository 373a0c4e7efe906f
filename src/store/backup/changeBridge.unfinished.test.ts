import { aLamp } from '../../../dev/fake-bridge/homes'
import { BRIDGE_HOST } from '../../../dev/world/world'
import { MINUTE } from '../../domain/time'
import {
    aBackup,
    aNewBridge,
    exportText,
    furnish,
    homeWithLamps,
    importText,
    libraryIn,
    pairWith,
} from '../../test/backup'
import { anAlarm, aPreset, aProfile } from '../../test/builders'
import { aStrangerAt, REMOTE_ADDRESS, setUpRemote } from '../../test/connection'
import { patternsOn } from '../../test/schedules'
import { aPairedWorld } from '../../test/world'
import { unpackLuggageNow } from './changeBridge'

const SETTLE_MS = 10_000

const presetOf = (id: string, lightIds: string[]) =>
    aPreset({
        id,
        states: Object.fromEntries(
            lightIds.map((lightId) => [lightId, { on: true }]),
        ),
    })

/** The old bridge had the lamps A and B, both in a preset. The new one has only these. */
async function aHomeMovingTo(names: string[]) {
    const world = await aPairedWorld({ home: homeWithLamps(['A', 'B']) })
    await furnish(world, {
        presets: [presetOf('old', ['1', '2'])],
        schedules: [anAlarm()],
        widgetSlots: [{ kind: 'preset', presetId: 'old' }],
    })
    const next = aNewBridge(world, { home: homeWithLamps(names) })
    await pairWith(world, next)
    await world.clock.delay(SETTLE_MS)

    async function addLamp(name: string) {
        next.addNewLamp(aLamp('color', name))
        next.call('POST', '/lights', {})
        await world.clock.delay(MINUTE)
    }
    return { ...world, next, addLamp }
}

it('waits for the last lamp when they join the new bridge one by one', async () => {
    const world = await aHomeMovingTo([])

    await world.addLamp('B')
    expect(libraryIn(world).presets).toEqual([])
    await world.addLamp('A')

    expect(libraryIn(world).presets).toEqual([presetOf('old', ['1', '2'])])
    expect(patternsOn(world.next)).toHaveLength(1)
})

it('goes on waiting after a restart', async () => {
    const world = await aHomeMovingTo(['C', 'A'])
    const app = await world.launch()

    await world.addLamp('B')

    expect(libraryIn({ ...world, app }).presets).toEqual([
        presetOf('old', ['2', '3']),
    ])
})

it('goes on without a missing lamp when the owner says so', async () => {
    const world = await aHomeMovingTo(['C', 'A'])

    await world.app.dispatch(unpackLuggageNow())

    expect(libraryIn(world).presets).toEqual([presetOf('old', ['2'])])
})

it('keeps what the owner makes meanwhile', async () => {
    const world = await aHomeMovingTo(['C', 'A'])
    const geoHome = { lat: 48.1, lng: 11.6, radiusM: 300, enabled: false }
    await furnish(world, {
        presets: [presetOf('new', ['1'])],
        schedules: [anAlarm({ id: 'new alarm' })],
        geoHome,
        geoProfiles: [aProfile()],
        widgetSlots: [{ kind: 'allOff' }],
    })

    await world.addLamp('B')

    expect(libraryIn(world)).toEqual({
        presets: [presetOf('old', ['2', '3']), presetOf('new', ['1'])],
        schedules: [anAlarm(), anAlarm({ id: 'new alarm' })],
        geoHome,
        geoProfiles: [aProfile()],
        widgetSlots: [{ kind: 'allOff' }, { kind: 'preset', presetId: 'old' }],
    })
    expect(patternsOn(world.next)).toHaveLength(2)
})

it('keeps a remote host that is set meanwhile', async () => {
    const world = await aHomeMovingTo(['A'])
    await setUpRemote(world)

    await world.addLamp('B')

    expect(world.app.state().saved).toMatchObject({
        luggage: null,
        bridge: { remote: { address: REMOTE_ADDRESS } },
    })
})

it('exports both what waits and what was made meanwhile', async () => {
    const world = await aHomeMovingTo(['C', 'A'])
    await furnish(world, { presets: [presetOf('new', ['1', '2'])] })
    const elsewhere = await aPairedWorld({
        home: homeWithLamps(['B', 'C', 'A']),
    })

    await importText(elsewhere, await exportText(world))

    expect(libraryIn(elsewhere).presets).toEqual([
        presetOf('old', ['3', '1']),
        presetOf('new', ['2', '3']),
    ])
})

it('takes both along to a third bridge', async () => {
    const world = await aHomeMovingTo(['C', 'A'])
    await furnish(world, { presets: [presetOf('new', ['1', '2'])] })
    const host = '192.0.2.40'
    const third = aStrangerAt(world, host, {
        bridgeId: '020000FFFE333333',
        home: homeWithLamps(['B', 'C', 'A']),
    })

    await pairWith(world, third, host)
    await world.clock.delay(SETTLE_MS)

    expect(libraryIn(world).presets).toEqual([
        presetOf('old', ['3', '1']),
        presetOf('new', ['2', '3']),
    ])
})

it('puts everything back when the owner returns to the old bridge', async () => {
    const world = await aHomeMovingTo([])

    await pairWith(world, world.bridge, BRIDGE_HOST)
    await world.clock.delay(SETTLE_MS)

    expect(libraryIn(world).presets).toEqual([presetOf('old', ['1', '2'])])
    expect(patternsOn(world.bridge)).toHaveLength(1)
})

it('lets an import replace what waits, too', async () => {
    const world = await aHomeMovingTo(['A'])
    const presets = [presetOf('imported', ['1'])]

    await importText(world, aBackup({ presets }))
    await world.addLamp('B')

    expect(libraryIn(world).presets).toEqual(presets)
})
