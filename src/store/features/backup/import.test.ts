import { range } from 'es-toolkit'
import { MAX_BACKUP_BYTES } from '../../../domain/backup/parse'
import { NO_CHOICES } from '../../../domain/snapshot/preview'
import { SECOND } from '../../../domain/time/time'
import {
    aBackup,
    applying,
    exportText,
    homeWithLights,
    importText,
    previewOf,
    seed,
    userDataIn,
} from '../../../test/backup'
import { anAlarm, aPreset, aProfile } from '../../../test/builders'
import { REMOTE_ADDRESS, setUpRemote } from '../../../test/connection'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { patternsOn } from '../../../test/onBridge'
import { applyPreset } from '../presets/apply'
import { installSnapshot } from '../snapshot/install'
import { pickBackup } from './import'

const BACKUP = aBackup({ presets: [aPreset({ id: 'incoming' })] })

async function aSeededHarness() {
    const harness = await aPairedHarness()
    await seed(harness, { presets: [aPreset()], schedules: [anAlarm()] })
    return { ...harness, before: userDataIn(harness) }
}

it('gives each light its own state on a bridge that numbers them differently', async () => {
    const old = await aPairedHarness({ home: homeWithLights(['A', 'B', 'C']) })
    const states = {
        1: { on: true, bri: 10 },
        2: { on: true, bri: 20 },
        3: { on: true, bri: 30 },
    }
    await seed(old, { presets: [aPreset({ states })] })
    const harness = await aPairedHarness({
        home: homeWithLights(['B', 'A', 'D']),
    })

    const { droppedCount } = await importText(harness, await exportText(old))
    await harness.app.dispatch(applyPreset('preset'))

    expect(droppedCount).toBe(1)
    expect(harness.bridge.lights()).toMatchObject({
        1: { name: 'B', state: { on: true, bri: 20 } },
        2: { name: 'A', state: { on: true, bri: 10 } },
        3: { name: 'D', state: { on: false } },
    })
})

it('keeps sun alarms, after-dark profiles and kinds of group through export and import', async () => {
    const groups = {
        1: { name: 'Nursery', type: 'Room', class: 'Nursery', lights: ['1'] },
        2: {
            name: 'Upstairs',
            type: 'Zone',
            class: 'Upstairs',
            lights: ['1', '2'],
        },
    }
    const old = await aPairedHarness({
        home: homeWithLights(['A', 'B'], groups),
    })
    const userData = {
        schedules: [
            anAlarm({ id: 'dusk', trigger: { kind: 'dusk', delayMin: 15 } }),
            anAlarm({ id: 'dawn', trigger: { kind: 'dawn', delayMin: 0 } }),
        ],
        geoProfiles: [aProfile({ onlyAfterDark: true })],
    }
    await seed(old, userData)
    const harness = await aPairedHarness({ home: homeWithLights(['A', 'B']) })

    await importText(harness, await exportText(old))

    expect(userDataIn(harness)).toMatchObject(userData)
    expect(harness.bridge.groups()).toMatchObject(groups)
})

it('gives no preview when the picker is cancelled', async () => {
    const { app } = await aPairedHarness()

    expect(await app.dispatch(pickBackup())).toBeNull()
})

it('changes nothing for a preview', async () => {
    const harness = await aSeededHarness()

    await previewOf(harness, BACKUP)

    expect(userDataIn(harness)).toBe(harness.before)
})

it('does not match lights against a bridge that is unreachable', async () => {
    const harness = await aPairedHarness()
    harness.bridge.switches.unreachable = true

    await expect(previewOf(harness, BACKUP)).rejects.toThrow('offline')
})

it('refuses a file of over 5 MB without reading it', async () => {
    const text = jest.fn()
    const pick = () =>
        Promise.resolve({ name: 'film.mp4', size: MAX_BACKUP_BYTES + 1, text })
    const { app } = await aPairedHarness({
        services: { files: { pick, share: jest.fn() } },
    })

    await expect(app.dispatch(pickBackup())).rejects.toThrow('tooLarge')
    expect(text).not.toHaveBeenCalled()
})

it('refuses a file that the phone could not store, before any preview', async () => {
    const harness = await aPairedHarness()
    const states = Object.fromEntries(
        range(150).map((id) => [id, { on: true, bri: 200, ct: 300 }]),
    )
    const presets = range(400).map((id) => aPreset({ id: String(id), states }))

    await expect(previewOf(harness, aBackup({ presets }))).rejects.toThrow(
        'storageFull',
    )
})

it('keeps the old data, on the phone and the bridge, when the new cannot be stored', async () => {
    const harness = await aSeededHarness()
    harness.phone.storage.faults.failsWrites = true

    await expect(importText(harness, BACKUP)).rejects.toThrow('storageFailed')
    harness.phone.storage.faults.failsWrites = false
    await harness.clock.delay(5 * SECOND)
    await harness.closeApp()

    expect(userDataIn({ ...harness, app: await harness.launch() })).toEqual(
        harness.before,
    )
    expect(patternsOn(harness.bridge)).toHaveLength(1)
})

it('drops the light ids "__proto__" and "constructor"', async () => {
    const harness = await aPairedHarness()
    const states = {
        [FLOOR_LAMP]: { on: true },
        first: { on: true },
        second: { on: true },
    }
    const text = aBackup({
        presets: [aPreset({ states })],
        schedules: [anAlarm({ action: applying('preset') })],
    })

    await importText(
        harness,
        text
            .replaceAll('first', '__proto__')
            .replaceAll('second', 'constructor'),
    )

    expect(userDataIn(harness).presets[0]?.states).toStrictEqual({
        [FLOOR_LAMP]: { on: true },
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
    const harness = await aPairedHarness()
    await setUpRemote(harness, { plain: true })

    await importText(harness, aBackup({ remoteAddress: address }))

    expect(harness.app.state().saved.bridge?.remote).toEqual({ address, plain })
})

it('changes nothing when it is cancelled while the bridge is slow', async () => {
    const harness = await aSeededHarness()
    const preview = await previewOf(harness, BACKUP)
    const cancel = new AbortController()
    harness.bridge.switches.latencyMs = 1000

    const importing = harness.app.dispatch(
        installSnapshot(preview, NO_CHOICES, cancel.signal),
    )
    await harness.clock.delay(500)
    cancel.abort()

    expect(await importing).toBe(false)
    expect(userDataIn(harness)).toBe(harness.before)
})

it('changes nothing if a light has gone since the preview', async () => {
    const harness = await aSeededHarness()
    const preview = await previewOf(harness, BACKUP)
    harness.bridge.call('DELETE', `/lights/${FLOOR_LAMP}`)

    await expect(
        harness.app.dispatch(installSnapshot(preview)),
    ).rejects.toThrow('previewOutdated')

    expect(userDataIn(harness)).toBe(harness.before)
})
