import { DAY } from '../../domain/time/time'
import { anAlarm } from '../../test/builders'
import { requestTo } from '../../test/harness'
import { heldBy } from '../../test/onBridge'
import {
    aScheduleHarness,
    aTimer,
    atTime,
    aWakeUp,
    saveSunrise,
    settleAt,
} from '../../test/schedules'
import {
    deleteSchedule,
    saveSchedule,
    startTimer,
} from '../features/schedules/manage'

it('leaves the bridge as it found it after an alarm is made, edited and deleted', async () => {
    const { bridge, edit, list } = await aScheduleHarness()
    const before = [bridge.schedules(), bridge.scenes()]

    await edit(saveSunrise(), saveSchedule(aWakeUp()))
    await edit(saveSchedule(aWakeUp(atTime('08:00'))))
    await edit(deleteSchedule('alarm'))

    expect([bridge.schedules(), bridge.scenes()]).toEqual(before)
    expect(list()).toEqual([])
})

it('removes a second copy of an alarm that a late request made', async () => {
    const { bridge, edit, status } = await aScheduleHarness()
    await edit(saveSchedule(anAlarm()))
    const sent = bridge.requests.find(requestTo('POST', '/schedules'))

    bridge.call('POST', '/schedules', sent?.body)
    await edit()

    expect(status()?.kind).toBe('active')
    expect(heldBy(bridge).schedules).toBe(1)
})

it('writes nothing, and reads no scene, when all is as it should be', async () => {
    const { bridge, clock, edit, closeApp, reopen } = await aScheduleHarness()
    const dusk = anAlarm({ id: 'dusk', trigger: { kind: 'dusk', delayMin: 5 } })
    await edit(
        settleAt(),
        saveSunrise(),
        saveSchedule(aWakeUp()),
        saveSchedule(dusk),
        startTimer(aTimer({ durationSec: 86_400 })),
    )
    await edit()
    await closeApp()
    await clock.delay(DAY / 2)
    bridge.requests.length = 0

    await reopen()

    expect(
        bridge.requests.filter(
            ({ method, path }) => method !== 'GET' || path.includes('/scenes/'),
        ),
    ).toEqual([])
})
