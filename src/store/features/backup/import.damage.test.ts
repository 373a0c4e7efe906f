import fc from 'fast-check'
import { BackupError } from '../../../domain/backup/backupError'
import {
    exportText,
    importText,
    previewOf,
    seed,
    statusesIn,
    userDataIn,
} from '../../../test/backup'
import { anAlarm, aPreset, aProfile } from '../../../test/builders'
import { anyDamageTo } from '../../../test/damage'
import { aPairedHarness } from '../../../test/harness'
import exportV1 from '../../../test/samples/export-v1.json'

const OLD = {
    presets: [aPreset()],
    schedules: [anAlarm()],
    geoProfiles: [aProfile()],
}

const idsOf = (...lists: { id: string }[][]) => lists.flat().map(({ id }) => id)

function idsInFile(text: string) {
    const { presets, alarms, events, geoProfiles } = JSON.parse(
        text,
    ) as typeof exportV1
    return idsOf(presets, alarms, events, geoProfiles)
}

function asRefusal(error: unknown) {
    if (!(error instanceof BackupError)) throw error
    return 'refused'
}

it('either refuses a damaged file or imports it whole, and can be exported afterwards', async () => {
    const harness = await aPairedHarness()
    const outcomes: string[] = []

    await fc.assert(
        fc.asyncProperty(
            anyDamageTo(JSON.stringify(exportV1)),
            async (text) => {
                const before = userDataIn(harness)
                const outcome = await importText(harness, text).then(
                    () => 'imported',
                    asRefusal,
                )
                outcomes.push(outcome)

                const { presets, schedules, geoProfiles } = userDataIn(harness)
                expect(userDataIn(harness) === before).toBe(
                    outcome === 'refused',
                )
                if (outcome === 'refused') return

                expect(idsOf(presets, schedules, geoProfiles)).toEqual(
                    idsInFile(text),
                )
                expect(Object.values(statusesIn(harness))).not.toContain(
                    'saving',
                )
                await previewOf(harness, await exportText(harness))
                await seed(harness, OLD)
            },
        ),
        { seed: 1, numRuns: 150 },
    )
    expect(new Set(outcomes)).toEqual(new Set(['imported', 'refused']))
})
