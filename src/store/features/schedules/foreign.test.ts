import { FADE_LEAD_SEC } from '../../../domain/schedules/timings'
import { anAlarm } from '../../../test/builders'
import { DEMO_SCENE_COUNT } from '../../../test/demoHome'
import { requestTo } from '../../../test/harness'
import { heldBy, NOTHING_HELD } from '../../../test/onBridge'
import { aScheduleHarness, aWakeUp, saveSunrise } from '../../../test/schedules'
import { deleteForeignAutomation, deleteSchedule, saveSchedule } from './manage'
import { selectForeignAutomations } from './selectors'

async function aSharedBridge() {
    const harness = await aScheduleHarness()
    return {
        ...harness,
        foreign: () => selectForeignAutomations(harness.app().state()),
    }
}

async function afterAReinstall() {
    const harness = await aSharedBridge()
    harness.bridge.call('DELETE', '/schedules/1')
    await harness.edit(saveSunrise(), saveSchedule(aWakeUp()))
    await harness.closeApp()
    harness.phone.storage.items.clear()
    await harness.pairAgain()
    return harness
}

it('lists the schedules of other apps, and none of its own', async () => {
    const { edit, foreign } = await aSharedBridge()

    await edit(saveSchedule(anAlarm()))

    expect(foreign()).toMatchObject([{ name: 'Balcony off' }])
})

it('does not list a schedule that it has just deleted', async () => {
    const { bridge, edit, upon, foreign } = await aSharedBridge()
    await edit(saveSchedule(anAlarm()))
    upon(requestTo('DELETE', 'scenes'), () => {
        bridge.switches.unreachable = true
    })

    await edit(deleteSchedule('alarm'))

    expect(foreign()).toMatchObject([{ name: 'Balcony off' }])
})

it('deletes another app’s schedule when asked to', async () => {
    const { bridge, edit, foreign } = await aSharedBridge()

    await edit(...foreign().map(deleteForeignAutomation))

    expect(bridge.schedules()).toEqual({})
    expect(foreign()).toEqual([])
})

it('spares a newer schedule that has taken the same id and name', async () => {
    const { bridge, edit, foreign } = await aSharedBridge()
    const listed = foreign()
    const command = bridge.schedules()[1]?.command
    bridge.call('DELETE', '/schedules/1')
    bridge.call('POST', '/schedules', {
        name: 'Balcony off',
        localtime: 'W127/T22:00:00',
        command,
    })

    await edit(...listed.map(deleteForeignAutomation))

    expect(bridge.schedules()[1]?.localtime).toBe('W127/T22:00:00')
})

it('leaves the fade of another Evenglow alone', async () => {
    const { bridge } = await afterAReinstall()

    expect(heldBy(bridge)).toEqual({ schedules: 1, rules: 2, scenes: 1 })
})

it('lists the fade of another Evenglow once', async () => {
    const { foreign } = await afterAReinstall()

    expect(foreign()).toMatchObject([
        { timing: { secondOfDay: 6.5 * 3600 - FADE_LEAD_SEC } },
    ])
})

it('deletes the fade of another Evenglow with all its parts', async () => {
    const { bridge, edit, foreign } = await afterAReinstall()

    await edit(...foreign().map(deleteForeignAutomation))

    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
    expect(Object.keys(bridge.scenes())).toHaveLength(DEMO_SCENE_COUNT)
})
