import { SECOND } from '../../domain/time/time'
import { anAlarm } from '../../test/builders'
import { requestTo } from '../../test/harness'
import { heldBy, ownPath, patternsOn } from '../../test/onBridge'
import { aScheduleHarness, atTime } from '../../test/schedules'
import {
    deleteSchedule,
    saveSchedule,
    switchSchedule,
} from '../features/schedules/manage'
import { rewriteItems } from './syncBridge'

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
