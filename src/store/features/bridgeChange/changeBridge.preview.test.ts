import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import { planInstall } from '../../../domain/snapshot/planInstall'
import { NO_CHOICES, type Choices } from '../../../domain/snapshot/preview'
import { DAY, MINUTE } from '../../../domain/time/time'
import {
    aNewBridge,
    homeWithLights,
    previewMoveTo,
    seed,
    statusesIn,
    switchedOffWithin,
    switchingOff,
    userDataIn,
} from '../../../test/backup'
import { anAlarm } from '../../../test/builders'
import { aPairedHarness } from '../../../test/harness'
import { patternsOn } from '../../../test/onBridge'
import { groupNamed } from '../../../test/presets'
import { selectFailedScheduleIds } from '../schedules/selectors'
import { changeBridge } from './changeBridge'

const FOUR = ['A', 'B', 'C', 'D']

const livingRoom = (lights: string[]) => ({
    name: 'Living room',
    type: 'Room',
    class: 'Living room',
    lights,
})

/** An alarm switches off the living room, with the lights A to D. The Shed is in a room of its own. */
async function aHomeMovingTo(...home: Parameters<typeof homeWithLights>) {
    const harness = await aPairedHarness({
        home: homeWithLights([...FOUR, 'Shed'], {
            1: livingRoom(['1', '2', '3', '4']),
            2: { name: 'Garden', class: 'Garden', lights: ['5'] },
        }),
    })
    const { app, clock } = harness
    const action = switchingOff([], [groupNamed(app, 'Living room').id])
    await seed(harness, { schedules: [anAlarm({ action })] })
    const next = aNewBridge(harness, { home: homeWithLights(...home) })

    async function move(answers: Partial<Choices> = {}) {
        const preview = await previewMoveTo(harness, next)
        const choices = { ...NO_CHOICES, ...answers }
        const leftBehind = await app.dispatch(changeBridge(preview, choices))
        await clock.delay(MINUTE)
        return { ...planInstall(preview, choices), leftBehind }
    }
    const switchedOff = () =>
        switchedOffWithin({ ...harness, bridge: next }, DAY)
    return { ...harness, next, move, switchedOff }
}

describe('another light of the same name', () => {
    async function aHomeWithNamesake() {
        const harness = await aHomeMovingTo(['Other', 'B', 'C', 'D', 'Shed'])
        harness.next.call('PUT', '/lights/1', { name: 'A' })
        return harness
    }

    it('is asked about', async () => {
        const { move } = await aHomeWithNamesake()

        const { unmatchedLights } = await move()

        expect(unmatchedLights).toMatchObject([
            { light: { name: 'A' }, suggestion: { id: '1' } },
        ])
    })

    it('is left alone with no answer', async () => {
        const { move, switchedOff } = await aHomeWithNamesake()

        await move()

        expect(await switchedOff()).toEqual(['B', 'C', 'D'])
    })

    it('takes the place of the old one once the owner confirms', async () => {
        const { move, switchedOff } = await aHomeWithNamesake()

        await move({ replacements: { 1: '1' } })

        expect(await switchedOff()).toEqual(FOUR)
    })
})

describe('an alarm keeps all four lights of its room', () => {
    it('where the new room has one of them so far', async () => {
        const { move, switchedOff } = await aHomeMovingTo([...FOUR, 'Shed'], {
            1: livingRoom(['1']),
        })

        await move()

        expect(await switchedOff()).toEqual(FOUR)
    })

    it('where another app makes such a room while the lights are still joining', async () => {
        const { clock, next, move, switchedOff } = await aHomeMovingTo(['A'])
        await move()

        next.call('POST', '/groups', livingRoom(['1']))
        await clock.delay(MINUTE)
        for (const name of FOUR.slice(1))
            next.joinLight(aFakeLight('color', name))
        await clock.delay(15 * MINUTE)

        expect(await switchedOff()).toEqual(FOUR)
    })
})

