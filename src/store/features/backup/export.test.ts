import { range } from 'es-toolkit'
import { largeHome } from '../../../../dev/fake-bridge/homes'
import { exportText, previewOf, seed, userDataIn } from '../../../test/backup'
import { anAlarm, aPreset } from '../../../test/builders'
import { credentialOf } from '../../../test/connection'
import { aPairedHarness } from '../../../test/harness'
import { saveEdit } from '../../core/userData/saveEdit'
import { presetSaved } from '../../core/userData/userDataSlice'
import { ownershipVerified } from '../effects/effectsSlice'
import { deleteSchedule } from '../schedules/manage'

/** Of 60 lights each. A few more fill the storage. */
const PRESETS_THAT_FIT = 920

it('names the file after the day on the phone', async () => {
    const harness = await aPairedHarness({ now: '2027-01-12T23:30:00Z' })

    await exportText(harness)

    expect(harness.phone.files.shared).toMatchObject([
        { name: 'evenglow-2027-01-13.json' },
    ])
})

it('holds no credential, pin, purchase or id of a bridge schedule', async () => {
    const harness = await aPairedHarness()
    await seed(harness, { schedules: [anAlarm()] })
    harness.app.dispatch(
        ownershipVerified({
            product: 'lava',
            owned: true,
            verifiedAt: '2027-01-01T00:00:00Z',
        }),
    )

    const text = await exportText(harness)

    expect(text).not.toContain(credentialOf(harness))
    expect(text).not.toContain(harness.app.state().saved.bridge?.pin)
    expect(text).not.toMatch(/lava|owned|scheduleId|sceneId/i)
})

it('describes the bridge and each of its lights', async () => {
    const harness = await aPairedHarness()

    expect(JSON.parse(await exportText(harness))).toMatchObject({
        version: 2,
        bridgeId: harness.bridge.id,
        lights: Object.entries(harness.bridge.lights()).map(
            ([id, { name, uniqueid }]) => ({ id, name, uniqueid }),
        ),
    })
})

it('leaves out an alarm that was deleted while the bridge was unreachable', async () => {
    const harness = await aPairedHarness()
    await seed(harness, { schedules: [anAlarm()] })
    harness.bridge.switches.unreachable = true
    await harness.app.dispatch(deleteSchedule('alarm'))

    expect(JSON.parse(await exportText(harness))).toMatchObject({ alarms: [] })
})

it('writes user data that fills the phone’s storage to a file that imports', async () => {
    const harness = await aPairedHarness({ home: largeHome(60) })
    harness.phone.lifecycle.setForeground(false)
    const states = Object.fromEntries(
        range(1, 61).map((id) => [id, { on: true, bri: 200 }]),
    )
    const next = () =>
        presetSaved(
            aPreset({ id: String(userDataIn(harness).presets.length), states }),
        )
    while (userDataIn(harness).presets.length < PRESETS_THAT_FIT)
        harness.app.dispatch(next())
    const fillUp = (): Promise<void> =>
        harness.app.dispatch(saveEdit(next())).then(fillUp)
    await expect(fillUp()).rejects.toThrow('storageFull')

    const { snapshot } = await previewOf(harness, await exportText(harness))

    expect(snapshot.userData.presets).toHaveLength(
        userDataIn(harness).presets.length,
    )
})
