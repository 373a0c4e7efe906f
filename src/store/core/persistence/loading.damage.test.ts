import fc from 'fast-check'
import { anyDamageTo } from '../../../test/backupArbitraries'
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

/** Starts the app on this text and, if it loads, uses each of its parts. */
async function runOn(
    sample: Parameters<typeof anInstallation>[0],
    key: string,
    text: string,
) {
    const { clock, phone, launch, closeApp } = await anInstallation(sample)
    phone.storage.items.set(key, text)
    // Offline at first, so that the app has only what was stored.
    phone.network.join('none')
    const app = await launch()
    const { load } = app.state().storage

    for (const network of load === 'loaded'
        ? (['none', 'wifi'] as const)
        : []) {
        phone.network.join(network)
        await editAndSync(app, exportBackup())
        await phone.widget.tap('preset:evening')
        await app.dispatch(actOnCrossing('arrive'))
        selectScheduleViews(app.state(), bridgeNow(app.state(), clock))
    }
    await closeApp()
    return {
        load,
        bugs: phone.crashReports.reported,
        isUntouched: phone.storage.items.get(key) === text,
        userData: app.state().saved.userData,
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
                    const { load, bugs, isUntouched } = await runOn(
                        sample,
                        SAVED_KEY,
                        text,
                    )
                    loads.add(load)

                    expect(bugs).toEqual([])
                    expect(load === 'loaded' || isUntouched).toBe(true)
                },
            ),
            RUNS,
        )

        expect(loads).toEqual(new Set(['loaded', 'damaged']))
    },
)

it('works with all its user data whatever the damage to the cache', async () => {
    const { cache, saved } = installationV2

    await fc.assert(
        fc.asyncProperty(anyDamageTo(JSON.stringify(cache)), async (text) => {
            expect(await runOn(installationV2, CACHE_KEY, text)).toMatchObject({
                load: 'loaded',
                bugs: [],
                userData: saved.userData,
            })
        }),
        RUNS,
    )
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
