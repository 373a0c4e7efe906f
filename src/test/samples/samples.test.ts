import { omit, pick } from 'es-toolkit'
import { SAVED_KEY } from '../../store/core/persistence/document'
import { exportText, importText, statusesIn } from '../backup'
import { aPairedHarness, aHarness } from '../harness'
import { anInstallation } from '../installations'
import exportV1 from './export-v1.json'
import exportV2 from './export-v2.json'
import installationV2 from './installation-v2.json'
import savedV1 from './saved-v1.json'

// Version 1.0.0 wrote the samples of version 1, and owners hold files like them.
// A released format's sample is never edited: a later format gets its own.

describe('the export of version 1', () => {
    it('imports with no reference dropped', async () => {
        const harness = await aPairedHarness()

        expect(
            await importText(harness, JSON.stringify(exportV1)),
        ).toMatchObject({ droppedCount: 0, danglingCount: 0 })
    })

    it('comes out again whole, under the phone’s own group ids', async () => {
        const harness = await aPairedHarness()
        await importText(harness, JSON.stringify(exportV1))

        expect(withGroupsByName(await exportText(harness))).toMatchObject(
            omit(withGroupsByName(JSON.stringify(exportV1)), [
                'exportedAt',
                'version',
            ]),
        )
    })
})

describe('the export of version 2', () => {
    it('comes out again whole, under the phone’s own group ids', async () => {
        const harness = await aPairedHarness()

        await importText(harness, JSON.stringify(exportV2))

        expect(withGroupsByName(await exportText(harness))).toMatchObject(
            omit(withGroupsByName(JSON.stringify(exportV2)), ['exportedAt']),
        )
    })

    it.each([
        ['alarms[0].end.minutes', { end: { kind: 'after' } }],
        [
            'alarms[0].end',
            {
                time: '07:00',
                fadeMin: 30,
                end: { kind: 'time', time: '06:45' },
            },
        ],
        [
            'alarms[0].exceptions[0].date',
            { exceptions: [{ date: '2027-02-30' }] },
        ],
        ['alarms[0].pauses[0].until', { pauses: [{ from: '2027-02-01' }] }],
    ])('is refused for a wrong %s', async (path, damage) => {
        const alarms = [{ ...exportV2.alarms[0], ...damage }]

        await expect(
            importText(
                await aPairedHarness(),
                JSON.stringify({ ...exportV2, alarms }),
            ),
        ).rejects.toMatchObject({ path })
    })
})

describe('the stored data of version 1', () => {
    function anUpdatedPhone() {
        const harness = aHarness()
        harness.phone.storage.items.set(SAVED_KEY, JSON.stringify(savedV1))
        return harness
    }

    it('opens whole', async () => {
        const harness = anUpdatedPhone()
        harness.phone.location.setAccess('granted')

        const app = harness.start('background')
        await harness.clock.delay(0)

        expect(app.state().saved).toMatchObject({
            ...pick(savedV1, [
                'bridge',
                'knownLights',
                'moves',
                'preferences',
                'presence',
                'effects',
            ]),
            userData: savedV1.library,
            knownGroups: savedV1.groups.map((group) => ({ group })),
        })
    })

    it('puts its schedules on the bridge', async () => {
        const harness = anUpdatedPhone()
        harness.bridge.call('PUT', '/sensors/1/config', {
            lat: '052.5200N',
            long: '013.4050E',
        })

        const statuses = statusesIn({ ...harness, app: await harness.pair() })

        expect(Object.values(statuses)).toEqual([
            'active',
            'active',
            'off',
            'done',
            'active',
            'active',
        ])
    })
})

describe('the stored data of version 2', () => {
    it('opens whole, with its cache', async () => {
        const harness = await anInstallation(installationV2)

        const app = harness.start('background')
        await harness.clock.delay(0)

        expect(app.state()).toMatchObject({
            saved: omit(installationV2.saved, ['version']),
            cache: omit(installationV2.cache, ['version']),
        })
    })
})

function withGroupsByName(text: string) {
    const { groups } = JSON.parse(text) as typeof exportV1
    const names = new Map<unknown, string>(
        groups.map(({ id, name }) => [id, name]),
    )
    return JSON.parse(
        text,
        (_key, value: unknown) => names.get(value) ?? value,
    ) as typeof exportV1
}
