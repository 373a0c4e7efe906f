import { range } from 'es-toolkit'
import { MAX_BACKUP_BYTES } from '../../domain/backup/parse'
import {
    aBackup,
    applying,
    exportText,
    furnish,
    homeWithLamps,
    importText,
    libraryIn,
    previewOf,
} from '../../test/backup'
import { anAlarm, aPreset, aProfile } from '../../test/builders'
import { REMOTE_ADDRESS, setUpRemote } from '../../test/connection'
import { patternsOn } from '../../test/schedules'
import { aPairedWorld } from '../../test/world'
import { applyPreset } from '../presets/apply'
import { pickBackup } from './import'

const BACKUP = aBackup({ presets: [aPreset({ id: 'incoming' })] })

async function aLivedInWorld() {
    const world = await aPairedWorld()
    await furnish(world, { presets: [aPreset()], schedules: [anAlarm()] })
    return { ...world, before: libraryIn(world) }
}

it('Renumbered lamps', async () => {
    const old = await aPairedWorld({ home: homeWithLamps(['A', 'B', 'C']) })
    const states = {
        1: { on: true, bri: 10 },
        2: { on: true, bri: 20 },
        3: { on: true, bri: 30 },
    }
    await furnish(old, { presets: [aPreset({ states })] })
    const world = await aPairedWorld({ home: homeWithLamps(['B', 'A', 'D']) })

    const { droppedCount } = await importText(world, await exportText(old))
    await world.app.dispatch(applyPreset('preset'))

    expect(droppedCount).toBe(1)
    expect(world.bridge.lights()).toMatchObject({
        1: { name: 'B', state: { on: true, bri: 20 } },
        2: { name: 'A', state: { on: true, bri: 10 } },
        3: { name: 'D', state: { on: false } },
    })
})

it('New settings survive export and import', async () => {
    const groups = {
        1: { name: 'Nursery', type: 'Room', class: 'Nursery', lights: ['1'] },
        2: {
            name: 'Upstairs',
            type: 'Zone',
            class: 'Upstairs',
            lights: ['1', '2'],
        },
    }
    const old = await aPairedWorld({ home: homeWithLamps(['A', 'B'], groups) })
    const library = {
        schedules: [
            anAlarm({ id: 'dusk', trigger: { kind: 'dusk', delayMin: 15 } }),
            anAlarm({ id: 'dawn', trigger: { kind: 'dawn', delayMin: 0 } }),
        ],
        geoProfiles: [aProfile({ onlyAfterDark: true })],
    }
    await furnish(old, library)
    const world = await aPairedWorld({ home: homeWithLamps(['A', 'B']) })

    await importText(world, await exportText(old))

    expect(libraryIn(world)).toMatchObject(library)
    expect(world.bridge.groups()).toMatchObject(groups)
})

it('gives no preview when the picker is cancelled', async () => {
    const { app } = await aPairedWorld()

    expect(await app.dispatch(pickBackup())).toBeNull()
})

it('changes nothing for a preview', async () => {
    const world = await aLivedInWorld()

    await previewOf(world, BACKUP)

    expect(libraryIn(world)).toBe(world.before)
})

it('does not match lamps against a bridge that is out of reach', async () => {
    const world = await aPairedWorld()
    world.bridge.switches.unreachable = true

    await expect(previewOf(world, BACKUP)).rejects.toThrow('offline')
})

it('refuses a file of over 5 MB without reading it', async () => {
    const text = jest.fn()
    const pick = () =>
        Promise.resolve({ name: 'film.mp4', size: MAX_BACKUP_BYTES + 1, text })
    const { app } = await aPairedWorld({
        services: { files: { pick, share: jest.fn() } },
    })

    await expect(app.dispatch(pickBackup())).rejects.toThrow('tooLarge')
    expect(text).not.toHaveBeenCalled()
})

it('refuses a file that the phone could not store, before any preview', async () => {
    const world = await aPairedWorld()
    const states = Object.fromEntries(
        range(150).map((id) => [id, { on: true, bri: 200, ct: 300 }]),
    )
    const presets = range(400).map((id) => aPreset({ id: String(id), states }))

    await expect(previewOf(world, aBackup({ presets }))).rejects.toThrow(
        'storageFull',
    )
})

it('keeps the old data, on the phone and the bridge, when the new cannot be stored', async () => {
    const world = await aLivedInWorld()
    world.phone.storage.faults.failsWrites = true

    await expect(importText(world, BACKUP)).rejects.toThrow('storageFailed')
    world.phone.storage.faults.failsWrites = false
    await world.clock.delay(5000)
    await world.closeApp()

    expect(libraryIn({ ...world, app: await world.launch() })).toEqual(
        world.before,
    )
    expect(patternsOn(world.bridge)).toHaveLength(1)
})

it('drops light ids that every object has as keys', async () => {
    const world = await aPairedWorld()
    const states = {
        1: { on: true },
        first: { on: true },
        second: { on: true },
    }
    const text = aBackup({
        presets: [aPreset({ states })],
        schedules: [anAlarm({ action: applying('preset') })],
    })

    await importText(
        world,
        text
            .replaceAll('first', '__proto__')
            .replaceAll('second', 'constructor'),
    )

    expect(libraryIn(world).presets[0]?.states).toStrictEqual({
        1: { on: true },
    })
    expect({}).not.toHaveProperty('on')
})

it.each([
    ['keeps the consent to plain HTTP for the same host', REMOTE_ADDRESS, true],
    [
        'gives no consent to plain HTTP for another host',
        { host: 'other.example', port: null },
        false,
    ],
])('%s', async (_, address, plain) => {
    const world = await aPairedWorld()
    await setUpRemote(world, { plain: true })

    await importText(world, aBackup({ remoteAddress: address }))

    expect(world.app.state().saved.bridge?.remote).toEqual({ address, plain })
})
