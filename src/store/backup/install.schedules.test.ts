import { HOUR } from '../../domain/time'
import {
    aBackup,
    applying,
    exportText,
    furnish,
    importText,
    libraryIn,
    previewOf,
    statusesIn,
    switchingOff,
    uninstall,
} from '../../test/backup'
import { anAlarm, anEvent, aPreset } from '../../test/builders'
import { credentialOf } from '../../test/connection'
import { aTimer, patternsOn } from '../../test/schedules'
import { aPairedWorld } from '../../test/world'
import { syncBridge } from '../placements/sync'
import {
    deleteSchedule,
    retryFailedSchedules,
    startTimer,
} from '../schedules/manage'
import { installBelongings } from './install'

const WITH_ALARM = aBackup({ schedules: [anAlarm()] })
const ALARM_TIME = 'W127/T07:00:00'

it('leaves one copy of an alarm that is imported twice', async () => {
    const world = await aPairedWorld()

    await importText(world, WITH_ALARM)
    await importText(world, WITH_ALARM)

    expect(patternsOn(world.bridge)).toEqual([ALARM_TIME])
})

it('makes an alarm from before a reinstall independent of the old credential', async () => {
    const world = await aPairedWorld()
    await furnish(world, { schedules: [anAlarm()] })
    const [text, oldCredential] = [await exportText(world), credentialOf(world)]
    uninstall(world)

    await importText({ ...world, app: await world.pair() }, text)
    await world.closeApp()
    world.bridge.revoke(oldCredential)
    await world.clock.delay(13 * HOUR)

    expect(patternsOn(world.bridge)).toEqual([ALARM_TIME])
    expect(world.bridge.lamp('1').on).toBe(false)
})

it('takes the alarms that it replaces off the bridge, and no other app’s', async () => {
    const world = await aPairedWorld()
    const others = world.bridge.schedules()
    await furnish(world, { schedules: [anAlarm()] })

    await importText(world, aBackup())

    expect(world.bridge.schedules()).toEqual(others)
})

it('writes the alarms at the next start if the app ends right after the import', async () => {
    const world = await aPairedWorld()
    const { belongings } = await previewOf(world, WITH_ALARM)
    await world.app.dispatch(installBelongings(belongings))

    await world.launch()
    await world.clock.delay(5000)

    expect(patternsOn(world.bridge)).toEqual([ALARM_TIME])
})

it('keeps an alarm that the bridge refuses, for a retry', async () => {
    const world = await aPairedWorld()
    world.bridge.switches.refusing = true
    await importText(world, WITH_ALARM)
    expect(statusesIn(world)).toEqual({ alarm: 'failed' })

    world.bridge.switches.refusing = false
    await world.app.dispatch(retryFailedSchedules())

    expect(patternsOn(world.bridge)).toEqual([ALARM_TIME])
})

it('schedules only the events that are still to come', async () => {
    const world = await aPairedWorld()
    const at = '2027-01-11T12:00:00.000Z'
    const schedules = [
        anEvent({ id: 'fired', at }),
        anEvent({ id: 'passed', at }),
        anEvent({ id: 'coming' }),
    ]

    await importText(world, aBackup({ schedules, doneIds: ['fired'] }))

    expect(statusesIn(world)).toEqual({
        fired: 'done',
        passed: 'missed',
        coming: 'active',
    })
    expect(patternsOn(world.bridge)).toEqual(['2027-01-12T21:00:00'])
})

it('writes nothing for an alarm whose lamps are all gone', async () => {
    const world = await aPairedWorld()

    await importText(
        world,
        aBackup({ schedules: [anAlarm({ action: switchingOff(['99']) })] }),
    )

    expect(libraryIn(world).schedules).toEqual([
        anAlarm({ enabled: false, action: switchingOff([]) }),
    ])
    expect(patternsOn(world.bridge)).toEqual([])
})

it('leaves a timer running', async () => {
    const world = await aPairedWorld()
    await world.app.dispatch(startTimer(aTimer()))

    await importText(world, aBackup())

    expect(statusesIn(world)).toEqual({ timer: 'active' })
    expect(patternsOn(world.bridge)).toHaveLength(1)
})

it('cancels a timer whose preset is not in the file', async () => {
    const world = await aPairedWorld()
    await furnish(world, { presets: [aPreset()] })
    await world.app.dispatch(startTimer(aTimer({ action: applying('preset') })))

    await importText(world, aBackup())

    expect(statusesIn(world)).toEqual({ timer: 'off' })
    expect(patternsOn(world.bridge)).toEqual([])
})

it('does not bring back a deleted timer that the bridge still held', async () => {
    const world = await aPairedWorld()
    const { app, bridge } = world
    await app.dispatch(startTimer(aTimer()))
    await app.dispatch(syncBridge())
    bridge.switches.refusing = true
    await app.dispatch(deleteSchedule('timer'))
    await app.dispatch(syncBridge())
    bridge.switches.refusing = false

    await importText(world, aBackup())

    expect(statusesIn(world)).toEqual({})
    expect(patternsOn(bridge)).toEqual([])
})
