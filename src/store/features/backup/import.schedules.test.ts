import { HOUR, SECOND } from '../../../domain/time/time'
import {
    aBackup,
    applying,
    exportText,
    homeWithLights,
    importText,
    previewOf,
    seed,
    statusesIn,
    switchingOff,
    uninstall,
    userDataIn,
} from '../../../test/backup'
import { anAlarm, anEvent, aPreset, BERLIN } from '../../../test/builders'
import { credentialOf } from '../../../test/connection'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { patternsOn } from '../../../test/onBridge'
import { aTimer } from '../../../test/schedules'
import { syncBridge } from '../../sync/syncBridge'
import {
    deleteSchedule,
    retryFailedSchedules,
    startTimer,
} from '../schedules/manage'
import { installSnapshot } from '../snapshot/install'

const WITH_ALARM = aBackup({ schedules: [anAlarm()] })
const ALARM_TIME = 'W127/T07:00:00'

it('leaves one copy of an alarm that is imported twice', async () => {
    const harness = await aPairedHarness()

    await importText(harness, WITH_ALARM)
    await importText(harness, WITH_ALARM)

    expect(patternsOn(harness.bridge)).toEqual([ALARM_TIME])
})

it('makes an alarm from before a reinstall independent of the old credential', async () => {
    const harness = await aPairedHarness()
    await seed(harness, { schedules: [anAlarm()] })
    const [text, oldCredential] = [
        await exportText(harness),
        credentialOf(harness),
    ]
    uninstall(harness)

    await importText({ ...harness, app: await harness.pair() }, text)
    await harness.closeApp()
    harness.bridge.revoke(oldCredential)
    await harness.clock.delay(13 * HOUR)

    expect(patternsOn(harness.bridge)).toEqual([ALARM_TIME])
    expect(harness.bridge.light(FLOOR_LAMP).on).toBe(false)
})

it('takes the alarms that it replaces off the bridge, and no other app’s', async () => {
    const harness = await aPairedHarness()
    const others = harness.bridge.schedules()
    await seed(harness, { schedules: [anAlarm()] })

    await importText(harness, aBackup())

    expect(harness.bridge.schedules()).toEqual(others)
})

it('writes the alarms at the next start if the app ends right after the import', async () => {
    const harness = await aPairedHarness()
    const preview = await previewOf(harness, WITH_ALARM)
    await harness.app.dispatch(installSnapshot(preview))

    await harness.launch()
    await harness.clock.delay(5 * SECOND)

    expect(patternsOn(harness.bridge)).toEqual([ALARM_TIME])
})

it('shows an alarm that the bridge refuses as failed', async () => {
    const harness = await aPairedHarness()
    harness.bridge.switches.refusing = true
    await importText(harness, WITH_ALARM)

    expect(statusesIn(harness)).toEqual({ alarm: 'failed' })
})

it('writes a refused alarm at a retry', async () => {
    const harness = await aPairedHarness()
    harness.bridge.switches.refusing = true
    await importText(harness, WITH_ALARM)

    harness.bridge.switches.refusing = false
    await harness.app.dispatch(retryFailedSchedules())

    expect(patternsOn(harness.bridge)).toEqual([ALARM_TIME])
})

it('schedules only the events that are still to come', async () => {
    const harness = await aPairedHarness()
    const at = '2027-01-11T12:00:00.000Z'
    const schedules = [
        anEvent({ id: 'fired', at }),
        anEvent({ id: 'passed', at }),
        anEvent({ id: 'coming' }),
    ]

    await importText(harness, aBackup({ schedules, doneIds: ['fired'] }))

    expect(statusesIn(harness)).toEqual({
        fired: 'done',
        passed: 'past',
        coming: 'active',
    })
    expect(patternsOn(harness.bridge)).toEqual(['2027-01-12T21:00:00'])
})

it('writes nothing for an alarm whose lights are all gone', async () => {
    const harness = await aPairedHarness()

    await importText(
        harness,
        aBackup({ schedules: [anAlarm({ action: switchingOff(['99']) })] }),
    )

    expect(userDataIn(harness).schedules).toEqual([
        anAlarm({ enabled: false, action: switchingOff([]) }),
    ])
    expect(patternsOn(harness.bridge)).toEqual([])
})

it('leaves a timer running', async () => {
    const harness = await aPairedHarness()
    await harness.app.dispatch(startTimer(aTimer()))

    await importText(harness, aBackup())

    expect(statusesIn(harness)).toEqual({ timer: 'active' })
    expect(patternsOn(harness.bridge)).toHaveLength(1)
})

it('cancels a timer whose preset is not in the file', async () => {
    const harness = await aPairedHarness()
    await seed(harness, { presets: [aPreset()] })
    await harness.app.dispatch(
        startTimer(aTimer({ action: applying('preset') })),
    )

    await importText(harness, aBackup())

    expect(statusesIn(harness)).toEqual({ timer: 'off' })
    expect(patternsOn(harness.bridge)).toEqual([])
})

it('does not bring back a deleted timer that the bridge still held', async () => {
    const harness = await aPairedHarness()
    const { app, bridge } = harness
    await app.dispatch(startTimer(aTimer()))
    await app.dispatch(syncBridge())
    bridge.switches.refusing = true
    await app.dispatch(deleteSchedule('timer'))
    await app.dispatch(syncBridge())
    bridge.switches.refusing = false

    await importText(harness, aBackup())

    expect(statusesIn(harness)).toEqual({})
    expect(patternsOn(bridge)).toEqual([])
})

it('shows the timers that will end, and no other', async () => {
    const harness = await aPairedHarness()
    await seed(harness, { presets: [aPreset()] })
    await harness.app.dispatch(startTimer(aTimer({ id: 'goes on' })))
    await harness.app.dispatch(
        startTimer(aTimer({ id: 'ends', action: applying('preset') })),
    )

    const { endingTimers } = await importText(harness, aBackup())

    expect(endingTimers).toMatchObject([{ id: 'ends' }])
    expect(statusesIn(harness)).toEqual({ 'goes on': 'active', ends: 'off' })
})

it.each([
    [true, 'active'],
    [false, 'failed'],
])(
    'offers the home’s location for a dusk alarm: answered %s, the alarm is %s',
    async (givesLocation, status) => {
        const harness = await aPairedHarness({ home: homeWithLights(['A']) })
        const backup = aBackup({
            schedules: [anAlarm({ trigger: { kind: 'dusk', delayMin: 0 } })],
            geoHome: { ...BERLIN, radiusM: 200, enabled: false },
        })

        const { lacksLocation } = await importText(harness, backup, {
            givesLocation,
        })

        expect(lacksLocation).toBe(true)
        expect(statusesIn(harness)).toEqual({ alarm: status })
    },
)

it.each([
    ['ends at dawn', { end: { kind: 'dawn' } }],
    ['fires only when it is dark', { onlyWhenDark: true }],
] as const)(
    'offers the home’s location for an alarm that %s',
    async (_what, options) => {
        const harness = await aPairedHarness({ home: homeWithLights(['A']) })
        const preset = aPreset()
        const backup = aBackup({
            presets: [preset],
            schedules: [anAlarm({ action: applying(preset.id), ...options })],
        })

        const { lacksLocation } = await importText(harness, backup)

        expect(lacksLocation).toBe(true)
    },
)
