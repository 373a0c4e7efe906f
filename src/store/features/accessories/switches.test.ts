import type { ButtonSetup } from '../../../domain/accessories/setup'
import { HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import {
    aButton,
    anAccessoryHarness,
    homeWithSwitch,
    LEVELS,
} from '../../../test/accessories'
import { COUNTER, GROUPS } from '../../../test/demoHome'
import { firingsOf, switchingsOf } from '../../../test/onBridge'
import { saveEdit } from '../../core/userData/saveEdit'
import { exemptionChanged } from '../../core/userData/userDataSlice'
import { saveAccessorySetup } from './setups'

const HOLD_MS = 2000
const PRESS_STEP = 30
const DIAL_SENSOR = '41'
const OFF = aButton({ kind: 'off' })
const MID = aButton({ kind: 'preset', presetId: 'mid' })

async function aClosedAppWith(...buttons: ButtonSetup[]) {
    const harness = await anAccessoryHarness()
    await harness.edit(saveAccessorySetup(harness.aSwitch(...buttons)))
    await harness.closeApp()
    return harness
}

it.each([
    ['RWL021', 4],
    ['RWL022', 1],
    ['ROM001', 1],
    ['RDM002', 1],
    ['RDM001', 1],
    ['ZGPSWITCH', 1],
    ['FOHSWITCH', 2],
])(
    'makes a %s switch its room on and off as soon as the room is chosen',
    async (modelId, offButton) => {
        const { setUp, closeApp, press } = await anAccessoryHarness({
            home: homeWithSwitch(modelId),
        })
        await setUp()
        await closeApp()

        expect(await press(1)).toBeGreaterThanOrEqual(LEVELS.reading)
        expect(await press(offButton)).toBe(0)
    },
)

it('works on a first-generation bridge', async () => {
    const { setUp, closeApp, press } = await anAccessoryHarness({
        apiVersion: '1.16.0',
        generation: 'httpOnly',
    })
    await setUp()
    await closeApp()

    expect([await press(1), await press(1), await press(4)]).toEqual([
        LEVELS.reading,
        LEVELS.supper,
        0,
    ])
})

it('goes round a cycle, one step for each press', async () => {
    const { press } = await aClosedAppWith(
        aButton({ kind: 'cycle', presetIds: ['mid', 'low', 'high'] }),
    )

    expect([
        await press(1),
        await press(1),
        await press(1),
        await press(1),
    ]).toEqual([LEVELS.mid, LEVELS.low, LEVELS.high, LEVELS.mid])
})

it('starts a cycle again once the room has been off', async () => {
    const { press, bridge } = await aClosedAppWith(
        aButton({ kind: 'cycle', presetIds: ['mid', 'low'] }),
    )
    await press(1)
    bridge.call('PUT', `/groups/${GROUPS.bedroom}/action`, { on: false })

    expect(await press(1)).toBe(LEVELS.mid)
})

it('picks the preset by the time of day', async () => {
    const slots = [
        { start: '22:00', presetId: 'low' },
        { start: '06:30', presetId: 'high' },
    ]
    const { press, waitUntil } = await aClosedAppWith(
        aButton({ kind: 'byTime', slots }),
    )

    expect(await press(1)).toBe(LEVELS.high)
    await waitUntil('2027-01-13T03:00:00+01:00')
    expect(await press(1)).toBe(LEVELS.low)
})

it('runs only the hold action for a hold', async () => {
    const { press, bridge } = await aClosedAppWith(
        aButton(MID.press, { kind: 'preset', presetId: 'low' }),
    )

    expect(await press(1, HOLD_MS)).toBe(LEVELS.low)
    expect(firingsOf(bridge)).toHaveLength(1)
})

it('runs the press action for a press', async () => {
    const { press } = await aClosedAppWith(
        aButton(MID.press, { kind: 'preset', presetId: 'low' }),
    )

    expect(await press(1)).toBe(LEVELS.mid)
})

it('toggles once, however long the button is held', async () => {
    const { press, bridge } = await aClosedAppWith(
        aButton({ kind: 'none' }, { kind: 'toggle' }),
    )

    await press(1, 5 * SECOND)

    expect(switchingsOf(bridge)).toEqual(['Tue 19:00 on'])
})

it.each([
    ['brighter', 0, LEVELS.mid + PRESS_STEP],
    ['dimmer', 0, LEVELS.mid - PRESS_STEP],
    ['dimmer', 4 * SECOND, 1],
] as const)(
    'takes the light %s, with its button held for %i ms, to %i',
    async (kind, ms, level) => {
        const { press } = await aClosedAppWith(MID, aButton({ kind }, { kind }))
        await press(1)

        expect(await press(2, ms)).toBe(level)
    },
)

it('dims further the faster the dial is turned', async () => {
    const { aSwitch, edit, closeApp, press, bridge, level, levelAfter } =
        await anAccessoryHarness({ home: homeWithSwitch('RDM002') })
    await edit(saveAccessorySetup(aSwitch(MID)))
    await closeApp()
    await press(1)

    const steps = []
    for (const rotation of [15, -39, -40, 119, -120, 287]) {
        const before = level()
        bridge.turnDial(DIAL_SENSOR, rotation)
        steps.push((await levelAfter(SECOND)) - before)
    }

    expect(steps).toEqual([12, -12, -36, 36, -90, 90])
})

it.each([[[]], [[COUNTER]]])(
    'switches every light off but the exempt ones, %j',
    async (exemptIds: string[]) => {
        const { aSwitch, edit, closeApp, press, bridge } =
            await anAccessoryHarness()
        await edit(saveAccessorySetup(aSwitch(aButton({ kind: 'allOff' }))))
        await edit(
            saveEdit(
                ...exemptIds.map((lightId) =>
                    exemptionChanged({ lightId, isExempt: true }),
                ),
            ),
        )
        await closeApp()

        await press(1)

        expect(
            Object.keys(bridge.lights()).filter((id) => bridge.light(id).on),
        ).toEqual(exemptIds)
    },
)

it('says so where the bridge refuses the dial’s rules', async () => {
    const { bridge, setUp, view } = await anAccessoryHarness({
        home: homeWithSwitch('RDM002'),
    })
    bridge.failNext('refusal', ({ body }) =>
        JSON.stringify(body).includes('expectedrotation'),
    )

    await setUp()

    expect(view().dialErrorCode).toBe('ruleRefused')
})

it('keeps the buttons working where the bridge refuses the dial’s rules', async () => {
    const { bridge, setUp, press } = await anAccessoryHarness({
        home: homeWithSwitch('RDM002'),
    })
    bridge.failNext('refusal', ({ body }) =>
        JSON.stringify(body).includes('expectedrotation'),
    )

    await setUp()

    expect([await press(2), await press(1)]).toEqual([LEVELS.reading, 0])
})

describe('a sleep timer', () => {
    const SLEEP = aButton({ kind: 'sleepTimer', minutes: 20 })

    it('switches the room off after its minutes', async () => {
        const { press, levelAfter } = await aClosedAppWith(MID, SLEEP)
        await press(1)
        await press(2)

        expect(await levelAfter(19 * MINUTE)).toBeGreaterThan(0)
        expect(await levelAfter(MINUTE)).toBe(0)
    })

    it('ends when the room goes off sooner', async () => {
        const { press, levelAfter } = await aClosedAppWith(MID, SLEEP, OFF)
        for (const button of [1, 2, 3, 1]) await press(button)

        expect(await levelAfter(HOUR)).toBe(LEVELS.mid)
    })
})
