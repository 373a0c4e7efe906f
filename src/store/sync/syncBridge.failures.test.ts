import { DAY, SECOND } from '../../domain/time/time'
import { anAlarm } from '../../test/builders'
import { DEMO_SCENE_COUNT, WARDROBE } from '../../test/demoHome'
import { requestTo } from '../../test/harness'
import { heldBy, NOTHING_HELD, patternsOn } from '../../test/onBridge'
import { firstIds, SPACE_FOR_ONE_PRESET, statesOf } from '../../test/presets'
import {
    aScheduleHarness,
    atTime,
    aWakeUp,
    saveSunrise,
    SUNRISE,
} from '../../test/schedules'
import {
    deleteSchedule,
    retryFailedSchedules,
    saveSchedule,
    switchSchedule,
} from '../features/schedules/manage'

describe.each([
    ['an edit', saveSchedule(anAlarm(atTime('08:00'))), ['W127/T08:00:00']],
    ['a switch-off', switchSchedule(anAlarm(), false), []],
    ['a deletion', deleteSchedule('alarm'), []],
])('%s that the bridge refuses', (_, change, patterns) => {
    async function aRefusal() {
        const harness = await aScheduleHarness()
        await harness.edit(saveSchedule(anAlarm()))
        harness.bridge.switches.refusing = true
        await harness.edit(change)
        harness.bridge.switches.refusing = false
        return harness
    }

    it('stays in the list as failed, across a restart', async () => {
        const { reopen, list } = await aRefusal()

        await reopen()

        expect(list()).toMatchObject([
            { status: { kind: 'failed', errorCode: 'refused' }, firesAt: null },
        ])
    })

    it('goes through at a retry', async () => {
        const { bridge, edit } = await aRefusal()

        await edit(retryFailedSchedules())

        expect(patternsOn(bridge)).toEqual(patterns)
        expect(heldBy(bridge).scenes).toBe(patterns.length)
    })
})

it('shows what is saved offline as failed', async () => {
    const { phone, edit, status } = await aScheduleHarness()
    phone.network.join('none')
    await edit(saveSchedule(anAlarm()))

    expect(status()).toEqual({ kind: 'failed', errorCode: 'offline' })
})

it('writes what was saved offline as soon as the bridge is back', async () => {
    const { phone, clock, edit, status } = await aScheduleHarness()
    phone.network.join('none')
    await edit(saveSchedule(anAlarm()))

    phone.network.join('wifi')
    await clock.delay(3 * SECOND)

    expect(status()?.kind).toBe('active')
})

it('goes on promising an alarm that is on the bridge while the phone is offline', async () => {
    const { phone, edit, reopen, status } = await aScheduleHarness()
    await edit(saveSchedule(anAlarm()))

    phone.network.join('none')
    await reopen()

    expect(status()?.kind).toBe('active')
})

describe.each(['lostReply', 'lostRequest', 'truncated'] as const)(
    'after a %s',
    (fault) => {
        it.each([
            ['DELETE', 'rules'],
            ['DELETE', 'sensors'],
            ['DELETE', 'scenes'],
            ['POST', 'scenes'],
            ['POST', 'sensors'],
            ['POST', 'rules'],
            ['PUT', 'schedules'],
        ])(
            'at %s /%s a new time is on the bridge once, though the owner has left',
            async (method, resource) => {
                const { app, bridge, clock, phone, edit, status } =
                    await aScheduleHarness()
                await edit(saveSunrise(), saveSchedule(aWakeUp()))
                bridge.failNext(fault, requestTo(method, resource))

                await app().dispatch(
                    saveSchedule(aWakeUp({ ...atTime('07:50'), fadeMin: 20 })),
                )
                phone.lifecycle.setForeground(false)
                await clock.delay(15 * SECOND)

                expect(status()?.kind).toBe('active')
                expect(patternsOn(bridge)).toEqual(['W127/T07:29:55'])
                expect(heldBy(bridge)).toEqual({
                    schedules: 1,
                    rules: 2,
                    scenes: 1,
                })
            },
        )
    },
)

describe.each([
    [{ schedules: 1 }, 'schedulesFull'],
    [{ scenes: DEMO_SCENE_COUNT }, 'scenesFull'],
])('with the limit %j', (limits, errorCode) => {
    it('says what is full', async () => {
        const { edit, status } = await aScheduleHarness({ limits })

        await edit(saveSunrise(), saveSchedule(aWakeUp()))

        expect(status()).toEqual({ kind: 'failed', errorCode })
    })

    it('leaves no half of a fade', async () => {
        const { bridge, edit } = await aScheduleHarness({ limits })

        await edit(saveSunrise(), saveSchedule(aWakeUp()))

        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })
})

it('writes the other schedules when one is refused', async () => {
    const { bridge, edit, list } = await aScheduleHarness()
    bridge.failNext('refusal', requestTo('POST', 'schedules'))

    await edit(saveSchedule(anAlarm()), saveSchedule(anAlarm({ id: 'second' })))

    expect(list().map(({ status }) => status.kind)).toEqual([
        'failed',
        'active',
    ])
})

it('still wakes with the old look when the new one is refused', async () => {
    const { bridge, clock, edit, closeApp, status } = await aScheduleHarness()
    await edit(saveSunrise(), saveSchedule(anAlarm({ action: SUNRISE })))
    bridge.failNext('refusal', requestTo('POST', 'scenes'))

    await edit(saveSunrise({ [WARDROBE]: { on: true, bri: 90 } }))
    await closeApp()
    await clock.delay(DAY)

    expect(status()?.kind).toBe('failed')
    expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 254 })
})

it('leaves no start of a fade alone when the bridge takes it and then refuses to show it', async () => {
    const { bridge, clock, edit, closeApp } = await aScheduleHarness()
    bridge.failNext('refusal', requestTo('GET', '/rules/2'))

    await edit(saveSunrise(), saveSchedule(aWakeUp()))
    await closeApp()
    await clock.delay(DAY)

    expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 254 })
})

it('gives an alarm the space of a preset’s scene, with no retry', async () => {
    const { app, bridge, clock, edit, closeApp } = await aScheduleHarness({
        limits: SPACE_FOR_ONE_PRESET,
    })
    await edit(saveSunrise(statesOf(firstIds(9), { on: true, bri: 90 })))
    for (const name of firstIds(20))
        bridge.call('POST', '/scenes', { name, lights: ['1'] })

    await app().dispatch(saveSchedule(anAlarm({ action: SUNRISE })))
    await clock.delay(3 * SECOND)
    await closeApp()
    await clock.delay(DAY)

    expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 90 })
})

it('says that a bridge from before stored scenes is too old', async () => {
    const { edit, status } = await aScheduleHarness({ apiVersion: '1.10.0' })

    await edit(saveSchedule(anAlarm()))

    expect(status()).toEqual({ kind: 'failed', errorCode: 'bridgeTooOld' })
})

it('gives the bridge nothing that the phone could not store', async () => {
    const { app, bridge, clock, phone, status } = await aScheduleHarness()
    phone.storage.faults.failsWrites = true

    await expect(app().dispatch(saveSchedule(anAlarm()))).rejects.toThrow(
        'storageFailed',
    )
    await clock.delay(3 * SECOND)

    expect(status()).toEqual({ kind: 'failed', errorCode: 'storageFailed' })
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})
