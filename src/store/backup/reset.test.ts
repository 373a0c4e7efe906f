import { createFakeBridge } from '../../../dev/fake-bridge/fakeBridge'
import { aLamp } from '../../../dev/fake-bridge/homes'
import { inProcessDevice } from '../../../dev/world/devices'
import { BRIDGE_HOST } from '../../../dev/world/world'
import { MINUTE } from '../../domain/time'
import { applying, furnish, homeWithLamps, libraryIn } from '../../test/backup'
import { anAlarm, aPreset } from '../../test/builders'
import { pairAgain } from '../../test/connection'
import { patternsOn } from '../../test/schedules'
import { aPairedWorld } from '../../test/world'

const ON_LAMP_2 = [aPreset({ states: { 2: { on: true, bri: 200 } } })]

/** Lamp A was number 1, in a room and a preset. The reset bridge has these lamps. */
async function pairAfterReset(names: string[]) {
    const study = { name: 'Study', class: 'Office', lights: ['1'] }
    const world = await aPairedWorld({
        home: homeWithLamps(['A', 'B'], { 1: study }),
    })
    const { clock, net } = world
    await furnish(world, {
        presets: [aPreset()],
        schedules: [anAlarm({ action: applying('preset') })],
    })

    const bridge = createFakeBridge({ clock, home: homeWithLamps(names) })
    net.wifi.set(BRIDGE_HOST, inProcessDevice(bridge, clock))
    await clock.delay(5000)
    await pairAgain({ ...world, bridge })
    await clock.delay(5000)
    return { ...world, bridge }
}

it('follows the lamps to their new numbers', async () => {
    const world = await pairAfterReset(['B', 'A'])

    expect(libraryIn(world).presets).toEqual(ON_LAMP_2)
})

it('gives the bridge its rooms and alarms back', async () => {
    const { bridge } = await pairAfterReset(['B', 'A'])

    expect(Object.values(bridge.groups())).toMatchObject([
        { name: 'Study', lights: ['2'] },
    ])
    expect(patternsOn(bridge)).toHaveLength(1)
})

it('waits for lamps that are added after pairing', async () => {
    const world = await pairAfterReset([])

    for (const name of ['C', 'A']) {
        world.bridge.addNewLamp(aLamp('color', name))
        world.bridge.call('POST', '/lights', {})
        await world.clock.delay(MINUTE)
    }

    expect(libraryIn(world).presets).toEqual(ON_LAMP_2)
})

it('sees no reset in a new lamp that took a free number', async () => {
    const world = await pairAfterReset(['C', 'B'])

    expect(libraryIn(world).presets).toEqual([aPreset({ states: {} })])
})
