import { range } from 'es-toolkit'
import { largeHome } from '../../../dev/fake-bridge/homes'
import { exportText, furnish, libraryIn, previewOf } from '../../test/backup'
import { anAlarm, aPreset } from '../../test/builders'
import { credentialOf } from '../../test/connection'
import { aPairedWorld } from '../../test/world'
import { ownershipVerified } from '../effects/effectsSlice'
import { presetSaved } from '../library/librarySlice'
import { saveEdit } from '../persistence/savedData'
import { deleteSchedule } from '../schedules/manage'

it('names the file after the day on the phone', async () => {
    const world = await aPairedWorld({ now: '2027-01-12T23:30:00Z' })

    await exportText(world)

    expect(world.phone.files.shared).toMatchObject([
        { name: 'evenglow-2027-01-13.json' },
    ])
})

it('holds no credential, pin, purchase or id of a bridge schedule', async () => {
    const world = await aPairedWorld()
    await furnish(world, { schedules: [anAlarm()] })
    world.app.dispatch(
        ownershipVerified({
            product: 'lava',
            owned: true,
            verifiedAt: '2027-01-01T00:00:00Z',
        }),
    )

    const text = await exportText(world)

    expect(text).not.toContain(credentialOf(world))
    expect(text).not.toContain(world.app.state().saved.bridge?.pin)
    expect(text).not.toMatch(/lava|owned|scheduleId|sceneId/i)
})

it('describes the bridge and each of its lamps', async () => {
    const world = await aPairedWorld()

    expect(JSON.parse(await exportText(world))).toMatchObject({
        version: 1,
        bridgeId: world.bridge.id,
        lights: Object.entries(world.bridge.lights()).map(
            ([id, { name, uniqueid }]) => ({ id, name, uniqueid }),
        ),
    })
})

it('leaves out an alarm that was deleted while the bridge was out of reach', async () => {
    const world = await aPairedWorld()
    await furnish(world, { schedules: [anAlarm()] })
    world.bridge.switches.unreachable = true
    await world.app.dispatch(deleteSchedule('alarm'))

    expect(JSON.parse(await exportText(world))).toMatchObject({ alarms: [] })
})

it('writes a library that fills the phone’s storage to a file that imports', async () => {
    const world = await aPairedWorld({ home: largeHome(60) })
    world.phone.lifecycle.setForeground(false)
    const states = Object.fromEntries(
        range(1, 61).map((id) => [id, { on: true, bri: 200 }]),
    )
    const next = () =>
        presetSaved(
            aPreset({ id: String(libraryIn(world).presets.length), states }),
        )
    while (libraryIn(world).presets.length < 920) world.app.dispatch(next())
    const fillUp = (): Promise<void> =>
        world.app.dispatch(saveEdit(next())).then(fillUp)
    await expect(fillUp()).rejects.toThrow('storageFull')

    const { belongings } = await previewOf(world, await exportText(world))

    expect(belongings.library.presets).toHaveLength(
        libraryIn(world).presets.length,
    )
})
