import { createFakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { inProcessDevice } from '../../../../dev/harness/devices'
import { BRIDGE_HOST } from '../../../../dev/harness/harness'
import { MINUTE } from '../../../domain/time/time'
import {
    applying,
    seed,
    homeWithLights,
    userDataIn,
} from '../../../test/backup'
import { anAlarm, aPreset } from '../../../test/builders'
import { pairAgain } from '../../../test/connection'
import { patternsOn } from '../../../test/schedules'
import { aPairedHarness } from '../../../test/harness'

const ON_LIGHT_2 = [aPreset({ states: { 2: { on: true, bri: 200 } } })]

/** Light A was number 1, in a room and a preset. The reset bridge has these lights. */
async function pairAfterReset(names: string[]) {
    const study = { name: 'Study', class: 'Office', lights: ['1'] }
    const harness = await aPairedHarness({
        home: homeWithLights(['A', 'B'], { 1: study }),
    })
    const { clock, net } = harness
    await seed(harness, {
        presets: [aPreset()],
        schedules: [anAlarm({ action: applying('preset') })],
    })

    const bridge = createFakeBridge({ clock, home: homeWithLights(names) })
    net.wifi.set(BRIDGE_HOST, inProcessDevice(bridge, clock))
    await clock.delay(5000)
    await pairAgain({ ...harness, bridge })
    await clock.delay(5000)
    return { ...harness, bridge }
}

it('follows the lights to their new numbers', async () => {
    const harness = await pairAfterReset(['B', 'A'])

    expect(userDataIn(harness).presets).toEqual(ON_LIGHT_2)
})

it('gives the bridge its rooms and alarms back', async () => {
    const { bridge } = await pairAfterReset(['B', 'A'])

    expect(Object.values(bridge.groups())).toMatchObject([
        { name: 'Study', lights: ['2'] },
    ])
    expect(patternsOn(bridge)).toHaveLength(1)
})

it('waits for lights that are added after pairing', async () => {
    const harness = await pairAfterReset([])

    for (const name of ['C', 'A']) {
        harness.bridge.addNewLight(aFakeLight('color', name))
        harness.bridge.call('POST', '/lights', {})
        await harness.clock.delay(MINUTE)
    }

    expect(userDataIn(harness).presets).toEqual(ON_LIGHT_2)
})

it('sees no reset in a new light that took a free number', async () => {
    const harness = await pairAfterReset(['C', 'B'])

    expect(userDataIn(harness).presets).toEqual([aPreset({ states: {} })])
})
