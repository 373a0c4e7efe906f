import {
    addressEndingIn,
    aFakeMotionSensor,
    DEMO_DIMMER,
    DEMO_MOTION,
} from '../../../../dev/fake-bridge/homes/fakeAccessories'
import { v2Id } from '../../../../dev/fake-bridge/v2/ids'
import type { RunningApp } from '../../../../dev/harness/runningApp'
import { nextStepFor } from '../../../domain/accessories/accessoryView'
import { MINUTE, SECOND } from '../../../domain/time/time'
import {
    anAccessoryHarness,
    homeWithSwitch,
    LEVELS,
    MOTION_ID,
} from '../../../test/accessories'
import { DAYLIGHT_SENSOR } from '../../../test/demoHome'
import { heldBy, NOTHING_HELD } from '../../../test/onBridge'
import {
    followAccessories,
    removeAccessory,
    renameAccessory,
    searchForAccessories,
    setSensitivity,
    switchAccessoryOn,
} from './manage'
import { selectAccessoryViews } from './views'

const namesIn = (app: RunningApp) =>
    selectAccessoryViews(app.state()).map(({ accessory }) => accessory.name)

async function withContactSensor() {
    const harness = await anAccessoryHarness()
    harness.bridge.setContact('door', {
        name: 'Front door',
        isOpen: true,
        battery: 5,
    })
    await harness.clock.delay(10 * SECOND)
    return { ...harness, id: v2Id('device', 'door') }
}

it('lists a device once, however many sensors it has', async () => {
    const { app } = await anAccessoryHarness({ home: homeWithSwitch('RDM002') })

    expect(namesIn(app())).toEqual(['Switch', 'Sensor'])
})

it('tells what a motion sensor measures, also offline after a restart', async () => {
    const { view, edit, phone, reopen } = await anAccessoryHarness()
    await edit()
    phone.network.join('none')
    await reopen()

    expect(view(MOTION_ID).state).toMatchObject({
        batteryPercent: 90,
        isReachable: true,
        celsius: 20.5,
        lightLevel: 10_001,
    })
})

it.each([
    ['RWL022', 3],
    ['ZGPSWITCH', 2],
    ['FOHSWITCH', 4],
    ['FOHSWITCH', 5],
])(
    'shows a press on a %s’s button %i within two seconds',
    async (modelId, button) => {
        const { app, bridge, clock, view } = await anAccessoryHarness({
            home: homeWithSwitch(modelId),
        })
        void app().dispatch(followAccessories(new AbortController().signal))

        bridge.pressButton(DEMO_DIMMER.sensorId, button)
        await clock.delay(2 * SECOND)

        expect(view().state.lastButton).toBe(button - 1)
    },
)

it.each([
    ['singlerocker', 1, false],
    ['dualpushbutton', 2, true],
])(
    'knows the buttons of a wall module in the mode %s',
    async (devicemode, buttonCount, canHold) => {
        const { view } = await anAccessoryHarness({
            home: homeWithSwitch('RDM001', { config: { devicemode } }),
        })

        expect(view().accessory).toMatchObject({ buttonCount, canHold })
    },
)

it('finds a new device', async () => {
    const { app, bridge } = await anAccessoryHarness()
    bridge.addNewSensors(aFakeMotionSensor('Porch', addressEndingIn('0d:09')))

    expect(
        await app().dispatch(
            searchForAccessories(new AbortController().signal),
        ),
    ).toMatchObject([{ name: 'Porch' }])
})

it('renames a device on the bridge', async () => {
    const { edit, bridge } = await anAccessoryHarness()

    await edit(renameAccessory(MOTION_ID, 'Landing'))

    expect(bridge.sensors()[DEMO_MOTION.sensorId]?.name).toBe('Landing')
})

it('shows a new sensitivity as pending at first', async () => {
    const { app, view } = await anAccessoryHarness()

    await app().dispatch(setSensitivity(MOTION_ID, 0))

    expect(view(MOTION_ID).state.sensitivity).toEqual({
        level: 0,
        max: 2,
        isPending: true,
    })
})

it('stops showing a sensitivity as pending once the sensor has it', async () => {
    const { app, view, clock } = await anAccessoryHarness()

    await app().dispatch(setSensitivity(MOTION_ID, 0))
    await clock.delay(2 * MINUTE)

    expect(view(MOTION_ID).state.sensitivity?.isPending).toBe(false)
})

it('offers to switch a sensor on that another app has switched off', async () => {
    const { bridge, setUp, view } = await anAccessoryHarness()
    bridge.call('PUT', `/sensors/${DEMO_MOTION.sensorId}/config`, { on: false })
    await setUp(MOTION_ID)

    expect(nextStepFor(view(MOTION_ID))).toBe('switchOn')
})

it('switches a sensor on that another app has switched off', async () => {
    const { bridge, edit, setUp, walkPast } = await anAccessoryHarness()
    bridge.call('PUT', `/sensors/${DEMO_MOTION.sensorId}/config`, { on: false })
    await setUp(MOTION_ID)

    await edit(switchAccessoryOn(MOTION_ID))

    expect(await walkPast()).toBe(LEVELS.reading)
})

it('removes a device with all that was set up for it', async () => {
    const { app, bridge, edit, setUp } = await anAccessoryHarness()
    await setUp(MOTION_ID)

    await edit(removeAccessory(MOTION_ID))

    expect(Object.keys(bridge.sensors())).toEqual([
        DAYLIGHT_SENSOR,
        DEMO_DIMMER.sensorId,
    ])
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    expect(namesIn(app())).toEqual(['Switch'])
})

describe('a contact sensor', () => {
    it('is listed with its state, but cannot be set up', async () => {
        const { view, id } = await withContactSensor()

        expect(view(id)).toMatchObject({
            canSetUp: false,
            state: { isOpen: true, batteryPercent: 5, isReachable: true },
        })
    })

    it('is renamed', async () => {
        const { edit, bridge, id } = await withContactSensor()

        await edit(renameAccessory(id, 'Back door'))

        expect(bridge.v2().contacts.door?.name).toBe('Back door')
    })

    it('is removed', async () => {
        const { edit, bridge, id } = await withContactSensor()

        await edit(removeAccessory(id))

        expect(bridge.v2().contacts).toEqual({})
    })
})