it('lets only the alarm wait whose own light is missing', async () => {
    const harness = await aHomeMovingTo(FOUR)
    await seed(harness, {
        schedules: [anAlarm({ id: 'shed', action: switchingOff(['5']) })],
    })

    const { waiting } = await harness.move()

    expect(waiting.schedules).toMatchObject([{ id: 'shed' }])
    expect(statusesIn(harness)).toEqual({ alarm: 'active', shed: 'failed' })
})

it('runs a waiting alarm once its light has joined', async () => {
    const harness = await aHomeMovingTo(FOUR)
    await seed(harness, {
        schedules: [anAlarm({ id: 'shed', action: switchingOff(['5']) })],
    })

    await harness.move()

    harness.next.joinLight(aFakeLight('color', 'Shed'))
    await harness.clock.delay(MINUTE)

    expect(statusesIn(harness)).toEqual({ alarm: 'active', shed: 'active' })
})

describe('an alarm that waits for its light', () => {
    async function aWaitingAlarm() {
        const harness = await aHomeMovingTo(['Shed'])
        await harness.move()
        return harness
    }

    it('does not count as a failed write', async () => {
        const { app } = await aWaitingAlarm()

        expect(selectFailedScheduleIds(app.state())).toEqual([])
    })

    it('does not count while the bridge is unreachable either', async () => {
        const { app, clock, next } = await aWaitingAlarm()

        next.switches.unreachable = true
        await clock.delay(2 * MINUTE)

        expect(selectFailedScheduleIds(app.state())).toEqual([])
    })
})

it('runs the alarms though a light that none of them uses is missing', async () => {
    const { move, switchedOff } = await aHomeMovingTo(FOUR)

    await move()

    expect(await switchedOff()).toEqual(FOUR)
})

it('says that nothing stayed on an old bridge that it cleared', async () => {
    const { move } = await aHomeMovingTo(FOUR)

    expect((await move()).leftBehind).toEqual({
        schedules: [],
        accessories: [],
        isCleared: true,
    })
})

it.each(['unreachable', 'refusing'] as const)(
    'names the alarm that stayed on an old bridge that is %s',
    async (fault) => {
        const { bridge, move } = await aHomeMovingTo(FOUR)
        bridge.switches[fault] = true

        expect((await move()).leftBehind).toMatchObject({
            schedules: [{ id: 'alarm' }],
            isCleared: false,
        })
    },
)

describe('Cancel', () => {
    it('moves nothing and keeps no credential, after the link button was pressed', async () => {
        const harness = await aHomeMovingTo(FOUR)
        const { app, bridge, clock, next, phone } = harness
        bridge.switches.unreachable = true
        next.switches.latencyMs = 500
        const cancel = new AbortController()

        const pairing = previewMoveTo(harness, next, cancel.signal)
        while (!phone.secrets.items.has(next.id)) await clock.delay(100)
        cancel.abort()

        await expect(pairing).rejects.toThrow('cancelled')
        await clock.delay(MINUTE)
        expect(app.state().saved.bridge?.id).toBe(bridge.id)
        expect([...phone.secrets.items.keys()]).toEqual([bridge.id])
    })

    it.each([
        ['waits for an unplugged old bridge', { unreachable: true }],
        ['clears the old bridge', { latencyMs: 500 }],
    ])('leaves all as it was while the move %s', async (_, switches) => {
        const harness = await aHomeMovingTo(FOUR)
        const { app, bridge, clock, next } = harness
        const before = userDataIn(harness)
        const preview = await previewMoveTo(harness, next)
        const cancel = new AbortController()
        Object.assign(bridge.switches, switches)

        const moving = app.dispatch(
            changeBridge(preview, NO_CHOICES, cancel.signal),
        )
        do await clock.delay(100)
        while (!bridge.switches.unreachable && patternsOn(bridge).length > 0)
        cancel.abort()
        expect(await moving).toBeNull()
        bridge.switches.unreachable = false
        await clock.delay(MINUTE)

        expect(userDataIn(harness)).toBe(before)
        expect([bridge, next].map((each) => patternsOn(each).length)).toEqual([
            1, 0,
        ])
    })
})
