import { isPlainObject, omit } from 'es-toolkit'
import {
    addressEndingIn,
    aFakeSwitch,
    withDaylightSensor,
} from '../../../../dev/fake-bridge/homes/fakeAccessories'
import type { HomeParts } from '../../../../dev/fake-bridge/homes/homeOf'
import { nextStepFor } from '../../../domain/accessories/accessoryView'
import { HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import {
    aButton,
    anAccessoryHarness,
    homeWithSwitch,
    MOTION_ID,
    SWITCH_ID,
} from '../../../test/accessories'
import { exportText, importText } from '../../../test/backup'
import { aPreset } from '../../../test/builders'
import type { TestHarnessOptions } from '../../../test/harness'
import {
    heldBy,
    NOTHING_HELD,
    ownPath,
    WARDROBE,
    writesDuring,
} from '../../../test/schedules'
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

it('takes its rules off the bridge, and asks for a room, when its room is deleted', async () => {
    const { edit, groupId, bridge, view } = await aWorkingSwitch()

    await edit(removeGroup(groupId))

    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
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

it.each([[['40', '41', '42', '43']], [['42']]])(
    'changes nothing while a reply leaves out the sensors %j',
    async (ids) => {
        const { setUp, bridge, clock } = await aWorkingSwitch()
        await setUp(MOTION_ID)
        bridge.distort(({ path }, reply) =>
            path.endsWith('/sensors') && isPlainObject(reply)
                ? omit(reply, ids)
                : reply,
        )

        expect(
            await writesDuring(bridge, () => clock.delay(5 * MINUTE)),
        ).toEqual([])
    },
)

it('says so when someone deletes one of its rules, and can take it back', async () => {
    const { bridge, edit, view, press } = await aWorkingSwitch()
    bridge.call('DELETE', ownPath(bridge, 'rules'))
    await edit()
    expect(nextStepFor(view())).toBe('takeBack')

    await edit(rewriteItems([SWITCH_ID]))

    expect([await press(1), await press(2)]).toEqual([250, 0])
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

        expect(await press(1)).toBe(20)
    })
})

describe('a backup', () => {
    async function importInto(parts: Partial<Omit<HomeParts, 'config'>>) {
        const first = await aWorkingSwitch()
        const text = await exportText({ ...first, app: first.app() })
        const second = await anAccessoryHarness({
            bridgeId: '020000FFFE111111',
            home: homeWithSwitch('RWL021', parts),
        })
        await importText({ ...second, app: second.app() }, text)
        return second
    }

    it('finds its switch by the uniqueid, whatever its number and name', async () => {
        const sensors = withDaylightSensor([
            ...aFakeSwitch('RWL021', 'Switch', addressEndingIn('0d:09')),
            ...aFakeSwitch('RWL021', 'Renamed', SWITCH_ID),
        ])
        const { press, bridge, levelAfter } = await importInto({ sensors })

        expect(await press(1)).toBe(0)
        bridge.pressButton('41', 1)
        expect(await levelAfter(SECOND)).toBe(250)
    })

    it('keeps the room although that has gained a light', async () => {
        const { press } = await importInto({
            groups: {
                7: {
                    name: 'Bedroom',
                    class: 'Bedroom',
                    lights: ['7', '8', '9'],
                },
            },
            scenes: {},
        })

        expect([await press(1), await press(2)]).toEqual([250, 0])
    })

    it('waits for a switch that the bridge lacks, until a search finds it', async () => {
        const { view, bridge, edit, levelAfter } = await importInto({
            sensors: withDaylightSensor([]),
        })
        expect(view().isMissing).toBe(true)

        bridge.addNewSensors(aFakeSwitch('RWL021', 'Switch', SWITCH_ID))
        await edit(searchForAccessories(new AbortController().signal))

        bridge.pressButton('2', 1)
        expect(await levelAfter(SECOND)).toBe(250)
    })
})
