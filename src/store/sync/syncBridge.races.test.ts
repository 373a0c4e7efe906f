import { range } from 'es-toolkit'
import { DAY, SECOND } from '../../domain/time/time'
import { anAlarm } from '../../test/builders'
import { requestTo } from '../../test/harness'
import {
    aScheduleHarness,
    atTime,
    aWakeUp,
    heldBy,
    NOTHING_HELD,
    ownPath,
    patternsOn,
    saveSunrise,
    WARDROBE,
} from '../../test/schedules'
import {
    deleteSchedule,
    saveSchedule,
    switchSchedule,
} from '../features/schedules/manage'
import { rewriteItems } from './syncBridge'

function nthWrite(count: number) {
    let seen = 0
    return ({ method }: { method: string }) => {
        if (method !== 'GET') seen += 1
        return seen === count
    }
}

describe('while an alarm is being written', () => {
    it.each([
        ['an edit', saveSchedule(anAlarm(atTime('08:00'))), ['W127/T08:00:00']],
        ['a switch-off', switchSchedule(anAlarm(), false), []],
        ['a deletion', deleteSchedule('alarm'), []],
    ])('%s has the last word', async (_, change, patterns) => {
        const { app, bridge, clock, upon } = await aScheduleHarness()
        upon(requestTo('POST', 'scenes'), () => app().dispatch(change))

        await app().dispatch(saveSchedule(anAlarm()))
        await clock.delay(3 * SECOND)

        expect(patternsOn(bridge)).toEqual(patterns)
        expect(heldBy(bridge).scenes).toBe(patterns.length)
    })

    it('one that is deleted before its turn never reaches the bridge', async () => {
        const { app, bridge, edit, upon } = await aScheduleHarness()
        upon(requestTo('POST', 'scenes'), () =>
            app().dispatch(deleteSchedule('second')),
        )

        await edit(
            saveSchedule(anAlarm()),
            saveSchedule(anAlarm({ id: 'second' })),
        )

        expect(
            bridge.requests.filter(requestTo('POST', 'schedules')),
        ).toHaveLength(1)
    })
})

it('does not promise an alarm that was switched off and on when the app was killed in between', async () => {
    const { app, clock, phone, edit, upon, killApp, reopen, status } =
        await aScheduleHarness()
    await edit(saveSchedule(anAlarm()))
    upon(requestTo('DELETE', 'schedules'), async () => {
        await app().dispatch(switchSchedule(anAlarm(), true))
        killApp()
    })
    await app().dispatch(switchSchedule(anAlarm(), false))
    await clock.delay(SECOND)

    phone.network.join('none')
    await reopen()

    expect(status()).toEqual({ kind: 'failed', errorCode: 'offline' })
})

it('puts an alarm back also when that is asked for during a check', async () => {
    const { app, bridge, clock, edit, upon, status } = await aScheduleHarness()
    await edit(saveSchedule(anAlarm()))
    bridge.call('PUT', `${ownPath(bridge, 'scenes')}/lightstates/1`, {
        on: true,
    })
    upon(requestTo('GET', 'scenes/'), () => {
        void app().dispatch(rewriteItems(['alarm']))
    })

    await edit()
    await clock.delay(3 * SECOND)

    expect(status()?.kind).toBe('active')
})

// Old bridges take each light of a scene in a request of its own.
describe.each([
    { apiVersion: '1.72.0', sceneWrites: 1 },
    { apiVersion: '1.16.0', sceneWrites: 2 },
])(
    'on API $apiVersion, when the app is killed',
    ({ apiVersion, sceneWrites }) => {
        async function killedDuring(
            change: ReturnType<typeof saveSchedule>,
            write: number,
        ) {
            const harness = await aScheduleHarness({ apiVersion })
            await harness.edit(saveSunrise(), saveSchedule(aWakeUp()))
            const killed = new Promise<void>((resolve) => {
                harness.upon(nthWrite(write), () => {
                    harness.killApp()
                    resolve()
                })
            })
            void harness.app().dispatch(change)
            await killed
            await harness.reopen()
            return harness
        }

        it.each(range(1, 5))(
            'at write %i of a new time, the next start finishes it',
            async (write) => {
                const { bridge, status } = await killedDuring(
                    saveSchedule(aWakeUp(atTime('08:00'))),
                    write,
                )

                expect(status()?.kind).toBe('active')
                expect(patternsOn(bridge)).toEqual([
                    'W127/T07:29:55',
                    'W127/T07:30:00',
                ])
                expect(heldBy(bridge).scenes).toBe(2)
            },
        )

        it.each(range(1, 3 + sceneWrites))(
            'at write %i of a new look, the next start finishes it',
            async (write) => {
                const newLook = saveSunrise({
                    [WARDROBE]: { on: true, bri: 90 },
                })
                const { bridge, clock, closeApp } = await killedDuring(
                    newLook,
                    write,
                )

                await closeApp()
                await clock.delay(DAY)

                expect(
                    bridge.lightChanges().map(({ state }) => state.bri),
                ).toEqual([1, 90])
                expect(heldBy(bridge)).toEqual({
                    schedules: 2,
                    rules: 0,
                    scenes: 2,
                })
            },
        )

        it.each(range(1, 5))(
            'at write %i of a deletion, the next start finishes it',
            async (write) => {
                const { bridge, list } = await killedDuring(
                    deleteSchedule('alarm'),
                    write,
                )

                expect(list()).toEqual([])
                expect(heldBy(bridge)).toEqual(NOTHING_HELD)
            },
        )
    },
)
