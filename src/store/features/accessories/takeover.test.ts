import { demoHome } from '../../../../dev/fake-bridge/homes/demoHome'
import {
    DEMO_DIMMER,
    DEMO_MOTION,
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
    LEVELS,
    MOTION_ID,
    officialSetup,
    setupsOn,
    SWITCH_ID,
} from '../../../test/accessories'
import { aBackup, importText } from '../../../test/backup'
import { demoState, ENTRANCE, GROUPS } from '../../../test/demoHome'
import { aSecondPhone, withApp } from '../../../test/schedules'
import { selectForeignAutomations } from '../schedules/selectors'
import { deleteAccessorySetup, saveAccessorySetup } from './setups'
import { selectAccessoryView } from './views'

const PRESSED = [
    {
        address: `/sensors/${DEMO_DIMMER.sensorId}/state/buttonevent`,
        operator: 'eq',
        value: '4000',
    },
    {
        address: `/sensors/${DEMO_DIMMER.sensorId}/state/lastupdated`,
        operator: 'dx',
    },
]
const HALLWAY_OFF: Partial<WireRule> = {
    conditions: PRESSED,
    actions: [
        {
            address: `/groups/${GROUPS.hallway}/action`,
            method: 'PUT',
            body: { on: false },
        },
    ],
}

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

        expect([await press(1), await press(4)]).toEqual([LEVELS.reading, 0])
        expect(level(ENTRANCE)).toBe(demoState(ENTRANCE).bri)
    })

    it('is given back exactly, also after a restart of the app', async () => {
        const { bridge, setUp, reopen, edit } = await anAccessoryHarness({
            home,
        })
        const before = setupsOn(bridge)
        await setUp(SWITCH_ID, true)
        await reopen()

        await edit(deleteAccessorySetup(SWITCH_ID))

        expect(setupsOn(bridge)).toEqual(before)
    })

    it('is given back when an import drops its set-up', async () => {
        const harness = await anAccessoryHarness({ home })
        const before = setupsOn(harness.bridge)
        await harness.setUp(SWITCH_ID, true)

        await importText(withApp(harness), aBackup())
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
    const configuration = officialDimmerSetup(SWITCH_ID, GROUPS.kitchen)
    bridge.putV2('behavior_instance', 'dimmer', { configuration })

    await edit(deleteAccessorySetup(SWITCH_ID))

    expect(bridge.v2().behaviors.dimmer?.configuration).toEqual(configuration)
})

it('does not enable a rule that has since got the number of a silenced one', async () => {
    const { bridge, setUp, edit } = await anAccessoryHarness({
        home: homeWithSwitch('RWL021', {
            rules: { 1: HALLWAY_OFF },
        }),
    })
    await setUp(SWITCH_ID, true)
    bridge.call('DELETE', '/rules/1')
    bridge.call('POST', '/rules', { ...HALLWAY_OFF, status: 'disabled' })

    await edit(deleteAccessorySetup(SWITCH_ID))

    expect(bridge.rules()[1]?.status).toBe('disabled')
})

const IS_PRESENT = {
    address: `/sensors/${DEMO_MOTION.sensorId}/state/presence`,
    operator: 'eq',
    value: 'true',
}

describe.each([
    [
        'the official app’s motion sensor',
        MOTION_ID,
        homeWithSwitch(
            'RWL021',
            officialSetup(
                'motion',
                officialMotionSetup(MOTION_ID, GROUPS.hallway),
            ),
        ),
    ],
    [
        'the official app’s dial',
        SWITCH_ID,
        homeWithSwitch(
            'RDM002',
            officialSetup('accessory', {
                ...officialDimmerSetup(SWITCH_ID, GROUPS.hallway),
                rotary: {},
            }),
        ),
    ],
    [
        'a switch that shares a rule with a sensor',
        SWITCH_ID,
        homeWithSwitch('RWL021', {
            rules: {
                1: {
                    ...HALLWAY_OFF,
                    conditions: [...PRESSED, IS_PRESENT],
                },
            },
        }),
    ],
])('%s', (_, id, home) => {
    it('must be released first', async () => {
        const { view } = await anAccessoryHarness({ home })

        expect(nextStepFor(view(id))).toBe('release')
    })

    it('is left alone', async () => {
        const { bridge, setUp } = await anAccessoryHarness({ home })
        const before = setupsOn(bridge)

        await setUp(id, true)

        expect(setupsOn(bridge)).toEqual(before)
    })
})

it('shows another phone’s set-up as that, and not among the schedules', async () => {
    const first = await anAccessoryHarness()
    await first.setUp()

    const state = (await aSecondPhone(first)).app().state()

    expect(selectAccessoryView(state, SWITCH_ID)?.otherUser).toBe('otherPhone')
    expect(selectForeignAutomations(state)).toEqual([])
})
