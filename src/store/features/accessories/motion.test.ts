import { DEMO_MOTION } from '../../../../dev/fake-bridge/homes/fakeAccessories'
import type { PauseLength } from '../../../domain/accessories/motionPause'
import type { MotionSetup } from '../../../domain/accessories/setup'
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time/time'
import {
    anAccessoryHarness,
    LEVELS,
    MOTION_ID,
} from '../../../test/accessories'
import { BEDSIDE, GROUPS, WARDROBE } from '../../../test/demoHome'
import { HALF_BRI } from '../../../test/lights'
import { firingsOf } from '../../../test/onBridge'
import { pauseMotion, resumeMotion } from './pause'
import { saveAccessorySetup } from './setups'

/** The sensor reports presence for this long after the last motion. */
const PRESENCE_MS = 15 * SECOND
const UNTIL_WARNING_MS = PRESENCE_MS + 4.5 * MINUTE

/** The warning takes away half of the full range. */
const WARNING_LEVEL = LEVELS.high - HALF_BRI

async function aClosedAppWith(changes?: Partial<MotionSetup>) {
    const harness = await anAccessoryHarness()
    await harness.edit(saveAccessorySetup(harness.aSensor(changes)))
    await harness.closeApp()
    return harness
}

it('is bright by day, by default', async () => {
    const { setUp, closeApp, walkPast } = await anAccessoryHarness()
    await setUp(MOTION_ID)
    await closeApp()

    expect(await walkPast()).toBe(LEVELS.reading)
})

it('is a night light at night, by default', async () => {
    const { setUp, closeApp, walkPast, waitUntil } = await anAccessoryHarness()
    await setUp(MOTION_ID)
    await closeApp()
    await waitUntil('2027-01-13T02:00:00+01:00')

    expect(await walkPast()).toBe(LEVELS.nightLight)
})

it('dims 30 seconds before it switches off', async () => {
    const { walkPast, levelAfter } = await aClosedAppWith()
    await walkPast()

    expect(await levelAfter(UNTIL_WARNING_MS - 3 * SECOND)).toBe(LEVELS.high)
    expect(await levelAfter(2 * SECOND)).toBe(WARNING_LEVEL)
    expect(await levelAfter(28 * SECOND)).toBe(WARNING_LEVEL)
    expect(await levelAfter(2 * SECOND)).toBe(0)
})

it('counts from the last motion', async () => {
    const { walkPast, levelAfter } = await aClosedAppWith()
    await walkPast()
    await levelAfter(4 * MINUTE)
    await walkPast()

    expect(await levelAfter(4 * MINUTE)).toBe(LEVELS.high)
    expect(await levelAfter(2 * MINUTE)).toBe(0)
})

it('undoes the warning at motion, back to what someone had set meanwhile', async () => {
    const { walkPast, levelAfter, bridge } = await aClosedAppWith()
    await walkPast()
    bridge.call('PUT', `/lights/${WARDROBE}/state`, { bri: 180 })
    await levelAfter(UNTIL_WARNING_MS + 10 * SECOND)

    expect(await walkPast()).toBe(180)
})

it('counts its minutes afresh after an undone warning', async () => {
    const { walkPast, levelAfter, bridge } = await aClosedAppWith()
    await walkPast()
    bridge.call('PUT', `/lights/${WARDROBE}/state`, { bri: 180 })
    await levelAfter(UNTIL_WARNING_MS + 10 * SECOND)
    await walkPast()

    expect(await levelAfter(4 * MINUTE)).toBe(180)
    expect(await levelAfter(2 * MINUTE)).toBe(0)
})

it('neither changes nor switches off a room that was already lit', async () => {
    const { walkPast, clock, bridge } = await aClosedAppWith()
    bridge.setLight(BEDSIDE, { on: true })

    await walkPast()
    await clock.delay(DAY)

    expect([...firingsOf(bridge), ...firingsOf(bridge, BEDSIDE)]).toEqual([])
})

it('lets go of a room that someone switches off and then lights', async () => {
    const { walkPast, levelAfter, bridge } = await aClosedAppWith()
    await walkPast()
    await levelAfter(MINUTE)
    bridge.call('PUT', `/groups/${GROUPS.bedroom}/action`, { on: false })
    bridge.call('PUT', `/groups/${GROUPS.bedroom}/action`, {
        on: true,
        bri: 99,
    })
    await walkPast()

    expect(await levelAfter(HOUR)).toBe(99)
})

