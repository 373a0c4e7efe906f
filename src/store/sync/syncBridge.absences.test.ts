import { mapValues, omit } from 'es-toolkit'
import type { FakeBridge } from '../../../dev/fake-bridge/fakeBridge'
import { aFakeLight } from '../../../dev/fake-bridge/homes'
import type { Preset } from '../../domain/presets/preset'
import { DAY, MINUTE } from '../../domain/time/time'
import { anAlarm } from '../../test/builders'
import { PLUG, WARDROBE } from '../../test/demoHome'
import {
    firingsOf,
    heldBy,
    NOTHING_HELD,
    writesDuring,
} from '../../test/onBridge'
import {
    aDuskAlarm,
    aScheduleHarness,
    aSunlitHarness,
    atTime,
    aWakeUp,
    saveSunrise,
    SUNRISE,
    WITH_PLUG,
} from '../../test/schedules'
import { deleteSchedule, saveSchedule } from '../features/schedules/manage'
import type { AppThunk } from '../types'
import { rewriteItems } from './syncBridge'

function distortLists(
    bridge: FakeBridge,
    lists: RegExp,
    edit: (list: Record<string, object>) => object,
) {
    return bridge.distort(({ path }, reply) =>
        lists.test(path) ? edit(reply as Record<string, object>) : reply,
    )
}

describe.each([
    ['empty', () => ({})],
    [
        'full of empty entries',
        (list: Record<string, object>) => mapValues(list, () => ({})),
    ],
])('while the lists of schedules and scenes are %s', (_, distortion) => {
    async function aDayAfter(...edits: AppThunk[]) {
        const harness = await aScheduleHarness()
        await harness.edit(
            saveSunrise(),
            saveSchedule(anAlarm({ action: SUNRISE })),
        )
        distortLists(harness.bridge, /\/(schedules|scenes)$/, distortion)
        await harness.edit(...edits)
        await harness.closeApp()
        await harness.clock.delay(DAY)
        return harness
    }

    it('an alarm that is deleted never fires again', async () => {
        const { bridge, list } = await aDayAfter(deleteSchedule('alarm'))

        expect(list()).toEqual([])
        expect(firingsOf(bridge)).toEqual([])
        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })

    it('an alarm that is moved fires only at its new time', async () => {
        const { bridge } = await aDayAfter(
            saveSchedule(anAlarm({ action: SUNRISE, ...atTime('08:00') })),
        )

        expect(firingsOf(bridge)).toEqual([
            Date.parse('2027-01-13T08:00+01:00'),
        ])
    })

    it('an alarm stays active', async () => {
        const { status } = await aDayAfter()

        expect(status()?.kind).toBe('active')
    })
})

it('gives a new alarm a light that the list only leaves out', async () => {
    const { bridge, clock, edit, closeApp } = await aScheduleHarness()
    distortLists(bridge, /\/lights$/, (list) => omit(list, [WARDROBE]))

    await edit(saveSunrise(), saveSchedule(aWakeUp()))
    await closeApp()
    await clock.delay(DAY)

    expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 254 })
})

describe.each([
    ['an alarm', aWakeUp()],
    ['a dusk alarm', aDuskAlarm(0, { fadeMin: 10 })],
])('when a light of %s has left the bridge', (_, alarm) => {
    async function afterLosing(lightId: string, states?: Preset['states']) {
        const harness = await aSunlitHarness()
        await harness.edit(saveSunrise(states), saveSchedule(alarm))
        harness.bridge.call('DELETE', `/lights/${lightId}`)

        async function reopenAfter(ms: number) {
            await harness.closeApp()
            await harness.clock.delay(ms)
            await harness.reopen()
        }
        return { ...harness, reopenAfter }
    }

    it('and was its last, nothing is removed for ten minutes', async () => {
        const { bridge, reopen, reopenAfter, status } =
            await afterLosing(WARDROBE)

        const writes = await writesDuring(bridge, async () => {
            await reopen()
            await reopenAfter(9 * MINUTE)
        })

        expect(writes).toEqual([])
        expect(status()).toEqual({ kind: 'failed', errorCode: 'noLights' })
    })

    it('and was its last, all is removed after ten minutes', async () => {
        const { bridge, reopen, reopenAfter, status } =
            await afterLosing(WARDROBE)

        await reopen()
        await reopenAfter(10 * MINUTE)

        expect(status()).toEqual({ kind: 'failed', errorCode: 'noLights' })
        expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    })

    it.each([1, 11])(
        'the alarm is active for its other lights after %i minutes',
        async (minutes) => {
            const { bridge, clock, reopen, reopenAfter, closeApp, status } =
                await afterLosing(PLUG, WITH_PLUG)

            await reopen()
            await reopenAfter(minutes * MINUTE)
            await closeApp()
            await clock.delay(DAY)

            expect(status()?.kind).toBe('active')
            expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 254 })
        },
    )

    it('its other lights can get a new look at once', async () => {
        const { bridge, clock, edit, closeApp } = await afterLosing(
            PLUG,
            WITH_PLUG,
        )

        await edit(
            saveSunrise({ ...WITH_PLUG, [WARDROBE]: { on: true, bri: 90 } }),
        )
        await closeApp()
        await clock.delay(DAY)

        expect(bridge.light(WARDROBE)).toMatchObject({ on: true, bri: 90 })
    })

    it.each([1, 11])(
        'the alarm fires again for the light that returns after %i minutes',
        async (minutes) => {
            const { bridge, clock, reopen, reopenAfter, closeApp } =
                await afterLosing(WARDROBE)
            await reopen()
            await reopenAfter(minutes * MINUTE)

            const id = bridge.joinLight(aFakeLight('white', 'Wardrobe'))
            await reopen()
            await closeApp()
            await clock.delay(DAY)

            expect(bridge.light(id)).toMatchObject({ on: true, bri: 254 })
        },
    )

    it('the alarm never fires for another light that takes its number', async () => {
        const { bridge, clock, edit, closeApp } = await afterLosing(
            WARDROBE,
            WITH_PLUG,
        )

        bridge.joinLight(aFakeLight('white', 'Nursery'))
        await edit(rewriteItems([alarm.id]))
        await closeApp()
        await clock.delay(DAY)

        expect(firingsOf(bridge, WARDROBE)).toEqual([])
        expect(firingsOf(bridge, PLUG)).toHaveLength(1)
    })
})
