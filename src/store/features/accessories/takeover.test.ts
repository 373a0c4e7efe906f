import type { FakeBridge } from '../../../../dev/fake-bridge/fakeBridge'
import { demoHome } from '../../../../dev/fake-bridge/homes/demoHome'
import {
    officialDimmerSetup,
    officialMotionSetup,
} from '../../../../dev/fake-bridge/homes/fakeAccessories'
import type { WireRule } from '../../../../dev/fake-bridge/wire'
import { nextStepFor } from '../../../domain/accessories/accessoryView'
import { MINUTE } from '../../../domain/time/time'
import {
    aButton,
    anAccessoryHarness,
    homeWithSwitch,
    MOTION_ID,
    SWITCH_ID,
} from '../../../test/accessories'
import { aBackup, importText } from '../../../test/backup'
import { requestTo } from '../../../test/harness'
import { aSecondPhone } from '../../../test/schedules'
import { rewriteItems } from '../../sync/syncBridge'
import { selectForeignAutomations } from '../schedules/selectors'
import { deleteAccessorySetup, saveAccessorySetup } from './setups'
import { selectAccessoryView } from './views'

const ENTRANCE = '10'
const PRESSED = [
    { address: '/sensors/40/state/buttonevent', operator: 'eq', value: '4000' },
    { address: '/sensors/40/state/lastupdated', operator: 'dx' },
]
const HALLWAY_OFF: Partial<WireRule> = {
    conditions: PRESSED,
    actions: [
        { address: '/groups/4/action', method: 'PUT', body: { on: false } },
    ],
}

const setupsOn = (bridge: FakeBridge) => [bridge.rules(), bridge.v2().behaviors]

// In both, the fourth button switches the hallway off, which is lit at first.
describe.each([
    ['officialApp', demoHome()],
    [
        'otherApp',
        homeWithSwitch('RWL021', {
            rules: {
                1: HALLWAY_OFF,
                2: { ...HALLWAY_OFF, status: 'disabled' },
            },
        }),
    ],
])('a switch that is used by %s', (otherUser, home) => {
    it('is shown as theirs', async () => {
        const { view } = await anAccessoryHarness({ home })

        expect(view()).toMatchObject({ otherUser, needsRelease: false })
    })

    it('gets no rules without the owner’s consent', async () => {
        const { bridge, setUp, view } = await anAccessoryHarness({ home })
        const before = setupsOn(bridge)

        await setUp()

        expect(setupsOn(bridge)).toEqual(before)
        expect(nextStepFor(view())).toBe('takeOver')
    })

    it('does only what the owner set once it is taken over', async () => {
        const { setUp, closeApp, press, level } = await anAccessoryHarness({
            home,
        })
        await setUp(SWITCH_ID, true)
        await closeApp()

        expect([await press(1), await press(4)]).toEqual([235, 0])
        expect(level(ENTRANCE)).toBe(127)
    })

    it('is given back exactly, also after a restart of the app', async () => {
        const { bridge, setUp, reopen, edit, press, level } =
            await anAccessoryHarness({ home })
        const before = setupsOn(bridge)
        await setUp(SWITCH_ID, true)
        await reopen()

        await edit(deleteAccessorySetup(SWITCH_ID))

        expect(setupsOn(bridge)).toEqual(before)
        await press(4)
        expect(level(ENTRANCE)).toBe(0)
    })

    it('is given back when an import drops its set-up', async () => {
        const harness = await anAccessoryHarness({ home })
        const before = setupsOn(harness.bridge)
        await harness.setUp(SWITCH_ID, true)

        await importText({ ...harness, app: harness.app() }, aBackup())
        await harness.edit()

        expect(setupsOn(harness.bridge)).toEqual(before)
    })

    it('is not silenced while the phone cannot store the old set-up', async () => {
        const { app, aSwitch, bridge, clock, phone } = await anAccessoryHarness(
            { home },
        )
        const before = setupsOn(bridge)
        await app().dispatch(
            saveAccessorySetup(aSwitch(aButton({ kind: 'toggle' })), {
                takesOver: true,
            }),
        )

        phone.storage.faults.failsWrites = true
        await clock.delay(3 * MINUTE)

        expect(setupsOn(bridge)).toEqual(before)
    })
})