it.each([
    [16_000, LEVELS.high],
    [16_001, 0],
])(
    'at light level %i, with a threshold of 16000, gives brightness %i',
    async (lightlevel, level) => {
        const { walkPast, bridge } = await aClosedAppWith({ darkLevel: 16_000 })
        bridge.setSensor(DEMO_MOTION.lightLevelId, { lightlevel })

        expect(await walkPast()).toBe(level)
    },
)

describe('a time of day that does nothing', () => {
    const slots = [
        { start: '07:00', presetId: 'high', minutes: 5 },
        { start: '19:03', presetId: null, minutes: 60 },
    ]

    it('leaves the room dark', async () => {
        const { walkPast, clock } = await aClosedAppWith({ slots })
        await clock.delay(HOUR)

        expect(await walkPast()).toBe(0)
    })

    it('still switches off what was lit before it began', async () => {
        const { walkPast, levelAfter } = await aClosedAppWith({ slots })
        await walkPast()
        await levelAfter(4 * MINUTE)

        expect(await walkPast()).toBe(LEVELS.high)
        expect(await levelAfter(6 * MINUTE)).toBe(0)
    })
})

it('switches off although its set-up was edited and the bridge restarted meanwhile', async () => {
    const { aSensor, edit, closeApp, walkPast, levelAfter, bridge } =
        await anAccessoryHarness()
    await edit(saveAccessorySetup(aSensor()))
    await walkPast()
    await levelAfter(MINUTE)
    await edit(
        saveAccessorySetup(
            aSensor({
                slots: [{ start: '08:00', presetId: 'low', minutes: 2 }],
            }),
        ),
    )
    await closeApp()
    bridge.restart()

    expect(await levelAfter(5 * MINUTE)).toBe(0)
})

describe('a pause', () => {
    async function aPausedSensor(length: PauseLength) {
        const harness = await anAccessoryHarness()
        await harness.edit(saveAccessorySetup(harness.aSensor()))
        await harness.edit(pauseMotion(MOTION_ID, length))
        return harness
    }

    describe.each([
        ['hour', '2027-01-12T20:00:00+01:00'],
        ['morning', '2027-01-13T07:00:00+01:00'],
    ] as const)('of the length "%s", until %s,', (length, end) => {
        it('shows its end', async () => {
            const { view } = await aPausedSensor(length)

            expect(view(MOTION_ID).state.pausedUntil).toBe(Date.parse(end))
        })

        it('ends by itself', async () => {
            const { closeApp, walkPast, clock } = await aPausedSensor(length)
            await closeApp()

            await clock.delay(Date.parse(end) - MINUTE - clock.now())

            expect(await walkPast()).toBe(0)
            await clock.delay(2 * MINUTE)
            expect(await walkPast()).toBe(LEVELS.high)
        })
    })

    it('can be ended early', async () => {
        const { edit, walkPast } = await aPausedSensor('morning')
        await edit(resumeMotion(MOTION_ID))

        expect(await walkPast()).toBe(LEVELS.high)
    })

    it('is ended by the app if the bridge missed its end', async () => {
        const { bridge, clock, closeApp, reopen, walkPast } =
            await aPausedSensor('hour')
        await closeApp()
        for (const id of Object.keys(bridge.schedules()))
            bridge.call('PUT', `/schedules/${id}`, { status: 'disabled' })
        await clock.delay(2 * HOUR)
        await reopen()

        expect(await walkPast()).toBe(LEVELS.high)
    })

    it.each([MINUTE, UNTIL_WARNING_MS])(
        'that starts %i ms after motion keeps the light on until it is over',
        async (ms) => {
            const { aSensor, edit, closeApp, walkPast, levelAfter } =
                await anAccessoryHarness()
            await edit(saveAccessorySetup(aSensor()))
            await walkPast()
            await levelAfter(ms)
            await edit(pauseMotion(MOTION_ID, 'hour'))
            await closeApp()

            expect(await levelAfter(HOUR)).toBe(LEVELS.high)
            expect(await levelAfter(6 * MINUTE)).toBe(0)
        },
    )
})
