import { isEqual } from 'es-toolkit'
import fc from 'fast-check'
import { userDataIn } from '../../../test/backup'
import { anyDamageTo } from '../../../test/damage'
import { anInstallation } from '../../../test/installations'
import unfinishedV1 from '../../../test/samples/installation-v1-unfinished.json'
import installationV2 from '../../../test/samples/installation-v2.json'
import { editAndSync } from '../../../test/schedules'
import { exportBackup } from '../../features/backup/export'
import { actOnCrossing } from '../../features/geofence/crossing'
import { selectScheduleViews } from '../../features/schedules/selectors'
import { bridgeNow } from '../bridgeResources/calendar'
import { CACHE_KEY, SAVED_KEY } from './document'

const RUNS = { seed: 1, numRuns: 100 }

/** Starts the app on this text. It is offline, so it has only what was stored. */
async function launchOn(
    sample: Parameters<typeof anInstallation>[0],
    key: string,
    text: string,
) {
    const harness = await anInstallation(sample)
    harness.phone.storage.items.set(key, text)
    harness.phone.network.join('none')
    return { ...harness, app: await harness.launch() }
}

async function exerciseEachPart({
    app,
    clock,
    phone,
}: Awaited<ReturnType<typeof launchOn>>) {
    for (const network of ['none', 'wifi'] as const) {
        phone.network.join(network)
        await editAndSync(app, exportBackup())
        await phone.widget.tap('preset:evening')
        await app.dispatch(actOnCrossing('arrive'))
        selectScheduleViews(app.state(), bridgeNow(app.state(), clock))
    }
}

it.each([
    { version: 1, sample: unfinishedV1 },
    { version: 2, sample: installationV2 },
])(
    'either works on damaged data of version $version, or says so and leaves it as it is',
    async ({ sample }) => {
        const loads = new Set()

        await fc.assert(
            fc.asyncProperty(
                anyDamageTo(JSON.stringify(sample.saved)),
                async (text) => {
                    const harness = await launchOn(sample, SAVED_KEY, text)
                    const { crashReports, storage } = harness.phone
                    const { load } = harness.app.state().storage
                    loads.add(load)

                    if (load === 'loaded') await exerciseEachPart(harness)
                    await harness.closeApp()

                    expect(crashReports.reported).toEqual([])
                    expect(
                        load === 'loaded' ||
                            storage.items.get(SAVED_KEY) === text,
                    ).toBe(true)
                },
            ),
            RUNS,
        )

        expect(loads).toEqual(new Set(['loaded', 'damaged']))
    },
)

it('either drops a damaged cache or works on it, with all its user data', async () => {
    const { cache, saved } = installationV2
    const emptyCache = (
        await launchOn(installationV2, CACHE_KEY, '')
    ).app.state().cache

    await fc.assert(
        fc.asyncProperty(anyDamageTo(JSON.stringify(cache)), async (text) => {
            const harness = await launchOn(installationV2, CACHE_KEY, text)
            const { app, phone } = harness

            if (!isEqual(app.state().cache, emptyCache))
                await exerciseEachPart(harness)
            await harness.closeApp()

            expect(phone.crashReports.reported).toEqual([])
            expect(app.state().saved.userData).toMatchObject(saved.userData)
        }),
        RUNS,
    )
})

it('works with all its user data after it has dropped the cache', async () => {
    const harness = await launchOn(installationV2, CACHE_KEY, '')

    await exerciseEachPart(harness)

    expect(harness.phone.crashReports.reported).toEqual([])
    expect(userDataIn(harness)).toMatchObject(installationV2.saved.userData)
})

it('drops a cache that is damaged inside one schedule', async () => {
    const { phone, clock, start } = await anInstallation(installationV2)
    const text = JSON.stringify(installationV2.cache)
    phone.storage.items.set(CACHE_KEY, text.replace('"secondOfDay"', '"lost"'))

    const app = start('background')
    await clock.delay(0)

    expect(app.state().storage.load).toBe('loaded')
    expect(app.state().cache.bridgeResources).toBeNull()
})
