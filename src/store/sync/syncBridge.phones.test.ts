import type { Schedule } from '../../domain/schedules/schedule'
import { CONFLICTS } from '../../domain/sync/syncRecord'
import { DAY, SECOND } from '../../domain/time/time'
import { aBackup, exportText, importText, previewOf } from '../../test/backup'
import { anAlarm, anEvent } from '../../test/builders'
import { credentialOf } from '../../test/connection'
import { requestTo, type TestHarnessOptions } from '../../test/harness'
import { firingsOf, writesDuring } from '../../test/onBridge'
import { firstIds, statesOf } from '../../test/presets'
import {
    aDuskAlarm,
    aScheduleHarness,
    aSecondPhone,
    aSunlitHarness,
    atTime,
    aWakeUp,
    saveSunrise,
    SUNRISE,
    withApp,
    type ScheduleHarness,
} from '../../test/schedules'
import { saveNow } from '../core/persistence/savedData'
import { deleteSchedule, saveSchedule } from '../features/schedules/manage'
import { installSnapshot } from '../features/snapshot/install'
import { rewriteItems } from './syncBridge'

const ALARM = anAlarm({ action: SUNRISE })
const LATER = { ...ALARM, ...atTime('08:00') }
const AT_SEVEN = Date.parse('2027-01-13T07:00+01:00')
const AT_EIGHT = Date.parse('2027-01-13T08:00+01:00')

/** Large enough for a scene of its own. */
const saveLook = (bri: number) =>
    saveSunrise(statesOf(firstIds(9), { on: true, bri }))

/** The second phone has imported the backup of the first. */
async function twoPhones(
    schedule: Schedule = ALARM,
    options?: TestHarnessOptions,
) {
    const first = await aSunlitHarness(options)
    await first.edit(saveLook(254), saveSchedule(schedule))
    const backup = await exportText(withApp(first))
    const second = await aSecondPhone(first)
    await importText(withApp(second), backup)
    await first.edit()

    async function passADay() {
        await first.closeApp()
        await second.closeApp()
        await first.clock.delay(DAY)
    }
    return { first, second, backup, bridge: first.bridge, passADay }
}

describe.each([
    ['an alarm', ALARM, {}],
    ['a dusk alarm', aDuskAlarm(), {}],
    ['a dusk alarm with an opaque owner', aDuskAlarm(), { opaqueOwners: true }],
])('%s that a second phone wrote last', (_, alarm, quirks) => {
    it('is active only there', async () => {
        const { first, second } = await twoPhones(alarm, { quirks })

        expect([first.status()?.kind, second.status()?.kind]).toEqual([
            'otherPhone',
            'active',
        ])
    })

    it('is not rewritten back and forth', async () => {
        const { first, second, bridge } = await twoPhones(alarm, { quirks })
        await second.edit(saveLook(90))

        const writes = await writesDuring(bridge, async () => {
            await first.edit()
            await second.edit()
        })

        expect(writes).toEqual([])
    })

    it('fires once after it is taken back, though that phone is revoked', async () => {
        const { first, second, bridge, passADay } = await twoPhones(alarm, {
            quirks,
        })
        bridge.revoke(credentialOf(second))

        await first.edit(rewriteItems([alarm.id]))
        await passADay()

        expect(first.status()?.kind).toBe('active')
        expect(firingsOf(bridge)).toHaveLength(1)
    })
})

it('leaves the other phone’s alarm alone when a preset is edited', async () => {
    const { first, second, bridge, passADay } = await twoPhones()
    await second.edit(saveSchedule(LATER))

    await first.edit(saveLook(90))
    await passADay()

    expect(firingsOf(bridge)).toEqual([AT_EIGHT])
})

it('does not overwrite the other phone’s newer alarm with an old backup', async () => {
    const { first, second, backup, bridge, passADay } = await twoPhones()
    await first.edit(saveSchedule(LATER))

    await importText(withApp(second), backup)
    await passADay()

    expect(second.status()).toEqual({ kind: 'otherPhone' })
    expect(firingsOf(bridge)).toEqual([AT_EIGHT])
})

it('does not remove a second time what the other phone has put back', async () => {
    const { first, second, bridge, passADay } = await twoPhones()
    second.upon(requestTo('DELETE', 'schedules'), async () => {
        await second.app().dispatch(saveNow())
        second.killApp()
    })
    void importText(withApp(second), aBackup())
    await first.clock.delay(5 * SECOND)

    await first.edit(rewriteItems([ALARM.id]))
    await second.reopen()
    await passADay()

    expect(firingsOf(bridge)).toEqual([AT_SEVEN])
})

it('says past of an event that the other phone saw fire', async () => {
    const { first, second, passADay } = await twoPhones(anEvent())
    await passADay()

    await second.reopen()
    await first.reopen()

    expect([first.status()?.kind, second.status()?.kind]).toEqual([
        'past',
        'done',
    ])
})

it('does not call an imported alarm active while the bridge has its old time', async () => {
    const harness = await aScheduleHarness()
    await harness.edit(saveSchedule(anAlarm()))
    const backup = aBackup({ schedules: [anAlarm(atTime('08:00'))] })
    const preview = await previewOf(withApp(harness), backup)

    harness.phone.network.join('none')
    await harness.edit(installSnapshot(preview))

    expect(harness.status()).toEqual({ kind: 'failed', errorCode: 'offline' })
})

describe.each([
    ['the same credential', 'reopen'],
    ['a new credential', 'pairAgain'],
] as const)('old app data that is restored with %s', (_, start) => {
    async function restoredAfter(
        old: Schedule,
        work: (harness: ScheduleHarness) => Promise<void>,
    ) {
        const harness = await aScheduleHarness()
        const { items } = harness.phone.storage
        await harness.edit(saveLook(254), saveSchedule(old))
        const oldItems = [...items]
        await work(harness)
        await harness.closeApp()
        for (const [key, value] of oldItems) items.set(key, value)
        const writes = await writesDuring(harness.bridge, harness[start])
        return { ...harness, writes }
    }

    it.each([
        ['a new time', ALARM, saveSchedule(LATER)],
        [
            'a new time of a fade',
            aWakeUp(),
            saveSchedule(aWakeUp(atTime('08:00'))),
        ],
        ['a new fade', ALARM, saveSchedule(aWakeUp())],
        ['a new look', ALARM, saveLook(90)],
        ['a switch-on', { ...ALARM, enabled: false }, saveSchedule(ALARM)],
        ['a deletion', ALARM, deleteSchedule(ALARM.id)],
    ])('asks before it undoes %s', async (_what, old, newer) => {
        const { writes, status } = await restoredAfter(old, ({ edit }) =>
            edit(newer),
        )

        expect(
            writes.filter(({ path }) => path.includes('/schedules')),
        ).toEqual([])
        expect(CONFLICTS).toContain(status()?.kind)
    })

    it('keeps an unchanged alarm active, and fires it once', async () => {
        const { bridge, clock, closeApp, status } = await restoredAfter(
            ALARM,
            ({ edit }) => edit(),
        )

        await closeApp()
        await clock.delay(DAY)

        expect(status()?.kind).toBe('active')
        expect(firingsOf(bridge)).toEqual([AT_SEVEN])
    })

    it('says past of an event that has fired since', async () => {
        const { status } = await restoredAfter(
            anEvent(),
            async ({ clock, closeApp, reopen }) => {
                await closeApp()
                await clock.delay(DAY)
                await reopen()
            },
        )

        expect(status()).toEqual({ kind: 'past' })
    })
})
