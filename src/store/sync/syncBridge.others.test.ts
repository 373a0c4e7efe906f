import type { FakeBridge } from '../../../dev/fake-bridge/fakeBridge'
import { DAY, SECOND } from '../../domain/time/time'
import { anAlarm } from '../../test/builders'
import {
    BALCONY,
    DAYLIGHT_SENSOR,
    FLOOR_LAMP,
    SOFA,
    WARDROBE,
} from '../../test/demoHome'
import { requestTo } from '../../test/harness'
import {
    firingsOf,
    heldBy,
    NOTHING_HELD,
    ownPath,
    ownSceneIds,
} from '../../test/onBridge'
import {
    aScheduleHarness,
    aTimer,
    atTime,
    saveSunrise,
    SUNRISE,
} from '../../test/schedules'
import {
    deleteSchedule,
    retryFailedSchedules,
    saveSchedule,
    startTimer,
} from '../features/schedules/manage'
import { RECHECK_MS } from './listeners'
import { rewriteItems } from './syncBridge'

const OTHER_COMMAND = {
    address: `/api/other/lights/${BALCONY}/state`,
    method: 'PUT',
    body: { on: true },
}

describe.each([
    ['removes its schedule', 'missing', 'DELETE', 'schedules', undefined],
    [
        'disables its schedule',
        'changed',
        'PUT',
        'schedules',
        { status: 'disabled' },
    ],
    [
        'moves its time',
        'changed',
        'PUT',
        'schedules',
        { localtime: 'W127/T09:00:00' },
    ],
    [
        'gives it another command',
        'changed',
        'PUT',
        'schedules',
        { command: OTHER_COMMAND },
    ],
    [
        'takes lights from its scene',
        'changed',
        'PUT',
        'scenes',
        { lights: [SOFA] },
    ],
    [
        'changes its scene',
        'changed',
        'PUT',
        'scenes',
        { lightstates: { [FLOOR_LAMP]: { on: true } } },
    ],
] as const)('when another app %s', (_, kind, method, resource, body) => {
    async function aMeddledAlarm() {
        const harness = await aScheduleHarness()
        await harness.edit(saveSchedule(anAlarm()))
        harness.bridge.call(method, ownPath(harness.bridge, resource), body)
        await harness.reopen()
        return harness
    }

    it(`an alarm reads ${kind}, and is not put back unasked`, async () => {
        const { edit, list } = await aMeddledAlarm()

        await edit(retryFailedSchedules())

        expect(list()).toMatchObject([{ status: { kind }, firesAt: null }])
    })

    it('the owner can put the alarm back', async () => {
        const { bridge, edit, closeApp, waitUntil } = await aMeddledAlarm()

        await edit(rewriteItems(['alarm']))
        await closeApp()
        await waitUntil('2027-01-13T07:00+01:00')

        expect(bridge.light(FLOOR_LAMP).on).toBe(false)
        expect(heldBy(bridge)).toEqual({ schedules: 1, rules: 0, scenes: 1 })
    })
})

it('notices a removal within a minute while the app is open', async () => {
    const { bridge, clock, edit, status } = await aScheduleHarness()
    await edit(saveSchedule(anAlarm()))

    bridge.call('DELETE', ownPath(bridge, 'schedules'))
    await clock.delay(RECHECK_MS + SECOND)

    expect(status()).toEqual({ kind: 'missing' })
})

describe('when another app’s schedule takes the id of ours in mid-round', () => {
    function takeOverId(bridge: FakeBridge) {
        bridge.call('DELETE', ownPath(bridge, 'schedules'))
        bridge.call('POST', '/schedules', {
            name: 'Porch',
            localtime: 'W127/T07:00:00',
            command: OTHER_COMMAND,
        })
    }

    it.each([
        ['a deletion', deleteSchedule('alarm')],
        ['a new time', saveSchedule(anAlarm(atTime('08:00')))],
        ['a new look', saveSunrise({ [WARDROBE]: { on: true, bri: 90 } })],
    ])('%s leaves it alone', async (_, change) => {
        const { bridge, edit, upon } = await aScheduleHarness()
        await edit(saveSunrise(), saveSchedule(anAlarm({ action: SUNRISE })))
        upon(requestTo('GET', 'schedules'), () => {
            takeOverId(bridge)
        })

        await edit(change)

        expect(bridge.schedules()[2]).toMatchObject({
            name: 'Porch',
            command: OTHER_COMMAND,
        })
    })
})

describe('when another app’s rule uses the scene of an alarm', () => {
    async function aLockedScene() {
        const harness = await aScheduleHarness()
        await harness.edit(
            saveSunrise(),
            saveSchedule(anAlarm({ action: SUNRISE })),
        )
        const [scene] = ownSceneIds(harness.bridge)
        harness.bridge.call('POST', '/rules', {
            conditions: [
                {
                    address: `/sensors/${DAYLIGHT_SENSOR}/state/daylight`,
                    operator: 'dx',
                },
            ],
            actions: [
                { address: '/groups/0/action', method: 'PUT', body: { scene } },
            ],
        })
        return harness
    }

    it('the alarm still gets a new look', async () => {
        const { bridge, clock, edit, closeApp, status } = await aLockedScene()

        await edit(saveSunrise({ [WARDROBE]: { on: true, bri: 90 } }))
        await closeApp()
        await clock.delay(DAY)

        expect(status()?.kind).toBe('active')
        expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 90 })
    })

    it('the deleted alarm leaves the list, and never fires', async () => {
        const { bridge, clock, edit, closeApp, list } = await aLockedScene()

        await edit(deleteSchedule('alarm'))
        await closeApp()
        await clock.delay(DAY)

        expect(list()).toEqual([])
        expect(firingsOf(bridge)).toEqual([])
    })

    it('the scene of the deleted alarm goes once it is unlocked', async () => {
        const { bridge, clock, edit, closeApp, reopen, pairAgain } =
            await aLockedScene()
        await edit(deleteSchedule('alarm'))
        await closeApp()
        await clock.delay(DAY)
        await pairAgain()
        expect(heldBy(bridge)).toEqual({ ...NOTHING_HELD, scenes: 1 })

        bridge.call('DELETE', '/rules/1')
        await reopen()

        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })
})

it('keeps a timer active when another app only renames its scene', async () => {
    const { bridge, edit, status } = await aScheduleHarness({
        clockSkewMs: 90_500,
    })
    await edit(startTimer(aTimer()))

    bridge.call('PUT', ownPath(bridge, 'scenes'), { name: 'Renamed' })
    await edit()

    expect(status()?.kind).toBe('active')
})
