import { findKey, isPlainObject, omit, without } from 'es-toolkit'
import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import {
    addressEndingIn,
    aFakeSwitch,
    DEMO_MOTION,
    withDaylightSensor,
} from '../../../../dev/fake-bridge/homes/fakeAccessories'
import type { HomeParts } from '../../../../dev/fake-bridge/homes/homeOf'
import { nextStepFor } from '../../../domain/accessories/accessoryView'
import { HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import {
    aButton,
    anAccessoryHarness,
    homeWithSwitch,
    LEVELS,
    MOTION_ID,
    SWITCH_ID,
} from '../../../test/accessories'
import { exportText, importText } from '../../../test/backup'
import { aPreset } from '../../../test/builders'
import {
    BEDSIDE,
    DAYLIGHT_SENSOR,
    PANTRY,
    WARDROBE,
} from '../../../test/demoHome'
import type { TestHarnessOptions } from '../../../test/harness'
import {
    heldBy,
    NOTHING_HELD,
    ownPath,
    writesDuring,
} from '../../../test/onBridge'
import { withApp } from '../../../test/schedules'
import { removeGroup } from '../../core/groups/manage'
import { saveEdit } from '../../core/userData/saveEdit'
import { presetDeleted, presetSaved } from '../../core/userData/userDataSlice'
import { rewriteItems } from '../../sync/syncBridge'
import { searchForAccessories } from './manage'
import { saveAccessorySetup } from './setups'

const HIGH = aButton({ kind: 'preset', presetId: 'high' })
const OFF = aButton({ kind: 'off' })

async function aWorkingSwitch(options?: TestHarnessOptions) {
    const harness = await anAccessoryHarness(options)
    await harness.edit(saveAccessorySetup(harness.aSwitch(HIGH, OFF)))
    return harness
}

it('carries an edit to a preset through', async () => {
    const { edit, closeApp, press } = await aWorkingSwitch()
    await edit(
        saveEdit(
            presetSaved(
                aPreset({
                    id: 'high',
                    states: { [WARDROBE]: { on: true, bri: 222 } },
                }),
            ),
        ),
    )
    await closeApp()

    expect(await press(1)).toBe(222)
})

it('still switches the room on after the button’s preset is deleted', async () => {
    const { edit, closeApp, press } = await aWorkingSwitch()
    await edit(saveEdit(presetDeleted(aPreset({ id: 'high' }))))
    await closeApp()

    expect(await press(1)).toBe(254)
})

it('takes its rules off the bridge when its room is deleted', async () => {
    const { edit, groupId, bridge } = await aWorkingSwitch()

    await edit(removeGroup(groupId))

    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})

it('asks for another room when its room is deleted', async () => {
    const { edit, groupId, view } = await aWorkingSwitch()

    await edit(removeGroup(groupId))

    expect(nextStepFor(view())).toBe('chooseRoom')
})

it('writes nothing again after the devices have been used', async () => {
    const { setUp, walkPast, press, clock, bridge, reopen, closeApp, view } =
        await anAccessoryHarness()
    await setUp()
    await setUp(MOTION_ID)
    await closeApp()
    await walkPast()
    await clock.delay(HOUR)
    await press(1)

    expect(await writesDuring(bridge, reopen)).toEqual([])
    expect([view().status?.kind, view(MOTION_ID).status?.kind]).toEqual([
        'active',
        'active',
    ])
})

it.each([
    [
        'all their sensors',
        without(Object.keys(homeWithSwitch().sensors), DAYLIGHT_SENSOR),
    ],
    ['the light level', [DEMO_MOTION.lightLevelId]],
])('changes no set-up while a reply leaves out %s', async (_, ids) => {
    const { setUp, bridge, clock } = await aWorkingSwitch()
    await setUp(MOTION_ID)
    bridge.distort(({ path }, reply) =>
        path.endsWith('/sensors') && isPlainObject(reply)
            ? omit(reply, ids)
            : reply,
    )

    expect(await writesDuring(bridge, () => clock.delay(5 * MINUTE))).toEqual(
        [],
    )
})

it('says so when someone deletes one of its rules', async () => {
    const { bridge, edit, view } = await aWorkingSwitch()
    bridge.call('DELETE', ownPath(bridge, 'rules'))
    await edit()

    expect(nextStepFor(view())).toBe('takeBack')
})

it('can put a deleted rule back', async () => {
    const { bridge, edit, press } = await aWorkingSwitch()
    bridge.call('DELETE', ownPath(bridge, 'rules'))
    await edit()

    await edit(rewriteItems([SWITCH_ID]))

    expect([await press(1), await press(2)]).toEqual([LEVELS.high, 0])
})

describe('on a bridge with no rule to spare', () => {
    const limits = { rules: 2 }

    it('refuses an edit that needs one, and keeps the old set-up', async () => {
        const { edit, aSwitch, view } = await aWorkingSwitch({ limits })

        await expect(
            edit(saveAccessorySetup(aSwitch(OFF, HIGH))),
        ).rejects.toMatchObject({ errorCode: 'rulesFull' })
        expect(view().setup).toEqual(aSwitch(HIGH, OFF))
    })

    it('takes another preset for a button', async () => {
        const { edit, aSwitch, press } = await aWorkingSwitch({ limits })

        await edit(
            saveAccessorySetup(
                aSwitch(aButton({ kind: 'preset', presetId: 'low' }), OFF),
            ),
        )

        expect(await press(1)).toBe(LEVELS.low)
    })
})

describe('a backup', () => {
    const sensorNamed = (bridge: FakeBridge, name: string) =>
        findKey(bridge.sensors(), (sensor) => sensor.name === name) ?? ''

    async function importInto(parts: Partial<Omit<HomeParts, 'config'>>) {
        const first = await aWorkingSwitch()
        const text = await exportText(withApp(first))
        const second = await anAccessoryHarness({
            bridgeId: '020000FFFE111111',
            home: homeWithSwitch('RWL021', parts),
        })
        await importText(withApp(second), text)
        return second
    }

    it('finds its switch by the uniqueid, whatever its number and name', async () => {
        const sensors = withDaylightSensor([
            ...aFakeSwitch('RWL021', 'Switch', addressEndingIn('0d:09')),
            ...aFakeSwitch('RWL021', 'Renamed', SWITCH_ID),
        ])
        const { press, bridge, levelAfter } = await importInto({ sensors })

        expect(await press(1)).toBe(0)
        bridge.pressButton(sensorNamed(bridge, 'Renamed'), 1)
        expect(await levelAfter(SECOND)).toBe(LEVELS.high)
    })

    it('keeps the room although that has gained a light', async () => {
        const { press } = await importInto({
            groups: {
                7: {
                    name: 'Bedroom',
                    class: 'Bedroom',
                    lights: [PANTRY, BEDSIDE, WARDROBE],
                },
            },
            scenes: {},
        })

        expect([await press(1), await press(2)]).toEqual([LEVELS.high, 0])
    })

    it('shows a switch that the bridge lacks as missing', async () => {
        const { view } = await importInto({
            sensors: withDaylightSensor([]),
        })

        expect(view().isMissing).toBe(true)
    })

    it('sets a missing switch up once a search finds it', async () => {
        const { bridge, edit, levelAfter } = await importInto({
            sensors: withDaylightSensor([]),
        })

        bridge.addNewSensors(aFakeSwitch('RWL021', 'Switch', SWITCH_ID))
        await edit(searchForAccessories(new AbortController().signal))

        bridge.pressButton(sensorNamed(bridge, 'Switch'), 1)

        expect(await levelAfter(SECOND)).toBe(LEVELS.high)
    })
})
