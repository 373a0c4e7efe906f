import { range } from 'es-toolkit'
import { MINUTE } from '../../../domain/time/time'
import { aBackup, importText, statusesIn } from '../../../test/backup'
import { anAlarm, anEvent } from '../../../test/builders'
import { aPairedHarness } from '../../../test/harness'
import { editAndSync } from '../../../test/schedules'
import { deleteSchedule } from '../schedules/manage'

const aSmallBridge = () => aPairedHarness({ limits: { schedules: 4 } })

const backupOf = (count: number) =>
    aBackup({
        schedules: range(count)
            .map(String)
            .flatMap((id) => [
                anAlarm({ id: `on ${id}` }),
                anAlarm({ id: `off ${id}`, enabled: false }),
                anEvent({ id: `past ${id}`, at: '2026-01-01T00:00:00.000Z' }),
            ]),
    })

/** Each request and each change of state takes time in proportion to all the data. */
async function costOfImportingAndReplacing(count: number) {
    const harness = await aSmallBridge()
    const { app, bridge, clock } = harness
    const states = new Set()
    app.runtime.store.subscribe(() => states.add(app.state().saved))

    await importText(harness, backupOf(count))
    await importText(harness, aBackup())
    await clock.delay(12 * MINUTE)
    harness.killApp()

    const writes = bridge.requests.filter(({ method }) => method !== 'GET')
    return { states: states.size, writes: writes.length }
}

it('takes no more steps for ten times as many schedules, once the bridge is full', async () => {
    expect(await costOfImportingAndReplacing(100)).toEqual(
        await costOfImportingAndReplacing(10),
    )
})

it('writes an alarm that did not fit as soon as there is space', async () => {
    const harness = await aSmallBridge()
    await importText(harness, backupOf(5))
    expect(statusesIn(harness)).toMatchObject({ 'on 4': 'failed' })

    await editAndSync(harness.app, deleteSchedule('on 0'))
    await editAndSync(harness.app, deleteSchedule('on 1'))

    expect(statusesIn(harness)).toMatchObject({ 'on 4': 'active' })
})