it('does not overwrite a newer set-up of the official app when it gives a switch back', async () => {
    const { bridge, setUp, edit } = await anAccessoryHarness({
        home: demoHome(),
    })
    await setUp(SWITCH_ID, true)
    const configuration = officialDimmerSetup(SWITCH_ID, '2')
    bridge.putV2('behavior_instance', 'dimmer', { configuration })

    await edit(deleteAccessorySetup(SWITCH_ID))

    expect(bridge.v2().behaviors.dimmer?.configuration).toEqual(configuration)
})

it('keeps the old set-up when the bridge refuses to take it back', async () => {
    const { bridge, setUp, edit, view } = await anAccessoryHarness({
        home: demoHome(),
    })
    const before = setupsOn(bridge)
    await setUp(SWITCH_ID, true)
    for (let count = 0; count < 20; count += 1)
        bridge.failNext('refusal', requestTo('PUT', '/behavior_instance'))
    await edit(deleteAccessorySetup(SWITCH_ID))
    expect(nextStepFor(view())).toBe('retryOrKeep')

    bridge.clearFaults()
    await edit(rewriteItems([SWITCH_ID]))

    expect(setupsOn(bridge)).toEqual(before)
})

it('does not hammer a bridge that refuses to silence a switch', async () => {
    const { bridge, clock, setUp, view } = await anAccessoryHarness({
        home: demoHome(),
    })
    const isSilencing = requestTo('PUT', '/behavior_instance')
    for (let count = 0; count < 50; count += 1)
        bridge.failNext('refusal', isSilencing)

    await setUp(SWITCH_ID, true)
    await clock.delay(MINUTE / 2)

    expect(bridge.requests.filter(isSilencing).length).toBeLessThan(10)
    expect(nextStepFor(view())).toBe('release')
})

it('does not enable a rule that has since got the number of a silenced one', async () => {
    const { bridge, setUp, edit } = await anAccessoryHarness({
        home: homeWithSwitch('RWL021', { rules: { 1: HALLWAY_OFF } }),
    })
    await setUp(SWITCH_ID, true)
    bridge.call('DELETE', '/rules/1')
    bridge.call('POST', '/rules', { ...HALLWAY_OFF, status: 'disabled' })

    await edit(deleteAccessorySetup(SWITCH_ID))

    expect(bridge.rules()[1]?.status).toBe('disabled')
})

const official = (
    script: 'motion' | 'accessory',
    configuration: Record<string, unknown>,
) => ({
    v2: {
        behaviors: {
            theirs: { name: 'Theirs', script, enabled: true, configuration },
        },
    },
})
const IS_PRESENT = {
    address: '/sensors/41/state/presence',
    operator: 'eq',
    value: 'true',
}

it.each([
    [
        'the official app’s motion sensor',
        MOTION_ID,
        homeWithSwitch(
            'RWL021',
            official('motion', officialMotionSetup(MOTION_ID, '4')),
        ),
    ],
    [
        'the official app’s dial',
        SWITCH_ID,
        homeWithSwitch(
            'RDM002',
            official('accessory', {
                ...officialDimmerSetup(SWITCH_ID, '4'),
                rotary: {},
            }),
        ),
    ],
    [
        'a switch that shares a rule with a sensor',
        SWITCH_ID,
        homeWithSwitch('RWL021', {
            rules: {
                1: { ...HALLWAY_OFF, conditions: [...PRESSED, IS_PRESENT] },
            },
        }),
    ],
])('leaves %s alone, and asks for its release', async (_, id, home) => {
    const { bridge, setUp, view } = await anAccessoryHarness({ home })
    const before = setupsOn(bridge)
    expect(nextStepFor(view(id))).toBe('release')

    await setUp(id, true)

    expect(setupsOn(bridge)).toEqual(before)
})

it('shows another phone’s set-up as that, and not among the schedules', async () => {
    const first = await anAccessoryHarness()
    await first.setUp()

    const state = (await aSecondPhone(first)).app().state()

    expect(selectAccessoryView(state, SWITCH_ID)?.otherUser).toBe('otherPhone')
    expect(selectForeignAutomations(state)).toEqual([])
})
